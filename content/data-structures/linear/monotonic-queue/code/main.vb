' Kolejka monotoniczna: maksimum każdego okna złożonego z k kolejnych liczb.
' Wejście: n i k, a potem n liczb całkowitych.
' Wyjście: maksima kolejnych okien w jednym wierszu.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Class MonotonicQueue
    Private Structure Candidate
        Public Position As Long
        Public Value As Long
    End Structure

    ' Wartości kandydatów maleją, a okno to numery od _left do _right - 1.
    Private ReadOnly _candidates As New LinkedList(Of Candidate)
    Private _left As Long
    Private _right As Long

    Public Sub AddValue(value As Long)
        ' Starszy element, który nie jest większy, nie będzie już potrzebny.
        While _candidates.Count > 0 AndAlso
                _candidates.Last.Value.Value <= value
            _candidates.RemoveLast()
        End While
        _candidates.AddLast(
            New Candidate With {.Position = _right, .Value = value})
        _right += 1
    End Sub

    Public Sub RemoveOldest()
        ' Najstarszy element okna mógł zostać wyparty już wcześniej.
        If GetFront().Position = _left Then
            _candidates.RemoveFirst()
        End If
        _left += 1
    End Sub

    Public Function GetMaximum() As Long
        Return GetFront().Value
    End Function

    Private Function GetFront() As Candidate
        If _candidates.Count = 0 Then
            Throw New InvalidOperationException("queue is empty")
        End If
        Return _candidates.First.Value
    End Function
End Class

Module Program
    Function FindWindowMaxima(values As Long(), k As Integer) As List(Of Long)
        Dim queue As New MonotonicQueue()
        Dim maxima As New List(Of Long)
        For i As Integer = 0 To values.Length - 1
            If i >= k Then
                queue.RemoveOldest()
            End If
            queue.AddValue(values(i))
            If i >= k - 1 Then
                maxima.Add(queue.GetMaximum())
            End If
        Next
        Return maxima
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim k As Integer = Integer.Parse(tokens(1))
        Dim values As Long() =
            tokens.Skip(2).Select(Function(token) Long.Parse(token)).ToArray()
        Console.WriteLine(String.Join(" ", FindWindowMaxima(values, k)))
    End Sub
End Module

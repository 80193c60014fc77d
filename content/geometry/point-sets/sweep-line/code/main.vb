' Zamiatanie: liczy przecięcia odcinków poziomych z pionowymi.
' Wejście: n, a potem n odcinków x1 y1 x2 y2.
' Wyjście: liczba par (poziomy, pionowy), które mają punkt wspólny.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Structure Segment
    Public ReadOnly Left, Right, Low, High As Integer

    Public Sub New(x1 As Integer, y1 As Integer, x2 As Integer, y2 As Integer)
        Left = Math.Min(x1, x2)
        Right = Math.Max(x1, x2)
        Low = Math.Min(y1, y2)
        High = Math.Max(y1, y2)
    End Sub
End Structure

Module SweepLine
    ' Ta kolejność przy równych x sprawia, że liczą się też końce odcinków.
    Private Enum EventKind
        Insert
        Query
        Remove
    End Enum

    Function CountIntersections(segments As Segment()) As Long
        Dim heights As Integer() = CompressHeights(segments)
        Dim active As New FenwickTree(heights.Length)
        Dim total As Long = 0
        For Each e In CreateEvents(segments)
            Dim low As Integer = Array.BinarySearch(heights, e.Source.Low)
            Dim high As Integer = Array.BinarySearch(heights, e.Source.High)
            Select Case e.Kind
                Case EventKind.Insert
                    active.AddValue(low, 1)
                Case EventKind.Query
                    total += active.SumPrefix(high + 1) - active.SumPrefix(low)
                Case EventKind.Remove
                    active.AddValue(low, -1)
            End Select
        Next
        Return total
    End Function

    Private Function CreateEvents(
        segments As Segment()
    ) As IEnumerable(Of (X As Integer, Kind As EventKind, Source As Segment))
        Dim events As New List(
            Of (X As Integer, Kind As EventKind, Source As Segment))
        For Each segment As Segment In segments
            If segment.Left = segment.Right Then
                events.Add((segment.Left, EventKind.Query, segment))
            Else
                events.Add((segment.Left, EventKind.Insert, segment))
                events.Add((segment.Right, EventKind.Remove, segment))
            End If
        Next
        Return From e In events Order By e.X, e.Kind
    End Function

    ' Kompresja współrzędnych: numerem y jest jego indeks w zwróconej tablicy.
    Private Function CompressHeights(segments As Segment()) As Integer()
        Dim heights = segments.SelectMany(Function(s) {s.Low, s.High})
        Return heights.Distinct().Order().ToArray()
    End Function
End Module

Class FenwickTree
    Private ReadOnly _sums As Integer()

    Public Sub New(size As Integer)
        _sums = New Integer(size) {}
    End Sub

    Public Sub AddValue(index As Integer, delta As Integer)
        Dim i As Integer = index + 1
        While i < _sums.Length
            _sums(i) += delta
            i += i And -i
        End While
    End Sub

    Public Function SumPrefix(length As Integer) As Integer
        Dim total As Integer = 0
        While length > 0
            total += _sums(length)
            length -= length And -length
        End While
        Return total
    End Function
End Class

Module Program
    Sub Main()
        Dim numbers As New Queue(Of Integer)(
            From token In Console.In.ReadToEnd().Split()
            Where token.Length > 0
            Select Integer.Parse(token))
        Dim segments(numbers.Dequeue() - 1) As Segment
        For i As Integer = 0 To segments.Length - 1
            segments(i) = New Segment(
                numbers.Dequeue(), numbers.Dequeue(),
                numbers.Dequeue(), numbers.Dequeue())
        Next
        Console.WriteLine(CountIntersections(segments))
    End Sub
End Module

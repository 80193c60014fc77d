' Scalanie k ciągów niemalejących za pomocą kopca.
' Wejście: k, a potem dla każdego ciągu jego długość i elementy.
' Wyjście: scalony ciąg w jednym wierszu.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Module Program
    Function KWayMerge(sequences As Integer()()) As List(Of Integer)
        ' Elementem jest numer ciągu, a priorytetem para (wartość czoła,
        ' numer ciągu), więc remis wygrywa wcześniejszy ciąg.
        Dim heap As New PriorityQueue(Of Integer, (Integer, Integer))()
        For source As Integer = 0 To sequences.Length - 1
            If sequences(source).Length > 0 Then
                heap.Enqueue(source, (sequences(source)(0), source))
            End If
        Next

        Dim indexes(sequences.Length - 1) As Integer
        Dim merged As New List(Of Integer)()
        While heap.Count > 0
            Dim source As Integer = heap.Dequeue()
            Dim sequence As Integer() = sequences(source)
            merged.Add(sequence(indexes(source)))
            ' Następca pochodzi z tego samego ciągu co usunięte minimum.
            indexes(source) += 1
            If indexes(source) < sequence.Length Then
                heap.Enqueue(source, (sequence(indexes(source)), source))
            End If
        End While
        Return merged
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim numbers As New Queue(Of Integer)(
            tokens.Select(Function(token) Integer.Parse(token)))
        Dim sequences(numbers.Dequeue() - 1)() As Integer
        For source As Integer = 0 To sequences.Length - 1
            Dim sequence(numbers.Dequeue() - 1) As Integer
            For i As Integer = 0 To sequence.Length - 1
                sequence(i) = numbers.Dequeue()
            Next
            sequences(source) = sequence
        Next
        Console.WriteLine(String.Join(" ", KWayMerge(sequences)))
    End Sub
End Module

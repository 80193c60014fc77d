' Sortowanie kubełkowe: n kubełków, każdy sortowany przez wstawianie.
' Wejście: n, a potem n liczb całkowitych.
' Wyjście: posortowane liczby w jednym wierszu.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Module Program
    Sub BucketSort(values As Integer())
        If values.Length = 0 Then
            Return
        End If
        ' Iloczyn we wzorze na numer kubełka wymaga 64 bitów.
        Dim minimum As Long = values.Min()
        ' Dzięki dodanej jedynce numer kubełka jest zawsze mniejszy od n.
        Dim rangeSize As Long = values.Max() - minimum + 1

        Dim buckets(values.Length - 1) As List(Of Integer)
        For i As Integer = 0 To buckets.Length - 1
            buckets(i) = New List(Of Integer)()
        Next
        For Each value As Integer In values
            Dim index As Long = ((value - minimum) * buckets.Length) \ rangeSize
            buckets(CInt(index)).Add(value)
        Next

        Dim position As Integer = 0
        For Each bucket As List(Of Integer) In buckets
            InsertionSort(bucket)
            bucket.CopyTo(values, position)
            position += bucket.Count
        Next
    End Sub

    Sub InsertionSort(bucket As List(Of Integer))
        For i As Integer = 1 To bucket.Count - 1
            Dim value As Integer = bucket(i)
            Dim j As Integer = i
            While j > 0 AndAlso bucket(j - 1) > value
                bucket(j) = bucket(j - 1)
                j -= 1
            End While
            bucket(j) = value
        Next
    End Sub

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim values(count - 1) As Integer
        For i As Integer = 0 To count - 1
            values(i) = Integer.Parse(tokens(i + 1))
        Next

        BucketSort(values)

        Console.WriteLine(String.Join(" ", values))
    End Sub
End Module

' Zliczanie inwersji: liczy pary, w których większa liczba stoi wcześniej.
' Wejście: n, a potem n liczb całkowitych.
' Wyjście: liczba inwersji.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Function CountInversions(values As Integer()) As Long
        ' Sortujemy kopię, żeby nie zmienić danych.
        Dim copy As Integer() = DirectCast(values.Clone(), Integer())
        Dim buffer(values.Length - 1) As Integer
        Return SortAndCount(copy, buffer, 0, copy.Length)
    End Function

    ' Sortuje fragment [start, endIndex) i zwraca liczbę jego inwersji.
    Private Function SortAndCount(values As Integer(), buffer As Integer(),
                                  start As Integer, endIndex As Integer) As Long
        If endIndex - start < 2 Then
            Return 0
        End If
        Dim middle As Integer = start + (endIndex - start) \ 2
        Dim inversions As Long = SortAndCount(values, buffer, start, middle)
        inversions += SortAndCount(values, buffer, middle, endIndex)

        Array.Copy(values, start, buffer, start, endIndex - start)
        Dim i As Integer = start
        Dim j As Integer = middle
        For k As Integer = start To endIndex - 1
            Dim isLeftNext As Boolean =
                i < middle AndAlso (j = endIndex OrElse buffer(i) <= buffer(j))
            If isLeftNext Then
                values(k) = buffer(i)
                i += 1
            Else
                values(k) = buffer(j)
                j += 1
                ' Cała reszta lewej połowy jest większa od tego elementu.
                inversions += middle - i
            End If
        Next
        Return inversions
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim values(count - 1) As Integer
        For i As Integer = 0 To count - 1
            values(i) = Integer.Parse(tokens(i + 1))
        Next
        Console.WriteLine(CountInversions(values))
    End Sub
End Module

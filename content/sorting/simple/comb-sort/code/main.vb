' Sortowanie grzebieniowe: porządkuje liczby całkowite niemalejąco.
' Wejście: n, a potem n liczb.
' Wyjście: posortowane liczby w jednym wierszu.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Sub CombSort(values As Integer())
        Dim gap As Integer = values.Length
        Dim swapped As Boolean
        ' Porządek potwierdza dopiero przebieg z odstępem 1 i bez zamian.
        Do
            ' Dzielimy odstęp przez 1,3, ale nie schodzimy poniżej 1.
            gap = Math.Max(1, CInt(gap * 10L \ 13))
            swapped = False
            For i As Integer = 0 To values.Length - 1 - gap
                If values(i) > values(i + gap) Then
                    Dim larger As Integer = values(i)
                    values(i) = values(i + gap)
                    values(i + gap) = larger
                    swapped = True
                End If
            Next
        Loop Until gap = 1 AndAlso Not swapped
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

        CombSort(values)

        Console.WriteLine(String.Join(" ", values))
    End Sub
End Module

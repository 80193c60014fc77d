' Sortowanie przez wstawianie: porządkuje liczby całkowite niemalejąco.
' Wejście: n, a potem n liczb.
' Wyjście: posortowane liczby w jednym wierszu.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Sub InsertionSort(values As Integer())
        ' Elementy przed indeksem i są uporządkowane między sobą.
        For i As Integer = 1 To values.Length - 1
            Dim key As Integer = values(i)
            Dim j As Integer = i
            ' Ustępują tylko większe elementy, więc równe zachowują kolejność.
            ' AndAlso, inaczej niż `And`, pomija drugi warunek dla j = 0.
            While j > 0 AndAlso values(j - 1) > key
                values(j) = values(j - 1)
                j -= 1
            End While
            values(j) = key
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

        InsertionSort(values)

        Console.WriteLine(String.Join(" ", values))
    End Sub
End Module

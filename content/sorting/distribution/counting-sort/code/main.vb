' Sortowanie przez zliczanie: porządkuje liczby z wąskiego zakresu.
' Wejście: n, a potem n liczb całkowitych różniących się najwyżej o milion.
' Wyjście: posortowane liczby w jednym wierszu.
Option Strict On

Imports System
Imports System.Globalization
Imports System.Linq

Module Program
    Function CountingSort(values As Integer()) As Integer()
        If values.Length = 0 Then
            Return Array.Empty(Of Integer)()
        End If
        ' Po odjęciu minimum także liczby ujemne są poprawnymi indeksami.
        Dim minimum As Integer = values.Min()
        Dim lastKey As Integer = values.Max() - minimum
        Dim counts(lastKey) As Integer
        For Each value As Integer In values
            counts(value - minimum) += 1
        Next

        ' Blok danej wartości zaczyna się za wszystkimi mniejszymi.
        Dim positions(lastKey) As Integer
        For key As Integer = 1 To lastKey
            positions(key) = positions(key - 1) + counts(key - 1)
        Next

        ' Bloki wypełniamy od lewej, więc równe klucze zachowują kolejność.
        Dim result(values.Length - 1) As Integer
        For Each value As Integer In values
            result(positions(value - minimum)) = value
            positions(value - minimum) += 1
        Next
        Return result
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
        Console.WriteLine(String.Join(" ", CountingSort(values)))
    End Sub
End Module

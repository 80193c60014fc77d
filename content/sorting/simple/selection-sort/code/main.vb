' Sortowanie przez wybieranie: porządkuje liczby całkowite niemalejąco.
' Wejście: n, a potem n liczb.
' Wyjście: posortowane liczby w jednym wierszu.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Sub SelectionSort(values As Integer())
        ' Przed indeksem i stoją najmniejsze elementy, już uporządkowane.
        For i As Integer = 0 To values.Length - 2
            Dim minIndex As Integer = i
            For j As Integer = i + 1 To values.Length - 1
                If values(j) < values(minIndex) Then
                    minIndex = j
                End If
            Next
            ' Minimum znamy dopiero po obejrzeniu całej reszty tablicy.
            If minIndex <> i Then
                Dim minimum As Integer = values(minIndex)
                values(minIndex) = values(i)
                values(i) = minimum
            End If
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

        SelectionSort(values)

        Console.WriteLine(String.Join(" ", values))
    End Sub
End Module

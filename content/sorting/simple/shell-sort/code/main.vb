' Sortowanie Shella: porządkuje liczby całkowite niemalejąco.
' Wejście: n, a potem n liczb.
' Wyjście: posortowane liczby w jednym wierszu.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Sub ShellSort(values As Integer())
        ' Odstępy Knutha: 1, 4, 13, 40... Dzielenie przez 3 cofa o jeden wyraz.
        Dim gap As Integer = 1
        While gap < values.Length \ 3
            gap = 3 * gap + 1
        End While
        While gap >= 1
            SortGroups(values, gap)
            gap \= 3
        End While
    End Sub

    Private Sub SortGroups(values As Integer(), gap As Integer)
        ' Przed indeksem i każda grupa (co gap elementów) jest uporządkowana.
        For i As Integer = gap To values.Length - 1
            Dim key As Integer = values(i)
            Dim j As Integer = i
            While j >= gap AndAlso values(j - gap) > key
                values(j) = values(j - gap)
                j -= gap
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

        ShellSort(values)

        Console.WriteLine(String.Join(" ", values))
    End Sub
End Module

' Sortowanie koktajlowe: porządkuje liczby całkowite niemalejąco.
' Wejście: n, a potem n liczb.
' Wyjście: posortowane liczby w jednym wierszu.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Sub CocktailSort(values As Integer())
        ' Elementy spoza zakresu od left do right są już na swoich miejscach.
        Dim left As Integer = 0
        Dim right As Integer = values.Length - 1
        While left < right
            Dim lastSwap As Integer = left
            For i As Integer = left To right - 1
                If values(i) > values(i + 1) Then
                    SwapValues(values(i), values(i + 1))
                    lastSwap = i
                End If
            Next
            ' Za ostatnią zamianą wszystko jest uporządkowane.
            right = lastSwap

            For i As Integer = right To left + 1 Step -1
                If values(i - 1) > values(i) Then
                    SwapValues(values(i - 1), values(i))
                    lastSwap = i
                End If
            Next
            ' Po przebiegu bez zamian granice się spotykają.
            left = lastSwap
        End While
    End Sub

    Private Sub SwapValues(ByRef first As Integer, ByRef second As Integer)
        Dim saved As Integer = first
        first = second
        second = saved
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

        CocktailSort(values)

        Console.WriteLine(String.Join(" ", values))
    End Sub
End Module

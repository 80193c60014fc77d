' Sortowanie bąbelkowe: porządkuje liczby całkowite niemalejąco.
' Wejście: n, a potem n liczb.
' Wyjście: posortowane liczby w jednym wierszu.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Sub BubbleSort(values As Integer())
        ' Elementy za indeksem last stoją już na swoich miejscach.
        For last As Integer = values.Length - 1 To 1 Step -1
            Dim swapped As Boolean = False
            For i As Integer = 0 To last - 1
                ' Ostra nierówność zachowuje kolejność równych elementów.
                If values(i) > values(i + 1) Then
                    Dim larger As Integer = values(i)
                    values(i) = values(i + 1)
                    values(i + 1) = larger
                    swapped = True
                End If
            Next
            If Not swapped Then
                Exit For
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

        BubbleSort(values)

        Console.WriteLine(String.Join(" ", values))
    End Sub
End Module

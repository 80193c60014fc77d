' Sortowanie przez scalanie: porządkuje liczby całkowite niemalejąco.
' Wejście: n, a potem n liczb.
' Wyjście: posortowane liczby w jednym wierszu.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Sub MergeSort(values As Integer())
        ' Jeden bufor wystarcza wszystkim scaleniom.
        Dim buffer(values.Length - 1) As Integer
        SortRange(values, buffer, 0, values.Length - 1)
    End Sub

    ' Sortuje fragment od left do right włącznie.
    Private Sub SortRange(values As Integer(), buffer As Integer(),
                          left As Integer, right As Integer)
        If left >= right Then
            Return
        End If
        Dim middle As Integer = left + (right - left) \ 2
        SortRange(values, buffer, left, middle)
        SortRange(values, buffer, middle + 1, right)
        MergeHalves(values, buffer, left, middle, right)
    End Sub

    Private Sub MergeHalves(values As Integer(), buffer As Integer(),
                            left As Integer, middle As Integer,
                            right As Integer)
        Array.Copy(values, left, buffer, left, right - left + 1)
        Dim i As Integer = left
        Dim j As Integer = middle + 1
        Dim k As Integer = left
        While i <= middle AndAlso j <= right
            ' Przy remisie wygrywa lewa połowa: stąd stabilność.
            If buffer(i) <= buffer(j) Then
                values(k) = buffer(i)
                i += 1
            Else
                values(k) = buffer(j)
                j += 1
            End If
            k += 1
        End While
        ' Dopisujemy resztę lewej połowy. Reszta prawej już jest na miejscu.
        Array.Copy(buffer, i, values, k, middle - i + 1)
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

        MergeSort(values)

        Console.WriteLine(String.Join(" ", values))
    End Sub
End Module

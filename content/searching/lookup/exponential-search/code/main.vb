' Wyszukiwanie wykładnicze: podwaja skoki, a potem połowi ostatni z nich.
' Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
' Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Function ExponentialSearch(values As Integer(), key As Integer) As Integer
        Dim left As Integer = 0
        Dim right As Integer = 0
        ' Sprawdzamy indeksy 0, 1, 3, 7, ... Elementy przed left są za małe.
        While right < values.Length AndAlso values(right) < key
            left = right + 1
            right = 2 * right + 1
        End While
        ' Ostatni skok mógł wyjść poza tablicę.
        right = Math.Min(right, values.Length)
        Dim index As Integer = FindLowerBound(values, left, right, key)
        Return If(index < values.Length AndAlso values(index) = key, index, -1)
    End Function

    ' Zwraca pierwszy indeks z [left, right) o wartości >= key albo right.
    ' `Array.BinarySearch` nie gwarantuje pierwszego wystąpienia.
    Function FindLowerBound(values As Integer(), left As Integer,
                            right As Integer, key As Integer) As Integer
        While left < right
            Dim middle As Integer = left + (right - left) \ 2
            If values(middle) < key Then
                left = middle + 1
            Else
                right = middle
            End If
        End While
        Return left
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim queryCount As Integer = Integer.Parse(tokens(1))
        Dim values(count - 1) As Integer
        For i As Integer = 0 To count - 1
            values(i) = Integer.Parse(tokens(2 + i))
        Next

        For i As Integer = 0 To queryCount - 1
            Dim key As Integer = Integer.Parse(tokens(2 + count + i))
            Console.WriteLine(ExponentialSearch(values, key))
        Next
    End Sub
End Module

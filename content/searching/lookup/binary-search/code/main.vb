' Wyszukiwanie binarne: znajduje klucz w posortowanej tablicy.
' Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
' Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Function BinarySearch(values As Integer(), key As Integer) As Integer
        Dim left As Integer = 0
        Dim right As Integer = values.Length
        ' Elementy przed left są mniejsze od klucza, a od right wzwyż nie są.
        While left < right
            ' Suma left + right mogłaby przekroczyć zakres typu.
            Dim middle As Integer = left + (right - left) \ 2
            If values(middle) < key Then
                left = middle + 1
            Else
                right = middle
            End If
        End While
        Return If(left < values.Length AndAlso values(left) = key, left, -1)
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
            Console.WriteLine(BinarySearch(values, key))
        Next
    End Sub
End Module

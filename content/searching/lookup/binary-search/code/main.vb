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

    ' Niezbadany przedział to [left, right), na początku cała tablica.
    Function BinarySearchRecursive(values As Integer(), key As Integer,
                                   left As Integer, right As Integer) As Integer
        If left = right Then
            Return If(left < values.Length AndAlso values(left) = key, left, -1)
        End If
        Dim middle As Integer = left + (right - left) \ 2
        If values(middle) < key Then
            Return BinarySearchRecursive(values, key, middle + 1, right)
        End If
        Return BinarySearchRecursive(values, key, left, middle)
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
            Dim index As Integer = BinarySearch(values, key)
            ' Obie wersje muszą wskazać ten sam indeks.
            If index <> BinarySearchRecursive(values, key, 0, count) Then
                Throw New InvalidOperationException(
                    $"Index mismatch for key {key}")
            End If
            Console.WriteLine(index)
        Next
    End Sub
End Module

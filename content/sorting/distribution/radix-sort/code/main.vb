' Sortowanie pozycyjne: porządkuje liczby całkowite od najmłodszej cyfry.
' Wejście: n, a potem n liczb.
' Wyjście: posortowane liczby w jednym wierszu.
Option Strict On

Imports System
Imports System.Globalization
Imports System.Linq

Module Program
    Const Base As Integer = 256

    Sub RadixSort(values As Integer())
        If values.Length = 0 Then
            Return
        End If
        Dim minimum As Long = values.Min()
        Dim maxKey As Long = values.Max() - minimum
        ' Waga po ostatnim przebiegu może nie mieścić się w 32 bitach.
        Dim weight As Long = 1
        While weight <= maxKey
            SortByDigit(values, minimum, weight)
            weight *= Base
        End While
    End Sub

    Sub SortByDigit(values As Integer(), minimum As Long, weight As Long)
        Dim counts(Base - 1) As Integer
        For Each value As Integer In values
            counts(GetDigit(value, minimum, weight)) += 1
        Next
        Dim positions(Base - 1) As Integer
        For digit As Integer = 1 To Base - 1
            positions(digit) = positions(digit - 1) + counts(digit - 1)
        Next
        ' Liczby o równych cyfrach zachowują dotychczasową kolejność.
        Dim buffer(values.Length - 1) As Integer
        For Each value As Integer In values
            Dim digit As Integer = GetDigit(value, minimum, weight)
            buffer(positions(digit)) = value
            positions(digit) += 1
        Next
        buffer.CopyTo(values, 0)
    End Sub

    ' Kluczem jest odległość od minimum, więc nigdy nie jest on ujemny.
    Function GetDigit(value As Integer, minimum As Long,
                      weight As Long) As Integer
        Return CInt(((value - minimum) \ weight) Mod Base)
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

        RadixSort(values)

        Console.WriteLine(String.Join(" ", values))
    End Sub
End Module

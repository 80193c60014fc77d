' Rekurencja: sumuje tablicę, skracając ją o element lub dzieląc na połowy.
' Wejście: n, a potem n liczb całkowitych.
' Wyjście: suma z pierwszej metody, a pod nią suma z drugiej.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    ' Sumuje count pierwszych elementów. Zajmuje count + 1 ramek stosu.
    Function SumPrefix(values As Integer(), count As Integer) As Long
        If count = 0 Then
            Return 0
        End If
        Return SumPrefix(values, count - 1) + values(count - 1)
    End Function

    ' Sumuje fragment [left, right). Głębokość rekurencji jest logarytmiczna.
    Function SumRange(
            values As Integer(), left As Integer, right As Integer) As Long
        If left = right Then
            Return 0
        End If
        ' Jednego elementu nie da się podzielić na dwa krótsze fragmenty.
        If right - left = 1 Then
            Return values(left)
        End If
        Dim middle As Integer = left + (right - left) \ 2
        Return SumRange(values, left, middle) + SumRange(values, middle, right)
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
        Console.WriteLine(SumPrefix(values, count))
        Console.WriteLine(SumRange(values, 0, count))
    End Sub
End Module

' Dodawanie i odejmowanie dużych liczb, zapisanych od cyfry jedności.
' Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
' Wyjście: suma a + b, a pod nią różnica a - b.
Option Strict On

Imports System
Imports System.Linq

Module Program
    Function AddBig(a As Integer(), b As Integer()) As Integer()
        Dim length As Integer = Math.Max(a.Length, b.Length)
        ' Element o indeksie length mieści ostatnie przeniesienie.
        Dim sum(length) As Integer
        Dim carry As Integer = 0
        For i As Integer = 0 To length - 1
            Dim column As Integer = GetDigit(a, i) + GetDigit(b, i) + carry
            sum(i) = column Mod 10
            carry = column \ 10
        Next
        sum(length) = carry
        Return TrimZeros(sum)
    End Function

    ' Wymaga, aby a >= b.
    Function SubtractBig(a As Integer(), b As Integer()) As Integer()
        Dim difference(a.Length - 1) As Integer
        Dim borrow As Integer = 0
        For i As Integer = 0 To a.Length - 1
            Dim column As Integer = a(i) - GetDigit(b, i) - borrow
            borrow = If(column < 0, 1, 0)
            difference(i) = column + 10 * borrow
        Next
        Return TrimZeros(difference)
    End Function

    Function IsLess(a As Integer(), b As Integer()) As Boolean
        ' Bez zer wiodących krótsza liczba jest zawsze mniejsza.
        If a.Length <> b.Length Then
            Return a.Length < b.Length
        End If
        For i As Integer = a.Length - 1 To 0 Step -1
            If a(i) <> b(i) Then
                Return a(i) < b(i)
            End If
        Next
        Return False
    End Function

    Private Function GetDigit(digits As Integer(), index As Integer) As Integer
        Return If(index < digits.Length, digits(index), 0)
    End Function

    Private Function TrimZeros(digits As Integer()) As Integer()
        Dim length As Integer = digits.Length
        While length > 1 AndAlso digits(length - 1) = 0
            length -= 1
        End While
        Return digits.Take(length).ToArray()
    End Function

    Function ParseNumber(text As String) As Integer()
        Dim digits(text.Length - 1) As Integer
        For i As Integer = 0 To text.Length - 1
            digits(i) = Integer.Parse(text.Substring(text.Length - 1 - i, 1))
        Next
        Return TrimZeros(digits)
    End Function

    Function FormatNumber(digits As Integer()) As String
        Return String.Concat(Enumerable.Reverse(digits))
    End Function

    Sub Main()
        Dim a As Integer() = ParseNumber(Console.ReadLine().Trim())
        Dim b As Integer() = ParseNumber(Console.ReadLine().Trim())
        Console.WriteLine(FormatNumber(AddBig(a, b)))
        If IsLess(a, b) Then
            Console.WriteLine("-" & FormatNumber(SubtractBig(b, a)))
        Else
            Console.WriteLine(FormatNumber(SubtractBig(a, b)))
        End If
    End Sub
End Module

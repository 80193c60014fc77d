' Dzielenie pisemne dużych liczb, zapisanych od cyfry jedności.
' Wejście: nieujemna dzielna i nieujemny dzielnik w osobnych wierszach.
' Wyjście: iloraz, a pod nim reszta, albo BRAK dla dzielnika 0.
Option Strict On

Imports System
Imports System.Linq
Imports BigNumber = System.Collections.Generic.List(Of Integer)

Module Program
    ' Dzielnik b musi być dodatni i nie może mieć zer wiodących.
    Function DivideBig(
        a As BigNumber, b As BigNumber
    ) As (Quotient As BigNumber, Remainder As BigNumber)
        Dim quotient As New BigNumber(Enumerable.Repeat(0, a.Count))
        Dim remainder As New BigNumber From {0}
        For i As Integer = a.Count - 1 To 0 Step -1
            ' Nowa cyfra jedności przesuwa pozostałe, czyli mnoży je przez 10.
            remainder.Insert(0, a(i))
            TrimZeros(remainder)
            ' Reszta jest mniejsza od 10 * b, więc odejmiemy najwyżej 9 razy.
            Do Until IsLess(remainder, b)
                SubtractInPlace(remainder, b)
                quotient(i) += 1
            Loop
        Next
        TrimZeros(quotient)
        Return (quotient, remainder)
    End Function

    Private Function IsLess(a As BigNumber, b As BigNumber) As Boolean
        If a.Count <> b.Count Then
            Return a.Count < b.Count
        End If
        Dim i As Integer = a.Count - 1
        While i > 0 AndAlso a(i) = b(i)
            i -= 1
        End While
        Return a(i) < b(i)
    End Function

    Private Sub SubtractInPlace(a As BigNumber, b As BigNumber)
        Dim borrow As Integer = 0
        For i As Integer = 0 To a.Count - 1
            Dim column As Integer = a(i) - If(i < b.Count, b(i), 0) - borrow
            borrow = If(column < 0, 1, 0)
            a(i) = column + 10 * borrow
        Next
        TrimZeros(a)
    End Sub

    Private Sub TrimZeros(digits As BigNumber)
        While digits.Count > 1 AndAlso digits.Last() = 0
            digits.RemoveAt(digits.Count - 1)
        End While
    End Sub

    Function ReadNumber() As BigNumber
        Dim digits As New BigNumber
        For Each symbol As Char In Console.ReadLine().Trim().Reverse()
            digits.Add(Integer.Parse(symbol.ToString()))
        Next
        TrimZeros(digits)
        Return digits
    End Function

    Sub PrintNumber(digits As BigNumber)
        Console.WriteLine(String.Concat(Enumerable.Reverse(digits)))
    End Sub

    Sub Main()
        Dim a As BigNumber = ReadNumber()
        Dim b As BigNumber = ReadNumber()
        If b.All(Function(digit) digit = 0) Then
            Console.WriteLine("BRAK")
            Return
        End If
        With DivideBig(a, b)
            PrintNumber(.Quotient)
            PrintNumber(.Remainder)
        End With
    End Sub
End Module

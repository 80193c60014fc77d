' Algorytm Karacuby: mnoży duże liczby, zapisane od cyfry jedności.
' Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
' Wyjście: iloczyn a * b.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Module Program
    Const Threshold As Integer = 32

    ' Mnoży tablice długości n bez przeniesień; wynik ma 2n elementów.
    Function Karatsuba(a As Long(), b As Long()) As Long()
        If a.Length <= Threshold Then
            Return MultiplyNaive(a, b)
        End If
        Dim k As Integer = a.Length \ 2
        Dim z2 As Long() = Karatsuba(a.Skip(k).ToArray(), b.Skip(k).ToArray())
        Dim z0 As Long() = Karatsuba(a.Take(k).ToArray(), b.Take(k).ToArray())
        Dim s As Long() = Karatsuba(AddHalves(a, k), AddHalves(b, k))

        ' z0 ma dokładnie 2k elementów, więc z2 zaczyna się tuż za nim.
        Dim product As Long() = z0.Concat(z2).ToArray()
        ' Dodajemy z1 = s - z2 - z0 z przesunięciem o k pozycji.
        For i As Integer = 0 To s.Length - 1
            product(k + i) += s(i) - z2(i) - If(i < z0.Length, z0(i), 0L)
        Next
        Return product
    End Function

    Private Function MultiplyNaive(a As Long(), b As Long()) As Long()
        Dim product(a.Length + b.Length - 1) As Long
        For i As Integer = 0 To a.Length - 1
            For j As Integer = 0 To b.Length - 1
                product(i + j) += a(i) * b(j)
            Next
        Next
        Return product
    End Function

    ' Dla nieparzystej długości starsza połowa ma o jeden element więcej.
    Private Function AddHalves(values As Long(), k As Integer) As Long()
        Dim sum As Long() = values.Skip(k).ToArray()
        For i As Integer = 0 To k - 1
            sum(i) += values(i)
        Next
        Return sum
    End Function

    Function PropagateCarries(columns As Long()) As List(Of Long)
        Dim digits As New List(Of Long)(columns)
        For i As Integer = 0 To digits.Count - 2
            digits(i + 1) += digits(i) \ 10
            digits(i) = digits(i) Mod 10
        Next
        While digits.Count > 1 AndAlso digits.Last() = 0
            digits.RemoveAt(digits.Count - 1)
        End While
        Return digits
    End Function

    Function ParseNumber(text As String, length As Integer) As Long()
        Dim digits(length - 1) As Long
        For i As Integer = 0 To text.Length - 1
            digits(i) = Long.Parse(text.Substring(text.Length - 1 - i, 1))
        Next
        Return digits
    End Function

    Sub Main()
        Dim a As String = Console.ReadLine().Trim()
        Dim b As String = Console.ReadLine().Trim()
        Dim n As Integer = Math.Max(a.Length, b.Length)
        Dim product As Long() = Karatsuba(ParseNumber(a, n), ParseNumber(b, n))
        Dim digits As List(Of Long) = PropagateCarries(product)
        digits.Reverse()
        Console.WriteLine(String.Concat(digits))
    End Sub
End Module

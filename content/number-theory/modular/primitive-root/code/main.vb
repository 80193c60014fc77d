' Pierwiastek pierwotny: znajduje najmniejszy generator modulo p.
' Wejście: liczba zapytań, a potem liczby pierwsze p.
' Wyjście: dla każdego p najmniejszy pierwiastek pierwotny.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Numerics

Module Program
    Function PrimitiveRoot(p As Long) As Long
        Dim factors As List(Of Long) = FindPrimeFactors(p - 1)
        ' Jedynka przechodzi test tylko dla p = 2.
        Dim g As Long = 1
        Do Until IsPrimitiveRoot(g, p, factors)
            g += 1
        Loop
        Return g
    End Function

    Function IsPrimitiveRoot(
            g As Long, p As Long, factors As List(Of Long)) As Boolean
        ' Każdy rząd mniejszy od p - 1 dzieli któryś z badanych wykładników.
        For Each q As Long In factors
            If BigInteger.ModPow(g, (p - 1) \ q, p).IsOne Then
                Return False
            End If
        Next
        Return True
    End Function

    ' Zwraca dzielniki pierwsze bez powtórzeń.
    Function FindPrimeFactors(value As Long) As List(Of Long)
        Dim factors As New List(Of Long)
        Dim divisor As Long = 2
        While divisor * divisor <= value
            If value Mod divisor = 0 Then
                factors.Add(divisor)
                While value Mod divisor = 0
                    value \= divisor
                End While
            End If
            divisor += 1
        End While
        If value > 1 Then
            factors.Add(value)
        End If
        Return factors
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim queryCount As Integer = Integer.Parse(tokens(0))
        For i As Integer = 1 To queryCount
            Console.WriteLine(PrimitiveRoot(Long.Parse(tokens(i))))
        Next
    End Sub
End Module

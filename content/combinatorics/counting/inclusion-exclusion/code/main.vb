' Zasada włączeń i wyłączeń: zlicza wielokrotności podanych dzielników.
' Wejście: n i k, a potem k dodatnich dzielników.
' Wyjście: ile liczb od 1 do n dzieli się przez co najmniej jeden z nich.
Option Strict On

Imports System

Module Program
    Function CountByInclusionExclusion(n As Long, divisors As Long()) As Long
        Return CountMultiples(n, divisors, 0, 1)
    End Function

    ' Zlicza wielokrotności lcm podzielne przez któryś z dzielników
    ' o indeksach od start wzwyż.
    Function CountMultiples(n As Long, divisors As Long(),
                            start As Integer, lcm As Long) As Long
        Dim total As Long = 0
        For i As Integer = start To divisors.Length - 1
            Dim factor As Long = divisors(i) \ FindGcd(lcm, divisors(i))
            ' Porównanie przed mnożeniem chroni NWW przed przepełnieniem.
            If factor <= n \ lcm Then
                Dim nextLcm As Long = lcm * factor
                total += n \ nextLcm
                total -= CountMultiples(n, divisors, i + 1, nextLcm)
            End If
        Next
        Return total
    End Function

    Function FindGcd(a As Long, b As Long) As Long
        Return If(b = 0, a, FindGcd(b, a Mod b))
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n As Long = Long.Parse(tokens(0))
        Dim k As Integer = Integer.Parse(tokens(1))
        Dim divisors(k - 1) As Long
        For i As Integer = 0 To k - 1
            divisors(i) = Long.Parse(tokens(i + 2))
        Next
        Console.WriteLine(CountByInclusionExclusion(n, divisors))
    End Sub
End Module

' Algorytm rho Pollarda: rozkłada duże liczby na czynniki pierwsze.
' Wejście: q, a potem q liczb od 2 do 10^18.
' Wyjście: dla każdej liczby wiersz z jej czynnikami, niemalejąco.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq
Imports System.Numerics

Module Program
    ' Z tymi podstawami test Millera-Rabina nie myli się do 10^18.
    ReadOnly Bases As Long() = {2, 3, 5, 7, 11, 13, 17, 19, 23}

    ' Kwadrat może nie zmieścić się w typie Long, stąd BigInteger.
    Function GetNextTerm(x As Long, c As Long, n As Long) As Long
        Return CLng((BigInteger.Multiply(x, x) + c) Mod n)
    End Function

    ' Zwraca dzielnik liczby złożonej n różny od 1 i od n.
    Function PollardRho(n As Long) As Long
        If n Mod 2 = 0 Then
            Return 2
        End If
        Dim c As Long = 0
        Dim divisor As Long
        Do
            c += 1
            Dim x As Long = 2
            Dim y As Long = 2
            Do
                x = GetNextTerm(x, c, n)
                y = GetNextTerm(GetNextTerm(y, c, n), c, n)
                divisor = CLng(BigInteger.GreatestCommonDivisor(x - y, n))
            Loop Until divisor > 1
            ' Wynik n oznacza, że x = y. Próbujemy wtedy z następnym c.
        Loop Until divisor < n
        Return divisor
    End Function

    ' Próba Millera-Rabina: czy podstawa a dowodzi złożoności n?
    Function IsWitness(a As Long, n As Long) As Boolean
        Dim squaringCount As Integer = BitOperations.TrailingZeroCount(n - 1)
        Dim exponent As Long = (n - 1) >> squaringCount
        Dim power As BigInteger = BigInteger.ModPow(a, exponent, n)
        If power.IsOne Then
            Return False
        End If
        For i As Integer = 1 To squaringCount
            If power = n - 1 Then
                Return False
            End If
            power = power * power Mod n
        Next
        Return True
    End Function

    Function IsPrime(n As Long) As Boolean
        If Bases.Any(Function(a) n Mod a = 0) Then
            Return Bases.Contains(n)
        End If
        Return n > 1 AndAlso Not Bases.Any(Function(a) IsWitness(a, n))
    End Function

    ' Zwraca czynniki w dowolnej kolejności.
    Function FindPrimeFactors(n As Long) As List(Of Long)
        Dim factors As New List(Of Long)
        If IsPrime(n) Then
            factors.Add(n)
        ElseIf n > 1 Then
            Dim divisor As Long = PollardRho(n)
            factors.AddRange(FindPrimeFactors(divisor))
            factors.AddRange(FindPrimeFactors(n \ divisor))
        End If
        Return factors
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        For Each token As String In tokens.Skip(1)
            Dim factors As List(Of Long) = FindPrimeFactors(Long.Parse(token))
            factors.Sort()
            Console.WriteLine(String.Join(" ", factors))
        Next
    End Sub
End Module

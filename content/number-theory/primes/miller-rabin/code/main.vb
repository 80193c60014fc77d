' Test Millera-Rabina: rozstrzyga, czy liczba jest pierwsza.
' Wejście: q, a potem q liczb od 1 do 10^18.
' Wyjście: dla każdej liczby TAK (pierwsza) albo NIE.
Option Strict On

Imports System
Imports System.Linq
Imports System.Numerics

Module Program
    ' Te podstawy wykrywają każdą liczbę złożoną do 10^18.
    ReadOnly Bases As Long() = {2, 3, 5, 7, 11, 13, 17, 19, 23}

    Function IsWitness(a As Long, n As Long) As Boolean
        ' Zapisujemy n - 1 jako 2^s * d, gdzie d jest nieparzyste.
        Dim s As Integer = BitOperations.TrailingZeroCount(n - 1)
        Dim d As Long = (n - 1) >> s
        ' Kwadrat reszty może mieć 120 bitów, stąd typ BigInteger.
        Dim x As BigInteger = BigInteger.ModPow(a, d, n)
        If x.IsOne Then
            Return False
        End If
        ' Dla liczby pierwszej kolejne kwadraty dochodzą do 1 przez n - 1.
        For i As Integer = 1 To s
            If x = n - 1 Then
                Return False
            End If
            x = x * x Mod n
        Next
        Return True
    End Function

    Function MillerRabin(n As Long) As Boolean
        If n < 2 Then
            Return False
        End If
        If Bases.Any(Function(a) n Mod a = 0) Then
            Return Bases.Contains(n)
        End If
        Return Not Bases.Any(Function(a) IsWitness(a, n))
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        For Each token As String In tokens.Skip(1)
            Console.WriteLine(If(MillerRabin(Long.Parse(token)), "TAK", "NIE"))
        Next
    End Sub
End Module

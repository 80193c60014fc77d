' Protokół Diffiego-Hellmana: symulacja obu stron, tylko do nauki.
' Wejście: p, g, liczba wymian, a potem pary kluczy prywatnych a i b.
' Wyjście: dla każdej wymiany A, B i sekrety obu stron albo BRAK.
Option Strict On

Imports System
Imports System.Numerics

' Jedna strona wymiany. Z kluczy prywatnych zna tylko własny.
NotInheritable Class DiffieHellman
    Private ReadOnly _p As BigInteger
    Private ReadOnly _privateKey As BigInteger

    Public ReadOnly Property PublicKey As BigInteger

    Public Sub New(p As BigInteger, g As BigInteger, privateKey As BigInteger)
        _p = p
        _privateKey = privateKey
        PublicKey = BigInteger.ModPow(g, privateKey, p)
    End Sub

    Public Function ComputeSecret(peerKey As BigInteger) As BigInteger?
        ' Potęgi liczb 0, 1 i p - 1 można zgadnąć, nie znając wykładnika.
        If peerKey <= BigInteger.One OrElse peerKey >= _p - BigInteger.One Then
            Return Nothing
        End If
        Return BigInteger.ModPow(peerKey, _privateKey, _p)
    End Function
End Class

Module Program
    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim p As BigInteger = BigInteger.Parse(tokens(0))
        Dim g As BigInteger = BigInteger.Parse(tokens(1))
        Dim count As Integer = Integer.Parse(tokens(2))
        For i As Integer = 0 To count - 1
            Dim a As BigInteger = BigInteger.Parse(tokens(3 + 2 * i))
            Dim b As BigInteger = BigInteger.Parse(tokens(4 + 2 * i))
            Dim alice As New DiffieHellman(p, g, a)
            Dim bob As New DiffieHellman(p, g, b)
            Dim aliceSecret As BigInteger? = alice.ComputeSecret(bob.PublicKey)
            Dim bobSecret As BigInteger? = bob.ComputeSecret(alice.PublicKey)
            If aliceSecret.HasValue AndAlso bobSecret.HasValue Then
                Console.Write($"{alice.PublicKey} {bob.PublicKey} ")
                Console.WriteLine($"{aliceSecret} {bobSecret}")
            Else
                Console.WriteLine("BRAK")
            End If
        Next
    End Sub
End Module

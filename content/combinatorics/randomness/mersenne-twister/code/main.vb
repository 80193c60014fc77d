' Mersenne Twister (MT19937): wytwarza 32-bitowe liczby pseudolosowe.
' Wejście: n, liczba wyników do pominięcia i ziarno.
' Wyjście: n następnych wyników w jednym wierszu.
Option Strict On

Imports System

NotInheritable Class MersenneTwister
    Private Const StateSize As Integer = 624
    Private Const MiddleOffset As Integer = 397

    Private ReadOnly state(StateSize - 1) As UInteger
    ' Pierwsze losowanie zacznie od odświeżenia stanu.
    Private index As Integer = StateSize

    Sub New(seed As UInteger)
        state(0) = seed
        For i As Integer = 1 To StateSize - 1
            ' Przepełnienie zgłosiłoby wyjątek, więc mnożymy na 64 bitach.
            Dim mixed As Long = state(i - 1) Xor (state(i - 1) >> 30)
            state(i) = CUInt((1812433253L * mixed + i) And &HFFFFFFFFL)
        Next
    End Sub

    Function GenerateValue() As UInteger
        If index = StateSize Then
            TwistState()
            index = 0
        End If
        Dim value As UInteger = state(index)
        index += 1
        value = value Xor (value >> 11)
        value = value Xor ((value << 7) And &H9D2C5680UI)
        value = value Xor ((value << 15) And &HEFC60000UI)
        Return value Xor (value >> 18)
    End Function

    ' Działa w miejscu: dalsze słowa korzystają z już odświeżonych.
    Private Sub TwistState()
        For i As Integer = 0 To StateSize - 1
            Dim nextIndex As Integer = (i + 1) Mod StateSize
            Dim middleIndex As Integer = (i + MiddleOffset) Mod StateSize
            Dim upper As UInteger = state(i) And &H80000000UI
            Dim lower As UInteger = state(nextIndex) And &H7FFFFFFFUI
            Dim combined As UInteger = upper Or lower
            state(i) = state(middleIndex) Xor (combined >> 1)
            If (combined And 1UI) <> 0UI Then
                state(i) = state(i) Xor &H9908B0DFUI
            End If
        Next
    End Sub
End Class

Module Program
    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim skipCount As Integer = Integer.Parse(tokens(1))
        Dim generator As New MersenneTwister(UInteger.Parse(tokens(2)))

        For i As Integer = 1 To skipCount
            generator.GenerateValue()
        Next
        Dim values(count - 1) As UInteger
        For i As Integer = 0 To count - 1
            values(i) = generator.GenerateValue()
        Next
        Console.WriteLine(String.Join(" ", values))
    End Sub
End Module

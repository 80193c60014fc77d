' Liniowy generator kongruencyjny: wytwarza liczby pseudolosowe.
' Wejście: n, a potem mnożnik, przyrost, moduł (do 2^32) i ziarno.
' Wyjście: n kolejnych wyrazów ciągu w jednym wierszu.
Option Strict On

Imports System

NotInheritable Class LinearCongruential
    Private ReadOnly multiplier As ULong
    Private ReadOnly increment As ULong
    Private ReadOnly modulus As ULong
    Private state As ULong

    Sub New(
        multiplier As ULong, increment As ULong, modulus As ULong, seed As ULong
    )
        Me.multiplier = multiplier
        Me.increment = increment
        Me.modulus = modulus
        state = seed
    End Sub

    Function GenerateValue() As ULong
        ' Iloczyn może przekroczyć 2^63, dlatego typ jest bez znaku.
        state = (multiplier * state + increment) Mod modulus
        Return state
    End Function
End Class

Module Program
    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim generator As New LinearCongruential(
            multiplier:=ULong.Parse(tokens(1)),
            increment:=ULong.Parse(tokens(2)),
            modulus:=ULong.Parse(tokens(3)),
            seed:=ULong.Parse(tokens(4)))

        Dim values(count - 1) As ULong
        For i As Integer = 0 To count - 1
            values(i) = generator.GenerateValue()
        Next
        Console.WriteLine(String.Join(" ", values))
    End Sub
End Module

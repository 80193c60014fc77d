' Tasowanie Fishera-Yatesa: ustawia liczby w losowej kolejności.
' Wejście: n i ziarno (od 1 do 2^31 - 2), a potem n liczb.
' Wyjście: potasowane liczby w jednym wierszu.
Option Strict On

Imports System
Imports System.Globalization

NotInheritable Class LehmerGenerator
    Private Const Multiplier As Integer = 48271
    Private Const Modulus As Integer = 2147483647

    Private state As Long

    Sub New(seed As Integer)
        state = seed
    End Sub

    ' Zwraca liczbę od 0 do bound - 1.
    Function GenerateIndex(bound As Integer) As Integer
        ' Stany od 1 do limit dają każdą resztę tyle samo razy.
        Dim limit As Integer = Modulus - 1 - (Modulus - 1) Mod bound
        Do
            state = state * Multiplier Mod Modulus
        Loop While state > limit
        Return CInt((state - 1) Mod bound)
    End Function
End Class

Module Program
    Sub FisherYatesShuffle(Of T)(values As T(), generator As LehmerGenerator)
        For i As Integer = values.Length - 1 To 1 Step -1
            ' Pula obejmuje też indeks i: element może zostać na miejscu.
            Dim j As Integer = generator.GenerateIndex(i + 1)
            Dim chosen As T = values(j)
            values(j) = values(i)
            values(i) = chosen
        Next
    End Sub

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim seed As Integer = Integer.Parse(tokens(1))
        Dim values(count - 1) As Integer
        For i As Integer = 0 To count - 1
            values(i) = Integer.Parse(tokens(2 + i))
        Next

        FisherYatesShuffle(values, New LehmerGenerator(seed))
        Console.WriteLine(String.Join(" ", values))
    End Sub
End Module

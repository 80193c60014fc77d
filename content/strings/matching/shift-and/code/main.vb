' Algorytm Shift-And: wystąpienia wzorca, w którym ? to dowolny znak.
' Wejście: wiersz z tekstem i wiersz z wzorcem (od 1 do 64 znaków ASCII).
' Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports Microsoft.VisualBasic

Module Program
    Const Wildcard As Char = "?"c

    ' Bit j maski mówi, czy dany znak może stać na pozycji j wzorca.
    Function BuildMasks(pattern As String) As ULong()
        Dim wildcardMask As ULong = 0
        For j As Integer = 0 To pattern.Length - 1
            If pattern(j) = Wildcard Then
                wildcardMask = wildcardMask Or (1UL << j)
            End If
        Next
        Dim masks(AscW(Char.MaxValue)) As ULong
        Array.Fill(masks, wildcardMask)
        For j As Integer = 0 To pattern.Length - 1
            Dim code As Integer = AscW(pattern(j))
            masks(code) = masks(code) Or (1UL << j)
        Next
        Return masks
    End Function

    Function SearchShiftAnd(
        text As String, pattern As String
    ) As List(Of Integer)
        Dim masks As ULong() = BuildMasks(pattern)
        Dim matchBit As ULong = 1UL << (pattern.Length - 1)
        Dim positions As New List(Of Integer)
        ' Bit j stanu: prefiks długości j + 1 pasuje do ostatnich znaków.
        Dim state As ULong = 0
        For i As Integer = 0 To text.Length - 1
            state = ((state << 1) Or 1UL) And masks(AscW(text(i)))
            If (state And matchBit) <> 0UL Then
                positions.Add(i - pattern.Length + 1)
            End If
        Next
        Return positions
    End Function

    Sub Main()
        Dim text As String = Console.ReadLine()
        Dim pattern As String = Console.ReadLine()

        Dim positions As List(Of Integer) = SearchShiftAnd(text, pattern)

        Console.WriteLine(positions.Count)
        Console.WriteLine(String.Join(" ", positions))
    End Sub
End Module

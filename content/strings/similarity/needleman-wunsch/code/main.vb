' Algorytm Needlemana-Wunscha: najlepsze globalne dopasowanie sekwencji.
' Wejście: punkty za zgodność, niezgodność i przerwę, potem wiersze a i b.
' Wyjście: ocena, a pod nią dwa wiersze dopasowania.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic

Structure Scoring
    Public Match As Integer
    Public Mismatch As Integer
    Public Gap As Integer

    Function ScorePair(x As Char, y As Char) As Integer
        Return If(x = y, Match, Mismatch)
    End Function
End Structure

Module Program
    ' Pole (i, j) to najwyższa ocena dla prefiksów o długościach i oraz j.
    Function ComputeScores(
        a As String, b As String, scoring As Scoring
    ) As Integer(,)
        Dim scores(a.Length, b.Length) As Integer
        For j As Integer = 0 To b.Length
            scores(0, j) = j * scoring.Gap
        Next
        For i As Integer = 1 To a.Length
            scores(i, 0) = i * scoring.Gap
            For j As Integer = 1 To b.Length
                Dim diagonal =
                    scores(i - 1, j - 1) + scoring.ScorePair(a(i - 1), b(j - 1))
                Dim up = scores(i - 1, j) + scoring.Gap
                Dim left = scores(i, j - 1) + scoring.Gap
                scores(i, j) = Math.Max(diagonal, Math.Max(up, left))
            Next
        Next
        Return scores
    End Function

    Function AlignNeedlemanWunsch(
        a As String, b As String, scoring As Scoring
    ) As (Score As Integer, Top As String, Bottom As String)
        Dim scores = ComputeScores(a, b, scoring)
        ' Kolumny powstają od końca, więc odkładamy je na stosy.
        Dim top As New Stack(Of Char)
        Dim bottom As New Stack(Of Char)
        Dim i = a.Length
        Dim j = b.Length
        While i > 0 OrElse j > 0
            Dim score = scores(i, j)
            Dim isDiagonal = i > 0 AndAlso j > 0 AndAlso score =
                scores(i - 1, j - 1) + scoring.ScorePair(a(i - 1), b(j - 1))
            If isDiagonal Then
                i -= 1
                j -= 1
                top.Push(a(i))
                bottom.Push(b(j))
            ElseIf i > 0 AndAlso score = scores(i - 1, j) + scoring.Gap Then
                i -= 1
                top.Push(a(i))
                bottom.Push("-"c)
            Else
                j -= 1
                top.Push("-"c)
                bottom.Push(b(j))
            End If
        End While
        Dim bestScore = scores(a.Length, b.Length)
        Return (bestScore, String.Concat(top), String.Concat(bottom))
    End Function

    Sub Main()
        Dim tokens = Console.ReadLine().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim scoring As New Scoring With {
            .Match = Integer.Parse(tokens(0)),
            .Mismatch = Integer.Parse(tokens(1)),
            .Gap = Integer.Parse(tokens(2))
        }
        Dim a = If(Console.ReadLine(), "")
        Dim b = If(Console.ReadLine(), "")

        Dim alignment = AlignNeedlemanWunsch(a, b, scoring)

        Console.WriteLine(alignment.Score)
        Console.WriteLine(alignment.Top)
        Console.WriteLine(alignment.Bottom)
    End Sub
End Module

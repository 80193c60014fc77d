' Problem Collatza: wyznacza ciąg liczby n i najdłuższy z ciągów liczb 1..n.
' Wejście: dodatnia liczba całkowita n.
' Wyjście: ciąg; liczba jego kroków; początek i liczba kroków najdłuższego.
Option Strict On

Imports System
Imports System.Collections.Generic

Module Program
    ' Wyrazy przekraczają 2^31 już w ciągu liczby 113383.
    Function ComputeNextTerm(term As Long) As Long
        Return If(term Mod 2 = 0, term \ 2, 3 * term + 1)
    End Function

    Function CollatzSequence(start As Long) As List(Of Long)
        Dim terms As New List(Of Long) From {start}
        Dim term As Long = start
        While term <> 1
            term = ComputeNextTerm(term)
            terms.Add(term)
        End While
        Return terms
    End Function

    Function FindLongestSequence(
        n As Integer
    ) As (Start As Integer, StepCount As Integer)
        Dim stepCounts(n) As Integer
        Dim bestStart As Integer = 1
        For start As Integer = 2 To n
            Dim term As Long = start
            Dim stepCount As Integer = 0
            While term >= start
                term = ComputeNextTerm(term)
                stepCount += 1
            End While
            ' Wyniki liczb mniejszych od start są już w tablicy.
            stepCounts(start) = stepCount + stepCounts(CInt(term))
            If stepCounts(start) > stepCounts(bestStart) Then
                bestStart = start
            End If
        Next
        Return (bestStart, stepCounts(bestStart))
    End Function

    Sub Main()
        Dim n As Integer = Integer.Parse(Console.In.ReadToEnd())
        Dim terms As List(Of Long) = CollatzSequence(n)
        Console.WriteLine(String.Join(" ", terms))
        Console.WriteLine(terms.Count - 1)
        With FindLongestSequence(n)
            Console.WriteLine($"{.Start} {.StepCount}")
        End With
    End Sub
End Module

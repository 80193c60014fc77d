' Najdłuższy wspólny podciąg dwóch napisów (przerwy są dozwolone).
' Wejście: dwa wiersze, a i b.
' Wyjście: długość podciągu, a pod nią sam podciąg.
Option Strict On

Imports System

Module Program
    Function FindLcs(a As String, b As String) As String
        Dim lengths As Integer(,) = ComputeLengths(a, b)
        Dim i As Integer = a.Length
        Dim j As Integer = b.Length
        Dim characters(lengths(i, j) - 1) As Char
        While i > 0 AndAlso j > 0
            If a(i - 1) = b(j - 1) Then
                ' Wartość pola mówi, który z kolei jest to znak podciągu.
                characters(lengths(i, j) - 1) = a(i - 1)
                i -= 1
                j -= 1
            ElseIf lengths(i - 1, j) >= lengths(i, j - 1) Then
                i -= 1
            Else
                j -= 1
            End If
        End While
        Return New String(characters)
    End Function

    ' Pole (i, j) to wynik dla prefiksów o długościach i oraz j.
    Function ComputeLengths(a As String, b As String) As Integer(,)
        Dim lengths(a.Length, b.Length) As Integer
        For i As Integer = 1 To a.Length
            For j As Integer = 1 To b.Length
                If a(i - 1) = b(j - 1) Then
                    lengths(i, j) = lengths(i - 1, j - 1) + 1
                Else
                    lengths(i, j) =
                        Math.Max(lengths(i - 1, j), lengths(i, j - 1))
                End If
            Next
        Next
        Return lengths
    End Function

    Sub Main()
        Dim a As String = If(Console.ReadLine(), "")
        Dim b As String = If(Console.ReadLine(), "")
        Dim subsequence As String = FindLcs(a, b)
        Console.WriteLine(subsequence.Length)
        Console.WriteLine(subsequence)
    End Sub
End Module

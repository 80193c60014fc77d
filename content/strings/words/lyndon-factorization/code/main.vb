' Algorytm Duvala: rozkład Lyndona i minimalna rotacja napisu.
' Wejście: jeden wiersz małych liter od a do z.
' Wyjście: czynniki rozkładu, a pod nimi minimalna rotacja.
Option Strict On

Imports System
Imports System.Collections.Generic

Module Program
    Function FindLyndonFactors(text As String) As List(Of String)
        Dim factors As New List(Of String)()
        Dim i As Integer = 0
        While i < text.Length
            Dim k As Integer = i
            Dim j As Integer = i + 1
            ' Znaki od i do j - 1 powtarzają słowo Lyndona o długości j - k.
            While j < text.Length AndAlso text(j) >= text(k)
                ' Większy znak skleja cały fragment w jedno słowo Lyndona.
                k = If(text(j) = text(k), k + 1, i)
                j += 1
            End While
            ' Odcinamy pełne kopie, a niedokończoną przeczytamy od nowa.
            Dim period As Integer = j - k
            While i <= k
                factors.Add(text.Substring(i, period))
                i += period
            End While
        End While
        Return factors
    End Function

    Function FindMinimalRotation(text As String) As String
        Dim doubled As String = text & text
        Dim start As Integer = 0
        ' Szukamy ostatniego czynnika, który zaczyna się w pierwszej połowie.
        For Each factor As String In FindLyndonFactors(doubled)
            If start + factor.Length >= text.Length Then
                Exit For
            End If
            start += factor.Length
        Next
        Return doubled.Substring(start, text.Length)
    End Function

    Sub Main()
        Dim text As String = If(Console.ReadLine(), "")
        Console.WriteLine(String.Join(" ", FindLyndonFactors(text)))
        Console.WriteLine(FindMinimalRotation(text))
    End Sub
End Module

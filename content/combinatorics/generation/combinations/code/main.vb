' Generowanie kombinacji: wybiera k liczb spośród 1, ..., n na każdy sposób.
' Wejście: nieujemne liczby n i k.
' Wyjście: kombinacje w porządku leksykograficznym, a na końcu ich liczba.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Module Program
    ' Zamienia kombinację na następną. Dla ostatniej zwraca fałsz.
    Function AdvanceCombination(combination As Integer(),
                                n As Integer) As Boolean
        Dim k As Integer = combination.Length
        ' Element musi zostawić miejsce dla k - 1 - i większych od siebie.
        Dim i As Integer = k - 1
        While i >= 0 AndAlso combination(i) = n - k + 1 + i
            i -= 1
        End While
        If i < 0 Then
            Return False
        End If
        combination(i) += 1
        For j As Integer = i + 1 To k - 1
            combination(j) = combination(j - 1) + 1
        Next
        Return True
    End Function

    Iterator Function GenerateCombinations(
            n As Integer, k As Integer) As IEnumerable(Of Integer())
        If k > n Then
            Return
        End If
        Dim combination As Integer() = Enumerable.Range(1, k).ToArray()
        Do
            ' Zwracamy kopię, bo następny krok zmieni tablicę.
            Yield combination.ToArray()
        Loop While AdvanceCombination(combination, n)
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n As Integer = Integer.Parse(tokens(0))
        Dim k As Integer = Integer.Parse(tokens(1))
        Dim combinationCount As Long = 0
        For Each combination As Integer() In GenerateCombinations(n, k)
            Console.WriteLine(String.Join(" ", combination))
            combinationCount += 1
        Next
        Console.WriteLine(combinationCount)
    End Sub
End Module

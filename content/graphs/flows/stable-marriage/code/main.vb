' Algorytm Gale'a-Shapleya: stabilne skojarzenie najlepsze dla studentów.
' Wejście: n, potem n rankingów studentów i n rankingów firm.
' Wyjście: firmy przydzielone kolejnym studentom.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Module Program
    Const None As Integer = -1

    Function GaleShapley(
        studentPreferences As Integer()(), companyPreferences As Integer()()
    ) As Integer()
        Dim n As Integer = studentPreferences.Length
        ' Pozycje w rankingach pozwalają porównać kandydatów w stałym czasie.
        Dim ranks(n - 1)() As Integer
        For company As Integer = 0 To n - 1
            ranks(company) = InvertPermutation(companyPreferences(company))
        Next
        Dim nextChoices(n - 1) As Integer
        Dim studentOfCompany = Enumerable.Repeat(None, n).ToArray()
        For student As Integer = 0 To n - 1
            Dim proposer As Integer = student
            Do
                Dim choice As Integer = nextChoices(proposer)
                nextChoices(proposer) += 1
                Dim company As Integer = studentPreferences(proposer)(choice)
                Dim current As Integer = studentOfCompany(company)
                Dim rank As Integer() = ranks(company)
                If current = None OrElse rank(proposer) < rank(current) Then
                    studentOfCompany(company) = proposer
                    ' Dalej szuka wyparty kandydat, jeśli taki był.
                    proposer = current
                End If
            Loop Until proposer = None
        Next
        Return InvertPermutation(studentOfCompany)
    End Function

    Function InvertPermutation(permutation As Integer()) As Integer()
        Dim inverse(permutation.Length - 1) As Integer
        For i As Integer = 0 To permutation.Length - 1
            inverse(permutation(i)) = i
        Next
        Return inverse
    End Function

    Function ReadPreferences(
        tokens As Queue(Of String), n As Integer
    ) As Integer()()
        Dim preferences(n - 1)() As Integer
        For i As Integer = 0 To n - 1
            ReDim preferences(i)(n - 1)
            For j As Integer = 0 To n - 1
                preferences(i)(j) = Integer.Parse(tokens.Dequeue())
            Next
        Next
        Return preferences
    End Function

    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim studentPreferences = ReadPreferences(tokens, n)
        Dim companyPreferences = ReadPreferences(tokens, n)

        Dim companies = GaleShapley(studentPreferences, companyPreferences)

        Console.WriteLine(String.Join(" ", companies))
    End Sub
End Module

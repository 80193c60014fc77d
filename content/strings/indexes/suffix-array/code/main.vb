' Tablica sufiksowa (podwajanie) i tablica LCP (algorytm Kasaiego).
' Wejście: jeden wiersz małych liter od a do z.
' Wyjście: tablica sufiksowa, a w drugim wierszu tablica LCP.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq
Imports Microsoft.VisualBasic

Module Program
    Private Const AlphabetSize As Integer = 26

    Function BuildSuffixArray(text As String) As Integer()
        Dim n As Integer = text.Length
        Dim rank As Integer() =
            text.Select(Function(c) AscW(c) - AscW("a"c) + 1).ToArray()
        Dim sa As Integer() = SortByRank(Enumerable.Range(0, n).ToList(), rank)
        Dim k As Integer = 1
        While k < n
            ' Kolejność według drugich połówek; puste połówki idą pierwsze.
            Dim order As List(Of Integer) = Enumerable.Range(n - k, k).ToList()
            For Each i As Integer In sa
                If i >= k Then
                    order.Add(i - k)
                End If
            Next
            sa = SortByRank(order, rank)
            rank = CombineRanks(sa, rank, k)
            If rank(sa(n - 1)) = n Then
                Exit While
            End If
            k *= 2
        End While
        Return sa
    End Function

    ' Stabilne sortowanie przez zliczanie.
    Private Function SortByRank(
        order As List(Of Integer), rank As Integer()
    ) As Integer()
        Dim counts(Math.Max(order.Count, AlphabetSize)) As Integer
        For Each r As Integer In rank
            counts(r) += 1
        Next
        For r As Integer = 1 To counts.Length - 1
            counts(r) += counts(r - 1)
        Next
        Dim sorted(order.Count - 1) As Integer
        For j As Integer = order.Count - 1 To 0 Step -1
            Dim r As Integer = rank(order(j))
            counts(r) -= 1
            sorted(counts(r)) = order(j)
        Next
        Return sorted
    End Function

    ' Z rang fragmentów długości k tworzy rangi fragmentów długości 2k.
    Private Function CombineRanks(
        sa As Integer(), rank As Integer(), k As Integer
    ) As Integer()
        Dim combined(sa.Length - 1) As Integer
        Dim previousKey = (0, 0)
        Dim keyCount As Integer = 0
        For Each i As Integer In sa
            Dim key = (rank(i), If(i + k < sa.Length, rank(i + k), 0))
            If Not key.Equals(previousKey) Then
                keyCount += 1
            End If
            combined(i) = keyCount
            previousKey = key
        Next
        Return combined
    End Function

    Function BuildLcpArray(text As String, sa As Integer()) As Integer()
        Dim n As Integer = text.Length
        Dim row(n - 1) As Integer
        For j As Integer = 0 To n - 1
            row(sa(j)) = j
        Next
        Dim lcp(n - 1) As Integer
        Dim h As Integer = 0
        For i As Integer = 0 To n - 1
            If row(i) = 0 Then
                Continue For
            End If
            Dim p As Integer = sa(row(i) - 1)
            While Math.Max(i, p) + h < n AndAlso text(i + h) = text(p + h)
                h += 1
            End While
            lcp(row(i)) = h
            ' Następny sufiks traci najwyżej jedną wspólną literę.
            h = Math.Max(h - 1, 0)
        Next
        Return lcp
    End Function

    Sub Main()
        Dim text As String = If(Console.ReadLine(), "").Trim()
        Dim sa As Integer() = BuildSuffixArray(text)
        Console.WriteLine(String.Join(" ", sa))
        Console.WriteLine(String.Join(" ", BuildLcpArray(text, sa)))
    End Sub
End Module

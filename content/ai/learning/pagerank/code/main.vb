' PageRank: wyznacza rangi stron metodą potęgową.
' Wejście: n, m, współczynnik tłumienia d < 1, a potem m linków u v.
' Wyjście: rangi kolejnych stron w jednym wierszu.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Structure Link
    Public Source As Integer
    Public Target As Integer
End Structure

Module Program
    Const Tolerance As Double = 1.0E-10

    Function PageRank(
        n As Integer, links As Link(), damping As Double
    ) As Double()
        Dim outDegrees(n - 1) As Integer
        For Each link As Link In links
            outDegrees(link.Source) += 1
        Next
        Dim ranks As Double() = Enumerable.Repeat(1 / n, n).ToArray()
        Dim nextRanks(n - 1) As Double
        ' Zmiana maleje geometrycznie, więc dla d < 1 pętla się skończy.
        Dim change As Double
        Do
            ' Strony bez linków dzielą swoją rangę między wszystkie strony.
            Dim danglingRank As Double =
                ranks.Where(Function(rank, page) outDegrees(page) = 0).Sum()
            Array.Fill(nextRanks, (1 - damping + damping * danglingRank) / n)
            For Each link As Link In links
                Dim u As Integer = link.Source
                nextRanks(link.Target) += damping * ranks(u) / outDegrees(u)
            Next
            change = nextRanks.Zip(ranks, Function(s, r) Math.Abs(s - r)).Sum()
            nextRanks.CopyTo(ranks, 0)
        Loop Until change < Tolerance
        Return ranks
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim m As Integer = Integer.Parse(tokens.Dequeue())
        Dim damping As Double = Double.Parse(tokens.Dequeue())
        Dim links(m - 1) As Link
        For i As Integer = 0 To m - 1
            links(i).Source = Integer.Parse(tokens.Dequeue())
            links(i).Target = Integer.Parse(tokens.Dequeue())
        Next

        Dim ranks As Double() = PageRank(n, links, damping)

        Dim formattedRanks = ranks.Select(Function(rank) rank.ToString("F6"))
        Console.WriteLine(String.Join(" ", formattedRanks))
    End Sub
End Module

' Algorytm Stoera-Wagnera: minimalny przekrój grafu nieskierowanego.
' Wejście: n >= 2 i m, a potem m krawędzi u v w o nieujemnych wagach.
' Wyjście: waga przekroju, a pod nią wierzchołki jednej z jego stron.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Module Program
    Function StoerWagner(
        graph As Long(,)
    ) As (Weight As Long, Side As List(Of Integer))
        Dim weights = DirectCast(graph.Clone(), Long(,))
        Dim vertices = Enumerable.Range(0, graph.GetLength(0)).ToList()
        ' Pierwotne wierzchołki zawarte w każdym z tych, które pozostały.
        Dim groups = vertices.ConvertAll(
            Function(v) New List(Of Integer) From {v})
        Dim bestWeight As Long = Long.MaxValue
        Dim bestSide As New List(Of Integer)
        While vertices.Count > 1
            Dim phase = RunPhase(weights, vertices)
            If phase.CutWeight < bestWeight Then
                bestWeight = phase.CutWeight
                bestSide = groups(phase.T)
            End If
            ' Lżejszy przekrój nie rozdziela S i T, więc wolno je skleić.
            groups(phase.S).AddRange(groups(phase.T))
            vertices.Remove(phase.T)
            For Each v As Integer In vertices
                weights(phase.S, v) += weights(phase.T, v)
                weights(v, phase.S) = weights(phase.S, v)
            Next
        End While
        bestSide.Sort()
        Return (bestWeight, bestSide)
    End Function

    ' Zwraca dwa ostatnio wybrane wierzchołki i wagę przekroju fazy.
    Function RunPhase(
        weights As Long(,), vertices As List(Of Integer)
    ) As (S As Integer, T As Integer, CutWeight As Long)
        Dim attachments(weights.GetLength(0) - 1) As Long
        Dim remaining As New List(Of Integer)(vertices)
        Dim s As Integer
        Do
            s = remaining.MaxBy(Function(v) attachments(v))
            remaining.Remove(s)
            For Each v As Integer In remaining
                attachments(v) += weights(s, v)
            Next
        Loop Until remaining.Count = 1
        Dim t As Integer = remaining(0)
        Return (s, t, attachments(t))
    End Function

    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim m As Integer = Integer.Parse(tokens.Dequeue())
        Dim graph(n - 1, n - 1) As Long
        For i As Integer = 1 To m
            Dim u As Integer = Integer.Parse(tokens.Dequeue())
            Dim v As Integer = Integer.Parse(tokens.Dequeue())
            Dim weight As Long = Long.Parse(tokens.Dequeue())
            graph(u, v) += weight
            graph(v, u) += weight
        Next

        Dim cut = StoerWagner(graph)

        Console.WriteLine(cut.Weight)
        Console.WriteLine(String.Join(" ", cut.Side))
    End Sub
End Module

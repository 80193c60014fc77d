' Algorytm Brona-Kerboscha z wierzchołkiem osiowym: kliki maksymalne.
' Wejście: n (do 64) i m, a potem m krawędzi nieskierowanych u v.
' Wyjście: każda klika maksymalna w osobnym wierszu.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Delegate Sub CliqueHandler(clique As Integer())

NotInheritable Class BronKerbosch
    Private ReadOnly graph As HashSet(Of Integer)()
    Private ReadOnly handleClique As CliqueHandler
    Private ReadOnly clique As New Stack(Of Integer)

    Public Sub New(graph As HashSet(Of Integer)(), handler As CliqueHandler)
        Me.graph = graph
        handleClique = handler
    End Sub

    ' Przekazuje do handleClique każdą klikę maksymalną.
    Public Sub ReportCliques()
        Dim vertices = Enumerable.Range(0, graph.Length).ToList()
        ExtendClique(vertices, New List(Of Integer))
    End Sub

    Private Sub ExtendClique(
        candidates As List(Of Integer),
        excluded As List(Of Integer)
    )
        If candidates.Count = 0 AndAlso excluded.Count = 0 Then
            handleClique(clique.ToArray())
            Return
        End If
        ' Sortujemy tylko po to, żeby przy remisie wybrać mniejszy numer.
        Dim pivot = candidates.Concat(excluded).Order().MaxBy(
            Function(u) FilterNeighbors(candidates, u).Count)
        ' Dokładając samych sąsiadów osi, nie dostaniemy kliki maksymalnej.
        For Each v In candidates.Except(graph(pivot)).ToList()
            Dim nextCandidates = FilterNeighbors(candidates, v)
            Dim nextExcluded = FilterNeighbors(excluded, v)
            clique.Push(v)
            ExtendClique(nextCandidates, nextExcluded)
            clique.Pop()
            candidates.Remove(v)
            excluded.Add(v)
        Next
    End Sub

    Private Function FilterNeighbors(
        vertices As List(Of Integer),
        u As Integer
    ) As List(Of Integer)
        Return vertices.FindAll(AddressOf graph(u).Contains)
    End Function
End Class

Module Program
    Sub PrintClique(clique As Integer())
        Console.WriteLine(String.Join(" ", clique.Order()))
    End Sub

    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n = Integer.Parse(tokens.Dequeue())
        Dim m = Integer.Parse(tokens.Dequeue())
        Dim graph(n - 1) As HashSet(Of Integer)
        For v = 0 To n - 1
            graph(v) = New HashSet(Of Integer)
        Next
        For i = 1 To m
            Dim u = Integer.Parse(tokens.Dequeue())
            Dim v = Integer.Parse(tokens.Dequeue())
            ' Algorytm wymaga grafu bez pętli.
            If u <> v Then
                graph(u).Add(v)
                graph(v).Add(u)
            End If
        Next

        Dim search As New BronKerbosch(graph, AddressOf PrintClique)
        search.ReportCliques()
    End Sub
End Module

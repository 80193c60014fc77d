' Algorytm Edmondsa-Karpa: maksymalny przepływ i minimalny przekrój sieci.
' Wejście: n, m, źródło s i ujście t, a potem m krawędzi skierowanych u v c.
' Wyjście: wartość przepływu, a pod nią strona przekroju zawierająca źródło.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Class EdmondsKarp
    Private ReadOnly adjacency As New List(Of List(Of Integer))
    ' Krawędzie leżą parami: przeciwna do e ma numer e Xor 1.
    Private ReadOnly targets As New List(Of Integer)
    Private ReadOnly residuals As New List(Of Long)

    Sub New(vertexCount As Integer)
        For v As Integer = 0 To vertexCount - 1
            adjacency.Add(New List(Of Integer))
        Next
    End Sub

    Sub AddEdge(u As Integer, v As Integer, capacity As Long)
        adjacency(u).Add(targets.Count)
        adjacency(v).Add(targets.Count + 1)
        targets.AddRange({v, u})
        residuals.AddRange({capacity, 0L})
    End Sub

    Function FindMaxFlow(source As Integer, sink As Integer) As Long
        Dim value As Long = 0
        Dim path = FindPath(source, sink)
        While path.Count > 0
            Dim amount As Long = path.Min(Function(e) residuals(e))
            For Each e As Integer In path
                residuals(e) -= amount
                residuals(e Xor 1) += amount
            Next
            value += amount
            path = FindPath(source, sink)
        End While
        Return value
    End Function

    ' Wywołana po FindMaxFlow wyznacza minimalny przekrój.
    Function FindSourceSide(source As Integer) As List(Of Integer)
        Dim side = FindParentEdges(source).Keys.Append(source).ToList()
        side.Sort()
        Return side
    End Function

    ' BFS: którą krawędzią dotarliśmy do każdego wierzchołka.
    Private Function FindParentEdges(
        source As Integer
    ) As Dictionary(Of Integer, Integer)
        Dim parentEdges As New Dictionary(Of Integer, Integer)
        Dim queue As New Queue(Of Integer)
        queue.Enqueue(source)
        While queue.Count > 0
            For Each e As Integer In adjacency(queue.Dequeue())
                Dim v As Integer = targets(e)
                Dim isVisited = (v = source) OrElse parentEdges.ContainsKey(v)
                If Not isVisited AndAlso residuals(e) > 0 Then
                    parentEdges(v) = e
                    queue.Enqueue(v)
                End If
            Next
        End While
        Return parentEdges
    End Function

    ' Krawędzie ścieżki, od końca. Pusta lista oznacza brak ścieżki.
    Private Function FindPath(
        source As Integer, sink As Integer
    ) As List(Of Integer)
        Dim parentEdges = FindParentEdges(source)
        Dim path As New List(Of Integer)
        Dim v As Integer = sink
        Dim e As Integer
        While parentEdges.TryGetValue(v, e)
            path.Add(e)
            v = targets(e Xor 1)
        End While
        Return path
    End Function
End Class

Module Program
    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim m As Integer = Integer.Parse(tokens.Dequeue())
        Dim source As Integer = Integer.Parse(tokens.Dequeue())
        Dim sink As Integer = Integer.Parse(tokens.Dequeue())
        Dim network As New EdmondsKarp(n)
        For i As Integer = 1 To m
            Dim u As Integer = Integer.Parse(tokens.Dequeue())
            Dim v As Integer = Integer.Parse(tokens.Dequeue())
            network.AddEdge(u, v, Long.Parse(tokens.Dequeue()))
        Next

        Console.WriteLine(network.FindMaxFlow(source, sink))
        Console.WriteLine(String.Join(" ", network.FindSourceSide(source)))
    End Sub
End Module

' Reprezentacje grafu: zamienia listę krawędzi na macierz i listy sąsiedztwa.
' Wejście: n, m, rodzaj (0: nieskierowany, 1: skierowany) i m krawędzi u v.
' Wyjście: n wierszy macierzy, a pod nimi n list w postaci „u: sąsiedzi”.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Module Program
    ' Komórka (u, v) to liczba krawędzi z u do v.
    Function BuildAdjacencyMatrix(
        n As Integer, edges As List(Of (U As Integer, V As Integer)),
        isDirected As Boolean
    ) As Integer(,)
        Dim matrix(n - 1, n - 1) As Integer
        For Each edge In edges
            matrix(edge.U, edge.V) += 1
            If Not isDirected Then
                matrix(edge.V, edge.U) += 1
            End If
        Next
        Return matrix
    End Function

    ' Pętla nieskierowana trafia na listę dwa razy: długość listy to stopień.
    Function BuildAdjacencyLists(
        n As Integer, edges As List(Of (U As Integer, V As Integer)),
        isDirected As Boolean
    ) As List(Of Integer)()
        Dim lists(n - 1) As List(Of Integer)
        For u = 0 To n - 1
            lists(u) = New List(Of Integer)
        Next
        For Each edge In edges
            lists(edge.U).Add(edge.V)
            If Not isDirected Then
                lists(edge.V).Add(edge.U)
            End If
        Next
        Return lists
    End Function

    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n = Integer.Parse(tokens.Dequeue())
        Dim m = Integer.Parse(tokens.Dequeue())
        Dim isDirected = (tokens.Dequeue() = "1")
        Dim edges As New List(Of (U As Integer, V As Integer))
        For i = 1 To m
            Dim u = Integer.Parse(tokens.Dequeue())
            Dim v = Integer.Parse(tokens.Dequeue())
            edges.Add((u, v))
        Next

        Dim matrix = BuildAdjacencyMatrix(n, edges, isDirected)
        Dim lists = BuildAdjacencyLists(n, edges, isDirected)

        Dim row(n - 1) As Integer
        For u = 0 To n - 1
            For v = 0 To n - 1
                row(v) = matrix(u, v)
            Next
            Console.WriteLine(String.Join(" ", row))
        Next
        For u = 0 To n - 1
            Dim neighbors = String.Concat(lists(u).Select(Function(v) $" {v}"))
            Console.WriteLine($"{u}:{neighbors}")
        Next
    End Sub
End Module

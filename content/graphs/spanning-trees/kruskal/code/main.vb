' Algorytm Kruskala: minimalne drzewo rozpinające z posortowanych krawędzi.
' Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
' Wyjście: waga drzewa i jego krawędzie albo BRAK dla grafu niespójnego.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq
Imports System.Text

Structure Edge
    Public U As Integer
    Public V As Integer
    Public Weight As Long
End Structure

NotInheritable Class UnionFind
    Private ReadOnly parents As Integer()
    Private ReadOnly sizes As Integer()

    Sub New(n As Integer)
        parents = Enumerable.Range(0, n).ToArray()
        sizes = Enumerable.Repeat(1, n).ToArray()
    End Sub

    ' Łączenie według rozmiaru ogranicza głębokość rekurencji do log n.
    Function FindRoot(v As Integer) As Integer
        If parents(v) <> v Then
            parents(v) = FindRoot(parents(v))
        End If
        Return parents(v)
    End Function

    ' Zwraca False, gdy u i v już były w jednym zbiorze.
    Function UniteSets(u As Integer, v As Integer) As Boolean
        Dim a As Integer = FindRoot(u)
        Dim b As Integer = FindRoot(v)
        If a = b Then
            Return False
        End If
        If sizes(a) < sizes(b) Then
            parents(a) = b
            sizes(b) += sizes(a)
        Else
            parents(b) = a
            sizes(a) += sizes(b)
        End If
        Return True
    End Function
End Class

Module Program
    ' Dla grafu niespójnego zwraca las, czyli mniej niż n - 1 krawędzi.
    Function Kruskal(n As Integer, edges As Edge()) As List(Of Edge)
        Dim sortedEdges = edges.OrderBy(Function(edge) edge.Weight)
        Dim sets As New UnionFind(n)
        Dim tree As New List(Of Edge)
        For Each edge As Edge In sortedEdges
            ' Krawędź wewnątrz jednego zbioru zamknęłaby cykl.
            If sets.UniteSets(edge.U, edge.V) Then
                tree.Add(edge)
                If tree.Count = n - 1 Then
                    Exit For
                End If
            End If
        Next
        Return tree
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim m As Integer = Integer.Parse(tokens.Dequeue())
        Dim edges(m - 1) As Edge
        For i As Integer = 0 To m - 1
            edges(i).U = Integer.Parse(tokens.Dequeue())
            edges(i).V = Integer.Parse(tokens.Dequeue())
            edges(i).Weight = Long.Parse(tokens.Dequeue())
        Next

        Dim tree = Kruskal(n, edges)

        If tree.Count < n - 1 Then
            Console.WriteLine("BRAK")
            Return
        End If
        Console.WriteLine(tree.Sum(Function(edge) edge.Weight))
        Dim lines As New StringBuilder
        For Each edge As Edge In tree
            lines.AppendLine($"{edge.U} {edge.V} {edge.Weight}")
        Next
        Console.Write(lines)
    End Sub
End Module

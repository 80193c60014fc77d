' Dekompozycja heavy-light: maksimum na ścieżce w drzewie ze zmianami wartości.
' Wejście: n, q, n wartości, n - 1 krawędzi i q operacji: 0 v x lub 1 u v.
' Wyjście: dla każdego zapytania największa wartość na ścieżce z u do v.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

NotInheritable Class HeavyLightDecomposition
    Private Const None As Integer = -1

    Private ReadOnly parents As Integer()
    Private ReadOnly depths As Integer()
    Private ReadOnly heads As Integer()
    Private ReadOnly positions As Integer()
    Private ReadOnly segmentTree As SegmentTree

    ' Drzewo to listy sąsiedztwa. Korzeniem zostaje wierzchołek 0.
    Public Sub New(graph As List(Of Integer)(), values As Integer())
        Dim n = graph.Length
        parents = Enumerable.Repeat(None, n).ToArray()
        depths = New Integer(n - 1) {}
        heads = Enumerable.Repeat(None, n).ToArray()
        positions = New Integer(n - 1) {}
        Dim order = TraverseTree(graph)
        Dim heavyChildren = FindHeavyChildren(order)
        Dim leaves As New List(Of Integer)
        For Each head In order
            ' Wierzchołek spoza dotychczasowych łańcuchów zaczyna nowy.
            If heads(head) = None Then
                Dim v = head
                While v <> None
                    heads(v) = head
                    positions(v) = leaves.Count
                    leaves.Add(values(v))
                    v = heavyChildren(v)
                End While
            End If
        Next
        segmentTree = New SegmentTree(leaves)
    End Sub

    Public Sub SetValue(v As Integer, value As Integer)
        segmentTree.SetLeaf(positions(v), value)
    End Sub

    Public Function GetPathMaximum(u As Integer, v As Integer) As Integer
        Dim maximum = Integer.MinValue
        While heads(u) <> heads(v)
            ' Głębsza z dwóch głów na pewno leży na ścieżce.
            If depths(heads(u)) < depths(heads(v)) Then
                Dim previousU = u
                u = v
                v = previousU
            End If
            maximum = Math.Max(maximum, GetChainMaximum(heads(u), u))
            u = parents(heads(u))
        End While
        Return Math.Max(maximum, GetChainMaximum(u, v))
    End Function

    ' Wierzchołki u i v muszą należeć do jednego łańcucha.
    Private Function GetChainMaximum(u As Integer, v As Integer) As Integer
        Dim first = Math.Min(positions(u), positions(v))
        Dim last = Math.Max(positions(u), positions(v))
        Return segmentTree.GetMaximum(first, last)
    End Function

    ' Wyznacza rodziców i głębokości. Zwraca kolejność odwiedzin wszerz.
    Private Function TraverseTree(
        graph As List(Of Integer)()
    ) As List(Of Integer)
        Dim order As New List(Of Integer) From {0}
        For i = 0 To graph.Length - 1
            Dim u = order(i)
            For Each v In graph(u)
                If v <> parents(u) Then
                    parents(v) = u
                    depths(v) = depths(u) + 1
                    order.Add(v)
                End If
            Next
        Next
        Return order
    End Function

    Private Function FindHeavyChildren(order As List(Of Integer)) As Integer()
        Dim sizes = Enumerable.Repeat(1, order.Count).ToArray()
        Dim heavyChildren = Enumerable.Repeat(None, order.Count).ToArray()
        ' Idziemy od końca, więc rozmiar poddrzewa v jest już ostateczny.
        For i = order.Count - 1 To 1 Step -1
            Dim v = order(i)
            Dim parent = parents(v)
            sizes(parent) += sizes(v)
            Dim heavyChild = heavyChildren(parent)
            If heavyChild = None OrElse sizes(v) > sizes(heavyChild) Then
                heavyChildren(parent) = v
            End If
        Next
        Return heavyChildren
    End Function
End Class

' Liście zajmują drugą połowę tablicy. Dzieci węzła i to 2i oraz 2i + 1.
NotInheritable Class SegmentTree
    Private ReadOnly size As Integer
    Private ReadOnly nodes As Integer()

    Public Sub New(leaves As List(Of Integer))
        size = leaves.Count
        nodes = New Integer(2 * size - 1) {}
        leaves.CopyTo(nodes, size)
        For i = size - 1 To 1 Step -1
            nodes(i) = Math.Max(nodes(2 * i), nodes(2 * i + 1))
        Next
    End Sub

    Public Sub SetLeaf(position As Integer, value As Integer)
        Dim i = size + position
        nodes(i) = value
        While i > 1
            i \= 2
            nodes(i) = Math.Max(nodes(2 * i), nodes(2 * i + 1))
        End While
    End Sub

    ' Oba końce należą do przedziału.
    Public Function GetMaximum(first As Integer, last As Integer) As Integer
        Dim maximum = Integer.MinValue
        Dim left = size + first
        Dim right = size + last
        While left <= right
            maximum = Math.Max(maximum, Math.Max(nodes(left), nodes(right)))
            ' Skrajne węzły są policzone, pozostałe zastępujemy rodzicami.
            left = (left + 1) \ 2
            right = (right - 1) \ 2
        End While
        Return maximum
    End Function
End Class

Module Program
    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n = Integer.Parse(tokens.Dequeue())
        Dim q = Integer.Parse(tokens.Dequeue())
        Dim values(n - 1) As Integer
        Dim graph(n - 1) As List(Of Integer)
        For i = 0 To n - 1
            values(i) = Integer.Parse(tokens.Dequeue())
            graph(i) = New List(Of Integer)
        Next
        For i = 1 To n - 1
            Dim u = Integer.Parse(tokens.Dequeue())
            Dim v = Integer.Parse(tokens.Dequeue())
            graph(u).Add(v)
            graph(v).Add(u)
        Next

        Dim tree As New HeavyLightDecomposition(graph, values)
        For i = 1 To q
            Dim operation = Integer.Parse(tokens.Dequeue())
            Dim vertex = Integer.Parse(tokens.Dequeue())
            Dim argument = Integer.Parse(tokens.Dequeue())
            If operation = 0 Then
                tree.SetValue(vertex, argument)
            Else
                Console.WriteLine(tree.GetPathMaximum(vertex, argument))
            End If
        Next
    End Sub
End Module

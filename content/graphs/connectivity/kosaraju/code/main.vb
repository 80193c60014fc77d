' Algorytm Kosaraju: wyznacza silnie spójne składowe dwoma przeszukiwaniami.
' Wejście: n i m, a potem m krawędzi skierowanych u v.
' Wyjście: liczba składowych, a pod nią numer składowej każdego wierzchołka.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

' Konstruktor znajduje składowe i numeruje je w porządku topologicznym.
NotInheritable Class KosarajuScc
    Private Const Unassigned As Integer = -1

    Private ReadOnly graph As List(Of Integer)()
    Private ReadOnly transposed As List(Of Integer)()
    Private ReadOnly visited As Boolean()
    ' Na szczycie stosu leży wierzchołek opuszczony jako ostatni.
    Private ReadOnly order As New Stack(Of Integer)

    Public ReadOnly Property Count As Integer
    Public ReadOnly Property Components As Integer()

    Public Sub New(graph As List(Of Integer)())
        Me.graph = graph
        visited = New Boolean(graph.Length - 1) {}
        For u = 0 To graph.Length - 1
            If Not visited(u) Then
                VisitVertex(u)
            End If
        Next

        transposed = TransposeGraph()
        Components = Enumerable.Repeat(Unassigned, graph.Length).ToArray()
        ' Przy tej kolejności startów odwrócona krawędź może wyprowadzić
        ' ze składowej tylko do takiej, która ma już numer.
        For Each u In order
            If Components(u) = Unassigned Then
                AssignComponent(u, Count)
                Count += 1
            End If
        Next
    End Sub

    Private Sub VisitVertex(u As Integer)
        visited(u) = True
        For Each v In graph(u)
            If Not visited(v) Then
                VisitVertex(v)
            End If
        Next
        order.Push(u)
    End Sub

    Private Function TransposeGraph() As List(Of Integer)()
        Dim result(graph.Length - 1) As List(Of Integer)
        For v = 0 To graph.Length - 1
            result(v) = New List(Of Integer)
        Next
        For u = 0 To graph.Length - 1
            For Each v In graph(u)
                result(v).Add(u)
            Next
        Next
        Return result
    End Function

    Private Sub AssignComponent(u As Integer, label As Integer)
        Components(u) = label
        For Each v In transposed(u)
            If Components(v) = Unassigned Then
                AssignComponent(v, label)
            End If
        Next
    End Sub
End Class

Module Program
    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n = Integer.Parse(tokens.Dequeue())
        Dim m = Integer.Parse(tokens.Dequeue())
        Dim graph(n - 1) As List(Of Integer)
        For v = 0 To n - 1
            graph(v) = New List(Of Integer)
        Next
        For i = 1 To m
            Dim u = Integer.Parse(tokens.Dequeue())
            graph(u).Add(Integer.Parse(tokens.Dequeue()))
        Next

        Dim partition As New KosarajuScc(graph)

        Console.WriteLine(partition.Count)
        Console.WriteLine(String.Join(" ", partition.Components))
    End Sub
End Module

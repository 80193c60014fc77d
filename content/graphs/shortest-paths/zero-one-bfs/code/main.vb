' BFS 0-1: odległości od źródła s w grafie o wagach 0 i 1.
' Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
' Wyjście: odległości kolejnych wierzchołków (lub INF) w jednym wierszu.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Module Program
    Const Infinity As Integer = Integer.MaxValue

    Structure Edge
        Public Target As Integer
        Public Weight As Integer
    End Structure

    Function ZeroOneBfs(
        graph As List(Of Edge)(), source As Integer
    ) As Integer()
        Dim distances = Enumerable.Repeat(Infinity, graph.Length).ToArray()
        distances(source) = 0
        ' Odległości w kolejce nie maleją i różnią się najwyżej o 1.
        Dim queue As New LinkedList(Of (Distance As Integer, Vertex As Integer))
        queue.AddLast((0, source))
        While queue.Count > 0
            Dim entry = queue.First.Value
            queue.RemoveFirst()
            ' Ten wpis wyprzedziła już para z mniejszą odległością.
            If entry.Distance > distances(entry.Vertex) Then
                Continue While
            End If
            For Each edge As Edge In graph(entry.Vertex)
                Dim v As Integer = edge.Target
                Dim candidate As Integer = entry.Distance + edge.Weight
                If candidate < distances(v) Then
                    distances(v) = candidate
                    If edge.Weight = 0 Then
                        queue.AddFirst((candidate, v))
                    Else
                        queue.AddLast((candidate, v))
                    End If
                End If
            Next
        End While
        Return distances
    End Function

    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim m As Integer = Integer.Parse(tokens.Dequeue())
        Dim source As Integer = Integer.Parse(tokens.Dequeue())
        Dim graph(n - 1) As List(Of Edge)
        For v As Integer = 0 To n - 1
            graph(v) = New List(Of Edge)
        Next
        For i As Integer = 1 To m
            Dim u As Integer = Integer.Parse(tokens.Dequeue())
            Dim v As Integer = Integer.Parse(tokens.Dequeue())
            Dim weight As Integer = Integer.Parse(tokens.Dequeue())
            graph(u).Add(New Edge With {.Target = v, .Weight = weight})
        Next

        Dim labels = ZeroOneBfs(graph, source).Select(
            Function(d) If(d = Infinity, "INF", d.ToString()))
        Console.WriteLine(String.Join(" ", labels))
    End Sub
End Module

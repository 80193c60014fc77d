' Algorytm Dijkstry: najkrótsze ścieżki ze źródła s przy nieujemnych wagach.
' Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
' Wyjście: odległości od s (lub INF), a pod nimi ścieżka do n - 1 (lub BRAK).
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Module Program
    Const Infinity As Long = Long.MaxValue
    Const None As Integer = -1

    Structure Edge
        Public Target As Integer
        Public Weight As Long
    End Structure

    Function Dijkstra(
        graph As List(Of Edge)(), source As Integer
    ) As (Distances As Long(), Previous As Integer())
        Dim distances = Enumerable.Repeat(Infinity, graph.Length).ToArray()
        Dim previous = Enumerable.Repeat(None, graph.Length).ToArray()
        Dim queue As New PriorityQueue(Of Integer, Long)
        distances(source) = 0
        queue.Enqueue(source, 0)
        Dim u As Integer
        Dim distance As Long
        While queue.TryDequeue(u, distance)
            ' Nieaktualny wpis: do u znaleźliśmy już krótszą ścieżkę.
            If distance > distances(u) Then
                Continue While
            End If
            For Each edge As Edge In graph(u)
                Dim v As Integer = edge.Target
                Dim candidate As Long = distance + edge.Weight
                If candidate < distances(v) Then
                    distances(v) = candidate
                    previous(v) = u
                    queue.Enqueue(v, candidate)
                End If
            Next
        End While
        Return (distances, previous)
    End Function

    ' Cel musi być osiągalny ze źródła.
    Function RestorePath(
        previous As Integer(), target As Integer
    ) As List(Of Integer)
        Dim path As New List(Of Integer)
        Dim v As Integer = target
        While v <> None
            path.Add(v)
            v = previous(v)
        End While
        path.Reverse()
        Return path
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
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
            Dim weight As Long = Long.Parse(tokens.Dequeue())
            graph(u).Add(New Edge With {.Target = v, .Weight = weight})
        Next

        Dim paths = Dijkstra(graph, source)

        Dim labels = paths.Distances.Select(
            Function(d) If(d = Infinity, "INF", d.ToString()))
        Console.WriteLine(String.Join(" ", labels))
        If paths.Distances(n - 1) = Infinity Then
            Console.WriteLine("BRAK")
        Else
            Dim path = RestorePath(paths.Previous, n - 1)
            Console.WriteLine(String.Join(" ", path))
        End If
    End Sub
End Module

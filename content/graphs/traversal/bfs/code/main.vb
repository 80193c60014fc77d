' Przeszukiwanie wszerz: najkrótsze ścieżki ze źródła s w grafie bez wag.
' Wejście: n, m i s, a potem m krawędzi nieskierowanych u v.
' Wyjście: kolejność, odległości (lub INF) i ścieżka do n - 1 (lub BRAK).
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Module Program
    Const Infinity As Integer = Integer.MaxValue
    Const None As Integer = -1

    Function Bfs(
        graph As List(Of Integer)(), source As Integer
    ) As (Order As Integer(), Distances As Integer(), Previous As Integer())
        Dim order As New List(Of Integer)
        Dim distances = Enumerable.Repeat(Infinity, graph.Length).ToArray()
        Dim previous = Enumerable.Repeat(None, graph.Length).ToArray()
        Dim queue As New Queue(Of Integer)
        distances(source) = 0
        queue.Enqueue(source)
        While queue.Count > 0
            Dim u = queue.Dequeue()
            order.Add(u)
            For Each v In graph(u)
                If distances(v) = Infinity Then
                    ' Oznaczamy v od razu, żeby trafił do kolejki tylko raz.
                    distances(v) = distances(u) + 1
                    previous(v) = u
                    queue.Enqueue(v)
                End If
            Next
        End While
        Return (order.ToArray(), distances, previous)
    End Function

    ' Cel musi być osiągalny. Stos wylicza elementy od szczytu, czyli źródła.
    Function RestorePath(
        previous As Integer(), target As Integer
    ) As IEnumerable(Of Integer)
        Dim path As New Stack(Of Integer)
        Dim v = target
        While v <> None
            path.Push(v)
            v = previous(v)
        End While
        Return path
    End Function

    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n = Integer.Parse(tokens.Dequeue())
        Dim m = Integer.Parse(tokens.Dequeue())
        Dim source = Integer.Parse(tokens.Dequeue())
        Dim graph(n - 1) As List(Of Integer)
        For v = 0 To n - 1
            graph(v) = New List(Of Integer)
        Next
        For i = 1 To m
            Dim u = Integer.Parse(tokens.Dequeue())
            Dim v = Integer.Parse(tokens.Dequeue())
            graph(u).Add(v)
            graph(v).Add(u)
        Next

        Dim result = Bfs(graph, source)

        Console.WriteLine(String.Join(" ", result.Order))
        Dim labels = result.Distances.Select(
            Function(d) If(d = Infinity, "INF", d.ToString()))
        Console.WriteLine(String.Join(" ", labels))
        If result.Distances(n - 1) = Infinity Then
            Console.WriteLine("BRAK")
        Else
            Dim path = RestorePath(result.Previous, n - 1)
            Console.WriteLine(String.Join(" ", path))
        End If
    End Sub
End Module

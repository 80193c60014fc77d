' Algorytm Johnsona: odległości między wszystkimi parami przy dowolnych wagach.
' Wejście: n i m, a potem m krawędzi skierowanych u v w.
' Wyjście: macierz odległości (INF to brak ścieżki) albo UJEMNY CYKL.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Module Program
    Const Infinity As Long = Long.MaxValue

    Structure Edge
        Public Source As Integer
        Public Target As Integer
        Public Weight As Long
    End Structure

    ' Zwraca Nothing, gdy graf ma ujemny cykl.
    Function Johnson(n As Integer, edges As Edge()) As Long()()
        Dim h As Long() = FindPotentials(n, edges)
        If h Is Nothing Then
            Return Nothing
        End If
        Dim reweighted(n - 1) As List(Of Edge)
        For v As Integer = 0 To n - 1
            reweighted(v) = New List(Of Edge)
        Next
        For Each edge As Edge In edges
            Dim copy As Edge = edge
            copy.Weight += h(edge.Source) - h(edge.Target)
            reweighted(edge.Source).Add(copy)
        Next
        Dim matrix(n - 1)() As Long
        For u As Integer = 0 To n - 1
            matrix(u) = Dijkstra(reweighted, u)
            ' Każda ścieżka z u do v zmieniła długość o h(u) - h(v).
            For v As Integer = 0 To n - 1
                If matrix(u)(v) <> Infinity Then
                    matrix(u)(v) -= h(u) - h(v)
                End If
            Next
        Next
        Return matrix
    End Function

    ' Algorytm Bellmana-Forda. Początkowe zera zastępują dodatkowe źródło.
    Function FindPotentials(n As Integer, edges As Edge()) As Long()
        Dim h(n - 1) As Long
        For pass As Integer = 1 To n
            Dim hasChanged As Boolean = False
            For Each edge As Edge In edges
                If h(edge.Source) + edge.Weight < h(edge.Target) Then
                    h(edge.Target) = h(edge.Source) + edge.Weight
                    hasChanged = True
                End If
            Next
            If Not hasChanged Then
                Return h
            End If
        Next
        Return Nothing
    End Function

    Function Dijkstra(graph As List(Of Edge)(), source As Integer) As Long()
        Dim distances = Enumerable.Repeat(Infinity, graph.Length).ToArray()
        Dim queue As New PriorityQueue(Of Integer, Long)
        distances(source) = 0
        queue.Enqueue(source, 0)
        Dim u As Integer
        Dim distance As Long
        While queue.TryDequeue(u, distance)
            If distance > distances(u) Then
                Continue While
            End If
            For Each edge As Edge In graph(u)
                Dim candidate As Long = distance + edge.Weight
                If candidate < distances(edge.Target) Then
                    distances(edge.Target) = candidate
                    queue.Enqueue(edge.Target, candidate)
                End If
            Next
        End While
        Return distances
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim m As Integer = Integer.Parse(tokens.Dequeue())
        Dim edges(m - 1) As Edge
        For i As Integer = 0 To m - 1
            edges(i).Source = Integer.Parse(tokens.Dequeue())
            edges(i).Target = Integer.Parse(tokens.Dequeue())
            edges(i).Weight = Long.Parse(tokens.Dequeue())
        Next

        Dim matrix As Long()() = Johnson(n, edges)

        If matrix Is Nothing Then
            Console.WriteLine("UJEMNY CYKL")
            Return
        End If
        For Each row As Long() In matrix
            Dim labels = row.Select(
                Function(d) If(d = Infinity, "INF", d.ToString()))
            Console.WriteLine(String.Join(" ", labels))
        Next
    End Sub
End Module

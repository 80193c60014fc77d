' Sortowanie topologiczne algorytmem Kahna: każda krawędź ma biec naprzód.
' Wejście: n i m, a potem m krawędzi skierowanych u v.
' Wyjście: wierzchołki w porządku topologicznym albo BRAK, gdy jest cykl.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic

Module Program
    ' Dla grafu z cyklem zwraca Nothing.
    Function TopologicalSort(graph As List(Of Integer)()) As List(Of Integer)
        Dim inDegrees(graph.Length - 1) As Integer
        For Each neighbors In graph
            For Each v In neighbors
                inDegrees(v) += 1
            Next
        Next
        Dim queue As New Queue(Of Integer)
        For v = 0 To graph.Length - 1
            If inDegrees(v) = 0 Then
                queue.Enqueue(v)
            End If
        Next
        Dim order As New List(Of Integer)
        While queue.Count > 0
            Dim u = queue.Dequeue()
            order.Add(u)
            For Each v In graph(u)
                inDegrees(v) -= 1
                ' Zero oznacza, że wszystkie poprzedniki v są już w wyniku.
                If inDegrees(v) = 0 Then
                    queue.Enqueue(v)
                End If
            Next
        End While
        ' Wierzchołki cyklu nigdy nie trafiają do kolejki.
        Return If(order.Count = graph.Length, order, Nothing)
    End Function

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

        Dim order = TopologicalSort(graph)

        Console.WriteLine(If(order Is Nothing, "BRAK", String.Join(" ", order)))
    End Sub
End Module

' Algorytm Dinica: maksymalny przepływ ze źródła s do ujścia t.
' Wejście: n, m, s i t, a potem m krawędzi skierowanych u v c.
' Wyjście: wartość przepływu, a pod nią przepływy na kolejnych krawędziach.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Class Dinic
    Private Const Unreached As Integer = -1

    Private ReadOnly adjacency As New List(Of List(Of Integer))
    ' Krawędź e i przeciwna do niej e Xor 1 zajmują sąsiednie pozycje.
    Private ReadOnly targets As New List(Of Integer)
    Private ReadOnly residuals As New List(Of Long)
    Private ReadOnly levels As Integer()
    Private ReadOnly current As Integer()

    Sub New(vertexCount As Integer)
        For v As Integer = 0 To vertexCount - 1
            adjacency.Add(New List(Of Integer))
        Next
        ReDim levels(vertexCount - 1)
        ReDim current(vertexCount - 1)
    End Sub

    Sub AddEdge(u As Integer, v As Integer, capacity As Long)
        adjacency(u).Add(targets.Count)
        adjacency(v).Add(targets.Count + 1)
        targets.AddRange({v, u})
        residuals.AddRange({capacity, 0L})
    End Sub

    Function FindMaxFlow(source As Integer, sink As Integer) As Long
        Dim value As Long = 0
        While AssignLevels(source, sink)
            Array.Clear(current)
            Dim amount As Long
            Do
                amount = PushFlow(source, sink, Long.MaxValue)
                value += amount
            Loop Until amount = 0
        End While
        Return value
    End Function

    ' Przepływ na krawędzi to zapas jej krawędzi wstecznej.
    Function GetFlows() As List(Of Long)
        Return residuals.Where(Function(residual, e) e Mod 2 = 1).ToList()
    End Function

    Private Function AssignLevels(source As Integer, sink As Integer) As Boolean
        Array.Fill(levels, Unreached)
        levels(source) = 0
        Dim queue As New Queue(Of Integer)
        queue.Enqueue(source)
        While queue.Count > 0
            Dim u As Integer = queue.Dequeue()
            For Each e As Integer In adjacency(u)
                Dim v As Integer = targets(e)
                If levels(v) = Unreached AndAlso residuals(e) > 0 Then
                    levels(v) = levels(u) + 1
                    queue.Enqueue(v)
                End If
            Next
        End While
        Return levels(sink) > 0
    End Function

    ' Zapełnia jedną ścieżkę sieci warstwowej. Zwraca 0, gdy jej nie ma.
    Private Function PushFlow(
        u As Integer, sink As Integer, limit As Long
    ) As Long
        If u = sink Then
            Return limit
        End If
        While current(u) < adjacency(u).Count
            Dim e As Integer = adjacency(u)(current(u))
            Dim v As Integer = targets(e)
            If residuals(e) > 0 AndAlso levels(v) = levels(u) + 1 Then
                Dim amount = PushFlow(v, sink, Math.Min(limit, residuals(e)))
                If amount > 0 Then
                    residuals(e) -= amount
                    residuals(e Xor 1) += amount
                    Return amount
                End If
            End If
            ' Ta krawędź nie przyda się już do końca fazy.
            current(u) += 1
        End While
        Return 0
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
        Dim network As New Dinic(n)
        For i As Integer = 1 To m
            Dim u As Integer = Integer.Parse(tokens.Dequeue())
            Dim v As Integer = Integer.Parse(tokens.Dequeue())
            network.AddEdge(u, v, Long.Parse(tokens.Dequeue()))
        Next

        Console.WriteLine(network.FindMaxFlow(source, sink))
        Console.WriteLine(String.Join(" ", network.GetFlows()))
    End Sub
End Module

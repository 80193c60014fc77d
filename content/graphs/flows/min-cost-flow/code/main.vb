' Przepływ o minimalnym koszcie: najtaniej przesyła do k jednostek z s do t.
' Wejście: n, m, s, t i k, a potem m krawędzi u v c w (bez ujemnych cykli).
' Wyjście: wartość i koszt przepływu, a pod nimi przepływy na krawędziach.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Class MinCostFlow
    Private Const None As Integer = -1

    Private Class Edge
        Public Target As Integer
        Public Residual As Long
        Public Cost As Long
    End Class

    Private ReadOnly adjacency As New List(Of List(Of Integer))
    Private ReadOnly edges As New List(Of Edge)

    Sub New(vertexCount As Integer)
        For v As Integer = 0 To vertexCount - 1
            adjacency.Add(New List(Of Integer))
        Next
    End Sub

    Sub AddEdge(u As Integer, v As Integer, capacity As Long, cost As Long)
        adjacency(u).Add(edges.Count)
        edges.Add(
            New Edge With {.Target = v, .Residual = capacity, .Cost = cost})
        ' Krawędź wsteczna do e ma numer e Xor 1 i zwraca poniesiony koszt.
        adjacency(v).Add(edges.Count)
        edges.Add(New Edge With {.Target = u, .Residual = 0, .Cost = -cost})
    End Sub

    Function SendFlow(
        source As Integer, sink As Integer, limit As Long
    ) As (Value As Long, Cost As Long)
        Dim value As Long = 0
        Dim totalCost As Long = 0
        While value < limit
            Dim path = FindPath(source, sink)
            If path.Count = 0 Then
                Exit While
            End If
            Dim bottleneck As Long = path.Min(Function(e) edges(e).Residual)
            Dim amount As Long = Math.Min(bottleneck, limit - value)
            For Each e As Integer In path
                edges(e).Residual -= amount
                edges(e Xor 1).Residual += amount
                totalCost += amount * edges(e).Cost
            Next
            value += amount
        End While
        Return (value, totalCost)
    End Function

    Function GetFlow(edgeIndex As Integer) As Long
        Return edges(2 * edgeIndex + 1).Residual
    End Function

    ' Najtańsza ścieżka, od końca: algorytm Bellmana-Forda z kolejką.
    Private Function FindPath(
        source As Integer, sink As Integer
    ) As List(Of Integer)
        Dim n As Integer = adjacency.Count
        Dim distances = Enumerable.Repeat(Long.MaxValue, n).ToArray()
        Dim parentEdges = Enumerable.Repeat(None, n).ToArray()
        Dim isQueued(n - 1) As Boolean
        Dim queue As New Queue(Of Integer)
        distances(source) = 0
        queue.Enqueue(source)
        While queue.Count > 0
            Dim u As Integer = queue.Dequeue()
            isQueued(u) = False
            For Each e As Integer In adjacency(u)
                Dim v As Integer = edges(e).Target
                Dim candidate As Long = distances(u) + edges(e).Cost
                If edges(e).Residual > 0 AndAlso candidate < distances(v) Then
                    distances(v) = candidate
                    parentEdges(v) = e
                    If Not isQueued(v) Then
                        isQueued(v) = True
                        queue.Enqueue(v)
                    End If
                End If
            Next
        End While

        Dim path As New List(Of Integer)
        Dim edgeIndex As Integer = parentEdges(sink)
        While edgeIndex <> None
            path.Add(edgeIndex)
            edgeIndex = parentEdges(edges(edgeIndex Xor 1).Target)
        End While
        Return path
    End Function
End Class

Module Program
    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim m As Integer = Integer.Parse(tokens.Dequeue())
        Dim source As Integer = Integer.Parse(tokens.Dequeue())
        Dim sink As Integer = Integer.Parse(tokens.Dequeue())
        Dim limit As Long = Long.Parse(tokens.Dequeue())
        Dim network As New MinCostFlow(n)
        For i As Integer = 1 To m
            Dim u As Integer = Integer.Parse(tokens.Dequeue())
            Dim v As Integer = Integer.Parse(tokens.Dequeue())
            Dim capacity As Long = Long.Parse(tokens.Dequeue())
            network.AddEdge(u, v, capacity, Long.Parse(tokens.Dequeue()))
        Next

        Dim flow = network.SendFlow(source, sink, limit)

        Console.WriteLine($"{flow.Value} {flow.Cost}")
        Dim flows = Enumerable.Range(0, m).Select(AddressOf network.GetFlow)
        Console.WriteLine(String.Join(" ", flows))
    End Sub
End Module

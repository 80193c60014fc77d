' Algorytm Prima: minimalne drzewo rozpinające rosnące od wierzchołka 0.
' Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
' Wyjście: waga drzewa i wiersze „rodzic v waga” albo BRAK (graf niespójny).
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq
Imports System.Text

Module Program
    Const Infinity As Long = Long.MaxValue
    Const None As Integer = -1

    Structure Edge
        Public Target As Integer
        Public Weight As Long
    End Structure

    ' Wierzchołki, których nie udało się dołączyć, mają koszt Infinity.
    Function Prim(
        graph As List(Of Edge)(), root As Integer
    ) As (Parents As Integer(), Costs As Long())
        Dim parents = Enumerable.Repeat(None, graph.Length).ToArray()
        Dim costs = Enumerable.Repeat(Infinity, graph.Length).ToArray()
        Dim inTree(graph.Length - 1) As Boolean
        Dim queue As New PriorityQueue(Of Integer, Long)
        costs(root) = 0
        queue.Enqueue(root, 0)
        While queue.Count > 0
            Dim u As Integer = queue.Dequeue()
            ' Ten wierzchołek dołączyła już lżejsza krawędź.
            If inTree(u) Then
                Continue While
            End If
            inTree(u) = True
            For Each edge As Edge In graph(u)
                Dim v As Integer = edge.Target
                ' Liczy się sama waga krawędzi, a nie odległość od korzenia.
                If Not inTree(v) AndAlso edge.Weight < costs(v) Then
                    costs(v) = edge.Weight
                    parents(v) = u
                    queue.Enqueue(v, edge.Weight)
                End If
            Next
        End While
        Return (parents, costs)
    End Function

    Function ReadGraph() As List(Of Edge)()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim m As Integer = Integer.Parse(tokens.Dequeue())
        Dim graph(n - 1) As List(Of Edge)
        For v As Integer = 0 To n - 1
            graph(v) = New List(Of Edge)
        Next
        For i As Integer = 1 To m
            Dim u As Integer = Integer.Parse(tokens.Dequeue())
            Dim v As Integer = Integer.Parse(tokens.Dequeue())
            Dim weight As Long = Long.Parse(tokens.Dequeue())
            graph(u).Add(New Edge With {.Target = v, .Weight = weight})
            graph(v).Add(New Edge With {.Target = u, .Weight = weight})
        Next
        Return graph
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tree = Prim(ReadGraph(), 0)

        If tree.Costs.Contains(Infinity) Then
            Console.WriteLine("BRAK")
            Return
        End If
        Console.WriteLine(tree.Costs.Sum())
        Dim lines As New StringBuilder
        For v As Integer = 1 To tree.Parents.Length - 1
            lines.AppendLine($"{tree.Parents(v)} {v} {tree.Costs(v)}")
        Next
        Console.Write(lines)
    End Sub
End Module

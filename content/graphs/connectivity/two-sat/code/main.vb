' Problem 2-SAT: wartości zmiennych z silnie spójnych składowych grafu.
' Wejście: n i m, a potem m klauzul a b (liczba ujemna oznacza negację).
' Wyjście: NIE albo TAK, a pod nim wartości zmiennych (0 lub 1).
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Module Program
    Const None As Integer = -1

    ' Zwraca Nothing, gdy formuła jest niespełnialna.
    Function SolveTwoSat(
        n As Integer, clauses As List(Of (A As Integer, B As Integer))
    ) As Boolean()
        Dim graph(2 * n - 1) As List(Of Integer)
        For v As Integer = 0 To graph.Length - 1
            graph(v) = New List(Of Integer)
        Next
        For Each clause In clauses
            graph(GetVertex(-clause.A)).Add(GetVertex(clause.B))
            graph(GetVertex(-clause.B)).Add(GetVertex(clause.A))
        Next
        Dim components As Integer() = FindComponents(graph)
        Dim values(n - 1) As Boolean
        For x As Integer = 1 To n
            Dim positive As Integer = components(GetVertex(x))
            Dim negative As Integer = components(GetVertex(-x))
            If positive = negative Then
                Return Nothing
            End If
            values(x - 1) = positive > negative
        Next
        Return values
    End Function

    ' Literały 1, -1, 2, -2 mają numery 0, 1, 2, 3: negacją v jest v Xor 1.
    Function GetVertex(literal As Integer) As Integer
        Return 2 * (Math.Abs(literal) - 1) + If(literal < 0, 1, 0)
    End Function

    ' Algorytm Kosaraju: numeruje składowe w porządku topologicznym.
    Function FindComponents(graph As List(Of Integer)()) As Integer()
        Dim visited(graph.Length - 1) As Boolean
        Dim order As New Stack(Of Integer)
        For u As Integer = 0 To graph.Length - 1
            If Not visited(u) Then
                VisitVertex(graph, u, visited, order)
            End If
        Next
        Dim components = Enumerable.Repeat(None, graph.Length).ToArray()
        Dim componentCount As Integer = 0
        While order.Count > 0
            Dim u As Integer = order.Pop()
            If components(u) = None Then
                AssignComponent(graph, u, componentCount, components)
                componentCount += 1
            End If
        End While
        Return components
    End Function

    Sub VisitVertex(
        graph As List(Of Integer)(), u As Integer,
        visited As Boolean(), order As Stack(Of Integer)
    )
        visited(u) = True
        For Each v As Integer In graph(u)
            If Not visited(v) Then
                VisitVertex(graph, v, visited, order)
            End If
        Next
        order.Push(u)
    End Sub

    Sub AssignComponent(
        graph As List(Of Integer)(), u As Integer,
        component As Integer, components As Integer()
    )
        components(u) = component
        ' Graf odwrócony: poprzedniki u to negacje sąsiadów negacji u.
        For Each v As Integer In graph(u Xor 1)
            If components(v Xor 1) = None Then
                AssignComponent(graph, v Xor 1, component, components)
            End If
        Next
    End Sub

    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim m As Integer = Integer.Parse(tokens.Dequeue())
        Dim clauses As New List(Of (A As Integer, B As Integer))
        For i As Integer = 1 To m
            Dim a As Integer = Integer.Parse(tokens.Dequeue())
            Dim b As Integer = Integer.Parse(tokens.Dequeue())
            clauses.Add((a, b))
        Next

        Dim values As Boolean() = SolveTwoSat(n, clauses)

        If values Is Nothing Then
            Console.WriteLine("NIE")
        Else
            Dim digits = values.Select(Function(value) If(value, 1, 0))
            Console.WriteLine("TAK")
            Console.WriteLine(String.Join(" ", digits))
        End If
    End Sub
End Module

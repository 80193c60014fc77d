' Algorytm Kuhna: najliczniejsze skojarzenie w grafie dwudzielnym.
' Wejście: rozmiary stron a i b oraz m, potem m krawędzi u v (lewy, prawy).
' Wyjście: liczba par, a pod nią para każdego prawego wierzchołka lub -1.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Module Program
    Const Free As Integer = -1

    ' graph(u) to prawi sąsiedzi u. Zwraca pary prawych wierzchołków.
    Function FindMaximumMatching(
        graph As List(Of Integer)(), rightCount As Integer
    ) As Integer()
        Dim partners = Enumerable.Repeat(Free, rightCount).ToArray()
        Dim visited(rightCount - 1) As Boolean
        For u As Integer = 0 To graph.Length - 1
            Array.Clear(visited)
            TryAugment(graph, u, partners, visited)
        Next
        Return partners
    End Function

    Function TryAugment(
        graph As List(Of Integer)(), u As Integer,
        partners As Integer(), visited As Boolean()
    ) As Boolean
        For Each v As Integer In graph(u)
            If visited(v) Then
                Continue For
            End If
            visited(v) = True
            ' Zajęte v dostaniemy, jeśli jego para znajdzie inne miejsce.
            If partners(v) = Free OrElse
                TryAugment(graph, partners(v), partners, visited) Then
                partners(v) = u
                Return True
            End If
        Next
        Return False
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim leftCount As Integer = Integer.Parse(tokens.Dequeue())
        Dim rightCount As Integer = Integer.Parse(tokens.Dequeue())
        Dim m As Integer = Integer.Parse(tokens.Dequeue())
        Dim graph(leftCount - 1) As List(Of Integer)
        For u As Integer = 0 To leftCount - 1
            graph(u) = New List(Of Integer)
        Next
        For i As Integer = 1 To m
            Dim u As Integer = Integer.Parse(tokens.Dequeue())
            graph(u).Add(Integer.Parse(tokens.Dequeue()))
        Next

        Dim partners = FindMaximumMatching(graph, rightCount)

        Console.WriteLine(partners.Count(Function(u) u <> Free))
        Console.WriteLine(String.Join(" ", partners))
    End Sub
End Module

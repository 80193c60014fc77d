' Algorytm Hopcrofta-Karpa: najliczniejsze skojarzenie w grafie dwudzielnym.
' Wejście: rozmiary stron a i b oraz m, potem m krawędzi u v (lewy, prawy).
' Wyjście: liczba par, a potem pary u v, każda w osobnym wierszu.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Class HopcroftKarp
    Public Const Free As Integer = -1
    Private Const Unreached As Integer = -1

    Private ReadOnly graph As New List(Of List(Of Integer))
    Private ReadOnly partners As Integer()
    Private ReadOnly levels As Integer()
    ' Lewe wierzchołki, które są jeszcze wolne.
    Private ReadOnly roots As New List(Of Integer)
    ' Pierwsza warstwa, która ma wolnego sąsiada.
    Private lastLevel As Integer

    Sub New(leftCount As Integer, rightCount As Integer)
        For u As Integer = 0 To leftCount - 1
            graph.Add(New List(Of Integer))
            roots.Add(u)
        Next
        ReDim levels(leftCount - 1)
        partners = Enumerable.Repeat(Free, rightCount).ToArray()
    End Sub

    Sub AddEdge(u As Integer, v As Integer)
        graph(u).Add(v)
    End Sub

    ' Zwraca pary prawych wierzchołków.
    Function FindMatching() As Integer()
        While AssignLevels()
            roots.RemoveAll(AddressOf TryAugment)
        End While
        Return partners.ToArray()
    End Function

    Private Function AssignLevels() As Boolean
        Array.Fill(levels, Unreached)
        For Each root As Integer In roots
            levels(root) = 0
        Next
        Dim queue As New Queue(Of Integer)(roots)
        While queue.Count > 0
            Dim u As Integer = queue.Dequeue()
            For Each v As Integer In graph(u)
                Dim partner As Integer = partners(v)
                If partner = Free Then
                    lastLevel = levels(u)
                    Return True
                End If
                If levels(partner) = Unreached Then
                    levels(partner) = levels(u) + 1
                    queue.Enqueue(partner)
                End If
            Next
        End While
        Return False
    End Function

    Private Function TryAugment(u As Integer) As Boolean
        Dim level As Integer = levels(u)
        ' Do każdego wierzchołka wchodzimy najwyżej raz na fazę.
        levels(u) = Unreached
        For Each v As Integer In graph(u)
            Dim partner As Integer = partners(v)
            If partner = Free OrElse
                (level < lastLevel AndAlso levels(partner) = level + 1 AndAlso
                 TryAugment(partner)) Then
                partners(v) = u
                Return True
            End If
        Next
        Return False
    End Function
End Class

Module Program
    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim leftCount As Integer = Integer.Parse(tokens.Dequeue())
        Dim rightCount As Integer = Integer.Parse(tokens.Dequeue())
        Dim m As Integer = Integer.Parse(tokens.Dequeue())
        Dim matcher As New HopcroftKarp(leftCount, rightCount)
        For i As Integer = 1 To m
            Dim u As Integer = Integer.Parse(tokens.Dequeue())
            matcher.AddEdge(u, Integer.Parse(tokens.Dequeue()))
        Next

        Dim partners = matcher.FindMatching()

        Console.WriteLine(partners.Count(Function(u) u <> HopcroftKarp.Free))
        For v As Integer = 0 To rightCount - 1
            If partners(v) <> HopcroftKarp.Free Then
                Console.WriteLine($"{partners(v)} {v}")
            End If
        Next
    End Sub
End Module

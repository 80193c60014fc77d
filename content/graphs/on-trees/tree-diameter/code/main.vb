' Średnica i centrum drzewa: dwa przeszukiwania wszerz.
' Wejście: n, a potem n - 1 krawędzi u v.
' Wyjście: w trzech wierszach średnica, najdłuższa ścieżka i centrum.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic

Module Program
    Const None As Integer = -1

    Function FindDiameterPath(tree As List(Of Integer)()) As List(Of Integer)
        ' Wierzchołek najdalszy od dowolnego startu kończy najdłuższą ścieżkę.
        Dim endpoint As Integer = FindPathFromFarthest(tree, 0).Item(0)
        Return FindPathFromFarthest(tree, endpoint)
    End Function

    ' Zwraca ścieżkę do source z najdalszego od niego wierzchołka.
    Function FindPathFromFarthest(
        tree As List(Of Integer)(), source As Integer
    ) As List(Of Integer)
        Dim previous(tree.Length - 1) As Integer
        previous(source) = None
        Dim queue As New Queue(Of Integer)
        queue.Enqueue(source)
        Dim last As Integer = source
        While queue.Count > 0
            last = queue.Dequeue()
            For Each neighbor As Integer In tree(last)
                ' W drzewie jedynym odwiedzonym już sąsiadem jest poprzednik.
                If neighbor <> previous(last) Then
                    previous(neighbor) = last
                    queue.Enqueue(neighbor)
                End If
            Next
        End While
        ' Kolejka wydaje wierzchołki według odległości: ostatni jest najdalszy.
        Dim path As New List(Of Integer)
        Dim v As Integer = last
        While v <> None
            path.Add(v)
            v = previous(v)
        End While
        Return path
    End Function

    Function FindCenter(diameterPath As List(Of Integer)) As List(Of Integer)
        Dim diameter As Integer = diameterPath.Count - 1
        Dim centerSize As Integer = If(diameter Mod 2 = 0, 1, 2)
        Return diameterPath.GetRange(diameter \ 2, centerSize)
    End Function

    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim tree(n - 1) As List(Of Integer)
        For v As Integer = 0 To n - 1
            tree(v) = New List(Of Integer)
        Next
        For i As Integer = 1 To n - 1
            Dim u As Integer = Integer.Parse(tokens.Dequeue())
            Dim v As Integer = Integer.Parse(tokens.Dequeue())
            tree(u).Add(v)
            tree(v).Add(u)
        Next

        Dim path = FindDiameterPath(tree)

        Console.WriteLine(path.Count - 1)
        Console.WriteLine(String.Join(" ", path))
        Console.WriteLine(String.Join(" ", FindCenter(path)))
    End Sub
End Module

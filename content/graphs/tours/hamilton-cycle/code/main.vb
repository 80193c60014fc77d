' Cykl Hamiltona: przeszukiwanie z nawrotami w grafie nieskierowanym.
' Wejście: n i m, a potem m krawędzi u v.
' Wyjście: n + 1 kolejnych wierzchołków cyklu albo BRAK.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic

Module Program
    ' Zwraca Nothing, gdy cyklu nie ma.
    Function FindHamiltonCycle(adjacent As Boolean(,)) As List(Of Integer)
        Dim n = adjacent.GetLength(0)
        Dim path As New List(Of Integer)
        Dim onPath(n - 1) As Boolean
        ' Przejście tam i z powrotem jedną krawędzią nie jest cyklem.
        If n < 3 OrElse Not ExtendPath(adjacent, 0, path, onPath) Then
            Return Nothing
        End If
        path.Add(0)
        Return path
    End Function

    Private Function ExtendPath(
        adjacent As Boolean(,),
        u As Integer,
        path As List(Of Integer),
        onPath As Boolean()
    ) As Boolean
        Dim n = adjacent.GetLength(0)
        path.Add(u)
        onPath(u) = True
        If path.Count = n AndAlso adjacent(u, 0) Then Return True
        For v = 0 To n - 1
            If adjacent(u, v) AndAlso Not onPath(v) Then
                If ExtendPath(adjacent, v, path, onPath) Then Return True
            End If
        Next
        ' Nawrót: u może się jeszcze przydać w innym miejscu ścieżki.
        onPath(u) = False
        path.RemoveAt(path.Count - 1)
        Return False
    End Function

    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n = Integer.Parse(tokens.Dequeue())
        Dim m = Integer.Parse(tokens.Dequeue())
        Dim adjacent(n - 1, n - 1) As Boolean
        For i = 1 To m
            Dim u = Integer.Parse(tokens.Dequeue())
            Dim v = Integer.Parse(tokens.Dequeue())
            adjacent(u, v) = True
            adjacent(v, u) = True
        Next

        Dim cycle = FindHamiltonCycle(adjacent)

        Console.WriteLine(If(cycle Is Nothing, "BRAK", String.Join(" ", cycle)))
    End Sub
End Module

' Punkty artykulacji: znajduje wierzchołki, których usunięcie dzieli składową.
' Wejście: n i m, a potem m krawędzi nieskierowanych u v.
' Wyjście: liczba punktów artykulacji, a pod nią ich numery, rosnąco.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

' Konstruktor przeszukuje graf i zostawia wynik we właściwości Points.
NotInheritable Class ArticulationPointFinder
    Private Const NoParent As Integer = -1

    Private ReadOnly graph As List(Of Integer)()
    ' Zerowy czas wejścia oznacza wierzchołek nieodwiedzony.
    Private ReadOnly entryTimes As Integer()
    Private ReadOnly low As Integer()
    Private ReadOnly isArticulation As Boolean()
    Private time As Integer

    Public ReadOnly Property Points As List(Of Integer)

    Public Sub New(graph As List(Of Integer)())
        Me.graph = graph
        Dim n = graph.Length
        ReDim entryTimes(n - 1)
        ReDim low(n - 1)
        ReDim isArticulation(n - 1)
        For u = 0 To n - 1
            If entryTimes(u) = 0 Then
                VisitVertex(u, NoParent)
            End If
        Next
        Dim vertices = Enumerable.Range(0, n)
        Points = vertices.Where(Function(u) isArticulation(u)).ToList()
    End Sub

    Private Sub VisitVertex(u As Integer, parent As Integer)
        time += 1
        entryTimes(u) = time
        low(u) = time
        Dim childCount = 0
        For Each v In graph(u)
            If entryTimes(v) = 0 Then
                childCount += 1
                VisitVertex(v, u)
                low(u) = Math.Min(low(u), low(v))
                If low(v) >= entryTimes(u) Then
                    ' Żadna krawędź z poddrzewa v nie sięga ponad u.
                    isArticulation(u) = True
                End If
            ElseIf v <> parent Then
                low(u) = Math.Min(low(u), entryTimes(v))
            End If
        Next
        If parent = NoParent Then
            ' Ponad korzeń nie sięga nic, więc decyduje liczba dzieci.
            isArticulation(u) = childCount >= 2
        End If
    End Sub
End Class

Module Program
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
            Dim v = Integer.Parse(tokens.Dequeue())
            graph(u).Add(v)
            graph(v).Add(u)
        Next

        Dim points = New ArticulationPointFinder(graph).Points

        Console.WriteLine(points.Count)
        Console.WriteLine(String.Join(" ", points))
    End Sub
End Module

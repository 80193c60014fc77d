' Przeszukiwanie w głąb: obchodzi cały graf, notując czasy wejścia i wyjścia.
' Wejście: n i m, a potem m krawędzi skierowanych u v.
' Wyjście: kolejność wejść, czasy wejścia i czasy wyjścia w trzech wierszach.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic

' Konstruktor przeszukuje graf i zostawia wynik w trzech właściwościach.
NotInheritable Class Dfs
    Private ReadOnly graph As List(Of Integer)()
    Private time As Integer

    Public ReadOnly Property Order As New List(Of Integer)
    ' Zerowy czas wejścia oznacza wierzchołek nieodwiedzony.
    Public ReadOnly Property EntryTimes As Integer()
    Public ReadOnly Property ExitTimes As Integer()

    Public Sub New(graph As List(Of Integer)())
        Me.graph = graph
        EntryTimes = New Integer(graph.Length - 1) {}
        ExitTimes = New Integer(graph.Length - 1) {}
        For u = 0 To graph.Length - 1
            If EntryTimes(u) = 0 Then
                VisitVertex(u)
            End If
        Next
    End Sub

    Private Sub VisitVertex(u As Integer)
        ' Oznaczamy u przed pętlą, żeby nie wejść do niego ponownie po cyklu.
        time += 1
        EntryTimes(u) = time
        Order.Add(u)
        For Each v In graph(u)
            If EntryTimes(v) = 0 Then
                VisitVertex(v)
            End If
        Next
        time += 1
        ExitTimes(u) = time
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
            graph(u).Add(Integer.Parse(tokens.Dequeue()))
        Next

        Dim search As New Dfs(graph)

        Console.WriteLine(String.Join(" ", search.Order))
        Console.WriteLine(String.Join(" ", search.EntryTimes))
        Console.WriteLine(String.Join(" ", search.ExitTimes))
    End Sub
End Module

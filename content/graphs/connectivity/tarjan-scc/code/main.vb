' Algorytm Tarjana: wyznacza silnie spójne składowe jednym przeszukiwaniem.
' Wejście: n i m, a potem m krawędzi skierowanych u v.
' Wyjście: liczba składowych, a pod nią numer składowej każdego wierzchołka.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic

' Konstruktor znajduje składowe i numeruje je w kolejności zamykania.
NotInheritable Class TarjanScc
    Private Const Unassigned As Integer = -1

    Private ReadOnly graph As List(Of Integer)()
    ' Zerowy czas wejścia oznacza wierzchołek nieodwiedzony.
    Private ReadOnly entryTimes As Integer()
    Private ReadOnly low As Integer()
    Private ReadOnly stack As New Stack(Of Integer)
    Private time As Integer
    Private closedCount As Integer

    Public ReadOnly Property Components As Integer()

    Public ReadOnly Property Count As Integer
        Get
            Return closedCount
        End Get
    End Property

    Public Sub New(graph As List(Of Integer)())
        Me.graph = graph
        entryTimes = New Integer(graph.Length - 1) {}
        low = New Integer(graph.Length - 1) {}
        Components = New Integer(graph.Length - 1) {}
        Array.Fill(Components, Unassigned)
        For u = 0 To graph.Length - 1
            If entryTimes(u) = 0 Then
                VisitVertex(u)
            End If
        Next
    End Sub

    Private Sub VisitVertex(u As Integer)
        time += 1
        entryTimes(u) = time
        low(u) = time
        stack.Push(u)
        For Each v In graph(u)
            If entryTimes(v) = 0 Then
                VisitVertex(v)
                low(u) = Math.Min(low(u), low(v))
            ElseIf Components(v) = Unassigned Then
                ' Odwiedzony wierzchołek bez składowej leży na stosie.
                low(u) = Math.Min(low(u), entryTimes(v))
            End If
        Next
        If low(u) = entryTimes(u) Then
            CloseComponent(u)
        End If
    End Sub

    ' Składową tworzy korzeń i wszystko, co leży na stosie nad nim.
    Private Sub CloseComponent(root As Integer)
        Dim vertex As Integer
        Do
            vertex = stack.Pop()
            Components(vertex) = closedCount
        Loop Until vertex = root
        closedCount += 1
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

        Dim partition As New TarjanScc(graph)

        Console.WriteLine(partition.Count)
        Console.WriteLine(String.Join(" ", partition.Components))
    End Sub
End Module

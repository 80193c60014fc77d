' Ścieżka krytyczna: najkrótszy czas projektu złożonego z zależnych zadań.
' Wejście: n i m, czasy n zadań, a potem m par u v (v czeka na koniec u).
' Wyjście: czas, najwcześniejsze starty, zapasy i ścieżka albo BRAK (cykl).
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Class Schedule
    Public Property TotalTime As Long
    Public Property Earliest As Long()
    Public Property Slacks As Long()
    Public Property Path As List(Of Integer)
End Class

Module Program
    Const None As Integer = -1

    ' Zwraca Nothing, gdy zależności tworzą cykl.
    Function FindCriticalPath(
        graph As List(Of Integer)(), durations As Long()
    ) As Schedule
        Dim n As Integer = graph.Length
        Dim order = SortTopologically(graph)
        If order.Count < n Then
            Return Nothing
        End If

        ' W przód: zadanie czeka na ostatni ze swoich poprzedników.
        Dim earliest(n - 1) As Long
        Dim totalTime As Long = 0
        For Each u In order
            Dim finish As Long = earliest(u) + durations(u)
            totalTime = Math.Max(totalTime, finish)
            For Each v In graph(u)
                earliest(v) = Math.Max(earliest(v), finish)
            Next
        Next

        ' Wstecz: zadanie musi zdążyć przed najpilniejszym następnikiem.
        Dim latest(n - 1) As Long
        Dim slacks(n - 1) As Long
        Dim nextTask = Enumerable.Repeat(None, n).ToArray()
        For Each u In Enumerable.Reverse(order)
            Dim deadline As Long = totalTime
            For Each v In graph(u)
                If latest(v) < deadline Then
                    deadline = latest(v)
                    nextTask(u) = v
                End If
            Next
            latest(u) = deadline - durations(u)
            slacks(u) = latest(u) - earliest(u)
        Next

        ' Ścieżkę otwiera zadanie, które musi ruszyć w chwili 0.
        Dim path As New List(Of Integer)
        Dim task As Integer = Array.IndexOf(latest, 0L)
        While task <> None
            path.Add(task)
            task = nextTask(task)
        End While
        Return New Schedule With {
            .TotalTime = totalTime,
            .Earliest = earliest,
            .Slacks = slacks,
            .Path = path
        }
    End Function

    ' Gdy graf ma cykl, wynik nie zawiera wszystkich wierzchołków.
    Function SortTopologically(graph As List(Of Integer)()) As List(Of Integer)
        Dim inDegrees(graph.Length - 1) As Integer
        For Each successors In graph
            For Each v In successors
                inDegrees(v) += 1
            Next
        Next
        Dim vertices = Enumerable.Range(0, graph.Length)
        Dim order = vertices.Where(Function(v) inDegrees(v) = 0).ToList()
        Dim i As Integer = 0
        While i < order.Count
            For Each v In graph(order(i))
                inDegrees(v) -= 1
                If inDegrees(v) = 0 Then
                    order.Add(v)
                End If
            Next
            i += 1
        End While
        Return order
    End Function

    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim m As Integer = Integer.Parse(tokens.Dequeue())
        Dim durations(n - 1) As Long
        Dim graph(n - 1) As List(Of Integer)
        For v As Integer = 0 To n - 1
            durations(v) = Long.Parse(tokens.Dequeue())
            graph(v) = New List(Of Integer)
        Next
        For i As Integer = 1 To m
            Dim u As Integer = Integer.Parse(tokens.Dequeue())
            graph(u).Add(Integer.Parse(tokens.Dequeue()))
        Next

        Dim schedule As Schedule = FindCriticalPath(graph, durations)

        If schedule Is Nothing Then
            Console.WriteLine("BRAK")
            Return
        End If
        Console.WriteLine(schedule.TotalTime)
        Console.WriteLine(String.Join(" ", schedule.Earliest))
        Console.WriteLine(String.Join(" ", schedule.Slacks))
        Console.WriteLine(String.Join(" ", schedule.Path))
    End Sub
End Module

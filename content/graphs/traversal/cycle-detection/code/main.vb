' Wykrywanie cyklu: znajduje jeden cykl za pomocą przeszukiwania w głąb.
' Wejście: n, m, rodzaj (0: nieskierowany, 1: skierowany) i m krawędzi u v.
' Wyjście: NIE albo TAK i w drugim wierszu kolejne wierzchołki cyklu.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic

Module Program
    Const None As Integer = -1

    ' Oba wpisy krawędzi nieskierowanej mają ten sam numer.
    Structure Edge
        Public Target As Integer
        Public Id As Integer
    End Structure

    Enum State
        Unvisited
        Active
        Finished
    End Enum

    ' Pusty wynik oznacza graf bez cykli.
    Function FindCycle(graph As List(Of Edge)()) As List(Of Integer)
        Dim states(graph.Length - 1) As State
        Dim path As New List(Of Integer)
        For u = 0 To graph.Length - 1
            If states(u) = State.Unvisited AndAlso
                    VisitVertex(graph, u, None, states, path) Then
                Return path
            End If
        Next
        Return New List(Of Integer)
    End Function

    ' Po znalezieniu cyklu zwraca True i zostawia w path tylko ten cykl.
    Function VisitVertex(
        graph As List(Of Edge)(), u As Integer, entryEdgeId As Integer,
        states As State(), path As List(Of Integer)
    ) As Boolean
        states(u) = State.Active
        path.Add(u)
        For Each edge As Edge In graph(u)
            Dim v = edge.Target
            ' Powrót tą samą krawędzią nie jest cyklem.
            If edge.Id = entryEdgeId OrElse states(v) = State.Finished Then
                Continue For
            End If
            If states(v) = State.Active Then
                path.RemoveRange(0, path.IndexOf(v))
                Return True
            End If
            If VisitVertex(graph, v, edge.Id, states, path) Then
                Return True
            End If
        Next
        path.RemoveAt(path.Count - 1)
        states(u) = State.Finished
        Return False
    End Function

    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n = Integer.Parse(tokens.Dequeue())
        Dim m = Integer.Parse(tokens.Dequeue())
        Dim isDirected = (tokens.Dequeue() = "1")
        Dim graph(n - 1) As List(Of Edge)
        For v = 0 To n - 1
            graph(v) = New List(Of Edge)
        Next
        For id = 0 To m - 1
            Dim u = Integer.Parse(tokens.Dequeue())
            Dim v = Integer.Parse(tokens.Dequeue())
            graph(u).Add(New Edge With {.Target = v, .Id = id})
            If Not isDirected Then
                graph(v).Add(New Edge With {.Target = u, .Id = id})
            End If
        Next

        Dim cycle = FindCycle(graph)

        If cycle.Count = 0 Then
            Console.WriteLine("NIE")
        Else
            Console.WriteLine("TAK")
            Console.WriteLine(String.Join(" ", cycle))
        End If
    End Sub
End Module

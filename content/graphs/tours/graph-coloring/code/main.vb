' Kolorowanie grafu: zachłannie, od największych stopni (algorytm LF).
' Wejście: n i m, a potem m krawędzi nieskierowanych u v.
' Wyjście: liczba kolorów i kolory wierzchołków; BRAK, gdy graf ma pętlę.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Module Program
    Function ColorGraph(graph As List(Of Integer)()) As Integer()
        ' Sortowanie jest stabilne: przy remisie wygrywa mniejszy numer.
        Dim order = From vertex In Enumerable.Range(0, graph.Length)
                    Order By graph(vertex).Count Descending

        ' Zero oznacza brak koloru, więc taki sąsiad niczego nie blokuje.
        Dim colors(graph.Length - 1) As Integer
        For Each u In order
            Dim neighborColors As New HashSet(Of Integer)
            For Each v In graph(u)
                ' Końce pętli nie mogą dostać różnych kolorów.
                If v = u Then Return Nothing
                neighborColors.Add(colors(v))
            Next
            Dim color = 1
            While neighborColors.Contains(color)
                color += 1
            End While
            colors(u) = color
        Next
        Return colors
    End Function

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

        Dim colors = ColorGraph(graph)

        If colors Is Nothing Then
            Console.WriteLine("BRAK")
        Else
            Console.WriteLine(colors.Max())
            Console.WriteLine(String.Join(" ", colors))
        End If
    End Sub
End Module

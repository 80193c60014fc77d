' Sprawdzanie dwudzielności: koloruje graf dwoma kolorami, idąc wszerz.
' Wejście: n i m, a potem m krawędzi nieskierowanych u v.
' Wyjście: TAK i kolory wierzchołków albo NIE i cykl nieparzysty.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic

Module Program
    Const NoColor As Integer = -1

    Function RestoreCycle(
        parents As Integer(), u As Integer, v As Integer
    ) As Integer()
        ' Oba końce są tak samo daleko od startu: cofamy się równym krokiem.
        Dim cycle As New List(Of Integer)
        Dim right As New Stack(Of Integer)
        While u <> v
            cycle.Add(u)
            right.Push(v)
            u = parents(u)
            v = parents(v)
        End While
        cycle.Add(u)
        cycle.AddRange(right)
        Return cycle.ToArray()
    End Function

    ' Zwraca kolory albo cykl nieparzysty. Drugie pole ma wartość Nothing.
    Function CheckBipartite(
        graph As List(Of Integer)()
    ) As (Colors As Integer(), OddCycle As Integer())
        Dim colors(graph.Length - 1) As Integer
        Array.Fill(colors, NoColor)
        Dim parents(graph.Length - 1) As Integer
        Dim queue As New Queue(Of Integer)
        For source = 0 To graph.Length - 1
            If colors(source) <> NoColor Then
                Continue For
            End If
            ' Pierwszy kolor w składowej jest dowolny, pozostałe są wymuszone.
            colors(source) = 0
            queue.Enqueue(source)
            While queue.Count > 0
                Dim u = queue.Dequeue()
                For Each v In graph(u)
                    If colors(v) = colors(u) Then
                        Return (Nothing, RestoreCycle(parents, u, v))
                    ElseIf colors(v) = NoColor Then
                        colors(v) = 1 - colors(u)
                        parents(v) = u
                        queue.Enqueue(v)
                    End If
                Next
            End While
        Next
        Return (colors, Nothing)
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

        Dim certificate = CheckBipartite(graph)

        If certificate.OddCycle Is Nothing Then
            Console.WriteLine("TAK")
            Console.WriteLine(String.Join(" ", certificate.Colors))
        Else
            Console.WriteLine("NIE")
            Console.WriteLine(String.Join(" ", certificate.OddCycle))
        End If
    End Sub
End Module

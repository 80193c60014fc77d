' Spójne składowe: nadaje wspólny numer wierzchołkom połączonym ścieżką.
' Wejście: n i m, a potem m krawędzi nieskierowanych u v.
' Wyjście: liczba składowych, składowe wierzchołków i rozmiary składowych.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic

Module Program
    Const Unassigned As Integer = -1

    ' Oznacza składową i zwraca liczbę jej wierzchołków.
    Function LabelComponent(
        graph As List(Of Integer)(), source As Integer, label As Integer,
        components As Integer()
    ) As Integer
        components(source) = label
        Dim stack As New Stack(Of Integer)
        stack.Push(source)
        Dim size = 0
        While stack.Count > 0
            Dim u = stack.Pop()
            size += 1
            For Each v In graph(u)
                If components(v) = Unassigned Then
                    ' Numer nadajemy od razu, żeby v trafił na stos tylko raz.
                    components(v) = label
                    stack.Push(v)
                End If
            Next
        End While
        Return size
    End Function

    ' Zwraca numer składowej każdego wierzchołka i rozmiary składowych.
    Function FindComponents(
        graph As List(Of Integer)()
    ) As (Components As Integer(), Sizes As List(Of Integer))
        Dim components(graph.Length - 1) As Integer
        Array.Fill(components, Unassigned)
        Dim sizes As New List(Of Integer)
        For source = 0 To graph.Length - 1
            If components(source) = Unassigned Then
                Dim label = sizes.Count
                sizes.Add(LabelComponent(graph, source, label, components))
            End If
        Next
        Return (components, sizes)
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

        Dim partition = FindComponents(graph)

        Console.WriteLine(partition.Sizes.Count)
        Console.WriteLine(String.Join(" ", partition.Components))
        Console.WriteLine(String.Join(" ", partition.Sizes))
    End Sub
End Module

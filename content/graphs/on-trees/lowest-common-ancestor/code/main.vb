' Najniższy wspólny przodek metodą skoków binarnych. Korzeń ma numer 0.
' Wejście: n i q, rodzice wierzchołków od 1 do n - 1, a potem q par u v.
' Wyjście: dla każdej pary jej najniższy wspólny przodek.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq
Imports System.Text

NotInheritable Class LowestCommonAncestor
    Private Const Unknown As Integer = -1

    Private ReadOnly depths As Integer()
    ' Wiersz k podaje przodków leżących 2^k poziomów wyżej.
    Private ReadOnly ancestors As New List(Of Integer())

    ' Korzeń musi być własnym rodzicem: parents(0) = 0.
    Public Sub New(parents As Integer())
        depths = ComputeDepths(parents)
        Dim height = depths.Max()
        ancestors.Add(parents.ToArray())
        While (1 << ancestors.Count) <= height
            Dim previous = ancestors.Last()
            ancestors.Add(Array.ConvertAll(previous, Function(v) previous(v)))
        End While
    End Sub

    Public Function FindLca(u As Integer, v As Integer) As Integer
        If depths(u) < depths(v) Then
            Return FindLca(v, u)
        End If
        For k = ancestors.Count - 1 To 0 Step -1
            If depths(u) - depths(v) >= (1 << k) Then
                u = ancestors(k)(u)
            End If
        Next
        If u = v Then
            Return u
        End If
        ' Pomijamy skoki kończące się spotkaniem, bo mogłyby minąć cel.
        For k = ancestors.Count - 1 To 0 Step -1
            Dim row = ancestors(k)
            If row(u) <> row(v) Then
                u = row(u)
                v = row(v)
            End If
        Next
        Return ancestors(0)(u)
    End Function

    Private Shared Function ComputeDepths(parents As Integer()) As Integer()
        Dim depths = Enumerable.Repeat(Unknown, parents.Length).ToArray()
        depths(0) = 0
        ' Na stosie czekają wierzchołki o nieznanej jeszcze głębokości.
        Dim stack As New Stack(Of Integer)
        For start = 0 To parents.Length - 1
            Dim v = start
            While depths(v) = Unknown
                stack.Push(v)
                v = parents(v)
            End While
            While stack.TryPop(v)
                depths(v) = depths(parents(v)) + 1
            End While
        Next
        Return depths
    End Function
End Class

Module Program
    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n = Integer.Parse(tokens.Dequeue())
        Dim q = Integer.Parse(tokens.Dequeue())
        Dim parents(n - 1) As Integer
        For i = 1 To n - 1
            parents(i) = Integer.Parse(tokens.Dequeue())
        Next

        Dim tree As New LowestCommonAncestor(parents)
        Dim output As New StringBuilder
        For i = 1 To q
            Dim u = Integer.Parse(tokens.Dequeue())
            Dim v = Integer.Parse(tokens.Dequeue())
            output.Append(tree.FindLca(u, v)).AppendLine()
        Next
        Console.Write(output)
    End Sub
End Module

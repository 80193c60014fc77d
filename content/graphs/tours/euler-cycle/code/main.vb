' Cykl Eulera: algorytm Hierholzera dla grafu nieskierowanego.
' Wejście: n i m, a potem m krawędzi u v.
' Wyjście: m + 1 kolejnych wierzchołków cyklu albo BRAK.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Structure Edge
    Public U As Integer
    Public V As Integer
End Structure

Module Program
    ' Zwraca Nothing, gdy cyklu nie ma.
    Function FindEulerCycle(n As Integer, edges As Edge()) As List(Of Integer)
        If edges.Length = 0 Then Return Nothing
        ' Numery krawędzi pobieramy z kolejek, więc każdy wpis czytamy raz.
        Dim incident(n - 1) As Queue(Of Integer)
        For v = 0 To n - 1
            incident(v) = New Queue(Of Integer)
        Next
        For i = 0 To edges.Length - 1
            incident(edges(i).U).Enqueue(i)
            incident(edges(i).V).Enqueue(i)
        Next
        If incident.Any(Function(indexes) indexes.Count Mod 2 = 1) Then
            Return Nothing
        End If

        Dim used(edges.Length - 1) As Boolean
        Dim cycle As New List(Of Integer)
        Dim stack As New Stack(Of Integer)
        stack.Push(edges(0).U)
        While stack.Count > 0
            Dim u = stack.Peek()
            If incident(u).Count = 0 Then
                cycle.Add(stack.Pop())
                Continue While
            End If
            Dim edgeIndex = incident(u).Dequeue()
            ' Tą krawędzią mogliśmy już przejść z jej drugiego końca.
            If Not used(edgeIndex) Then
                used(edgeIndex) = True
                Dim edge = edges(edgeIndex)
                stack.Push(If(edge.U = u, edge.V, edge.U))
            End If
        End While
        ' Krótszy wynik oznacza krawędzie w innej składowej.
        Return If(cycle.Count = edges.Length + 1, cycle, Nothing)
    End Function

    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n = Integer.Parse(tokens.Dequeue())
        Dim m = Integer.Parse(tokens.Dequeue())
        Dim edges(m - 1) As Edge
        For i = 0 To m - 1
            edges(i).U = Integer.Parse(tokens.Dequeue())
            edges(i).V = Integer.Parse(tokens.Dequeue())
        Next

        Dim cycle = FindEulerCycle(n, edges)

        Console.WriteLine(If(cycle Is Nothing, "BRAK", String.Join(" ", cycle)))
    End Sub
End Module

' Mosty: znajduje krawędzie, których usunięcie rozdziela ich końce.
' Wejście: n i m, a potem m krawędzi nieskierowanych u v.
' Wyjście: liczba mostów i mosty w kolejności wczytania, po jednym w wierszu.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Structure Edge
    Public U As Integer
    Public V As Integer
End Structure

' Konstruktor przeszukuje graf i zostawia wynik we właściwości Bridges.
NotInheritable Class BridgeFinder
    Private Const NoEdge As Integer = -1

    Private ReadOnly graph As List(Of (Vertex As Integer, Index As Integer))()
    ' Zerowy czas wejścia oznacza wierzchołek nieodwiedzony.
    Private ReadOnly entryTimes As Integer()
    Private ReadOnly low As Integer()
    Private ReadOnly isBridge As Boolean()
    Private time As Integer

    Public ReadOnly Property Bridges As List(Of Edge)

    Public Sub New(n As Integer, edges As Edge())
        ReDim graph(n - 1)
        For v = 0 To n - 1
            graph(v) = New List(Of (Vertex As Integer, Index As Integer))
        Next
        For index = 0 To edges.Length - 1
            graph(edges(index).U).Add((edges(index).V, index))
            graph(edges(index).V).Add((edges(index).U, index))
        Next
        ReDim entryTimes(n - 1)
        ReDim low(n - 1)
        ReDim isBridge(edges.Length - 1)
        For u = 0 To n - 1
            If entryTimes(u) = 0 Then
                VisitVertex(u, NoEdge)
            End If
        Next
        Bridges = edges.Where(Function(edge, index) isBridge(index)).ToList()
    End Sub

    Private Sub VisitVertex(u As Integer, parentEdge As Integer)
        time += 1
        entryTimes(u) = time
        low(u) = time
        For Each neighbor In graph(u)
            Dim v = neighbor.Vertex
            If entryTimes(v) = 0 Then
                VisitVertex(v, neighbor.Index)
                low(u) = Math.Min(low(u), low(v))
                ' Most: z poddrzewa v nie ma objazdu do u ani wyżej.
                isBridge(neighbor.Index) = low(v) > entryTimes(u)
            ElseIf neighbor.Index <> parentEdge Then
                ' Druga krawędź do rodzica też jest objazdem.
                low(u) = Math.Min(low(u), entryTimes(v))
            End If
        Next
    End Sub
End Class

Module Program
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

        Dim bridges = New BridgeFinder(n, edges).Bridges

        Console.WriteLine(bridges.Count)
        For Each bridge In bridges
            Console.WriteLine($"{bridge.U} {bridge.V}")
        Next
    End Sub
End Module

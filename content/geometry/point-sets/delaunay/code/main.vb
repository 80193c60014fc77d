' Triangulacja Delaunaya: algorytm Bowyera-Watsona na liczbach całkowitych.
' Wejście: n, a potem n punktów x y o współrzędnych od -10000 do 10000.
' Wyjście: liczba trójkątów, a potem numery wierzchołków każdego z nich.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Structure Point
    Public X, Y As Long
End Structure

Module Delaunay
    ' Trójkąt to trzy numery punktów, przeciwnie do ruchu wskazówek zegara.
    ' Wierzchołek w nieskończoności stoi zawsze na końcu.
    Private Const InfiniteVertex As Integer = -1

    Function TriangulateDelaunay(points As Point()) As List(Of Integer())
        Dim triangles As New List(Of Integer())
        ' Na start potrzeba trzech punktów, które nie leżą na jednej prostej.
        Dim second As Integer = Array.FindIndex(
            points, Function(p) GetSquaredDistance(points(0), p) > 0)
        If second < 0 Then
            Return triangles
        End If
        Dim third As Integer = Array.FindIndex(
            points, Function(p) ComputeCross(points(0), points(second), p) <> 0)
        If third < 0 Then
            Return triangles
        End If

        triangles.Add({0, second, InfiniteVertex})
        triangles.Add({second, 0, InfiniteVertex})
        triangles = InsertPoint(points, triangles, third)
        ' Ponowne wstawienie punktu niczego nie zmienia.
        For i As Integer = 0 To points.Length - 1
            triangles = InsertPoint(points, triangles, i)
        Next
        Return triangles.FindAll(Function(t) t(2) <> InfiniteVertex)
    End Function

    Private Function InsertPoint(
        points As Point(), triangles As List(Of Integer()), index As Integer
    ) As List(Of Integer())
        Dim result As New List(Of Integer())
        Dim edges As New HashSet(Of (U As Integer, V As Integer))
        For Each triangle As Integer() In triangles
            If HasConflict(points, triangle, points(index)) Then
                For i As Integer = 0 To 2
                    edges.Add((triangle(i), triangle((i + 1) Mod 3)))
                Next
            Else
                result.Add(triangle)
            End If
        Next
        For Each edge In edges
            ' Krawędź brzegu wnęki występuje tylko w jednym kierunku.
            If edges.Contains((edge.V, edge.U)) Then
                Continue For
            End If
            If edge.U = InfiniteVertex Then
                result.Add({edge.V, index, edge.U})
            Else
                result.Add({index, edge.U, edge.V})
            End If
        Next
        Return result
    End Function

    Private Function HasConflict(
        points As Point(), triangle As Integer(), p As Point
    ) As Boolean
        Dim a As Point = points(triangle(0))
        Dim b As Point = points(triangle(1))
        Dim pa As Long = GetSquaredDistance(p, a)
        Dim pb As Long = GetSquaredDistance(p, b)
        Dim side As Long = ComputeCross(p, a, b)
        If triangle(2) = InfiniteVertex Then
            ' Punkt leży za krawędzią otoczki albo na niej, między końcami.
            Return side > 0 OrElse
                (side = 0 AndAlso pa + pb < GetSquaredDistance(a, b))
        End If
        Dim c As Point = points(triangle(2))
        Return pa * ComputeCross(p, b, c) + pb * ComputeCross(p, c, a) +
            GetSquaredDistance(p, c) * side > 0
    End Function

    Private Function ComputeCross(a As Point, b As Point, c As Point) As Long
        Return (b.X - a.X) * (c.Y - a.Y) - (b.Y - a.Y) * (c.X - a.X)
    End Function

    Private Function GetSquaredDistance(a As Point, b As Point) As Long
        Return (a.X - b.X) * (a.X - b.X) + (a.Y - b.Y) * (a.Y - b.Y)
    End Function
End Module

Module Program
    Sub Main()
        Dim numbers As New Queue(Of Integer)(
            From token In Console.In.ReadToEnd().Split()
            Where token.Length > 0
            Select Integer.Parse(token))
        Dim points(numbers.Dequeue() - 1) As Point
        For i As Integer = 0 To points.Length - 1
            points(i).X = numbers.Dequeue()
            points(i).Y = numbers.Dequeue()
        Next
        Dim triangles As List(Of Integer()) = TriangulateDelaunay(points)
        Dim rows = From triangle In triangles
                   Select vertices = triangle.Order().ToArray()
                   Order By vertices(0), vertices(1), vertices(2)
        Console.WriteLine(triangles.Count)
        For Each row As Integer() In rows
            Console.WriteLine(String.Join(" ", row))
        Next
    End Sub
End Module

' Drzewo k-d: znajduje najbliższy punkt zbioru na płaszczyźnie.
' Wejście: n i q, potem n punktów zbioru i q zapytań, każde jako x y.
' Wyjście: dla każdego zapytania najbliższy punkt albo BRAK.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Structure Point
    Public X, Y As Long

    Default Public ReadOnly Property Coordinate(axis As Integer) As Long
        Get
            Return If(axis = 0, X, Y)
        End Get
    End Property

    Public Function GetSquaredDistance(other As Point) As Long
        Dim dx As Long = X - other.X
        Dim dy As Long = Y - other.Y
        Return dx * dx + dy * dy
    End Function
End Structure

Class KdTree
    Private Class Node
        Public Point As Point
        Public Axis As Integer
        Public Left, Right As Node
    End Class

    Private ReadOnly _root As Node

    Public Sub New(points As IEnumerable(Of Point))
        _root = BuildKdTree(points, 0)
    End Sub

    Public Function FindNearest(query As Point) As Point?
        If _root Is Nothing Then
            Return Nothing
        End If
        Return SearchSubtree(_root, query, _root.Point)
    End Function

    Private Shared Function BuildKdTree(
        points As IEnumerable(Of Point), axis As Integer
    ) As Node
        Dim sorted As Point() = points.OrderBy(Function(p) p(axis)).ToArray()
        If sorted.Length = 0 Then
            Return Nothing
        End If
        ' Podział według indeksu daje równe połowy także przy powtórzeniach.
        Dim middle As Integer = sorted.Length \ 2
        Return New Node With {
            .Point = sorted(middle),
            .Axis = axis,
            .Left = BuildKdTree(sorted.Take(middle), 1 - axis),
            .Right = BuildKdTree(sorted.Skip(middle + 1), 1 - axis)
        }
    End Function

    Private Shared Function SearchSubtree(
        node As Node, query As Point, best As Point
    ) As Point
        If node Is Nothing Then
            Return best
        End If
        Dim point As Point = node.Point
        If point.GetSquaredDistance(query) < best.GetSquaredDistance(query) Then
            best = point
        End If
        Dim offset As Long = query(node.Axis) - point(node.Axis)
        Dim near As Node = If(offset < 0, node.Left, node.Right)
        Dim far As Node = If(offset < 0, node.Right, node.Left)
        best = SearchSubtree(near, query, best)
        ' Żaden punkt za prostą podziału nie leży bliżej niż ona sama.
        If offset * offset < best.GetSquaredDistance(query) Then
            best = SearchSubtree(far, query, best)
        End If
        Return best
    End Function
End Class

Module Program
    Private Function ReadPoint(numbers As Queue(Of Integer)) As Point
        Return New Point With {.X = numbers.Dequeue(), .Y = numbers.Dequeue()}
    End Function

    Sub Main()
        Dim numbers As New Queue(Of Integer)(
            From token In Console.In.ReadToEnd().Split()
            Where token.Length > 0
            Select Integer.Parse(token))
        Dim n As Integer = numbers.Dequeue()
        Dim q As Integer = numbers.Dequeue()
        Dim points As New List(Of Point)
        For i As Integer = 1 To n
            points.Add(ReadPoint(numbers))
        Next
        Dim tree As New KdTree(points)
        For i As Integer = 1 To q
            Dim nearest As Point? = tree.FindNearest(ReadPoint(numbers))
            If nearest.HasValue Then
                Console.WriteLine($"{nearest.Value.X} {nearest.Value.Y}")
            Else
                Console.WriteLine("BRAK")
            End If
        Next
    End Sub
End Module

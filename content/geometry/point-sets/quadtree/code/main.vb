' Drzewo czwórkowe: wyszukuje punkty leżące w prostokątnym oknie.
' Wejście: bok (potęga dwójki), pojemność, n, q, n punktów i q okien.
' Wyjście: dla każdego okna liczba punktów i ich numery.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Structure Point
    Public X, Y, Id As Integer
End Structure

' Brzeg należy do okna.
Structure Window
    Public X1, Y1, X2, Y2 As Integer

    Public Function ContainsPoint(point As Point) As Boolean
        Return X1 <= point.X AndAlso point.X <= X2 AndAlso
            Y1 <= point.Y AndAlso point.Y <= Y2
    End Function
End Structure

' Węzeł obejmuje kwadrat [x, x + size) na [y, y + size).
Class Quadtree
    Private ReadOnly _x, _y, _size, _capacity As Integer
    Private ReadOnly _points As New List(Of Point)
    Private ReadOnly _children As New List(Of Quadtree)

    Public Sub New(
        x As Integer, y As Integer, size As Integer, capacity As Integer
    )
        _x = x
        _y = y
        _size = size
        _capacity = capacity
    End Sub

    Public Sub InsertPoint(point As Point)
        If _children.Count > 0 Then
            Dim column As Integer = If(point.X < _x + _size \ 2, 0, 1)
            Dim row As Integer = If(point.Y < _y + _size \ 2, 0, 1)
            _children(2 * row + column).InsertPoint(point)
            Return
        End If
        _points.Add(point)
        ' W kwadracie o boku 1 punkty są równe, więc podział nic nie da.
        If _points.Count > _capacity AndAlso _size > 1 Then
            SplitLeaf()
        End If
    End Sub

    ' Dopisuje do ids numery punktów leżących w oknie.
    Public Sub CollectIds(window As Window, ids As List(Of Integer))
        If Not OverlapsWindow(window) Then
            Return
        End If
        For Each point As Point In _points
            If window.ContainsPoint(point) Then
                ids.Add(point.Id)
            End If
        Next
        For Each child As Quadtree In _children
            child.CollectIds(window, ids)
        Next
    End Sub

    Private Function OverlapsWindow(window As Window) As Boolean
        Return window.X1 < _x + _size AndAlso window.X2 >= _x AndAlso
            window.Y1 < _y + _size AndAlso window.Y2 >= _y
    End Function

    Private Sub SplitLeaf()
        Dim half As Integer = _size \ 2
        For Each y As Integer In {_y, _y + half}
            For Each x As Integer In {_x, _x + half}
                _children.Add(New Quadtree(x, y, half, _capacity))
            Next
        Next
        _points.ForEach(AddressOf InsertPoint)
        _points.Clear()
    End Sub
End Class

Module Program
    Sub Main()
        Dim numbers As New Queue(Of Integer)(
            From token In Console.In.ReadToEnd().Split()
            Where token.Length > 0
            Select Integer.Parse(token))
        Dim size As Integer = numbers.Dequeue()
        Dim capacity As Integer = numbers.Dequeue()
        Dim n As Integer = numbers.Dequeue()
        Dim q As Integer = numbers.Dequeue()
        Dim tree As New Quadtree(0, 0, size, capacity)
        For i As Integer = 0 To n - 1
            tree.InsertPoint(New Point With {
                .X = numbers.Dequeue(), .Y = numbers.Dequeue(), .Id = i
            })
        Next
        For i As Integer = 1 To q
            Dim window As New Window With {
                .X1 = numbers.Dequeue(), .Y1 = numbers.Dequeue(),
                .X2 = numbers.Dequeue(), .Y2 = numbers.Dequeue()
            }
            Dim ids As New List(Of Integer)
            tree.CollectIds(window, ids)
            ids.Sort()
            Console.WriteLine(String.Join(" ", ids.Prepend(ids.Count)))
        Next
    End Sub
End Module

' Drzewo przedziałowe z leniwą propagacją: dodawanie i suma na przedziale.
' Wejście: n i q, n liczb, a potem q operacji: 0 l r x (dodaj) lub 1 l r.
' Wyjście: dla każdego zapytania suma przedziału [l, r).
Option Strict On

Imports System
Imports System.Collections.Generic

Class LazySegmentTree
    Private ReadOnly _size As Integer
    Private ReadOnly _sums As Long()
    ' Przyrost wliczony do sumy węzła, ale jeszcze nie do sum jego dzieci.
    Private ReadOnly _pending As Long()

    Public Sub New(values As Long())
        _size = values.Length
        _sums = New Long(4 * _size - 1) {}
        _pending = New Long(4 * _size - 1) {}
        If _size > 0 Then
            BuildNode(1, 0, _size, values)
        End If
    End Sub

    Public Sub AddToRange(left As Integer, right As Integer, delta As Long)
        UpdateNode(1, 0, _size, left, right, delta)
    End Sub

    Public Function SumRange(left As Integer, right As Integer) As Long
        Return QueryNode(1, 0, _size, left, right)
    End Function

    ' W metodach pomocniczych węzeł v odpowiada za [startIndex, stopIndex).
    Private Sub BuildNode(
        v As Integer, startIndex As Integer, stopIndex As Integer,
        values As Long()
    )
        If stopIndex - startIndex = 1 Then
            _sums(v) = values(startIndex)
            Return
        End If
        Dim middle As Integer = (startIndex + stopIndex) \ 2
        BuildNode(2 * v, startIndex, middle, values)
        BuildNode(2 * v + 1, middle, stopIndex, values)
        _sums(v) = _sums(2 * v) + _sums(2 * v + 1)
    End Sub

    Private Sub ApplyDelta(v As Integer, length As Integer, delta As Long)
        _sums(v) += delta * length
        _pending(v) += delta
    End Sub

    Private Sub PushPending(
        v As Integer, startIndex As Integer, middle As Integer,
        stopIndex As Integer
    )
        ApplyDelta(2 * v, middle - startIndex, _pending(v))
        ApplyDelta(2 * v + 1, stopIndex - middle, _pending(v))
        _pending(v) = 0
    End Sub

    Private Sub UpdateNode(
        v As Integer, startIndex As Integer, stopIndex As Integer,
        left As Integer, right As Integer, delta As Long
    )
        If right <= startIndex OrElse stopIndex <= left Then
            Return
        End If
        If left <= startIndex AndAlso stopIndex <= right Then
            ApplyDelta(v, stopIndex - startIndex, delta)
            Return
        End If
        Dim middle As Integer = (startIndex + stopIndex) \ 2
        ' Dzieci muszą być aktualne, bo zaraz obliczymy z nich sumę węzła.
        PushPending(v, startIndex, middle, stopIndex)
        UpdateNode(2 * v, startIndex, middle, left, right, delta)
        UpdateNode(2 * v + 1, middle, stopIndex, left, right, delta)
        _sums(v) = _sums(2 * v) + _sums(2 * v + 1)
    End Sub

    Private Function QueryNode(
        v As Integer, startIndex As Integer, stopIndex As Integer,
        left As Integer, right As Integer
    ) As Long
        If right <= startIndex OrElse stopIndex <= left Then
            Return 0
        End If
        If left <= startIndex AndAlso stopIndex <= right Then
            Return _sums(v)
        End If
        Dim middle As Integer = (startIndex + stopIndex) \ 2
        PushPending(v, startIndex, middle, stopIndex)
        Return QueryNode(2 * v, startIndex, middle, left, right) +
            QueryNode(2 * v + 1, middle, stopIndex, left, right)
    End Function
End Class

Module Program
    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim q As Integer = Integer.Parse(tokens.Dequeue())
        Dim values(n - 1) As Long
        For i As Integer = 0 To n - 1
            values(i) = Long.Parse(tokens.Dequeue())
        Next
        Dim tree As New LazySegmentTree(values)

        For i As Integer = 1 To q
            Dim command As String = tokens.Dequeue()
            Dim left As Integer = Integer.Parse(tokens.Dequeue())
            Dim right As Integer = Integer.Parse(tokens.Dequeue())
            If command = "0" Then
                tree.AddToRange(left, right, Long.Parse(tokens.Dequeue()))
            Else
                Console.WriteLine(tree.SumRange(left, right))
            End If
        Next
    End Sub
End Module

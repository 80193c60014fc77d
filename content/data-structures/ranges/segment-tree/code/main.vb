' Drzewo przedziałowe dla dowolnego działania łącznego, tutaj dla sumy.
' Wejście: n i q, n liczb, a potem q operacji: 0 p x (dodaj) lub 1 l r.
' Wyjście: dla każdego zapytania suma przedziału [l, r).
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq
Imports System.Text

Class SegmentTree(Of T)
    ' Korzeń ma numer 1, a liście zajmują drugą połowę tablicy.
    Private ReadOnly _nodes As T()
    Private ReadOnly _leafCount As Integer = 1
    Private ReadOnly _combine As Func(Of T, T, T)
    Private ReadOnly _identity As T

    ' Działanie combine musi być łączne, a identity neutralne.
    Public Sub New(values As T(), combine As Func(Of T, T, T), identity As T)
        _combine = combine
        _identity = identity
        While _leafCount < values.Length
            _leafCount *= 2
        End While
        _nodes = Enumerable.Repeat(identity, 2 * _leafCount).ToArray()
        values.CopyTo(_nodes, _leafCount)
        For v As Integer = _leafCount - 1 To 1 Step -1
            UpdateNode(v)
        Next
    End Sub

    Default Public Property Item(index As Integer) As T
        Get
            Return _nodes(_leafCount + index)
        End Get
        Set(value As T)
            Dim v As Integer = _leafCount + index
            _nodes(v) = value
            While v > 1
                v \= 2
                UpdateNode(v)
            End While
        End Set
    End Property

    Public Function QueryRange(left As Integer, right As Integer) As T
        ' Dwa wyniki częściowe zachowują kolejność argumentów działania.
        Dim leftResult As T = _identity
        Dim rightResult As T = _identity
        Dim i As Integer = _leafCount + left
        Dim j As Integer = _leafCount + right
        ' Do policzenia zostają węzły od i do j - 1.
        While i < j
            If i Mod 2 = 1 Then
                leftResult = _combine(leftResult, _nodes(i))
                i += 1
            End If
            If j Mod 2 = 1 Then
                j -= 1
                rightResult = _combine(_nodes(j), rightResult)
            End If
            i \= 2
            j \= 2
        End While
        Return _combine(leftResult, rightResult)
    End Function

    Private Sub UpdateNode(v As Integer)
        _nodes(v) = _combine(_nodes(2 * v), _nodes(2 * v + 1))
    End Sub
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
        Dim tree As New SegmentTree(Of Long)(values, Function(a, b) a + b, 0)

        Dim output As New StringBuilder
        For i As Integer = 1 To q
            If tokens.Dequeue() = "0" Then
                Dim index As Integer = Integer.Parse(tokens.Dequeue())
                tree(index) += Long.Parse(tokens.Dequeue())
            Else
                Dim left As Integer = Integer.Parse(tokens.Dequeue())
                Dim right As Integer = Integer.Parse(tokens.Dequeue())
                output.Append(tree.QueryRange(left, right)).AppendLine()
            End If
        Next
        Console.Write(output)
    End Sub
End Module

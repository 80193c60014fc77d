' Trwałe drzewo przedziałowe: sumy przedziałów w dowolnej wersji tablicy.
' Wejście: n, q, n liczb i q operacji: 0 t p x (nowa wersja) lub 1 t l r.
' Wyjście: dla każdego zapytania suma przedziału [l, r) w wersji t.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

NotInheritable Class PersistentSegmentTree
    Private NotInheritable Class Node
        Public ReadOnly Total As Long
        Public ReadOnly Left As Node
        Public ReadOnly Right As Node

        Public Sub New(total As Long, left As Node, right As Node)
            Me.Total = total
            Me.Left = left
            Me.Right = right
        End Sub
    End Class

    Private ReadOnly size As Integer
    Private ReadOnly roots As New List(Of Node)

    ' Niepusta tablica values staje się wersją 0.
    Public Sub New(values As Long())
        size = values.Length
        roots.Add(BuildTree(values, 0, size))
    End Sub

    ' Zwraca numer nowej wersji.
    Public Function AddValue(
        version As Integer, index As Integer, delta As Long
    ) As Integer
        roots.Add(CopyPath(roots(version), 0, size, index, delta))
        Return roots.Count - 1
    End Function

    Public Function GetSum(
        version As Integer, l As Integer, r As Integer
    ) As Long
        Return SumRange(roots(version), 0, size, l, r)
    End Function

    Private Shared Function BuildTree(
        values As Long(), nodeBegin As Integer, nodeEnd As Integer
    ) As Node
        If nodeEnd - nodeBegin = 1 Then
            Return New Node(values(nodeBegin), Nothing, Nothing)
        End If
        Dim middle = (nodeBegin + nodeEnd) \ 2
        Dim left = BuildTree(values, nodeBegin, middle)
        Dim right = BuildTree(values, middle, nodeEnd)
        Return New Node(left.Total + right.Total, left, right)
    End Function

    Private Shared Function CopyPath(
        node As Node, nodeBegin As Integer, nodeEnd As Integer,
        index As Integer, delta As Long
    ) As Node
        ' Dziecko spoza ścieżki pozostaje wspólne ze starą wersją.
        Dim left = node.Left
        Dim right = node.Right
        If nodeEnd - nodeBegin > 1 Then
            Dim middle = (nodeBegin + nodeEnd) \ 2
            If index < middle Then
                left = CopyPath(left, nodeBegin, middle, index, delta)
            Else
                right = CopyPath(right, middle, nodeEnd, index, delta)
            End If
        End If
        Return New Node(node.Total + delta, left, right)
    End Function

    ' Sumuje część wspólną węzła [nodeBegin, nodeEnd) i zapytania [l, r).
    Private Shared Function SumRange(
        node As Node, nodeBegin As Integer, nodeEnd As Integer,
        l As Integer, r As Integer
    ) As Long
        If r <= nodeBegin OrElse nodeEnd <= l Then
            Return 0
        End If
        If l <= nodeBegin AndAlso nodeEnd <= r Then
            Return node.Total
        End If
        Dim middle = (nodeBegin + nodeEnd) \ 2
        Return SumRange(node.Left, nodeBegin, middle, l, r) +
            SumRange(node.Right, middle, nodeEnd, l, r)
    End Function
End Class

Module Program
    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n = Integer.Parse(tokens.Dequeue())
        Dim q = Integer.Parse(tokens.Dequeue())
        Dim values(n - 1) As Long
        For i = 0 To n - 1
            values(i) = Long.Parse(tokens.Dequeue())
        Next

        Dim tree As New PersistentSegmentTree(values)
        For i = 1 To q
            Dim operation = Integer.Parse(tokens.Dequeue())
            Dim version = Integer.Parse(tokens.Dequeue())
            If operation = 0 Then
                Dim index = Integer.Parse(tokens.Dequeue())
                Dim delta = Long.Parse(tokens.Dequeue())
                tree.AddValue(version, index, delta)
            Else
                Dim l = Integer.Parse(tokens.Dequeue())
                Dim r = Integer.Parse(tokens.Dequeue())
                Console.WriteLine(tree.GetSum(version, l, r))
            End If
        Next
    End Sub
End Module

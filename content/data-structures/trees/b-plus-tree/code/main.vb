' B+ drzewo: zbiór liczb całkowitych trzymanych w połączonych liściach.
' Wejście: q, a potem q poleceń + x, - x, ? x albo P a b.
' Wyjście: TAK lub NIE dla ?, klucze z [a, b] dla P, na końcu poziomy drzewa.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Class BPlusTree
    Private Class Node
        Public ReadOnly Keys As New List(Of Long)
        Public ReadOnly Children As New List(Of Node)
        Public NextLeaf As Node

        Public Function IsLeaf() As Boolean
            Return Children.Count = 0
        End Function

        Public Function HasKey(key As Long) As Boolean
            Return Keys.BinarySearch(key) >= 0
        End Function

        ' Zwraca liczbę kluczy węzła mniejszych od key.
        Public Function FindIndex(key As Long) As Integer
            Dim index = Keys.BinarySearch(key)
            Return If(index >= 0, index, -index - 1)
        End Function

        ' Klucz równy separatorowi leży na prawo od niego.
        Public Function FindChildIndex(key As Long) As Integer
            Dim index = Keys.BinarySearch(key)
            Return If(index >= 0, index + 1, -index - 1)
        End Function
    End Class

    Private ReadOnly order As Integer
    Private root As New Node

    ' Węzeł inny niż korzeń ma od order do 2 * order kluczy.
    Public Sub New(order As Integer)
        Me.order = order
    End Sub

    Public Function Contains(key As Long) As Boolean
        Return FindLeaf(key).HasKey(key)
    End Function

    ' Wydaje rosnąco klucze od low do high włącznie.
    Public Iterator Function FindRange(
        low As Long, high As Long
    ) As IEnumerable(Of Long)
        Dim leaf = FindLeaf(low)
        While leaf IsNot Nothing
            For i = leaf.FindIndex(low) To leaf.Keys.Count - 1
                If leaf.Keys(i) > high Then
                    Return
                End If
                Yield leaf.Keys(i)
            Next
            leaf = leaf.NextLeaf
        End While
    End Function

    Public Sub Insert(key As Long)
        InsertIntoSubtree(root, key)
        If IsOverfull(root) Then
            Dim newRoot As New Node
            newRoot.Children.Add(root)
            SplitChild(newRoot, 0)
            root = newRoot
        End If
    End Sub

    Public Sub Remove(key As Long)
        RemoveFromSubtree(root, key)
        If root.Children.Count = 1 Then
            root = root.Children(0)
        End If
    End Sub

    Public Iterator Function ListLevels() As IEnumerable(Of List(Of Long()))
        Dim nodes As New List(Of Node) From {root}
        While nodes.Count > 0
            Yield nodes.ConvertAll(Function(node) node.Keys.ToArray())
            nodes = nodes.SelectMany(Function(node) node.Children).ToList()
        End While
    End Function

    Private Function IsOverfull(node As Node) As Boolean
        Return node.Keys.Count > 2 * order
    End Function

    Private Function FindLeaf(key As Long) As Node
        Dim node As Node = root
        Do Until node.IsLeaf()
            node = node.Children(node.FindChildIndex(key))
        Loop
        Return node
    End Function

    Private Sub InsertIntoSubtree(node As Node, key As Long)
        If Not node.IsLeaf() Then
            Dim index = node.FindChildIndex(key)
            InsertIntoSubtree(node.Children(index), key)
            If IsOverfull(node.Children(index)) Then
                SplitChild(node, index)
            End If
        ElseIf Not node.HasKey(key) Then
            node.Keys.Insert(node.FindIndex(key), key)
        End If
    End Sub

    Private Sub RemoveFromSubtree(node As Node, key As Long)
        If node.IsLeaf() Then
            node.Keys.Remove(key)
            Return
        End If
        Dim index = node.FindChildIndex(key)
        RemoveFromSubtree(node.Children(index), key)
        If node.Children(index).Keys.Count < order Then
            ' Scalenie i ponowny podział wyrównują węzeł z bratem.
            Dim leftIndex = Math.Max(index - 1, 0)
            MergeChildren(node, leftIndex)
            If IsOverfull(node.Children(leftIndex)) Then
                SplitChild(node, leftIndex)
            End If
        End If
    End Sub

    Private Shared Sub MoveSuffix(Of T)(
        source As List(Of T), start As Integer, target As List(Of T)
    )
        target.AddRange(source.Skip(start))
        source.RemoveRange(start, source.Count - start)
    End Sub

    Private Shared Sub SplitChild(parent As Node, index As Integer)
        Dim child = parent.Children(index)
        Dim middle = child.Keys.Count \ 2
        Dim right As New Node
        parent.Keys.Insert(index, child.Keys(middle))
        parent.Children.Insert(index + 1, right)
        MoveSuffix(child.Keys, middle, right.Keys)
        If child.IsLeaf() Then
            right.NextLeaf = child.NextLeaf
            child.NextLeaf = right
        Else
            ' Tylko liść zachowuje klucz, który trafił do rodzica.
            right.Keys.RemoveAt(0)
            MoveSuffix(child.Children, middle + 1, right.Children)
        End If
    End Sub

    ' Scala dzieci index i index + 1.
    Private Shared Sub MergeChildren(parent As Node, index As Integer)
        Dim left = parent.Children(index)
        Dim right = parent.Children(index + 1)
        If Not left.IsLeaf() Then
            left.Keys.Add(parent.Keys(index))
        End If
        left.Keys.AddRange(right.Keys)
        left.Children.AddRange(right.Children)
        left.NextLeaf = right.NextLeaf
        parent.Keys.RemoveAt(index)
        parent.Children.RemoveAt(index + 1)
    End Sub
End Class

Module Program
    Function FormatKeys(keys As IEnumerable(Of Long)) As String
        Return "[" & String.Join(" ", keys) & "]"
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim q As Integer = Integer.Parse(tokens.Dequeue())
        Dim tree As New BPlusTree(order:=2)
        For i As Integer = 1 To q
            Dim command As String = tokens.Dequeue()
            Dim key As Long = Long.Parse(tokens.Dequeue())
            Select Case command
                Case "+"
                    tree.Insert(key)
                Case "-"
                    tree.Remove(key)
                Case "?"
                    Console.WriteLine(If(tree.Contains(key), "TAK", "NIE"))
                Case "P"
                    Dim high As Long = Long.Parse(tokens.Dequeue())
                    Console.WriteLine(FormatKeys(tree.FindRange(key, high)))
            End Select
        Next
        For Each level In tree.ListLevels()
            Dim labels = level.Select(Function(keys) FormatKeys(keys))
            Console.WriteLine(String.Join(" ", labels))
        Next
    End Sub
End Module

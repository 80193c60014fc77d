' B-drzewo: zbiór liczb całkowitych z wieloma kluczami w węźle.
' Wejście: q, a potem q poleceń + x, - x albo ? x.
' Wyjście: TAK lub NIE dla każdego pytania, na końcu poziomy drzewa.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Class BTree
    Private Class Node
        Public ReadOnly Keys As New List(Of Long)
        Public ReadOnly Children As New List(Of Node)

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

        Public Function FindMinimum() As Long
            Return If(IsLeaf(), Keys.First(), Children.First().FindMinimum())
        End Function

        Public Function FindMaximum() As Long
            Return If(IsLeaf(), Keys.Last(), Children.Last().FindMaximum())
        End Function
    End Class

    Private ReadOnly minDegree As Integer
    Private root As New Node

    ' Stopień minimalny musi wynosić co najmniej 2.
    Public Sub New(minDegree As Integer)
        Me.minDegree = minDegree
    End Sub

    Public Function Contains(key As Long) As Boolean
        Dim node As Node = root
        Do Until node.HasKey(key)
            If node.IsLeaf() Then
                Return False
            End If
            node = node.Children(node.FindIndex(key))
        Loop
        Return True
    End Function

    Public Sub Insert(key As Long)
        If Contains(key) Then
            Return
        End If
        If IsFull(root) Then
            Dim newRoot As New Node
            newRoot.Children.Add(root)
            SplitChild(newRoot, 0)
            root = newRoot
        End If
        ' Niezmiennik: node nie jest pełny.
        Dim node As Node = root
        Do Until node.IsLeaf()
            Dim index = node.FindIndex(key)
            If IsFull(node.Children(index)) Then
                SplitChild(node, index)
                index = node.FindIndex(key)
            End If
            node = node.Children(index)
        Loop
        node.Keys.Insert(node.FindIndex(key), key)
    End Sub

    Public Sub Remove(key As Long)
        ' Niezmiennik: node jest korzeniem albo może stracić klucz.
        Dim node As Node = root
        Do Until node.IsLeaf()
            Dim index = node.FindIndex(key)
            If Not node.HasKey(key) Then
                index = FillChild(node, index)
            ElseIf HasSpareKey(node.Children(index)) Then
                ' Dalej usuwamy już klucz, który zajął miejsce szukanego.
                key = node.Children(index).FindMaximum()
                node.Keys(index) = key
            ElseIf HasSpareKey(node.Children(index + 1)) Then
                key = node.Children(index + 1).FindMinimum()
                node.Keys(index) = key
                index += 1
            Else
                MergeChildren(node, index)
            End If
            node = node.Children(index)
        Loop
        node.Keys.Remove(key)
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

    Private Function IsFull(node As Node) As Boolean
        Return node.Keys.Count = 2 * minDegree - 1
    End Function

    Private Function HasSpareKey(node As Node) As Boolean
        Return node.Keys.Count >= minDegree
    End Function

    Private Shared Function ExtractItem(Of T)(
        items As List(Of T), index As Integer
    ) As T
        Dim item = items(index)
        items.RemoveAt(index)
        Return item
    End Function

    Private Sub SplitChild(parent As Node, index As Integer)
        Dim child = parent.Children(index)
        Dim right As New Node
        right.Keys.AddRange(child.Keys.Skip(minDegree))
        child.Keys.RemoveRange(minDegree, minDegree - 1)
        If Not child.IsLeaf() Then
            right.Children.AddRange(child.Children.Skip(minDegree))
            child.Children.RemoveRange(minDegree, minDegree)
        End If
        parent.Keys.Insert(index, ExtractItem(child.Keys, minDegree - 1))
        parent.Children.Insert(index + 1, right)
    End Sub

    ' Scala dzieci index i index + 1 z rozdzielającym je kluczem.
    Private Shared Sub MergeChildren(parent As Node, index As Integer)
        Dim left = parent.Children(index)
        Dim right = ExtractItem(parent.Children, index + 1)
        left.Keys.Add(ExtractItem(parent.Keys, index))
        left.Keys.AddRange(right.Keys)
        left.Children.AddRange(right.Children)
    End Sub

    Private Shared Sub BorrowFromLeft(parent As Node, index As Integer)
        Dim child = parent.Children(index)
        Dim sibling = parent.Children(index - 1)
        Dim keyCount = sibling.Keys.Count
        child.Keys.Insert(0, parent.Keys(index - 1))
        parent.Keys(index - 1) = ExtractItem(sibling.Keys, keyCount - 1)
        If Not sibling.IsLeaf() Then
            child.Children.Insert(0, ExtractItem(sibling.Children, keyCount))
        End If
    End Sub

    Private Shared Sub BorrowFromRight(parent As Node, index As Integer)
        Dim child = parent.Children(index)
        Dim sibling = parent.Children(index + 1)
        child.Keys.Add(parent.Keys(index))
        parent.Keys(index) = ExtractItem(sibling.Keys, 0)
        If Not sibling.IsLeaf() Then
            child.Children.Add(ExtractItem(sibling.Children, 0))
        End If
    End Sub

    ' Zapewnia dziecku zapasowy klucz i zwraca jego nowy indeks.
    Private Function FillChild(parent As Node, index As Integer) As Integer
        If HasSpareKey(parent.Children(index)) Then
            Return index
        End If
        Dim hasRight = index < parent.Keys.Count
        If index > 0 AndAlso HasSpareKey(parent.Children(index - 1)) Then
            BorrowFromLeft(parent, index)
        ElseIf hasRight AndAlso HasSpareKey(parent.Children(index + 1)) Then
            BorrowFromRight(parent, index)
        Else
            index = If(hasRight, index, index - 1)
            MergeChildren(parent, index)
        End If
        Return index
    End Function
End Class

Module Program
    Function FormatKeys(keys As Long()) As String
        Return "[" & String.Join(" ", keys) & "]"
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim q As Integer = Integer.Parse(tokens.Dequeue())
        Dim tree As New BTree(minDegree:=2)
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
            End Select
        Next
        For Each level In tree.ListLevels()
            Dim labels = level.Select(AddressOf FormatKeys)
            Console.WriteLine(String.Join(" ", labels))
        Next
    End Sub
End Module

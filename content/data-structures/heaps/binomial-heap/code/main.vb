' Kopiec dwumianowy: kolejka priorytetowa z drzew o różnych stopniach.
' Wejście: k, q, a potem q poleceń: push, pop, top, merge, decrease, remove.
' Wyjście: klucz i numer elementu albo BRAK dla każdego pop i top.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

' Element zmienia węzły, więc pamięta, w którym się teraz znajduje.
Class Item
    Public Key As Long
    Public Id As Integer
    Public Node As Node
End Class

Class Node
    Public Item As Item
    Public Parent As Node
    Public ReadOnly Children As New List(Of Node)

    Public Sub AssignItem(newItem As Item)
        Item = newItem
        newItem.Node = Me
    End Sub
End Class

Class BinomialHeap
    Private ReadOnly treesByDegree As New Dictionary(Of Integer, Node)

    Public ReadOnly Property IsEmpty As Boolean
        Get
            Return treesByDegree.Count = 0
        End Get
    End Property

    Public Function Top() As Item
        If IsEmpty Then
            Throw New InvalidOperationException("heap is empty")
        End If
        Return treesByDegree.Values.MinBy(Function(root) root.Item.Key).Item
    End Function

    Public Function Push(key As Long, id As Integer) As Item
        Dim item As New Item With {.Key = key, .Id = id}
        Dim node As New Node
        node.AssignItem(item)
        AddTree(node)
        Return item
    End Function

    Public Function Pop() As Item
        Dim minimum As Item = Top()
        Remove(minimum)
        Return minimum
    End Function

    ' Przejmuje drzewa drugiego kopca i zostawia go pustym.
    Public Sub Merge(other As BinomialHeap)
        Dim trees As Node() = other.treesByDegree.Values.ToArray()
        other.treesByDegree.Clear()
        For Each tree As Node In trees
            AddTree(tree)
        Next
    End Sub

    ' Klucz większy od obecnego niczego nie zmienia.
    Public Sub DecreaseKey(item As Item, key As Long)
        item.Key = Math.Min(item.Key, key)
        Dim parent As Node = item.Node.Parent
        While parent IsNot Nothing AndAlso item.Key < parent.Item.Key
            SwapWithParent(item)
            parent = parent.Parent
        End While
    End Sub

    Public Sub Remove(item As Item)
        While item.Node.Parent IsNot Nothing
            SwapWithParent(item)
        End While
        treesByDegree.Remove(item.Node.Children.Count)
        For Each child As Node In item.Node.Children
            child.Parent = Nothing
            AddTree(child)
        Next
    End Sub

    Private Sub AddTree(tree As Node)
        ' Zajęte miejsce daje przeniesienie, jak w dodawaniu dwójkowym.
        Dim other As Node = Nothing
        While treesByDegree.Remove(tree.Children.Count, other)
            tree = LinkTrees(tree, other)
        End While
        treesByDegree(tree.Children.Count) = tree
    End Sub

    Private Shared Function LinkTrees(a As Node, b As Node) As Node
        Dim root As Node = If(b.Item.Key < a.Item.Key, b, a)
        Dim child As Node = If(root Is a, b, a)
        child.Parent = root
        root.Children.Add(child)
        Return root
    End Function

    Private Shared Sub SwapWithParent(item As Item)
        Dim parent As Node = item.Node.Parent
        item.Node.AssignItem(parent.Item)
        parent.AssignItem(item)
    End Sub
End Class

Module Program
    Function ReadTokens() As String()
        Return Console.ReadLine().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
    End Function

    Function FormatItem(item As Item) As String
        Return $"{item.Key} {item.Id}"
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim header As String() = ReadTokens()
        Dim k As Integer = Integer.Parse(header(0))
        Dim q As Integer = Integer.Parse(header(1))
        Dim heaps(k - 1) As BinomialHeap
        For i As Integer = 0 To k - 1
            heaps(i) = New BinomialHeap
        Next
        Dim items As New List(Of Item)
        For i As Integer = 1 To q
            Dim tokens As String() = ReadTokens()
            Dim heap As BinomialHeap = heaps(Integer.Parse(tokens(1)))
            Select Case tokens(0)
                Case "push"
                    items.Add(heap.Push(Long.Parse(tokens(2)), items.Count))
                Case "merge"
                    heap.Merge(heaps(Integer.Parse(tokens(2))))
                Case "decrease"
                    Dim item As Item = items(Integer.Parse(tokens(2)))
                    heap.DecreaseKey(item, Long.Parse(tokens(3)))
                Case "remove"
                    heap.Remove(items(Integer.Parse(tokens(2))))
                Case "pop"
                    Console.WriteLine(
                        If(heap.IsEmpty, "BRAK", FormatItem(heap.Pop())))
                Case "top"
                    Console.WriteLine(
                        If(heap.IsEmpty, "BRAK", FormatItem(heap.Top())))
            End Select
        Next
    End Sub
End Module

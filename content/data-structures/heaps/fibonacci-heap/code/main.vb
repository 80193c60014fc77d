' Kopiec Fibonacciego: kolejka priorytetowa z tanim zmniejszaniem klucza.
' Wejście: k, q, a potem q poleceń: push, pop, top, merge, decrease, remove.
' Wyjście: klucz i numer węzła albo BRAK dla każdego pop i top.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

Class Node
    Public Key As Long
    Public Id As Integer
    Public Degree As Integer
    Public IsMarked As Boolean
    Public Parent As Node
    Public Child As Node
    ' Sąsiedzi na cyklicznej liście korzeni albo rodzeństwa.
    Private previousNode As Node = Me
    Private nextNode As Node = Me

    Public Shared Function JoinLists(a As Node, b As Node) As Node
        If a Is Nothing OrElse b Is Nothing Then
            Return If(a, b)
        End If
        Dim last As Node = b.previousNode
        a.previousNode.nextNode = b
        b.previousNode = a.previousNode
        last.nextNode = a
        a.previousNode = last
        Return a
    End Function

    ' Wyjmuje węzeł z listy i zwraca jej resztę.
    Public Function Unlink() As Node
        Dim rest As Node = If(nextNode Is Me, Nothing, nextNode)
        previousNode.nextNode = nextNode
        nextNode.previousNode = previousNode
        previousNode = Me
        nextNode = Me
        Return rest
    End Function
End Class

Class FibonacciHeap
    Private minimum As Node

    Public ReadOnly Property IsEmpty As Boolean
        Get
            Return minimum Is Nothing
        End Get
    End Property

    Public Function Top() As Node
        If IsEmpty Then
            Throw New InvalidOperationException("heap is empty")
        End If
        Return minimum
    End Function

    Public Function Push(key As Long, id As Integer) As Node
        Dim node As New Node With {.Key = key, .Id = id}
        AddRoots(node)
        Return node
    End Function

    Public Function Pop() As Node
        Dim node As Node = Top()
        Remove(node)
        Return node
    End Function

    ' Przejmuje korzenie drugiego kopca i zostawia go pustym.
    Public Sub Merge(other As FibonacciHeap)
        If other IsNot Me AndAlso Not other.IsEmpty Then
            AddRoots(other.minimum)
            other.minimum = Nothing
        End If
    End Sub

    ' Klucz większy od obecnego niczego nie zmienia.
    Public Sub DecreaseKey(node As Node, key As Long)
        node.Key = Math.Min(node.Key, key)
        If node.Parent IsNot Nothing AndAlso node.Key < node.Parent.Key Then
            CutNode(node)
        End If
        If node.Key < minimum.Key Then
            minimum = node
        End If
    End Sub

    Public Sub Remove(target As Node)
        CutNode(target)
        ConsolidateRoots(Node.JoinLists(target.Unlink(), target.Child))
    End Sub

    Private Shared Function LinkTrees(a As Node, b As Node) As Node
        Dim root As Node = If(b.Key < a.Key, b, a)
        Dim child As Node = If(root Is a, b, a)
        child.Parent = root
        root.Child = Node.JoinLists(root.Child, child)
        root.Degree += 1
        Return root
    End Function

    ' Dołącza listę korzeni, wskazaną przez najmniejszy z nich.
    Private Sub AddRoots(root As Node)
        minimum = Node.JoinLists(minimum, root)
        If root.Key < minimum.Key Then
            minimum = root
        End If
    End Sub

    Private Sub ConsolidateRoots(roots As Node)
        Dim treesByDegree As New Dictionary(Of Integer, Node)
        While roots IsNot Nothing
            Dim tree As Node = roots
            roots = tree.Unlink()
            tree.Parent = Nothing
            tree.IsMarked = False
            Dim other As Node = Nothing
            While treesByDegree.Remove(tree.Degree, other)
                tree = LinkTrees(tree, other)
            End While
            treesByDegree(tree.Degree) = tree
        End While
        minimum = Nothing
        For Each tree As Node In treesByDegree.Values
            AddRoots(tree)
        Next
    End Sub

    ' Odcina węzeł oraz kolejnych zaznaczonych przodków.
    Private Sub CutNode(node As Node)
        While node.Parent IsNot Nothing
            Dim parent As Node = node.Parent
            parent.Child = node.Unlink()
            parent.Degree -= 1
            node.Parent = Nothing
            node.IsMarked = False
            AddRoots(node)
            If Not parent.IsMarked Then
                ' Korzeni nie zaznaczamy.
                parent.IsMarked = parent.Parent IsNot Nothing
                Exit While
            End If
            node = parent
        End While
    End Sub
End Class

Module Program
    Function ReadTokens() As String()
        Return Console.ReadLine().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
    End Function

    Function FormatNode(node As Node) As String
        Return $"{node.Key} {node.Id}"
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim header As String() = ReadTokens()
        Dim k As Integer = Integer.Parse(header(0))
        Dim q As Integer = Integer.Parse(header(1))
        Dim heaps(k - 1) As FibonacciHeap
        For i As Integer = 0 To k - 1
            heaps(i) = New FibonacciHeap
        Next
        Dim nodes As New List(Of Node)
        For i As Integer = 1 To q
            Dim tokens As String() = ReadTokens()
            Dim heap As FibonacciHeap = heaps(Integer.Parse(tokens(1)))
            Select Case tokens(0)
                Case "push"
                    nodes.Add(heap.Push(Long.Parse(tokens(2)), nodes.Count))
                Case "merge"
                    heap.Merge(heaps(Integer.Parse(tokens(2))))
                Case "decrease"
                    Dim node As Node = nodes(Integer.Parse(tokens(2)))
                    heap.DecreaseKey(node, Long.Parse(tokens(3)))
                Case "remove"
                    heap.Remove(nodes(Integer.Parse(tokens(2))))
                Case "pop"
                    Console.WriteLine(
                        If(heap.IsEmpty, "BRAK", FormatNode(heap.Pop())))
                Case "top"
                    Console.WriteLine(
                        If(heap.IsEmpty, "BRAK", FormatNode(heap.Top())))
            End Select
        Next
    End Sub
End Module

' Przechodzenie drzewa binarnego w głąb i poziomami.
' Wejście: n, a potem n węzłów: etykieta i numery dzieci (-1 to brak).
' Wyjście: preorder, inorder, postorder, kolejność poziomami i wysokość.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Class Node
    Public Label As String
    Public Left As Node
    Public Right As Node
End Class

Module BinaryTree
    Sub TraversePreorder(node As Node, visit As Action(Of String))
        If node IsNot Nothing Then
            visit(node.Label)
            TraversePreorder(node.Left, visit)
            TraversePreorder(node.Right, visit)
        End If
    End Sub

    Sub TraverseInorder(node As Node, visit As Action(Of String))
        If node IsNot Nothing Then
            TraverseInorder(node.Left, visit)
            visit(node.Label)
            TraverseInorder(node.Right, visit)
        End If
    End Sub

    Sub TraversePostorder(node As Node, visit As Action(Of String))
        If node IsNot Nothing Then
            TraversePostorder(node.Left, visit)
            TraversePostorder(node.Right, visit)
            visit(node.Label)
        End If
    End Sub

    Sub TraverseLevelOrder(root As Node, visit As Action(Of String))
        Dim queue As New Queue(Of Node)
        If root IsNot Nothing Then
            queue.Enqueue(root)
        End If
        While queue.Count > 0
            Dim node As Node = queue.Dequeue()
            visit(node.Label)
            If node.Left IsNot Nothing Then
                queue.Enqueue(node.Left)
            End If
            If node.Right IsNot Nothing Then
                queue.Enqueue(node.Right)
            End If
        End While
    End Sub

    ' Liczymy krawędzie: liść ma wysokość 0, a puste drzewo -1.
    Function GetHeight(node As Node) As Integer
        If node Is Nothing Then
            Return -1
        End If
        Return 1 + Math.Max(GetHeight(node.Left), GetHeight(node.Right))
    End Function
End Module

Module Program
    Delegate Sub Traversal(root As Node, visit As Action(Of String))

    Function ReadTree() As Node
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim nodes(n - 1) As Node
        For i As Integer = 0 To n - 1
            nodes(i) = New Node
        Next
        For Each node As Node In nodes
            node.Label = tokens.Dequeue()
            Dim leftIndex As Integer = Integer.Parse(tokens.Dequeue())
            Dim rightIndex As Integer = Integer.Parse(tokens.Dequeue())
            node.Left = nodes.ElementAtOrDefault(leftIndex)
            node.Right = nodes.ElementAtOrDefault(rightIndex)
        Next
        Return nodes.FirstOrDefault()
    End Function

    Sub PrintTraversal(traverse As Traversal, root As Node)
        Dim labels As New List(Of String)
        traverse(root, AddressOf labels.Add)
        Console.WriteLine(String.Join(" ", labels))
    End Sub

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim root As Node = ReadTree()
        PrintTraversal(AddressOf TraversePreorder, root)
        PrintTraversal(AddressOf TraverseInorder, root)
        PrintTraversal(AddressOf TraversePostorder, root)
        PrintTraversal(AddressOf TraverseLevelOrder, root)
        Console.WriteLine(GetHeight(root))
    End Sub
End Module

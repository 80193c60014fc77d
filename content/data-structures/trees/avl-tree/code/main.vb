' Drzewo AVL: zbiór liczb całkowitych równoważony rotacjami.
' Wejście: q, a potem q poleceń + x, - x albo ? x.
' Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

Class AvlTree
    Private Class Node
        Public Key As Long
        Public Height As Integer
        Public Left As Node
        Public Right As Node
    End Class

    Private root As Node

    Public Function Contains(key As Long) As Boolean
        Dim node As Node = root
        While node IsNot Nothing AndAlso node.Key <> key
            node = If(key < node.Key, node.Left, node.Right)
        End While
        Return node IsNot Nothing
    End Function

    Public Sub Insert(key As Long)
        InsertKey(root, key)
    End Sub

    Public Sub Remove(key As Long)
        RemoveKey(root, key)
    End Sub

    Public Function ListPreorder() As List(Of Long)
        Dim keys As New List(Of Long)
        CollectKeys(root, keys)
        Return keys
    End Function

    Private Shared Function GetHeight(node As Node) As Integer
        Return If(node Is Nothing, -1, node.Height)
    End Function

    Private Shared Function GetBalance(node As Node) As Integer
        Return GetHeight(node.Left) - GetHeight(node.Right)
    End Function

    Private Shared Sub UpdateHeight(node As Node)
        node.Height = 1 + Math.Max(GetHeight(node.Left), GetHeight(node.Right))
    End Sub

    ' Dzięki ByRef nowy korzeń poddrzewa od razu trafia do rodzica.
    Private Shared Sub RotateLeft(ByRef node As Node)
        Dim child As Node = node.Right
        node.Right = child.Left
        child.Left = node
        UpdateHeight(node)
        UpdateHeight(child)
        node = child
    End Sub

    Private Shared Sub RotateRight(ByRef node As Node)
        Dim child As Node = node.Left
        node.Left = child.Right
        child.Right = node
        UpdateHeight(node)
        UpdateHeight(child)
        node = child
    End Sub

    Private Shared Sub RebalanceNode(ByRef node As Node)
        Select Case GetBalance(node)
            Case Is > 1
                ' Nadmiar po wewnętrznej stronie wymaga rotacji podwójnej.
                If GetBalance(node.Left) < 0 Then
                    RotateLeft(node.Left)
                End If
                RotateRight(node)
            Case Is < -1
                If GetBalance(node.Right) > 0 Then
                    RotateRight(node.Right)
                End If
                RotateLeft(node)
            Case Else
                UpdateHeight(node)
        End Select
    End Sub

    Private Shared Sub InsertKey(ByRef node As Node, key As Long)
        If node Is Nothing Then
            node = New Node With {.Key = key}
        ElseIf key < node.Key Then
            InsertKey(node.Left, key)
        ElseIf key > node.Key Then
            InsertKey(node.Right, key)
        End If
        RebalanceNode(node)
    End Sub

    Private Shared Sub RemoveKey(ByRef node As Node, key As Long)
        If node Is Nothing Then
            Return
        End If
        If key < node.Key Then
            RemoveKey(node.Left, key)
        ElseIf key > node.Key Then
            RemoveKey(node.Right, key)
        ElseIf node.Left IsNot Nothing AndAlso node.Right IsNot Nothing Then
            ' Klucz zastępujemy następnikiem, który nie ma lewego dziecka.
            Dim successor As Node = node.Right
            While successor.Left IsNot Nothing
                successor = successor.Left
            End While
            node.Key = successor.Key
            RemoveKey(node.Right, node.Key)
        Else
            node = If(node.Left, node.Right)
            Return
        End If
        RebalanceNode(node)
    End Sub

    Private Shared Sub CollectKeys(node As Node, keys As List(Of Long))
        If node IsNot Nothing Then
            keys.Add(node.Key)
            CollectKeys(node.Left, keys)
            CollectKeys(node.Right, keys)
        End If
    End Sub
End Class

Module Program
    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim q As Integer = Integer.Parse(tokens.Dequeue())
        Dim tree As New AvlTree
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
        Console.WriteLine(String.Join(" ", tree.ListPreorder()))
    End Sub
End Module

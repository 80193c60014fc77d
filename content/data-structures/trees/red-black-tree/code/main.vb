' Drzewo czerwono-czarne: uporządkowany zbiór liczb całkowitych.
' Wejście: q, a potem q poleceń + x, - x albo ? x.
' Wyjście: TAK lub NIE dla pytań, potem klucze w preorder (czerwone z *).
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Class RedBlackTree
    Public Structure Entry
        Public Key As Long
        Public Red As Boolean
    End Structure

    Private Class Node
        Public Key As Long
        Public Red As Boolean = True
        Public Parent As Node
        Public Left As Node
        Public Right As Node

        Public Function IsLeftChild() As Boolean
            Return Me Is Parent.Left
        End Function

        Public Function GetSibling() As Node
            Return If(IsLeftChild(), Parent.Right, Parent.Left)
        End Function
    End Class

    Private root As Node

    Public Function Contains(key As Long) As Boolean
        Return FindNode(key) IsNot Nothing
    End Function

    Public Sub Insert(key As Long)
        Dim parent As Node = Nothing
        Dim node As Node = root
        While node IsNot Nothing
            If key = node.Key Then
                Return
            End If
            parent = node
            node = If(key < node.Key, node.Left, node.Right)
        End While
        Dim leaf As New Node With {.Key = key, .Parent = parent}
        If parent Is Nothing Then
            root = leaf
        ElseIf key < parent.Key Then
            parent.Left = leaf
        Else
            parent.Right = leaf
        End If
        FixInsertion(leaf)
    End Sub

    Public Sub Remove(key As Long)
        Dim node As Node = FindNode(key)
        If node Is Nothing Then
            Return
        End If
        If node.Left IsNot Nothing AndAlso node.Right IsNot Nothing Then
            Dim successor = node.Right
            While successor.Left IsNot Nothing
                successor = successor.Left
            End While
            node.Key = successor.Key
            node = successor
        End If
        Dim child = If(node.Left, node.Right)
        If child IsNot Nothing Then
            child.Red = False
        Else
            ' Liść odcinamy po naprawie, aby mogła znaleźć jego brata.
            FixRemoval(node)
        End If
        ReplaceNode(node, child)
    End Sub

    Public Function ListPreorder() As List(Of Entry)
        Dim entries As New List(Of Entry)
        CollectEntries(root, entries)
        Return entries
    End Function

    Private Shared Function IsRed(node As Node) As Boolean
        Return node IsNot Nothing AndAlso node.Red
    End Function

    Private Function FindNode(key As Long) As Node
        Dim node As Node = root
        While node IsNot Nothing AndAlso node.Key <> key
            node = If(key < node.Key, node.Left, node.Right)
        End While
        Return node
    End Function

    Private Sub ReplaceNode(node As Node, replacement As Node)
        If node.Parent Is Nothing Then
            root = replacement
        ElseIf node.IsLeftChild() Then
            node.Parent.Left = replacement
        Else
            node.Parent.Right = replacement
        End If
        If replacement IsNot Nothing Then
            replacement.Parent = node.Parent
        End If
    End Sub

    ' Rotacja, po której węzeł zajmuje miejsce rodzica.
    Private Sub RotateUp(node As Node)
        Dim parent = node.Parent
        If node.IsLeftChild() Then
            ReplaceNode(node, node.Right)
            node.Right = parent
        Else
            ReplaceNode(node, node.Left)
            node.Left = parent
        End If
        ReplaceNode(parent, node)
        parent.Parent = node
    End Sub

    Private Sub FixInsertion(node As Node)
        While IsRed(node.Parent)
            Dim parent = node.Parent
            Dim grandparent = parent.Parent
            Dim uncle = parent.GetSibling()
            If IsRed(uncle) Then
                ' W1: konflikt może się powtórzyć dwa poziomy wyżej.
                parent.Red = False
                uncle.Red = False
                grandparent.Red = True
                node = grandparent
            ElseIf node.IsLeftChild() <> parent.IsLeftChild() Then
                ' W2: prostujemy zygzak.
                RotateUp(node)
                node = parent
            Else
                ' W3: czarny rodzic zajmuje miejsce dziadka.
                parent.Red = False
                grandparent.Red = True
                RotateUp(parent)
            End If
        End While
        root.Red = False
    End Sub

    ' Uzupełnia niedobór czerni na ścieżkach przez node.
    Private Sub FixRemoval(node As Node)
        While node.Parent IsNot Nothing AndAlso Not node.Red
            Dim parent = node.Parent
            Dim sibling = node.GetSibling()
            Dim near = If(node.IsLeftChild(), sibling.Left, sibling.Right)
            Dim far = If(node.IsLeftChild(), sibling.Right, sibling.Left)
            If sibling.Red Then
                ' U1: nowy brat będzie czarny.
                sibling.Red = False
                parent.Red = True
                RotateUp(sibling)
            ElseIf Not IsRed(near) AndAlso Not IsRed(far) Then
                ' U2: niedobór przechodzi na rodzica.
                sibling.Red = True
                node = parent
            ElseIf Not IsRed(far) Then
                ' U3: sprowadzamy układ do U4.
                near.Red = False
                sibling.Red = True
                RotateUp(near)
            Else
                ' U4: nad node przybywa czarny węzeł.
                sibling.Red = parent.Red
                parent.Red = False
                far.Red = False
                RotateUp(sibling)
                Return
            End If
        End While
        node.Red = False
    End Sub

    Private Shared Sub CollectEntries(node As Node, entries As List(Of Entry))
        If node IsNot Nothing Then
            entries.Add(New Entry With {.Key = node.Key, .Red = node.Red})
            CollectEntries(node.Left, entries)
            CollectEntries(node.Right, entries)
        End If
    End Sub
End Class

Module Program
    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim q As Integer = Integer.Parse(tokens.Dequeue())
        Dim tree As New RedBlackTree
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
        Dim labels = tree.ListPreorder().Select(
            Function(entry) entry.Key.ToString() & If(entry.Red, "*", ""))
        Console.WriteLine(String.Join(" ", labels))
    End Sub
End Module

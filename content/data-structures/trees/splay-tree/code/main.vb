' Drzewo splay: zbiór, który każdy użyty klucz wynosi do korzenia.
' Wejście: q, a potem q poleceń + x, - x albo ? x.
' Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

Class SplayTree
    Private Class Node
        Public Key As Long
        Public Parent As Node
        Public Left As Node
        Public Right As Node

        Public Function IsLeftChild() As Boolean
            Return Me Is Parent.Left
        End Function
    End Class

    Private root As Node

    ' Przebudowuje drzewo także wtedy, gdy klucza nie ma.
    Public Function Contains(key As Long) As Boolean
        If root Is Nothing Then
            Return False
        End If
        SplayNode(FindLastVisited(key))
        Return root.Key = key
    End Function

    Public Sub Insert(key As Long)
        If root Is Nothing Then
            root = New Node With {.Key = key}
            Return
        End If
        Dim node As Node = FindLastVisited(key)
        If key < node.Key Then
            node.Left = New Node With {.Key = key, .Parent = node}
            node = node.Left
        ElseIf key > node.Key Then
            node.Right = New Node With {.Key = key, .Parent = node}
            node = node.Right
        End If
        SplayNode(node)
    End Sub

    Public Sub Remove(key As Long)
        If Not Contains(key) Then
            Return
        End If
        ' Wyszukiwanie wyniosło usuwany klucz do korzenia.
        Dim right = root.Right
        If root.Left Is Nothing Then
            ReplaceNode(root, right)
            Return
        End If
        ReplaceNode(root, root.Left)
        ' Szukanie usuniętego klucza kończy się w maksimum lewego drzewa.
        SplayNode(FindLastVisited(key))
        root.Right = right
        If right IsNot Nothing Then
            right.Parent = root
        End If
    End Sub

    ' Używa stosu, bo drzewo może być za wysokie na rekurencję.
    Public Function ListPreorder() As List(Of Long)
        Dim keys As New List(Of Long)
        Dim stack As New Stack(Of Node)
        stack.Push(root)
        While stack.Count > 0
            Dim node As Node = stack.Pop()
            If node IsNot Nothing Then
                keys.Add(node.Key)
                stack.Push(node.Right)
                stack.Push(node.Left)
            End If
        End While
        Return keys
    End Function

    ' Drzewo nie może być puste.
    Private Function FindLastVisited(key As Long) As Node
        Dim node As Node = root
        While key <> node.Key
            Dim child = If(key < node.Key, node.Left, node.Right)
            If child Is Nothing Then
                Exit While
            End If
            node = child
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

    Private Sub SplayNode(node As Node)
        Do Until node Is root
            Dim parent = node.Parent
            If parent IsNot root Then
                ' Zig-zig zaczyna od rodzica: to skraca ścieżkę o połowę.
                Dim isZigZig = (node.IsLeftChild() = parent.IsLeftChild())
                RotateUp(If(isZigZig, parent, node))
            End If
            RotateUp(node)
        Loop
    End Sub
End Class

Module Program
    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim q As Integer = Integer.Parse(tokens.Dequeue())
        Dim tree As New SplayTree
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

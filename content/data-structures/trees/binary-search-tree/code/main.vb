' Binarne drzewo poszukiwań: uporządkowany zbiór liczb całkowitych.
' Wejście: q, a potem q poleceń + x, - x, ? x, > x albo < x.
' Wyjście: odpowiedź na każde pytanie, na końcu klucze w preorder.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

Class BinarySearchTree
    Private Class Node
        Public Key As Long
        Public Left As Node
        Public Right As Node
    End Class

    Private root As Node

    Public Function Contains(key As Long) As Boolean
        Return FindPosition(key).Node IsNot Nothing
    End Function

    Public Sub Insert(key As Long)
        Dim position As (Parent As Node, Node As Node) = FindPosition(key)
        If position.Node Is Nothing Then
            SetLink(position.Parent, key, New Node With {.Key = key})
        End If
    End Sub

    Public Sub Remove(key As Long)
        Dim position As (Parent As Node, Node As Node) = FindPosition(key)
        Dim node As Node = position.Node
        If node Is Nothing Then
            Return
        End If
        If node.Left Is Nothing OrElse node.Right Is Nothing Then
            SetLink(position.Parent, key, If(node.Left, node.Right))
            Return
        End If
        ' Wytniemy węzeł następnika, bo ten nie ma lewego dziecka.
        Dim parent As Node = node
        Dim successor As Node = node.Right
        While successor.Left IsNot Nothing
            parent = successor
            successor = successor.Left
        End While
        SetLink(parent, successor.Key, successor.Right)
        node.Key = successor.Key
    End Sub

    Public Function FindSuccessor(key As Long) As Long?
        Dim candidate As Long? = Nothing
        Dim node As Node = root
        While node IsNot Nothing
            If node.Key > key Then
                candidate = node.Key
                node = node.Left
            Else
                node = node.Right
            End If
        End While
        Return candidate
    End Function

    Public Function FindPredecessor(key As Long) As Long?
        Dim candidate As Long? = Nothing
        Dim node As Node = root
        While node IsNot Nothing
            If node.Key < key Then
                candidate = node.Key
                node = node.Right
            Else
                node = node.Left
            End If
        End While
        Return candidate
    End Function

    ' Drzewo bywa ścieżką, więc zamiast rekurencji używamy stosu.
    Public Iterator Function ListPreorder() As IEnumerable(Of Long)
        Dim stack As New Stack(Of Node)
        stack.Push(root)
        While stack.Count > 0
            Dim node As Node = stack.Pop()
            If node IsNot Nothing Then
                Yield node.Key
                stack.Push(node.Right)
                stack.Push(node.Left)
            End If
        End While
    End Function

    ' Zwraca rodzica i węzeł, na których kończy się szukanie klucza.
    Private Function FindPosition(key As Long) As (Parent As Node, Node As Node)
        Dim parent As Node = Nothing
        Dim node As Node = root
        While node IsNot Nothing AndAlso node.Key <> key
            parent = node
            node = If(key < node.Key, node.Left, node.Right)
        End While
        Return (parent, node)
    End Function

    ' Podpina dziecko po tej stronie rodzica, po której leży klucz.
    Private Sub SetLink(parent As Node, key As Long, child As Node)
        If parent Is Nothing Then
            root = child
        ElseIf key < parent.Key Then
            parent.Left = child
        Else
            parent.Right = child
        End If
    End Sub
End Class

Module Program
    Function FormatKey(key As Long?) As String
        Return If(key?.ToString(), "BRAK")
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim q As Integer = Integer.Parse(tokens.Dequeue())
        Dim tree As New BinarySearchTree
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
                Case ">"
                    Console.WriteLine(FormatKey(tree.FindSuccessor(key)))
                Case "<"
                    Console.WriteLine(FormatKey(tree.FindPredecessor(key)))
            End Select
        Next
        Console.WriteLine(String.Join(" ", tree.ListPreorder()))
    End Sub
End Module

' Drzewiec: drzewo poszukiwań, które jest kopcem losowych priorytetów.
' Wejście: q, a potem q poleceń + x, - x albo ? x.
' Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

Class Treap
    Private Const Multiplier As Long = 48271
    Private Const Modulus As Long = 2147483647

    Private Class Node
        Public Key As Long
        Public Priority As Long
        Public Left As Node
        Public Right As Node
    End Class

    Private root As Node
    Private randomState As Long

    ' Ziarno musi być liczbą od 1 do Modulus - 1.
    Public Sub New(seed As Long)
        randomState = seed
    End Sub

    Public Function Contains(key As Long) As Boolean
        Dim node As Node = root
        While node IsNot Nothing AndAlso node.Key <> key
            node = If(key < node.Key, node.Left, node.Right)
        End While
        Return node IsNot Nothing
    End Function

    Public Sub Insert(key As Long)
        If Contains(key) Then
            Return
        End If
        Dim parts = SplitTree(root, key)
        Dim node As New Node With {.Key = key, .Priority = GeneratePriority()}
        root = MergeTrees(MergeTrees(parts.Left, node), parts.Right)
    End Sub

    Public Sub Remove(key As Long)
        RemoveKey(root, key)
    End Sub

    Public Function ListPreorder() As List(Of Long)
        Dim keys As New List(Of Long)
        CollectKeys(root, keys)
        Return keys
    End Function

    Private Function GeneratePriority() As Long
        randomState = randomState * Multiplier Mod Modulus
        Return randomState
    End Function

    ' Zwraca drzewo kluczy mniejszych od key i drzewo pozostałych.
    Private Shared Function SplitTree(
        node As Node, key As Long
    ) As (Left As Node, Right As Node)
        If node Is Nothing Then
            Return (Nothing, Nothing)
        ElseIf node.Key < key Then
            Dim parts = SplitTree(node.Right, key)
            node.Right = parts.Left
            Return (node, parts.Right)
        Else
            Dim parts = SplitTree(node.Left, key)
            node.Left = parts.Right
            Return (parts.Left, node)
        End If
    End Function

    ' Każdy klucz z left musi być mniejszy od każdego klucza z right.
    Private Shared Function MergeTrees(left As Node, right As Node) As Node
        If left Is Nothing OrElse right Is Nothing Then
            Return If(left, right)
        End If
        If left.Priority > right.Priority Then
            left.Right = MergeTrees(left.Right, right)
            Return left
        End If
        right.Left = MergeTrees(left, right.Left)
        Return right
    End Function

    Private Shared Sub RemoveKey(ByRef node As Node, key As Long)
        If node Is Nothing Then
            Return
        End If
        If key < node.Key Then
            RemoveKey(node.Left, key)
        ElseIf key > node.Key Then
            RemoveKey(node.Right, key)
        Else
            node = MergeTrees(node.Left, node.Right)
        End If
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
        Dim treap As New Treap(seed:=123456789)
        For i As Integer = 1 To q
            Dim command As String = tokens.Dequeue()
            Dim key As Long = Long.Parse(tokens.Dequeue())
            Select Case command
                Case "+"
                    treap.Insert(key)
                Case "-"
                    treap.Remove(key)
                Case "?"
                    Console.WriteLine(If(treap.Contains(key), "TAK", "NIE"))
            End Select
        Next
        Console.WriteLine(String.Join(" ", treap.ListPreorder()))
    End Sub
End Module

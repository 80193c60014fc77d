' Drzewo statystyk pozycyjnych, równoważone według rozmiarów poddrzew.
' Wejście: q, a potem q poleceń: insert x, remove x, select k lub rank x.
' Wyjście: klucz o indeksie k (lub BRAK); liczba kluczy mniejszych od x.
Option Strict On

Imports System

Class OrderStatisticTree
    ' Dla tych stałych jedna rotacja, zwykła lub podwójna, naprawia węzeł.
    Private Const MaxWeightRatio As Integer = 3
    Private Const DoubleRotationRatio As Integer = 2

    Private Class Node
        Public Key As Long
        Public Size As Integer = 1
        Public Left As Node
        Public Right As Node
    End Class

    Private _root As Node

    Public Sub Insert(key As Long)
        InsertKey(_root, key)
    End Sub

    ' Usuwa jedno wystąpienie klucza, jeśli istnieje.
    Public Sub Remove(key As Long)
        RemoveKey(_root, key)
    End Sub

    ' Najmniejszy klucz ma indeks 0.
    Public Function SelectKey(index As Long) As Long?
        Dim node As Node = _root
        While node IsNot Nothing
            Dim leftSize As Integer = GetSize(node.Left)
            If index = leftSize Then
                Return node.Key
            ElseIf index < leftSize Then
                node = node.Left
            Else
                index -= leftSize + 1
                node = node.Right
            End If
        End While
        Return Nothing
    End Function

    ' Zwraca liczbę kluczy mniejszych od key.
    Public Function GetRank(key As Long) As Integer
        Dim rank As Integer = 0
        Dim node As Node = _root
        While node IsNot Nothing
            If key <= node.Key Then
                node = node.Left
            Else
                rank += GetSize(node.Left) + 1
                node = node.Right
            End If
        End While
        Return rank
    End Function

    Private Shared Function GetSize(node As Node) As Integer
        Return If(node Is Nothing, 0, node.Size)
    End Function

    Private Shared Function GetWeight(node As Node) As Integer
        Return GetSize(node) + 1
    End Function

    Private Shared Sub UpdateSize(node As Node)
        node.Size = GetSize(node.Left) + 1 + GetSize(node.Right)
    End Sub

    Private Shared Sub RotateLeft(ByRef node As Node)
        Dim child As Node = node.Right
        node.Right = child.Left
        child.Left = node
        ' Rozmiar child zależy od rozmiaru node, stąd ta kolejność.
        UpdateSize(node)
        UpdateSize(child)
        node = child
    End Sub

    Private Shared Sub RotateRight(ByRef node As Node)
        Dim child As Node = node.Left
        node.Left = child.Right
        child.Right = node
        UpdateSize(node)
        UpdateSize(child)
        node = child
    End Sub

    Private Shared Function NeedsDoubleRotation(
        inner As Node, outer As Node
    ) As Boolean
        Return GetWeight(inner) >= DoubleRotationRatio * GetWeight(outer)
    End Function

    Private Shared Sub RebalanceNode(ByRef node As Node)
        Dim leftWeight As Integer = GetWeight(node.Left)
        Dim rightWeight As Integer = GetWeight(node.Right)
        If leftWeight > MaxWeightRatio * rightWeight Then
            If NeedsDoubleRotation(node.Left.Right, node.Left.Left) Then
                RotateLeft(node.Left)
            End If
            RotateRight(node)
        ElseIf rightWeight > MaxWeightRatio * leftWeight Then
            If NeedsDoubleRotation(node.Right.Left, node.Right.Right) Then
                RotateRight(node.Right)
            End If
            RotateLeft(node)
        Else
            UpdateSize(node)
        End If
    End Sub

    Private Shared Sub InsertKey(ByRef node As Node, key As Long)
        If node Is Nothing Then
            node = New Node With {.Key = key}
        ElseIf key < node.Key Then
            InsertKey(node.Left, key)
        Else
            InsertKey(node.Right, key)
        End If
        RebalanceNode(node)
    End Sub

    ' Zwraca usunięty klucz.
    Private Shared Function RemoveMinimum(ByRef node As Node) As Long
        Dim minimum As Long
        If node.Left Is Nothing Then
            minimum = node.Key
            node = node.Right
        Else
            minimum = RemoveMinimum(node.Left)
            RebalanceNode(node)
        End If
        Return minimum
    End Function

    Private Shared Sub RemoveKey(ByRef node As Node, key As Long)
        If node Is Nothing Then
            Return
        End If
        If key < node.Key Then
            RemoveKey(node.Left, key)
        ElseIf key > node.Key Then
            RemoveKey(node.Right, key)
        ElseIf node.Right Is Nothing Then
            node = node.Left
            Return
        Else
            ' Miejsce usuwanego klucza zajmuje jego następnik.
            node.Key = RemoveMinimum(node.Right)
        End If
        RebalanceNode(node)
    End Sub
End Class

Module Program
    Sub Main()
        Dim q As Integer = Integer.Parse(Console.ReadLine())
        Dim tree As New OrderStatisticTree
        For i As Integer = 1 To q
            Dim tokens As String() = Console.ReadLine().Split()
            Dim value As Long = Long.Parse(tokens(1))
            Select Case tokens(0)
                Case "insert"
                    tree.Insert(value)
                Case "remove"
                    tree.Remove(value)
                Case "rank"
                    Console.WriteLine(tree.GetRank(value))
                Case "select"
                    Dim key As Long? = tree.SelectKey(value)
                    Console.WriteLine(If(key?.ToString(), "BRAK"))
            End Select
        Next
    End Sub
End Module

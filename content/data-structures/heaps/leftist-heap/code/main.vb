' Kopiec lewicowy: kolejka priorytetowa ze scalaniem w czasie O(log n).
' Wejście: k, q, a potem q poleceń: push, push_all, pop, top, merge.
' Wyjście: minimum kopca albo BRAK dla każdego pop i top.
Option Strict On

Imports System
Imports System.Globalization

Class LeftistHeap(Of T As IComparable(Of T))
    Private Class Node
        Public Key As T
        Public Rank As Integer = 1 ' Liczba węzłów na prawej ścieżce.
        Public Left As Node
        Public Right As Node
    End Class

    Private root As Node

    Public ReadOnly Property IsEmpty As Boolean
        Get
            Return root Is Nothing
        End Get
    End Property

    Public Function Top() As T
        If IsEmpty Then
            Throw New InvalidOperationException("heap is empty")
        End If
        Return root.Key
    End Function

    Public Sub Push(key As T)
        root = MergeTrees(root, New Node With {.Key = key})
    End Sub

    Public Sub PushAll(keys As T())
        root = MergeTrees(root, BuildTree(keys, 0, keys.Length))
    End Sub

    Public Function Pop() As T
        Dim minimum As T = Top()
        root = MergeTrees(root.Left, root.Right)
        Return minimum
    End Function

    ' Przejmuje węzły drugiego kopca i zostawia go pustym.
    Public Sub Merge(other As LeftistHeap(Of T))
        If other IsNot Me Then
            root = MergeTrees(root, other.root)
            other.root = Nothing
        End If
    End Sub

    ' Buduje kopiec z kluczy o indeksach [start, finish) w czasie liniowym.
    Private Shared Function BuildTree(
        keys As T(), start As Integer, finish As Integer) As Node

        If start = finish Then
            Return Nothing
        End If
        If finish - start = 1 Then
            Return New Node With {.Key = keys(start)}
        End If
        Dim middle As Integer = (start + finish) \ 2
        Return MergeTrees(
            BuildTree(keys, start, middle), BuildTree(keys, middle, finish))
    End Function

    Private Shared Function GetRank(node As Node) As Integer
        Return If(node Is Nothing, 0, node.Rank)
    End Function

    Private Shared Function MergeTrees(a As Node, b As Node) As Node
        If a Is Nothing OrElse b Is Nothing Then
            Return If(a, b)
        End If
        If b.Key.CompareTo(a.Key) < 0 Then
            Return MergeTrees(b, a)
        End If
        a.Right = MergeTrees(a.Right, b)
        ' Krótsza droga do wolnego miejsca musi prowadzić w prawo.
        If GetRank(a.Left) < GetRank(a.Right) Then
            Dim child As Node = a.Left
            a.Left = a.Right
            a.Right = child
        End If
        a.Rank = GetRank(a.Right) + 1
        Return a
    End Function
End Class

Module Program
    Function ReadTokens() As String()
        Return Console.ReadLine().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim header As String() = ReadTokens()
        Dim k As Integer = Integer.Parse(header(0))
        Dim q As Integer = Integer.Parse(header(1))
        Dim heaps(k - 1) As LeftistHeap(Of Long)
        For i As Integer = 0 To k - 1
            heaps(i) = New LeftistHeap(Of Long)
        Next
        For i As Integer = 1 To q
            Dim tokens As String() = ReadTokens()
            Dim command As String = tokens(0)
            Dim heap As LeftistHeap(Of Long) = heaps(Integer.Parse(tokens(1)))
            If command = "push" Then
                heap.Push(Long.Parse(tokens(2)))
            ElseIf command = "push_all" Then
                Dim keys(Integer.Parse(tokens(2)) - 1) As Long
                For j As Integer = 0 To keys.Length - 1
                    keys(j) = Long.Parse(tokens(3 + j))
                Next
                heap.PushAll(keys)
            ElseIf command = "merge" Then
                heap.Merge(heaps(Integer.Parse(tokens(2))))
            ElseIf heap.IsEmpty Then
                Console.WriteLine("BRAK")
            Else
                Console.WriteLine(If(command = "pop", heap.Pop(), heap.Top()))
            End If
        Next
    End Sub
End Module

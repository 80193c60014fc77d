' Lista dwukierunkowa, cykliczna, z wartownikiem.
' Wejście: n i q, a potem q poleceń wstawiania i usuwania numerów od 1 do n.
' Wyjście: usunięte numery (lub BRAK), potem lista od przodu i od tyłu.
Option Strict On

Imports System
Imports System.Collections.Generic

Class Node(Of T)
    Public Property Value As T
    ' Samotny węzeł, taki jak wartownik pustej listy, wskazuje na siebie.
    Public Property PreviousNode As Node(Of T) = Me
    Public Property NextNode As Node(Of T) = Me
End Class

Class DoublyLinkedList(Of T)
    Private ReadOnly _sentinel As New Node(Of T)

    Public Function IsEmpty() As Boolean
        Return _sentinel.NextNode Is _sentinel
    End Function

    Public Function GetFirst() As Node(Of T)
        Return If(IsEmpty(), Nothing, _sentinel.NextNode)
    End Function

    Public Function GetLast() As Node(Of T)
        Return If(IsEmpty(), Nothing, _sentinel.PreviousNode)
    End Function

    Public Function InsertAfter(node As Node(Of T), value As T) As Node(Of T)
        Dim inserted As New Node(Of T) With {.Value = value}
        inserted.PreviousNode = node
        inserted.NextNode = node.NextNode
        inserted.PreviousNode.NextNode = inserted
        inserted.NextNode.PreviousNode = inserted
        Return inserted
    End Function

    Public Function InsertBefore(node As Node(Of T), value As T) As Node(Of T)
        Return InsertAfter(node.PreviousNode, value)
    End Function

    Public Function PushFront(value As T) As Node(Of T)
        Return InsertAfter(_sentinel, value)
    End Function

    Public Function PushBack(value As T) As Node(Of T)
        Return InsertBefore(_sentinel, value)
    End Function

    ' Węzeł musi należeć do listy.
    Public Function Remove(node As Node(Of T)) As T
        node.PreviousNode.NextNode = node.NextNode
        node.NextNode.PreviousNode = node.PreviousNode
        Return node.Value
    End Function

    ' Zwraca pierwszy węzeł o podanej wartości albo Nothing.
    Public Function Find(value As T) As Node(Of T)
        Dim node As Node(Of T) = _sentinel.NextNode
        While node IsNot _sentinel AndAlso Not Equals(node.Value, value)
            node = node.NextNode
        End While
        Return If(node Is _sentinel, Nothing, node)
    End Function

    Public Iterator Function GetValues() As IEnumerable(Of T)
        Dim node As Node(Of T) = _sentinel.NextNode
        While node IsNot _sentinel
            Yield node.Value
            node = node.NextNode
        End While
    End Function

    Public Iterator Function GetReversedValues() As IEnumerable(Of T)
        Dim node As Node(Of T) = _sentinel.PreviousNode
        While node IsNot _sentinel
            Yield node.Value
            node = node.PreviousNode
        End While
    End Function
End Class

Module Program
    ReadOnly Tracks As New DoublyLinkedList(Of Integer)
    ' Nodes(x) to węzeł z numerem x, więc nie trzeba go szukać.
    ReadOnly Nodes As New Dictionary(Of Integer, Node(Of Integer))

    Sub RunInsertion(tokens As String())
        Dim x As Integer = Integer.Parse(tokens(tokens.Length - 1))
        Select Case tokens(0)
            Case "push_front"
                Nodes(x) = Tracks.PushFront(x)
            Case "push_back"
                Nodes(x) = Tracks.PushBack(x)
            Case "insert_after"
                Dim y As Integer = Integer.Parse(tokens(1))
                Nodes(x) = Tracks.InsertAfter(Nodes(y), x)
            Case "insert_before"
                Dim y As Integer = Integer.Parse(tokens(1))
                Nodes(x) = Tracks.InsertBefore(Nodes(y), x)
        End Select
    End Sub

    Sub RunRemoval(node As Node(Of Integer))
        If node Is Nothing Then
            Console.WriteLine("BRAK")
        Else
            Nodes.Remove(node.Value)
            Console.WriteLine(Tracks.Remove(node))
        End If
    End Sub

    Sub Main()
        Dim header As String() = Console.ReadLine().Split()
        Dim commandCount As Integer = Integer.Parse(header(1))
        For i As Integer = 1 To commandCount
            Dim tokens As String() = Console.ReadLine().Trim().Split()
            Select Case tokens(0)
                Case "find"
                    Dim x As Integer = Integer.Parse(tokens(1))
                    Dim isFound As Boolean = Tracks.Find(x) IsNot Nothing
                    Console.WriteLine(If(isFound, "TAK", "NIE"))
                Case "remove"
                    Dim x As Integer = Integer.Parse(tokens(1))
                    RunRemoval(Nodes.GetValueOrDefault(x))
                Case "pop_front"
                    RunRemoval(Tracks.GetFirst())
                Case "pop_back"
                    RunRemoval(Tracks.GetLast())
                Case Else
                    RunInsertion(tokens)
            End Select
        Next
        Console.WriteLine(String.Join(" ", Tracks.GetValues()))
        Console.WriteLine(String.Join(" ", Tracks.GetReversedValues()))
    End Sub
End Module

' Lista jednokierunkowa ze wskaźnikami na głowę i ogon.
' Wejście: q, a potem q poleceń, każde w osobnym wierszu.
' Wyjście: odpowiedzi na polecenia, a na końcu lista od głowy do ogona.
Option Strict On

Imports System
Imports System.Collections.Generic

Class SinglyLinkedList(Of T)
    Public Class Node
        Public Property Value As T
        Public Property NextNode As Node
    End Class

    Private _head As Node
    Private _tail As Node

    Public Function IsEmpty() As Boolean
        Return _head Is Nothing
    End Function

    Public Sub PushFront(value As T)
        _head = New Node With {.Value = value, .NextNode = _head}
        If _tail Is Nothing Then
            _tail = _head
        End If
    End Sub

    Public Sub PushBack(value As T)
        If _tail Is Nothing Then
            PushFront(value)
        Else
            InsertAfter(_tail, value)
        End If
    End Sub

    Public Sub InsertAfter(previous As Node, value As T)
        Dim node As New Node With {.Value = value}
        node.NextNode = previous.NextNode
        previous.NextNode = node
        If _tail Is previous Then
            _tail = node
        End If
    End Sub

    ' Zwraca pierwszy węzeł o podanej wartości albo Nothing.
    Public Function Find(value As T) As Node
        Dim node As Node = _head
        While node IsNot Nothing AndAlso Not Equals(node.Value, value)
            node = node.NextNode
        End While
        Return node
    End Function

    Public Function PopFront() As T
        If IsEmpty() Then
            Throw New InvalidOperationException("list is empty")
        End If
        Dim value As T = _head.Value
        UnlinkNode(Nothing, _head)
        Return value
    End Function

    Public Function Remove(value As T) As Boolean
        Dim previous As Node = Nothing
        Dim node As Node = _head
        While node IsNot Nothing
            If Equals(node.Value, value) Then
                UnlinkNode(previous, node)
                Return True
            End If
            previous = node
            node = node.NextNode
        End While
        Return False
    End Function

    Public Sub Reverse()
        ' Od previous zaczyna się część odwrócona, a od node nietknięta.
        Dim previous As Node = Nothing
        Dim node As Node = _head
        While node IsNot Nothing
            Dim nextNode As Node = node.NextNode
            node.NextNode = previous
            previous = node
            node = nextNode
        End While
        _tail = _head
        _head = previous
    End Sub

    Public Iterator Function GetValues() As IEnumerable(Of T)
        Dim node As Node = _head
        While node IsNot Nothing
            Yield node.Value
            node = node.NextNode
        End While
    End Function

    ' Głowa nie ma poprzednika, więc dla niej previous to Nothing.
    Private Sub UnlinkNode(previous As Node, node As Node)
        If previous Is Nothing Then
            _head = node.NextNode
        Else
            previous.NextNode = node.NextNode
        End If
        If _tail Is node Then
            _tail = previous
        End If
    End Sub
End Class

Module Program
    Sub RunCommand(list As SinglyLinkedList(Of Long), tokens As String())
        Dim value As Long = If(tokens.Length > 1, Long.Parse(tokens(1)), 0)
        Select Case tokens(0)
            Case "push_front"
                list.PushFront(value)
            Case "push_back"
                list.PushBack(value)
            Case "insert_after"
                Dim node As SinglyLinkedList(Of Long).Node = list.Find(value)
                If node Is Nothing Then
                    Console.WriteLine("BRAK")
                Else
                    list.InsertAfter(node, Long.Parse(tokens(2)))
                End If
            Case "pop_front"
                If list.IsEmpty() Then
                    Console.WriteLine("BRAK")
                Else
                    Console.WriteLine(list.PopFront())
                End If
            Case "remove"
                If Not list.Remove(value) Then
                    Console.WriteLine("BRAK")
                End If
            Case "find"
                Console.WriteLine(If(list.Find(value) Is Nothing, "NIE", "TAK"))
            Case "reverse"
                list.Reverse()
        End Select
    End Sub

    Sub Main()
        Dim list As New SinglyLinkedList(Of Long)
        Dim commandCount As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To commandCount
            RunCommand(list, Console.ReadLine().Trim().Split())
        Next
        Console.WriteLine(String.Join(" ", list.GetValues()))
    End Sub
End Module

' Kolejka w buforze cyklicznym o stałej pojemności c.
' Wejście: c i q, a potem q poleceń: enqueue x, dequeue, front lub size.
' Wyjście: odpowiedzi; NIE przy pełnej kolejce, BRAK przy pustej.
Option Strict On

Imports System

Class CircularQueue(Of T)
    ' Kolejka zaczyna się w _head, a za ostatnią komórką wraca do pierwszej.
    Private ReadOnly _items As T()
    Private _head As Integer
    Private _size As Integer

    Public Sub New(capacity As Integer)
        _items = New T(capacity - 1) {}
    End Sub

    Public ReadOnly Property Size As Integer
        Get
            Return _size
        End Get
    End Property

    ' Zwraca False, gdy kolejka jest pełna.
    Public Function Enqueue(value As T) As Boolean
        If _size = _items.Length Then
            Return False
        End If
        _items((_head + _size) Mod _items.Length) = value
        _size += 1
        Return True
    End Function

    Public Function Front() As T
        If _size = 0 Then
            Throw New InvalidOperationException("queue is empty")
        End If
        Return _items(_head)
    End Function

    Public Function Dequeue() As T
        Dim value As T = Front()
        ' Bufor nie powinien trzymać w pamięci wydanego obiektu.
        _items(_head) = Nothing
        _head = (_head + 1) Mod _items.Length
        _size -= 1
        Return value
    End Function
End Class

Module Program
    Sub Main()
        Dim header As String() = Console.ReadLine().Split()
        Dim queue As New CircularQueue(Of Long)(Integer.Parse(header(0)))
        Dim commandCount As Integer = Integer.Parse(header(1))
        For i As Integer = 1 To commandCount
            Dim tokens As String() = Console.ReadLine().Split()
            If tokens(0) = "enqueue" Then
                If Not queue.Enqueue(Long.Parse(tokens(1))) Then
                    Console.WriteLine("NIE")
                End If
            ElseIf tokens(0) = "size" Then
                Console.WriteLine(queue.Size)
            ElseIf queue.Size = 0 Then
                Console.WriteLine("BRAK")
            ElseIf tokens(0) = "dequeue" Then
                Console.WriteLine(queue.Dequeue())
            Else
                Console.WriteLine(queue.Front())
            End If
        Next
    End Sub
End Module

' Kolejka dwustronna w buforze cyklicznym, który podwaja pojemność.
' Wejście: q, a potem q poleceń dodania, pobrania lub odczytu elementu.
' Wyjście: pobrane i odczytane wartości (lub BRAK), na końcu cała kolejka.
Option Strict On

Imports System
Imports System.Collections.Generic

Class Deque(Of T)
    Private Const InitialCapacity As Integer = 4

    Private _items(InitialCapacity - 1) As T
    Private _head As Integer
    Private _size As Integer

    Public ReadOnly Property Size As Integer
        Get
            Return _size
        End Get
    End Property

    Default Public ReadOnly Property Item(index As Integer) As T
        Get
            If index < 0 OrElse index >= _size Then
                Throw New ArgumentOutOfRangeException(NameOf(index))
            End If
            Return _items(GetCellIndex(index))
        End Get
    End Property

    Public Function GetFront() As T
        Return Item(0)
    End Function

    Public Function GetBack() As T
        Return Item(_size - 1)
    End Function

    Public Sub PushBack(value As T)
        GrowIfFull()
        _items(GetCellIndex(_size)) = value
        _size += 1
    End Sub

    Public Sub PushFront(value As T)
        GrowIfFull()
        ' Krok w lewo zapisany tak, żeby reszta nie wyszła ujemna.
        _head = GetCellIndex(_items.Length - 1)
        _items(_head) = value
        _size += 1
    End Sub

    Public Function PopBack() As T
        Dim value As T = GetBack()
        _size -= 1
        _items(GetCellIndex(_size)) = Nothing
        Return value
    End Function

    Public Function PopFront() As T
        Dim value As T = GetFront()
        _items(_head) = Nothing
        _head = GetCellIndex(1)
        _size -= 1
        Return value
    End Function

    Public Iterator Function GetValues() As IEnumerable(Of T)
        For i As Integer = 0 To _size - 1
            Yield Item(i)
        Next
    End Function

    Private Function GetCellIndex(index As Integer) As Integer
        Return (_head + index) Mod _items.Length
    End Function

    Private Sub GrowIfFull()
        If _size < _items.Length Then
            Return
        End If
        ' Kopiujemy według numerów, bo kolejka może być zawinięta.
        Dim block(2 * _size - 1) As T
        For i As Integer = 0 To _size - 1
            block(i) = Item(i)
        Next
        _items = block
        _head = 0
    End Sub
End Class

Module Program
    Sub RunCommand(deque As Deque(Of Long), tokens As String())
        Select Case tokens(0)
            Case "push_front"
                deque.PushFront(Long.Parse(tokens(1)))
            Case "push_back"
                deque.PushBack(Long.Parse(tokens(1)))
            Case "pop_front"
                Console.WriteLine(deque.PopFront())
            Case "pop_back"
                Console.WriteLine(deque.PopBack())
            Case "front"
                Console.WriteLine(deque.GetFront())
            Case "back"
                Console.WriteLine(deque.GetBack())
            Case "get"
                Console.WriteLine(deque(Integer.Parse(tokens(1))))
        End Select
    End Sub

    Sub Main()
        Dim deque As New Deque(Of Long)
        Dim commandCount As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To commandCount
            Try
                RunCommand(deque, Console.ReadLine().Split())
            Catch ex As ArgumentOutOfRangeException
                Console.WriteLine("BRAK")
            End Try
        Next
        Console.WriteLine(String.Join(" ", deque.GetValues()))
    End Sub
End Module

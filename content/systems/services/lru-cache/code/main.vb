' Pamięć podręczna LRU: przechowuje c ostatnio używanych kluczy.
' Wejście: c i q, a potem q poleceń: put k x (zapisz) lub get k (odczytaj).
' Wyjście: dla każdego odczytu wartość albo BRAK.
Option Strict On

Imports System
Imports System.Collections.Generic

Class LruCache(Of TKey, TValue)
    Private Structure Entry
        Public Key As TKey
        Public Value As TValue
    End Structure

    Private ReadOnly _capacity As Integer
    ' Wpisy stoją w kolejności od najnowszego do najstarszego.
    Private ReadOnly _entries As New LinkedList(Of Entry)
    Private ReadOnly _nodes As New Dictionary(Of TKey, LinkedListNode(Of Entry))

    Public Sub New(capacity As Integer)
        _capacity = capacity
    End Sub

    ' Zwraca False w razie chybienia.
    Public Function TryGet(key As TKey, ByRef value As TValue) As Boolean
        Dim node As LinkedListNode(Of Entry) = Nothing
        If Not _nodes.TryGetValue(key, node) Then
            Return False
        End If
        MoveToFront(node)
        value = node.Value.Value
        Return True
    End Function

    Public Sub Put(key As TKey, value As TValue)
        Dim newEntry As New Entry With {.Key = key, .Value = value}
        Dim node As LinkedListNode(Of Entry) = Nothing
        If _nodes.TryGetValue(key, node) Then
            node.Value = newEntry
            MoveToFront(node)
            Return
        End If
        If _nodes.Count = _capacity Then
            EvictOldest()
        End If
        _nodes(key) = _entries.AddFirst(newEntry)
    End Sub

    Private Sub MoveToFront(node As LinkedListNode(Of Entry))
        ' Podajemy węzeł, bo usuwanie według wartości przeszukuje listę.
        _entries.Remove(node)
        _entries.AddFirst(node)
    End Sub

    Private Sub EvictOldest()
        _nodes.Remove(_entries.Last.Value.Key)
        _entries.RemoveLast()
    End Sub
End Class

Module Program
    Sub Main()
        Dim header As String() = Console.ReadLine().Split()
        Dim cache As New LruCache(Of Integer, Integer)(Integer.Parse(header(0)))
        For i As Integer = 1 To Integer.Parse(header(1))
            Dim tokens As String() = Console.ReadLine().Split()
            Dim key As Integer = Integer.Parse(tokens(1))
            Dim value As Integer
            If tokens(0) = "put" Then
                cache.Put(key, Integer.Parse(tokens(2)))
            ElseIf cache.TryGet(key, value) Then
                Console.WriteLine(value)
            Else
                Console.WriteLine("BRAK")
            End If
        Next
    End Sub
End Module

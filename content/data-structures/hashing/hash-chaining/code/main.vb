' Tablica haszująca z łańcuchami: zbiór liczb całkowitych.
' Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
' Wyjście: TAK lub NIE dla każdego wyszukiwania.
Option Strict On

Imports System

Class ChainedHashSet
    Private Class Node
        Public Key As Long
        Public NextNode As Node
    End Class

    Private Const InitialBucketCount As Integer = 5

    Private _buckets(InitialBucketCount - 1) As Node
    Private _size As Integer

    Public Function Contains(key As Long) As Boolean
        Dim node As Node = _buckets(HashKey(key))
        While node IsNot Nothing AndAlso node.Key <> key
            node = node.NextNode
        End While
        Return node IsNot Nothing
    End Function

    Public Sub Insert(key As Long)
        If Contains(key) Then
            Return
        End If
        LinkNode(New Node With {.Key = key})
        _size += 1
        If _size > _buckets.Length Then
            GrowTable()
        End If
    End Sub

    Public Sub Remove(key As Long)
        Dim index As Integer = HashKey(key)
        Dim previous As Node = Nothing
        Dim node As Node = _buckets(index)
        While node IsNot Nothing AndAlso node.Key <> key
            previous = node
            node = node.NextNode
        End While
        If node Is Nothing Then
            Return
        End If
        If previous Is Nothing Then
            _buckets(index) = node.NextNode
        Else
            previous.NextNode = node.NextNode
        End If
        _size -= 1
    End Sub

    Private Function HashKey(key As Long) As Integer
        ' Reszta z dzielenia ujemnego klucza bywa ujemna.
        Dim index As Integer = CInt(key Mod _buckets.Length)
        Return If(index < 0, index + _buckets.Length, index)
    End Function

    Private Sub LinkNode(node As Node)
        Dim index As Integer = HashKey(node.Key)
        node.NextNode = _buckets(index)
        _buckets(index) = node
    End Sub

    Private Sub GrowTable()
        Dim oldBuckets As Node() = _buckets
        Dim bucketCount As Integer = 2 * oldBuckets.Length + 1
        Do Until IsPrime(bucketCount)
            bucketCount += 1
        Loop
        _buckets = New Node(bucketCount - 1) {}
        For Each head As Node In oldBuckets
            Dim node As Node = head
            While node IsNot Nothing
                ' Dołączenie do nowego łańcucha nadpisze pole NextNode.
                Dim nextNode As Node = node.NextNode
                LinkNode(node)
                node = nextNode
            End While
        Next
    End Sub

    Private Shared Function IsPrime(number As Integer) As Boolean
        For divisor As Integer = 2 To CInt(Math.Floor(Math.Sqrt(number)))
            If number Mod divisor = 0 Then
                Return False
            End If
        Next
        Return number >= 2
    End Function
End Class

Module Program
    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim keys As New ChainedHashSet()
        For i As Integer = 1 To Integer.Parse(tokens(0))
            Dim command As String = tokens(2 * i - 1)
            Dim key As Long = Long.Parse(tokens(2 * i))
            Select Case command
                Case "+"
                    keys.Insert(key)
                Case "-"
                    keys.Remove(key)
                Case "?"
                    Console.WriteLine(If(keys.Contains(key), "TAK", "NIE"))
            End Select
        Next
    End Sub
End Module

' Drzewo trie: zbiór słów z wyszukiwaniem według prefiksu.
' Wejście: q i q poleceń: `insert s`, `remove s`, `contains s`, `complete s`.
' Wyjście: TAK lub NIE dla `contains`; liczba słów i słowa dla `complete`.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq
Imports System.Text

Class Trie
    Private Class Node
        Public ReadOnly Children As New SortedList(Of Char, Node)
        Public IsWord As Boolean
        ' Liczba słów, które kończą się w tym węźle lub pod nim.
        Public WordCount As Integer
    End Class

    Private ReadOnly _root As New Node

    Public Function Contains(word As String) As Boolean
        Dim node As Node = FindNode(word)
        Return node IsNot Nothing AndAlso node.IsWord
    End Function

    Public Sub Insert(word As String)
        If Contains(word) Then
            Return
        End If
        Dim node As Node = _root
        node.WordCount += 1
        For Each letter As Char In word
            If Not node.Children.ContainsKey(letter) Then
                node.Children.Add(letter, New Node)
            End If
            node = node.Children(letter)
            node.WordCount += 1
        Next
        node.IsWord = True
    End Sub

    Public Sub Remove(word As String)
        If Not Contains(word) Then
            Return
        End If
        Dim node As Node = _root
        node.WordCount -= 1
        For Each letter As Char In word
            Dim child As Node = node.Children(letter)
            ' Z tej gałęzi korzysta tylko usuwane słowo.
            If child.WordCount = 1 Then
                node.Children.Remove(letter)
                Return
            End If
            node = child
            node.WordCount -= 1
        Next
        node.IsWord = False
    End Sub

    Public Function CountWords(prefix As String) As Integer
        Return If(FindNode(prefix)?.WordCount, 0)
    End Function

    ' Zwraca słowa o danym prefiksie w kolejności alfabetycznej.
    Public Function ListWords(prefix As String) As List(Of String)
        Dim words As New List(Of String)
        Dim node As Node = FindNode(prefix)
        If node IsNot Nothing Then
            CollectWords(node, New StringBuilder(prefix), words)
        End If
        Return words
    End Function

    Private Function FindNode(prefix As String) As Node
        Dim node As Node = _root
        For Each letter As Char In prefix
            If Not node.Children.TryGetValue(letter, node) Then
                Return Nothing
            End If
        Next
        Return node
    End Function

    Private Shared Sub CollectWords(
        node As Node, path As StringBuilder, words As List(Of String)
    )
        If node.IsWord Then
            words.Add(path.ToString())
        End If
        For Each entry As KeyValuePair(Of Char, Node) In node.Children
            path.Append(entry.Key)
            CollectWords(entry.Value, path, words)
            path.Length -= 1
        Next
    End Sub
End Class

Module Program
    Sub Main()
        Dim q As Integer = Integer.Parse(Console.ReadLine())
        Dim trie As New Trie
        For i As Integer = 1 To q
            Dim tokens As String() = Console.ReadLine().Split()
            Dim word As String = tokens(1)
            Select Case tokens(0)
                Case "insert"
                    trie.Insert(word)
                Case "remove"
                    trie.Remove(word)
                Case "contains"
                    Console.WriteLine(If(trie.Contains(word), "TAK", "NIE"))
                Case "complete"
                    Dim count As String = trie.CountWords(word).ToString()
                    Dim fields = trie.ListWords(word).Prepend(count)
                    Console.WriteLine(String.Join(" ", fields))
            End Select
        Next
    End Sub
End Module

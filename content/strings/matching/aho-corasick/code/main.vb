' Algorytm Aho-Corasick: wystąpienia wielu wzorców w jednym przejściu.
' Wejście: tekst, liczba k i k niepustych wzorców, w osobnych wierszach.
' Wyjście: liczba wystąpień, a dla każdego wiersz: początek i wzorzec.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic

NotInheritable Class AhoCorasick
    Private NotInheritable Class TrieNode
        Public ReadOnly Children As New Dictionary(Of Char, TrieNode)
        Public Pattern As String
        ' Najdłuższy sufiks właściwy obecny w drzewie.
        Public SuffixLink As TrieNode
        ' Najdłuższy sufiks właściwy, który jest wzorcem.
        Public OutputLink As TrieNode

        Public Function GetLongestMatch() As TrieNode
            Return If(Pattern IsNot Nothing, Me, OutputLink)
        End Function
    End Class

    Private ReadOnly root As New TrieNode()

    Public Sub New(patterns As IEnumerable(Of String))
        For Each pattern In patterns
            InsertPattern(pattern)
        Next
        BuildLinks()
    End Sub

    Public Function FindMatches(
        text As String
    ) As List(Of (Start As Integer, Pattern As String))
        Dim matches As New List(Of (Start As Integer, Pattern As String))
        Dim node = root
        For i = 0 To text.Length - 1
            node = FollowSymbol(node, text(i))
            Dim output = node.GetLongestMatch()
            While output IsNot Nothing
                matches.Add((i + 1 - output.Pattern.Length, output.Pattern))
                output = output.OutputLink
            End While
        Next
        Return matches
    End Function

    Private Sub InsertPattern(pattern As String)
        Dim node = root
        For Each symbol In pattern
            If Not node.Children.ContainsKey(symbol) Then
                node.Children.Add(symbol, New TrieNode())
            End If
            node = node.Children(symbol)
        Next
        node.Pattern = pattern
    End Sub

    Private Sub BuildLinks()
        ' Idziemy wszerz, więc łącza płytszych węzłów są już gotowe.
        Dim queue As New Queue(Of TrieNode)
        queue.Enqueue(root)
        While queue.Count > 0
            Dim parent = queue.Dequeue()
            For Each edge In parent.Children
                Dim child = edge.Value
                child.SuffixLink = FollowSymbol(parent.SuffixLink, edge.Key)
                child.OutputLink = child.SuffixLink.GetLongestMatch()
                queue.Enqueue(child)
            Next
        End While
    End Sub

    Private Function FollowSymbol(node As TrieNode, symbol As Char) As TrieNode
        While node IsNot Nothing
            Dim child As TrieNode = Nothing
            If node.Children.TryGetValue(symbol, child) Then
                Return child
            End If
            node = node.SuffixLink
        End While
        Return root
    End Function
End Class

Module Program
    Sub Main()
        Dim text = Console.ReadLine()
        Dim count = Integer.Parse(Console.ReadLine())
        Dim patterns(count - 1) As String
        For i = 0 To count - 1
            patterns(i) = Console.ReadLine()
        Next

        Dim matches = New AhoCorasick(patterns).FindMatches(text)

        Console.WriteLine(matches.Count)
        For Each match In matches
            Console.WriteLine($"{match.Start} {match.Pattern}")
        Next
    End Sub
End Module

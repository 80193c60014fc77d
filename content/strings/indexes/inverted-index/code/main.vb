' Indeks odwrócony: znajduje dokumenty ze wszystkimi słowami zapytania.
' Wejście: n i n dokumentów, q i q niepustych zapytań, po jednym w wierszu.
' Wyjście: dla każdego zapytania liczba dokumentów i ich numery od zera.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Class InvertedIndex
    ' Dla każdego słowa rosnące numery dokumentów.
    Private ReadOnly _postings As New Dictionary(Of String, List(Of Integer))
    Private _documentCount As Integer

    Public Sub AddDocument(words As String())
        Dim id As Integer = _documentCount
        _documentCount += 1
        For Each word As String In words
            If Not _postings.ContainsKey(word) Then
                _postings.Add(word, New List(Of Integer))
            End If
            Dim ids As List(Of Integer) = _postings(word)
            ' Bieżący numer może stać tylko na końcu listy.
            If ids.Count = 0 OrElse ids.Last() <> id Then
                ids.Add(id)
            End If
        Next
    End Sub

    Public Function FindDocuments(words As String()) As List(Of Integer)
        If Not words.All(AddressOf _postings.ContainsKey) Then
            Return New List(Of Integer)
        End If
        Dim lists = words.Select(Function(word) _postings(word)).ToList()
        ' Najkrótsza lista ogranicza długość każdego wyniku pośredniego.
        lists.Sort(Function(a, b) a.Count.CompareTo(b.Count))
        Dim result As New List(Of Integer)(lists(0))
        For Each ids As List(Of Integer) In lists.Skip(1)
            result = IntersectLists(result, ids)
        Next
        Return result
    End Function

    Private Shared Function IntersectLists(
        a As List(Of Integer), b As List(Of Integer)
    ) As List(Of Integer)
        Dim common As New List(Of Integer)
        Dim i As Integer = 0
        Dim j As Integer = 0
        While i < a.Count AndAlso j < b.Count
            If a(i) = b(j) Then
                common.Add(a(i))
                i += 1
                j += 1
            ElseIf a(i) < b(j) Then
                i += 1
            Else
                j += 1
            End If
        End While
        Return common
    End Function
End Class

Module Program
    Private Function ReadWords() As String()
        Dim line As String = Console.ReadLine()
        Return line.Split(" "c, StringSplitOptions.RemoveEmptyEntries)
    End Function

    Sub Main()
        Dim index As New InvertedIndex
        Dim n As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To n
            index.AddDocument(ReadWords())
        Next
        Dim q As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To q
            Dim ids As List(Of Integer) = index.FindDocuments(ReadWords())
            Console.WriteLine(String.Join(" ", ids.Prepend(ids.Count)))
        Next
    End Sub
End Module

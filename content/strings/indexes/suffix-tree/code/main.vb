' Drzewo sufiksowe (algorytm Ukkonena): powtórzenia i wystąpienia wzorców.
' Wejście: wiersz z tekstem, q i q niepustych wzorców; litery od a do z.
' Wyjście: długość najdłuższego powtórzenia; liczby i pozycje wystąpień.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Class SuffixTree
    ' Ścieżka od korzenia do węzła to Depth znaków tekstu od pozycji Start.
    Private Class Node
        Public Start As Integer
        Public Depth As Integer
        Public Link As Node
        Public ReadOnly Children As New Dictionary(Of Char, Node)

        Public Function FindChild(letter As Char) As Node
            Return Children.GetValueOrDefault(letter)
        End Function
    End Class

    Private ReadOnly _text As String
    Private ReadOnly _root As New Node

    Public ReadOnly Property LongestRepeat As Integer

    Public Sub New(text As String)
        _text = text & "$"
        Dim node As Node = _root
        ' Pozycja pierwszego sufiksu, który nie ma jeszcze liścia.
        Dim j As Integer = 0
        For i As Integer = 0 To _text.Length - 1
            Dim previous As Node = Nothing
            While j <= i
                node = SkipEdges(node, j, i - j)
                Dim child As Node = node.FindChild(_text(j + node.Depth))
                Dim isPresent As Boolean = child IsNot Nothing AndAlso
                    _text(child.Start + i - j) = _text(i)
                Dim parent As Node = node
                If child IsNot Nothing AndAlso Not isPresent Then
                    parent = SplitEdge(node, child, i - j)
                    LongestRepeat = Math.Max(LongestRepeat, parent.Depth)
                End If
                If previous IsNot Nothing Then
                    previous.Link = parent
                End If
                ' Krótsze sufiksy też już są w drzewie.
                If isPresent Then
                    Exit While
                End If
                Dim leaf = New Node With {.Start = j, .Depth = _text.Length - j}
                AttachChild(parent, leaf)
                previous = parent
                node = If(node.Link, _root)
                j += 1
            End While
        Next
    End Sub

    ' Zwraca nieposortowane pozycje wystąpień.
    Public Function FindOccurrences(pattern As String) As List(Of Integer)
        Dim positions As New List(Of Integer)
        Dim match As Node = FindNode(pattern)
        If match Is Nothing Then
            Return positions
        End If
        Dim stack As New Stack(Of Node)({match})
        While stack.Count > 0
            Dim node As Node = stack.Pop()
            If node.Children.Count = 0 Then
                positions.Add(node.Start)
            End If
            For Each child As Node In node.Children.Values
                stack.Push(child)
            Next
        End While
        Return positions
    End Function

    Private Sub AttachChild(parent As Node, child As Node)
        parent.Children(_text(child.Start + parent.Depth)) = child
    End Sub

    ' Schodzi wzdłuż sufiksu j całymi krawędziami, najdalej na głębokość depth.
    Private Function SkipEdges(
        node As Node, j As Integer, depth As Integer
    ) As Node
        Do
            Dim child As Node = node.FindChild(_text(j + node.Depth))
            If child Is Nothing OrElse child.Depth > depth Then
                Return node
            End If
            node = child
        Loop
    End Function

    Private Function SplitEdge(
        parent As Node, child As Node, depth As Integer
    ) As Node
        Dim middle As New Node With {.Start = child.Start, .Depth = depth}
        AttachChild(parent, middle)
        AttachChild(middle, child)
        Return middle
    End Function

    Private Function FindNode(pattern As String) As Node
        Dim node As Node = _root
        For h As Integer = 0 To pattern.Length - 1
            If h = node.Depth Then
                node = node.FindChild(pattern(h))
            End If
            If node Is Nothing OrElse _text(node.Start + h) <> pattern(h) Then
                Return Nothing
            End If
        Next
        Return node
    End Function
End Class

Module Program
    Sub Main()
        Dim tree As New SuffixTree(Console.ReadLine())
        Console.WriteLine(tree.LongestRepeat)
        Dim q As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To q
            Dim positions = tree.FindOccurrences(Console.ReadLine())
            positions.Sort()
            Dim fields = positions.Prepend(positions.Count)
            Console.WriteLine(String.Join(" ", fields))
        Next
    End Sub
End Module

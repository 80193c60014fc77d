' Kodowanie Huffmana: buduje optymalny kod prefiksowy, koduje i dekoduje.
' Wejście: wiersz znaków ASCII.
' Wyjście: k, potem k wierszy „znak słowo”, bity i odczytany z nich tekst.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq
Imports System.Text

Class Node
    Public Property Weight As Integer
    Public Property Symbol As Char
    Public Property Left As Node
    Public Property Right As Node

    Public Function IsLeaf() As Boolean
        Return Left Is Nothing
    End Function
End Class

Module Program
    ' Tekst nie może być pusty.
    Function BuildHuffmanTree(text As String) As Node
        ' Przy równych wagach pierwszy wychodzi węzeł dodany wcześniej.
        Dim queue As New PriorityQueue(Of Node, (Integer, Integer))
        Dim order As Integer = 0
        Dim counts = text.CountBy(Function(symbol) symbol)
        For Each entry In counts.OrderBy(Function(pair) pair.Key)
            Dim leaf As New Node With {
                .Weight = entry.Value,
                .Symbol = entry.Key
            }
            queue.Enqueue(leaf, (leaf.Weight, order))
            order += 1
        Next
        While queue.Count > 1
            Dim parent As New Node
            parent.Left = queue.Dequeue()
            parent.Right = queue.Dequeue()
            parent.Weight = parent.Left.Weight + parent.Right.Weight
            queue.Enqueue(parent, (parent.Weight, order))
            order += 1
        End While
        Return queue.Dequeue()
    End Function

    Sub CollectCodes(
        node As Node, prefix As String, codes As IDictionary(Of Char, String)
    )
        If node.IsLeaf() Then
            ' Korzeń będący liściem miałby puste słowo, więc dostaje 0.
            codes(node.Symbol) = If(prefix.Length = 0, "0", prefix)
        Else
            CollectCodes(node.Left, prefix & "0", codes)
            CollectCodes(node.Right, prefix & "1", codes)
        End If
    End Sub

    Function EncodeText(
        text As String, codes As IDictionary(Of Char, String)
    ) As String
        Return String.Concat(text.Select(Function(symbol) codes(symbol)))
    End Function

    Function DecodeBits(bits As String, root As Node) As String
        Dim text As New StringBuilder
        Dim node As Node = root
        For Each bit As Char In bits
            If Not node.IsLeaf() Then
                node = If(bit = "0"c, node.Left, node.Right)
            End If
            If node.IsLeaf() Then
                text.Append(node.Symbol)
                node = root
            End If
        Next
        Return text.ToString()
    End Function

    Sub Main()
        Dim text As String = If(Console.ReadLine(), "")
        If text.Length = 0 Then
            Console.WriteLine(0)
            Return
        End If
        Dim root As Node = BuildHuffmanTree(text)
        Dim codes As New SortedDictionary(Of Char, String)
        CollectCodes(root, "", codes)
        Dim bits As String = EncodeText(text, codes)
        Console.WriteLine(codes.Count)
        For Each entry In codes
            Console.WriteLine($"{entry.Key} {entry.Value}")
        Next
        Console.WriteLine(bits)
        Console.WriteLine(DecodeBits(bits, root))
    End Sub
End Module

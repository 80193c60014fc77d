' Izomorfizm drzew: sprawdza, czy dwa drzewa bez korzeni mają ten sam kształt.
' Wejście: q, a potem q par drzew; każde drzewo to n oraz n - 1 krawędzi.
' Wyjście: TAK albo NIE dla każdej pary.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

NotInheritable Class TreeLabeler
    Private Const None As Integer = -1

    ' Posortowanym etykietom dzieci przypisuje etykietę ich rodzica.
    Private ReadOnly shapes As New Dictionary(Of String, Integer)

    Public Function LabelTree(tree As List(Of Integer)()) As Integer
        Dim degrees = tree.Select(Function(neighbors) neighbors.Count).ToArray()
        Dim labels = Enumerable.Repeat(None, tree.Length).ToArray()
        Dim vertices = Enumerable.Range(0, tree.Length)
        Dim leaves = vertices.Where(Function(v) degrees(v) <= 1).ToList()
        Dim remainingCount As Integer = tree.Length
        While remainingCount > 2
            Dim nextLeaves As New List(Of Integer)
            For Each leaf As Integer In leaves
                labels(leaf) = LabelSubtree(tree(leaf), labels)
                For Each v As Integer In tree(leaf)
                    degrees(v) -= 1
                    If degrees(v) = 1 Then
                        nextLeaves.Add(v)
                    End If
                Next
            Next
            remainingCount -= leaves.Count
            leaves = nextLeaves
        End While
        ' Zostało centrum. Jego wierzchołki są dziećmi sztucznego korzenia.
        Return LabelShape(
            leaves.ConvertAll(Function(v) LabelSubtree(tree(v), labels)))
    End Function

    Private Function LabelSubtree(
        neighbors As List(Of Integer), labels As Integer()
    ) As Integer
        ' Dzieci to sąsiedzi usunięci wcześniej: tylko oni mają etykiety.
        Dim children = neighbors.Where(Function(v) labels(v) <> None)
        Return LabelShape(children.Select(Function(v) labels(v)))
    End Function

    Private Function LabelShape(
        childLabels As IEnumerable(Of Integer)
    ) As Integer
        ' Kluczem jest napis, bo tablic słownik nie porównuje po zawartości.
        Dim key = String.Join(",", childLabels.OrderBy(Function(label) label))
        shapes.TryAdd(key, shapes.Count)
        Return shapes(key)
    End Function
End Class

Module Program
    Function AreIsomorphic(
        first As List(Of Integer)(), second As List(Of Integer)()
    ) As Boolean
        ' Porównywać wolno tylko etykiety z jednego słownika.
        Dim labeler As New TreeLabeler()
        Return labeler.LabelTree(first) = labeler.LabelTree(second)
    End Function

    Function ReadTree(tokens As Queue(Of String)) As List(Of Integer)()
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim tree(n - 1) As List(Of Integer)
        For v As Integer = 0 To n - 1
            tree(v) = New List(Of Integer)
        Next
        For i As Integer = 1 To n - 1
            Dim u As Integer = Integer.Parse(tokens.Dequeue())
            Dim v As Integer = Integer.Parse(tokens.Dequeue())
            tree(u).Add(v)
            tree(v).Add(u)
        Next
        Return tree
    End Function

    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim q As Integer = Integer.Parse(tokens.Dequeue())
        For i As Integer = 1 To q
            Dim first = ReadTree(tokens)
            Dim second = ReadTree(tokens)
            Console.WriteLine(If(AreIsomorphic(first, second), "TAK", "NIE"))
        Next
    End Sub
End Module

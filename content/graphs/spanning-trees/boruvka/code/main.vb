' Algorytm Borůvki: minimalne drzewo rozpinające budowane fazami.
' Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
' Wyjście: waga drzewa i jego krawędzie albo BRAK dla grafu niespójnego.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq
Imports System.Text

NotInheritable Class Edge
    Public Property U As Integer
    Public Property V As Integer
    Public Property Weight As Long
End Class

' Zbiory rozłączne z kompresją ścieżki i łączeniem według rozmiaru.
NotInheritable Class UnionFind
    Private ReadOnly parents As Integer()
    Private ReadOnly sizes As Integer()

    Sub New(n As Integer)
        parents = Enumerable.Range(0, n).ToArray()
        sizes = Enumerable.Repeat(1, n).ToArray()
    End Sub

    Function FindRoot(v As Integer) As Integer
        If parents(v) <> v Then
            parents(v) = FindRoot(parents(v))
        End If
        Return parents(v)
    End Function

    ' Zwraca False, gdy u i v już były w jednym zbiorze.
    Function UniteSets(u As Integer, v As Integer) As Boolean
        Dim a As Integer = FindRoot(u)
        Dim b As Integer = FindRoot(v)
        If a = b Then
            Return False
        End If
        If sizes(a) < sizes(b) Then
            parents(a) = b
            sizes(b) += sizes(a)
        Else
            parents(b) = a
            sizes(a) += sizes(b)
        End If
        Return True
    End Function
End Class

Module Program
    ' Dla grafu niespójnego zwraca las, czyli mniej niż n - 1 krawędzi.
    Function Boruvka(n As Integer, edges As List(Of Edge)) As List(Of Edge)
        Dim sets As New UnionFind(n)
        Dim roots(n - 1) As Integer
        Dim tree As New List(Of Edge)
        Dim selected As List(Of Edge)
        Do
            For v As Integer = 0 To n - 1
                roots(v) = sets.FindRoot(v)
            Next
            selected = SelectLightestEdges(roots, edges)
            For Each edge As Edge In selected
                ' Krawędź wybraną przez obie składowe dodajemy tylko raz.
                If sets.UniteSets(edge.U, edge.V) Then
                    tree.Add(edge)
                End If
            Next
        Loop While selected.Count > 0
        Return tree
    End Function

    ' Wybiera najlżejszą krawędź wychodzącą z każdej składowej.
    Function SelectLightestEdges(
        roots As Integer(), edges As List(Of Edge)
    ) As List(Of Edge)
        Dim lightest(roots.Length - 1) As Edge
        For Each edge As Edge In edges
            If roots(edge.U) <> roots(edge.V) Then
                UpdateLightest(lightest(roots(edge.U)), edge)
                UpdateLightest(lightest(roots(edge.V)), edge)
            End If
        Next
        Return lightest.Where(Function(edge) edge IsNot Nothing).ToList()
    End Function

    ' Przy remisie zostaje krawędź wcześniejsza na liście.
    Sub UpdateLightest(ByRef best As Edge, edge As Edge)
        If best Is Nothing OrElse edge.Weight < best.Weight Then
            best = edge
        End If
    End Sub

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim m As Integer = Integer.Parse(tokens.Dequeue())
        Dim edges As New List(Of Edge)
        For i As Integer = 1 To m
            edges.Add(New Edge With {
                .U = Integer.Parse(tokens.Dequeue()),
                .V = Integer.Parse(tokens.Dequeue()),
                .Weight = Long.Parse(tokens.Dequeue())
            })
        Next

        Dim tree = Boruvka(n, edges)

        If tree.Count < n - 1 Then
            Console.WriteLine("BRAK")
            Return
        End If
        Console.WriteLine(tree.Sum(Function(edge) edge.Weight))
        Dim lines As New StringBuilder
        For Each edge As Edge In tree
            lines.AppendLine($"{edge.U} {edge.V} {edge.Weight}")
        Next
        Console.Write(lines)
    End Sub
End Module

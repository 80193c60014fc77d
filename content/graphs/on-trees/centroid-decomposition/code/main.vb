' Dekompozycja centroidowa: odległość do najbliższego zaznaczonego wierzchołka.
' Wejście: n i q, n - 1 krawędzi, potem operacje 0 v (zaznacz), 1 v (zapytaj).
' Wyjście: rodzice w drzewie centroidów, a pod nimi odległości (lub INF).
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

NotInheritable Class CentroidDecomposition
    ' Połowa zakresu, żeby dodanie odległości nie groziło przepełnieniem.
    Public Const Infinity As Integer = Integer.MaxValue \ 2
    Private Const None As Integer = -1

    Private NotInheritable Class Node
        Public Parent As Integer
        Public Removed As Boolean
        ' Odległość od najbliższego zaznaczenia w swoim obszarze.
        Public Nearest As Integer = Infinity
        ' Centroidy wszystkich obszarów, w których leży wierzchołek.
        Public Ancestors As New List(Of (Centroid As Node, Distance As Integer))
    End Class

    Private Structure Visit
        Public Vertex As Integer
        Public ParentIndex As Integer ' Pozycja poprzednika na liście odwiedzin.
        Public Distance As Integer
    End Structure

    Private ReadOnly tree As List(Of Integer)()
    Private ReadOnly nodes As Node()

    Public Sub New(tree As List(Of Integer)())
        Me.tree = tree
        nodes = tree.Select(Function(neighbors) New Node()).ToArray()
        DecomposeComponent(0, None)
    End Sub

    Public Function GetParents() As IEnumerable(Of Integer)
        Return nodes.Select(Function(node) node.Parent)
    End Function

    Public Sub MarkVertex(v As Integer)
        For Each ancestor In nodes(v).Ancestors
            Dim centroid As Node = ancestor.Centroid
            centroid.Nearest = Math.Min(centroid.Nearest, ancestor.Distance)
        Next
    End Sub

    Public Function FindNearestDistance(v As Integer) As Integer
        Dim best As Integer = Infinity
        For Each ancestor In nodes(v).Ancestors
            best = Math.Min(best, ancestor.Distance + ancestor.Centroid.Nearest)
        Next
        Return best
    End Function

    Private Sub DecomposeComponent(start As Integer, parent As Integer)
        Dim centroid As Integer = FindCentroid(start)
        For Each visit As Visit In TraverseComponent(centroid)
            nodes(visit.Vertex).Ancestors.Add((nodes(centroid), visit.Distance))
        Next
        nodes(centroid).Parent = parent
        nodes(centroid).Removed = True
        For Each v As Integer In tree(centroid)
            If Not nodes(v).Removed Then
                DecomposeComponent(v, centroid)
            End If
        Next
    End Sub

    ' Idąc od liści, szukamy pierwszego poddrzewa większego niż pół obszaru.
    Private Function FindCentroid(start As Integer) As Integer
        Dim visits = TraverseComponent(start)
        Dim sizes = Enumerable.Repeat(1, visits.Count).ToArray()
        Dim i As Integer = visits.Count - 1
        While 2 * sizes(i) <= visits.Count
            sizes(visits(i).ParentIndex) += sizes(i)
            i -= 1
        End While
        Return visits(i).Vertex
    End Function

    ' Przeszukuje obszar wszerz. Start jest własnym poprzednikiem.
    Private Function TraverseComponent(start As Integer) As List(Of Visit)
        Dim visits As New List(Of Visit) From {New Visit With {.Vertex = start}}
        Dim i As Integer = 0
        While i < visits.Count
            Dim current As Visit = visits(i)
            Dim previous As Integer = visits(current.ParentIndex).Vertex
            For Each v As Integer In tree(current.Vertex)
                If v <> previous AndAlso Not nodes(v).Removed Then
                    visits.Add(New Visit With {
                        .Vertex = v,
                        .ParentIndex = i,
                        .Distance = current.Distance + 1
                    })
                End If
            Next
            i += 1
        End While
        Return visits
    End Function
End Class

Module Program
    Const Mark As Integer = 0

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim q As Integer = Integer.Parse(tokens.Dequeue())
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

        Dim decomposition As New CentroidDecomposition(tree)

        Console.WriteLine(String.Join(" ", decomposition.GetParents()))
        For i As Integer = 1 To q
            Dim operation As Integer = Integer.Parse(tokens.Dequeue())
            Dim v As Integer = Integer.Parse(tokens.Dequeue())
            If operation = Mark Then
                decomposition.MarkVertex(v)
            Else
                Dim distance As Integer = decomposition.FindNearestDistance(v)
                Dim isFinite = distance < CentroidDecomposition.Infinity
                Console.WriteLine(If(isFinite, distance.ToString(), "INF"))
            End If
        Next
    End Sub
End Module

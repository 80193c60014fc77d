' Algorytm Floyda-Warshalla: najkrótsze ścieżki między wszystkimi parami.
' Wejście: n i m, a potem m krawędzi skierowanych u v w.
' Wyjście: UJEMNY CYKL albo macierz odległości i ścieżka z 0 do n - 1.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Module Program
    Const Infinity As Long = Long.MaxValue

    Class ShortestPaths
        Public Property Distances As Long()()
        Public Property Successors As Integer()()
    End Class

    ' Zwraca Nothing, gdy graf ma ujemny cykl.
    Function FloydWarshall(weights As Long()()) As ShortestPaths
        Dim n As Integer = weights.Length
        Dim distances(n - 1)() As Long
        Dim successors(n - 1)() As Integer
        For i As Integer = 0 To n - 1
            distances(i) = weights(i).ToArray()
            ' Na ścieżce o jednej krawędzi następnikiem jest sam cel.
            successors(i) = Enumerable.Range(0, n).ToArray()
        Next
        For k As Integer = 0 To n - 1
            ' Znamy już najlepsze ścieżki przez wierzchołki mniejsze niż k.
            If distances(k)(k) < 0 Then
                Return Nothing
            End If
            For i As Integer = 0 To n - 1
                For j As Integer = 0 To n - 1
                    If distances(i)(k) = Infinity OrElse
                        distances(k)(j) = Infinity Then
                        Continue For
                    End If
                    Dim candidate As Long = distances(i)(k) + distances(k)(j)
                    If candidate < distances(i)(j) Then
                        distances(i)(j) = candidate
                        successors(i)(j) = successors(i)(k)
                    End If
                Next
            Next
        Next
        Return New ShortestPaths With {
            .Distances = distances,
            .Successors = successors
        }
    End Function

    ' Cel musi być osiągalny ze źródła.
    Function RestorePath(
        successors As Integer()(), source As Integer, target As Integer
    ) As List(Of Integer)
        Dim path As New List(Of Integer) From {source}
        While path.Last() <> target
            path.Add(successors(path.Last())(target))
        End While
        Return path
    End Function

    Function ReadWeights() As Long()()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim m As Integer = Integer.Parse(tokens.Dequeue())
        Dim weights(n - 1)() As Long
        For v As Integer = 0 To n - 1
            weights(v) = Enumerable.Repeat(Infinity, n).ToArray()
            weights(v)(v) = 0
        Next
        For i As Integer = 1 To m
            Dim u As Integer = Integer.Parse(tokens.Dequeue())
            Dim v As Integer = Integer.Parse(tokens.Dequeue())
            Dim weight As Long = Long.Parse(tokens.Dequeue())
            weights(u)(v) = Math.Min(weights(u)(v), weight)
        Next
        Return weights
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture

        Dim paths As ShortestPaths = FloydWarshall(ReadWeights())

        If paths Is Nothing Then
            Console.WriteLine("UJEMNY CYKL")
            Return
        End If
        For Each row As Long() In paths.Distances
            Dim labels = row.Select(
                Function(d) If(d = Infinity, "INF", d.ToString()))
            Console.WriteLine(String.Join(" ", labels))
        Next
        Dim target As Integer = paths.Distances.Length - 1
        If paths.Distances(0)(target) = Infinity Then
            Console.WriteLine("BRAK")
        Else
            Dim path = RestorePath(paths.Successors, 0, target)
            Console.WriteLine(String.Join(" ", path))
        End If
    End Sub
End Module

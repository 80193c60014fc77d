' Algorytm Bellmana-Forda: najkrótsze ścieżki z s przy dowolnych wagach.
' Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
' Wyjście: UJEMNY CYKL albo odległości (lub INF) i ścieżka do n - 1 (lub BRAK).
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Module Program
    Const Infinity As Long = Long.MaxValue
    Const None As Integer = -1

    Structure Edge
        Public U As Integer
        Public V As Integer
        Public Weight As Long
    End Structure

    Class ShortestPaths
        Public Property Distances As Long()
        Public Property Previous As Integer()
    End Class

    ' Zwraca Nothing, gdy ze źródła da się dojść do ujemnego cyklu.
    Function BellmanFord(
        n As Integer, edges As Edge(), source As Integer
    ) As ShortestPaths
        Dim distances = Enumerable.Repeat(Infinity, n).ToArray()
        Dim previous = Enumerable.Repeat(None, n).ToArray()
        distances(source) = 0
        For pass As Integer = 1 To n
            Dim hasChanged As Boolean = False
            For Each edge As Edge In edges
                ' Infinity to zwykła liczba, więc nie wolno dodać do niej wagi.
                If distances(edge.U) = Infinity Then
                    Continue For
                End If
                Dim candidate As Long = distances(edge.U) + edge.Weight
                If candidate < distances(edge.V) Then
                    distances(edge.V) = candidate
                    previous(edge.V) = edge.U
                    hasChanged = True
                End If
            Next
            If Not hasChanged Then
                Return New ShortestPaths With {
                    .Distances = distances,
                    .Previous = previous
                }
            End If
        Next
        ' Bez ujemnego cyklu przebieg numer n niczego by nie poprawił.
        Return Nothing
    End Function

    ' Cel musi być osiągalny ze źródła.
    Function RestorePath(
        previous As Integer(), target As Integer
    ) As List(Of Integer)
        Dim path As New List(Of Integer)
        Dim v As Integer = target
        While v <> None
            path.Add(v)
            v = previous(v)
        End While
        path.Reverse()
        Return path
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim m As Integer = Integer.Parse(tokens.Dequeue())
        Dim source As Integer = Integer.Parse(tokens.Dequeue())
        Dim edges(m - 1) As Edge
        For i As Integer = 0 To m - 1
            edges(i).U = Integer.Parse(tokens.Dequeue())
            edges(i).V = Integer.Parse(tokens.Dequeue())
            edges(i).Weight = Long.Parse(tokens.Dequeue())
        Next

        Dim paths As ShortestPaths = BellmanFord(n, edges, source)

        If paths Is Nothing Then
            Console.WriteLine("UJEMNY CYKL")
            Return
        End If
        Dim labels = paths.Distances.Select(
            Function(d) If(d = Infinity, "INF", d.ToString()))
        Console.WriteLine(String.Join(" ", labels))
        If paths.Distances(n - 1) = Infinity Then
            Console.WriteLine("BRAK")
        Else
            Dim path = RestorePath(paths.Previous, n - 1)
            Console.WriteLine(String.Join(" ", path))
        End If
    End Sub
End Module

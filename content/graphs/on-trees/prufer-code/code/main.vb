' Kod Prüfera: zamienia drzewo na ciąg i ciąg na drzewo w czasie liniowym.
' Wejście: n, n - 1 krawędzi do zakodowania i n - 2 liczby do zdekodowania.
' Wyjście: kod drzewa, a pod nim krawędzie odczytane z podanego kodu.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Module Program
    Structure Edge
        Public U As Integer
        Public V As Integer
    End Structure

    Function EncodePrufer(edges As List(Of Edge)) As List(Of Integer)
        Dim n As Integer = edges.Count + 1
        Dim degrees(n - 1) As Integer
        ' XOR numerów sąsiadów: w liściu jest to numer jedynego sąsiada.
        Dim neighborXor(n - 1) As Integer
        For Each edge As Edge In edges
            degrees(edge.U) += 1
            degrees(edge.V) += 1
            neighborXor(edge.U) = neighborXor(edge.U) Xor edge.V
            neighborXor(edge.V) = neighborXor(edge.V) Xor edge.U
        Next
        Dim leaves As New LeafQueue(degrees)
        Dim code As New List(Of Integer)
        While code.Count < n - 2
            Dim neighbor As Integer = neighborXor(leaves.Smallest)
            code.Add(neighbor)
            neighborXor(neighbor) = neighborXor(neighbor) Xor leaves.Smallest
            leaves.RemoveSmallest(neighbor)
        End While
        Return code
    End Function

    Function DecodePrufer(code As List(Of Integer)) As List(Of Edge)
        Dim n As Integer = code.Count + 2
        Dim degrees = Enumerable.Repeat(1, n).ToArray()
        For Each v As Integer In code
            degrees(v) += 1
        Next
        Dim leaves As New LeafQueue(degrees)
        Dim edges As New List(Of Edge)
        For Each neighbor As Integer In code
            edges.Add(New Edge With {.U = leaves.Smallest, .V = neighbor})
            leaves.RemoveSmallest(neighbor)
        Next
        edges.Add(New Edge With {.U = leaves.Smallest, .V = n - 1})
        Return edges
    End Function

    ' Wskazuje najmniejszy liść drzewa, z którego odrywamy liście.
    NotInheritable Class LeafQueue
        Private ReadOnly degrees As Integer()
        Private scanIndex As Integer = -1
        Private smallestLeaf As Integer

        Public Sub New(degrees As Integer())
            Me.degrees = degrees
            ScanToNextLeaf()
        End Sub

        Public ReadOnly Property Smallest As Integer
            Get
                Return smallestLeaf
            End Get
        End Property

        Public Sub RemoveSmallest(neighbor As Integer)
            degrees(neighbor) -= 1
            ' Nowy liść na lewo od indeksu jest mniejszy od wszystkich innych.
            If degrees(neighbor) = 1 AndAlso neighbor < scanIndex Then
                smallestLeaf = neighbor
            Else
                ScanToNextLeaf()
            End If
        End Sub

        Private Sub ScanToNextLeaf()
            scanIndex = Array.IndexOf(degrees, 1, scanIndex + 1)
            smallestLeaf = scanIndex
        End Sub
    End Class

    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim edges As New List(Of Edge)
        For i As Integer = 1 To n - 1
            Dim u As Integer = Integer.Parse(tokens.Dequeue())
            Dim v As Integer = Integer.Parse(tokens.Dequeue())
            edges.Add(New Edge With {.U = u, .V = v})
        Next
        Dim code = tokens.Select(Function(token) Integer.Parse(token)).ToList()

        Console.WriteLine(String.Join(" ", EncodePrufer(edges)))
        For Each edge As Edge In DecodePrufer(code)
            Console.WriteLine($"{edge.U} {edge.V}")
        Next
    End Sub
End Module

' Domknięcie przechodnie grafu skierowanego: algorytm Warshalla na bitach.
' Wejście: n i m, a potem m krawędzi skierowanych u v.
' Wyjście: macierz osiągalności, n wierszy po n zer i jedynek.
Option Strict On
Option Infer On

Imports System
Imports System.Collections
Imports System.Collections.Generic
Imports System.Linq

Module Program
    Function TransitiveClosure(adjacency As BitArray()) As BitArray()
        Dim reachable = Array.ConvertAll(
            adjacency, Function(row) New BitArray(row))
        For k As Integer = 0 To reachable.Length - 1
            For Each row As BitArray In reachable
                ' Kto dochodzi do k, dojdzie wszędzie tam, dokąd dochodzi k.
                If row(k) Then
                    row.Or(reachable(k))
                End If
            Next
        Next
        Return reachable
    End Function

    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim m As Integer = Integer.Parse(tokens.Dequeue())
        Dim adjacency(n - 1) As BitArray
        For v As Integer = 0 To n - 1
            adjacency(v) = New BitArray(n)
        Next
        For i As Integer = 1 To m
            Dim u As Integer = Integer.Parse(tokens.Dequeue())
            Dim v As Integer = Integer.Parse(tokens.Dequeue())
            adjacency(u)(v) = True
        Next

        For Each row As BitArray In TransitiveClosure(adjacency)
            Dim digits = From bit In row.Cast(Of Boolean)() Select If(bit, 1, 0)
            Console.WriteLine(String.Join(" ", digits))
        Next
    End Sub
End Module

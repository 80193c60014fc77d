' Mnożenie macierzy: oblicza iloczyn dwóch macierzy liczb całkowitych.
' Wejście: n, m, p, potem wierszami macierze A (n x m) i B (m x p).
' Wyjście: iloczyn AB, n wierszy po p liczb.
Option Strict On

Imports System
Imports System.Linq

Module Program
    Function MultiplyMatrices(a As Long()(), b As Long()()) As Long()()
        Dim n As Integer = a.Length
        Dim m As Integer = b.Length
        Dim p As Integer = b(0).Length
        Dim c(n - 1)() As Long
        For i As Integer = 0 To n - 1
            c(i) = New Long(p - 1) {}
            For j As Integer = 0 To p - 1
                ' Indeks k biegnie wzdłuż wiersza A i w dół kolumny B.
                Dim sum As Long = 0
                For k As Integer = 0 To m - 1
                    sum += a(i)(k) * b(k)(j)
                Next
                c(i)(j) = sum
            Next
        Next
        Return c
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n As Integer = Integer.Parse(tokens(0))
        Dim m As Integer = Integer.Parse(tokens(1))
        Dim p As Integer = Integer.Parse(tokens(2))
        Dim values As Long() =
            tokens.Skip(3).Select(Function(token) Long.Parse(token)).ToArray()
        Dim a As Long()() = values.Take(n * m).Chunk(m).ToArray()
        Dim b As Long()() = values.Skip(n * m).Chunk(p).ToArray()
        For Each row As Long() In MultiplyMatrices(a, b)
            Console.WriteLine(String.Join(" ", row))
        Next
    End Sub
End Module

' Algorytm Strassena: mnoży dwie macierze kwadratowe liczb całkowitych.
' Wejście: n, a potem n wierszy macierzy A i n wierszy macierzy B.
' Wyjście: n wierszy iloczynu AB.
Option Strict On

Imports System
Imports System.Linq

NotInheritable Class Matrix
    Private ReadOnly entries As Long(,)

    Sub New(size As Integer, getEntry As Func(Of Integer, Integer, Long))
        Me.Size = size
        entries = New Long(size - 1, size - 1) {}
        For i As Integer = 0 To size - 1
            For j As Integer = 0 To size - 1
                entries(i, j) = getEntry(i, j)
            Next
        Next
    End Sub

    ReadOnly Property Size As Integer

    Default ReadOnly Property Entry(i As Integer, j As Integer) As Long
        Get
            Return entries(i, j)
        End Get
    End Property

    Shared Operator +(a As Matrix, b As Matrix) As Matrix
        Return New Matrix(a.Size, Function(i, j) a(i, j) + b(i, j))
    End Operator

    Shared Operator -(a As Matrix, b As Matrix) As Matrix
        Return New Matrix(a.Size, Function(i, j) a(i, j) - b(i, j))
    End Operator

    ' Część bloku wystającą poza macierz wypełnia zerami.
    Function CopyBlock(
        top As Integer, left As Integer, blockSize As Integer
    ) As Matrix
        Return New Matrix(
            blockSize,
            Function(i, j)
                Dim isInside As Boolean = Math.Max(top + i, left + j) < Size
                Return If(isInside, entries(top + i, left + j), 0L)
            End Function)
    End Function
End Class

Module Program
    ' Bloki o takim lub mniejszym boku taniej jest mnożyć z definicji.
    Const Threshold As Integer = 16

    Function MultiplyNaive(a As Matrix, b As Matrix) As Matrix
        Return New Matrix(
            a.Size,
            Function(i, j)
                Dim sum As Long = 0
                For k As Integer = 0 To a.Size - 1
                    sum += a(i, k) * b(k, j)
                Next
                Return sum
            End Function)
    End Function

    Function JoinBlocks(blocks As Matrix(,)) As Matrix
        Dim half As Integer = blocks(0, 0).Size
        Return New Matrix(
            2 * half,
            Function(i, j) blocks(i \ half, j \ half)(i Mod half, j Mod half))
    End Function

    ' Bok obu macierzy musi być potęgą dwójki.
    Function MultiplyBlocks(a As Matrix, b As Matrix) As Matrix
        If a.Size <= Threshold Then
            Return MultiplyNaive(a, b)
        End If
        Dim half As Integer = a.Size \ 2
        Dim a11 As Matrix = a.CopyBlock(0, 0, half)
        Dim a12 As Matrix = a.CopyBlock(0, half, half)
        Dim a21 As Matrix = a.CopyBlock(half, 0, half)
        Dim a22 As Matrix = a.CopyBlock(half, half, half)
        Dim b11 As Matrix = b.CopyBlock(0, 0, half)
        Dim b12 As Matrix = b.CopyBlock(0, half, half)
        Dim b21 As Matrix = b.CopyBlock(half, 0, half)
        Dim b22 As Matrix = b.CopyBlock(half, half, half)

        Dim m1 As Matrix = MultiplyBlocks(a11 + a22, b11 + b22)
        Dim m2 As Matrix = MultiplyBlocks(a21 + a22, b11)
        Dim m3 As Matrix = MultiplyBlocks(a11, b12 - b22)
        Dim m4 As Matrix = MultiplyBlocks(a22, b21 - b11)
        Dim m5 As Matrix = MultiplyBlocks(a11 + a12, b22)
        Dim m6 As Matrix = MultiplyBlocks(a21 - a11, b11 + b12)
        Dim m7 As Matrix = MultiplyBlocks(a12 - a22, b21 + b22)

        Return JoinBlocks({
            {m1 + m4 - m5 + m7, m3 + m5},
            {m2 + m4, m1 - m2 + m3 + m6}
        })
    End Function

    Function Strassen(a As Matrix, b As Matrix) As Matrix
        ' Dopisane zera nie zmieniają lewego górnego rogu iloczynu.
        Dim size As Integer = 1
        While size < a.Size
            size *= 2
        End While
        Dim paddedA As Matrix = a.CopyBlock(0, 0, size)
        Dim paddedB As Matrix = b.CopyBlock(0, 0, size)
        Return MultiplyBlocks(paddedA, paddedB).CopyBlock(0, 0, a.Size)
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n As Integer = Integer.Parse(tokens(0))
        Dim values As Long() =
            tokens.Skip(1).Select(Function(token) Long.Parse(token)).ToArray()
        Dim a As New Matrix(n, Function(i, j) values(i * n + j))
        Dim b As New Matrix(n, Function(i, j) values((n + i) * n + j))
        Dim c As Matrix = Strassen(a, b)
        Dim row(n - 1) As Long
        For i As Integer = 0 To n - 1
            For j As Integer = 0 To n - 1
                row(j) = c(i, j)
            Next
            Console.WriteLine(String.Join(" ", row))
        Next
    End Sub
End Module

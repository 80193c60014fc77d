' Nawiasowanie iloczynu macierzy: wybiera najtańszą kolejność mnożeń.
' Wejście: liczba macierzy n (co najmniej 1), a potem n + 1 wymiarów.
' Wyjście: najmniejsza liczba mnożeń, a pod nią iloczyn z nawiasami.
Option Strict On
Option Infer On

Imports System

Module Program
    Function FindMatrixChainOrder(
        dimensions As Long()
    ) As (Cost As Long, Splits As Integer(,))
        Dim n As Integer = dimensions.Length - 1
        Dim costs(n - 1, n - 1) As Long
        Dim splits(n - 1, n - 1) As Integer
        ' Przedział korzysta tylko z krótszych, więc te liczymy wcześniej.
        For length As Integer = 2 To n
            For i As Integer = 0 To n - length
                Dim j As Integer = i + length - 1
                Dim resultSize As Long = dimensions(i) * dimensions(j + 1)
                costs(i, j) = Long.MaxValue
                For k As Integer = i To j - 1
                    Dim cost As Long = costs(i, k) + costs(k + 1, j) +
                        resultSize * dimensions(k + 1)
                    If cost < costs(i, j) Then
                        costs(i, j) = cost
                        splits(i, j) = k
                    End If
                Next
            Next
        Next
        Return (costs(0, n - 1), splits)
    End Function

    ' Lewy czynnik iloczynu i..j kończy się na macierzy splits(i, j).
    Function FormatProduct(
        splits As Integer(,), i As Integer, j As Integer
    ) As String
        If i = j Then
            Return $"A{i}"
        End If
        Dim left As String = FormatProduct(splits, i, splits(i, j))
        Dim right As String = FormatProduct(splits, splits(i, j) + 1, j)
        Return $"({left} {right})"
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n As Integer = Integer.Parse(tokens(0))
        Dim dimensions(n) As Long
        For i As Integer = 0 To n
            dimensions(i) = Long.Parse(tokens(i + 1))
        Next

        Dim best = FindMatrixChainOrder(dimensions)

        Console.WriteLine(best.Cost)
        Console.WriteLine(FormatProduct(best.Splits, 0, n - 1))
    End Sub
End Module

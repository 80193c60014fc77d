' Optymalne drzewo poszukiwań z przyspieszeniem Knutha.
' Wejście: n, a potem częstości kluczy 0, 1, ..., n - 1.
' Wyjście: najmniejszy koszt, a pod nim klucze drzewa w kolejności preorder.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic

Module Program
    Function FindOptimalBst(
        frequencies As Integer()
    ) As (Cost As Long, Preorder As List(Of Integer))
        Dim n As Integer = frequencies.Length
        Dim prefixSums(n) As Long
        ' Pole (i, j) opisuje drzewo z kluczy od i do j - 1.
        Dim costs(n, n) As Long
        Dim roots(n, n) As Integer
        For i As Integer = 0 To n - 1
            prefixSums(i + 1) = prefixSums(i) + frequencies(i)
            costs(i, i + 1) = frequencies(i)
            roots(i, i + 1) = i
        Next
        For length As Integer = 2 To n
            For i As Integer = 0 To n - length
                Dim j As Integer = i + length
                Dim weight As Long = prefixSums(j) - prefixSums(i)
                costs(i, j) = Long.MaxValue
                ' Korzeń leży między korzeniami przedziałów krótszych o klucz.
                For k As Integer = roots(i, j - 1) To roots(i + 1, j)
                    Dim cost As Long = weight + costs(i, k) + costs(k + 1, j)
                    If cost < costs(i, j) Then
                        costs(i, j) = cost
                        roots(i, j) = k
                    End If
                Next
            Next
        Next
        Dim preorder As New List(Of Integer)
        CollectPreorder(roots, 0, n, preorder)
        Return (costs(0, n), preorder)
    End Function

    Sub CollectPreorder(
        roots As Integer(,), i As Integer, j As Integer,
        preorder As List(Of Integer)
    )
        If i < j Then
            Dim root As Integer = roots(i, j)
            preorder.Add(root)
            CollectPreorder(roots, i, root, preorder)
            CollectPreorder(roots, root + 1, j, preorder)
        End If
    End Sub

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n As Integer = Integer.Parse(tokens(0))
        Dim frequencies(n - 1) As Integer
        For i As Integer = 0 To n - 1
            frequencies(i) = Integer.Parse(tokens(i + 1))
        Next

        Dim tree = FindOptimalBst(frequencies)

        Console.WriteLine(tree.Cost)
        Console.WriteLine(String.Join(" ", tree.Preorder))
    End Sub
End Module

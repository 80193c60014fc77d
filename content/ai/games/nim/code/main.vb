' Nim i liczby Grundy'ego: znajduje wygrywający ruch w grze w zapałki.
' Wejście: k i k dozwolonych ruchów (k = 0 to Nim), q, q razy n i n stosów.
' Wyjście: dla każdej pozycji numer stosu i liczba zapałek albo BRAK.
Option Strict On
Option Infer On

Imports System
Imports System.Linq

NotInheritable Class Move
    ReadOnly Property PileIndex As Integer
    ReadOnly Property Count As Integer

    Sub New(pileIndex As Integer, count As Integer)
        Me.PileIndex = pileIndex
        Me.Count = count
    End Sub
End Class

Module Program
    Function FindNimMove(piles As Integer()) As Move
        Dim nimSum = piles.Aggregate(0, Function(sum, size) sum Xor size)
        For i As Integer = 0 To piles.Length - 1
            Dim target As Integer = piles(i) Xor nimSum
            If target < piles(i) Then
                Return New Move(i, piles(i) - target)
            End If
        Next
        Return Nothing
    End Function

    Function ComputeGrundyNumbers(
        allowedCounts As Integer(), maxSize As Integer
    ) As Integer()
        Dim grundy(maxSize) As Integer
        ' Przy k ruchach mex nie przekracza k.
        Dim reachable(allowedCounts.Length) As Boolean
        For size As Integer = 0 To maxSize
            Array.Fill(reachable, False)
            For Each count As Integer In allowedCounts
                If count <= size Then
                    reachable(grundy(size - count)) = True
                End If
            Next
            grundy(size) = Array.IndexOf(reachable, False)
        Next
        Return grundy
    End Function

    Function FindGrundyMove(
        piles As Integer(), allowedCounts As Integer(), grundy As Integer()
    ) As Move
        ' Gramy w Nim na liczbach Grundy'ego, a potem szukamy prawdziwego ruchu.
        Dim values = piles.Select(Function(pile) grundy(pile)).ToArray()
        Dim nimMove As Move = FindNimMove(values)
        If nimMove Is Nothing Then
            Return Nothing
        End If
        Dim size As Integer = piles(nimMove.PileIndex)
        Dim target As Integer = grundy(size) - nimMove.Count
        ' Z definicji mex każda mniejsza wartość jest osiągalna.
        Dim winningCount As Integer = allowedCounts.First(
            Function(count) count <= size AndAlso grundy(size - count) = target)
        Return New Move(nimMove.PileIndex, winningCount)
    End Function

    Function ReadList() As Integer()
        Dim tokens As String() = Console.ReadLine().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Return tokens.Skip(1).
            Select(Function(token) Integer.Parse(token)).ToArray()
    End Function

    Sub Main()
        Dim allowedCounts As Integer() = ReadList()
        Dim q As Integer = Integer.Parse(Console.ReadLine())
        Dim positions(q - 1)() As Integer
        For i As Integer = 0 To q - 1
            positions(i) = ReadList()
        Next
        Dim isNim As Boolean = allowedCounts.Length = 0
        Dim sizes = positions.SelectMany(Function(piles) piles)
        ' Jedna tablica służy wszystkim pozycjom. Nim jej nie potrzebuje.
        Dim maxSize As Integer = If(isNim, 0, sizes.DefaultIfEmpty(0).Max())
        Dim grundy As Integer() = ComputeGrundyNumbers(allowedCounts, maxSize)
        For Each piles As Integer() In positions
            Dim move As Move = If(isNim,
                FindNimMove(piles),
                FindGrundyMove(piles, allowedCounts, grundy))
            If move Is Nothing Then
                Console.WriteLine("BRAK")
            Else
                Console.WriteLine($"{move.PileIndex} {move.Count}")
            End If
        Next
    End Sub
End Module

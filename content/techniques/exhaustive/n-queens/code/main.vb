' Problem n hetmanów: zlicza ustawienia, przeszukując z nawrotami.
' Wejście: n (co najmniej 1).
' Wyjście: liczba rozwiązań, a pod nią pierwsze z nich albo BRAK.
Option Strict On
Option Infer On

Imports System

Class QueensSolver
    Private ReadOnly n As Integer
    Private ReadOnly queens As Integer()
    Private ReadOnly usedColumns As Boolean()
    ' Przekątną wyznacza suma albo różnica współrzędnych pola.
    Private ReadOnly usedSums As Boolean()
    Private ReadOnly usedDifferences As Boolean()
    Private solutionCount As Long
    Private firstSolution As Integer()

    Private Sub New(n As Integer)
        Me.n = n
        ReDim queens(n - 1)
        ReDim usedColumns(n - 1)
        ReDim usedSums(2 * n - 2)
        ReDim usedDifferences(2 * n - 2)
    End Sub

    Public Shared Function SolveQueens(
        n As Integer
    ) As (SolutionCount As Long, FirstSolution As Integer())
        Dim solver As New QueensSolver(n)
        solver.PlaceQueens(0)
        Return (solver.solutionCount, solver.firstSolution)
    End Function

    Private Sub PlaceQueens(row As Integer)
        If row = n Then
            If solutionCount = 0 Then
                firstSolution = DirectCast(queens.Clone(), Integer())
            End If
            solutionCount += 1
            Return
        End If
        For column As Integer = 0 To n - 1
            If Not IsAttacked(row, column) Then
                queens(row) = column
                MarkLines(row, column, True)
                PlaceQueens(row + 1)
                ' Nawrót: zwalniamy kolumnę i obie przekątne.
                MarkLines(row, column, False)
            End If
        Next
    End Sub

    Private Function IsAttacked(row As Integer, column As Integer) As Boolean
        Return usedColumns(column) OrElse usedSums(row + column) OrElse
            usedDifferences(row - column + n - 1)
    End Function

    Private Sub MarkLines(row As Integer, column As Integer, isUsed As Boolean)
        usedColumns(column) = isUsed
        usedSums(row + column) = isUsed
        usedDifferences(row - column + n - 1) = isUsed
    End Sub
End Class

Module Program
    Sub Main()
        Dim n As Integer = Integer.Parse(Console.In.ReadToEnd())

        Dim result = QueensSolver.SolveQueens(n)

        Console.WriteLine(result.SolutionCount)
        If result.SolutionCount = 0 Then
            Console.WriteLine("BRAK")
        Else
            Console.WriteLine(String.Join(" ", result.FirstSolution))
        End If
    End Sub
End Module

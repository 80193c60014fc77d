' Sudoku: nawroty z wyborem pola o najmniejszej liczbie kandydatów.
' Wejście: 81 znaków planszy; 0 albo kropka oznacza puste pole.
' Wyjście: dziewięć wierszy rozwiązania albo BRAK.
Option Strict On
Option Infer On

Imports System
Imports System.Linq
Imports System.Numerics

Class SudokuSolver
    ' Bit numer x odpowiada cyfrze x; bitu 0 nie używamy.
    Private Const AllDigits As Integer = &B1111111110

    ' Pole w wierszu r i kolumnie c ma numer 9 * r + c.
    Private ReadOnly board(80) As Integer
    Private ReadOnly rowMasks(8) As Integer
    Private ReadOnly columnMasks(8) As Integer
    Private ReadOnly blockMasks(8) As Integer

    Public Shared Function SolveSudoku(givens As Integer()) As Integer()
        Dim solver As New SudokuSolver()
        ' Podane cyfry też mogą być ze sobą sprzeczne.
        For cell = 0 To givens.Length - 1
            If givens(cell) = 0 Then
                Continue For
            End If
            If Not solver.IsCandidate(cell, givens(cell)) Then
                Return Nothing
            End If
            solver.ToggleDigit(cell, givens(cell))
        Next
        Return If(solver.FillBoard(), solver.board, Nothing)
    End Function

    Private Shared Function GetBlock(cell As Integer) As Integer
        Dim row = cell \ 9
        Dim column = cell Mod 9
        Return (row \ 3) * 3 + column \ 3
    End Function

    Private Function GetCandidates(cell As Integer) As Integer
        Dim used = rowMasks(cell \ 9) Or columnMasks(cell Mod 9) Or
            blockMasks(GetBlock(cell))
        Return AllDigits And Not used
    End Function

    Private Function CountCandidates(cell As Integer) As Integer
        Return BitOperations.PopCount(CUInt(GetCandidates(cell)))
    End Function

    Private Function IsCandidate(cell As Integer, digit As Integer) As Boolean
        Return (GetCandidates(cell) And (1 << digit)) <> 0
    End Function

    ' Wpisuje cyfrę w puste pole, a wywołana ponownie ją wymazuje.
    Private Sub ToggleDigit(cell As Integer, digit As Integer)
        Dim bit = 1 << digit
        Dim block = GetBlock(cell)
        board(cell) = If(board(cell) = 0, digit, 0)
        rowMasks(cell \ 9) = rowMasks(cell \ 9) Xor bit
        columnMasks(cell Mod 9) = columnMasks(cell Mod 9) Xor bit
        blockMasks(block) = blockMasks(block) Xor bit
    End Sub

    Private Function FillBoard() As Boolean
        Dim emptyCells = From i In Enumerable.Range(0, 81) Where board(i) = 0
        If Not emptyCells.Any() Then
            Return True
        End If
        ' Pole bez kandydatów wygrywa i od razu wymusza nawrót.
        Dim cell = emptyCells.MinBy(AddressOf CountCandidates)
        For digit = 1 To 9
            If IsCandidate(cell, digit) Then
                ToggleDigit(cell, digit)
                If FillBoard() Then
                    Return True
                End If
                ToggleDigit(cell, digit)
            End If
        Next
        Return False
    End Function
End Class

Module Program
    Sub Main()
        Dim givens =
            From symbol In Console.In.ReadToEnd().Replace("."c, "0"c)
            Where Char.IsDigit(symbol)
            Select CInt(Char.GetNumericValue(symbol))

        Dim solution = SudokuSolver.SolveSudoku(givens.ToArray())

        If solution Is Nothing Then
            Console.WriteLine("BRAK")
            Return
        End If
        For Each digits In solution.Chunk(9)
            Console.WriteLine(String.Join("", digits))
        Next
    End Sub
End Module

' Trasa skoczka: przeszukiwanie z nawrotami i regułą Warnsdorffa.
' Wejście: bok szachownicy n (do 30), wiersz i kolumna startu.
' Wyjście: plansza z numerami kolejnych pól trasy albo BRAK.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Structure Cell
    Public Row As Integer
    Public Column As Integer
End Structure

Module Program
    ReadOnly RowOffsets As Integer() = {-2, -1, 1, 2, 2, 1, -1, -2}
    ReadOnly ColumnOffsets As Integer() = {1, 2, 2, 1, -1, -2, -2, -1}

    Function ListExits(board As Integer()(), cell As Cell) As List(Of Cell)
        Dim exits As New List(Of Cell)
        For i = 0 To RowOffsets.Length - 1
            Dim row = cell.Row + RowOffsets(i)
            Dim column = cell.Column + ColumnOffsets(i)
            Dim isInside = row >= 0 AndAlso row < board.Length AndAlso
                column >= 0 AndAlso column < board.Length
            If isInside AndAlso board(row)(column) = 0 Then
                exits.Add(New Cell With {.Row = row, .Column = column})
            End If
        Next
        Return exits
    End Function

    Function ListMoves(board As Integer()(), cell As Cell) As List(Of Cell)
        Dim center = (board.Length - 1) / 2
        ' Najpierw mniej wyjść, a przy remisie dalej od środka.
        Dim moves =
            From move In ListExits(board, cell)
            Let dy = move.Row - center
            Let dx = move.Column - center
            Order By ListExits(board, move).Count, dx * dx + dy * dy Descending
            Select move
        Return moves.ToList()
    End Function

    Function ExtendTour(
        board As Integer()(), cell As Cell, stepNumber As Integer
    ) As Boolean
        board(cell.Row)(cell.Column) = stepNumber
        If stepNumber = board.Length * board.Length Then
            Return True
        End If
        For Each move In ListMoves(board, cell)
            If ExtendTour(board, move, stepNumber + 1) Then
                Return True
            End If
            ' Na pole bez wyjść nie da się wskoczyć później.
            If ListExits(board, move).Count = 0 Then
                Exit For
            End If
        Next
        board(cell.Row)(cell.Column) = 0
        Return False
    End Function

    Function FindKnightsTour(n As Integer, start As Cell) As Integer()()
        ' Przy nieparzystym boku trasa musi się zacząć na kolorze rogów.
        If n Mod 2 = 1 AndAlso (start.Row + start.Column) Mod 2 = 1 Then
            Return Nothing
        End If
        Dim board(n - 1)() As Integer
        For row = 0 To n - 1
            ReDim board(row)(n - 1)
        Next
        Return If(ExtendTour(board, start, 1), board, Nothing)
    End Function

    Sub Main()
        Dim tokens = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n = Integer.Parse(tokens(0))
        Dim start As New Cell With {
            .Row = Integer.Parse(tokens(1)),
            .Column = Integer.Parse(tokens(2))
        }

        Dim board = FindKnightsTour(n, start)

        If board Is Nothing Then
            Console.WriteLine("BRAK")
            Return
        End If
        For Each numbers In board
            Console.WriteLine(String.Join(" ", numbers))
        Next
    End Sub
End Module

' Gra w życie: oblicza kolejne pokolenia na planszy o sklejonych brzegach.
' Wejście: n, m, liczba pokoleń t, a potem n wierszy (# żywa, . martwa).
' Wyjście: plansza po t pokoleniach.
Option Strict On

Imports System
Imports System.Linq

Module Program
    Const Alive As Char = "#"c
    Const Dead As Char = "."c

    Function CountNeighbors(
        board As String(), row As Integer, column As Integer
    ) As Integer
        Dim n As Integer = board.Length
        Dim m As Integer = board(0).Length
        Dim count As Integer = 0
        For dr As Integer = -1 To 1
            For dc As Integer = -1 To 1
                ' Dodajemy n i m, żeby reszty nie wyszły ujemne.
                Dim r As Integer = (row + dr + n) Mod n
                Dim c As Integer = (column + dc + m) Mod m
                If (dr <> 0 OrElse dc <> 0) AndAlso board(r)(c) = Alive Then
                    count += 1
                End If
            Next
        Next
        Return count
    End Function

    Function ComputeNextState(
        board As String(), row As Integer, column As Integer
    ) As Char
        Select Case CountNeighbors(board, row, column)
            Case 3
                Return Alive
            Case 2
                Return board(row)(column)
            Case Else
                Return Dead
        End Select
    End Function

    Function SimulateLife(
        board As String(), generationCount As Integer
    ) As String()
        Dim cells(board(0).Length - 1) As Char
        For k As Integer = 1 To generationCount
            Dim nextBoard(board.Length - 1) As String
            For row As Integer = 0 To board.Length - 1
                For column As Integer = 0 To cells.Length - 1
                    cells(column) = ComputeNextState(board, row, column)
                Next
                nextBoard(row) = New String(cells)
            Next
            ' Nowa plansza zastępuje starą dopiero wtedy, gdy jest cała gotowa.
            board = nextBoard
        Next
        Return board
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim generationCount As Integer = Integer.Parse(tokens(2))
        Dim board As String() = tokens.Skip(3).ToArray()
        For Each row As String In SimulateLife(board, generationCount)
            Console.WriteLine(row)
        Next
    End Sub
End Module

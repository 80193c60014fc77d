' Minimaks z cięciami alfa-beta: rozwiązuje pozycje w kółku i krzyżyku.
' Wejście: q, a potem q plansz, każda jako dziewięć znaków X, O lub kropek.
' Wyjście: dla każdej planszy wartość pozycji i najlepsze pole albo -1.
Option Strict On
Option Infer On

Imports System
Imports System.Linq

Module Program
    Const Empty As Char = "."c
    ' Wyniki to -1, 0 i 1, więc dwójka zastępuje nieskończoność.
    Const InfiniteValue As Integer = 2

    ReadOnly Lines As (A As Integer, B As Integer, C As Integer)() = {
        (0, 1, 2), (3, 4, 5), (6, 7, 8), (0, 3, 6),
        (1, 4, 7), (2, 5, 8), (0, 4, 8), (2, 4, 6)
    }

    Function EvaluateBoard(board As Char()) As Integer
        For Each line In Lines
            Dim mark As Char = board(line.A)
            If mark <> Empty AndAlso mark = board(line.B) AndAlso
                mark = board(line.C) Then
                Return If(mark = "X"c, 1, -1)
            End If
        Next
        Return 0
    End Function

    Function Minimax(
        board As Char(), isMaxTurn As Boolean, alpha As Integer, beta As Integer
    ) As (Value As Integer, Cell As Integer)
        Dim score As Integer = EvaluateBoard(board)
        If score <> 0 OrElse Not board.Contains(Empty) Then
            Return (score, -1)
        End If
        Dim worstValue As Integer = If(isMaxTurn, -InfiniteValue, InfiniteValue)
        Dim best = (Value:=worstValue, Cell:=-1)
        For cell As Integer = 0 To board.Length - 1
            If board(cell) <> Empty Then
                Continue For
            End If
            board(cell) = If(isMaxTurn, "X"c, "O"c)
            Dim value = Minimax(board, Not isMaxTurn, alpha, beta).Value
            board(cell) = Empty
            ' Nierówności są ostre, bo równy wynik może być tylko ograniczeniem.
            If isMaxTurn AndAlso value > best.Value Then
                best = (value, cell)
                alpha = Math.Max(alpha, value)
            ElseIf Not isMaxTurn AndAlso value < best.Value Then
                best = (value, cell)
                beta = Math.Min(beta, value)
            End If
            ' Cięcie: przeciwnik ma wyżej co najmniej równie dobry ruch.
            If alpha >= beta Then
                Exit For
            End If
        Next
        Return best
    End Function

    Sub Main()
        Dim q As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To q
            Dim board As Char() = Console.ReadLine().Trim().ToCharArray()
            Dim emptyCount As Integer = board.Count(Function(mark) mark = Empty)
            Dim isMaxTurn As Boolean = emptyCount Mod 2 = 1
            Dim best = Minimax(board, isMaxTurn, -InfiniteValue, InfiniteValue)
            Console.WriteLine($"{best.Value} {best.Cell}")
        Next
    End Sub
End Module

// Trasa skoczka: przeszukiwanie z nawrotami i regułą Warnsdorffa.
// Wejście: bok szachownicy n (do 30), wiersz i kolumna startu.
// Wyjście: plansza z numerami kolejnych pól trasy albo BRAK.
#nullable enable
using System;
using System.Collections.Generic;
using System.Linq;

readonly record struct Cell(int Row, int Column);

static class Program
{
    static readonly int[] RowOffsets = { -2, -1, 1, 2, 2, 1, -1, -2 };
    static readonly int[] ColumnOffsets = { 1, 2, 2, 1, -1, -2, -2, -1 };

    static List<Cell> ListExits(int[][] board, Cell cell)
    {
        int n = board.Length;
        var exits = new List<Cell>();
        for (int i = 0; i < RowOffsets.Length; i++)
        {
            int row = cell.Row + RowOffsets[i];
            int column = cell.Column + ColumnOffsets[i];
            bool isInside = row >= 0 && row < n && column >= 0 && column < n;
            if (isInside && board[row][column] == 0)
            {
                exits.Add(new Cell(row, column));
            }
        }
        return exits;
    }

    // Najpierw mniej wyjść, a przy remisie dalej od środka.
    static (int, double) RankMove(int[][] board, Cell cell)
    {
        double center = (board.Length - 1) / 2.0;
        double dy = cell.Row - center;
        double dx = cell.Column - center;
        return (ListExits(board, cell).Count, -(dx * dx + dy * dy));
    }

    static bool ExtendTour(int[][] board, Cell cell, int step)
    {
        board[cell.Row][cell.Column] = step;
        if (step == board.Length * board.Length)
        {
            return true;
        }
        List<Cell> exits = ListExits(board, cell);
        foreach (Cell move in exits.OrderBy(exit => RankMove(board, exit)))
        {
            if (ExtendTour(board, move, step + 1))
            {
                return true;
            }
            // Na pole bez wyjść nie da się wskoczyć później.
            if (ListExits(board, move).Count == 0)
            {
                break;
            }
        }
        board[cell.Row][cell.Column] = 0;
        return false;
    }

    static int[][]? FindKnightsTour(int n, Cell start)
    {
        // Przy nieparzystym boku trasa musi się zacząć na kolorze rogów.
        if (n % 2 == 1 && (start.Row + start.Column) % 2 == 1)
        {
            return null;
        }
        int[] CreateRow(int _) => new int[n];
        int[][] board = Enumerable.Range(0, n).Select(CreateRow).ToArray();
        return ExtendTour(board, start, 1) ? board : null;
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int n = int.Parse(tokens[0]);
        var start = new Cell(int.Parse(tokens[1]), int.Parse(tokens[2]));

        var board = FindKnightsTour(n, start);

        if (board == null)
        {
            Console.WriteLine("BRAK");
            return;
        }
        foreach (int[] numbers in board)
        {
            Console.WriteLine(string.Join(" ", numbers));
        }
    }
}

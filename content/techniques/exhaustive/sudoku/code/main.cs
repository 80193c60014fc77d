// Sudoku: nawroty z wyborem pola o najmniejszej liczbie kandydatów.
// Wejście: 81 znaków planszy; 0 albo kropka oznacza puste pole.
// Wyjście: dziewięć wierszy rozwiązania albo BRAK.
#nullable enable
using System;
using System.Linq;

sealed class SudokuSolver
{
    // Bit numer x odpowiada cyfrze x; bitu 0 nie używamy.
    const int AllDigits = 0b1111111110;

    // Pole w wierszu r i kolumnie c ma numer 9 * r + c.
    readonly int[] board = new int[81];
    readonly int[] rowMasks = new int[9];
    readonly int[] columnMasks = new int[9];
    readonly int[] blockMasks = new int[9];

    public static int[]? SolveSudoku(int[] givens)
    {
        var solver = new SudokuSolver();
        // Podane cyfry też mogą być ze sobą sprzeczne.
        for (int cell = 0; cell < givens.Length; cell++)
        {
            if (givens[cell] == 0)
            {
                continue;
            }
            if (!solver.IsCandidate(cell, givens[cell]))
            {
                return null;
            }
            solver.ToggleDigit(cell, givens[cell]);
        }
        return solver.FillBoard() ? solver.board : null;
    }

    static (int Row, int Column, int Block) GetUnits(int cell)
    {
        var (row, column) = Math.DivRem(cell, 9);
        return (row, column, row / 3 * 3 + column / 3);
    }

    int GetCandidates(int cell)
    {
        var (row, column, block) = GetUnits(cell);
        int used = rowMasks[row] | columnMasks[column] | blockMasks[block];
        return AllDigits & ~used;
    }

    bool IsCandidate(int cell, int digit)
    {
        return (GetCandidates(cell) & (1 << digit)) != 0;
    }

    // Wpisuje cyfrę w puste pole, a wywołana ponownie ją wymazuje.
    void ToggleDigit(int cell, int digit)
    {
        var (row, column, block) = GetUnits(cell);
        board[cell] = board[cell] == 0 ? digit : 0;
        rowMasks[row] ^= 1 << digit;
        columnMasks[column] ^= 1 << digit;
        blockMasks[block] ^= 1 << digit;
    }

    bool FillBoard()
    {
        var emptyCells = Enumerable.Range(0, 81).Where(i => board[i] == 0);
        if (!emptyCells.Any())
        {
            return true;
        }
        // Pole bez kandydatów wygrywa i od razu wymusza nawrót.
        int cell = emptyCells.MinBy(i => int.PopCount(GetCandidates(i)));
        for (int digit = 1; digit <= 9; digit++)
        {
            if (!IsCandidate(cell, digit))
            {
                continue;
            }
            ToggleDigit(cell, digit);
            if (FillBoard())
            {
                return true;
            }
            ToggleDigit(cell, digit);
        }
        return false;
    }
}

static class Program
{
    static void Main()
    {
        string input = Console.In.ReadToEnd().Replace('.', '0');
        var symbols = input.Where(char.IsDigit);
        int[] givens = symbols.Select(symbol => symbol - '0').ToArray();

        var solution = SudokuSolver.SolveSudoku(givens);

        if (solution == null)
        {
            Console.WriteLine("BRAK");
            return;
        }
        foreach (int[] digits in solution.Chunk(9))
        {
            Console.WriteLine(string.Concat(digits));
        }
    }
}

// Gra w życie: oblicza kolejne pokolenia na planszy o sklejonych brzegach.
// Wejście: n, m, liczba pokoleń t, a potem n wierszy (# żywa, . martwa).
// Wyjście: plansza po t pokoleniach.
using System;
using System.Linq;

static class Program
{
    const char Alive = '#';
    const char Dead = '.';

    static int CountNeighbors(string[] board, int row, int column)
    {
        int n = board.Length;
        int m = board[0].Length;
        int count = 0;
        for (int dr = -1; dr <= 1; dr++)
        {
            for (int dc = -1; dc <= 1; dc++)
            {
                // Dodajemy n i m, żeby reszty nie wyszły ujemne.
                char cell = board[(row + dr + n) % n][(column + dc + m) % m];
                if ((dr != 0 || dc != 0) && cell == Alive)
                {
                    count++;
                }
            }
        }
        return count;
    }

    static char ComputeNextState(string[] board, int row, int column)
    {
        int neighborCount = CountNeighbors(board, row, column);
        if (neighborCount == 2)
        {
            return board[row][column];
        }
        return neighborCount == 3 ? Alive : Dead;
    }

    static string[] SimulateLife(string[] board, int generationCount)
    {
        var cells = new char[board[0].Length];
        for (int k = 0; k < generationCount; k++)
        {
            var next = new string[board.Length];
            for (int row = 0; row < board.Length; row++)
            {
                for (int column = 0; column < cells.Length; column++)
                {
                    cells[column] = ComputeNextState(board, row, column);
                }
                next[row] = new string(cells);
            }
            // Nowa plansza zastępuje starą dopiero wtedy, gdy jest cała gotowa.
            board = next;
        }
        return board;
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int generationCount = int.Parse(tokens[2]);
        string[] board = tokens.Skip(3).ToArray();
        foreach (string row in SimulateLife(board, generationCount))
        {
            Console.WriteLine(row);
        }
    }
}

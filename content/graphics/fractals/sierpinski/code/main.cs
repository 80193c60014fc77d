// Trójkąt i dywan Sierpińskiego: maluje fraktal na kwadratowej planszy.
// Wejście: litera T (trójkąt) albo D (dywan) i stopień n.
// Wyjście: plansza, na której # to kratka zamalowana, a kropka to pusta.
using System;
using System.Linq;

static class Program
{
    // Bok musi być potęgą dwójki. Prawa górna ćwiartka zostaje pusta.
    static void FillTriangle(char[][] board, int row, int column, int size)
    {
        if (size == 1)
        {
            board[row][column] = '#';
            return;
        }
        int half = size / 2;
        FillTriangle(board, row, column, half);
        FillTriangle(board, row + half, column, half);
        FillTriangle(board, row + half, column + half, half);
    }

    // Bok musi być potęgą trójki. Środkowy kwadrat zostaje pusty.
    static void FillCarpet(char[][] board, int row, int column, int size)
    {
        if (size == 1)
        {
            board[row][column] = '#';
            return;
        }
        int third = size / 3;
        for (int i = 0; i < 3; i++)
        {
            int topRow = row + i * third;
            for (int j = 0; j < 3; j++)
            {
                if (i != 1 || j != 1)
                {
                    FillCarpet(board, topRow, column + j * third, third);
                }
            }
        }
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        bool isTriangle = tokens[0] == "T";
        int n = int.Parse(tokens[1]);
        int size = (int)Math.Round(Math.Pow(isTriangle ? 2 : 3, n));
        var board = Enumerable.Repeat('.', size * size).Chunk(size).ToArray();
        if (isTriangle)
        {
            FillTriangle(board, 0, 0, size);
        }
        else
        {
            FillCarpet(board, 0, 0, size);
        }
        foreach (char[] line in board)
        {
            Console.WriteLine(line);
        }
    }
}

// Problem n hetmanów: zlicza ustawienia, przeszukując z nawrotami.
// Wejście: n (co najmniej 1).
// Wyjście: liczba rozwiązań, a pod nią pierwsze z nich albo BRAK.
using System;

static class Program
{
    static (long SolutionCount, int[] FirstSolution) SolveQueens(int n)
    {
        var queens = new int[n];
        var usedColumns = new bool[n];
        // Przekątną wyznacza suma albo różnica współrzędnych pola.
        var usedSums = new bool[2 * n - 1];
        var usedDifferences = new bool[2 * n - 1];
        long solutionCount = 0;
        int[] firstSolution = Array.Empty<int>();

        void PlaceQueens(int row)
        {
            if (row == n)
            {
                if (solutionCount == 0)
                {
                    firstSolution = (int[])queens.Clone();
                }
                solutionCount++;
                return;
            }
            for (int column = 0; column < n; column++)
            {
                int s = row + column;
                int d = row - column + n - 1;
                if (usedColumns[column] || usedSums[s] || usedDifferences[d])
                {
                    continue;
                }
                queens[row] = column;
                usedColumns[column] = usedSums[s] = usedDifferences[d] = true;
                PlaceQueens(row + 1);
                // Nawrót: zwalniamy kolumnę i obie przekątne.
                usedColumns[column] = usedSums[s] = usedDifferences[d] = false;
            }
        }

        PlaceQueens(0);
        return (solutionCount, firstSolution);
    }

    static void Main()
    {
        int n = int.Parse(Console.In.ReadToEnd());

        var (count, columns) = SolveQueens(n);

        Console.WriteLine(count);
        Console.WriteLine(count == 0 ? "BRAK" : string.Join(" ", columns));
    }
}

// Programowanie dynamiczne: najtańsza trasa po planszy, w prawo i w dół.
// Wejście: n i m, a potem n wierszy po m kosztów.
// Wyjście: koszt trasy, a pod nim jej kroki (D: w dół, P: w prawo).
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

static class Program
{
    // Zwraca koszt najtańszego dojścia do każdego pola.
    static long[,] ComputeCheapestTotals(int[][] costs)
    {
        var totals = new long[costs.Length, costs[0].Length];
        // Idziemy wierszami, więc górny i lewy sąsiad mają już swoje wyniki.
        for (int i = 0; i < costs.Length; i++)
        {
            for (int j = 0; j < costs[i].Length; j++)
            {
                totals[i, j] = costs[i][j];
                if (i > 0 && j > 0)
                {
                    totals[i, j] +=
                        Math.Min(totals[i - 1, j], totals[i, j - 1]);
                }
                else if (i > 0)
                {
                    totals[i, j] += totals[i - 1, j];
                }
                else if (j > 0)
                {
                    totals[i, j] += totals[i, j - 1];
                }
            }
        }
        return totals;
    }

    static string RestoreRoute(long[,] totals)
    {
        int i = totals.GetLength(0) - 1;
        int j = totals.GetLength(1) - 1;
        var moves = new Stack<char>();
        // Cofamy się z mety, zawsze do sąsiada o tańszym dojściu.
        while (i > 0 || j > 0)
        {
            if (j == 0 || (i > 0 && totals[i - 1, j] <= totals[i, j - 1]))
            {
                moves.Push('D');
                i--;
            }
            else
            {
                moves.Push('P');
                j--;
            }
        }
        return string.Concat(moves);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int n = int.Parse(tokens[0]);
        int m = int.Parse(tokens[1]);
        int[][] costs = tokens.Skip(2).Select(int.Parse).Chunk(m).ToArray();

        long[,] totals = ComputeCheapestTotals(costs);

        Console.WriteLine(totals[n - 1, m - 1]);
        Console.WriteLine(RestoreRoute(totals));
    }
}

// Mnożenie macierzy: oblicza iloczyn dwóch macierzy liczb całkowitych.
// Wejście: n, m, p, potem wierszami macierze A (n x m) i B (m x p).
// Wyjście: iloczyn AB, n wierszy po p liczb.
using System;
using System.Linq;

static class Program
{
    static long[][] MultiplyMatrices(long[][] a, long[][] b)
    {
        int n = a.Length;
        int m = b.Length;
        int p = b[0].Length;
        long[][] c = Array.ConvertAll(a, row => new long[p]);
        for (int i = 0; i < n; i++)
        {
            for (int j = 0; j < p; j++)
            {
                // Indeks k biegnie wzdłuż wiersza A i w dół kolumny B.
                long sum = 0;
                for (int k = 0; k < m; k++)
                {
                    sum += a[i][k] * b[k][j];
                }
                c[i][j] = sum;
            }
        }
        return c;
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int n = int.Parse(tokens[0]);
        int m = int.Parse(tokens[1]);
        int p = int.Parse(tokens[2]);
        long[] values = tokens.Skip(3).Select(long.Parse).ToArray();
        long[][] a = values.Take(n * m).Chunk(m).ToArray();
        long[][] b = values.Skip(n * m).Chunk(p).ToArray();
        foreach (long[] row in MultiplyMatrices(a, b))
        {
            Console.WriteLine(string.Join(" ", row));
        }
    }
}

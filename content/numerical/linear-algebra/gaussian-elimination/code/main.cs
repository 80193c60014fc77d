// Eliminacja Gaussa: rozwiązuje układ n równań liniowych z n niewiadomymi.
// Wejście: n, potem n wierszy: współczynniki i wyraz wolny równania.
// Wyjście: niewiadome, BRAK (układ sprzeczny) albo INF (nieoznaczony).
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    // Liczby o mniejszym module uznajemy za zero.
    const double Epsilon = 1e-9;

    // Sprowadza macierz do postaci schodkowej i zwraca rząd jej lewej części.
    static int GaussianElimination(double[][] a)
    {
        int n = a.Length;
        int rank = 0;
        for (int k = 0; k < n; k++)
        {
            // Największy element główny daje mnożniki o module najwyżej 1.
            var candidates = Enumerable.Range(rank, n - rank);
            int pivotRow = candidates.MaxBy(i => Math.Abs(a[i][k]));
            if (Math.Abs(a[pivotRow][k]) < Epsilon)
            {
                continue;
            }
            (a[rank], a[pivotRow]) = (a[pivotRow], a[rank]);
            for (int i = rank + 1; i < n; i++)
            {
                double multiplier = a[i][k] / a[rank][k];
                for (int j = k; j <= n; j++)
                {
                    a[i][j] -= multiplier * a[rank][j];
                }
            }
            rank++;
        }
        return rank;
    }

    // Wymaga postaci schodkowej o rzędzie n.
    static double[] SubstituteBack(double[][] a)
    {
        int n = a.Length;
        var x = new double[n];
        for (int i = n - 1; i >= 0; i--)
        {
            x[i] = a[i][n];
            for (int j = i + 1; j < n; j++)
            {
                x[i] -= a[i][j] * x[j];
            }
            x[i] /= a[i][i];
        }
        return x;
    }

    // Wiersze bez elementu głównego to równania postaci 0 = c.
    static bool IsConsistent(double[][] a, int rank)
    {
        return a.Skip(rank).All(row => Math.Abs(row.Last()) < Epsilon);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int n = int.Parse(tokens[0]);
        var a = tokens.Skip(1).Select(double.Parse).Chunk(n + 1).ToArray();
        int rank = GaussianElimination(a);
        if (rank < n)
        {
            Console.WriteLine(IsConsistent(a, rank) ? "INF" : "BRAK");
            return;
        }
        double[] x = SubstituteBack(a);
        Console.WriteLine(string.Join(" ", x.Select(value => $"{value:F6}")));
    }
}

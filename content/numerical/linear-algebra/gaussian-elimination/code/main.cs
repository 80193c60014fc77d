// Eliminacja Gaussa: rozwiązuje układ n równań liniowych z n niewiadomymi.
// Wejście: n, potem n wierszy: współczynniki i wyraz wolny równania.
// Wyjście: niewiadome, BRAK (układ sprzeczny) albo INF (nieoznaczony).
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    // Względny próg zera, z zapasem na narastanie błędów zaokrągleń.
    const double Epsilon = 1e-11;

    // Próg zera każdej kolumny, proporcjonalny do jej największego modułu.
    static double[] ComputeTolerances(double[][] a)
    {
        var tolerances = new double[a[0].Length];
        for (int j = 0; j < tolerances.Length; j++)
        {
            tolerances[j] = Epsilon * a.Max(row => Math.Abs(row[j]));
        }
        return tolerances;
    }

    // Sprowadza macierz do postaci schodkowej i zwraca rząd jej lewej części.
    static int GaussianElimination(double[][] a, double[] tolerances)
    {
        int n = a.Length;
        int rank = 0;
        for (int k = 0; k < n; k++)
        {
            // Największy element główny daje mnożniki o module najwyżej 1.
            var candidates = Enumerable.Range(rank, n - rank);
            int pivotRow = candidates.MaxBy(i => Math.Abs(a[i][k]));
            if (Math.Abs(a[pivotRow][k]) <= tolerances[k])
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
    static bool IsConsistent(double[][] a, int rank, double tolerance)
    {
        return a.Skip(rank).All(row => Math.Abs(row.Last()) <= tolerance);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int n = int.Parse(tokens[0]);
        var a = tokens.Skip(1).Select(double.Parse).Chunk(n + 1).ToArray();
        double[] tolerances = ComputeTolerances(a);
        int rank = GaussianElimination(a, tolerances);
        if (rank < n)
        {
            Console.WriteLine(IsConsistent(a, rank, tolerances[n]) ? "INF"
                                                                   : "BRAK");
            return;
        }
        double[] x = SubstituteBack(a);
        Console.WriteLine(string.Join(" ", x.Select(value => $"{value:F6}")));
    }
}

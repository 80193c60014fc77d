// Metody Jacobiego i Gaussa-Seidla: iteracyjnie rozwiązują układ Ax = b.
// Wejście: n, dokładność, limit iteracji, a potem n wierszy macierzy [A | b].
// Wyjście: dla każdej z metod liczba iteracji i niewiadome albo BRAK.
#nullable enable
using System;
using System.Globalization;
using System.Linq;

enum Method
{
    Jacobi,
    GaussSeidel,
}

sealed record Solution(double[] X, int IterationCount);

static class Program
{
    // Większa zmiana oznacza rozbieżność: przerywamy przed przepełnieniem.
    const double DivergenceLimit = 1e100;

    static Solution? SolveIteratively(Method method, double[][] a, double[] b,
                                      double tolerance, int maxIterations)
    {
        int n = b.Length;
        if (Enumerable.Range(0, n).Any(i => a[i][i] == 0))
        {
            return null;
        }
        var x = new double[n];
        for (int iteration = 1; iteration <= maxIterations; iteration++)
        {
            // Jacobi czyta kopię sprzed iteracji, a Gauss-Seidel bieżące x.
            double[] source = method == Method.Jacobi ? x.ToArray() : x;
            double maxChange = 0;
            for (int i = 0; i < n; i++)
            {
                double total = 0;
                for (int j = 0; j < n; j++)
                {
                    if (j != i)
                    {
                        total += a[i][j] * source[j];
                    }
                }
                double value = (b[i] - total) / a[i][i];
                maxChange = Math.Max(maxChange, Math.Abs(value - x[i]));
                if (maxChange > DivergenceLimit)
                {
                    return null;
                }
                x[i] = value;
            }
            if (maxChange < tolerance)
            {
                return new Solution(x, iteration);
            }
        }
        return null;
    }

    static string FormatSolution(Solution? solution)
    {
        if (solution == null)
        {
            return "BRAK";
        }
        var values = solution.X.Select(value => value.ToString("F6"));
        return solution.IterationCount + " " + string.Join(" ", values);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int n = int.Parse(tokens[0]);
        double tolerance = double.Parse(tokens[1]);
        int maxIterations = int.Parse(tokens[2]);
        var rows = tokens.Skip(3).Select(double.Parse).Chunk(n + 1).ToArray();
        double[][] a = rows.Select(row => row.Take(n).ToArray()).ToArray();
        double[] b = rows.Select(row => row[n]).ToArray();
        foreach (Method method in Enum.GetValues<Method>())
        {
            var solution =
                SolveIteratively(method, a, b, tolerance, maxIterations);
            Console.WriteLine(FormatSolution(solution));
        }
    }
}

// Macierz odwrotna: wyznacza ją metodą Gaussa-Jordana.
// Wejście: n, potem n wierszy po n liczb rzeczywistych.
// Wyjście: wiersze macierzy odwrotnej albo BRAK dla macierzy osobliwej.
#nullable enable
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

    // Dla macierzy osobliwej zwraca `null`.
    static double[][]? InvertMatrix(double[][] matrix)
    {
        int n = matrix.Length;
        // Z prawej strony dopisujemy macierz jednostkową.
        double[][] a = Array.ConvertAll(matrix, row => new double[2 * n]);
        for (int i = 0; i < n; i++)
        {
            matrix[i].CopyTo(a[i], 0);
            a[i][n + i] = 1.0;
        }
        double[] tolerances = ComputeTolerances(matrix);
        for (int k = 0; k < n; k++)
        {
            var candidates = Enumerable.Range(k, n - k);
            int pivotRow = candidates.MaxBy(i => Math.Abs(a[i][k]));
            double pivot = a[pivotRow][k];
            if (Math.Abs(pivot) <= tolerances[k])
            {
                return null;
            }
            (a[k], a[pivotRow]) = (a[pivotRow], a[k]);
            a[k] = Array.ConvertAll(a[k], value => value / pivot);
            // Zerujemy kolumnę zarówno pod przekątną, jak i nad nią.
            foreach (double[] row in a.Where(other => other != a[k]))
            {
                double multiplier = row[k];
                for (int j = k; j < 2 * n; j++)
                {
                    row[j] -= multiplier * a[k][j];
                }
            }
        }
        return Array.ConvertAll(a, row => row.Skip(n).ToArray());
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int n = int.Parse(tokens[0]);
        var matrix = tokens.Skip(1).Select(double.Parse).Chunk(n).ToArray();
        var inverse = InvertMatrix(matrix);
        if (inverse is null)
        {
            Console.WriteLine("BRAK");
            return;
        }
        foreach (double[] row in inverse)
        {
            var entries = row.Select(value => value.ToString("F6"));
            Console.WriteLine(string.Join(" ", entries));
        }
    }
}

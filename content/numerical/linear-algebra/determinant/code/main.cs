// Wyznacznik macierzy: oblicza go eliminacją Gaussa.
// Wejście: n, potem n wierszy po n liczb rzeczywistych.
// Wyjście: wyznacznik z sześcioma cyframi po kropce.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    // Nadpisuje podaną macierz.
    static double ComputeDeterminant(double[][] a)
    {
        int n = a.Length;
        double determinant = 1.0;
        for (int k = 0; k < n; k++)
        {
            var candidates = Enumerable.Range(k, n - k);
            int pivotRow = candidates.MaxBy(i => Math.Abs(a[i][k]));
            // Progu nie stosujemy: mały czynnik nie oznacza małego iloczynu.
            if (a[pivotRow][k] == 0.0)
            {
                return 0.0;
            }
            if (pivotRow != k)
            {
                (a[k], a[pivotRow]) = (a[pivotRow], a[k]);
                determinant = -determinant;
            }
            determinant *= a[k][k];
            // Odejmowanie wielokrotności wiersza zachowuje wyznacznik.
            foreach (double[] row in a.Skip(k + 1))
            {
                double multiplier = row[k] / a[k][k];
                for (int j = k; j < n; j++)
                {
                    row[j] -= multiplier * a[k][j];
                }
            }
        }
        return determinant;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int n = int.Parse(tokens[0]);
        double[][] a = tokens.Skip(1).Select(double.Parse).Chunk(n).ToArray();
        Console.WriteLine($"{ComputeDeterminant(a):F6}");
    }
}

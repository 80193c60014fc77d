// Rozkład LU: znajduje PA = LU i rozwiązuje wiele układów Ax = b.
// Wejście: n i q, potem n wierszy macierzy A oraz q wektorów b.
// Wyjście: permutacja, wspólna tablica L i U oraz q rozwiązań albo BRAK.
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

    // Zastępuje macierz czynnikami: L pod przekątną, U na niej i nad nią.
    // Zwraca permutację wierszy albo `null` dla macierzy osobliwej.
    static int[]? DecomposeLu(double[][] a)
    {
        int n = a.Length;
        int[] permutation = Enumerable.Range(0, n).ToArray();
        double[] tolerances = ComputeTolerances(a);
        for (int k = 0; k < n; k++)
        {
            int r = Enumerable.Range(k, n - k).MaxBy(i => Math.Abs(a[i][k]));
            if (Math.Abs(a[r][k]) <= tolerances[k])
            {
                return null;
            }
            // Zamieniamy całe wiersze, razem z zapisanymi mnożnikami.
            (a[k], a[r]) = (a[r], a[k]);
            (permutation[k], permutation[r]) = (permutation[r], permutation[k]);
            foreach (double[] row in a.Skip(k + 1))
            {
                row[k] /= a[k][k];
                for (int j = k + 1; j < n; j++)
                {
                    row[j] -= row[k] * a[k][j];
                }
            }
        }
        return permutation;
    }

    static double[] SolveSystem(double[][] lu, int[] permutation, double[] b)
    {
        int n = lu.Length;
        double[] x = Array.ConvertAll(permutation, index => b[index]);
        // W przód: Ly = Pb. Wektor y powstaje w tablicy x.
        for (int i = 0; i < n; i++)
        {
            for (int j = 0; j < i; j++)
            {
                x[i] -= lu[i][j] * x[j];
            }
        }
        // Wstecz: Ux = y.
        for (int i = n - 1; i >= 0; i--)
        {
            for (int j = i + 1; j < n; j++)
            {
                x[i] -= lu[i][j] * x[j];
            }
            x[i] /= lu[i][i];
        }
        return x;
    }

    static void PrintVector(double[] vector)
    {
        var entries = vector.Select(value => value.ToString("F6"));
        Console.WriteLine(string.Join(" ", entries));
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int n = int.Parse(tokens[0]);
        var rows = tokens.Skip(2).Select(double.Parse).Chunk(n).ToArray();
        double[][] a = rows.Take(n).ToArray();
        var permutation = DecomposeLu(a);
        if (permutation is null)
        {
            Console.WriteLine("BRAK");
            return;
        }
        Console.WriteLine(string.Join(" ", permutation));
        Array.ForEach(a, PrintVector);
        foreach (double[] b in rows.Skip(n))
        {
            PrintVector(SolveSystem(a, permutation, b));
        }
    }
}

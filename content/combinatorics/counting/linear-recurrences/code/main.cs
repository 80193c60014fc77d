// Rekurencja liniowa: oblicza odległy wyraz ciągu, potęgując macierz.
// Wejście: k, n i moduł, potem k współczynników i k wyrazów początkowych.
// Wyjście: reszta z dzielenia wyrazu o indeksie n przez moduł.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    static long SolveLinearRecurrence(long[] coefficients, long[] initialTerms,
                                      long n, long modulus)
    {
        long ReduceModulo(long value) => (value % modulus + modulus) % modulus;

        int k = coefficients.Length;
        var power = new long[k, k];
        var state = new long[k, 1];
        // Jedynki przesuwają stan, a ostatni wiersz daje nowy wyraz.
        for (int i = 0; i < k - 1; i++)
        {
            power[i, i + 1] = 1;
        }
        for (int i = 0; i < k; i++)
        {
            power[k - 1, i] = ReduceModulo(coefficients[k - 1 - i]);
            state[i, 0] = ReduceModulo(initialTerms[i]);
        }
        // Iloczyn `power^n * state` nie zmienia się między obrotami pętli.
        for (; n > 0; n /= 2)
        {
            if (n % 2 == 1)
            {
                state = MultiplyMatrices(power, state, modulus);
            }
            power = MultiplyMatrices(power, power, modulus);
        }
        return state[0, 0];
    }

    static long[,] MultiplyMatrices(long[,] left, long[,] right, long modulus)
    {
        var product = new long[left.GetLength(0), right.GetLength(1)];
        for (int i = 0; i < product.GetLength(0); i++)
        {
            for (int j = 0; j < product.GetLength(1); j++)
            {
                // Reszta po każdym dodawaniu utrzymuje sumę w 64 bitach.
                for (int t = 0; t < right.GetLength(0); t++)
                {
                    product[i, j] += left[i, t] * right[t, j];
                    product[i, j] %= modulus;
                }
            }
        }
        return product;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        long[] numbers = Array.ConvertAll(tokens, long.Parse);
        int k = (int)numbers[0];
        long n = numbers[1];
        long modulus = numbers[2];
        long[] coefficients = numbers.Skip(3).Take(k).ToArray();
        long[] terms = numbers.Skip(3 + k).Take(k).ToArray();
        long result = SolveLinearRecurrence(coefficients, terms, n, modulus);
        Console.WriteLine(result);
    }
}

// Algorytm Karacuby: mnoży duże liczby, zapisane od cyfry jedności.
// Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
// Wyjście: iloczyn a * b.
using System;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    const int Threshold = 32;

    // Mnoży tablice długości n bez przeniesień; wynik ma 2n elementów.
    static long[] Karatsuba(ReadOnlySpan<long> a, ReadOnlySpan<long> b)
    {
        if (a.Length <= Threshold)
        {
            return MultiplyNaive(a, b);
        }
        int k = a.Length / 2;
        long[] z2 = Karatsuba(a.Slice(k), b.Slice(k));
        long[] z0 = Karatsuba(a.Slice(0, k), b.Slice(0, k));
        long[] s = Karatsuba(AddHalves(a, k), AddHalves(b, k));

        // z0 ma dokładnie 2k elementów, więc z2 zaczyna się tuż za nim.
        long[] product = z0.Concat(z2).ToArray();
        // Dodajemy z1 = s - z2 - z0 z przesunięciem o k pozycji.
        for (int i = 0; i < s.Length; i++)
        {
            product[k + i] += s[i] - z2[i] - (i < z0.Length ? z0[i] : 0);
        }
        return product;
    }

    static long[] MultiplyNaive(ReadOnlySpan<long> a, ReadOnlySpan<long> b)
    {
        var product = new long[a.Length + b.Length];
        for (int i = 0; i < a.Length; i++)
        {
            for (int j = 0; j < b.Length; j++)
            {
                product[i + j] += a[i] * b[j];
            }
        }
        return product;
    }

    // Dla nieparzystej długości starsza połowa ma o jeden element więcej.
    static long[] AddHalves(ReadOnlySpan<long> values, int k)
    {
        long[] sum = values.Slice(k).ToArray();
        for (int i = 0; i < k; i++)
        {
            sum[i] += values[i];
        }
        return sum;
    }

    static List<long> PropagateCarries(long[] columns)
    {
        var digits = new List<long>(columns);
        for (int i = 0; i + 1 < digits.Count; i++)
        {
            digits[i + 1] += digits[i] / 10;
            digits[i] %= 10;
        }
        while (digits.Count > 1 && digits.Last() == 0)
        {
            digits.RemoveAt(digits.Count - 1);
        }
        return digits;
    }

    static long[] ParseNumber(string text, int length)
    {
        var symbols = text.PadLeft(length, '0').Reverse();
        return symbols.Select(symbol => (long)(symbol - '0')).ToArray();
    }

    static void Main()
    {
        string a = (Console.ReadLine() ?? "").Trim();
        string b = (Console.ReadLine() ?? "").Trim();
        int n = Math.Max(a.Length, b.Length);
        long[] product = Karatsuba(ParseNumber(a, n), ParseNumber(b, n));
        List<long> digits = PropagateCarries(product);
        digits.Reverse();
        Console.WriteLine(string.Concat(digits));
    }
}

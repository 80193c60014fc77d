// Sumy prefiksowe: suma dowolnego fragmentu tablicy w stałym czasie.
// Wejście: n i q, potem n liczb oraz q par indeksów l r.
// Wyjście: suma a[l..r] dla każdej pary, w osobnych wierszach.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

static class Program
{
    static long[] BuildPrefixSums(int[] values)
    {
        // Pod indeksem i stoi suma pierwszych i elementów.
        var prefixSums = new long[values.Length + 1];
        for (int i = 0; i < values.Length; i++)
        {
            prefixSums[i + 1] = prefixSums[i] + values[i];
        }
        return prefixSums;
    }

    // Zwraca sumę elementów o indeksach od left do right włącznie.
    static long SumRange(long[] prefixSums, int left, int right)
    {
        return prefixSums[right + 1] - prefixSums[left];
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        var values = new int[numbers.Dequeue()];
        int queryCount = numbers.Dequeue();
        for (int i = 0; i < values.Length; i++)
        {
            values[i] = numbers.Dequeue();
        }

        long[] prefixSums = BuildPrefixSums(values);

        for (int i = 0; i < queryCount; i++)
        {
            int left = numbers.Dequeue();
            int right = numbers.Dequeue();
            Console.WriteLine(SumRange(prefixSums, left, right));
        }
    }
}

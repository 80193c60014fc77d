// Algorytm Hoare'a: znajduje liczbę, która po posortowaniu ma indeks k.
// Wejście: n i q, potem n liczb oraz q indeksów k, 0 <= k < n.
// Wyjście: znaleziona liczba dla każdego k, w osobnym wierszu.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    const int Seed = 1;

    // Przestawia tablicę. Losuje generatorem Lehmera; 0 < seed < 2^31 - 1.
    static int Quickselect(int[] values, int k, int seed)
    {
        long state = seed;
        int left = 0;
        int right = values.Length;
        // Indeks k przez cały czas leży w [left, right).
        while (true)
        {
            state = state * 48271 % 2147483647;
            int pivot = values[left + state % (right - left)];
            var bounds = PartitionRange(values, left, right, pivot);
            if (k < bounds.EqualStart)
            {
                right = bounds.EqualStart;
            }
            else if (k >= bounds.LargerStart)
            {
                left = bounds.LargerStart;
            }
            else
            {
                return pivot;
            }
        }
    }

    // Dzieli [left, right) na liczby mniejsze od pivot, równe i większe.
    static (int EqualStart, int LargerStart)
        PartitionRange(int[] values, int left, int right, int pivot)
    {
        int equalStart = left;
        int largerStart = right;
        int i = left;
        while (i < largerStart)
        {
            if (values[i] < pivot)
            {
                SwapValues(ref values[i], ref values[equalStart]);
                equalStart++;
                i++;
            }
            else if (values[i] > pivot)
            {
                // Zamiana przynosi niezbadaną liczbę, więc i stoi w miejscu.
                largerStart--;
                SwapValues(ref values[i], ref values[largerStart]);
            }
            else
            {
                i++;
            }
        }
        return (equalStart, largerStart);
    }

    static void SwapValues(ref int first, ref int second)
    {
        (first, second) = (second, first);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int queryCount = int.Parse(tokens[1]);
        int[] values = tokens.Skip(2).Take(count).Select(int.Parse).ToArray();

        foreach (string token in tokens.Skip(2 + count).Take(queryCount))
        {
            Console.WriteLine(Quickselect(values, int.Parse(token), Seed));
        }
    }
}

// Tablica rzadka: minimum przedziału niezmiennej tablicy w czasie stałym.
// Wejście: n i q, potem n liczb oraz q par l r, w których l < r.
// Wyjście: dla każdej pary minimum przedziału [l, r).
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;
using System.Numerics;
using System.Text;

sealed class SparseTable
{
    // Poziom k zawiera minima wszystkich odcinków długości 2^k.
    readonly List<int[]> levels = new();

    public SparseTable(int[] values)
    {
        levels.Add(values.ToArray());
        for (int half = 1; 2 * half <= values.Length; half *= 2)
        {
            int[] previous = levels.Last();
            var level = new int[previous.Length - half];
            for (int i = 0; i < level.Length; i++)
            {
                level[i] = Math.Min(previous[i], previous[i + half]);
            }
            levels.Add(level);
        }
    }

    // Przedział [start, stop) nie może być pusty.
    public int GetMinimum(int start, int stop)
    {
        int k = BitOperations.Log2((uint)(stop - start));
        // Odcinki mogą na siebie zachodzić: to nie zmienia minimum.
        return Math.Min(levels[k][start], levels[k][stop - (1 << k)]);
    }
}

static class Program
{
    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int n = numbers.Dequeue();
        int q = numbers.Dequeue();
        var values = new int[n];
        for (int i = 0; i < n; i++)
        {
            values[i] = numbers.Dequeue();
        }

        var table = new SparseTable(values);
        var output = new StringBuilder();
        for (int i = 0; i < q; i++)
        {
            int start = numbers.Dequeue();
            int stop = numbers.Dequeue();
            output.Append(table.GetMinimum(start, stop)).AppendLine();
        }
        Console.Write(output);
    }
}

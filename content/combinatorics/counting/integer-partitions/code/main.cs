// Podziały liczby: zlicza i wypisuje rozkłady n na dodatnie składniki.
// Wejście: liczba n od 0 do 405.
// Wyjście: p(n), a dla n od 1 do 20 także podziały, po jednym w wierszu.
using System;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    const int MaxListedN = 20;

    static long CountPartitions(int n)
    {
        var ways = new long[n + 1];
        ways[0] = 1;
        for (int part = 1; part <= n; part++)
        {
            // Sumy rosną, więc składnik part może wystąpić wiele razy.
            for (int total = part; total <= n; total++)
            {
                ways[total] += ways[total - part];
            }
        }
        return ways[n];
    }

    // Zamienia podział w następny. Dla samych jedynek zwraca fałsz.
    static bool AdvancePartition(List<int> parts)
    {
        int index = parts.FindLastIndex(value => value > 1);
        if (index < 0)
        {
            return false;
        }
        // Znaleziony składnik i jedynki za nim rozkładamy od nowa.
        int maxPart = parts[index] - 1;
        int remaining = parts.Skip(index).Sum();
        parts.RemoveRange(index, parts.Count - index);
        while (remaining > 0)
        {
            int part = Math.Min(maxPart, remaining);
            parts.Add(part);
            remaining -= part;
        }
        return true;
    }

    static void Main()
    {
        int n = int.Parse(Console.In.ReadToEnd());
        Console.WriteLine(CountPartitions(n));
        if (n >= 1 && n <= MaxListedN)
        {
            var parts = new List<int> { n };
            do
            {
                Console.WriteLine(string.Join(" ", parts));
            } while (AdvancePartition(parts));
        }
    }
}

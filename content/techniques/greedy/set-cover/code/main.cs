// Pokrycie zbioru: zachłanny algorytm aproksymacyjny.
// Wejście: n i m, a potem m zbiorów: rozmiar i elementy od 0 do n - 1.
// Wyjście: liczba wybranych zbiorów, a pod nią ich numery, albo BRAK.
#nullable enable
using System;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    static List<int>? GreedySetCover(int n, List<int[]> sets)
    {
        var uncovered = Enumerable.Range(0, n).ToHashSet();
        var chosen = new List<int>();
        int CountUncovered(int[] set) => set.Count(uncovered.Contains);

        while (uncovered.Count > 0)
        {
            // Poprzedni wybór zmienił zyski, więc liczymy je od nowa.
            int[] gains = sets.Select(CountUncovered).ToArray();
            if (gains.All(gain => gain == 0))
            {
                // Pozostałych elementów nie zawiera żaden zbiór.
                return null;
            }
            int bestIndex = Array.IndexOf(gains, gains.Max());
            chosen.Add(bestIndex);
            uncovered.ExceptWith(sets[bestIndex]);
        }
        return chosen;
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int n = numbers.Dequeue();
        int m = numbers.Dequeue();
        var sets = new List<int[]>();
        for (int i = 0; i < m; i++)
        {
            var elements = new int[numbers.Dequeue()];
            for (int j = 0; j < elements.Length; j++)
            {
                elements[j] = numbers.Dequeue();
            }
            sets.Add(elements);
        }

        var chosen = GreedySetCover(n, sets);

        if (chosen is null)
        {
            Console.WriteLine("BRAK");
            return;
        }
        Console.WriteLine(chosen.Count);
        Console.WriteLine(string.Join(" ", chosen));
    }
}

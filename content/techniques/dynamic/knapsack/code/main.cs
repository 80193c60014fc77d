// Dyskretny problem plecakowy: każdy przedmiot wolno wziąć najwyżej raz.
// Wejście: n i pojemność W, a potem n par: waga i wartość.
// Wyjście: największa wartość, a pod nią indeksy wybranych przedmiotów.
using System;
using System.Collections.Generic;
using System.Linq;

readonly record struct Item(int Weight, long Value);

readonly record struct Solution(long Value, List<int> Indexes);

static class Program
{
    static Solution SolveKnapsack(Item[] items, int capacity)
    {
        var best = new long[capacity + 1];
        // taken[i, c] mówi, czy przedmiot i poprawił wynik dla pojemności c.
        var taken = new bool[items.Length, capacity + 1];
        for (int i = 0; i < items.Length; i++)
        {
            var (weight, value) = items[i];
            // Malejąco: pola po lewej nie uwzględniają jeszcze tego przedmiotu.
            for (int c = capacity; c >= weight; c--)
            {
                long candidate = best[c - weight] + value;
                if (candidate > best[c])
                {
                    best[c] = candidate;
                    taken[i, c] = true;
                }
            }
        }

        var indexes = new List<int>();
        int remaining = capacity;
        for (int i = items.Length - 1; i >= 0; i--)
        {
            if (taken[i, remaining])
            {
                indexes.Add(i);
                remaining -= items[i].Weight;
            }
        }
        indexes.Reverse();
        return new Solution(best[capacity], indexes);
    }

    static void Main()
    {
        string[] parts = Console.In.ReadToEnd().Split();
        var tokens = new Queue<string>(parts.Where(part => part != ""));
        var items = new Item[int.Parse(tokens.Dequeue())];
        int capacity = int.Parse(tokens.Dequeue());
        for (int i = 0; i < items.Length; i++)
        {
            int weight = int.Parse(tokens.Dequeue());
            items[i] = new Item(weight, long.Parse(tokens.Dequeue()));
        }

        Solution solution = SolveKnapsack(items, capacity);

        Console.WriteLine(solution.Value);
        Console.WriteLine(string.Join(" ", solution.Indexes));
    }
}

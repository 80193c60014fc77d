// Nieograniczony problem plecakowy: przedmioty mogą się powtarzać.
// Wejście: n i pojemność W, a potem n par: dodatnia waga i wartość.
// Wyjście: największa wartość, a pod nią liczby sztuk kolejnych rodzajów.
using System;
using System.Collections.Generic;
using System.Linq;

readonly record struct Item(int Weight, long Value);

readonly record struct Solution(long Value, int[] Quantities);

static class Program
{
    static Solution SolveUnboundedKnapsack(Item[] items, int capacity)
    {
        var best = new long[capacity + 1];
        // Rodzaj ostatniej sztuki w najlepszym zestawie dla każdej pojemności.
        var lastItem = new int?[capacity + 1];
        for (int c = 1; c <= capacity; c++)
        {
            for (int i = 0; i < items.Length; i++)
            {
                var (weight, value) = items[i];
                // Mniejszy zestaw może już zawierać ten sam rodzaj.
                if (weight <= c && best[c - weight] + value > best[c])
                {
                    best[c] = best[c - weight] + value;
                    lastItem[c] = i;
                }
            }
        }

        var quantities = new int[items.Length];
        int remaining = capacity;
        while (lastItem[remaining] is int index)
        {
            quantities[index]++;
            remaining -= items[index].Weight;
        }
        return new Solution(best[capacity], quantities);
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

        Solution solution = SolveUnboundedKnapsack(items, capacity);

        Console.WriteLine(solution.Value);
        Console.WriteLine(string.Join(" ", solution.Quantities));
    }
}

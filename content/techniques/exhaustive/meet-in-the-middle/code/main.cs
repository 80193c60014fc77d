// Spotkanie w połowie drogi: największa suma podzbioru w granicach limitu.
// Wejście: n i nieujemny limit, a potem n liczb całkowitych.
// Wyjście: największa suma, a pod nią indeksy jej składników.
using System;
using System.Collections.Generic;
using System.Linq;

// Kolejne bity maski mówią, które elementy należą do podzbioru.
readonly record struct Subset(long Sum, long Mask);

static class Program
{
    static Subset MeetInTheMiddle(long[] values, long limit)
    {
        int middle = values.Length / 2;
        List<Subset> left = ListSubsets(values, 0, middle);
        List<Subset> right = ListSubsets(values, middle, values.Length);

        var best = new Subset(0, 0);
        int i = 0;
        int j = right.Count - 1;
        // Para lepsza od rekordu ma lewy indeks >= i, a prawy <= j.
        while (i < left.Count && j >= 0)
        {
            long total = left[i].Sum + right[j].Sum;
            if (total > limit)
            {
                j--;
                continue;
            }
            if (total > best.Sum)
            {
                best = new Subset(total, left[i].Mask | right[j].Mask);
            }
            i++;
        }
        return best;
    }

    // Zwraca podzbiory zakresu [start, end) w kolejności sum.
    static List<Subset> ListSubsets(long[] values, int start, int end)
    {
        var subsets = new List<Subset> { new(0, 0) };
        for (int i = start; i < end; i++)
        {
            foreach (var (sum, mask) in subsets.ToArray())
            {
                subsets.Add(new Subset(sum + values[i], mask | (1L << i)));
            }
        }
        subsets.Sort((a, b) => a.Sum.CompareTo(b.Sum));
        return subsets;
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        long[] numbers = tokens.Select(long.Parse).ToArray();
        long limit = numbers[1];
        long[] values = numbers.Skip(2).ToArray();

        Subset best = MeetInTheMiddle(values, limit);

        bool IsChosen(int i) => ((best.Mask >> i) & 1) == 1;
        var indexes = Enumerable.Range(0, values.Length).Where(IsChosen);
        Console.WriteLine(best.Sum);
        Console.WriteLine(string.Join(" ", indexes));
    }
}

// Pakowanie do pojemników metodą FFD: wynik bliski najmniejszemu możliwemu.
// Wejście: n i pojemność, a potem n dodatnich rozmiarów.
// Wyjście: liczba pojemników i zawartość każdego z nich albo BRAK.
#nullable enable
using System;
using System.Collections.Generic;
using System.Linq;

sealed class Bin
{
    public int FreeSpace { get; set; }
    public List<int> Sizes { get; } = new();
}

static class Program
{
    // Zwraca null, gdy któryś przedmiot przekracza pojemność.
    static List<Bin>? PackFirstFitDecreasing(int[] sizes, int capacity)
    {
        if (sizes.Any(size => size > capacity))
        {
            return null;
        }
        var bins = new List<Bin>();
        // Małe przedmioty zostają na koniec, żeby wypełnić luki po dużych.
        foreach (int size in sizes.OrderDescending())
        {
            var target = bins.Find(bin => bin.FreeSpace >= size);
            if (target is null)
            {
                target = new Bin { FreeSpace = capacity };
                bins.Add(target);
            }
            target.Sizes.Add(size);
            target.FreeSpace -= size;
        }
        return bins;
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int[] numbers = Array.ConvertAll(tokens, int.Parse);
        int capacity = numbers[1];
        int[] sizes = numbers.Skip(2).Take(numbers[0]).ToArray();

        var bins = PackFirstFitDecreasing(sizes, capacity);

        if (bins is null)
        {
            Console.WriteLine("BRAK");
            return;
        }
        Console.WriteLine(bins.Count);
        foreach (Bin bin in bins)
        {
            Console.WriteLine(string.Join(" ", bin.Sizes));
        }
    }
}

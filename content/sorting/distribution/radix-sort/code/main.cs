// Sortowanie pozycyjne: porządkuje liczby całkowite od najmłodszej cyfry.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    const int Base = 256;

    static void RadixSort(int[] values)
    {
        if (values.Length == 0)
        {
            return;
        }
        long minimum = values.Min();
        long maxKey = values.Max() - minimum;
        // Waga po ostatnim przebiegu może nie mieścić się w 32 bitach.
        for (long weight = 1; weight <= maxKey; weight *= Base)
        {
            SortByDigit(values, minimum, weight);
        }
    }

    static void SortByDigit(int[] values, long minimum, long weight)
    {
        // Kluczem jest odległość od minimum, więc nigdy nie jest on ujemny.
        int GetDigit(int value) => (int)((value - minimum) / weight % Base);

        var counts = new int[Base];
        foreach (int value in values)
        {
            counts[GetDigit(value)]++;
        }
        var positions = new int[Base];
        for (int digit = 1; digit < Base; digit++)
        {
            positions[digit] = positions[digit - 1] + counts[digit - 1];
        }
        // Liczby o równych cyfrach zachowują dotychczasową kolejność.
        var buffer = new int[values.Length];
        foreach (int value in values)
        {
            buffer[positions[GetDigit(value)]++] = value;
        }
        buffer.CopyTo(values, 0);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int[] values = tokens.Skip(1).Take(count).Select(int.Parse).ToArray();

        RadixSort(values);

        Console.WriteLine(string.Join(" ", values));
    }
}

// Zliczanie inwersji: liczy pary, w których większa liczba stoi wcześniej.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: liczba inwersji.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    public static long CountInversions(int[] values)
    {
        // Sortujemy kopię, żeby nie zmienić danych.
        int[] copy = values.ToArray();
        return SortAndCount(copy, new int[copy.Length], 0, copy.Length);
    }

    // Sortuje fragment [start, end) i zwraca liczbę jego inwersji.
    static long SortAndCount(int[] values, int[] buffer, int start, int end)
    {
        if (end - start < 2)
        {
            return 0;
        }
        int middle = start + (end - start) / 2;
        long inversions = SortAndCount(values, buffer, start, middle);
        inversions += SortAndCount(values, buffer, middle, end);

        Array.Copy(values, start, buffer, start, end - start);
        int i = start;
        int j = middle;
        for (int k = start; k < end; k++)
        {
            if (i < middle && (j == end || buffer[i] <= buffer[j]))
            {
                values[k] = buffer[i++];
            }
            else
            {
                values[k] = buffer[j++];
                // Cała reszta lewej połowy jest większa od tego elementu.
                inversions += middle - i;
            }
        }
        return inversions;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int[] values = tokens.Skip(1).Take(count).Select(int.Parse).ToArray();
        Console.WriteLine(CountInversions(values));
    }
}

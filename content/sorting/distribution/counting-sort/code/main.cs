// Sortowanie przez zliczanie: porządkuje liczby z wąskiego zakresu.
// Wejście: n, a potem n liczb całkowitych różniących się najwyżej o milion.
// Wyjście: posortowane liczby w jednym wierszu.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    static int[] CountingSort(int[] values)
    {
        if (values.Length == 0)
        {
            return Array.Empty<int>();
        }
        // Po odjęciu minimum także liczby ujemne są poprawnymi indeksami.
        int minimum = values.Min();
        var counts = new int[values.Max() - minimum + 1];
        foreach (int value in values)
        {
            counts[value - minimum]++;
        }

        // Blok danej wartości zaczyna się za wszystkimi mniejszymi.
        var positions = new int[counts.Length];
        for (int key = 1; key < counts.Length; key++)
        {
            positions[key] = positions[key - 1] + counts[key - 1];
        }

        // Bloki wypełniamy od lewej, więc równe klucze zachowują kolejność.
        var result = new int[values.Length];
        foreach (int value in values)
        {
            result[positions[value - minimum]++] = value;
        }
        return result;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int[] values = tokens.Skip(1).Take(count).Select(int.Parse).ToArray();
        Console.WriteLine(string.Join(" ", CountingSort(values)));
    }
}

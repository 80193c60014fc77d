// Sortowanie bąbelkowe: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    static void BubbleSort(int[] values)
    {
        // Elementy za indeksem last stoją już na swoich miejscach.
        for (int last = values.Length - 1; last > 0; last--)
        {
            bool swapped = false;
            for (int i = 0; i < last; i++)
            {
                // Ostra nierówność zachowuje kolejność równych elementów.
                if (values[i] > values[i + 1])
                {
                    (values[i], values[i + 1]) = (values[i + 1], values[i]);
                    swapped = true;
                }
            }
            if (!swapped)
            {
                break;
            }
        }
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int[] values = tokens.Skip(1).Take(count).Select(int.Parse).ToArray();

        BubbleSort(values);

        Console.WriteLine(string.Join(" ", values));
    }
}

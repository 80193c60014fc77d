// Sortowanie przez wybieranie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    static void SelectionSort(int[] values)
    {
        // Przed indeksem i stoją najmniejsze elementy, już uporządkowane.
        for (int i = 0; i < values.Length - 1; i++)
        {
            int minIndex = i;
            for (int j = i + 1; j < values.Length; j++)
            {
                if (values[j] < values[minIndex])
                {
                    minIndex = j;
                }
            }
            // Minimum znamy dopiero po obejrzeniu całej reszty tablicy.
            if (minIndex != i)
            {
                (values[i], values[minIndex]) = (values[minIndex], values[i]);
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

        SelectionSort(values);

        Console.WriteLine(string.Join(" ", values));
    }
}

// Sortowanie przez wstawianie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    static void InsertionSort(int[] values)
    {
        // Elementy przed indeksem i są uporządkowane między sobą.
        for (int i = 1; i < values.Length; i++)
        {
            int key = values[i];
            int j = i;
            // Ustępują tylko większe elementy, więc równe zachowują kolejność.
            while (j > 0 && values[j - 1] > key)
            {
                values[j] = values[j - 1];
                j--;
            }
            values[j] = key;
        }
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int[] values = tokens.Skip(1).Take(count).Select(int.Parse).ToArray();

        InsertionSort(values);

        Console.WriteLine(string.Join(" ", values));
    }
}

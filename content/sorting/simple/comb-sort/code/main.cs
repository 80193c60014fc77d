// Sortowanie grzebieniowe: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    static void CombSort(int[] values)
    {
        int gap = values.Length;
        bool swapped;
        // Porządek potwierdza dopiero przebieg z odstępem 1 i bez zamian.
        do
        {
            // Dzielimy odstęp przez 1,3, ale nie schodzimy poniżej 1.
            gap = Math.Max(1, (int)(gap * 10L / 13));
            swapped = false;
            for (int i = 0; i + gap < values.Length; i++)
            {
                if (values[i] > values[i + gap])
                {
                    (values[i], values[i + gap]) = (values[i + gap], values[i]);
                    swapped = true;
                }
            }
        } while (gap > 1 || swapped);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int[] values = tokens.Skip(1).Take(count).Select(int.Parse).ToArray();

        CombSort(values);

        Console.WriteLine(string.Join(" ", values));
    }
}

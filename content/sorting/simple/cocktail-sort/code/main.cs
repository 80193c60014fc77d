// Sortowanie koktajlowe: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    static void CocktailSort(int[] values)
    {
        // Elementy spoza zakresu od left do right są już na swoich miejscach.
        int left = 0;
        int right = values.Length - 1;
        while (left < right)
        {
            int lastSwap = left;
            for (int i = left; i < right; i++)
            {
                if (values[i] > values[i + 1])
                {
                    (values[i], values[i + 1]) = (values[i + 1], values[i]);
                    lastSwap = i;
                }
            }
            // Za ostatnią zamianą wszystko jest uporządkowane.
            right = lastSwap;

            for (int i = right; i > left; i--)
            {
                if (values[i - 1] > values[i])
                {
                    (values[i - 1], values[i]) = (values[i], values[i - 1]);
                    lastSwap = i;
                }
            }
            // Po przebiegu bez zamian granice się spotykają.
            left = lastSwap;
        }
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int[] values = tokens.Skip(1).Take(count).Select(int.Parse).ToArray();

        CocktailSort(values);

        Console.WriteLine(string.Join(" ", values));
    }
}

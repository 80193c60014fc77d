// Sortowanie Shella: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    static void ShellSort(int[] values)
    {
        // Odstępy Knutha: 1, 4, 13, 40... Dzielenie przez 3 cofa o jeden wyraz.
        int firstGap = 1;
        while (firstGap < values.Length / 3)
        {
            firstGap = 3 * firstGap + 1;
        }
        for (int gap = firstGap; gap >= 1; gap /= 3)
        {
            SortGroups(values, gap);
        }
    }

    static void SortGroups(int[] values, int gap)
    {
        // Przed indeksem i każda grupa (co gap elementów) jest uporządkowana.
        for (int i = gap; i < values.Length; i++)
        {
            int key = values[i];
            int j = i;
            while (j >= gap && values[j - gap] > key)
            {
                values[j] = values[j - gap];
                j -= gap;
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

        ShellSort(values);

        Console.WriteLine(string.Join(" ", values));
    }
}

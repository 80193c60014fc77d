// Sortowanie szybkie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    const int Seed = 1;

    static void Quicksort(int[] values, int seed)
    {
        // Tasowanie burzy układy danych, które dawałyby nierówne podziały.
        ShuffleValues(values, seed);
        SortRange(values, 0, values.Length - 1);
    }

    // Sortuje fragment od left do right włącznie.
    static void SortRange(int[] values, int left, int right)
    {
        // Krótszą część sortuje rekurencja, a dłuższą pętla:
        // dzięki temu stos ma głębokość O(log n).
        while (left < right)
        {
            int split = Partition(values, left, right);
            if (split - left < right - split)
            {
                SortRange(values, left, split);
                left = split + 1;
            }
            else
            {
                SortRange(values, split + 1, right);
                right = split;
            }
        }
    }

    // Podział Hoare'a. Zwraca indeks, na którym kończy się lewa część.
    static int Partition(int[] values, int left, int right)
    {
        // Środek zaokrąglony w dół gwarantuje dwie niepuste części.
        int pivot = values[left + (right - left) / 2];
        int i = left;
        int j = right;
        while (true)
        {
            // Oba indeksy stają też na elementach równych osiowemu,
            // więc powtórzenia rozkładają się na obie części.
            while (values[i] < pivot)
            {
                i++;
            }
            while (values[j] > pivot)
            {
                j--;
            }
            if (i >= j)
            {
                return j;
            }
            (values[i], values[j]) = (values[j], values[i]);
            i++;
            j--;
        }
    }

    // Tasowanie Fishera-Yatesa z generatorem Lehmera; 0 < seed < 2^31 - 1.
    static void ShuffleValues(int[] values, int seed)
    {
        long state = seed;
        for (int i = values.Length - 1; i > 0; i--)
        {
            state = state * 48271 % 2147483647;
            int j = (int)(state % (i + 1));
            (values[i], values[j]) = (values[j], values[i]);
        }
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int[] values = tokens.Skip(1).Take(count).Select(int.Parse).ToArray();

        Quicksort(values, Seed);

        Console.WriteLine(string.Join(" ", values));
    }
}

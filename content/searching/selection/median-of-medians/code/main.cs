// Magiczne piątki: wybiera liczbę o indeksie k w kolejności niemalejącej.
// Wejście: n i q, potem n liczb oraz q indeksów k, 0 <= k < n.
// Wyjście: wybrana liczba dla każdego k, w osobnym wierszu.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    const int GroupSize = 5;

    static int SelectByMedians(int[] values, int k)
    {
        if (values.Length <= GroupSize)
        {
            return values.Order().ElementAt(k);
        }
        int pivot = FindMedianOfMedians(values);
        // Kopie elementu osiowego nie trafiają do żadnej z części.
        int[] smaller = Array.FindAll(values, value => value < pivot);
        int[] larger = Array.FindAll(values, value => value > pivot);
        if (k < smaller.Length)
        {
            return SelectByMedians(smaller, k);
        }
        int largerStart = values.Length - larger.Length;
        if (k >= largerStart)
        {
            return SelectByMedians(larger, k - largerStart);
        }
        return pivot;
    }

    // Po każdej stronie wyniku leży najwyżej 7n/10 + 2 spośród n liczb.
    static int FindMedianOfMedians(int[] values)
    {
        int[] medians = values.Chunk(GroupSize).Select(FindMedian).ToArray();
        // Sortowanie wszystkich median zepsułoby czas liniowy.
        return FindMedian(medians);
    }

    static int FindMedian(int[] values)
    {
        return SelectByMedians(values, values.Length / 2);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int queryCount = int.Parse(tokens[1]);
        int[] values = tokens.Skip(2).Take(count).Select(int.Parse).ToArray();

        foreach (string token in tokens.Skip(2 + count).Take(queryCount))
        {
            Console.WriteLine(SelectByMedians(values, int.Parse(token)));
        }
    }
}

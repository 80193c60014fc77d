// Sortowanie kubełkowe: n kubełków, każdy sortowany przez wstawianie.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: posortowane liczby w jednym wierszu.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

static class Program
{
    static void BucketSort(int[] values)
    {
        if (values.Length == 0)
        {
            return;
        }
        // Iloczyn we wzorze na numer kubełka wymaga 64 bitów.
        long minimum = values.Min();
        // Dzięki dodanej jedynce numer kubełka jest zawsze mniejszy od n.
        long rangeSize = values.Max() - minimum + 1;

        var buckets = new List<int>[values.Length];
        for (int i = 0; i < buckets.Length; i++)
        {
            buckets[i] = new List<int>();
        }
        foreach (int value in values)
        {
            long index = (value - minimum) * buckets.Length / rangeSize;
            buckets[index].Add(value);
        }

        int position = 0;
        foreach (List<int> bucket in buckets)
        {
            InsertionSort(bucket);
            bucket.CopyTo(values, position);
            position += bucket.Count;
        }
    }

    static void InsertionSort(List<int> bucket)
    {
        for (int i = 1; i < bucket.Count; i++)
        {
            int value = bucket[i];
            int j = i;
            while (j > 0 && bucket[j - 1] > value)
            {
                bucket[j] = bucket[j - 1];
                j--;
            }
            bucket[j] = value;
        }
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int[] values = tokens.Skip(1).Take(count).Select(int.Parse).ToArray();

        BucketSort(values);

        Console.WriteLine(string.Join(" ", values));
    }
}

// Wyszukiwanie wykładnicze: podwaja skoki, a potem połowi ostatni z nich.
// Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
// Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    static int ExponentialSearch(int[] values, int key)
    {
        int left = 0;
        int right = 0;
        // Sprawdzamy indeksy 0, 1, 3, 7, ... Elementy przed left są za małe.
        while (right < values.Length && values[right] < key)
        {
            left = right + 1;
            right = 2 * right + 1;
        }
        // Ostatni skok mógł wyjść poza tablicę.
        right = Math.Min(right, values.Length);
        int index = FindLowerBound(values, left, right, key);
        return index < values.Length && values[index] == key ? index : -1;
    }

    // Zwraca pierwszy indeks z [left, right) o wartości >= key albo right.
    // `Array.BinarySearch` nie gwarantuje pierwszego wystąpienia.
    static int FindLowerBound(int[] values, int left, int right, int key)
    {
        while (left < right)
        {
            int middle = left + (right - left) / 2;
            if (values[middle] < key)
            {
                left = middle + 1;
            }
            else
            {
                right = middle;
            }
        }
        return left;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        int[] numbers = tokens.Select(int.Parse).ToArray();
        int count = numbers[0];
        int queryCount = numbers[1];
        int[] values = numbers.Skip(2).Take(count).ToArray();

        foreach (int key in numbers.Skip(2 + count).Take(queryCount))
        {
            Console.WriteLine(ExponentialSearch(values, key));
        }
    }
}

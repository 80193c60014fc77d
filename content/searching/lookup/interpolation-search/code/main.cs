// Wyszukiwanie interpolacyjne: szacuje indeks klucza z jego wartości.
// Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
// Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    // Wymaga values[left] < key <= values[right], więc nie dzieli przez zero.
    static int EstimateIndex(int[] values, int left, int right, int key)
    {
        // W serii kopii klucza wzór cofałby się tylko o jedną komórkę.
        if (values[right - 1] == key && values[right] == key)
        {
            return left + (right - left) / 2;
        }
        long offset = (long)key - values[left];
        long span = (long)values[right] - values[left];
        return left + (int)(offset * (right - left) / span);
    }

    static int InterpolationSearch(int[] values, int key)
    {
        int left = 0;
        int right = values.Length - 1;
        int found = -1;
        while (left <= right && values[left] <= key && key <= values[right])
        {
            if (values[left] == key)
            {
                return left;
            }
            int probe = EstimateIndex(values, left, right, key);
            // Po trafieniu szukamy jeszcze wcześniejszej kopii klucza.
            if (values[probe] == key)
            {
                found = probe;
            }
            if (values[probe] < key)
            {
                left = probe + 1;
            }
            else
            {
                right = probe - 1;
            }
        }
        return found;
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
            Console.WriteLine(InterpolationSearch(values, key));
        }
    }
}

// Wyszukiwanie binarne: znajduje klucz w posortowanej tablicy.
// Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
// Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    static int BinarySearch(int[] values, int key)
    {
        int left = 0;
        int right = values.Length;
        // Elementy przed left są mniejsze od klucza, a od right wzwyż nie są.
        while (left < right)
        {
            // Suma left + right mogłaby przekroczyć zakres typu.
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
        return left < values.Length && values[left] == key ? left : -1;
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
            Console.WriteLine(BinarySearch(values, key));
        }
    }
}

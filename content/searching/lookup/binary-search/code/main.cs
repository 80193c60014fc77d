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

    // Niezbadany przedział to [left, right), na początku cała tablica.
    static int BinarySearchRecursive(int[] values, int key, int left, int right)
    {
        if (left == right)
        {
            return left < values.Length && values[left] == key ? left : -1;
        }
        int middle = left + (right - left) / 2;
        if (values[middle] < key)
        {
            return BinarySearchRecursive(values, key, middle + 1, right);
        }
        return BinarySearchRecursive(values, key, left, middle);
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
            int index = BinarySearch(values, key);
            // Obie wersje muszą wskazać ten sam indeks.
            if (index != BinarySearchRecursive(values, key, 0, count))
            {
                throw new InvalidOperationException(
                    $"Index mismatch for key {key}");
            }
            Console.WriteLine(index);
        }
    }
}

// Sortowanie przez scalanie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    public static void MergeSort(int[] values)
    {
        // Jeden bufor wystarcza wszystkim scaleniom.
        SortRange(values, new int[values.Length], 0, values.Length - 1);
    }

    // Sortuje fragment od left do right włącznie.
    static void SortRange(int[] values, int[] buffer, int left, int right)
    {
        if (left >= right)
        {
            return;
        }
        int middle = left + (right - left) / 2;
        SortRange(values, buffer, left, middle);
        SortRange(values, buffer, middle + 1, right);
        MergeHalves(values, buffer, left, middle, right);
    }

    static void MergeHalves(int[] values, int[] buffer, int left, int middle,
                            int right)
    {
        Array.Copy(values, left, buffer, left, right - left + 1);
        int i = left;
        int j = middle + 1;
        int k = left;
        while (i <= middle && j <= right)
        {
            // Przy remisie wygrywa lewa połowa: stąd stabilność.
            if (buffer[i] <= buffer[j])
            {
                values[k++] = buffer[i++];
            }
            else
            {
                values[k++] = buffer[j++];
            }
        }
        // Dopisujemy resztę lewej połowy. Reszta prawej już jest na miejscu.
        Array.Copy(buffer, i, values, k, middle - i + 1);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int[] values = tokens.Skip(1).Take(count).Select(int.Parse).ToArray();

        MergeSort(values);

        Console.WriteLine(string.Join(" ", values));
    }
}

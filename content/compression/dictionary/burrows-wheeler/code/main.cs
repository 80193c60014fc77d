// Transformata Burrowsa-Wheelera i transformata odwrotna.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: ostatnia kolumna, numer wiersza z oryginałem, odtworzony tekst.
using System;
using System.Linq;

readonly record struct Transform(string LastColumn, int PrimaryIndex);

static class Program
{
    // Zwraca początki posortowanych przesunięć; przy remisie rosnąco.
    static int[] SortRotations(string text)
    {
        int n = text.Length;
        int[] order = Enumerable.Range(0, n).ToArray();
        int[] rank = text.Select(symbol => (int)symbol).ToArray();
        var keys = new long[n];
        for (int h = 1; h < n; h *= 2)
        {
            // Klucz fragmentu długości 2h to rangi obu połówek, po 32 bity.
            for (int i = 0; i < n; i++)
            {
                keys[i] = ((long)rank[i] << 32) + rank[(i + h) % n];
            }
            order = order.OrderBy(start => keys[start]).ToArray();
            int newRank = 0;
            for (int j = 0; j < n; j++)
            {
                if (j > 0 && keys[order[j]] != keys[order[j - 1]])
                {
                    newRank++;
                }
                rank[order[j]] = newRank;
            }
        }
        return order;
    }

    static Transform EncodeBwt(string text)
    {
        int n = text.Length;
        if (n == 0)
        {
            return new Transform("", 0);
        }
        int[] order = SortRotations(text);
        var symbols = order.Select(start => text[(start + n - 1) % n]);
        return new Transform(string.Concat(symbols), Array.IndexOf(order, 0));
    }

    static string DecodeBwt(string lastColumn, int primaryIndex)
    {
        // Grupowanie zachowuje kolejność wierszy o równych znakach.
        var rows = Enumerable.Range(0, lastColumn.Length);
        var buckets = rows.GroupBy(j => lastColumn[j]);
        var sortedBuckets = buckets.OrderBy(bucket => bucket.Key);
        int[] nextRows = sortedBuckets.SelectMany(bucket => bucket).ToArray();

        var symbols = new char[lastColumn.Length];
        int row = primaryIndex;
        for (int i = 0; i < symbols.Length; i++)
        {
            row = nextRows[row];
            symbols[i] = lastColumn[row];
        }
        return new string(symbols);
    }

    static void Main()
    {
        var (lastColumn, primaryIndex) = EncodeBwt(Console.ReadLine() ?? "");
        Console.WriteLine(lastColumn);
        Console.WriteLine(primaryIndex);
        Console.WriteLine(DecodeBwt(lastColumn, primaryIndex));
    }
}

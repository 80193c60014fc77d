// Tablica sufiksowa (podwajanie) i tablica LCP (algorytm Kasaiego).
// Wejście: jeden wiersz małych liter od a do z.
// Wyjście: tablica sufiksowa, a w drugim wierszu tablica LCP.
using System;
using System.Linq;

static class Program
{
    const int AlphabetSize = 26;

    static int[] BuildSuffixArray(string text)
    {
        int n = text.Length;
        int[] rank = text.Select(letter => letter - 'a' + 1).ToArray();
        int[] sa = SortByRank(Enumerable.Range(0, n).ToArray(), rank);
        for (int k = 1; k < n; k *= 2)
        {
            // Kolejność według drugich połówek; puste połówki idą pierwsze.
            var shifted = sa.Where(i => i >= k).Select(i => i - k);
            int[] order = Enumerable.Range(n - k, k).Concat(shifted).ToArray();
            sa = SortByRank(order, rank);
            rank = CombineRanks(sa, rank, k);
            if (rank[sa[n - 1]] == n)
            {
                break;
            }
        }
        return sa;
    }

    // Stabilne sortowanie przez zliczanie.
    static int[] SortByRank(int[] order, int[] rank)
    {
        var counts = new int[Math.Max(order.Length, AlphabetSize) + 1];
        foreach (int r in rank)
        {
            counts[r]++;
        }
        for (int r = 1; r < counts.Length; r++)
        {
            counts[r] += counts[r - 1];
        }
        var sorted = new int[order.Length];
        for (int j = order.Length - 1; j >= 0; j--)
        {
            sorted[--counts[rank[order[j]]]] = order[j];
        }
        return sorted;
    }

    // Z rang fragmentów długości k tworzy rangi fragmentów długości 2k.
    static int[] CombineRanks(int[] sa, int[] rank, int k)
    {
        var combined = new int[sa.Length];
        var previousKey = (0, 0);
        int keyCount = 0;
        foreach (int i in sa)
        {
            var key = (rank[i], i + k < sa.Length ? rank[i + k] : 0);
            if (key != previousKey)
            {
                keyCount++;
            }
            combined[i] = keyCount;
            previousKey = key;
        }
        return combined;
    }

    static int[] BuildLcpArray(string text, int[] sa)
    {
        int n = text.Length;
        var row = new int[n];
        for (int j = 0; j < n; j++)
        {
            row[sa[j]] = j;
        }
        var lcp = new int[n];
        int h = 0;
        for (int i = 0; i < n; i++)
        {
            if (row[i] == 0)
            {
                continue;
            }
            int p = sa[row[i] - 1];
            while (Math.Max(i, p) + h < n && text[i + h] == text[p + h])
            {
                h++;
            }
            lcp[row[i]] = h;
            // Następny sufiks traci najwyżej jedną wspólną literę.
            h = Math.Max(h - 1, 0);
        }
        return lcp;
    }

    static void Main()
    {
        string text = (Console.ReadLine() ?? "").Trim();
        int[] sa = BuildSuffixArray(text);
        Console.WriteLine(string.Join(" ", sa));
        Console.WriteLine(string.Join(" ", BuildLcpArray(text, sa)));
    }
}

// Indeks odwrócony: znajduje dokumenty ze wszystkimi słowami zapytania.
// Wejście: n i n dokumentów, q i q niepustych zapytań, po jednym w wierszu.
// Wyjście: dla każdego zapytania liczba dokumentów i ich numery od zera.
using System;
using System.Collections.Generic;
using System.Linq;

sealed class InvertedIndex
{
    // Dla każdego słowa rosnące numery dokumentów.
    readonly Dictionary<string, List<int>> postings = new();
    int documentCount;

    public void AddDocument(string[] words)
    {
        int id = documentCount++;
        foreach (string word in words)
        {
            if (!postings.TryGetValue(word, out var ids))
            {
                ids = new List<int>();
                postings.Add(word, ids);
            }
            // Bieżący numer może stać tylko na końcu listy.
            if (ids.Count == 0 || ids.Last() != id)
            {
                ids.Add(id);
            }
        }
    }

    public IReadOnlyList<int> FindDocuments(string[] words)
    {
        if (!words.All(postings.ContainsKey))
        {
            return Array.Empty<int>();
        }
        var lists = words.Select(word => postings[word]);
        // Najkrótsza lista ogranicza długość każdego wyniku pośredniego.
        return lists.OrderBy(ids => ids.Count).Aggregate(IntersectLists);
    }

    static List<int> IntersectLists(List<int> a, List<int> b)
    {
        var common = new List<int>();
        int i = 0;
        int j = 0;
        while (i < a.Count && j < b.Count)
        {
            if (a[i] == b[j])
            {
                common.Add(a[i]);
                i++;
                j++;
            }
            else if (a[i] < b[j])
            {
                i++;
            }
            else
            {
                j++;
            }
        }
        return common;
    }
}

static class Program
{
    static string[] ReadWords()
    {
        string line = Console.ReadLine() ?? "";
        return line.Split(' ', StringSplitOptions.RemoveEmptyEntries);
    }

    static void Main()
    {
        var index = new InvertedIndex();
        int n = int.Parse(Console.ReadLine() ?? "");
        for (int i = 0; i < n; i++)
        {
            index.AddDocument(ReadWords());
        }
        int q = int.Parse(Console.ReadLine() ?? "");
        for (int i = 0; i < q; i++)
        {
            IReadOnlyList<int> ids = index.FindDocuments(ReadWords());
            Console.WriteLine(string.Join(" ", ids.Prepend(ids.Count)));
        }
    }
}

// Zbiory rozłączne z łączeniem według rozmiaru i kompresją ścieżki.
// Wejście: n i q, a potem q operacji: 0 u v (połącz) lub 1 u v (sprawdź).
// Wyjście: dla każdego sprawdzenia 1 (ten sam zbiór) albo 0.
using System;
using System.Collections.Generic;
using System.Linq;
using System.Text;

sealed class UnionFind
{
    // Korzeń jest własnym rodzicem i tylko on ma aktualny rozmiar.
    readonly int[] parents;
    readonly int[] sizes;

    public UnionFind(int n)
    {
        parents = Enumerable.Range(0, n).ToArray();
        sizes = Enumerable.Repeat(1, n).ToArray();
    }

    public int FindRoot(int v)
    {
        int root = v;
        while (parents[root] != root)
        {
            root = parents[root];
        }
        // Drugie przejście przepina całą ścieżkę wprost do korzenia.
        while (parents[v] != root)
        {
            int parent = parents[v];
            parents[v] = root;
            v = parent;
        }
        return root;
    }

    // Zwraca false, gdy u i v już były w jednym zbiorze.
    public bool UniteSets(int u, int v)
    {
        int a = FindRoot(u);
        int b = FindRoot(v);
        if (a == b)
        {
            return false;
        }
        // Mniejsze drzewo trafia pod korzeń większego.
        if (sizes[a] < sizes[b])
        {
            (a, b) = (b, a);
        }
        parents[b] = a;
        sizes[a] += sizes[b];
        return true;
    }

    public bool AreConnected(int u, int v) => FindRoot(u) == FindRoot(v);
}

static class Program
{
    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        var sets = new UnionFind(numbers.Dequeue());
        int q = numbers.Dequeue();
        var output = new StringBuilder();
        for (int i = 0; i < q; i++)
        {
            int command = numbers.Dequeue();
            int u = numbers.Dequeue();
            int v = numbers.Dequeue();
            if (command == 0)
            {
                sets.UniteSets(u, v);
            }
            else
            {
                output.AppendLine(sets.AreConnected(u, v) ? "1" : "0");
            }
        }
        Console.Write(output);
    }
}

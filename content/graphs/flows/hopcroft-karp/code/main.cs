// Algorytm Hopcrofta-Karpa: najliczniejsze skojarzenie w grafie dwudzielnym.
// Wejście: rozmiary stron a i b oraz m, potem m krawędzi u v (lewy, prawy).
// Wyjście: liczba par, a potem pary u v, każda w osobnym wierszu.
using System;
using System.Collections.Generic;
using System.Linq;

class HopcroftKarp
{
    public const int Free = -1;
    const int Unreached = -1;

    readonly List<int>[] graph;
    readonly int[] partners;
    readonly int[] levels;
    // Lewe wierzchołki, które są jeszcze wolne.
    readonly List<int> roots;
    // Pierwsza warstwa, która ma wolnego sąsiada.
    int lastLevel;

    // graph[u] to prawi sąsiedzi lewego wierzchołka u.
    public HopcroftKarp(List<int>[] graph, int rightCount)
    {
        this.graph = graph;
        partners = Enumerable.Repeat(Free, rightCount).ToArray();
        levels = new int[graph.Length];
        roots = Enumerable.Range(0, graph.Length).ToList();
    }

    // Zwraca pary prawych wierzchołków.
    public IReadOnlyList<int> FindMatching()
    {
        while (AssignLevels())
        {
            roots.RemoveAll(TryAugment);
        }
        return partners;
    }

    bool AssignLevels()
    {
        Array.Fill(levels, Unreached);
        foreach (int root in roots)
        {
            levels[root] = 0;
        }
        var queue = new Queue<int>(roots);
        while (queue.TryDequeue(out int u))
        {
            foreach (int v in graph[u])
            {
                int partner = partners[v];
                if (partner == Free)
                {
                    lastLevel = levels[u];
                    return true;
                }
                if (levels[partner] == Unreached)
                {
                    levels[partner] = levels[u] + 1;
                    queue.Enqueue(partner);
                }
            }
        }
        return false;
    }

    bool TryAugment(int u)
    {
        int level = levels[u];
        // Do każdego wierzchołka wchodzimy najwyżej raz na fazę.
        levels[u] = Unreached;
        foreach (int v in graph[u])
        {
            int partner = partners[v];
            if (partner == Free ||
                (level < lastLevel && levels[partner] == level + 1 &&
                 TryAugment(partner)))
            {
                partners[v] = u;
                return true;
            }
        }
        return false;
    }
}

static class Program
{
    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int leftCount = numbers.Dequeue();
        int rightCount = numbers.Dequeue();
        int m = numbers.Dequeue();
        var graph = new List<int>[leftCount];
        for (int u = 0; u < leftCount; u++)
        {
            graph[u] = new List<int>();
        }
        for (int i = 0; i < m; i++)
        {
            int u = numbers.Dequeue();
            graph[u].Add(numbers.Dequeue());
        }

        var partners = new HopcroftKarp(graph, rightCount).FindMatching();

        Console.WriteLine(partners.Count(u => u != HopcroftKarp.Free));
        for (int v = 0; v < rightCount; v++)
        {
            if (partners[v] != HopcroftKarp.Free)
            {
                Console.WriteLine($"{partners[v]} {v}");
            }
        }
    }
}

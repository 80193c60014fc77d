// Przeszukiwanie w głąb: obchodzi cały graf, notując czasy wejścia i wyjścia.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: kolejność wejść, czasy wejścia i czasy wyjścia w trzech wierszach.
using System;
using System.Collections.Generic;
using System.Linq;

record SearchResult(List<int> Order, int[] EntryTimes, int[] ExitTimes);

static class Program
{
    static SearchResult Dfs(List<int>[] graph)
    {
        var order = new List<int>();
        // Zerowy czas wejścia oznacza wierzchołek nieodwiedzony.
        var entryTimes = new int[graph.Length];
        var exitTimes = new int[graph.Length];
        int time = 0;

        void VisitVertex(int u)
        {
            // Oznaczamy u przed pętlą, żeby nie wrócić do niego po cyklu.
            entryTimes[u] = ++time;
            order.Add(u);
            foreach (int v in graph[u])
            {
                if (entryTimes[v] == 0)
                {
                    VisitVertex(v);
                }
            }
            exitTimes[u] = ++time;
        }

        for (int u = 0; u < graph.Length; u++)
        {
            if (entryTimes[u] == 0)
            {
                VisitVertex(u);
            }
        }
        return new SearchResult(order, entryTimes, exitTimes);
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int n = numbers.Dequeue();
        int m = numbers.Dequeue();
        var graph = new List<int>[n];
        for (int v = 0; v < n; v++)
        {
            graph[v] = new List<int>();
        }
        for (int i = 0; i < m; i++)
        {
            int u = numbers.Dequeue();
            graph[u].Add(numbers.Dequeue());
        }

        var (order, entryTimes, exitTimes) = Dfs(graph);

        Console.WriteLine(string.Join(" ", order));
        Console.WriteLine(string.Join(" ", entryTimes));
        Console.WriteLine(string.Join(" ", exitTimes));
    }
}

// Algorytm Johnsona: odległości między wszystkimi parami przy dowolnych wagach.
// Wejście: n i m, a potem m krawędzi skierowanych u v w.
// Wyjście: macierz odległości (INF to brak ścieżki) albo UJEMNY CYKL.
#nullable enable
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

readonly record struct Edge(int Target, long Weight);

static class Program
{
    const long Infinity = long.MaxValue;

    // Zwraca null, gdy graf ma ujemny cykl.
    static List<long[]>? Johnson(List<Edge>[] graph)
    {
        var h = FindPotentials(graph);
        if (h is null)
        {
            return null;
        }
        int n = graph.Length;
        var reweighted = new List<Edge>[n];
        for (int u = 0; u < n; u++)
        {
            reweighted[u] = new List<Edge>();
            foreach (var (v, weight) in graph[u])
            {
                reweighted[u].Add(new Edge(v, weight + h[u] - h[v]));
            }
        }
        var matrix = new List<long[]>();
        for (int u = 0; u < n; u++)
        {
            long[] row = Dijkstra(reweighted, u);
            // Każda ścieżka z u do v zmieniła długość o h[u] - h[v].
            for (int v = 0; v < n; v++)
            {
                if (row[v] != Infinity)
                {
                    row[v] -= h[u] - h[v];
                }
            }
            matrix.Add(row);
        }
        return matrix;
    }

    // Algorytm Bellmana-Forda. Początkowe zera zastępują dodatkowe źródło.
    static long[]? FindPotentials(List<Edge>[] graph)
    {
        var h = new long[graph.Length];
        for (int pass = 1; pass <= graph.Length; pass++)
        {
            bool hasChanged = false;
            for (int u = 0; u < graph.Length; u++)
            {
                foreach (var (v, weight) in graph[u])
                {
                    if (h[u] + weight < h[v])
                    {
                        h[v] = h[u] + weight;
                        hasChanged = true;
                    }
                }
            }
            if (!hasChanged)
            {
                return h;
            }
        }
        return null;
    }

    static long[] Dijkstra(List<Edge>[] graph, int source)
    {
        long[] distances = Enumerable.Repeat(Infinity, graph.Length).ToArray();
        var queue = new PriorityQueue<int, long>();
        distances[source] = 0;
        queue.Enqueue(source, 0);
        while (queue.TryDequeue(out int u, out long distance))
        {
            if (distance > distances[u])
            {
                continue;
            }
            foreach (var (v, weight) in graph[u])
            {
                if (distance + weight < distances[v])
                {
                    distances[v] = distance + weight;
                    queue.Enqueue(v, distances[v]);
                }
            }
        }
        return distances;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int n = int.Parse(tokens.Dequeue());
        int m = int.Parse(tokens.Dequeue());
        var graph = new List<Edge>[n];
        for (int v = 0; v < n; v++)
        {
            graph[v] = new List<Edge>();
        }
        for (int i = 0; i < m; i++)
        {
            int u = int.Parse(tokens.Dequeue());
            int v = int.Parse(tokens.Dequeue());
            graph[u].Add(new Edge(v, long.Parse(tokens.Dequeue())));
        }

        var matrix = Johnson(graph);

        if (matrix is null)
        {
            Console.WriteLine("UJEMNY CYKL");
            return;
        }
        foreach (long[] row in matrix)
        {
            var labels = row.Select(d => d == Infinity ? "INF" : $"{d}");
            Console.WriteLine(string.Join(" ", labels));
        }
    }
}

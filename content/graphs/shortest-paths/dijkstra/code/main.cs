// Algorytm Dijkstry: najkrótsze ścieżki ze źródła s przy nieujemnych wagach.
// Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
// Wyjście: odległości od s (lub INF), a pod nimi ścieżka do n - 1 (lub BRAK).
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

readonly record struct Edge(int Target, long Weight);

record ShortestPaths(long[] Distances, int[] Previous);

static class Program
{
    const long Infinity = long.MaxValue;
    const int None = -1;

    static ShortestPaths Dijkstra(List<Edge>[] graph, int source)
    {
        long[] distances = Enumerable.Repeat(Infinity, graph.Length).ToArray();
        int[] previous = Enumerable.Repeat(None, graph.Length).ToArray();
        var queue = new PriorityQueue<int, long>();
        distances[source] = 0;
        queue.Enqueue(source, 0);
        while (queue.TryDequeue(out int u, out long distance))
        {
            // Nieaktualny wpis: do u znaleźliśmy już krótszą ścieżkę.
            if (distance > distances[u])
            {
                continue;
            }
            foreach (var (v, weight) in graph[u])
            {
                long candidate = distance + weight;
                if (candidate < distances[v])
                {
                    distances[v] = candidate;
                    previous[v] = u;
                    queue.Enqueue(v, candidate);
                }
            }
        }
        return new ShortestPaths(distances, previous);
    }

    // Cel musi być osiągalny ze źródła.
    static List<int> RestorePath(int[] previous, int target)
    {
        var path = new List<int>();
        for (int v = target; v != None; v = previous[v])
        {
            path.Add(v);
        }
        path.Reverse();
        return path;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int n = int.Parse(tokens.Dequeue());
        int m = int.Parse(tokens.Dequeue());
        int source = int.Parse(tokens.Dequeue());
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

        var (distances, previous) = Dijkstra(graph, source);

        var labels = distances.Select(d => d == Infinity ? "INF" : $"{d}");
        Console.WriteLine(string.Join(" ", labels));
        if (distances[n - 1] == Infinity)
        {
            Console.WriteLine("BRAK");
        }
        else
        {
            Console.WriteLine(string.Join(" ", RestorePath(previous, n - 1)));
        }
    }
}

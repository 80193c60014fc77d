// BFS 0-1: odległości od źródła s w grafie o wagach 0 i 1.
// Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
// Wyjście: odległości kolejnych wierzchołków (lub INF) w jednym wierszu.
using System;
using System.Collections.Generic;
using System.Linq;

readonly record struct Edge(int Target, int Weight);

static class Program
{
    const int Infinity = int.MaxValue;

    static int[] ZeroOneBfs(List<Edge>[] graph, int source)
    {
        int[] distances = Enumerable.Repeat(Infinity, graph.Length).ToArray();
        distances[source] = 0;
        // Odległości w kolejce nie maleją i różnią się najwyżej o 1.
        var queue = new LinkedList<(int Distance, int Vertex)>();
        queue.AddLast((0, source));
        while (queue.First != null)
        {
            var (distance, u) = queue.First.Value;
            queue.RemoveFirst();
            // Ten wpis wyprzedziła już para z mniejszą odległością.
            if (distance > distances[u])
            {
                continue;
            }
            foreach (var (v, weight) in graph[u])
            {
                int candidate = distance + weight;
                if (candidate < distances[v])
                {
                    distances[v] = candidate;
                    if (weight == 0)
                    {
                        queue.AddFirst((candidate, v));
                    }
                    else
                    {
                        queue.AddLast((candidate, v));
                    }
                }
            }
        }
        return distances;
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int n = numbers.Dequeue();
        int m = numbers.Dequeue();
        int source = numbers.Dequeue();
        var graph = new List<Edge>[n];
        for (int v = 0; v < n; v++)
        {
            graph[v] = new List<Edge>();
        }
        for (int i = 0; i < m; i++)
        {
            int u = numbers.Dequeue();
            int v = numbers.Dequeue();
            graph[u].Add(new Edge(v, numbers.Dequeue()));
        }

        int[] distances = ZeroOneBfs(graph, source);

        var labels = distances.Select(d => d == Infinity ? "INF" : $"{d}");
        Console.WriteLine(string.Join(" ", labels));
    }
}

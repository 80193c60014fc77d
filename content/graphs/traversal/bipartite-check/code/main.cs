// Sprawdzanie dwudzielności: koloruje graf dwoma kolorami, idąc wszerz.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: TAK i kolory wierzchołków albo NIE i cykl nieparzysty.
using System;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    const int NoColor = -1;

    static int[] RestoreCycle(int[] parents, int u, int v)
    {
        // Oba końce są tak samo daleko od startu: cofamy się równym krokiem.
        var left = new List<int>();
        var right = new Stack<int>();
        while (u != v)
        {
            left.Add(u);
            right.Push(v);
            u = parents[u];
            v = parents[v];
        }
        return left.Append(u).Concat(right).ToArray();
    }

    // Zwraca kolory i cykl nieparzysty. Jedna z tych tablic jest pusta.
    static (int[] Colors, int[] OddCycle) CheckBipartite(List<int>[] graph)
    {
        var colors = new int[graph.Length];
        Array.Fill(colors, NoColor);
        var parents = new int[graph.Length];
        var queue = new Queue<int>();
        for (int source = 0; source < graph.Length; source++)
        {
            if (colors[source] != NoColor)
            {
                continue;
            }
            // Pierwszy kolor w składowej jest dowolny, pozostałe są wymuszone.
            colors[source] = 0;
            queue.Enqueue(source);
            while (queue.TryDequeue(out int u))
            {
                foreach (int v in graph[u])
                {
                    if (colors[v] == colors[u])
                    {
                        int[] oddCycle = RestoreCycle(parents, u, v);
                        return (Array.Empty<int>(), oddCycle);
                    }
                    if (colors[v] == NoColor)
                    {
                        colors[v] = 1 - colors[u];
                        parents[v] = u;
                        queue.Enqueue(v);
                    }
                }
            }
        }
        return (colors, Array.Empty<int>());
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
            int v = numbers.Dequeue();
            graph[u].Add(v);
            graph[v].Add(u);
        }

        var (colors, oddCycle) = CheckBipartite(graph);

        bool isBipartite = oddCycle.Length == 0;
        Console.WriteLine(isBipartite ? "TAK" : "NIE");
        Console.WriteLine(string.Join(" ", isBipartite ? colors : oddCycle));
    }
}

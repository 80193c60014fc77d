// Przeszukiwanie wszerz: najkrótsze ścieżki ze źródła s w grafie bez wag.
// Wejście: n, m i s, a potem m krawędzi nieskierowanych u v.
// Wyjście: kolejność, odległości (lub INF) i ścieżka do n - 1 (lub BRAK).
using System;
using System.Collections.Generic;
using System.Linq;

record SearchResult(List<int> Order, int[] Distances, int[] Previous);

static class Program
{
    const int Infinity = int.MaxValue;
    const int None = -1;

    static SearchResult Bfs(List<int>[] graph, int source)
    {
        var order = new List<int>();
        int[] distances = Enumerable.Repeat(Infinity, graph.Length).ToArray();
        int[] previous = Enumerable.Repeat(None, graph.Length).ToArray();
        var queue = new Queue<int>();
        distances[source] = 0;
        queue.Enqueue(source);
        while (queue.TryDequeue(out int u))
        {
            order.Add(u);
            foreach (int v in graph[u])
            {
                if (distances[v] == Infinity)
                {
                    // Oznaczamy v od razu, żeby trafił do kolejki tylko raz.
                    distances[v] = distances[u] + 1;
                    previous[v] = u;
                    queue.Enqueue(v);
                }
            }
        }
        return new SearchResult(order, distances, previous);
    }

    // Cel musi być osiągalny. Stos wylicza elementy od szczytu, czyli źródła.
    static IEnumerable<int> RestorePath(int[] previous, int target)
    {
        var path = new Stack<int>();
        for (int v = target; v != None; v = previous[v])
        {
            path.Push(v);
        }
        return path;
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int n = numbers.Dequeue();
        int m = numbers.Dequeue();
        int source = numbers.Dequeue();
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

        var (order, distances, previous) = Bfs(graph, source);

        Console.WriteLine(string.Join(" ", order));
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

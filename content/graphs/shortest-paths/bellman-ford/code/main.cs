// Algorytm Bellmana-Forda: najkrótsze ścieżki z s przy dowolnych wagach.
// Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
// Wyjście: UJEMNY CYKL albo odległości (lub INF) i ścieżka do n - 1 (lub BRAK).
#nullable enable
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

readonly record struct Edge(int From, int To, long Weight);

record ShortestPaths(long[] Distances, int[] Previous);

static class Program
{
    const long Infinity = long.MaxValue;
    const int None = -1;

    // Zwraca null, gdy ze źródła da się dojść do ujemnego cyklu.
    static ShortestPaths? BellmanFord(int n, Edge[] edges, int source)
    {
        long[] distances = Enumerable.Repeat(Infinity, n).ToArray();
        int[] previous = Enumerable.Repeat(None, n).ToArray();
        distances[source] = 0;
        for (int pass = 1; pass <= n; pass++)
        {
            bool hasChanged = false;
            foreach (var (u, v, weight) in edges)
            {
                // Infinity to zwykła liczba, więc nie wolno dodać do niej wagi.
                if (distances[u] == Infinity)
                {
                    continue;
                }
                long candidate = distances[u] + weight;
                if (candidate < distances[v])
                {
                    distances[v] = candidate;
                    previous[v] = u;
                    hasChanged = true;
                }
            }
            if (!hasChanged)
            {
                return new ShortestPaths(distances, previous);
            }
        }
        // Bez ujemnego cyklu przebieg numer n niczego by nie poprawił.
        return null;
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
        var edges = new Edge[m];
        for (int i = 0; i < m; i++)
        {
            int u = int.Parse(tokens.Dequeue());
            int v = int.Parse(tokens.Dequeue());
            edges[i] = new Edge(u, v, long.Parse(tokens.Dequeue()));
        }

        var paths = BellmanFord(n, edges, source);

        if (paths is null)
        {
            Console.WriteLine("UJEMNY CYKL");
            return;
        }
        var (distances, previous) = paths;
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

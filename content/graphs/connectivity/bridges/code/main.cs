// Mosty: znajduje krawędzie, których usunięcie rozdziela ich końce.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba mostów i mosty w kolejności wczytania, po jednym w wierszu.
using System;
using System.Collections.Generic;
using System.Linq;

record Edge(int U, int V);

record Neighbor(int Vertex, int EdgeIndex);

static class Program
{
    const int NoEdge = -1;

    static List<Neighbor>[] BuildGraph(int n, Edge[] edges)
    {
        var graph = new List<Neighbor>[n];
        for (int v = 0; v < n; v++)
        {
            graph[v] = new List<Neighbor>();
        }
        for (int index = 0; index < edges.Length; index++)
        {
            var (u, v) = edges[index];
            graph[u].Add(new Neighbor(v, index));
            graph[v].Add(new Neighbor(u, index));
        }
        return graph;
    }

    static List<Edge> FindBridges(int n, Edge[] edges)
    {
        var graph = BuildGraph(n, edges);
        // Zerowy czas wejścia oznacza wierzchołek nieodwiedzony.
        var entryTimes = new int[n];
        var low = new int[n];
        var isBridge = new bool[edges.Length];
        int time = 0;

        void VisitVertex(int u, int parentEdge)
        {
            entryTimes[u] = ++time;
            low[u] = time;
            foreach (var (v, index) in graph[u])
            {
                if (entryTimes[v] == 0)
                {
                    VisitVertex(v, index);
                    low[u] = Math.Min(low[u], low[v]);
                    // Most: z poddrzewa v nie ma objazdu do u ani wyżej.
                    isBridge[index] = low[v] > entryTimes[u];
                }
                else if (index != parentEdge)
                {
                    // Druga krawędź do rodzica też jest objazdem.
                    low[u] = Math.Min(low[u], entryTimes[v]);
                }
            }
        }

        for (int u = 0; u < n; u++)
        {
            if (entryTimes[u] == 0)
            {
                VisitVertex(u, NoEdge);
            }
        }
        return edges.Where((_, index) => isBridge[index]).ToList();
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int n = numbers.Dequeue();
        int m = numbers.Dequeue();
        var edges = new Edge[m];
        for (int i = 0; i < m; i++)
        {
            edges[i] = new Edge(numbers.Dequeue(), numbers.Dequeue());
        }

        var bridges = FindBridges(n, edges);

        Console.WriteLine(bridges.Count);
        foreach (var (u, v) in bridges)
        {
            Console.WriteLine($"{u} {v}");
        }
    }
}

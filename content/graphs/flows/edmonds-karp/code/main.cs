// Algorytm Edmondsa-Karpa: maksymalny przepływ i minimalny przekrój sieci.
// Wejście: n, m, źródło s i ujście t, a potem m krawędzi skierowanych u v c.
// Wyjście: wartość przepływu, a pod nią strona przekroju zawierająca źródło.
using System;
using System.Collections.Generic;
using System.Linq;

class EdmondsKarp
{
    const int None = -1;

    readonly List<int>[] adjacency;
    // Krawędzie leżą parami: przeciwna do e ma numer e ^ 1.
    readonly List<int> targets = new();
    readonly List<long> residuals = new();

    public EdmondsKarp(int vertexCount)
    {
        adjacency = new List<int>[vertexCount];
        for (int v = 0; v < vertexCount; v++)
        {
            adjacency[v] = new List<int>();
        }
    }

    public void AddEdge(int u, int v, long capacity)
    {
        AddResidualEdge(u, v, capacity);
        AddResidualEdge(v, u, 0);
    }

    public long FindMaxFlow(int source, int sink)
    {
        long value = 0;
        List<int> path = FindPath(source, sink);
        while (path.Count > 0)
        {
            long amount = path.Min(e => residuals[e]);
            foreach (int e in path)
            {
                residuals[e] -= amount;
                residuals[e ^ 1] += amount;
            }
            value += amount;
            path = FindPath(source, sink);
        }
        return value;
    }

    // Wywołana po FindMaxFlow wyznacza minimalny przekrój.
    public IEnumerable<int> FindSourceSide(int source)
    {
        int[] parentEdges = FindParentEdges(source);
        var vertices = Enumerable.Range(0, adjacency.Length);
        return vertices.Where(v => v == source || parentEdges[v] != None);
    }

    void AddResidualEdge(int u, int v, long residual)
    {
        adjacency[u].Add(targets.Count);
        targets.Add(v);
        residuals.Add(residual);
    }

    // BFS: którą krawędzią dotarliśmy do każdego wierzchołka.
    int[] FindParentEdges(int source)
    {
        int[] parentEdges = Enumerable.Repeat(None, adjacency.Length).ToArray();
        var queue = new Queue<int>();
        queue.Enqueue(source);
        while (queue.TryDequeue(out int u))
        {
            foreach (int e in adjacency[u])
            {
                int v = targets[e];
                if (residuals[e] > 0 && v != source && parentEdges[v] == None)
                {
                    parentEdges[v] = e;
                    queue.Enqueue(v);
                }
            }
        }
        return parentEdges;
    }

    // Krawędzie ścieżki, od końca. Pusta lista oznacza brak ścieżki.
    List<int> FindPath(int source, int sink)
    {
        int[] parentEdges = FindParentEdges(source);
        var path = new List<int>();
        int e = parentEdges[sink];
        while (e != None)
        {
            path.Add(e);
            e = parentEdges[targets[e ^ 1]];
        }
        return path;
    }
}

static class Program
{
    static void Main()
    {
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int n = int.Parse(tokens.Dequeue());
        int m = int.Parse(tokens.Dequeue());
        int source = int.Parse(tokens.Dequeue());
        int sink = int.Parse(tokens.Dequeue());
        var network = new EdmondsKarp(n);
        for (int i = 0; i < m; i++)
        {
            int u = int.Parse(tokens.Dequeue());
            int v = int.Parse(tokens.Dequeue());
            network.AddEdge(u, v, long.Parse(tokens.Dequeue()));
        }

        Console.WriteLine(network.FindMaxFlow(source, sink));
        Console.WriteLine(string.Join(" ", network.FindSourceSide(source)));
    }
}

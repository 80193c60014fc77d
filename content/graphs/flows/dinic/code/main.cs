// Algorytm Dinica: maksymalny przepływ ze źródła s do ujścia t.
// Wejście: n, m, s i t, a potem m krawędzi skierowanych u v c.
// Wyjście: wartość przepływu, a pod nią przepływy na kolejnych krawędziach.
using System;
using System.Collections.Generic;
using System.Linq;

class Dinic
{
    const int Unreached = -1;

    readonly List<int>[] adjacency;
    // Krawędź e i przeciwna do niej e ^ 1 zajmują sąsiednie pozycje.
    readonly List<int> targets = new();
    readonly List<long> residuals = new();
    readonly int[] levels;
    readonly int[] current;

    public Dinic(int vertexCount)
    {
        adjacency = new List<int>[vertexCount];
        for (int v = 0; v < vertexCount; v++)
        {
            adjacency[v] = new List<int>();
        }
        levels = new int[vertexCount];
        current = new int[vertexCount];
    }

    public void AddEdge(int u, int v, long capacity)
    {
        AddResidualEdge(u, v, capacity);
        AddResidualEdge(v, u, 0);
    }

    public long FindMaxFlow(int source, int sink)
    {
        long value = 0;
        while (AssignLevels(source, sink))
        {
            Array.Clear(current);
            long amount;
            while ((amount = PushFlow(source, sink, long.MaxValue)) > 0)
            {
                value += amount;
            }
        }
        return value;
    }

    // Przepływ na krawędzi to zapas jej krawędzi wstecznej.
    public long GetFlow(int edgeIndex) => residuals[2 * edgeIndex + 1];

    void AddResidualEdge(int u, int v, long residual)
    {
        adjacency[u].Add(targets.Count);
        targets.Add(v);
        residuals.Add(residual);
    }

    bool AssignLevels(int source, int sink)
    {
        Array.Fill(levels, Unreached);
        levels[source] = 0;
        var queue = new Queue<int>();
        queue.Enqueue(source);
        while (queue.TryDequeue(out int u))
        {
            foreach (int e in adjacency[u])
            {
                int v = targets[e];
                if (levels[v] == Unreached && residuals[e] > 0)
                {
                    levels[v] = levels[u] + 1;
                    queue.Enqueue(v);
                }
            }
        }
        return levels[sink] > 0;
    }

    // Zapełnia jedną ścieżkę sieci warstwowej. Zwraca 0, gdy jej nie ma.
    long PushFlow(int u, int sink, long limit)
    {
        if (u == sink)
        {
            return limit;
        }
        while (current[u] < adjacency[u].Count)
        {
            int e = adjacency[u][current[u]];
            int v = targets[e];
            if (residuals[e] > 0 && levels[v] == levels[u] + 1)
            {
                long amount = PushFlow(v, sink, Math.Min(limit, residuals[e]));
                if (amount > 0)
                {
                    residuals[e] -= amount;
                    residuals[e ^ 1] += amount;
                    return amount;
                }
            }
            // Ta krawędź nie przyda się już do końca fazy.
            current[u]++;
        }
        return 0;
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
        var network = new Dinic(n);
        for (int i = 0; i < m; i++)
        {
            int u = int.Parse(tokens.Dequeue());
            int v = int.Parse(tokens.Dequeue());
            network.AddEdge(u, v, long.Parse(tokens.Dequeue()));
        }

        Console.WriteLine(network.FindMaxFlow(source, sink));
        var flows = Enumerable.Range(0, m).Select(network.GetFlow);
        Console.WriteLine(string.Join(" ", flows));
    }
}

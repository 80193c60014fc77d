// Przepływ o minimalnym koszcie: najtaniej przesyła do k jednostek z s do t.
// Wejście: n, m, s, t i k, a potem m krawędzi u v c w (bez ujemnych cykli).
// Wyjście: wartość i koszt przepływu, a pod nimi przepływy na krawędziach.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

readonly record struct Flow(long Value, long Cost);

class MinCostFlow
{
    const int None = -1;

    readonly List<int>[] adjacency;
    readonly List<int> targets = new();
    readonly List<long> residuals = new();
    readonly List<long> costs = new();

    public MinCostFlow(int vertexCount)
    {
        adjacency = new List<int>[vertexCount];
        for (int v = 0; v < vertexCount; v++)
        {
            adjacency[v] = new List<int>();
        }
    }

    public void AddEdge(int u, int v, long capacity, long cost)
    {
        AddResidualEdge(u, v, capacity, cost);
        // Krawędź wsteczna do e ma numer e ^ 1 i zwraca poniesiony koszt.
        AddResidualEdge(v, u, 0, -cost);
    }

    public Flow SendFlow(int source, int sink, long limit)
    {
        long value = 0;
        long totalCost = 0;
        while (value < limit)
        {
            List<int> path = FindPath(source, sink);
            if (path.Count == 0)
            {
                break;
            }
            long amount = Math.Min(limit - value, path.Min(e => residuals[e]));
            foreach (int e in path)
            {
                residuals[e] -= amount;
                residuals[e ^ 1] += amount;
                totalCost += amount * costs[e];
            }
            value += amount;
        }
        return new Flow(value, totalCost);
    }

    public long GetFlow(int edgeIndex) => residuals[2 * edgeIndex + 1];

    void AddResidualEdge(int u, int v, long residual, long cost)
    {
        adjacency[u].Add(targets.Count);
        targets.Add(v);
        residuals.Add(residual);
        costs.Add(cost);
    }

    // Najtańsza ścieżka, od końca: algorytm Bellmana-Forda z kolejką.
    List<int> FindPath(int source, int sink)
    {
        int n = adjacency.Length;
        long[] distances = Enumerable.Repeat(long.MaxValue, n).ToArray();
        int[] parentEdges = Enumerable.Repeat(None, n).ToArray();
        var isQueued = new bool[n];
        var queue = new Queue<int>();
        distances[source] = 0;
        queue.Enqueue(source);
        while (queue.TryDequeue(out int u))
        {
            isQueued[u] = false;
            foreach (int e in adjacency[u])
            {
                int v = targets[e];
                if (residuals[e] > 0 && distances[u] + costs[e] < distances[v])
                {
                    distances[v] = distances[u] + costs[e];
                    parentEdges[v] = e;
                    if (!isQueued[v])
                    {
                        isQueued[v] = true;
                        queue.Enqueue(v);
                    }
                }
            }
        }

        var path = new List<int>();
        int edge = parentEdges[sink];
        while (edge != None)
        {
            path.Add(edge);
            edge = parentEdges[targets[edge ^ 1]];
        }
        return path;
    }
}

static class Program
{
    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int n = int.Parse(tokens.Dequeue());
        int m = int.Parse(tokens.Dequeue());
        int source = int.Parse(tokens.Dequeue());
        int sink = int.Parse(tokens.Dequeue());
        long limit = long.Parse(tokens.Dequeue());
        var network = new MinCostFlow(n);
        for (int i = 0; i < m; i++)
        {
            int u = int.Parse(tokens.Dequeue());
            int v = int.Parse(tokens.Dequeue());
            long capacity = long.Parse(tokens.Dequeue());
            network.AddEdge(u, v, capacity, long.Parse(tokens.Dequeue()));
        }

        Flow flow = network.SendFlow(source, sink, limit);

        Console.WriteLine($"{flow.Value} {flow.Cost}");
        var flows = Enumerable.Range(0, m).Select(network.GetFlow);
        Console.WriteLine(string.Join(" ", flows));
    }
}

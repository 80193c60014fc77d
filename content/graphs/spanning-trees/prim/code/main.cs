// Algorytm Prima: minimalne drzewo rozpinające rosnące od wierzchołka 0.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
// Wyjście: waga drzewa i wiersze „rodzic v waga” albo BRAK (graf niespójny).
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;
using System.Text;

readonly record struct Edge(int Target, long Weight);

record SpanningTree(int[] Parents, long[] Costs);

static class Program
{
    const long Infinity = long.MaxValue;
    const int None = -1;

    // Wierzchołki, których nie udało się dołączyć, mają koszt Infinity.
    static SpanningTree Prim(List<Edge>[] graph, int root)
    {
        int[] parents = Enumerable.Repeat(None, graph.Length).ToArray();
        long[] costs = Enumerable.Repeat(Infinity, graph.Length).ToArray();
        var inTree = new bool[graph.Length];
        var queue = new PriorityQueue<int, long>();
        costs[root] = 0;
        queue.Enqueue(root, 0);
        while (queue.Count > 0)
        {
            int u = queue.Dequeue();
            // Ten wierzchołek dołączyła już lżejsza krawędź.
            if (inTree[u])
            {
                continue;
            }
            inTree[u] = true;
            foreach (var (v, weight) in graph[u])
            {
                // Liczy się sama waga krawędzi, a nie odległość od korzenia.
                if (!inTree[v] && weight < costs[v])
                {
                    costs[v] = weight;
                    parents[v] = u;
                    queue.Enqueue(v, weight);
                }
            }
        }
        return new SpanningTree(parents, costs);
    }

    static List<Edge>[] ReadGraph()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int n = numbers.Dequeue();
        int m = numbers.Dequeue();
        var graph = new List<Edge>[n];
        for (int v = 0; v < n; v++)
        {
            graph[v] = new List<Edge>();
        }
        for (int i = 0; i < m; i++)
        {
            int u = numbers.Dequeue();
            int v = numbers.Dequeue();
            int weight = numbers.Dequeue();
            graph[u].Add(new Edge(v, weight));
            graph[v].Add(new Edge(u, weight));
        }
        return graph;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var (parents, costs) = Prim(ReadGraph(), 0);

        if (costs.Contains(Infinity))
        {
            Console.WriteLine("BRAK");
            return;
        }
        Console.WriteLine(costs.Sum());
        var lines = new StringBuilder();
        for (int v = 1; v < parents.Length; v++)
        {
            lines.AppendLine($"{parents[v]} {v} {costs[v]}");
        }
        Console.Write(lines);
    }
}

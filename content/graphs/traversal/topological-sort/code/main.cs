// Sortowanie topologiczne algorytmem Kahna: każda krawędź ma biec naprzód.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: wierzchołki w porządku topologicznym albo BRAK, gdy jest cykl.
#nullable enable
using System;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    static List<int>? TopologicalSort(List<int>[] graph)
    {
        var inDegrees = new int[graph.Length];
        foreach (int v in graph.SelectMany(neighbors => neighbors))
        {
            inDegrees[v]++;
        }
        var vertices = Enumerable.Range(0, graph.Length);
        var queue = new Queue<int>(vertices.Where(v => inDegrees[v] == 0));
        var order = new List<int>();
        while (queue.TryDequeue(out int u))
        {
            order.Add(u);
            foreach (int v in graph[u])
            {
                inDegrees[v]--;
                // Zero oznacza, że wszystkie poprzedniki v są już w wyniku.
                if (inDegrees[v] == 0)
                {
                    queue.Enqueue(v);
                }
            }
        }
        // Wierzchołki cyklu nigdy nie trafiają do kolejki.
        return order.Count == graph.Length ? order : null;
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
            graph[u].Add(numbers.Dequeue());
        }

        var order = TopologicalSort(graph);

        Console.WriteLine(order == null ? "BRAK" : string.Join(" ", order));
    }
}

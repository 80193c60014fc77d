// Algorytm Kosaraju: wyznacza silnie spójne składowe dwoma przeszukiwaniami.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: liczba składowych, a pod nią numer składowej każdego wierzchołka.
using System;
using System.Collections.Generic;
using System.Linq;

// Składowe są ponumerowane w porządku topologicznym.
record Partition(int Count, int[] Components);

static class Program
{
    const int Unassigned = -1;

    static List<int>[] CreateGraph(int n)
    {
        var graph = new List<int>[n];
        for (int v = 0; v < n; v++)
        {
            graph[v] = new List<int>();
        }
        return graph;
    }

    // Na szczycie stosu leży wierzchołek opuszczony jako ostatni.
    static Stack<int> ComputeExitOrder(List<int>[] graph)
    {
        var visited = new bool[graph.Length];
        var order = new Stack<int>();

        void VisitVertex(int u)
        {
            visited[u] = true;
            foreach (int v in graph[u])
            {
                if (!visited[v])
                {
                    VisitVertex(v);
                }
            }
            order.Push(u);
        }

        for (int u = 0; u < graph.Length; u++)
        {
            if (!visited[u])
            {
                VisitVertex(u);
            }
        }
        return order;
    }

    static List<int>[] TransposeGraph(List<int>[] graph)
    {
        var transposed = CreateGraph(graph.Length);
        for (int u = 0; u < graph.Length; u++)
        {
            foreach (int v in graph[u])
            {
                transposed[v].Add(u);
            }
        }
        return transposed;
    }

    static Partition FindSccKosaraju(List<int>[] graph)
    {
        var transposed = TransposeGraph(graph);
        var components = new int[graph.Length];
        Array.Fill(components, Unassigned);

        void AssignComponent(int u, int label)
        {
            components[u] = label;
            foreach (int v in transposed[u])
            {
                if (components[v] == Unassigned)
                {
                    AssignComponent(v, label);
                }
            }
        }

        // Przy tej kolejności startów odwrócona krawędź może wyprowadzić
        // ze składowej tylko do takiej, która ma już numer.
        int count = 0;
        foreach (int u in ComputeExitOrder(graph))
        {
            if (components[u] == Unassigned)
            {
                AssignComponent(u, count);
                count++;
            }
        }
        return new Partition(count, components);
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int n = numbers.Dequeue();
        int m = numbers.Dequeue();
        var graph = CreateGraph(n);
        for (int i = 0; i < m; i++)
        {
            int u = numbers.Dequeue();
            graph[u].Add(numbers.Dequeue());
        }

        var (count, components) = FindSccKosaraju(graph);

        Console.WriteLine(count);
        Console.WriteLine(string.Join(" ", components));
    }
}

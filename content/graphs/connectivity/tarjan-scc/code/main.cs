// Algorytm Tarjana: wyznacza silnie spójne składowe jednym przeszukiwaniem.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: liczba składowych, a pod nią numer składowej każdego wierzchołka.
using System;
using System.Collections.Generic;
using System.Linq;

// Składowe są ponumerowane w kolejności zamykania.
record Partition(int Count, int[] Components);

static class Program
{
    const int Unassigned = -1;

    static Partition FindSccTarjan(List<int>[] graph)
    {
        // Zerowy czas wejścia oznacza wierzchołek nieodwiedzony.
        var entryTimes = new int[graph.Length];
        var low = new int[graph.Length];
        var components = new int[graph.Length];
        Array.Fill(components, Unassigned);
        var stack = new Stack<int>();
        int time = 0;
        int count = 0;

        // Składową tworzy korzeń i wszystko, co leży na stosie nad nim.
        void CloseComponent(int root)
        {
            while (components[root] == Unassigned)
            {
                components[stack.Pop()] = count;
            }
            count++;
        }

        void VisitVertex(int u)
        {
            entryTimes[u] = ++time;
            low[u] = time;
            stack.Push(u);
            foreach (int v in graph[u])
            {
                if (entryTimes[v] == 0)
                {
                    VisitVertex(v);
                    low[u] = Math.Min(low[u], low[v]);
                }
                else if (components[v] == Unassigned)
                {
                    // Odwiedzony wierzchołek bez składowej leży na stosie.
                    low[u] = Math.Min(low[u], entryTimes[v]);
                }
            }
            if (low[u] == entryTimes[u])
            {
                CloseComponent(u);
            }
        }

        for (int u = 0; u < graph.Length; u++)
        {
            if (entryTimes[u] == 0)
            {
                VisitVertex(u);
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

        var (count, components) = FindSccTarjan(graph);

        Console.WriteLine(count);
        Console.WriteLine(string.Join(" ", components));
    }
}

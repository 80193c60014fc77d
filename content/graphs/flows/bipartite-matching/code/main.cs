// Algorytm Kuhna: najliczniejsze skojarzenie w grafie dwudzielnym.
// Wejście: rozmiary stron a i b oraz m, potem m krawędzi u v (lewy, prawy).
// Wyjście: liczba par, a pod nią para każdego prawego wierzchołka lub -1.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

static class Program
{
    const int Free = -1;

    // graph[u] to prawi sąsiedzi u. Zwraca pary prawych wierzchołków.
    static int[] FindMaximumMatching(List<int>[] graph, int rightCount)
    {
        int[] partners = Enumerable.Repeat(Free, rightCount).ToArray();
        var visited = new bool[rightCount];

        bool TryAugment(int u)
        {
            foreach (int v in graph[u])
            {
                if (visited[v])
                {
                    continue;
                }
                visited[v] = true;
                // Zajęte v dostaniemy, jeśli jego para znajdzie inne miejsce.
                if (partners[v] == Free || TryAugment(partners[v]))
                {
                    partners[v] = u;
                    return true;
                }
            }
            return false;
        }

        for (int root = 0; root < graph.Length; root++)
        {
            Array.Clear(visited);
            TryAugment(root);
        }
        return partners;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int leftCount = numbers.Dequeue();
        int rightCount = numbers.Dequeue();
        int m = numbers.Dequeue();
        var graph = new List<int>[leftCount];
        for (int u = 0; u < leftCount; u++)
        {
            graph[u] = new List<int>();
        }
        for (int i = 0; i < m; i++)
        {
            int u = numbers.Dequeue();
            graph[u].Add(numbers.Dequeue());
        }

        int[] partners = FindMaximumMatching(graph, rightCount);

        Console.WriteLine(partners.Count(u => u != Free));
        Console.WriteLine(string.Join(" ", partners));
    }
}

// Punkty artykulacji: znajduje wierzchołki, których usunięcie dzieli składową.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba punktów artykulacji, a pod nią ich numery, rosnąco.
using System;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    const int NoParent = -1;

    static List<int> FindArticulationPoints(List<int>[] graph)
    {
        int n = graph.Length;
        // Zerowy czas wejścia oznacza wierzchołek nieodwiedzony.
        var entryTimes = new int[n];
        var low = new int[n];
        var isArticulation = new bool[n];
        int time = 0;

        void VisitVertex(int u, int parent)
        {
            entryTimes[u] = ++time;
            low[u] = time;
            int childCount = 0;
            foreach (int v in graph[u])
            {
                if (entryTimes[v] == 0)
                {
                    childCount++;
                    VisitVertex(v, u);
                    low[u] = Math.Min(low[u], low[v]);
                    if (low[v] >= entryTimes[u])
                    {
                        // Żadna krawędź z poddrzewa v nie sięga ponad u.
                        isArticulation[u] = true;
                    }
                }
                else if (v != parent)
                {
                    low[u] = Math.Min(low[u], entryTimes[v]);
                }
            }
            if (parent == NoParent)
            {
                // Ponad korzeń nie sięga nic, więc decyduje liczba dzieci.
                isArticulation[u] = childCount >= 2;
            }
        }

        for (int u = 0; u < n; u++)
        {
            if (entryTimes[u] == 0)
            {
                VisitVertex(u, NoParent);
            }
        }
        return Enumerable.Range(0, n).Where(u => isArticulation[u]).ToList();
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
            int v = numbers.Dequeue();
            graph[u].Add(v);
            graph[v].Add(u);
        }

        var points = FindArticulationPoints(graph);

        Console.WriteLine(points.Count);
        Console.WriteLine(string.Join(" ", points));
    }
}

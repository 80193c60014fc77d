// Wykrywanie cyklu: znajduje jeden cykl za pomocą przeszukiwania w głąb.
// Wejście: n, m, rodzaj (0: nieskierowany, 1: skierowany) i m krawędzi u v.
// Wyjście: NIE albo TAK i w drugim wierszu kolejne wierzchołki cyklu.
using System;
using System.Collections.Generic;
using System.Linq;

// Oba wpisy krawędzi nieskierowanej mają ten sam numer.
readonly record struct Edge(int Target, int Id);

enum State
{
    Unvisited,
    Active,
    Finished
}

static class Program
{
    const int None = -1;

    // Pusty wynik oznacza graf bez cykli.
    static List<int> FindCycle(List<Edge>[] graph)
    {
        var states = new State[graph.Length];
        var path = new List<int>();

        // Po znalezieniu cyklu zwraca true i zostawia w path tylko ten cykl.
        bool VisitVertex(int u, int entryEdgeId)
        {
            states[u] = State.Active;
            path.Add(u);
            foreach (var (v, id) in graph[u])
            {
                // Powrót tą samą krawędzią nie jest cyklem.
                if (id == entryEdgeId)
                {
                    continue;
                }
                if (states[v] == State.Active)
                {
                    path.RemoveRange(0, path.IndexOf(v));
                    return true;
                }
                if (states[v] == State.Unvisited && VisitVertex(v, id))
                {
                    return true;
                }
            }
            path.RemoveAt(path.Count - 1);
            states[u] = State.Finished;
            return false;
        }

        for (int u = 0; u < graph.Length; u++)
        {
            if (states[u] == State.Unvisited && VisitVertex(u, None))
            {
                return path;
            }
        }
        return new List<int>();
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int n = numbers.Dequeue();
        int m = numbers.Dequeue();
        bool isDirected = numbers.Dequeue() == 1;
        var graph = new List<Edge>[n];
        for (int v = 0; v < n; v++)
        {
            graph[v] = new List<Edge>();
        }
        for (int id = 0; id < m; id++)
        {
            int u = numbers.Dequeue();
            int v = numbers.Dequeue();
            graph[u].Add(new Edge(v, id));
            if (!isDirected)
            {
                graph[v].Add(new Edge(u, id));
            }
        }

        List<int> cycle = FindCycle(graph);

        if (cycle.Count == 0)
        {
            Console.WriteLine("NIE");
        }
        else
        {
            Console.WriteLine("TAK");
            Console.WriteLine(string.Join(" ", cycle));
        }
    }
}

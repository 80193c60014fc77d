// Cykl Eulera: algorytm Hierholzera dla grafu nieskierowanego.
// Wejście: n i m, a potem m krawędzi u v.
// Wyjście: m + 1 kolejnych wierzchołków cyklu albo BRAK.
#nullable enable
using System;
using System.Collections.Generic;
using System.Linq;

record Edge(int U, int V);

static class Program
{
    static List<int>? FindEulerCycle(int n, Edge[] edges)
    {
        // Numery krawędzi pobieramy z kolejek, więc każdy wpis czytamy raz.
        var incident = new Queue<int>[n];
        for (int v = 0; v < n; v++)
        {
            incident[v] = new Queue<int>();
        }
        for (int i = 0; i < edges.Length; i++)
        {
            incident[edges[i].U].Enqueue(i);
            incident[edges[i].V].Enqueue(i);
        }
        if (edges.Length == 0 || incident.Any(queue => queue.Count % 2 == 1))
        {
            return null;
        }

        var used = new bool[edges.Length];
        var cycle = new List<int>();
        var stack = new Stack<int>();
        stack.Push(edges[0].U);
        while (stack.TryPeek(out int u))
        {
            if (!incident[u].TryDequeue(out int edgeIndex))
            {
                cycle.Add(stack.Pop());
            }
            else if (!used[edgeIndex])
            {
                // Znacznik blokuje też wpis przy drugim końcu krawędzi.
                used[edgeIndex] = true;
                Edge edge = edges[edgeIndex];
                stack.Push(edge.U == u ? edge.V : edge.U);
            }
        }
        // Krótszy wynik oznacza krawędzie w innej składowej.
        return cycle.Count == edges.Length + 1 ? cycle : null;
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int n = numbers.Dequeue();
        var edges = new Edge[numbers.Dequeue()];
        for (int i = 0; i < edges.Length; i++)
        {
            edges[i] = new Edge(numbers.Dequeue(), numbers.Dequeue());
        }

        var cycle = FindEulerCycle(n, edges);

        Console.WriteLine(cycle == null ? "BRAK" : string.Join(" ", cycle));
    }
}

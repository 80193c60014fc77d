// Reprezentacje grafu: zamienia listę krawędzi na macierz i listy sąsiedztwa.
// Wejście: n, m, rodzaj (0: nieskierowany, 1: skierowany) i m krawędzi u v.
// Wyjście: n wierszy macierzy, a pod nimi n list w postaci „u: sąsiedzi”.
using System;
using System.Collections.Generic;
using System.Linq;

readonly record struct Edge(int U, int V);

static class Program
{
    // Komórka [u, v] to liczba krawędzi z u do v.
    static int[,] BuildAdjacencyMatrix(int n, Edge[] edges, bool isDirected)
    {
        var matrix = new int[n, n];
        foreach (var (u, v) in edges)
        {
            matrix[u, v]++;
            if (!isDirected)
            {
                matrix[v, u]++;
            }
        }
        return matrix;
    }

    // Pętla nieskierowana trafia na listę dwa razy: długość listy to stopień.
    static List<int>[] BuildAdjacencyLists(int n, Edge[] edges, bool isDirected)
    {
        var lists = new List<int>[n];
        for (int u = 0; u < n; u++)
        {
            lists[u] = new List<int>();
        }
        foreach (var (u, v) in edges)
        {
            lists[u].Add(v);
            if (!isDirected)
            {
                lists[v].Add(u);
            }
        }
        return lists;
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int n = numbers.Dequeue();
        int m = numbers.Dequeue();
        bool isDirected = numbers.Dequeue() == 1;
        var edges = new Edge[m];
        for (int i = 0; i < m; i++)
        {
            edges[i] = new Edge(numbers.Dequeue(), numbers.Dequeue());
        }

        var matrix = BuildAdjacencyMatrix(n, edges, isDirected);
        var lists = BuildAdjacencyLists(n, edges, isDirected);

        for (int u = 0; u < n; u++)
        {
            var row = Enumerable.Range(0, n).Select(v => matrix[u, v]);
            Console.WriteLine(string.Join(" ", row));
        }
        for (int u = 0; u < n; u++)
        {
            string neighbors = string.Concat(lists[u].Select(v => $" {v}"));
            Console.WriteLine($"{u}:{neighbors}");
        }
    }
}

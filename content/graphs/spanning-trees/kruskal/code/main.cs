// Algorytm Kruskala: minimalne drzewo rozpinające z posortowanych krawędzi.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
// Wyjście: waga drzewa i jego krawędzie albo BRAK dla grafu niespójnego.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;
using System.Text;

readonly record struct Edge(int U, int V, long Weight);

sealed class UnionFind
{
    readonly int[] parents;
    readonly int[] sizes;

    public UnionFind(int n)
    {
        parents = Enumerable.Range(0, n).ToArray();
        sizes = Enumerable.Repeat(1, n).ToArray();
    }

    // Łączenie według rozmiaru ogranicza głębokość rekurencji do log n.
    public int FindRoot(int v)
    {
        if (parents[v] != v)
        {
            parents[v] = FindRoot(parents[v]);
        }
        return parents[v];
    }

    // Zwraca false, gdy u i v już były w jednym zbiorze.
    public bool UniteSets(int u, int v)
    {
        int a = FindRoot(u);
        int b = FindRoot(v);
        if (a == b)
        {
            return false;
        }
        if (sizes[a] < sizes[b])
        {
            (a, b) = (b, a);
        }
        parents[b] = a;
        sizes[a] += sizes[b];
        return true;
    }
}

static class Program
{
    // Dla grafu niespójnego zwraca las, czyli mniej niż n - 1 krawędzi.
    static List<Edge> Kruskal(int n, IEnumerable<Edge> edges)
    {
        var sets = new UnionFind(n);
        var tree = new List<Edge>();
        foreach (Edge edge in edges.OrderBy(edge => edge.Weight))
        {
            // Krawędź wewnątrz jednego zbioru zamknęłaby cykl.
            if (sets.UniteSets(edge.U, edge.V))
            {
                tree.Add(edge);
                if (tree.Count == n - 1)
                {
                    break;
                }
            }
        }
        return tree;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int n = numbers.Dequeue();
        var edges = new Edge[numbers.Dequeue()];
        for (int i = 0; i < edges.Length; i++)
        {
            int u = numbers.Dequeue();
            int v = numbers.Dequeue();
            edges[i] = new Edge(u, v, numbers.Dequeue());
        }

        List<Edge> tree = Kruskal(n, edges);

        if (tree.Count < n - 1)
        {
            Console.WriteLine("BRAK");
            return;
        }
        Console.WriteLine(tree.Sum(edge => edge.Weight));
        var lines = new StringBuilder();
        foreach (var (u, v, weight) in tree)
        {
            lines.AppendLine($"{u} {v} {weight}");
        }
        Console.Write(lines);
    }
}

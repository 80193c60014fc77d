// Algorytm Borůvki: minimalne drzewo rozpinające budowane fazami.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
// Wyjście: waga drzewa i jego krawędzie albo BRAK dla grafu niespójnego.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;
using System.Text;

sealed record Edge(int U, int V, long Weight);

// Zbiory rozłączne z kompresją ścieżki i łączeniem według rozmiaru.
sealed class UnionFind
{
    readonly int[] parents;
    readonly int[] sizes;

    public UnionFind(int n)
    {
        parents = Enumerable.Range(0, n).ToArray();
        sizes = Enumerable.Repeat(1, n).ToArray();
    }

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
    static List<Edge> Boruvka(int n, Edge[] edges)
    {
        var sets = new UnionFind(n);
        var tree = new List<Edge>();
        List<Edge> selected;
        do
        {
            var roots = Enumerable.Range(0, n).Select(sets.FindRoot).ToArray();
            selected = SelectLightestEdges(roots, edges);
            foreach (Edge edge in selected)
            {
                // Krawędź wybraną przez obie składowe dodajemy tylko raz.
                if (sets.UniteSets(edge.U, edge.V))
                {
                    tree.Add(edge);
                }
            }
        } while (selected.Count > 0);
        return tree;
    }

    // Wybiera najlżejszą krawędź wychodzącą z każdej składowej.
    static List<Edge> SelectLightestEdges(int[] roots, Edge[] edges)
    {
        var lightest = new Edge[roots.Length];

        void UpdateLightest(int root, Edge edge)
        {
            // Przy remisie zostaje krawędź wcześniejsza na liście.
            if (lightest[root] is null || edge.Weight < lightest[root].Weight)
            {
                lightest[root] = edge;
            }
        }

        foreach (Edge edge in edges)
        {
            if (roots[edge.U] != roots[edge.V])
            {
                UpdateLightest(roots[edge.U], edge);
                UpdateLightest(roots[edge.V], edge);
            }
        }
        return lightest.Where(edge => edge != null).ToList();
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

        List<Edge> tree = Boruvka(n, edges);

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

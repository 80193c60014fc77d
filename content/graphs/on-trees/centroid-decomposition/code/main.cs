// Dekompozycja centroidowa: odległość do najbliższego zaznaczonego wierzchołka.
// Wejście: n i q, n - 1 krawędzi, potem operacje 0 v (zaznacz), 1 v (zapytaj).
// Wyjście: rodzice w drzewie centroidów, a pod nimi odległości (lub INF).
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

readonly record struct Ancestor(int Centroid, int Distance);

// ParentIndex to pozycja poprzednika na liście odwiedzin.
readonly record struct Visit(int Vertex, int ParentIndex, int Distance);

sealed class CentroidDecomposition
{
    // Połowa zakresu, żeby dodanie odległości nie groziło przepełnieniem.
    const int Infinity = int.MaxValue / 2;
    const int None = -1;

    readonly List<int>[] tree;
    readonly int[] parents;
    readonly bool[] removed;
    // Centroidy wszystkich obszarów, w których leży wierzchołek.
    readonly List<Ancestor>[] ancestors;
    // Odległość centroidu od najbliższego zaznaczenia w jego obszarze.
    readonly int[] nearest;

    public CentroidDecomposition(List<int>[] tree)
    {
        this.tree = tree;
        parents = new int[tree.Length];
        removed = new bool[tree.Length];
        ancestors = new List<Ancestor>[tree.Length];
        for (int v = 0; v < tree.Length; v++)
        {
            ancestors[v] = new List<Ancestor>();
        }
        nearest = Enumerable.Repeat(Infinity, tree.Length).ToArray();
        DecomposeComponent(0, None);
    }

    public IReadOnlyList<int> Parents => parents;

    public void MarkVertex(int v)
    {
        foreach (var (centroid, distance) in ancestors[v])
        {
            nearest[centroid] = Math.Min(nearest[centroid], distance);
        }
    }

    // Zwraca null, gdy żaden wierzchołek nie jest zaznaczony.
    public int? FindNearestDistance(int v)
    {
        int best = Infinity;
        foreach (var (centroid, distance) in ancestors[v])
        {
            best = Math.Min(best, distance + nearest[centroid]);
        }
        return best == Infinity ? null : best;
    }

    void DecomposeComponent(int start, int parent)
    {
        int centroid = FindCentroid(start);
        parents[centroid] = parent;
        foreach (Visit visit in TraverseComponent(centroid))
        {
            ancestors[visit.Vertex].Add(new Ancestor(centroid, visit.Distance));
        }
        removed[centroid] = true;
        foreach (int v in tree[centroid])
        {
            if (!removed[v])
            {
                DecomposeComponent(v, centroid);
            }
        }
    }

    // Idąc od liści, szukamy pierwszego poddrzewa większego niż pół obszaru.
    int FindCentroid(int start)
    {
        List<Visit> visits = TraverseComponent(start);
        int[] sizes = Enumerable.Repeat(1, visits.Count).ToArray();
        int i = visits.Count - 1;
        while (2 * sizes[i] <= visits.Count)
        {
            sizes[visits[i].ParentIndex] += sizes[i];
            i--;
        }
        return visits[i].Vertex;
    }

    // Przeszukuje obszar wszerz. Start jest własnym poprzednikiem.
    List<Visit> TraverseComponent(int start)
    {
        var visits = new List<Visit> { new Visit(start, 0, 0) };
        for (int i = 0; i < visits.Count; i++)
        {
            var (u, parentIndex, distance) = visits[i];
            foreach (int v in tree[u])
            {
                if (v != visits[parentIndex].Vertex && !removed[v])
                {
                    visits.Add(new Visit(v, i, distance + 1));
                }
            }
        }
        return visits;
    }
}

static class Program
{
    const int Mark = 0;

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int n = int.Parse(tokens.Dequeue());
        int q = int.Parse(tokens.Dequeue());
        var tree = new List<int>[n];
        for (int v = 0; v < n; v++)
        {
            tree[v] = new List<int>();
        }
        for (int i = 0; i < n - 1; i++)
        {
            int u = int.Parse(tokens.Dequeue());
            int v = int.Parse(tokens.Dequeue());
            tree[u].Add(v);
            tree[v].Add(u);
        }

        var decomposition = new CentroidDecomposition(tree);

        Console.WriteLine(string.Join(" ", decomposition.Parents));
        for (int i = 0; i < q; i++)
        {
            int operation = int.Parse(tokens.Dequeue());
            int v = int.Parse(tokens.Dequeue());
            if (operation == Mark)
            {
                decomposition.MarkVertex(v);
            }
            else
            {
                int? distance = decomposition.FindNearestDistance(v);
                Console.WriteLine(distance?.ToString() ?? "INF");
            }
        }
    }
}

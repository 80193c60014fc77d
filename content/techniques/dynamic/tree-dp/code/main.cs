// Programowanie dynamiczne na drzewie: zbiór niezależny o największej wadze.
// Wejście: n (co najmniej 1), wagi n wierzchołków i n - 1 krawędzi u v.
// Wyjście: największa suma wag, a pod nią wybrane wierzchołki, rosnąco.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

record RootedTree(List<int> Order, int[] Parents);

record IndependentSet(long Weight, int[] Vertices);

static class Program
{
    const int Root = 0;
    const int NoParent = -1;

    static IndependentSet FindIndependentSet(List<int>[] neighbors,
                                             long[] weights)
    {
        int n = weights.Length;
        var (order, parents) = RootTree(neighbors);
        long[] withVertex = weights.ToArray();
        var withoutVertex = new long[n];
        // Od liści: gdy u dolicza się do rodzica, ma już sumy swoich dzieci.
        foreach (int u in order.Skip(1).Reverse())
        {
            int v = parents[u];
            withVertex[v] += withoutVertex[u];
            withoutVertex[v] += Math.Max(withVertex[u], withoutVertex[u]);
        }

        // Od korzenia: wybór ma tylko dziecko pominiętego rodzica.
        var selected = new bool[n];
        foreach (int u in order)
        {
            if (u == Root || !selected[parents[u]])
            {
                selected[u] = withVertex[u] > withoutVertex[u];
            }
        }
        long weight = Math.Max(withVertex[Root], withoutVertex[Root]);
        var vertices = Enumerable.Range(0, n).Where(v => selected[v]);
        return new IndependentSet(weight, vertices.ToArray());
    }

    // Zwraca kolejność przeszukiwania wszerz i rodziców wierzchołków.
    static RootedTree RootTree(List<int>[] neighbors)
    {
        var order = new List<int> { Root };
        var parents = new int[neighbors.Length];
        parents[Root] = NoParent;
        for (int i = 0; i < order.Count; i++)
        {
            int v = order[i];
            foreach (int u in neighbors[v])
            {
                if (u != parents[v])
                {
                    parents[u] = v;
                    order.Add(u);
                }
            }
        }
        return new RootedTree(order, parents);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int n = int.Parse(tokens.Dequeue());
        var weights = new long[n];
        var neighbors = new List<int>[n];
        for (int v = 0; v < n; v++)
        {
            weights[v] = long.Parse(tokens.Dequeue());
            neighbors[v] = new List<int>();
        }
        for (int i = 1; i < n; i++)
        {
            int u = int.Parse(tokens.Dequeue());
            int v = int.Parse(tokens.Dequeue());
            neighbors[u].Add(v);
            neighbors[v].Add(u);
        }

        var (weight, vertices) = FindIndependentSet(neighbors, weights);

        Console.WriteLine(weight);
        Console.WriteLine(string.Join(" ", vertices));
    }
}

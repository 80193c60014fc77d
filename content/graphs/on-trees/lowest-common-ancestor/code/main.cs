// Najniższy wspólny przodek metodą skoków binarnych. Korzeń ma numer 0.
// Wejście: n i q, rodzice wierzchołków od 1 do n - 1, a potem q par u v.
// Wyjście: dla każdej pary jej najniższy wspólny przodek.
using System;
using System.Collections.Generic;
using System.Linq;
using System.Text;

sealed class LowestCommonAncestor
{
    const int Unknown = -1;

    readonly int[] depths;
    // Wiersz k podaje przodków leżących 2^k poziomów wyżej.
    readonly List<int[]> ancestors = new();

    // Korzeń musi być własnym rodzicem: parents[0] == 0.
    public LowestCommonAncestor(int[] parents)
    {
        depths = ComputeDepths(parents);
        int height = depths.Max();
        ancestors.Add(parents.ToArray());
        for (int length = 2; length <= height; length *= 2)
        {
            int[] previous = ancestors.Last();
            ancestors.Add(Array.ConvertAll(previous, v => previous[v]));
        }
    }

    public int FindLca(int u, int v)
    {
        if (depths[u] < depths[v])
        {
            (u, v) = (v, u);
        }
        for (int k = ancestors.Count - 1; k >= 0; k--)
        {
            if (depths[u] - depths[v] >= (1 << k))
            {
                u = ancestors[k][u];
            }
        }
        if (u == v)
        {
            return u;
        }
        // Pomijamy skoki kończące się spotkaniem, bo mogłyby minąć cel.
        for (int k = ancestors.Count - 1; k >= 0; k--)
        {
            int[] row = ancestors[k];
            if (row[u] != row[v])
            {
                (u, v) = (row[u], row[v]);
            }
        }
        return ancestors[0][u];
    }

    static int[] ComputeDepths(int[] parents)
    {
        int[] depths = Enumerable.Repeat(Unknown, parents.Length).ToArray();
        depths[0] = 0;
        // Na stosie czekają wierzchołki o nieznanej jeszcze głębokości.
        var stack = new Stack<int>();
        for (int start = 0; start < parents.Length; start++)
        {
            for (int v = start; depths[v] == Unknown; v = parents[v])
            {
                stack.Push(v);
            }
            while (stack.TryPop(out int v))
            {
                depths[v] = depths[parents[v]] + 1;
            }
        }
        return depths;
    }
}

static class Program
{
    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int n = numbers.Dequeue();
        int q = numbers.Dequeue();
        var parents = new int[n];
        for (int v = 1; v < n; v++)
        {
            parents[v] = numbers.Dequeue();
        }

        var tree = new LowestCommonAncestor(parents);
        var output = new StringBuilder();
        for (int i = 0; i < q; i++)
        {
            int u = numbers.Dequeue();
            int v = numbers.Dequeue();
            output.Append(tree.FindLca(u, v)).AppendLine();
        }
        Console.Write(output);
    }
}

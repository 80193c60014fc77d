// Dekompozycja heavy-light: maksimum na ścieżce w drzewie ze zmianami wartości.
// Wejście: n, q, n wartości, n - 1 krawędzi i q operacji: 0 v x lub 1 u v.
// Wyjście: dla każdego zapytania największa wartość na ścieżce z u do v.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

sealed class HeavyLightDecomposition
{
    const int None = -1;

    readonly int[] parents;
    readonly int[] depths;
    readonly int[] heads;
    readonly int[] positions;
    readonly SegmentTree segmentTree;

    // Drzewo to listy sąsiedztwa. Korzeniem zostaje wierzchołek 0.
    public HeavyLightDecomposition(List<int>[] graph, int[] values)
    {
        int n = graph.Length;
        parents = Enumerable.Repeat(None, n).ToArray();
        depths = new int[n];
        heads = Enumerable.Repeat(None, n).ToArray();
        positions = new int[n];
        List<int> order = TraverseTree(graph);
        int[] heavyChildren = FindHeavyChildren(order);
        var leaves = new List<int>();
        foreach (int head in order)
        {
            // Wierzchołek spoza dotychczasowych łańcuchów zaczyna nowy.
            if (heads[head] == None)
            {
                for (int v = head; v != None; v = heavyChildren[v])
                {
                    heads[v] = head;
                    positions[v] = leaves.Count;
                    leaves.Add(values[v]);
                }
            }
        }
        segmentTree = new SegmentTree(leaves);
    }

    public void SetValue(int v, int value)
    {
        segmentTree.SetLeaf(positions[v], value);
    }

    public int GetPathMaximum(int u, int v)
    {
        int maximum = int.MinValue;
        while (heads[u] != heads[v])
        {
            // Głębsza z dwóch głów na pewno leży na ścieżce.
            if (depths[heads[u]] < depths[heads[v]])
            {
                (u, v) = (v, u);
            }
            maximum = Math.Max(maximum, GetChainMaximum(heads[u], u));
            u = parents[heads[u]];
        }
        return Math.Max(maximum, GetChainMaximum(u, v));
    }

    // Wierzchołki u i v muszą należeć do jednego łańcucha.
    int GetChainMaximum(int u, int v)
    {
        int first = Math.Min(positions[u], positions[v]);
        int last = Math.Max(positions[u], positions[v]);
        return segmentTree.GetMaximum(first, last);
    }

    // Wyznacza rodziców i głębokości. Zwraca kolejność odwiedzin wszerz.
    List<int> TraverseTree(List<int>[] graph)
    {
        var order = new List<int> { 0 };
        for (int i = 0; i < order.Count; i++)
        {
            int u = order[i];
            foreach (int v in graph[u])
            {
                if (v != parents[u])
                {
                    parents[v] = u;
                    depths[v] = depths[u] + 1;
                    order.Add(v);
                }
            }
        }
        return order;
    }

    int[] FindHeavyChildren(List<int> order)
    {
        int[] sizes = Enumerable.Repeat(1, order.Count).ToArray();
        int[] heavyChildren = Enumerable.Repeat(None, order.Count).ToArray();
        // Idziemy od końca, więc rozmiar poddrzewa v jest już ostateczny.
        for (int i = order.Count - 1; i > 0; i--)
        {
            int v = order[i];
            int parent = parents[v];
            sizes[parent] += sizes[v];
            int heavyChild = heavyChildren[parent];
            if (heavyChild == None || sizes[v] > sizes[heavyChild])
            {
                heavyChildren[parent] = v;
            }
        }
        return heavyChildren;
    }
}

// Liście zajmują drugą połowę tablicy. Dzieci węzła i to 2i oraz 2i + 1.
sealed class SegmentTree
{
    readonly int size;
    readonly int[] nodes;

    public SegmentTree(List<int> leaves)
    {
        size = leaves.Count;
        nodes = new int[2 * size];
        leaves.CopyTo(nodes, size);
        for (int i = size - 1; i > 0; i--)
        {
            nodes[i] = Math.Max(nodes[2 * i], nodes[2 * i + 1]);
        }
    }

    public void SetLeaf(int position, int value)
    {
        nodes[size + position] = value;
        for (int i = (size + position) / 2; i > 0; i /= 2)
        {
            nodes[i] = Math.Max(nodes[2 * i], nodes[2 * i + 1]);
        }
    }

    // Oba końce należą do przedziału.
    public int GetMaximum(int first, int last)
    {
        int maximum = int.MinValue;
        int left = size + first;
        int right = size + last;
        while (left <= right)
        {
            maximum = Math.Max(maximum, Math.Max(nodes[left], nodes[right]));
            // Skrajne węzły są policzone, pozostałe zastępujemy rodzicami.
            left = (left + 1) / 2;
            right = (right - 1) / 2;
        }
        return maximum;
    }
}

static class Program
{
    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int n = numbers.Dequeue();
        int q = numbers.Dequeue();
        var values = new int[n];
        var graph = new List<int>[n];
        for (int v = 0; v < n; v++)
        {
            values[v] = numbers.Dequeue();
            graph[v] = new List<int>();
        }
        for (int i = 1; i < n; i++)
        {
            int u = numbers.Dequeue();
            int v = numbers.Dequeue();
            graph[u].Add(v);
            graph[v].Add(u);
        }

        var tree = new HeavyLightDecomposition(graph, values);
        for (int i = 0; i < q; i++)
        {
            int operation = numbers.Dequeue();
            int vertex = numbers.Dequeue();
            int argument = numbers.Dequeue();
            if (operation == 0)
            {
                tree.SetValue(vertex, argument);
            }
            else
            {
                Console.WriteLine(tree.GetPathMaximum(vertex, argument));
            }
        }
    }
}

// Średnica i centrum drzewa: dwa przeszukiwania wszerz.
// Wejście: n, a potem n - 1 krawędzi u v.
// Wyjście: w trzech wierszach średnica, najdłuższa ścieżka i centrum.
using System;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    const int None = -1;

    static List<int> FindDiameterPath(List<int>[] tree)
    {
        // Wierzchołek najdalszy od dowolnego startu kończy najdłuższą ścieżkę.
        int endpoint = FindPathFromFarthest(tree, 0)[0];
        return FindPathFromFarthest(tree, endpoint);
    }

    // Zwraca ścieżkę do source z najdalszego od niego wierzchołka.
    static List<int> FindPathFromFarthest(List<int>[] tree, int source)
    {
        var previous = new int[tree.Length];
        previous[source] = None;
        var queue = new Queue<int>();
        queue.Enqueue(source);
        int last = source;
        while (queue.Count > 0)
        {
            last = queue.Dequeue();
            foreach (int v in tree[last])
            {
                // W drzewie jedynym odwiedzonym już sąsiadem jest poprzednik.
                if (v != previous[last])
                {
                    previous[v] = last;
                    queue.Enqueue(v);
                }
            }
        }
        // Kolejka wydaje wierzchołki według odległości: ostatni jest najdalszy.
        var path = new List<int>();
        for (int v = last; v != None; v = previous[v])
        {
            path.Add(v);
        }
        return path;
    }

    static List<int> FindCenter(List<int> diameterPath)
    {
        int diameter = diameterPath.Count - 1;
        return diameterPath.GetRange(diameter / 2, diameter % 2 == 0 ? 1 : 2);
    }

    static void Main()
    {
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int n = int.Parse(tokens.Dequeue());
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

        List<int> path = FindDiameterPath(tree);

        Console.WriteLine(path.Count - 1);
        Console.WriteLine(string.Join(" ", path));
        Console.WriteLine(string.Join(" ", FindCenter(path)));
    }
}

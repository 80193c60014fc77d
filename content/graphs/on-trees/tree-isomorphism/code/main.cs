// Izomorfizm drzew: sprawdza, czy dwa drzewa bez korzeni mają ten sam kształt.
// Wejście: q, a potem q par drzew; każde drzewo to n oraz n - 1 krawędzi.
// Wyjście: TAK albo NIE dla każdej pary.
using System;
using System.Collections.Generic;
using System.Linq;

// Posortowanym etykietom dzieci przypisuje etykietę ich rodzica.
using Shapes = System.Collections.Generic.Dictionary<string, int>;

static class Program
{
    const int None = -1;

    static bool AreIsomorphic(List<int>[] first, List<int>[] second)
    {
        // Porównywać wolno tylko etykiety z jednego słownika.
        var shapes = new Shapes();
        return LabelTree(first, shapes) == LabelTree(second, shapes);
    }

    static int LabelTree(List<int>[] tree, Shapes shapes)
    {
        int n = tree.Length;
        int[] degrees = tree.Select(neighbors => neighbors.Count).ToArray();
        int[] labels = Enumerable.Repeat(None, n).ToArray();
        var vertices = Enumerable.Range(0, n);
        List<int> leaves = vertices.Where(v => degrees[v] <= 1).ToList();
        int remainingCount = n;
        while (remainingCount > 2)
        {
            var nextLeaves = new List<int>();
            foreach (int leaf in leaves)
            {
                labels[leaf] = LabelSubtree(leaf);
                foreach (int v in tree[leaf])
                {
                    degrees[v]--;
                    if (degrees[v] == 1)
                    {
                        nextLeaves.Add(v);
                    }
                }
            }
            remainingCount -= leaves.Count;
            leaves = nextLeaves;
        }
        // Zostało centrum. Jego wierzchołki są dziećmi sztucznego korzenia.
        return LabelShape(leaves.ConvertAll(LabelSubtree), shapes);

        int LabelSubtree(int u)
        {
            // Dzieci to sąsiedzi usunięci wcześniej: tylko oni mają etykiety.
            var children = tree[u].Where(v => labels[v] != None);
            return LabelShape(children.Select(v => labels[v]), shapes);
        }
    }

    static int LabelShape(IEnumerable<int> childLabels, Shapes shapes)
    {
        // Kluczem jest napis, bo tablic słownik nie porównuje po zawartości.
        string key = string.Join(",", childLabels.OrderBy(label => label));
        shapes.TryAdd(key, shapes.Count);
        return shapes[key];
    }

    static List<int>[] ReadTree(Queue<string> tokens)
    {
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
        return tree;
    }

    static void Main()
    {
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int q = int.Parse(tokens.Dequeue());
        for (int i = 0; i < q; i++)
        {
            var first = ReadTree(tokens);
            var second = ReadTree(tokens);
            Console.WriteLine(AreIsomorphic(first, second) ? "TAK" : "NIE");
        }
    }
}

// B+ drzewo: zbiór liczb całkowitych trzymanych w połączonych liściach.
// Wejście: q, a potem q poleceń + x, - x, ? x albo P a b.
// Wyjście: TAK lub NIE dla ?, klucze z [a, b] dla P, na końcu poziomy drzewa.
#nullable enable
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

sealed class BPlusTree
{
    sealed class Node
    {
        public readonly List<long> Keys = new();
        public readonly List<Node> Children = new();
        public Node? NextLeaf;

        public bool IsLeaf => Children.Count == 0;

        public bool HasKey(long key) => Keys.BinarySearch(key) >= 0;

        // Zwraca liczbę kluczy węzła mniejszych od key.
        public int FindIndex(long key)
        {
            int index = Keys.BinarySearch(key);
            return index >= 0 ? index : ~index;
        }

        // Klucz równy separatorowi leży na prawo od niego.
        public int FindChildIndex(long key)
        {
            int index = Keys.BinarySearch(key);
            return index >= 0 ? index + 1 : ~index;
        }
    }

    readonly int order;
    Node root = new();

    // Węzeł inny niż korzeń ma od order do 2 * order kluczy.
    public BPlusTree(int order) => this.order = order;

    public bool Contains(long key) => FindLeaf(key).HasKey(key);

    // Wydaje rosnąco klucze od low do high włącznie.
    public IEnumerable<long> FindRange(long low, long high)
    {
        for (var leaf = FindLeaf(low); leaf != null; leaf = leaf.NextLeaf)
        {
            for (int i = leaf.FindIndex(low); i < leaf.Keys.Count; i++)
            {
                if (leaf.Keys[i] > high)
                {
                    yield break;
                }
                yield return leaf.Keys[i];
            }
        }
    }

    public void Insert(long key)
    {
        InsertIntoSubtree(root, key);
        if (IsOverfull(root))
        {
            root = new Node { Children = { root } };
            SplitChild(root, 0);
        }
    }

    public void Remove(long key)
    {
        RemoveFromSubtree(root, key);
        if (root.Children.Count == 1)
        {
            root = root.Children[0];
        }
    }

    public IEnumerable<List<long[]>> ListLevels()
    {
        var nodes = new List<Node> { root };
        while (nodes.Count > 0)
        {
            yield return nodes.ConvertAll(node => node.Keys.ToArray());
            nodes = nodes.SelectMany(node => node.Children).ToList();
        }
    }

    bool IsOverfull(Node node) => node.Keys.Count > 2 * order;

    Node FindLeaf(long key)
    {
        Node node = root;
        while (!node.IsLeaf)
        {
            node = node.Children[node.FindChildIndex(key)];
        }
        return node;
    }

    void InsertIntoSubtree(Node node, long key)
    {
        if (!node.IsLeaf)
        {
            int index = node.FindChildIndex(key);
            InsertIntoSubtree(node.Children[index], key);
            if (IsOverfull(node.Children[index]))
            {
                SplitChild(node, index);
            }
        }
        else if (!node.HasKey(key))
        {
            node.Keys.Insert(node.FindIndex(key), key);
        }
    }

    void RemoveFromSubtree(Node node, long key)
    {
        if (node.IsLeaf)
        {
            node.Keys.Remove(key);
            return;
        }
        int index = node.FindChildIndex(key);
        RemoveFromSubtree(node.Children[index], key);
        if (node.Children[index].Keys.Count < order)
        {
            // Scalenie i ponowny podział wyrównują węzeł z bratem.
            int leftIndex = Math.Max(index - 1, 0);
            MergeChildren(node, leftIndex);
            if (IsOverfull(node.Children[leftIndex]))
            {
                SplitChild(node, leftIndex);
            }
        }
    }

    static void MoveSuffix<T>(List<T> source, int start, List<T> target)
    {
        target.AddRange(source.Skip(start));
        source.RemoveRange(start, source.Count - start);
    }

    static void SplitChild(Node parent, int index)
    {
        Node child = parent.Children[index];
        int middle = child.Keys.Count / 2;
        var right = new Node();
        parent.Keys.Insert(index, child.Keys[middle]);
        parent.Children.Insert(index + 1, right);
        MoveSuffix(child.Keys, middle, right.Keys);
        if (child.IsLeaf)
        {
            right.NextLeaf = child.NextLeaf;
            child.NextLeaf = right;
        }
        else
        {
            // Tylko liść zachowuje klucz, który trafił do rodzica.
            right.Keys.RemoveAt(0);
            MoveSuffix(child.Children, middle + 1, right.Children);
        }
    }

    // Scala dzieci index i index + 1.
    static void MergeChildren(Node parent, int index)
    {
        Node left = parent.Children[index];
        Node right = parent.Children[index + 1];
        if (!left.IsLeaf)
        {
            left.Keys.Add(parent.Keys[index]);
        }
        left.Keys.AddRange(right.Keys);
        left.Children.AddRange(right.Children);
        left.NextLeaf = right.NextLeaf;
        parent.Keys.RemoveAt(index);
        parent.Children.RemoveAt(index + 1);
    }
}

static class Program
{
    static string FormatKeys(IEnumerable<long> keys)
    {
        return $"[{string.Join(' ', keys)}]";
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int q = int.Parse(tokens.Dequeue());
        var tree = new BPlusTree(order: 2);
        for (int i = 0; i < q; i++)
        {
            string command = tokens.Dequeue();
            long key = long.Parse(tokens.Dequeue());
            switch (command)
            {
                case "+":
                    tree.Insert(key);
                    break;
                case "-":
                    tree.Remove(key);
                    break;
                case "?":
                    Console.WriteLine(tree.Contains(key) ? "TAK" : "NIE");
                    break;
                case "P":
                    long high = long.Parse(tokens.Dequeue());
                    Console.WriteLine(FormatKeys(tree.FindRange(key, high)));
                    break;
            }
        }
        foreach (var level in tree.ListLevels())
        {
            Console.WriteLine(string.Join(' ', level.Select(FormatKeys)));
        }
    }
}

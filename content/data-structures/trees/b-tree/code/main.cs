// B-drzewo: zbiór liczb całkowitych z wieloma kluczami w węźle.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu poziomy drzewa.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

sealed class BTree
{
    sealed class Node
    {
        public readonly List<long> Keys = new();
        public readonly List<Node> Children = new();

        public bool IsLeaf => Children.Count == 0;
        public long Minimum => IsLeaf ? Keys.First() : Children.First().Minimum;
        public long Maximum => IsLeaf ? Keys.Last() : Children.Last().Maximum;

        public bool HasKey(long key) => Keys.BinarySearch(key) >= 0;

        // Zwraca liczbę kluczy węzła mniejszych od key.
        public int FindIndex(long key)
        {
            int index = Keys.BinarySearch(key);
            return index >= 0 ? index : ~index;
        }
    }

    readonly int minDegree;
    Node root = new();

    // Stopień minimalny musi wynosić co najmniej 2.
    public BTree(int minDegree) => this.minDegree = minDegree;

    public bool Contains(long key)
    {
        Node node = root;
        while (!node.HasKey(key))
        {
            if (node.IsLeaf)
            {
                return false;
            }
            node = node.Children[node.FindIndex(key)];
        }
        return true;
    }

    public void Insert(long key)
    {
        if (Contains(key))
        {
            return;
        }
        if (IsFull(root))
        {
            root = new Node { Children = { root } };
            SplitChild(root, 0);
        }
        // Niezmiennik: node nie jest pełny.
        Node node = root;
        while (!node.IsLeaf)
        {
            int index = node.FindIndex(key);
            if (IsFull(node.Children[index]))
            {
                SplitChild(node, index);
                index = node.FindIndex(key);
            }
            node = node.Children[index];
        }
        node.Keys.Insert(node.FindIndex(key), key);
    }

    public void Remove(long key)
    {
        // Niezmiennik: node jest korzeniem albo może stracić klucz.
        Node node = root;
        while (!node.IsLeaf)
        {
            int index = node.FindIndex(key);
            if (!node.HasKey(key))
            {
                index = FillChild(node, index);
            }
            else if (HasSpareKey(node.Children[index]))
            {
                // Dalej usuwamy już klucz, który zajął miejsce szukanego.
                key = node.Children[index].Maximum;
                node.Keys[index] = key;
            }
            else if (HasSpareKey(node.Children[index + 1]))
            {
                key = node.Children[index + 1].Minimum;
                node.Keys[index] = key;
                index++;
            }
            else
            {
                MergeChildren(node, index);
            }
            node = node.Children[index];
        }
        node.Keys.Remove(key);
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

    bool IsFull(Node node) => node.Keys.Count == 2 * minDegree - 1;

    bool HasSpareKey(Node node) => node.Keys.Count >= minDegree;

    static T ExtractItem<T>(List<T> items, int index)
    {
        T item = items[index];
        items.RemoveAt(index);
        return item;
    }

    void SplitChild(Node parent, int index)
    {
        Node child = parent.Children[index];
        var right = new Node();
        right.Keys.AddRange(child.Keys.Skip(minDegree));
        child.Keys.RemoveRange(minDegree, minDegree - 1);
        if (!child.IsLeaf)
        {
            right.Children.AddRange(child.Children.Skip(minDegree));
            child.Children.RemoveRange(minDegree, minDegree);
        }
        parent.Keys.Insert(index, ExtractItem(child.Keys, minDegree - 1));
        parent.Children.Insert(index + 1, right);
    }

    // Scala dzieci index i index + 1 z rozdzielającym je kluczem.
    static void MergeChildren(Node parent, int index)
    {
        Node left = parent.Children[index];
        Node right = ExtractItem(parent.Children, index + 1);
        left.Keys.Add(ExtractItem(parent.Keys, index));
        left.Keys.AddRange(right.Keys);
        left.Children.AddRange(right.Children);
    }

    static void BorrowFromLeft(Node parent, int index)
    {
        Node child = parent.Children[index];
        Node sibling = parent.Children[index - 1];
        int keyCount = sibling.Keys.Count;
        child.Keys.Insert(0, parent.Keys[index - 1]);
        parent.Keys[index - 1] = ExtractItem(sibling.Keys, keyCount - 1);
        if (!sibling.IsLeaf)
        {
            child.Children.Insert(0, ExtractItem(sibling.Children, keyCount));
        }
    }

    static void BorrowFromRight(Node parent, int index)
    {
        Node child = parent.Children[index];
        Node sibling = parent.Children[index + 1];
        child.Keys.Add(parent.Keys[index]);
        parent.Keys[index] = ExtractItem(sibling.Keys, 0);
        if (!sibling.IsLeaf)
        {
            child.Children.Add(ExtractItem(sibling.Children, 0));
        }
    }

    // Zapewnia dziecku zapasowy klucz i zwraca jego nowy indeks.
    int FillChild(Node parent, int index)
    {
        if (HasSpareKey(parent.Children[index]))
        {
            return index;
        }
        bool hasRight = index < parent.Keys.Count;
        if (index > 0 && HasSpareKey(parent.Children[index - 1]))
        {
            BorrowFromLeft(parent, index);
        }
        else if (hasRight && HasSpareKey(parent.Children[index + 1]))
        {
            BorrowFromRight(parent, index);
        }
        else
        {
            index = hasRight ? index : index - 1;
            MergeChildren(parent, index);
        }
        return index;
    }
}

static class Program
{
    static string FormatKeys(long[] keys) => $"[{string.Join(' ', keys)}]";

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int q = int.Parse(tokens.Dequeue());
        var tree = new BTree(minDegree: 2);
        for (int i = 0; i < q; i++)
        {
            string command = tokens.Dequeue();
            long key = long.Parse(tokens.Dequeue());
            if (command == "+")
            {
                tree.Insert(key);
            }
            else if (command == "-")
            {
                tree.Remove(key);
            }
            else
            {
                Console.WriteLine(tree.Contains(key) ? "TAK" : "NIE");
            }
        }
        foreach (var level in tree.ListLevels())
        {
            Console.WriteLine(string.Join(' ', level.Select(FormatKeys)));
        }
    }
}

// Drzewo statystyk pozycyjnych, równoważone według rozmiarów poddrzew.
// Wejście: q, a potem q poleceń: insert x, remove x, select k lub rank x.
// Wyjście: klucz o indeksie k (lub BRAK); liczba kluczy mniejszych od x.
#nullable enable
using System;

sealed class OrderStatisticTree
{
    // Dla tych stałych jedna rotacja, zwykła lub podwójna, naprawia węzeł.
    const int MaxWeightRatio = 3;
    const int DoubleRotationRatio = 2;

    sealed class Node
    {
        public long Key;
        public int Size = 1;
        public Node? Left;
        public Node? Right;
    }

    Node? root;

    public void Insert(long key) => root = InsertKey(root, key);

    // Usuwa jedno wystąpienie klucza, jeśli istnieje.
    public void Remove(long key) => root = RemoveKey(root, key);

    // Najmniejszy klucz ma indeks 0.
    public long? SelectKey(long index)
    {
        Node? node = root;
        while (node != null)
        {
            int leftSize = GetSize(node.Left);
            if (index == leftSize)
            {
                return node.Key;
            }
            if (index < leftSize)
            {
                node = node.Left;
            }
            else
            {
                index -= leftSize + 1;
                node = node.Right;
            }
        }
        return null;
    }

    // Zwraca liczbę kluczy mniejszych od key.
    public int GetRank(long key)
    {
        int rank = 0;
        Node? node = root;
        while (node != null)
        {
            if (key <= node.Key)
            {
                node = node.Left;
            }
            else
            {
                rank += GetSize(node.Left) + 1;
                node = node.Right;
            }
        }
        return rank;
    }

    static int GetSize(Node? node) => node?.Size ?? 0;

    static int GetWeight(Node? node) => GetSize(node) + 1;

    static void UpdateSize(Node node)
    {
        node.Size = GetSize(node.Left) + 1 + GetSize(node.Right);
    }

    static Node RotateLeft(Node node)
    {
        Node child = node.Right!;
        node.Right = child.Left;
        child.Left = node;
        // Rozmiar child zależy od rozmiaru node, stąd ta kolejność.
        UpdateSize(node);
        UpdateSize(child);
        return child;
    }

    static Node RotateRight(Node node)
    {
        Node child = node.Left!;
        node.Left = child.Right;
        child.Right = node;
        UpdateSize(node);
        UpdateSize(child);
        return child;
    }

    static bool NeedsDoubleRotation(Node? inner, Node? outer)
    {
        return GetWeight(inner) >= DoubleRotationRatio * GetWeight(outer);
    }

    // Przelicza rozmiar i zwraca nowy korzeń poddrzewa.
    static Node RebalanceNode(Node node)
    {
        if (GetWeight(node.Left) > MaxWeightRatio * GetWeight(node.Right))
        {
            if (NeedsDoubleRotation(node.Left!.Right, node.Left.Left))
            {
                node.Left = RotateLeft(node.Left);
            }
            return RotateRight(node);
        }
        if (GetWeight(node.Right) > MaxWeightRatio * GetWeight(node.Left))
        {
            if (NeedsDoubleRotation(node.Right!.Left, node.Right.Right))
            {
                node.Right = RotateRight(node.Right);
            }
            return RotateLeft(node);
        }
        UpdateSize(node);
        return node;
    }

    static Node InsertKey(Node? node, long key)
    {
        if (node == null)
        {
            return new Node { Key = key };
        }
        if (key < node.Key)
        {
            node.Left = InsertKey(node.Left, key);
        }
        else
        {
            node.Right = InsertKey(node.Right, key);
        }
        return RebalanceNode(node);
    }

    static Node? RemoveMinimum(Node node, out long minimum)
    {
        if (node.Left == null)
        {
            minimum = node.Key;
            return node.Right;
        }
        node.Left = RemoveMinimum(node.Left, out minimum);
        return RebalanceNode(node);
    }

    static Node? RemoveKey(Node? node, long key)
    {
        if (node == null)
        {
            return null;
        }
        if (key < node.Key)
        {
            node.Left = RemoveKey(node.Left, key);
        }
        else if (key > node.Key)
        {
            node.Right = RemoveKey(node.Right, key);
        }
        else if (node.Right == null)
        {
            return node.Left;
        }
        else
        {
            // Miejsce usuwanego klucza zajmuje jego następnik.
            node.Right = RemoveMinimum(node.Right, out node.Key);
        }
        return RebalanceNode(node);
    }
}

static class Program
{
    static void RunCommand(OrderStatisticTree tree, string command, long value)
    {
        switch (command)
        {
            case "insert":
                tree.Insert(value);
                break;
            case "remove":
                tree.Remove(value);
                break;
            case "rank":
                Console.WriteLine(tree.GetRank(value));
                break;
            case "select":
                Console.WriteLine(tree.SelectKey(value)?.ToString() ?? "BRAK");
                break;
        }
    }

    static void Main()
    {
        int q = int.Parse(Console.ReadLine() ?? "");
        var tree = new OrderStatisticTree();
        for (int i = 0; i < q; i++)
        {
            string[] tokens = (Console.ReadLine() ?? "").Split();
            RunCommand(tree, tokens[0], long.Parse(tokens[1]));
        }
    }
}

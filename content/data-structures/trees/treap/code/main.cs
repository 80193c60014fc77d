// Drzewiec: drzewo poszukiwań, które jest kopcem losowych priorytetów.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
#nullable enable
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

sealed class Treap
{
    const long Multiplier = 48271;
    const long Modulus = 2147483647;

    sealed class Node
    {
        public long Key;
        public long Priority;
        public Node? Left;
        public Node? Right;
    }

    Node? root;
    long randomState;

    // Ziarno musi być liczbą od 1 do Modulus - 1.
    public Treap(long seed) => randomState = seed;

    public bool Contains(long key)
    {
        Node? node = root;
        while (node != null && node.Key != key)
        {
            node = key < node.Key ? node.Left : node.Right;
        }
        return node != null;
    }

    public void Insert(long key)
    {
        if (Contains(key))
        {
            return;
        }
        var (left, right) = SplitTree(root, key);
        var node = new Node { Key = key, Priority = GeneratePriority() };
        root = MergeTrees(MergeTrees(left, node), right);
    }

    public void Remove(long key) => root = RemoveKey(root, key);

    public List<long> ListPreorder()
    {
        var keys = new List<long>();
        CollectKeys(root, keys);
        return keys;
    }

    long GeneratePriority()
    {
        randomState = randomState * Multiplier % Modulus;
        return randomState;
    }

    // Zwraca drzewo kluczy mniejszych od key i drzewo pozostałych.
    static (Node? Left, Node? Right) SplitTree(Node? node, long key)
    {
        if (node == null)
        {
            return (null, null);
        }
        if (node.Key < key)
        {
            (node.Right, var right) = SplitTree(node.Right, key);
            return (node, right);
        }
        (var left, node.Left) = SplitTree(node.Left, key);
        return (left, node);
    }

    // Każdy klucz z left musi być mniejszy od każdego klucza z right.
    static Node? MergeTrees(Node? left, Node? right)
    {
        if (left == null || right == null)
        {
            return left ?? right;
        }
        if (left.Priority > right.Priority)
        {
            left.Right = MergeTrees(left.Right, right);
            return left;
        }
        right.Left = MergeTrees(left, right.Left);
        return right;
    }

    static Node? RemoveKey(Node? node, long key)
    {
        if (node == null)
        {
            return null;
        }
        if (key == node.Key)
        {
            return MergeTrees(node.Left, node.Right);
        }
        if (key < node.Key)
        {
            node.Left = RemoveKey(node.Left, key);
        }
        else
        {
            node.Right = RemoveKey(node.Right, key);
        }
        return node;
    }

    static void CollectKeys(Node? node, List<long> keys)
    {
        if (node != null)
        {
            keys.Add(node.Key);
            CollectKeys(node.Left, keys);
            CollectKeys(node.Right, keys);
        }
    }
}

static class Program
{
    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int q = int.Parse(tokens.Dequeue());
        var treap = new Treap(seed: 123456789);
        for (int i = 0; i < q; i++)
        {
            string command = tokens.Dequeue();
            long key = long.Parse(tokens.Dequeue());
            if (command == "+")
            {
                treap.Insert(key);
            }
            else if (command == "-")
            {
                treap.Remove(key);
            }
            else
            {
                Console.WriteLine(treap.Contains(key) ? "TAK" : "NIE");
            }
        }
        Console.WriteLine(string.Join(" ", treap.ListPreorder()));
    }
}

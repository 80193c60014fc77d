// Drzewo AVL: zbiór liczb całkowitych równoważony rotacjami.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
#nullable enable
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

sealed class AvlTree
{
    sealed class Node
    {
        public long Key;
        public int Height;
        public Node? Left;
        public Node? Right;

        public int Balance => GetHeight(Left) - GetHeight(Right);
    }

    Node? root;

    public bool Contains(long key)
    {
        Node? node = root;
        while (node != null && node.Key != key)
        {
            node = key < node.Key ? node.Left : node.Right;
        }
        return node != null;
    }

    public void Insert(long key) => root = InsertKey(root, key);

    public void Remove(long key) => root = RemoveKey(root, key);

    public List<long> ListPreorder()
    {
        var keys = new List<long>();
        CollectKeys(root, keys);
        return keys;
    }

    static int GetHeight(Node? node) => node?.Height ?? -1;

    static void UpdateHeight(Node node)
    {
        node.Height = 1 + Math.Max(GetHeight(node.Left), GetHeight(node.Right));
    }

    static Node RotateLeft(Node node)
    {
        Node child = node.Right!;
        node.Right = child.Left;
        child.Left = node;
        UpdateHeight(node);
        UpdateHeight(child);
        return child;
    }

    static Node RotateRight(Node node)
    {
        Node child = node.Left!;
        node.Left = child.Right;
        child.Right = node;
        UpdateHeight(node);
        UpdateHeight(child);
        return child;
    }

    // Zwraca nowy korzeń poddrzewa.
    static Node RebalanceNode(Node node)
    {
        if (node.Balance > 1)
        {
            // Nadmiar po wewnętrznej stronie wymaga rotacji podwójnej.
            if (node.Left!.Balance < 0)
            {
                node.Left = RotateLeft(node.Left);
            }
            return RotateRight(node);
        }
        if (node.Balance < -1)
        {
            if (node.Right!.Balance > 0)
            {
                node.Right = RotateRight(node.Right);
            }
            return RotateLeft(node);
        }
        UpdateHeight(node);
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
        else if (key > node.Key)
        {
            node.Right = InsertKey(node.Right, key);
        }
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
        else if (node.Left != null && node.Right != null)
        {
            // Klucz zastępujemy następnikiem, który nie ma lewego dziecka.
            Node successor = node.Right;
            while (successor.Left != null)
            {
                successor = successor.Left;
            }
            node.Key = successor.Key;
            node.Right = RemoveKey(node.Right, node.Key);
        }
        else
        {
            return node.Left ?? node.Right;
        }
        return RebalanceNode(node);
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
        var tree = new AvlTree();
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
        Console.WriteLine(string.Join(" ", tree.ListPreorder()));
    }
}

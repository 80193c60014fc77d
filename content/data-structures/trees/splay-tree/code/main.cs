// Drzewo splay: zbiór, który każdy użyty klucz wynosi do korzenia.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
#nullable enable
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

sealed class SplayTree
{
    sealed class Node
    {
        public long Key;
        public Node? Parent;
        public Node? Left;
        public Node? Right;

        public bool IsLeftChild => this == Parent?.Left;
    }

    Node? root;

    // Przebudowuje drzewo także wtedy, gdy klucza nie ma.
    public bool Contains(long key)
    {
        if (root == null)
        {
            return false;
        }
        SplayNode(FindLastVisited(root, key));
        return root.Key == key;
    }

    public void Insert(long key)
    {
        if (root == null)
        {
            root = new Node { Key = key };
            return;
        }
        Node node = FindLastVisited(root, key);
        if (key < node.Key)
        {
            node.Left = new Node { Key = key, Parent = node };
            node = node.Left;
        }
        else if (key > node.Key)
        {
            node.Right = new Node { Key = key, Parent = node };
            node = node.Right;
        }
        SplayNode(node);
    }

    public void Remove(long key)
    {
        if (!Contains(key))
        {
            return;
        }
        // Wyszukiwanie wyniosło usuwany klucz do korzenia.
        Node node = root!;
        ReplaceNode(node, node.Left ?? node.Right);
        if (node.Left != null)
        {
            // Szukanie usuniętego klucza kończy się w maksimum lewego drzewa.
            Node maximum = FindLastVisited(node.Left, key);
            SplayNode(maximum);
            maximum.Right = node.Right;
            if (node.Right != null)
            {
                node.Right.Parent = maximum;
            }
        }
    }

    // Używa stosu, bo drzewo może być za wysokie na rekurencję.
    public List<long> ListPreorder()
    {
        var keys = new List<long>();
        var stack = new Stack<Node?>();
        stack.Push(root);
        while (stack.TryPop(out var node))
        {
            if (node != null)
            {
                keys.Add(node.Key);
                stack.Push(node.Right);
                stack.Push(node.Left);
            }
        }
        return keys;
    }

    static Node FindLastVisited(Node node, long key)
    {
        while (key != node.Key)
        {
            var child = key < node.Key ? node.Left : node.Right;
            if (child == null)
            {
                break;
            }
            node = child;
        }
        return node;
    }

    void ReplaceNode(Node node, Node? replacement)
    {
        if (node.Parent == null)
        {
            root = replacement;
        }
        else if (node.IsLeftChild)
        {
            node.Parent.Left = replacement;
        }
        else
        {
            node.Parent.Right = replacement;
        }
        if (replacement != null)
        {
            replacement.Parent = node.Parent;
        }
    }

    void RotateUp(Node node)
    {
        Node parent = node.Parent!;
        if (node.IsLeftChild)
        {
            ReplaceNode(node, node.Right);
            node.Right = parent;
        }
        else
        {
            ReplaceNode(node, node.Left);
            node.Left = parent;
        }
        ReplaceNode(parent, node);
        parent.Parent = node;
    }

    void SplayNode(Node node)
    {
        while (node.Parent is Node parent)
        {
            if (parent.Parent != null)
            {
                // Zig-zig zaczyna od rodzica: to skraca ścieżkę o połowę.
                bool isZigZig = node.IsLeftChild == parent.IsLeftChild;
                RotateUp(isZigZig ? parent : node);
            }
            RotateUp(node);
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
        var tree = new SplayTree();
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

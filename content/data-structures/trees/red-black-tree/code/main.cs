// Drzewo czerwono-czarne: uporządkowany zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla pytań, potem klucze w preorder (czerwone z *).
#nullable enable
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

readonly record struct Entry(long Key, bool Red);

sealed class RedBlackTree
{
    sealed class Node
    {
        public long Key;
        public bool Red = true;
        public Node? Parent;
        public Node? Left;
        public Node? Right;

        public bool IsLeftChild => this == Parent?.Left;
    }

    Node? root;

    public bool Contains(long key) => FindNode(key) != null;

    public void Insert(long key)
    {
        Node? parent = null;
        Node? node = root;
        while (node != null)
        {
            if (key == node.Key)
            {
                return;
            }
            parent = node;
            node = key < node.Key ? node.Left : node.Right;
        }
        var leaf = new Node { Key = key, Parent = parent };
        if (parent == null)
        {
            root = leaf;
        }
        else if (key < parent.Key)
        {
            parent.Left = leaf;
        }
        else
        {
            parent.Right = leaf;
        }
        FixInsertion(leaf);
    }

    public void Remove(long key)
    {
        Node? node = FindNode(key);
        if (node == null)
        {
            return;
        }
        if (node.Left != null && node.Right != null)
        {
            Node successor = node.Right;
            while (successor.Left != null)
            {
                successor = successor.Left;
            }
            node.Key = successor.Key;
            node = successor;
        }
        Node? child = node.Left ?? node.Right;
        if (child != null)
        {
            child.Red = false;
        }
        else
        {
            // Liść odcinamy po naprawie, aby mogła znaleźć jego brata.
            FixRemoval(node);
        }
        ReplaceNode(node, child);
    }

    public List<Entry> ListPreorder()
    {
        var entries = new List<Entry>();
        CollectEntries(root, entries);
        return entries;
    }

    static bool IsRed(Node? node) => node != null && node.Red;

    Node? FindNode(long key)
    {
        Node? node = root;
        while (node != null && node.Key != key)
        {
            node = key < node.Key ? node.Left : node.Right;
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

    // Rotacja, po której węzeł zajmuje miejsce rodzica.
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

    void FixInsertion(Node node)
    {
        while (node.Parent is Node parent && parent.Red)
        {
            Node grandparent = parent.Parent!;
            var uncle =
                parent.IsLeftChild ? grandparent.Right : grandparent.Left;
            if (IsRed(uncle))
            {
                // W1: konflikt może się powtórzyć dwa poziomy wyżej.
                parent.Red = false;
                uncle!.Red = false;
                grandparent.Red = true;
                node = grandparent;
            }
            else if (node.IsLeftChild != parent.IsLeftChild)
            {
                // W2: prostujemy zygzak.
                RotateUp(node);
                node = parent;
            }
            else
            {
                // W3: czarny rodzic zajmuje miejsce dziadka.
                parent.Red = false;
                grandparent.Red = true;
                RotateUp(parent);
            }
        }
        root!.Red = false;
    }

    // Uzupełnia niedobór czerni na ścieżkach przez node.
    void FixRemoval(Node node)
    {
        while (node.Parent is Node parent && !node.Red)
        {
            Node sibling = (node.IsLeftChild ? parent.Right : parent.Left)!;
            var near = node.IsLeftChild ? sibling.Left : sibling.Right;
            var far = node.IsLeftChild ? sibling.Right : sibling.Left;
            if (sibling.Red)
            {
                // U1: nowy brat będzie czarny.
                sibling.Red = false;
                parent.Red = true;
                RotateUp(sibling);
            }
            else if (!IsRed(near) && !IsRed(far))
            {
                // U2: niedobór przechodzi na rodzica.
                sibling.Red = true;
                node = parent;
            }
            else if (!IsRed(far))
            {
                // U3: sprowadzamy układ do U4.
                near!.Red = false;
                sibling.Red = true;
                RotateUp(near);
            }
            else
            {
                // U4: nad node przybywa czarny węzeł.
                sibling.Red = parent.Red;
                parent.Red = false;
                far!.Red = false;
                RotateUp(sibling);
                return;
            }
        }
        node.Red = false;
    }

    static void CollectEntries(Node? node, List<Entry> entries)
    {
        if (node != null)
        {
            entries.Add(new Entry(node.Key, node.Red));
            CollectEntries(node.Left, entries);
            CollectEntries(node.Right, entries);
        }
    }
}

static class Program
{
    static string FormatEntry(Entry entry)
    {
        return entry.Red ? $"{entry.Key}*" : $"{entry.Key}";
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int q = int.Parse(tokens.Dequeue());
        var tree = new RedBlackTree();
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
        var labels = tree.ListPreorder().Select(FormatEntry);
        Console.WriteLine(string.Join(" ", labels));
    }
}

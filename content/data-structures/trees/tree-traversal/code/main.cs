// Przechodzenie drzewa binarnego w głąb i poziomami.
// Wejście: n, a potem n węzłów: etykieta i numery dzieci (-1 to brak).
// Wyjście: preorder, inorder, postorder, kolejność poziomami i wysokość.
#nullable enable
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

sealed class Node
{
    public string Label = "";
    public Node? Left;
    public Node? Right;
}

static class BinaryTree
{
    public static void TraversePreorder(Node? node, Action<string> visit)
    {
        if (node != null)
        {
            visit(node.Label);
            TraversePreorder(node.Left, visit);
            TraversePreorder(node.Right, visit);
        }
    }

    public static void TraverseInorder(Node? node, Action<string> visit)
    {
        if (node != null)
        {
            TraverseInorder(node.Left, visit);
            visit(node.Label);
            TraverseInorder(node.Right, visit);
        }
    }

    public static void TraversePostorder(Node? node, Action<string> visit)
    {
        if (node != null)
        {
            TraversePostorder(node.Left, visit);
            TraversePostorder(node.Right, visit);
            visit(node.Label);
        }
    }

    public static void TraverseLevelOrder(Node? root, Action<string> visit)
    {
        var queue = new Queue<Node>();
        if (root != null)
        {
            queue.Enqueue(root);
        }
        while (queue.TryDequeue(out var node))
        {
            visit(node.Label);
            if (node.Left != null)
            {
                queue.Enqueue(node.Left);
            }
            if (node.Right != null)
            {
                queue.Enqueue(node.Right);
            }
        }
    }

    // Liczymy krawędzie: liść ma wysokość 0, a puste drzewo -1.
    public static int GetHeight(Node? node)
    {
        if (node == null)
        {
            return -1;
        }
        return 1 + Math.Max(GetHeight(node.Left), GetHeight(node.Right));
    }
}

static class Program
{
    delegate void Traversal(Node? root, Action<string> visit);

    static Node? ReadTree()
    {
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int n = int.Parse(tokens.Dequeue());
        var nodes = new Node[n];
        for (int i = 0; i < n; i++)
        {
            nodes[i] = new Node();
        }
        foreach (Node node in nodes)
        {
            node.Label = tokens.Dequeue();
            node.Left = nodes.ElementAtOrDefault(int.Parse(tokens.Dequeue()));
            node.Right = nodes.ElementAtOrDefault(int.Parse(tokens.Dequeue()));
        }
        return nodes.FirstOrDefault();
    }

    static void PrintTraversal(Traversal traverse, Node? root)
    {
        var labels = new List<string>();
        traverse(root, labels.Add);
        Console.WriteLine(string.Join(" ", labels));
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        Node? root = ReadTree();
        PrintTraversal(BinaryTree.TraversePreorder, root);
        PrintTraversal(BinaryTree.TraverseInorder, root);
        PrintTraversal(BinaryTree.TraversePostorder, root);
        PrintTraversal(BinaryTree.TraverseLevelOrder, root);
        Console.WriteLine(BinaryTree.GetHeight(root));
    }
}

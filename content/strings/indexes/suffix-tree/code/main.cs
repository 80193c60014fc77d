// Drzewo sufiksowe (algorytm Ukkonena): powtórzenia i wystąpienia wzorców.
// Wejście: wiersz z tekstem, q i q niepustych wzorców; litery od a do z.
// Wyjście: długość najdłuższego powtórzenia; liczby i pozycje wystąpień.
#nullable enable
using System;
using System.Collections.Generic;
using System.Linq;

sealed class SuffixTree
{
    // Ścieżka od korzenia do węzła to Depth znaków tekstu od pozycji Start.
    sealed class Node
    {
        public int Start;
        public int Depth;
        public Node? Link;
        public readonly Dictionary<char, Node> Children = new();
    }

    readonly string text;
    readonly Node root = new();

    public int LongestRepeat { get; private set; }

    public SuffixTree(string letters)
    {
        text = letters + '$';
        Node node = root;
        // Pozycja pierwszego sufiksu, który nie ma jeszcze liścia.
        int j = 0;
        for (int i = 0; i < text.Length; i++)
        {
            Node? previous = null;
            for (; j <= i; j++)
            {
                node = SkipEdges(node, j, i - j);
                node.Children.TryGetValue(text[j + node.Depth], out var child);
                bool isPresent =
                    child != null && text[child.Start + i - j] == text[i];
                Node parent = node;
                if (child != null && !isPresent)
                {
                    parent = SplitEdge(node, child, i - j);
                }
                if (previous != null)
                {
                    previous.Link = parent;
                }
                // Krótsze sufiksy też już są w drzewie.
                if (isPresent)
                {
                    break;
                }
                var leaf = new Node { Start = j, Depth = text.Length - j };
                AttachChild(parent, leaf);
                previous = parent;
                node = node.Link ?? root;
            }
        }
    }

    // Zwraca nieposortowane pozycje wystąpień.
    public List<int> FindOccurrences(string pattern)
    {
        var positions = new List<int>();
        var stack = new Stack<Node>();
        if (FindNode(pattern) is Node match)
        {
            stack.Push(match);
        }
        while (stack.TryPop(out var node))
        {
            if (node.Children.Count == 0)
            {
                positions.Add(node.Start);
            }
            foreach (Node child in node.Children.Values)
            {
                stack.Push(child);
            }
        }
        return positions;
    }

    void AttachChild(Node parent, Node child)
    {
        parent.Children[text[child.Start + parent.Depth]] = child;
    }

    // Schodzi wzdłuż sufiksu j całymi krawędziami, najdalej na głębokość depth.
    Node SkipEdges(Node node, int j, int depth)
    {
        while (node.Children.TryGetValue(text[j + node.Depth], out var child) &&
               child.Depth <= depth)
        {
            node = child;
        }
        return node;
    }

    Node SplitEdge(Node parent, Node child, int depth)
    {
        var middle = new Node { Start = child.Start, Depth = depth };
        AttachChild(parent, middle);
        AttachChild(middle, child);
        LongestRepeat = Math.Max(LongestRepeat, depth);
        return middle;
    }

    Node? FindNode(string pattern)
    {
        Node? node = root;
        for (int h = 0; h < pattern.Length; h++)
        {
            if (h == node.Depth)
            {
                node = node.Children.GetValueOrDefault(pattern[h]);
            }
            if (node == null || text[node.Start + h] != pattern[h])
            {
                return null;
            }
        }
        return node;
    }
}

static class Program
{
    static void Main()
    {
        var tree = new SuffixTree(Console.ReadLine() ?? "");
        Console.WriteLine(tree.LongestRepeat);
        int q = int.Parse(Console.ReadLine() ?? "");
        for (int i = 0; i < q; i++)
        {
            var positions = tree.FindOccurrences(Console.ReadLine() ?? "");
            positions.Sort();
            var fields = positions.Prepend(positions.Count);
            Console.WriteLine(string.Join(" ", fields));
        }
    }
}

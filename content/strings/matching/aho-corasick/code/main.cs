// Algorytm Aho-Corasick: wystąpienia wielu wzorców w jednym przejściu.
// Wejście: tekst, liczba k i k niepustych wzorców, w osobnych wierszach.
// Wyjście: liczba wystąpień, a dla każdego wiersz: początek i wzorzec.
#nullable enable
using System;
using System.Collections.Generic;

readonly record struct Match(int Start, string Pattern);

sealed class AhoCorasick
{
    sealed class Node
    {
        public readonly Dictionary<char, Node> Children = new();
        // Wzorzec, który się tu kończy, albo pusty napis.
        public string Pattern = "";
        // Najdłuższy sufiks właściwy obecny w drzewie.
        public Node? SuffixLink;
        // Najdłuższy sufiks właściwy, który jest wzorcem.
        public Node? OutputLink;

        public Node? LongestMatch => Pattern != "" ? this : OutputLink;
    }

    readonly Node root = new();

    public AhoCorasick(IEnumerable<string> patterns)
    {
        foreach (string pattern in patterns)
        {
            InsertPattern(pattern);
        }
        BuildLinks();
    }

    public List<Match> FindMatches(string text)
    {
        var matches = new List<Match>();
        Node node = root;
        for (int i = 0; i < text.Length; i++)
        {
            node = FollowSymbol(node, text[i]);
            Node? output = node.LongestMatch;
            while (output != null)
            {
                int start = i + 1 - output.Pattern.Length;
                matches.Add(new Match(start, output.Pattern));
                output = output.OutputLink;
            }
        }
        return matches;
    }

    void InsertPattern(string pattern)
    {
        Node node = root;
        foreach (char symbol in pattern)
        {
            if (!node.Children.TryGetValue(symbol, out var child))
            {
                child = new Node();
                node.Children.Add(symbol, child);
            }
            node = child;
        }
        node.Pattern = pattern;
    }

    void BuildLinks()
    {
        // Idziemy wszerz, więc łącza płytszych węzłów są już gotowe.
        var queue = new Queue<Node>();
        queue.Enqueue(root);
        while (queue.TryDequeue(out var parent))
        {
            foreach (var (symbol, child) in parent.Children)
            {
                child.SuffixLink = FollowSymbol(parent.SuffixLink, symbol);
                child.OutputLink = child.SuffixLink.LongestMatch;
                queue.Enqueue(child);
            }
        }
    }

    Node FollowSymbol(Node? node, char symbol)
    {
        while (node != null)
        {
            if (node.Children.TryGetValue(symbol, out var child))
            {
                return child;
            }
            node = node.SuffixLink;
        }
        return root;
    }
}

static class Program
{
    static void Main()
    {
        string text = Console.ReadLine() ?? "";
        int count = int.Parse(Console.ReadLine() ?? "");
        var patterns = new string[count];
        for (int i = 0; i < count; i++)
        {
            patterns[i] = Console.ReadLine() ?? "";
        }

        List<Match> matches = new AhoCorasick(patterns).FindMatches(text);

        Console.WriteLine(matches.Count);
        foreach (var (start, pattern) in matches)
        {
            Console.WriteLine($"{start} {pattern}");
        }
    }
}

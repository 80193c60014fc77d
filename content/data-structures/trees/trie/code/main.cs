// Drzewo trie: zbiór słów z wyszukiwaniem według prefiksu.
// Wejście: q i q poleceń: `insert s`, `remove s`, `contains s`, `complete s`.
// Wyjście: TAK lub NIE dla `contains`; liczba słów i słowa dla `complete`.
#nullable enable
using System;
using System.Collections.Generic;
using System.Linq;
using System.Text;

sealed class Trie
{
    sealed class Node
    {
        public readonly SortedList<char, Node> Children = new();
        public bool IsWord;
        // Liczba słów, które kończą się w tym węźle lub pod nim.
        public int WordCount;
    }

    readonly Node root = new();

    public bool Contains(string word) => FindNode(word)?.IsWord ?? false;

    public void Insert(string word)
    {
        if (Contains(word))
        {
            return;
        }
        Node node = root;
        node.WordCount++;
        foreach (char letter in word)
        {
            if (!node.Children.TryGetValue(letter, out var child))
            {
                child = new Node();
                node.Children.Add(letter, child);
            }
            node = child;
            node.WordCount++;
        }
        node.IsWord = true;
    }

    public void Remove(string word)
    {
        if (!Contains(word))
        {
            return;
        }
        Node node = root;
        node.WordCount--;
        foreach (char letter in word)
        {
            Node child = node.Children[letter];
            // Z tej gałęzi korzysta tylko usuwane słowo.
            if (child.WordCount == 1)
            {
                node.Children.Remove(letter);
                return;
            }
            node = child;
            node.WordCount--;
        }
        node.IsWord = false;
    }

    public int CountWords(string prefix) => FindNode(prefix)?.WordCount ?? 0;

    // Zwraca słowa o danym prefiksie w kolejności alfabetycznej.
    public List<string> ListWords(string prefix)
    {
        var words = new List<string>();
        if (FindNode(prefix) is Node node)
        {
            CollectWords(node, new StringBuilder(prefix), words);
        }
        return words;
    }

    Node? FindNode(string prefix)
    {
        Node? node = root;
        foreach (char letter in prefix)
        {
            if (!node.Children.TryGetValue(letter, out node))
            {
                return null;
            }
        }
        return node;
    }

    static void CollectWords(Node node, StringBuilder path, List<string> words)
    {
        if (node.IsWord)
        {
            words.Add(path.ToString());
        }
        foreach (var (letter, child) in node.Children)
        {
            path.Append(letter);
            CollectWords(child, path, words);
            path.Length--;
        }
    }
}

static class Program
{
    static void RunCommand(Trie trie, string command, string word)
    {
        switch (command)
        {
            case "insert":
                trie.Insert(word);
                break;
            case "remove":
                trie.Remove(word);
                break;
            case "contains":
                Console.WriteLine(trie.Contains(word) ? "TAK" : "NIE");
                break;
            case "complete":
                string count = trie.CountWords(word).ToString();
                var fields = trie.ListWords(word).Prepend(count);
                Console.WriteLine(string.Join(" ", fields));
                break;
        }
    }

    static void Main()
    {
        int q = int.Parse(Console.ReadLine() ?? "");
        var trie = new Trie();
        for (int i = 0; i < q; i++)
        {
            string[] tokens = (Console.ReadLine() ?? "").Split();
            RunCommand(trie, tokens[0], tokens[1]);
        }
    }
}

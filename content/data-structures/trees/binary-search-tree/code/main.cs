// Binarne drzewo poszukiwań: uporządkowany zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń + x, - x, ? x, > x albo < x.
// Wyjście: odpowiedź na każde pytanie, na końcu klucze w preorder.
#nullable enable
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

sealed class BinarySearchTree
{
    sealed class Node
    {
        public long Key;
        public Node? Left;
        public Node? Right;
    }

    Node? root;

    public bool Contains(long key) => FindLink(key) != null;

    public void Insert(long key)
    {
        ref Node? link = ref FindLink(key);
        link ??= new Node { Key = key };
    }

    public void Remove(long key)
    {
        ref Node? link = ref FindLink(key);
        if (link == null)
        {
            return;
        }
        if (link.Left == null || link.Right == null)
        {
            link = link.Left ?? link.Right;
            return;
        }
        // Wytniemy węzeł następnika, bo ten nie ma lewego dziecka.
        ref Node? successor = ref link.Right;
        while (successor!.Left != null)
        {
            successor = ref successor.Left;
        }
        link.Key = successor.Key;
        successor = successor.Right;
    }

    public long? FindSuccessor(long key)
    {
        long? candidate = null;
        Node? node = root;
        while (node != null)
        {
            if (node.Key > key)
            {
                candidate = node.Key;
                node = node.Left;
            }
            else
            {
                node = node.Right;
            }
        }
        return candidate;
    }

    public long? FindPredecessor(long key)
    {
        long? candidate = null;
        Node? node = root;
        while (node != null)
        {
            if (node.Key < key)
            {
                candidate = node.Key;
                node = node.Right;
            }
            else
            {
                node = node.Left;
            }
        }
        return candidate;
    }

    // Drzewo bywa ścieżką, więc zamiast rekurencji używamy stosu.
    public IEnumerable<long> ListPreorder()
    {
        var stack = new Stack<Node?>();
        stack.Push(root);
        while (stack.TryPop(out var node))
        {
            if (node != null)
            {
                yield return node.Key;
                stack.Push(node.Right);
                stack.Push(node.Left);
            }
        }
    }

    // Zwraca referencję do pola, w którym klucz jest albo powinien być.
    ref Node? FindLink(long key)
    {
        ref Node? link = ref root;
        while (link != null && link.Key != key)
        {
            link = ref key < link.Key ? ref link.Left : ref link.Right;
        }
        return ref link;
    }
}

static class Program
{
    static string FormatKey(long? key) => key?.ToString() ?? "BRAK";

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int q = int.Parse(tokens.Dequeue());
        var tree = new BinarySearchTree();
        for (int i = 0; i < q; i++)
        {
            string command = tokens.Dequeue();
            long key = long.Parse(tokens.Dequeue());
            switch (command)
            {
                case "+":
                    tree.Insert(key);
                    break;
                case "-":
                    tree.Remove(key);
                    break;
                case "?":
                    Console.WriteLine(tree.Contains(key) ? "TAK" : "NIE");
                    break;
                case ">":
                    Console.WriteLine(FormatKey(tree.FindSuccessor(key)));
                    break;
                case "<":
                    Console.WriteLine(FormatKey(tree.FindPredecessor(key)));
                    break;
            }
        }
        Console.WriteLine(string.Join(" ", tree.ListPreorder()));
    }
}

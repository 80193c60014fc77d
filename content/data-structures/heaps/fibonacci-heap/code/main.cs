// Kopiec Fibonacciego: kolejka priorytetowa z tanim zmniejszaniem klucza.
// Wejście: k, q, a potem q poleceń: push, pop, top, merge, decrease, remove.
// Wyjście: klucz i numer węzła albo BRAK dla każdego pop i top.
#nullable enable
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

sealed class Node
{
    public long Key { get; internal set; }
    public int Id { get; }
    internal int Degree;
    internal bool IsMarked;
    internal Node? Parent;
    internal Node? Child;
    // Sąsiedzi na cyklicznej liście korzeni albo rodzeństwa.
    Node previous;
    Node next;

    internal Node(long key, int id)
    {
        Key = key;
        Id = id;
        previous = this;
        next = this;
    }

    internal static Node? JoinLists(Node? a, Node? b)
    {
        if (a == null || b == null)
        {
            return a ?? b;
        }
        (a.previous, b.previous) = (b.previous, a.previous);
        a.previous.next = a;
        b.previous.next = b;
        return a;
    }

    // Wyjmuje węzeł z listy i zwraca jej resztę.
    internal Node? Unlink()
    {
        Node? rest = next != this ? next : null;
        previous.next = next;
        next.previous = previous;
        previous = this;
        next = this;
        return rest;
    }
}

sealed class FibonacciHeap
{
    Node? minimum;

    public bool IsEmpty => minimum == null;

    public Node Top()
    {
        return minimum ?? throw new InvalidOperationException("heap is empty");
    }

    public Node Push(long key, int id)
    {
        var node = new Node(key, id);
        AddRoots(node);
        return node;
    }

    public Node Pop()
    {
        Node node = Top();
        Remove(node);
        return node;
    }

    // Przejmuje korzenie drugiego kopca i zostawia go pustym.
    public void Merge(FibonacciHeap other)
    {
        if (other != this && other.minimum != null)
        {
            AddRoots(other.minimum);
            other.minimum = null;
        }
    }

    // Klucz większy od obecnego niczego nie zmienia.
    public void DecreaseKey(Node node, long key)
    {
        node.Key = Math.Min(node.Key, key);
        if (node.Parent != null && node.Key < node.Parent.Key)
        {
            CutNode(node);
        }
        if (node.Key < Top().Key)
        {
            minimum = node;
        }
    }

    public void Remove(Node node)
    {
        CutNode(node);
        ConsolidateRoots(Node.JoinLists(node.Unlink(), node.Child));
    }

    static Node LinkTrees(Node a, Node b)
    {
        if (b.Key < a.Key)
        {
            (a, b) = (b, a);
        }
        b.Parent = a;
        a.Child = Node.JoinLists(a.Child, b);
        a.Degree++;
        return a;
    }

    // Dołącza listę korzeni, wskazaną przez najmniejszy z nich.
    void AddRoots(Node root)
    {
        Node.JoinLists(minimum, root);
        if (minimum == null || root.Key < minimum.Key)
        {
            minimum = root;
        }
    }

    void ConsolidateRoots(Node? roots)
    {
        var treesByDegree = new Dictionary<int, Node>();
        while (roots != null)
        {
            Node tree = roots;
            roots = tree.Unlink();
            tree.Parent = null;
            tree.IsMarked = false;
            while (treesByDegree.Remove(tree.Degree, out var other))
            {
                tree = LinkTrees(tree, other);
            }
            treesByDegree[tree.Degree] = tree;
        }
        minimum = null;
        foreach (Node tree in treesByDegree.Values)
        {
            AddRoots(tree);
        }
    }

    // Odcina węzeł oraz kolejnych zaznaczonych przodków.
    void CutNode(Node node)
    {
        while (node.Parent is Node parent)
        {
            parent.Child = node.Unlink();
            parent.Degree--;
            node.Parent = null;
            node.IsMarked = false;
            AddRoots(node);
            if (!parent.IsMarked)
            {
                // Korzeni nie zaznaczamy.
                parent.IsMarked = parent.Parent != null;
                break;
            }
            node = parent;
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
        int k = int.Parse(tokens.Dequeue());
        int q = int.Parse(tokens.Dequeue());
        var heaps = new FibonacciHeap[k];
        for (int i = 0; i < k; i++)
        {
            heaps[i] = new FibonacciHeap();
        }
        var nodes = new List<Node>();
        for (int i = 0; i < q; i++)
        {
            string command = tokens.Dequeue();
            FibonacciHeap heap = heaps[int.Parse(tokens.Dequeue())];
            if (command == "push")
            {
                nodes.Add(heap.Push(long.Parse(tokens.Dequeue()), nodes.Count));
            }
            else if (command == "merge")
            {
                heap.Merge(heaps[int.Parse(tokens.Dequeue())]);
            }
            else if (command == "decrease")
            {
                Node node = nodes[int.Parse(tokens.Dequeue())];
                heap.DecreaseKey(node, long.Parse(tokens.Dequeue()));
            }
            else if (command == "remove")
            {
                heap.Remove(nodes[int.Parse(tokens.Dequeue())]);
            }
            else if (heap.IsEmpty)
            {
                Console.WriteLine("BRAK");
            }
            else
            {
                Node minimum = command == "pop" ? heap.Pop() : heap.Top();
                Console.WriteLine($"{minimum.Key} {minimum.Id}");
            }
        }
    }
}

// Kopiec dwumianowy: kolejka priorytetowa z drzew o różnych stopniach.
// Wejście: k, q, a potem q poleceń: push, pop, top, merge, decrease, remove.
// Wyjście: klucz i numer elementu albo BRAK dla każdego pop i top.
#nullable enable
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

// Element zmienia węzły, więc pamięta, w którym się teraz znajduje.
sealed class Item
{
    public long Key { get; internal set; }
    public int Id { get; }
    internal Node Node;

    internal Item(long key, int id)
    {
        Key = key;
        Id = id;
        Node = new Node(this);
    }
}

sealed class Node
{
    public Item Item;
    public Node? Parent;
    public readonly List<Node> Children = new();

    public Node(Item item) => Item = item;

    public int Degree => Children.Count;
}

sealed class BinomialHeap
{
    readonly Dictionary<int, Node> treesByDegree = new();

    public bool IsEmpty => treesByDegree.Count == 0;

    public Item Top()
    {
        Node? root = treesByDegree.Values.MinBy(tree => tree.Item.Key);
        if (root == null)
        {
            throw new InvalidOperationException("heap is empty");
        }
        return root.Item;
    }

    public Item Push(long key, int id)
    {
        var item = new Item(key, id);
        AddTree(item.Node);
        return item;
    }

    public Item Pop()
    {
        Item minimum = Top();
        Remove(minimum);
        return minimum;
    }

    // Przejmuje drzewa drugiego kopca i zostawia go pustym.
    public void Merge(BinomialHeap other)
    {
        List<Node> trees = other.treesByDegree.Values.ToList();
        other.treesByDegree.Clear();
        trees.ForEach(AddTree);
    }

    // Klucz większy od obecnego niczego nie zmienia.
    public void DecreaseKey(Item item, long key)
    {
        item.Key = Math.Min(item.Key, key);
        while (item.Node.Parent is Node parent && item.Key < parent.Item.Key)
        {
            SwapItems(item.Node, parent);
        }
    }

    public void Remove(Item item)
    {
        while (item.Node.Parent is Node parent)
        {
            SwapItems(item.Node, parent);
        }
        treesByDegree.Remove(item.Node.Degree);
        foreach (Node child in item.Node.Children)
        {
            child.Parent = null;
            AddTree(child);
        }
    }

    void AddTree(Node tree)
    {
        // Zajęte miejsce daje przeniesienie, jak w dodawaniu dwójkowym.
        while (treesByDegree.Remove(tree.Degree, out var other))
        {
            tree = LinkTrees(tree, other);
        }
        treesByDegree[tree.Degree] = tree;
    }

    static Node LinkTrees(Node a, Node b)
    {
        if (b.Item.Key < a.Item.Key)
        {
            (a, b) = (b, a);
        }
        b.Parent = a;
        a.Children.Add(b);
        return a;
    }

    static void SwapItems(Node a, Node b)
    {
        (a.Item, b.Item) = (b.Item, a.Item);
        a.Item.Node = a;
        b.Item.Node = b;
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
        var heaps = new BinomialHeap[k];
        for (int i = 0; i < k; i++)
        {
            heaps[i] = new BinomialHeap();
        }
        var items = new List<Item>();
        for (int i = 0; i < q; i++)
        {
            string command = tokens.Dequeue();
            BinomialHeap heap = heaps[int.Parse(tokens.Dequeue())];
            if (command == "push")
            {
                items.Add(heap.Push(long.Parse(tokens.Dequeue()), items.Count));
            }
            else if (command == "merge")
            {
                heap.Merge(heaps[int.Parse(tokens.Dequeue())]);
            }
            else if (command == "decrease")
            {
                Item item = items[int.Parse(tokens.Dequeue())];
                heap.DecreaseKey(item, long.Parse(tokens.Dequeue()));
            }
            else if (command == "remove")
            {
                heap.Remove(items[int.Parse(tokens.Dequeue())]);
            }
            else if (heap.IsEmpty)
            {
                Console.WriteLine("BRAK");
            }
            else
            {
                Item minimum = command == "pop" ? heap.Pop() : heap.Top();
                Console.WriteLine($"{minimum.Key} {minimum.Id}");
            }
        }
    }
}

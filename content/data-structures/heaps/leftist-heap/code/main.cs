// Kopiec lewicowy: kolejka priorytetowa ze scalaniem w czasie O(log n).
// Wejście: k, q, a potem q poleceń: push, push_all, pop, top, merge.
// Wyjście: minimum kopca albo BRAK dla każdego pop i top.
#nullable enable
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

sealed class LeftistHeap<T>
    where T : IComparable<T>
{
    sealed class Node
    {
        public readonly T Key;
        public int Rank = 1; // Liczba węzłów na prawej ścieżce.
        public Node? Left;
        public Node? Right;

        public Node(T key) => Key = key;
    }

    Node? root;

    public bool IsEmpty => root == null;

    public T Top() => GetRoot().Key;

    public void Push(T key) => root = MergeTrees(root, new Node(key));

    public void PushAll(T[] keys)
    {
        root = MergeTrees(root, BuildTree(keys, 0, keys.Length));
    }

    public T Pop()
    {
        Node minimum = GetRoot();
        root = MergeTrees(minimum.Left, minimum.Right);
        return minimum.Key;
    }

    // Przejmuje węzły drugiego kopca i zostawia go pustym.
    public void Merge(LeftistHeap<T> other)
    {
        if (other != this)
        {
            root = MergeTrees(root, other.root);
            other.root = null;
        }
    }

    Node GetRoot()
    {
        return root ?? throw new InvalidOperationException("heap is empty");
    }

    static int GetRank(Node? node) => node?.Rank ?? 0;

    static Node? MergeTrees(Node? a, Node? b)
    {
        if (a == null || b == null)
        {
            return a ?? b;
        }
        if (b.Key.CompareTo(a.Key) < 0)
        {
            (a, b) = (b, a);
        }
        a.Right = MergeTrees(a.Right, b);
        // Krótsza droga do wolnego miejsca musi prowadzić w prawo.
        if (GetRank(a.Left) < GetRank(a.Right))
        {
            (a.Left, a.Right) = (a.Right, a.Left);
        }
        a.Rank = GetRank(a.Right) + 1;
        return a;
    }

    // Buduje kopiec z kluczy o indeksach [start, end) w czasie liniowym.
    static Node? BuildTree(T[] keys, int start, int end)
    {
        if (start == end)
        {
            return null;
        }
        if (end - start == 1)
        {
            return new Node(keys[start]);
        }
        int middle = (start + end) / 2;
        return MergeTrees(BuildTree(keys, start, middle),
                          BuildTree(keys, middle, end));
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
        var heaps = new LeftistHeap<long>[k];
        for (int i = 0; i < k; i++)
        {
            heaps[i] = new LeftistHeap<long>();
        }
        for (int i = 0; i < q; i++)
        {
            string command = tokens.Dequeue();
            var heap = heaps[int.Parse(tokens.Dequeue())];
            if (command == "push")
            {
                heap.Push(long.Parse(tokens.Dequeue()));
            }
            else if (command == "push_all")
            {
                var keys = new long[int.Parse(tokens.Dequeue())];
                for (int j = 0; j < keys.Length; j++)
                {
                    keys[j] = long.Parse(tokens.Dequeue());
                }
                heap.PushAll(keys);
            }
            else if (command == "merge")
            {
                heap.Merge(heaps[int.Parse(tokens.Dequeue())]);
            }
            else if (heap.IsEmpty)
            {
                Console.WriteLine("BRAK");
            }
            else
            {
                Console.WriteLine(command == "pop" ? heap.Pop() : heap.Top());
            }
        }
    }
}

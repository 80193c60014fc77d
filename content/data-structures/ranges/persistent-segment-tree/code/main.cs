// Trwałe drzewo przedziałowe: sumy przedziałów w dowolnej wersji tablicy.
// Wejście: n, q, n liczb i q operacji: 0 t p x (nowa wersja) lub 1 t l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r) w wersji t.
#nullable enable
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

sealed class PersistentSegmentTree
{
    // Liść nie ma dzieci, każdy inny węzeł ma oboje.
    sealed record Node(long Total, Node? Left, Node? Right);

    readonly int size;
    readonly List<Node> roots = new();

    // Niepusta tablica values staje się wersją 0.
    public PersistentSegmentTree(long[] values)
    {
        size = values.Length;
        roots.Add(BuildTree(values, 0, size));
    }

    // Zwraca numer nowej wersji.
    public int AddValue(int version, int index, long delta)
    {
        roots.Add(CopyPath(roots[version], 0, size, index, delta));
        return roots.Count - 1;
    }

    public long GetSum(int version, int start, int stop)
    {
        return SumRange(roots[version], 0, size, start, stop);
    }

    static Node BuildTree(long[] values, int begin, int end)
    {
        if (end - begin == 1)
        {
            return new Node(values[begin], null, null);
        }
        int middle = (begin + end) / 2;
        Node left = BuildTree(values, begin, middle);
        Node right = BuildTree(values, middle, end);
        return new Node(left.Total + right.Total, left, right);
    }

    static Node CopyPath(Node node, int begin, int end, int index, long delta)
    {
        // Dziecko spoza ścieżki pozostaje wspólne ze starą wersją.
        var (total, left, right) = node;
        if (end - begin > 1)
        {
            int middle = (begin + end) / 2;
            if (index < middle)
            {
                left = CopyPath(left!, begin, middle, index, delta);
            }
            else
            {
                right = CopyPath(right!, middle, end, index, delta);
            }
        }
        return new Node(total + delta, left, right);
    }

    // Sumuje część wspólną węzła [begin, end) i zapytania [start, stop).
    static long SumRange(Node node, int begin, int end, int start, int stop)
    {
        if (stop <= begin || end <= start)
        {
            return 0;
        }
        if (start <= begin && end <= stop)
        {
            return node.Total;
        }
        int middle = (begin + end) / 2;
        return SumRange(node.Left!, begin, middle, start, stop) +
               SumRange(node.Right!, middle, end, start, stop);
    }
}

static class Program
{
    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int n = numbers.Dequeue();
        int q = numbers.Dequeue();
        var values = new long[n];
        for (int i = 0; i < n; i++)
        {
            values[i] = numbers.Dequeue();
        }

        var tree = new PersistentSegmentTree(values);
        for (int i = 0; i < q; i++)
        {
            int operation = numbers.Dequeue();
            int version = numbers.Dequeue();
            if (operation == 0)
            {
                int index = numbers.Dequeue();
                int delta = numbers.Dequeue();
                tree.AddValue(version, index, delta);
            }
            else
            {
                int start = numbers.Dequeue();
                int stop = numbers.Dequeue();
                Console.WriteLine(tree.GetSum(version, start, stop));
            }
        }
    }
}

// Drzewo przedziałowe dla dowolnego działania łącznego, tutaj dla sumy.
// Wejście: n i q, n liczb, a potem q operacji: 0 p x (dodaj) lub 1 l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r).
using System;
using System.Collections.Generic;
using System.Linq;
using System.Text;

sealed class SegmentTree<T>
{
    // Korzeń ma numer 1, a liście zajmują drugą połowę tablicy.
    readonly T[] nodes;
    readonly int leafCount = 1;
    readonly Func<T, T, T> combine;
    readonly T identity;

    // Działanie combine musi być łączne, a identity neutralne.
    public SegmentTree(T[] values, Func<T, T, T> combine, T identity)
    {
        this.combine = combine;
        this.identity = identity;
        while (leafCount < values.Length)
        {
            leafCount *= 2;
        }
        nodes = Enumerable.Repeat(identity, 2 * leafCount).ToArray();
        values.CopyTo(nodes, leafCount);
        for (int v = leafCount - 1; v >= 1; v--)
        {
            UpdateNode(v);
        }
    }

    public T GetValue(int index) => nodes[leafCount + index];

    public void SetValue(int index, T value)
    {
        int leaf = leafCount + index;
        nodes[leaf] = value;
        for (int v = leaf / 2; v >= 1; v /= 2)
        {
            UpdateNode(v);
        }
    }

    public T QueryRange(int left, int right)
    {
        // Dwa wyniki częściowe zachowują kolejność argumentów działania.
        T leftResult = identity;
        T rightResult = identity;
        int i = leafCount + left;
        int j = leafCount + right;
        // Do policzenia zostają węzły od i do j - 1.
        while (i < j)
        {
            if (i % 2 == 1)
            {
                leftResult = combine(leftResult, nodes[i]);
                i++;
            }
            if (j % 2 == 1)
            {
                j--;
                rightResult = combine(nodes[j], rightResult);
            }
            i /= 2;
            j /= 2;
        }
        return combine(leftResult, rightResult);
    }

    void UpdateNode(int v)
    {
        nodes[v] = combine(nodes[2 * v], nodes[2 * v + 1]);
    }
}

static class Program
{
    static void Main()
    {
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int ReadInt() => int.Parse(tokens.Dequeue());
        long ReadLong() => long.Parse(tokens.Dequeue());

        var values = new long[ReadInt()];
        int q = ReadInt();
        for (int i = 0; i < values.Length; i++)
        {
            values[i] = ReadLong();
        }
        var tree = new SegmentTree<long>(values, (a, b) => a + b, 0);

        var output = new StringBuilder();
        for (int i = 0; i < q; i++)
        {
            if (ReadInt() == 0)
            {
                int index = ReadInt();
                tree.SetValue(index, tree.GetValue(index) + ReadLong());
            }
            else
            {
                long sum = tree.QueryRange(left: ReadInt(), right: ReadInt());
                output.Append(sum).AppendLine();
            }
        }
        Console.Write(output);
    }
}

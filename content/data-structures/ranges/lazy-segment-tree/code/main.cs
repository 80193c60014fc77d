// Drzewo przedziałowe z leniwą propagacją: dodawanie i suma na przedziale.
// Wejście: n i q, n liczb, a potem q operacji: 0 l r x (dodaj) lub 1 l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r).
using System;
using System.Collections.Generic;
using System.Linq;

sealed class LazySegmentTree
{
    readonly int size;
    readonly long[] sums;
    // Przyrost wliczony do sumy węzła, ale jeszcze nie do sum jego dzieci.
    readonly long[] pending;

    public LazySegmentTree(long[] values)
    {
        size = values.Length;
        sums = new long[4 * size];
        pending = new long[4 * size];
        if (size > 0)
        {
            BuildNode(1, 0, size, values);
        }
    }

    public void AddToRange(int left, int right, long delta)
    {
        UpdateNode(1, 0, size, left, right, delta);
    }

    public long SumRange(int left, int right)
    {
        return QueryNode(1, 0, size, left, right);
    }

    // W metodach pomocniczych węzeł v odpowiada za przedział [start, stop).
    void BuildNode(int v, int start, int stop, long[] values)
    {
        if (stop - start == 1)
        {
            sums[v] = values[start];
            return;
        }
        int middle = (start + stop) / 2;
        BuildNode(2 * v, start, middle, values);
        BuildNode(2 * v + 1, middle, stop, values);
        sums[v] = sums[2 * v] + sums[2 * v + 1];
    }

    void ApplyDelta(int v, int length, long delta)
    {
        sums[v] += delta * length;
        pending[v] += delta;
    }

    void PushPending(int v, int start, int middle, int stop)
    {
        ApplyDelta(2 * v, middle - start, pending[v]);
        ApplyDelta(2 * v + 1, stop - middle, pending[v]);
        pending[v] = 0;
    }

    void UpdateNode(int v, int start, int stop, int left, int right, long delta)
    {
        if (right <= start || stop <= left)
        {
            return;
        }
        if (left <= start && stop <= right)
        {
            ApplyDelta(v, stop - start, delta);
            return;
        }
        int middle = (start + stop) / 2;
        // Dzieci muszą być aktualne, bo zaraz obliczymy z nich sumę węzła.
        PushPending(v, start, middle, stop);
        UpdateNode(2 * v, start, middle, left, right, delta);
        UpdateNode(2 * v + 1, middle, stop, left, right, delta);
        sums[v] = sums[2 * v] + sums[2 * v + 1];
    }

    long QueryNode(int v, int start, int stop, int left, int right)
    {
        if (right <= start || stop <= left)
        {
            return 0;
        }
        if (left <= start && stop <= right)
        {
            return sums[v];
        }
        int middle = (start + stop) / 2;
        PushPending(v, start, middle, stop);
        long leftSum = QueryNode(2 * v, start, middle, left, right);
        long rightSum = QueryNode(2 * v + 1, middle, stop, left, right);
        return leftSum + rightSum;
    }
}

static class Program
{
    static void Main()
    {
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int n = int.Parse(tokens.Dequeue());
        int q = int.Parse(tokens.Dequeue());
        var values = new long[n];
        for (int i = 0; i < n; i++)
        {
            values[i] = long.Parse(tokens.Dequeue());
        }
        var tree = new LazySegmentTree(values);

        for (int i = 0; i < q; i++)
        {
            string command = tokens.Dequeue();
            int left = int.Parse(tokens.Dequeue());
            int right = int.Parse(tokens.Dequeue());
            if (command == "0")
            {
                tree.AddToRange(left, right, long.Parse(tokens.Dequeue()));
            }
            else
            {
                Console.WriteLine(tree.SumRange(left, right));
            }
        }
    }
}

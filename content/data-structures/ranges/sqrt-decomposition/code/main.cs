// Dekompozycja pierwiastkowa: dodawanie na przedziale i suma przedziału.
// Wejście: n, q, n liczb i q operacji: 0 l r x (dodaj x) lub 1 l r (suma).
// Wyjście: dla każdego zapytania suma przedziału [l, r).
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

sealed class SqrtDecomposition
{
    readonly int blockSize;
    readonly long[] values;
    readonly long[] sums;
    // Dodatki bloków są wliczone w sumy, ale nie w elementy.
    readonly long[] pending;

    public SqrtDecomposition(IEnumerable<long> initialValues)
    {
        values = initialValues.ToArray();
        blockSize = Math.Max(1, (int)Math.Sqrt(values.Length));
        sums = values.Chunk(blockSize).Select(block => block.Sum()).ToArray();
        pending = new long[sums.Length];
    }

    public void AddToRange(int start, int stop, long delta)
    {
        int i = start;
        while (i < stop)
        {
            int block = i / blockSize;
            if (IsFullBlock(i, stop))
            {
                pending[block] += delta;
                sums[block] += blockSize * delta;
                i += blockSize;
            }
            else
            {
                values[i] += delta;
                sums[block] += delta;
                i++;
            }
        }
    }

    public long GetSum(int start, int stop)
    {
        long total = 0;
        int i = start;
        while (i < stop)
        {
            int block = i / blockSize;
            if (IsFullBlock(i, stop))
            {
                total += sums[block];
                i += blockSize;
            }
            else
            {
                total += values[i] + pending[block];
                i++;
            }
        }
        return total;
    }

    // Krótszy ostatni blok zawsze obsługujemy element po elemencie.
    bool IsFullBlock(int index, int stop)
    {
        return index % blockSize == 0 && index + blockSize <= stop;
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

        var blocks = new SqrtDecomposition(values);
        for (int i = 0; i < q; i++)
        {
            int operation = numbers.Dequeue();
            int start = numbers.Dequeue();
            int stop = numbers.Dequeue();
            if (operation == 0)
            {
                blocks.AddToRange(start, stop, numbers.Dequeue());
            }
            else
            {
                Console.WriteLine(blocks.GetSum(start, stop));
            }
        }
    }
}

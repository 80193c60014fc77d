// Drzewo potęgowe: zmiana elementu i suma przedziału w czasie O(log n).
// Wejście: n i q, n liczb, a potem q operacji: 0 p x (dodaj) lub 1 l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r).
using System;
using System.Collections.Generic;
using System.Linq;
using System.Text;

sealed class FenwickTree
{
    // Komórka i to suma ostatnich i & -i elementów przed indeksem i.
    readonly long[] sums;

    public FenwickTree(IEnumerable<long> values)
    {
        sums = values.Prepend(0).ToArray();
        for (int i = 1; i < sums.Length; i++)
        {
            // Suma bloku i jest już gotowa, więc przekazujemy ją rodzicowi.
            int parent = i + (i & -i);
            if (parent < sums.Length)
            {
                sums[parent] += sums[i];
            }
        }
    }

    public void AddValue(int index, long delta)
    {
        // Elementy liczymy od 0, a komórki drzewa od 1.
        for (int i = index + 1; i < sums.Length; i += i & -i)
        {
            sums[i] += delta;
        }
    }

    public long SumPrefix(int length)
    {
        long total = 0;
        for (int i = length; i > 0; i -= i & -i)
        {
            total += sums[i];
        }
        return total;
    }

    public long SumRange(int left, int right)
    {
        return SumPrefix(right) - SumPrefix(left);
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
        var tree = new FenwickTree(values);

        var output = new StringBuilder();
        for (int i = 0; i < q; i++)
        {
            if (ReadInt() == 0)
            {
                tree.AddValue(index: ReadInt(), delta: ReadLong());
            }
            else
            {
                long total = tree.SumRange(left: ReadInt(), right: ReadInt());
                output.Append(total).AppendLine();
            }
        }
        Console.Write(output);
    }
}

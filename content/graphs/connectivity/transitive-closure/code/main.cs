// Domknięcie przechodnie grafu skierowanego: algorytm Warshalla na bitach.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: macierz osiągalności, n wierszy po n zer i jedynek.
using System;
using System.Collections;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    static BitArray[] TransitiveClosure(BitArray[] adjacency)
    {
        var reachable = adjacency.Select(row => new BitArray(row)).ToArray();
        for (int k = 0; k < reachable.Length; k++)
        {
            foreach (BitArray row in reachable)
            {
                // Kto dochodzi do k, dojdzie wszędzie tam, dokąd dochodzi k.
                if (row[k])
                {
                    row.Or(reachable[k]);
                }
            }
        }
        return reachable;
    }

    static void Main()
    {
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int n = int.Parse(tokens.Dequeue());
        int m = int.Parse(tokens.Dequeue());
        var adjacency = new BitArray[n];
        for (int v = 0; v < n; v++)
        {
            adjacency[v] = new BitArray(n);
        }
        for (int i = 0; i < m; i++)
        {
            int u = int.Parse(tokens.Dequeue());
            int v = int.Parse(tokens.Dequeue());
            adjacency[u][v] = true;
        }

        foreach (BitArray row in TransitiveClosure(adjacency))
        {
            var digits = row.Cast<bool>().Select(bit => bit ? 1 : 0);
            Console.WriteLine(string.Join(" ", digits));
        }
    }
}

// Optymalne drzewo poszukiwań z przyspieszeniem Knutha.
// Wejście: n, a potem częstości kluczy 0, 1, ..., n - 1.
// Wyjście: najmniejszy koszt, a pod nim klucze drzewa w kolejności preorder.
using System;
using System.Collections.Generic;
using System.Linq;

record SearchTree(long Cost, List<int> Preorder);

static class Program
{
    static SearchTree FindOptimalBst(int[] frequencies)
    {
        int n = frequencies.Length;
        var prefixSums = new long[n + 1];
        // Pole [i, j] opisuje drzewo z kluczy od i do j - 1.
        var costs = new long[n + 1, n + 1];
        var roots = new int[n + 1, n + 1];
        for (int i = 0; i < n; i++)
        {
            prefixSums[i + 1] = prefixSums[i] + frequencies[i];
            costs[i, i + 1] = frequencies[i];
            roots[i, i + 1] = i;
        }
        for (int length = 2; length <= n; length++)
        {
            for (int i = 0; i + length <= n; i++)
            {
                int j = i + length;
                long weight = prefixSums[j] - prefixSums[i];
                costs[i, j] = long.MaxValue;
                // Korzeń leży między korzeniami przedziałów krótszych o klucz.
                for (int k = roots[i, j - 1]; k <= roots[i + 1, j]; k++)
                {
                    long cost = weight + costs[i, k] + costs[k + 1, j];
                    if (cost < costs[i, j])
                    {
                        costs[i, j] = cost;
                        roots[i, j] = k;
                    }
                }
            }
        }
        var preorder = new List<int>(n);
        CollectPreorder(roots, 0, n, preorder);
        return new SearchTree(costs[0, n], preorder);
    }

    static void CollectPreorder(int[,] roots, int i, int j, List<int> preorder)
    {
        if (i < j)
        {
            int root = roots[i, j];
            preorder.Add(root);
            CollectPreorder(roots, i, root, preorder);
            CollectPreorder(roots, root + 1, j, preorder);
        }
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int n = int.Parse(tokens[0]);
        int[] frequencies = tokens.Skip(1).Take(n).Select(int.Parse).ToArray();

        var (cost, preorder) = FindOptimalBst(frequencies);

        Console.WriteLine(cost);
        Console.WriteLine(string.Join(" ", preorder));
    }
}

// Nawiasowanie iloczynu macierzy: wybiera najtańszą kolejność mnożeń.
// Wejście: liczba macierzy n (co najmniej 1), a potem n + 1 wymiarów.
// Wyjście: najmniejsza liczba mnożeń, a pod nią iloczyn z nawiasami.
using System;
using System.Linq;

// Lewy czynnik iloczynu i..j kończy się na macierzy Splits[i, j].
record ChainOrder(long Cost, int[,] Splits);

static class Program
{
    static ChainOrder FindMatrixChainOrder(int[] dimensions)
    {
        int n = dimensions.Length - 1;
        var costs = new long[n, n];
        var splits = new int[n, n];
        // Przedział korzysta tylko z krótszych, więc te liczymy wcześniej.
        for (int length = 2; length <= n; length++)
        {
            for (int i = 0; i + length <= n; i++)
            {
                int j = i + length - 1;
                long resultSize = (long)dimensions[i] * dimensions[j + 1];
                costs[i, j] = long.MaxValue;
                for (int k = i; k < j; k++)
                {
                    long cost = costs[i, k] + costs[k + 1, j] +
                                resultSize * dimensions[k + 1];
                    if (cost < costs[i, j])
                    {
                        costs[i, j] = cost;
                        splits[i, j] = k;
                    }
                }
            }
        }
        return new ChainOrder(costs[0, n - 1], splits);
    }

    static string FormatProduct(int[,] splits, int i, int j)
    {
        if (i == j)
        {
            return $"A{i}";
        }
        string left = FormatProduct(splits, i, splits[i, j]);
        string right = FormatProduct(splits, splits[i, j] + 1, j);
        return $"({left} {right})";
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int n = int.Parse(tokens[0]);
        var dimensions = tokens.Skip(1).Take(n + 1).Select(int.Parse).ToArray();

        var (cost, splits) = FindMatrixChainOrder(dimensions);

        Console.WriteLine(cost);
        Console.WriteLine(FormatProduct(splits, 0, n - 1));
    }
}

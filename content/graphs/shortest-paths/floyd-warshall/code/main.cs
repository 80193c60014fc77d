// Algorytm Floyda-Warshalla: najkrótsze ścieżki między wszystkimi parami.
// Wejście: n i m, a potem m krawędzi skierowanych u v w.
// Wyjście: UJEMNY CYKL albo macierz odległości i ścieżka z 0 do n - 1.
#nullable enable
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

record ShortestPaths(long[][] Distances, int[][] Successors);

static class Program
{
    const long Infinity = long.MaxValue;

    // Zwraca null, gdy graf ma ujemny cykl.
    static ShortestPaths? FloydWarshall(long[][] weights)
    {
        int n = weights.Length;
        long[][] distances = weights.Select(row => row.ToArray()).ToArray();
        // Na ścieżce o jednej krawędzi następnikiem jest sam cel.
        var vertices = Enumerable.Range(0, n);
        int[][] successors = vertices.Select(u => vertices.ToArray()).ToArray();
        for (int k = 0; k < n; k++)
        {
            // Znamy już najlepsze ścieżki przez wierzchołki mniejsze niż k.
            if (distances[k][k] < 0)
            {
                return null;
            }
            for (int i = 0; i < n; i++)
            {
                for (int j = 0; j < n; j++)
                {
                    if (distances[i][k] == Infinity ||
                        distances[k][j] == Infinity)
                    {
                        continue;
                    }
                    long candidate = distances[i][k] + distances[k][j];
                    if (candidate < distances[i][j])
                    {
                        distances[i][j] = candidate;
                        successors[i][j] = successors[i][k];
                    }
                }
            }
        }
        return new ShortestPaths(distances, successors);
    }

    // Cel musi być osiągalny ze źródła.
    static List<int> RestorePath(int[][] successors, int source, int target)
    {
        var path = new List<int>();
        for (int v = source; v != target; v = successors[v][target])
        {
            path.Add(v);
        }
        path.Add(target);
        return path;
    }

    static long[][] ReadWeights()
    {
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int n = int.Parse(tokens.Dequeue());
        int m = int.Parse(tokens.Dequeue());
        long[][] weights =
            Enumerable.Range(0, n).Select(u => new long[n]).ToArray();
        for (int v = 0; v < n; v++)
        {
            Array.Fill(weights[v], Infinity);
            weights[v][v] = 0;
        }
        for (int i = 0; i < m; i++)
        {
            int u = int.Parse(tokens.Dequeue());
            int v = int.Parse(tokens.Dequeue());
            long weight = long.Parse(tokens.Dequeue());
            weights[u][v] = Math.Min(weights[u][v], weight);
        }
        return weights;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;

        var paths = FloydWarshall(ReadWeights());

        if (paths is null)
        {
            Console.WriteLine("UJEMNY CYKL");
            return;
        }
        foreach (long[] row in paths.Distances)
        {
            var labels = row.Select(d => d == Infinity ? "INF" : $"{d}");
            Console.WriteLine(string.Join(" ", labels));
        }
        int target = paths.Distances.Length - 1;
        if (paths.Distances[0][target] == Infinity)
        {
            Console.WriteLine("BRAK");
        }
        else
        {
            var path = RestorePath(paths.Successors, 0, target);
            Console.WriteLine(string.Join(" ", path));
        }
    }
}

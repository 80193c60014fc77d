// Algorytm Stoera-Wagnera: minimalny przekrój grafu nieskierowanego.
// Wejście: n >= 2 i m, a potem m krawędzi u v w o nieujemnych wagach.
// Wyjście: waga przekroju, a pod nią wierzchołki jednej z jego stron.
using System;
using System.Collections.Generic;
using System.Linq;

record Cut(long Weight, int[] Side);

// Dwa ostatnio wybrane wierzchołki i waga przekroju fazy.
readonly record struct Phase(int S, int T, long CutWeight);

static class Program
{
    static Cut StoerWagner(long[,] graph)
    {
        var weights = (long[,])graph.Clone();
        var vertices = Enumerable.Range(0, graph.GetLength(0)).ToList();
        // Pierwotne wierzchołki zawarte w każdym z tych, które pozostały.
        var groups = vertices.ConvertAll(v => new List<int> { v });
        var best = new Cut(long.MaxValue, Array.Empty<int>());
        while (vertices.Count > 1)
        {
            var (s, t, cutWeight) = RunPhase(weights, vertices);
            if (cutWeight < best.Weight)
            {
                best = new Cut(cutWeight, groups[t].Order().ToArray());
            }
            // Lżejszy przekrój nie rozdziela s i t, więc wolno je skleić.
            groups[s].AddRange(groups[t]);
            vertices.Remove(t);
            foreach (int v in vertices)
            {
                weights[s, v] += weights[t, v];
                weights[v, s] = weights[s, v];
            }
        }
        return best;
    }

    static Phase RunPhase(long[,] weights, List<int> vertices)
    {
        var attachments = new long[weights.GetLength(0)];
        var remaining = new List<int>(vertices);
        var phase = new Phase();
        while (remaining.Count > 0)
        {
            int u = remaining.MaxBy(v => attachments[v]);
            remaining.Remove(u);
            phase = new Phase(phase.T, u, attachments[u]);
            foreach (int v in remaining)
            {
                attachments[v] += weights[u, v];
            }
        }
        return phase;
    }

    static void Main()
    {
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int n = int.Parse(tokens.Dequeue());
        int m = int.Parse(tokens.Dequeue());
        var graph = new long[n, n];
        for (int i = 0; i < m; i++)
        {
            int u = int.Parse(tokens.Dequeue());
            int v = int.Parse(tokens.Dequeue());
            long weight = long.Parse(tokens.Dequeue());
            graph[u, v] += weight;
            graph[v, u] += weight;
        }

        Cut cut = StoerWagner(graph);

        Console.WriteLine(cut.Weight);
        Console.WriteLine(string.Join(" ", cut.Side));
    }
}

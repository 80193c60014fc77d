// Algorytm Brona-Kerboscha z wierzchołkiem osiowym: kliki maksymalne.
// Wejście: n (do 64) i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: każda klika maksymalna w osobnym wierszu.
using System;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    // Wywołuje reportClique raz dla każdej kliki maksymalnej.
    static void BronKerbosch(HashSet<int>[] graph, Action<int[]> reportClique)
    {
        var clique = new Stack<int>();

        List<int> FilterNeighbors(List<int> vertices, int u)
        {
            return vertices.FindAll(graph[u].Contains);
        }

        void ExtendClique(List<int> candidates, List<int> excluded)
        {
            if (candidates.Count == 0 && excluded.Count == 0)
            {
                reportClique(clique.ToArray());
                return;
            }
            // Sortujemy tylko po to, żeby przy remisie wybrać mniejszy numer.
            var options = candidates.Concat(excluded).Order();
            int pivot = options.MaxBy(u => candidates.Count(graph[u].Contains));
            // Dokładając samych sąsiadów osi, nie dostaniemy kliki maksymalnej.
            foreach (int v in candidates.Except(graph[pivot]).ToList())
            {
                var nextCandidates = FilterNeighbors(candidates, v);
                var nextExcluded = FilterNeighbors(excluded, v);
                clique.Push(v);
                ExtendClique(nextCandidates, nextExcluded);
                clique.Pop();
                candidates.Remove(v);
                excluded.Add(v);
            }
        }

        var allVertices = Enumerable.Range(0, graph.Length).ToList();
        ExtendClique(allVertices, new List<int>());
    }

    static void PrintClique(int[] clique)
    {
        Console.WriteLine(string.Join(" ", clique.Order()));
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int n = numbers.Dequeue();
        int m = numbers.Dequeue();
        var graph = new HashSet<int>[n];
        for (int v = 0; v < n; v++)
        {
            graph[v] = new HashSet<int>();
        }
        for (int i = 0; i < m; i++)
        {
            int u = numbers.Dequeue();
            int v = numbers.Dequeue();
            // Algorytm wymaga grafu bez pętli.
            if (u != v)
            {
                graph[u].Add(v);
                graph[v].Add(u);
            }
        }

        BronKerbosch(graph, PrintClique);
    }
}

// Kolorowanie grafu: zachłannie, od największych stopni (algorytm LF).
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba kolorów i kolory wierzchołków; BRAK, gdy graf ma pętlę.
#nullable enable
using System;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    static int[]? ColorGraph(List<int>[] graph)
    {
        var vertices = Enumerable.Range(0, graph.Length);
        // Wierzchołek z pętlą musiałby różnić się kolorem od samego siebie.
        if (vertices.Any(u => graph[u].Contains(u)))
        {
            return null;
        }
        // Zero oznacza brak koloru, więc taki sąsiad niczego nie blokuje.
        var colors = new int[graph.Length];
        // Sortowanie jest stabilne: przy remisie wygrywa mniejszy numer.
        foreach (int u in vertices.OrderByDescending(v => graph[v].Count))
        {
            var neighborColors = graph[u].Select(v => colors[v]).ToHashSet();
            int color = 1;
            while (neighborColors.Contains(color))
            {
                color++;
            }
            colors[u] = color;
        }
        return colors;
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int n = numbers.Dequeue();
        int m = numbers.Dequeue();
        var graph = new List<int>[n];
        for (int v = 0; v < n; v++)
        {
            graph[v] = new List<int>();
        }
        for (int i = 0; i < m; i++)
        {
            int u = numbers.Dequeue();
            int v = numbers.Dequeue();
            graph[u].Add(v);
            graph[v].Add(u);
        }

        var colors = ColorGraph(graph);

        if (colors == null)
        {
            Console.WriteLine("BRAK");
            return;
        }
        Console.WriteLine(colors.Max());
        Console.WriteLine(string.Join(" ", colors));
    }
}

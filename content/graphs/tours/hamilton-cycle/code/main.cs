// Cykl Hamiltona: przeszukiwanie z nawrotami w grafie nieskierowanym.
// Wejście: n i m, a potem m krawędzi u v.
// Wyjście: n + 1 kolejnych wierzchołków cyklu albo BRAK.
#nullable enable
using System;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    static List<int>? FindHamiltonCycle(bool[,] adjacent)
    {
        int n = adjacent.GetLength(0);
        var path = new List<int>();
        var onPath = new bool[n];

        bool ExtendPath(int u)
        {
            path.Add(u);
            onPath[u] = true;
            if (path.Count == n && adjacent[u, 0])
            {
                return true;
            }
            for (int v = 0; v < n; v++)
            {
                if (adjacent[u, v] && !onPath[v] && ExtendPath(v))
                {
                    return true;
                }
            }
            // Nawrót: u może się jeszcze przydać w innym miejscu ścieżki.
            onPath[u] = false;
            path.RemoveAt(path.Count - 1);
            return false;
        }

        // Przejście tam i z powrotem jedną krawędzią nie jest cyklem.
        if (n < 3 || !ExtendPath(0))
        {
            return null;
        }
        path.Add(0);
        return path;
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int n = numbers.Dequeue();
        int m = numbers.Dequeue();
        var adjacent = new bool[n, n];
        for (int i = 0; i < m; i++)
        {
            int u = numbers.Dequeue();
            int v = numbers.Dequeue();
            adjacent[u, v] = true;
            adjacent[v, u] = true;
        }

        var cycle = FindHamiltonCycle(adjacent);

        Console.WriteLine(cycle == null ? "BRAK" : string.Join(" ", cycle));
    }
}

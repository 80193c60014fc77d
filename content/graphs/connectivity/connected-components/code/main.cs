// Spójne składowe: nadaje wspólny numer wierzchołkom połączonym ścieżką.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba składowych, składowe wierzchołków i rozmiary składowych.
using System;
using System.Collections.Generic;
using System.Linq;

// Components[v] to numer składowej wierzchołka v i zarazem indeks w Sizes.
record Partition(int[] Components, List<int> Sizes);

static class Program
{
    const int Unassigned = -1;

    static Partition FindComponents(List<int>[] graph)
    {
        var components = new int[graph.Length];
        Array.Fill(components, Unassigned);

        // Oznacza składową i zwraca liczbę jej wierzchołków.
        int LabelComponent(int source, int label)
        {
            components[source] = label;
            var stack = new Stack<int>();
            stack.Push(source);
            int size = 0;
            while (stack.TryPop(out int u))
            {
                size++;
                foreach (int v in graph[u])
                {
                    if (components[v] == Unassigned)
                    {
                        // Numerujemy od razu, żeby v trafił na stos tylko raz.
                        components[v] = label;
                        stack.Push(v);
                    }
                }
            }
            return size;
        }

        var sizes = new List<int>();
        for (int source = 0; source < graph.Length; source++)
        {
            if (components[source] == Unassigned)
            {
                sizes.Add(LabelComponent(source, sizes.Count));
            }
        }
        return new Partition(components, sizes);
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

        var (components, sizes) = FindComponents(graph);

        Console.WriteLine(sizes.Count);
        Console.WriteLine(string.Join(" ", components));
        Console.WriteLine(string.Join(" ", sizes));
    }
}

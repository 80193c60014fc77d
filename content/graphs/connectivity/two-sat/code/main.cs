// Problem 2-SAT: wartości zmiennych z silnie spójnych składowych grafu.
// Wejście: n i m, a potem m klauzul a b (liczba ujemna oznacza negację).
// Wyjście: NIE albo TAK, a pod nim wartości zmiennych (0 lub 1).
#nullable enable
using System;
using System.Collections.Generic;
using System.Linq;

readonly record struct Clause(int A, int B);

static class Program
{
    const int None = -1;

    // Zwraca null, gdy formuła jest niespełnialna.
    static bool[]? SolveTwoSat(int n, List<Clause> clauses)
    {
        var graph = new List<int>[2 * n];
        for (int v = 0; v < graph.Length; v++)
        {
            graph[v] = new List<int>();
        }
        foreach (var (a, b) in clauses)
        {
            graph[GetVertex(-a)].Add(GetVertex(b));
            graph[GetVertex(-b)].Add(GetVertex(a));
        }
        int[] components = FindComponents(graph);
        var values = new bool[n];
        for (int x = 1; x <= n; x++)
        {
            int positive = components[GetVertex(x)];
            int negative = components[GetVertex(-x)];
            if (positive == negative)
            {
                return null;
            }
            values[x - 1] = positive > negative;
        }
        return values;
    }

    // Literały 1, -1, 2, -2 mają numery 0, 1, 2, 3: negacją v jest v ^ 1.
    static int GetVertex(int literal)
    {
        return 2 * (Math.Abs(literal) - 1) + (literal < 0 ? 1 : 0);
    }

    // Algorytm Kosaraju: numeruje składowe w porządku topologicznym.
    static int[] FindComponents(List<int>[] graph)
    {
        var visited = new bool[graph.Length];
        var order = new Stack<int>();
        int[] components = Enumerable.Repeat(None, graph.Length).ToArray();

        void VisitVertex(int u)
        {
            visited[u] = true;
            foreach (int v in graph[u])
            {
                if (!visited[v])
                {
                    VisitVertex(v);
                }
            }
            order.Push(u);
        }

        void AssignComponent(int u, int component)
        {
            components[u] = component;
            // Graf odwrócony: poprzedniki u to negacje sąsiadów negacji u.
            foreach (int v in graph[u ^ 1])
            {
                if (components[v ^ 1] == None)
                {
                    AssignComponent(v ^ 1, component);
                }
            }
        }

        for (int u = 0; u < graph.Length; u++)
        {
            if (!visited[u])
            {
                VisitVertex(u);
            }
        }
        int componentCount = 0;
        while (order.TryPop(out int u))
        {
            if (components[u] == None)
            {
                AssignComponent(u, componentCount++);
            }
        }
        return components;
    }

    static void Main()
    {
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int n = int.Parse(tokens.Dequeue());
        int m = int.Parse(tokens.Dequeue());
        var clauses = new List<Clause>();
        for (int i = 0; i < m; i++)
        {
            int a = int.Parse(tokens.Dequeue());
            int b = int.Parse(tokens.Dequeue());
            clauses.Add(new Clause(a, b));
        }

        var values = SolveTwoSat(n, clauses);

        if (values is null)
        {
            Console.WriteLine("NIE");
        }
        else
        {
            var digits = values.Select(value => value ? 1 : 0);
            Console.WriteLine("TAK");
            Console.WriteLine(string.Join(" ", digits));
        }
    }
}

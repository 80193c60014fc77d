// Ścieżka krytyczna: najkrótszy czas projektu złożonego z zależnych zadań.
// Wejście: n i m, czasy n zadań, a potem m par u v (v czeka na koniec u).
// Wyjście: czas, najwcześniejsze starty, zapasy i ścieżka albo BRAK (cykl).
#nullable enable
using System;
using System.Collections.Generic;
using System.Linq;

record Schedule(long TotalTime, long[] Earliest, long[] Slacks, List<int> Path);

static class Program
{
    const int None = -1;

    // Zwraca null, gdy zależności tworzą cykl.
    static Schedule? FindCriticalPath(List<int>[] graph, long[] durations)
    {
        int n = graph.Length;
        List<int> order = SortTopologically(graph);
        if (order.Count < n)
        {
            return null;
        }

        // W przód: zadanie czeka na ostatni ze swoich poprzedników.
        var earliest = new long[n];
        long totalTime = 0;
        foreach (int u in order)
        {
            long finish = earliest[u] + durations[u];
            totalTime = Math.Max(totalTime, finish);
            foreach (int v in graph[u])
            {
                earliest[v] = Math.Max(earliest[v], finish);
            }
        }

        // Wstecz: zadanie musi zdążyć przed najpilniejszym następnikiem.
        var latest = new long[n];
        var slacks = new long[n];
        int[] nextTask = Enumerable.Repeat(None, n).ToArray();
        foreach (int u in Enumerable.Reverse(order))
        {
            long deadline = totalTime;
            foreach (int v in graph[u])
            {
                if (latest[v] < deadline)
                {
                    deadline = latest[v];
                    nextTask[u] = v;
                }
            }
            latest[u] = deadline - durations[u];
            slacks[u] = latest[u] - earliest[u];
        }

        // Ścieżkę otwiera zadanie, które musi ruszyć w chwili 0.
        var path = new List<int>();
        for (int v = Array.IndexOf(latest, 0L); v != None; v = nextTask[v])
        {
            path.Add(v);
        }
        return new Schedule(totalTime, earliest, slacks, path);
    }

    // Gdy graf ma cykl, wynik nie zawiera wszystkich wierzchołków.
    static List<int> SortTopologically(List<int>[] graph)
    {
        var inDegrees = new int[graph.Length];
        foreach (int v in graph.SelectMany(successors => successors))
        {
            inDegrees[v]++;
        }
        var vertices = Enumerable.Range(0, graph.Length);
        var order = vertices.Where(v => inDegrees[v] == 0).ToList();
        for (int i = 0; i < order.Count; i++)
        {
            foreach (int v in graph[order[i]])
            {
                if (--inDegrees[v] == 0)
                {
                    order.Add(v);
                }
            }
        }
        return order;
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int n = numbers.Dequeue();
        int m = numbers.Dequeue();
        var durations = new long[n];
        var graph = new List<int>[n];
        for (int v = 0; v < n; v++)
        {
            durations[v] = numbers.Dequeue();
            graph[v] = new List<int>();
        }
        for (int i = 0; i < m; i++)
        {
            int u = numbers.Dequeue();
            graph[u].Add(numbers.Dequeue());
        }

        var schedule = FindCriticalPath(graph, durations);

        if (schedule == null)
        {
            Console.WriteLine("BRAK");
            return;
        }
        Console.WriteLine(schedule.TotalTime);
        Console.WriteLine(string.Join(" ", schedule.Earliest));
        Console.WriteLine(string.Join(" ", schedule.Slacks));
        Console.WriteLine(string.Join(" ", schedule.Path));
    }
}

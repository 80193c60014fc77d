// Optymalizacja otoczką wypukłą: skok kosztuje kwadrat długości plus c.
// Wejście: n (co najmniej 1) i c, a potem n rosnących położeń.
// Wyjście: najmniejszy koszt trasy z 0 do n - 1, a pod nim jej czujniki.
using System;
using System.Collections.Generic;
using System.Linq;

readonly record struct Line(long Slope, long Intercept, int Source)
{
    public long EvaluateAt(long x) => Slope * x + Intercept;
}

sealed class LowerEnvelope
{
    readonly List<Line> lines = new();
    // Proste przed indeksem head opuściły już kolejkę.
    int head;

    // Nachylenia kolejnych prostych muszą maleć.
    public void AddLine(Line line)
    {
        while (lines.Count - head >= 2 &&
               IsRedundant(lines[^2], lines[^1], line))
        {
            lines.RemoveAt(lines.Count - 1);
        }
        lines.Add(line);
    }

    // Punkty kolejnych zapytań nie mogą maleć.
    public Line FindLowestLine(long x)
    {
        while (lines.Count - head >= 2 &&
               lines[head + 1].EvaluateAt(x) <= lines[head].EvaluateAt(x))
        {
            head++;
        }
        return lines[head];
    }

    // Czy r wyprzedza q nie później, niż q wyprzedza p?
    static bool IsRedundant(Line p, Line q, Line r)
    {
        long left = (r.Intercept - q.Intercept) * (p.Slope - q.Slope);
        long right = (q.Intercept - p.Intercept) * (q.Slope - r.Slope);
        return left <= right;
    }
}

record Route(long Cost, List<int> Sensors);

static class Program
{
    static Route FindCheapestRoute(int[] positions, long fixedCost)
    {
        var envelope = new LowerEnvelope();
        var senders = new int[positions.Length];
        long cost = 0;
        for (int i = 0; i < positions.Length; i++)
        {
            long x = positions[i];
            if (i > 0)
            {
                Line lowest = envelope.FindLowestLine(x);
                cost = x * x + fixedCost + lowest.EvaluateAt(x);
                senders[i] = lowest.Source;
            }
            envelope.AddLine(new Line(-2 * x, cost + x * x, i));
        }

        var sensors = new List<int> { positions.Length - 1 };
        while (sensors[^1] != 0)
        {
            sensors.Add(senders[sensors[^1]]);
        }
        sensors.Reverse();
        return new Route(cost, sensors);
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int n = int.Parse(tokens[0]);
        long fixedCost = long.Parse(tokens[1]);
        int[] positions = tokens.Skip(2).Take(n).Select(int.Parse).ToArray();

        var (cost, sensors) = FindCheapestRoute(positions, fixedCost);

        Console.WriteLine(cost);
        Console.WriteLine(string.Join(" ", sensors));
    }
}

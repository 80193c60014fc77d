// Algorytm Douglasa-Peuckera: upraszcza łamaną z zadaną tolerancją.
// Wejście: n i tolerancja, a potem n kolejnych punktów x y.
// Wyjście: liczba zachowanych punktów, a pod nią ich indeksy.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

readonly record struct Point(long X, long Y);

static class Program
{
    static int[] DouglasPeucker(Point[] points, long tolerance)
    {
        int n = points.Length;
        var indexes = Enumerable.Range(0, n);
        bool[] isKept = indexes.Select(i => i == 0 || i == n - 1).ToArray();
        var stack = new Stack<(int, int)>();
        stack.Push((0, n - 1));
        while (stack.Count > 0)
        {
            var (first, last) = stack.Pop();
            if (last - first < 2)
            {
                continue;
            }
            Point a = points[first];
            Point b = points[last];
            var inner = Enumerable.Range(first + 1, last - first - 1);
            int farthest = inner.MaxBy(i => ComputeError(a, b, points[i]));
            long maxError = ComputeError(a, b, points[farthest]);
            if (maxError > tolerance * tolerance * ComputeScale(a, b))
            {
                isKept[farthest] = true;
                stack.Push((farthest, last));
                stack.Push((first, farthest));
            }
        }
        return indexes.Where(i => isKept[i]).ToArray();
    }

    // Zwraca kwadrat odległości p od odcinka ab pomnożony przez skalę.
    static long ComputeError(Point a, Point b, Point p)
    {
        long scale = ComputeScale(a, b);
        // Iloczyn skalarny mówi, czy rzut p wypada poza odcinkiem.
        long dot = (b.X - a.X) * (p.X - a.X) + (b.Y - a.Y) * (p.Y - a.Y);
        if (dot <= 0)
        {
            return ComputeSquaredDistance(a, p) * scale;
        }
        if (dot >= scale)
        {
            return ComputeSquaredDistance(b, p) * scale;
        }
        long cross = (b.X - a.X) * (p.Y - a.Y) - (b.Y - a.Y) * (p.X - a.X);
        return cross * cross;
    }

    static long ComputeScale(Point a, Point b)
    {
        // Skala zastępuje dzielenie. Musi być dodatnia także dla a = b.
        return Math.Max(ComputeSquaredDistance(a, b), 1);
    }

    static long ComputeSquaredDistance(Point a, Point b)
    {
        return (b.X - a.X) * (b.X - a.X) + (b.Y - a.Y) * (b.Y - a.Y);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        var points = new Point[numbers.Dequeue()];
        int tolerance = numbers.Dequeue();
        for (int i = 0; i < points.Length; i++)
        {
            points[i] = new Point(numbers.Dequeue(), numbers.Dequeue());
        }
        int[] indexes = DouglasPeucker(points, tolerance);
        Console.WriteLine(indexes.Length);
        Console.WriteLine(string.Join(" ", indexes));
    }
}

// Para najdalszych punktów: obraca suwmiarkę wokół otoczki wypukłej.
// Wejście: n (co najmniej 2), a potem n punktów x y.
// Wyjście: kwadrat największej odległości, a pod nim oba punkty.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

readonly record struct Point(long X, long Y);

readonly record struct Pair(long SquaredDistance, Point First, Point Second);

static class Program
{
    // Podwojone pole trójkąta, dodatnie przy skręcie w lewo.
    static long ComputeTurn(Point a, Point b, Point c)
    {
        return (b.X - a.X) * (c.Y - a.Y) - (b.Y - a.Y) * (c.X - a.X);
    }

    // Brzeg otoczki bez ostatniego punktu, który zaczyna drugi brzeg.
    static List<Point> BuildChain(IEnumerable<Point> points)
    {
        var chain = new List<Point>();
        foreach (Point p in points)
        {
            while (chain.Count >= 2 &&
                   ComputeTurn(chain[chain.Count - 2], chain.Last(), p) <= 0)
            {
                chain.RemoveAt(chain.Count - 1);
            }
            chain.Add(p);
        }
        chain.RemoveAt(chain.Count - 1);
        return chain;
    }

    static List<Point> BuildHull(Point[] points)
    {
        List<Point> sortedPoints = points.OrderBy(p => (p.X, p.Y)).ToList();
        List<Point> hull = BuildChain(sortedPoints);
        sortedPoints.Reverse();
        hull.AddRange(BuildChain(sortedPoints));
        return hull;
    }

    static Pair FindFarthestPair(Point[] points)
    {
        List<Point> hull = BuildHull(points);
        int h = hull.Count;
        var best = new Pair(0, hull[0], hull[0]);
        int j = 1;
        for (int i = 0; i < h; i++)
        {
            Point a = hull[i];
            Point b = hull[(i + 1) % h];
            // Wierzchołek najdalszy od boku przesuwa się tylko do przodu.
            while (ComputeTurn(a, b, hull[(j + 1) % h]) >
                   ComputeTurn(a, b, hull[j]))
            {
                j = (j + 1) % h;
            }
            long dx = hull[j].X - a.X;
            long dy = hull[j].Y - a.Y;
            if (dx * dx + dy * dy > best.SquaredDistance)
            {
                best = new Pair(dx * dx + dy * dy, a, hull[j]);
            }
        }
        return best;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        int[] numbers = tokens.Select(int.Parse).ToArray();
        var points = new Point[numbers[0]];
        for (int i = 0; i < points.Length; i++)
        {
            points[i] = new Point(numbers[2 * i + 1], numbers[2 * i + 2]);
        }

        var (squaredDistance, first, second) = FindFarthestPair(points);

        Console.WriteLine(squaredDistance);
        Console.WriteLine($"{first.X} {first.Y}");
        Console.WriteLine($"{second.X} {second.Y}");
    }
}

// Algorytm Jarvisa: buduje otoczkę wypukłą bok po boku.
// Wejście: n (co najmniej 1), a potem n punktów x y.
// Wyjście: liczba wierzchołków, a pod nią wierzchołki w kolejności owijania.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

readonly record struct Point(long X, long Y);

static class Program
{
    static long ComputeSquaredDistance(Point p, Point q)
    {
        return (q.X - p.X) * (q.X - p.X) + (q.Y - p.Y) * (q.Y - p.Y);
    }

    // Czy z punktu p widać r na prawo od q albo dokładnie za q?
    static bool IsBetterCandidate(Point p, Point q, Point r)
    {
        long turn = (q.X - p.X) * (r.Y - p.Y) - (q.Y - p.Y) * (r.X - p.X);
        if (turn != 0)
        {
            return turn < 0;
        }
        return ComputeSquaredDistance(p, r) > ComputeSquaredDistance(p, q);
    }

    static Point FindNextVertex(Point[] points, Point current)
    {
        // Tego kandydata pokona pierwszy punkt różny od current.
        Point candidate = current;
        foreach (Point point in points)
        {
            if (IsBetterCandidate(current, candidate, point))
            {
                candidate = point;
            }
        }
        return candidate;
    }

    static List<Point> JarvisMarch(Point[] points)
    {
        // Remis rozstrzyga X, bo do punktu ze środka boku nigdy byśmy
        // nie wrócili.
        Point start = points.MinBy(point => (point.Y, point.X));
        var hull = new List<Point>();
        Point current = start;
        do
        {
            hull.Add(current);
            current = FindNextVertex(points, current);
        } while (current != start);
        return hull;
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

        List<Point> hull = JarvisMarch(points);

        Console.WriteLine(hull.Count);
        foreach (Point vertex in hull)
        {
            Console.WriteLine($"{vertex.X} {vertex.Y}");
        }
    }
}

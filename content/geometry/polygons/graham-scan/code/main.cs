// Algorytm Grahama: otoczka wypukła z punktów posortowanych według kąta.
// Wejście: n (co najmniej 1), a potem n punktów x y.
// Wyjście: liczba wierzchołków i one same, przeciwnie do wskazówek zegara.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

readonly record struct Point(long X, long Y);

static class Program
{
    // Wynik dodatni oznacza skręt w lewo, a zero punkty współliniowe.
    static long ComputeTurn(Point a, Point b, Point c)
    {
        return (b.X - a.X) * (c.Y - a.Y) - (b.Y - a.Y) * (c.X - a.X);
    }

    static long ComputeSquaredDistance(Point a, Point b)
    {
        return (b.X - a.X) * (b.X - a.X) + (b.Y - a.Y) * (b.Y - a.Y);
    }

    static int CompareAngles(Point pivot, Point a, Point b)
    {
        long turn = ComputeTurn(pivot, a, b);
        if (turn != 0)
        {
            return -Math.Sign(turn);
        }
        // Bliższy punkt musi być pierwszy, żeby dalszy zdjął go ze stosu.
        long distanceToA = ComputeSquaredDistance(pivot, a);
        long distanceToB = ComputeSquaredDistance(pivot, b);
        return distanceToA.CompareTo(distanceToB);
    }

    static List<Point> GrahamScan(Point[] points)
    {
        Point pivot = points.MinBy(point => (point.Y, point.X));
        List<Point> others = points.Where(point => point != pivot).ToList();
        others.Sort((a, b) => CompareAngles(pivot, a, b));

        // Stos zawiera otoczkę punktów rozpatrzonych do tej pory.
        List<Point> hull = [pivot];
        foreach (Point point in others)
        {
            while (hull.Count >= 2 &&
                   ComputeTurn(hull[hull.Count - 2], hull.Last(), point) <= 0)
            {
                hull.RemoveAt(hull.Count - 1);
            }
            hull.Add(point);
        }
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

        List<Point> hull = GrahamScan(points);

        Console.WriteLine(hull.Count);
        foreach (Point vertex in hull)
        {
            Console.WriteLine($"{vertex.X} {vertex.Y}");
        }
    }
}

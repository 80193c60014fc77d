// Obcinanie uszu: dzieli wielokąt prosty na trójkąty.
// Wejście: n, a potem n kolejnych wierzchołków x y.
// Wyjście: n - 2 trójek numerów wierzchołków albo BRAK, gdy zabraknie uszu.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

readonly record struct Point(long X, long Y);

readonly record struct Triangle(int A, int B, int C);

static class Program
{
    // Zwraca pustą listę, gdy zabraknie uszu.
    static List<Triangle> ClipEars(Point[] polygon)
    {
        var remaining = Enumerable.Range(0, polygon.Length).ToList();
        if (IsClockwise(polygon))
        {
            remaining.Reverse();
        }
        // Flaga ears[i] dotyczy wierzchołka remaining[i].
        var ears =
            remaining.Select((_, i) => IsEar(polygon, remaining, i)).ToList();
        var triangles = new List<Triangle>();
        while (remaining.Count >= 3)
        {
            int i = ears.IndexOf(true);
            if (i == -1)
            {
                return new List<Triangle>();
            }
            triangles.Add(GetTriangle(remaining, i));
            remaining.RemoveAt(i);
            ears.RemoveAt(i);
            // Wynik testu mógł się zmienić tylko u sąsiadów obciętego ucha.
            int previous = (i + remaining.Count - 1) % remaining.Count;
            int next = i % remaining.Count;
            ears[previous] = IsEar(polygon, remaining, previous);
            ears[next] = IsEar(polygon, remaining, next);
        }
        return triangles;
    }

    static bool IsEar(Point[] polygon, List<int> remaining, int i)
    {
        var (a, b, c) = GetTriangle(remaining, i);
        if (ComputeCross(polygon[a], polygon[b], polygon[c]) <= 0)
        {
            return false;
        }
        var others = remaining.Where(v => v != a && v != b && v != c);
        return !others.Any(
            v => IsInTriangle(polygon[a], polygon[b], polygon[c], polygon[v]));
    }

    static Triangle GetTriangle(List<int> remaining, int i)
    {
        int previous = remaining[(i + remaining.Count - 1) % remaining.Count];
        int next = remaining[(i + 1) % remaining.Count];
        return new Triangle(previous, remaining[i], next);
    }

    static bool IsInTriangle(Point a, Point b, Point c, Point p)
    {
        // Brzeg też się liczy: cięcie nie może przejść przez wierzchołek.
        return ComputeCross(a, b, p) >= 0 && ComputeCross(b, c, p) >= 0 &&
               ComputeCross(c, a, p) >= 0;
    }

    static bool IsClockwise(Point[] polygon)
    {
        long doubledArea = 0;
        for (int i = 2; i < polygon.Length; i++)
        {
            doubledArea += ComputeCross(polygon[0], polygon[i - 1], polygon[i]);
        }
        return doubledArea < 0;
    }

    static long ComputeCross(Point a, Point b, Point p)
    {
        return (b.X - a.X) * (p.Y - a.Y) - (b.Y - a.Y) * (p.X - a.X);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        var polygon = new Point[numbers.Dequeue()];
        for (int i = 0; i < polygon.Length; i++)
        {
            polygon[i] = new Point(numbers.Dequeue(), numbers.Dequeue());
        }
        List<Triangle> triangles = ClipEars(polygon);
        if (triangles.Count == 0)
        {
            Console.WriteLine("BRAK");
        }
        foreach (var (a, b, c) in triangles)
        {
            Console.WriteLine($"{a} {b} {c}");
        }
    }
}

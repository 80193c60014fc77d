// Najmniejszy okrąg otaczający: dodaje punkty w losowej kolejności.
// Wejście: n (co najmniej 1), a potem n punktów x y od -10000 do 10000.
// Wyjście: środek okręgu, a pod nim promień.
using System;
using System.Globalization;
using System.Linq;

readonly record struct Point(long X, long Y);

// Koło W(x^2 + y^2) <= Ux + Vy, gdzie x i y liczymy od punktu Origin.
readonly record struct Circle(Point Origin, long U, long V, long W);

static class Program
{
    const long Multiplier = 48271;
    const long Modulus = 2147483647;

    static bool ContainsPoint(this Circle circle, Point point)
    {
        long x = point.X - circle.Origin.X;
        long y = point.Y - circle.Origin.Y;
        return circle.W * (x * x + y * y) <= circle.U * x + circle.V * y;
    }

    static Circle CreateDiameterCircle(Point a, Point b)
    {
        return new Circle(a, b.X - a.X, b.Y - a.Y, 1);
    }

    static Circle CreateCircumcircle(Point a, Point b, Point c)
    {
        var (bx, by) = (b.X - a.X, b.Y - a.Y);
        var (cx, cy) = (c.X - a.X, c.Y - a.Y);
        long u = (bx * bx + by * by) * cy - (cx * cx + cy * cy) * by;
        long v = (cx * cx + cy * cy) * bx - (bx * bx + by * by) * cx;
        long w = bx * cy - by * cx;
        // Ujemne w odwróciłoby nierówność opisującą koło.
        return w > 0 ? new Circle(a, u, v, w) : new Circle(a, -u, -v, -w);
    }

    // Tasuje za pomocą generatora Lehmera; 0 < seed < Modulus.
    static void ShufflePoints(Point[] points, int seed)
    {
        long state = seed;
        for (int i = points.Length - 1; i > 0; i--)
        {
            state = state * Multiplier % Modulus;
            long j = state % (i + 1);
            (points[i], points[j]) = (points[j], points[i]);
        }
    }

    // Okrąg przez points[i] oraz points[j], który otacza punkty sprzed j.
    static Circle EncloseWithTwoPoints(Point[] points, int i, int j)
    {
        Circle circle = CreateDiameterCircle(points[i], points[j]);
        for (int k = 0; k < j; k++)
        {
            if (!circle.ContainsPoint(points[k]))
            {
                circle = CreateCircumcircle(points[i], points[j], points[k]);
            }
        }
        return circle;
    }

    // Okrąg przez points[i], który otacza wszystkie wcześniejsze punkty.
    static Circle EncloseWithOnePoint(Point[] points, int i)
    {
        Circle circle = CreateDiameterCircle(points[i], points[i]);
        for (int j = 0; j < i; j++)
        {
            if (!circle.ContainsPoint(points[j]))
            {
                circle = EncloseWithTwoPoints(points, i, j);
            }
        }
        return circle;
    }

    // Zmienia kolejność punktów.
    static Circle FindEnclosingCircle(Point[] points, int seed)
    {
        ShufflePoints(points, seed);
        Circle circle = CreateDiameterCircle(points[0], points[0]);
        for (int i = 1; i < points.Length; i++)
        {
            if (!circle.ContainsPoint(points[i]))
            {
                circle = EncloseWithOnePoint(points, i);
            }
        }
        return circle;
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

        var (origin, u, v, w) = FindEnclosingCircle(points, seed: 1);

        double dx = u / (2.0 * w);
        double dy = v / (2.0 * w);
        Console.WriteLine($"{origin.X + dx:F4} {origin.Y + dy:F4}");
        Console.WriteLine($"{double.Hypot(dx, dy):F4}");
    }
}

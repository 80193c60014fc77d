// Odległość punktu od odcinka i od prostej.
// Wejście: q, a potem q trójek punktów A, B, P (całkowite pary x y).
// Wyjście: odległość P od odcinka AB i od prostej AB (BRAK, gdy A = B).
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

readonly record struct Point(long X, long Y);

static class Program
{
    static long ComputeCrossProduct(Point a, Point b, Point p)
    {
        return (b.X - a.X) * (p.Y - a.Y) - (b.Y - a.Y) * (p.X - a.X);
    }

    static long ComputeDotProduct(Point a, Point b, Point p)
    {
        return (b.X - a.X) * (p.X - a.X) + (b.Y - a.Y) * (p.Y - a.Y);
    }

    static double GetDistance(Point a, Point b)
    {
        return double.Hypot(b.X - a.X, b.Y - a.Y);
    }

    // Dzieli pole równoległoboku przez podstawę. Wymaga różnych a i b.
    static double GetLineDistance(Point a, Point b, Point p)
    {
        return Math.Abs(ComputeCrossProduct(a, b, p)) / GetDistance(a, b);
    }

    static double GetSegmentDistance(Point a, Point b, Point p)
    {
        long dotProduct = ComputeDotProduct(a, b, p);
        long squaredLength = ComputeDotProduct(a, b, b);
        // Rzut wypada w a lub przed nim. Tu trafia też odcinek o długości zero.
        if (dotProduct <= 0)
        {
            return GetDistance(p, a);
        }
        if (dotProduct >= squaredLength)
        {
            return GetDistance(p, b);
        }
        return GetLineDistance(a, b, p);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<long>(tokens.Select(long.Parse));
        long queryCount = numbers.Dequeue();
        for (int i = 0; i < queryCount; i++)
        {
            var a = new Point(numbers.Dequeue(), numbers.Dequeue());
            var b = new Point(numbers.Dequeue(), numbers.Dequeue());
            var p = new Point(numbers.Dequeue(), numbers.Dequeue());
            var lineText = a == b ? "BRAK" : $"{GetLineDistance(a, b, p):F4}";
            Console.WriteLine($"{GetSegmentDistance(a, b, p):F4} {lineText}");
        }
    }
}

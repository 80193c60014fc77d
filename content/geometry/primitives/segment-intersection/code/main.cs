// Przecinanie się odcinków: znajduje punkt wspólny odcinków AB i CD.
// Wejście: q, a potem q czwórek punktów A, B, C, D (całkowite pary x y).
// Wyjście: dla każdej czwórki TAK i punkt wspólny albo NIE.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

readonly record struct Point(long X, long Y);

readonly record struct RealPoint(double X, double Y);

static class Program
{
    static long ComputeCrossProduct(Point a, Point b, Point p)
    {
        return (b.X - a.X) * (p.Y - a.Y) - (b.Y - a.Y) * (p.X - a.X);
    }

    // Mnożymy same znaki, bo iloczyn wyznaczników mógłby przekroczyć 64 bity.
    static bool HaveOppositeSigns(long first, long second)
    {
        return Math.Sign(first) * Math.Sign(second) < 0;
    }

    static bool IsBetween(long a, long b, long value)
    {
        return Math.Min(a, b) <= value && value <= Math.Max(a, b);
    }

    static bool IsOnSegment(Point a, Point b, Point p)
    {
        bool isInBox = IsBetween(a.X, b.X, p.X) && IsBetween(a.Y, b.Y, p.Y);
        return isInBox && ComputeCrossProduct(a, b, p) == 0;
    }

    static RealPoint? IntersectSegments(Point a, Point b, Point c, Point d)
    {
        long detA = ComputeCrossProduct(c, d, a);
        long detB = ComputeCrossProduct(c, d, b);
        long detC = ComputeCrossProduct(a, b, c);
        long detD = ComputeCrossProduct(a, b, d);
        if (HaveOppositeSigns(detA, detB) && HaveOppositeSigns(detC, detD))
        {
            // Wzdłuż AB wyznacznik zmienia się liniowo i zeruje się dla t.
            double t = (double)detA / (detA - detB);
            return new RealPoint(a.X + t * (b.X - a.X), a.Y + t * (b.Y - a.Y));
        }
        // Odcinki się nie krzyżują, ale mogą się jeszcze stykać lub nakładać.
        Point[] endpoints = { a, b, c, d };
        foreach (Point p in endpoints)
        {
            if (IsOnSegment(a, b, p) && IsOnSegment(c, d, p))
            {
                return new RealPoint(p.X, p.Y);
            }
        }
        return null;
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
            var c = new Point(numbers.Dequeue(), numbers.Dequeue());
            var d = new Point(numbers.Dequeue(), numbers.Dequeue());
            if (IntersectSegments(a, b, c, d) is RealPoint point)
            {
                Console.WriteLine($"TAK {point.X:F4} {point.Y:F4}");
            }
            else
            {
                Console.WriteLine("NIE");
            }
        }
    }
}

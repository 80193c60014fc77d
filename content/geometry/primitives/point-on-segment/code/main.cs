// Przynależność punktu do odcinka: dokładny test na liczbach całkowitych.
// Wejście: q, a potem q trójek punktów A, B, P (pary x y).
// Wyjście: dla każdej trójki TAK, jeśli P należy do odcinka AB, albo NIE.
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

    // Granice a i b mogą być podane w dowolnej kolejności.
    static bool IsBetween(long a, long b, long value)
    {
        return Math.Min(a, b) <= value && value <= Math.Max(a, b);
    }

    static bool IsOnSegment(Point a, Point b, Point p)
    {
        if (ComputeCrossProduct(a, b, p) != 0)
        {
            return false;
        }
        // Badamy obie współrzędne, bo odcinek może być pionowy albo poziomy.
        return IsBetween(a.X, b.X, p.X) && IsBetween(a.Y, b.Y, p.Y);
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
            Console.WriteLine(IsOnSegment(a, b, p) ? "TAK" : "NIE");
        }
    }
}

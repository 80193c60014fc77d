// Pole trójkąta: z boków wzorem Herona, z wierzchołków wyznacznikiem.
// Wejście: n i m, potem n trójek boków oraz m trójek punktów (pary x y).
// Wyjście: dla każdej trójki pole albo BRAK, gdy nie tworzy ona trójkąta.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

readonly record struct Point(long X, long Y);

static class Program
{
    static bool IsTriangle(long a, long b, long c)
    {
        // Z tych trzech nierówności wynika też, że boki są dodatnie.
        return a + b > c && a + c > b && b + c > a;
    }

    // Wzór Herona. Boki muszą spełniać warunek trójkąta.
    static double ComputeAreaFromSides(long a, long b, long c)
    {
        double p = (a + b + c) / 2.0;
        return Math.Sqrt(p * (p - a) * (p - b) * (p - c));
    }

    // Dla punktów współliniowych zwraca dokładnie zero.
    static double ComputeAreaFromVertices(Point a, Point b, Point c)
    {
        long crossProduct =
            (b.X - a.X) * (c.Y - a.Y) - (b.Y - a.Y) * (c.X - a.X);
        return Math.Abs(crossProduct) / 2.0;
    }

    static void PrintArea(double area)
    {
        Console.WriteLine(area > 0 ? area.ToString("F4") : "BRAK");
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<long>(tokens.Select(long.Parse));
        long sideQueryCount = numbers.Dequeue();
        long vertexQueryCount = numbers.Dequeue();
        for (int i = 0; i < sideQueryCount; i++)
        {
            long a = numbers.Dequeue();
            long b = numbers.Dequeue();
            long c = numbers.Dequeue();
            PrintArea(IsTriangle(a, b, c) ? ComputeAreaFromSides(a, b, c) : 0);
        }
        for (int i = 0; i < vertexQueryCount; i++)
        {
            var a = new Point(numbers.Dequeue(), numbers.Dequeue());
            var b = new Point(numbers.Dequeue(), numbers.Dequeue());
            var c = new Point(numbers.Dequeue(), numbers.Dequeue());
            PrintArea(ComputeAreaFromVertices(a, b, c));
        }
    }
}

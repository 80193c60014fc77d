// Położenie punktu względem prostej: bada znak iloczynu wektorowego.
// Wejście: różne punkty A i B, liczba n, a potem n punktów (pary x y).
// Wyjście: dla każdego punktu LEWO, PRAWO albo NA PROSTEJ.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

readonly record struct Point(long X, long Y);

enum Orientation
{
    Left,
    Right,
    Collinear,
}

static class Program
{
    // Dla współrzędnych od -10^9 do 10^9 wynik mieści się w 64 bitach.
    static long ComputeCrossProduct(Point a, Point b, Point p)
    {
        return (b.X - a.X) * (p.Y - a.Y) - (b.Y - a.Y) * (p.X - a.X);
    }

    // Podaje stronę, po której leży p, gdy patrzymy z a na b.
    static Orientation GetOrientation(Point a, Point b, Point p)
    {
        long crossProduct = ComputeCrossProduct(a, b, p);
        if (crossProduct > 0)
        {
            return Orientation.Left;
        }
        if (crossProduct < 0)
        {
            return Orientation.Right;
        }
        return Orientation.Collinear;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<long>(tokens.Select(long.Parse));
        var a = new Point(numbers.Dequeue(), numbers.Dequeue());
        var b = new Point(numbers.Dequeue(), numbers.Dequeue());
        long pointCount = numbers.Dequeue();
        for (int i = 0; i < pointCount; i++)
        {
            var p = new Point(numbers.Dequeue(), numbers.Dequeue());
            string label = GetOrientation(a, b, p) switch {
                Orientation.Left => "LEWO",
                Orientation.Right => "PRAWO",
                _ => "NA PROSTEJ",
            };
            Console.WriteLine(label);
        }
    }
}

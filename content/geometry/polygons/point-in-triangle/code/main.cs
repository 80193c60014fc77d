// Punkt w trójkącie: porównuje znaki trzech iloczynów wektorowych.
// Wejście: q, trzy wierzchołki x y, a potem q badanych punktów x y.
// Wyjście: dla każdego punktu TAK (wnętrze), BRZEG albo NIE.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

readonly record struct Point(long X, long Y);

enum Location
{
    Inside,
    Boundary,
    Outside,
}

static class Program
{
    static Location LocateInTriangle(Point a, Point b, Point c, Point p)
    {
        // Bez tego testu współliniowe wierzchołki miałyby za brzeg całą prostą.
        if (!IsInRange(p.X, a.X, b.X, c.X) || !IsInRange(p.Y, a.Y, b.Y, c.Y))
        {
            return Location.Outside;
        }
        long d1 = ComputeCross(a, b, p);
        long d2 = ComputeCross(b, c, p);
        long d3 = ComputeCross(c, a, p);
        long[] products = { d1, d2, d3 };
        // Przeciwne znaki wykluczają punkt przy obu kierunkach obiegu.
        if (products.Max() > 0 && products.Min() < 0)
        {
            return Location.Outside;
        }
        return products.Contains(0) ? Location.Boundary : Location.Inside;
    }

    // Wynik jest dodatni, gdy p leży na lewo od wektora z a do b.
    static long ComputeCross(Point a, Point b, Point p)
    {
        return (b.X - a.X) * (p.Y - a.Y) - (b.Y - a.Y) * (p.X - a.X);
    }

    static bool IsInRange(long value, params long[] coordinates)
    {
        return coordinates.Min() <= value && value <= coordinates.Max();
    }

    static Point ReadPoint(Queue<long> numbers)
    {
        return new Point(numbers.Dequeue(), numbers.Dequeue());
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string[] labels = { "TAK", "BRZEG", "NIE" };
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<long>(tokens.Select(long.Parse));
        long q = numbers.Dequeue();
        Point a = ReadPoint(numbers);
        Point b = ReadPoint(numbers);
        Point c = ReadPoint(numbers);
        for (int i = 0; i < q; i++)
        {
            Location location = LocateInTriangle(a, b, c, ReadPoint(numbers));
            Console.WriteLine(labels[(int)location]);
        }
    }
}

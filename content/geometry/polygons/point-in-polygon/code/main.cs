// Punkt w wielokącie: liczy przecięcia brzegu z półprostą biegnącą w prawo.
// Wejście: n i q, n kolejnych wierzchołków x y, a potem q punktów x y.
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
    static Location LocateInPolygon(Point[] polygon, Point p)
    {
        int crossingCount = 0;
        for (int i = 0; i < polygon.Length; i++)
        {
            Point u = polygon[i];
            Point v = polygon[(i + 1) % polygon.Length];
            long cross = (v.X - u.X) * (p.Y - u.Y) - (v.Y - u.Y) * (p.X - u.X);
            if (cross == 0 && IsBetween(u, v, p))
            {
                return Location.Boundary;
            }
            // Wierzchołek na wysokości p traktujemy jak leżący pod półprostą.
            bool isUpward = u.Y <= p.Y && p.Y < v.Y;
            bool isDownward = v.Y <= p.Y && p.Y < u.Y;
            if ((isUpward && cross > 0) || (isDownward && cross < 0))
            {
                crossingCount++;
            }
        }
        return crossingCount % 2 == 1 ? Location.Inside : Location.Outside;
    }

    // Punkt prostej leży poza odcinkiem, gdy ma oba końce po jednej stronie.
    static bool IsBetween(Point u, Point v, Point p)
    {
        return (u.X - p.X) * (v.X - p.X) + (u.Y - p.Y) * (v.Y - p.Y) <= 0;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string[] labels = { "TAK", "BRZEG", "NIE" };
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int n = numbers.Dequeue();
        int q = numbers.Dequeue();
        var polygon = new Point[n];
        for (int i = 0; i < n; i++)
        {
            polygon[i] = new Point(numbers.Dequeue(), numbers.Dequeue());
        }
        for (int i = 0; i < q; i++)
        {
            var p = new Point(numbers.Dequeue(), numbers.Dequeue());
            Console.WriteLine(labels[(int)LocateInPolygon(polygon, p)]);
        }
    }
}

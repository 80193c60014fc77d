// Algorytm Bresenhama: wyznacza piksele leżące najbliżej odcinka AB.
// Wejście: q, a potem q odcinków (całkowite współrzędne końców A i B).
// Wyjście: dla każdego odcinka liczba pikseli i ich pary x y od A do B.
using System;
using System.Collections.Generic;
using System.Linq;

readonly record struct Point(int X, int Y)
{
    public static Point operator +(Point point, Point step)
    {
        return new Point(point.X + step.X, point.Y + step.Y);
    }
}

static class Program
{
    static List<Point> ComputeBresenhamLine(Point a, Point b)
    {
        int width = Math.Abs(b.X - a.X);
        int height = Math.Abs(b.Y - a.Y);
        int n = Math.Max(width, height);
        int m = Math.Min(width, height);
        int signX = Math.Sign(b.X - a.X);
        int signY = Math.Sign(b.Y - a.Y);
        bool isSteep = height > width;
        var diagonal = new Point(signX, signY);
        var straight = isSteep ? new Point(0, signY) : new Point(signX, 0);

        var pixels = new List<Point> { a };
        // Dodatnia wartość oznacza, że bliżej odcinka leży piksel na ukos.
        int decision = 2 * m - n;
        for (int i = 0; i < n; i++)
        {
            if (decision > 0)
            {
                pixels.Add(pixels[i] + diagonal);
                decision += 2 * (m - n);
            }
            else
            {
                pixels.Add(pixels[i] + straight);
                decision += 2 * m;
            }
        }
        return pixels;
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int segmentCount = numbers.Dequeue();
        for (int i = 0; i < segmentCount; i++)
        {
            var a = new Point(numbers.Dequeue(), numbers.Dequeue());
            var b = new Point(numbers.Dequeue(), numbers.Dequeue());
            List<Point> pixels = ComputeBresenhamLine(a, b);
            Console.WriteLine(pixels.Count);
            foreach (Point pixel in pixels)
            {
                Console.WriteLine($"{pixel.X} {pixel.Y}");
            }
        }
    }
}

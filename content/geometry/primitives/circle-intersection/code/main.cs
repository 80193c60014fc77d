// Przecięcie okręgów: znajduje punkty wspólne dwóch okręgów.
// Wejście: q, a potem q par okręgów (całkowite trójki x y r, r > 0).
// Wyjście: liczba punktów i ich współrzędne albo INF (ten sam okrąg).
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

readonly record struct Circle(long X, long Y, long Radius);

readonly record struct Point(double X, double Y);

static class Program
{
    // Okręgi a i b nie mogą się pokrywać.
    static Point[] IntersectCircles(Circle a, Circle b)
    {
        long dx = b.X - a.X;
        long dy = b.Y - a.Y;
        long sum = a.Radius + b.Radius;
        long difference = a.Radius - b.Radius;
        // O liczbie punktów decydują znaki dwóch dokładnych liczb całkowitych.
        long squaredDistance = dx * dx + dy * dy;
        long outerSlack = sum * sum - squaredDistance;
        long innerSlack = squaredDistance - difference * difference;
        if (outerSlack < 0 || innerSlack < 0)
        {
            return Array.Empty<Point>();
        }

        // Suma promieni razy ich różnica to różnica ich kwadratów.
        double denominator = 2.0 * squaredDistance;
        double t = (squaredDistance + sum * difference) / denominator;
        var midpoint = new Point(a.X + t * dx, a.Y + t * dy);
        if (outerSlack == 0 || innerSlack == 0)
        {
            return new[] { midpoint };
        }

        // Ze środka cięciwy idziemy w obie strony wzdłuż wektora (-dy, dx).
        // Iloczyn liczymy w typie double, bo może przekroczyć 64 bity.
        double k = Math.Sqrt((double)outerSlack * innerSlack) / denominator;
        var left = new Point(midpoint.X - k * dy, midpoint.Y + k * dx);
        var right = new Point(midpoint.X + k * dy, midpoint.Y - k * dx);
        return new[] { left, right };
    }

    static Circle ReadCircle(Queue<long> numbers)
    {
        long x = numbers.Dequeue();
        long y = numbers.Dequeue();
        long radius = numbers.Dequeue();
        return new Circle(x, y, radius);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<long>(tokens.Select(long.Parse));
        long queryCount = numbers.Dequeue();
        for (int i = 0; i < queryCount; i++)
        {
            Circle a = ReadCircle(numbers);
            Circle b = ReadCircle(numbers);
            if (a == b)
            {
                Console.WriteLine("INF");
                continue;
            }
            Point[] points = IntersectCircles(a, b);
            var pairs = points.Select(point => $" {point.X:F4} {point.Y:F4}");
            Console.WriteLine(points.Length + string.Concat(pairs));
        }
    }
}

// Algorytm de Casteljau: przybliża krzywą Béziera łamaną.
// Wejście: stopień n, liczba odcinków k, a potem n + 1 punktów (pary x y).
// Wyjście: k + 1 punktów krzywej dla t = 0, 1/k, ..., 1.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

readonly record struct Point(double X, double Y);

static class Program
{
    static Point InterpolatePoints(Point a, Point b, double t)
    {
        return new Point((1 - t) * a.X + t * b.X, (1 - t) * a.Y + t * b.Y);
    }

    static Point EvaluateBezier(Point[] controlPoints, double t)
    {
        Point[] points = controlPoints.ToArray();
        // Każda runda zostawia na początku kopii o jeden punkt mniej.
        for (int pointCount = points.Length - 1; pointCount > 0; pointCount--)
        {
            for (int i = 0; i < pointCount; i++)
            {
                points[i] = InterpolatePoints(points[i], points[i + 1], t);
            }
        }
        return points[0];
    }

    static Point[] FlattenBezier(Point[] controlPoints, int segmentCount)
    {
        var polyline = new Point[segmentCount + 1];
        // Dzielenie, inaczej niż sumowanie kroków, daje na końcu dokładnie 1.
        for (int j = 0; j <= segmentCount; j++)
        {
            double t = (double)j / segmentCount;
            polyline[j] = EvaluateBezier(controlPoints, t);
        }
        return polyline;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string[] parts = Console.In.ReadToEnd().Split();
        var tokens = new Queue<string>(parts.Where(part => part != ""));
        int degree = int.Parse(tokens.Dequeue());
        int segmentCount = int.Parse(tokens.Dequeue());
        var controlPoints = new Point[degree + 1];
        for (int i = 0; i <= degree; i++)
        {
            double x = double.Parse(tokens.Dequeue());
            double y = double.Parse(tokens.Dequeue());
            controlPoints[i] = new Point(x, y);
        }
        foreach (Point point in FlattenBezier(controlPoints, segmentCount))
        {
            Console.WriteLine($"{point.X:F4} {point.Y:F4}");
        }
    }
}

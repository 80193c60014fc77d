// Metoda najmniejszych kwadratów: dopasowuje do punktów prostą y = ax + b.
// Wejście: n, a potem n par x y.
// Wyjście: a i b, niżej suma kwadratów reszt; BRAK, gdy x się nie zmienia.
using System;
using System.Globalization;
using System.Linq;

readonly record struct Point(double X, double Y);

readonly record struct Line(double Slope, double Intercept, Point Mean);

static class Program
{
    static Line? FitLeastSquares(Point[] points)
    {
        // Porównujemy same x: zaokrąglona średnia może dać niezerowy mianownik.
        if (points.All(point => point.X == points[0].X))
        {
            return null;
        }
        double meanX = points.Average(point => point.X);
        double meanY = points.Average(point => point.Y);
        double sumXx = 0.0;
        double sumXy = 0.0;
        foreach (var (x, y) in points)
        {
            sumXx += (x - meanX) * (x - meanX);
            sumXy += (x - meanX) * (y - meanY);
        }
        double slope = sumXy / sumXx;
        // Najlepsza prosta przechodzi przez środek ciężkości.
        return new Line(slope, meanY - slope * meanX, new Point(meanX, meanY));
    }

    // Odchylenia od średnich, bo przy dużych x wyrazy ax i b prawie się znoszą.
    static double ComputeSquaredError(Point[] points, Line line)
    {
        double error = 0.0;
        foreach (var (x, y) in points)
        {
            double residual =
                (y - line.Mean.Y) - line.Slope * (x - line.Mean.X);
            error += residual * residual;
        }
        return error;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        var points = new Point[int.Parse(tokens[0])];
        for (int i = 0; i < points.Length; i++)
        {
            double x = double.Parse(tokens[1 + 2 * i]);
            double y = double.Parse(tokens[2 + 2 * i]);
            points[i] = new Point(x, y);
        }
        if (FitLeastSquares(points) is Line line)
        {
            Console.WriteLine($"{line.Slope:F6} {line.Intercept:F6}");
            Console.WriteLine($"{ComputeSquaredError(points, line):F6}");
        }
        else
        {
            Console.WriteLine("BRAK");
        }
    }
}

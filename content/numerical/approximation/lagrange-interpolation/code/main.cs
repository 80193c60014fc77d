// Interpolacja Lagrange'a: oblicza wartości wielomianu interpolacyjnego.
// Wejście: n i q, potem n par x y, a na końcu q argumentów.
// Wyjście: q wartości wielomianu albo BRAK, gdy węzeł się powtarza.
using System;
using System.Globalization;
using System.Linq;

readonly record struct Point(double X, double Y);

static class Program
{
    static double InterpolateLagrange(Point[] points, double t)
    {
        double total = 0.0;
        for (int i = 0; i < points.Length; i++)
        {
            // Waga wynosi 1 w węźle i, a 0 w każdym innym węźle.
            double weight = 1.0;
            for (int j = 0; j < points.Length; j++)
            {
                if (j != i)
                {
                    weight *= (t - points[j].X) / (points[i].X - points[j].X);
                }
            }
            total += points[i].Y * weight;
        }
        return total;
    }

    static bool HasDuplicateNodes(Point[] points)
    {
        return points.DistinctBy(point => point.X).Count() < points.Length;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        var tokens = input.Split().Where(token => token != "");
        double[] numbers = tokens.Select(double.Parse).ToArray();
        int n = (int)numbers[0];
        int queryCount = (int)numbers[1];
        var points = new Point[n];
        for (int i = 0; i < n; i++)
        {
            points[i] = new Point(numbers[2 + 2 * i], numbers[3 + 2 * i]);
        }
        if (HasDuplicateNodes(points))
        {
            Console.WriteLine("BRAK");
            return;
        }
        foreach (double t in numbers.Skip(2 + 2 * n).Take(queryCount))
        {
            Console.WriteLine($"{InterpolateLagrange(points, t):F6}");
        }
    }
}

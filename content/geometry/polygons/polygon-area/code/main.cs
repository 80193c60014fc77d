// Wzory Gaussa i Picka: pole wielokąta prostego i jego punkty kratowe.
// Wejście: n, a potem n kolejnych wierzchołków x y.
// Wyjście: pole, a pod nim liczby punktów kratowych brzegu i wnętrza.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

readonly record struct Point(long X, long Y);

static class Program
{
    // Zwraca podwojone pole, ujemne przy obiegu zgodnym z zegarem.
    static long ComputeShoelaceSum(Point[] polygon)
    {
        long sum = 0;
        foreach (var (a, b) in ListEdges(polygon))
        {
            sum += a.X * b.Y - b.X * a.Y;
        }
        return sum;
    }

    static long CountBoundaryPoints(Point[] polygon)
    {
        long count = 0;
        foreach (var (a, b) in ListEdges(polygon))
        {
            // NWD liczy punkty boku bez końca, który należy do następnego boku.
            count += ComputeGcd(b.X - a.X, b.Y - a.Y);
        }
        return count;
    }

    static long CountInteriorPoints(long doubledArea, long boundaryCount)
    {
        // Wzór Picka pomnożony przez 2 to 2S = 2W + B - 2.
        return (doubledArea - boundaryCount + 2) / 2;
    }

    static IEnumerable<(Point, Point)> ListEdges(Point[] polygon)
    {
        return polygon.Zip(polygon.Skip(1).Append(polygon[0]));
    }

    static long ComputeGcd(long a, long b)
    {
        return b == 0 ? Math.Abs(a) : ComputeGcd(b, a % b);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<long>(tokens.Select(long.Parse));
        var polygon = new Point[numbers.Dequeue()];
        for (int i = 0; i < polygon.Length; i++)
        {
            polygon[i] = new Point(numbers.Dequeue(), numbers.Dequeue());
        }

        long doubledArea = Math.Abs(ComputeShoelaceSum(polygon));
        long boundaryCount = CountBoundaryPoints(polygon);
        long interiorCount = CountInteriorPoints(doubledArea, boundaryCount);

        Console.WriteLine((doubledArea / 2.0).ToString("F1"));
        Console.WriteLine($"{boundaryCount} {interiorCount}");
    }
}

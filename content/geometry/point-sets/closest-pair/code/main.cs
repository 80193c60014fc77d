// Para najbliższych punktów metodą dziel i zwyciężaj.
// Wejście: n (co najmniej 2), a potem n punktów x y.
// Wyjście: kwadrat najmniejszej odległości, a pod nim oba punkty.
using System;
using System.Globalization;
using System.Linq;

readonly record struct Point(long X, long Y);

readonly record struct Pair(long SquaredDistance, Point First, Point Second);

static class Program
{
    static void MergeByY(Point[] left, Point[] right, Point[] merged)
    {
        int i = 0;
        int j = 0;
        for (int k = 0; k < merged.Length; k++)
        {
            bool isLeftNext = j == right.Length ||
                              (i < left.Length && left[i].Y <= right[j].Y);
            merged[k] = isLeftNext ? left[i++] : right[j++];
        }
    }

    static Pair ScanStrip(Point[] strip, Pair best)
    {
        for (int i = 0; i < strip.Length; i++)
        {
            // Ta pętla zmierzy najwyżej siedem odległości.
            for (int j = i + 1; j < strip.Length; j++)
            {
                long dx = strip[j].X - strip[i].X;
                long dy = strip[j].Y - strip[i].Y;
                if (dy * dy >= best.SquaredDistance)
                {
                    break;
                }
                if (dx * dx + dy * dy < best.SquaredDistance)
                {
                    best = new Pair(dx * dx + dy * dy, strip[i], strip[j]);
                }
            }
        }
        return best;
    }

    // Dostaje punkty ułożone według X, a zostawia ułożone według Y.
    static Pair SearchHalves(Point[] points)
    {
        if (points.Length == 1)
        {
            return new Pair(long.MaxValue, points[0], points[0]);
        }
        int middle = points.Length / 2;
        long middleX = points[middle].X;
        Point[] left = points[..middle];
        Point[] right = points[middle..];
        Pair[] pairs = [SearchHalves(left), SearchHalves(right)];
        Pair best = pairs.MinBy(pair => pair.SquaredDistance);

        bool IsInStrip(Point point)
        {
            long dx = point.X - middleX;
            return dx * dx < best.SquaredDistance;
        }

        MergeByY(left, right, points);
        return ScanStrip(Array.FindAll(points, IsInStrip), best);
    }

    static Pair FindClosestPair(Point[] points)
    {
        return SearchHalves(points.OrderBy(point => point.X).ToArray());
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        int[] numbers = tokens.Select(int.Parse).ToArray();
        var points = new Point[numbers[0]];
        for (int i = 0; i < points.Length; i++)
        {
            points[i] = new Point(numbers[2 * i + 1], numbers[2 * i + 2]);
        }

        var (squaredDistance, first, second) = FindClosestPair(points);

        Console.WriteLine(squaredDistance);
        Console.WriteLine($"{first.X} {first.Y}");
        Console.WriteLine($"{second.X} {second.Y}");
    }
}

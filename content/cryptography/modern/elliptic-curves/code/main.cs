// Krzywe eliptyczne: mnożenie punktu modulo p, tylko do nauki.
// Wejście: p, a, b, liczba zapytań, a potem trójki k, x, y.
// Wyjście: punkt k * (x, y), INF albo BRAK dla punktu spoza krzywej.
using System;
using System.Globalization;
using System.Linq;
using System.Numerics;

readonly record struct Point(BigInteger X, BigInteger Y)
{
    public static readonly Point Infinity = new Point { IsInfinity = true };

    public bool IsInfinity { get; private init; }
}

sealed record EllipticCurve(BigInteger P, BigInteger A, BigInteger B)
{
    public bool ContainsPoint(BigInteger x, BigInteger y)
    {
        return (x * x * x + A * x + B - y * y) % P == 0;
    }

    public Point AddPoints(Point first, Point second)
    {
        if (first.IsInfinity || second.IsInfinity)
        {
            return first.IsInfinity ? second : first;
        }
        var (x1, y1) = first;
        var (x2, y2) = second;
        // Prosta pionowa, w tym styczna w punkcie z y = 0.
        if (x1 == x2 && (y1 + y2) % P == 0)
        {
            return Point.Infinity;
        }
        BigInteger slope = x1 == x2 ? DivideModulo(3 * x1 * x1 + A, 2 * y1)
                                    : DivideModulo(y2 - y1, x2 - x1);
        BigInteger x3 = ReduceModulo(slope * slope - x1 - x2);
        return new Point(x3, ReduceModulo(slope * (x1 - x3) - y1));
    }

    public Point MultiplyPoint(BigInteger k, Point point)
    {
        Point result = Point.Infinity;
        // Suma result + k * point jest po każdym obrocie ta sama.
        for (; k > 0; k /= 2)
        {
            if (!k.IsEven)
            {
                result = AddPoints(result, point);
            }
            point = AddPoints(point, point);
        }
        return result;
    }

    private BigInteger ReduceModulo(BigInteger value)
    {
        return (value % P + P) % P;
    }

    // Z małego twierdzenia Fermata odwrotność to potęga o wykładniku P - 2.
    private BigInteger DivideModulo(BigInteger numerator,
                                    BigInteger denominator)
    {
        BigInteger inverse = BigInteger.ModPow(denominator, P - 2, P);
        return ReduceModulo(numerator * inverse);
    }
}

static class Program
{
    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        BigInteger[] numbers = tokens.Select(BigInteger.Parse).ToArray();
        var curve = new EllipticCurve(numbers[0], numbers[1], numbers[2]);
        int count = (int)numbers[3];
        foreach (BigInteger[] query in numbers.Skip(4).Chunk(3).Take(count))
        {
            var (k, x, y) = (query[0], query[1], query[2]);
            if (!curve.ContainsPoint(x, y))
            {
                Console.WriteLine("BRAK");
                continue;
            }
            Point result = curve.MultiplyPoint(k, new Point(x, y));
            string line = result.IsInfinity ? "INF" : $"{result.X} {result.Y}";
            Console.WriteLine(line);
        }
    }
}

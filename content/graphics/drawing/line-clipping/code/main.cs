// Algorytm Cohena-Sutherlanda: obcina odcinki do prostokątnego okna.
// Wejście: n, lewy dolny i prawy górny róg okna, końce n odcinków (pary x y).
// Wyjście: dla każdego odcinka końce widocznej części albo BRAK.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

[Flags]
enum Outcode
{
    Inside = 0,
    Left = 1,
    Right = 2,
    Bottom = 4,
    Top = 8,
}

readonly record struct Point(double X, double Y);

readonly record struct Segment(Point P, Point Q);

readonly record struct Window(Point Min, Point Max);

static class Program
{
    static Outcode ComputeOutcode(Window window, Point point)
    {
        Outcode code = Outcode.Inside;
        if (point.X < window.Min.X)
        {
            code |= Outcode.Left;
        }
        else if (point.X > window.Max.X)
        {
            code |= Outcode.Right;
        }
        if (point.Y < window.Min.Y)
        {
            code |= Outcode.Bottom;
        }
        else if (point.Y > window.Max.Y)
        {
            code |= Outcode.Top;
        }
        return code;
    }

    // Za wybraną prostą leży tylko jeden koniec, więc nie dzielimy przez zero.
    static Point IntersectEdge(Window window, Point a, Point b, Outcode code)
    {
        if (code.HasFlag(Outcode.Left) || code.HasFlag(Outcode.Right))
        {
            double x = code.HasFlag(Outcode.Left) ? window.Min.X : window.Max.X;
            return new Point(x, a.Y + (b.Y - a.Y) * (x - a.X) / (b.X - a.X));
        }
        double y = code.HasFlag(Outcode.Bottom) ? window.Min.Y : window.Max.Y;
        return new Point(a.X + (b.X - a.X) * (y - a.Y) / (b.Y - a.Y), y);
    }

    static Segment? ClipSegment(Window window, Point a, Point b)
    {
        Point p = a;
        Point q = b;
        while (true)
        {
            Outcode codeP = ComputeOutcode(window, p);
            Outcode codeQ = ComputeOutcode(window, q);
            if ((codeP | codeQ) == Outcode.Inside)
            {
                return new Segment(p, q);
            }
            if ((codeP & codeQ) != 0)
            {
                return null;
            }
            // Liczymy z pierwotnych końców, aby błędy się nie gromadziły.
            if (codeP != Outcode.Inside)
            {
                p = IntersectEdge(window, a, b, codeP);
            }
            else
            {
                q = IntersectEdge(window, a, b, codeQ);
            }
        }
    }

    static Point ReadPoint(Queue<int> numbers)
    {
        return new Point(numbers.Dequeue(), numbers.Dequeue());
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int segmentCount = numbers.Dequeue();
        var window = new Window(ReadPoint(numbers), ReadPoint(numbers));
        for (int i = 0; i < segmentCount; i++)
        {
            Point a = ReadPoint(numbers);
            Point b = ReadPoint(numbers);
            if (ClipSegment(window, a, b) is Segment visible)
            {
                var (p, q) = visible;
                Console.WriteLine($"{p.X:F4} {p.Y:F4} {q.X:F4} {q.Y:F4}");
            }
            else
            {
                Console.WriteLine("BRAK");
            }
        }
    }
}

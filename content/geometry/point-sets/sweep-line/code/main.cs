// Zamiatanie: liczy przecięcia odcinków poziomych z pionowymi.
// Wejście: n, a potem n odcinków x1 y1 x2 y2.
// Wyjście: liczba par (poziomy, pionowy), które mają punkt wspólny.
using System;
using System.Collections.Generic;
using System.Linq;

readonly record struct Segment(int X1, int Y1, int X2, int Y2);

static class SweepLine
{
    // Ta kolejność przy równych x sprawia, że liczą się też końce odcinków.
    enum EventKind
    {
        Insert,
        Query,
        Remove,
    }

    readonly record struct Event(int X, EventKind Kind, int Low, int High);

    public static long CountIntersections(Segment[] segments)
    {
        int[] heights = CompressHeights(segments);
        var active = new FenwickTree(heights.Length);
        long total = 0;
        foreach (Event e in CreateEvents(segments))
        {
            int low = Array.BinarySearch(heights, e.Low);
            if (e.Kind == EventKind.Query)
            {
                int high = Array.BinarySearch(heights, e.High);
                total += active.SumPrefix(high + 1) - active.SumPrefix(low);
            }
            else
            {
                active.AddValue(low, e.Kind == EventKind.Insert ? 1 : -1);
            }
        }
        return total;
    }

    static IEnumerable<Event> CreateEvents(Segment[] segments)
    {
        var events = new List<Event>();
        foreach (var (x1, y1, x2, y2) in segments)
        {
            int low = Math.Min(y1, y2);
            int high = Math.Max(y1, y2);
            if (x1 == x2)
            {
                events.Add(new(x1, EventKind.Query, low, high));
            }
            else
            {
                events.Add(new(Math.Min(x1, x2), EventKind.Insert, low, high));
                events.Add(new(Math.Max(x1, x2), EventKind.Remove, low, high));
            }
        }
        return events.OrderBy(e => e.X).ThenBy(e => e.Kind);
    }

    // Kompresja współrzędnych: numerem y jest jego indeks w zwróconej tablicy.
    static int[] CompressHeights(Segment[] segments)
    {
        var startHeights = segments.Select(segment => segment.Y1);
        var endHeights = segments.Select(segment => segment.Y2);
        return startHeights.Union(endHeights).Order().ToArray();
    }
}

sealed class FenwickTree
{
    readonly int[] sums;

    public FenwickTree(int size) => sums = new int[size + 1];

    public void AddValue(int index, int delta)
    {
        for (int i = index + 1; i < sums.Length; i += i & -i)
        {
            sums[i] += delta;
        }
    }

    public int SumPrefix(int length)
    {
        int total = 0;
        for (int i = length; i > 0; i -= i & -i)
        {
            total += sums[i];
        }
        return total;
    }
}

static class Program
{
    static void Main()
    {
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int ReadInt() => int.Parse(tokens.Dequeue());

        var segments = new Segment[ReadInt()];
        for (int i = 0; i < segments.Length; i++)
        {
            segments[i] = new(ReadInt(), ReadInt(), ReadInt(), ReadInt());
        }
        Console.WriteLine(SweepLine.CountIntersections(segments));
    }
}

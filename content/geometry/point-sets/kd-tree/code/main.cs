// Drzewo k-d: znajduje najbliższy punkt zbioru na płaszczyźnie.
// Wejście: n i q, potem n punktów zbioru i q zapytań, każde jako x y.
// Wyjście: dla każdego zapytania najbliższy punkt albo BRAK.
#nullable enable
using System;
using System.Collections.Generic;
using System.Linq;

readonly record struct Point(long X, long Y)
{
    public long this[int axis] => axis == 0 ? X : Y;
}

sealed class KdTree
{
    sealed record Node(Point Point, int Axis, Node? Left, Node? Right);

    readonly Node? root;

    public KdTree(IEnumerable<Point> points) => root = BuildKdTree(points, 0);

    public Point? FindNearest(Point query)
    {
        return root == null ? null : SearchSubtree(root, query, root.Point);
    }

    static Node? BuildKdTree(IEnumerable<Point> points, int axis)
    {
        Point[] sorted = points.OrderBy(point => point[axis]).ToArray();
        if (sorted.Length == 0)
        {
            return null;
        }
        // Podział według indeksu daje równe połowy także przy powtórzeniach.
        int middle = sorted.Length / 2;
        var left = BuildKdTree(sorted.Take(middle), 1 - axis);
        var right = BuildKdTree(sorted.Skip(middle + 1), 1 - axis);
        return new Node(sorted[middle], axis, left, right);
    }

    static Point SearchSubtree(Node? node, Point query, Point best)
    {
        if (node == null)
        {
            return best;
        }
        var (point, axis, left, right) = node;
        if (GetSquaredDistance(point, query) < GetSquaredDistance(best, query))
        {
            best = point;
        }
        long offset = query[axis] - point[axis];
        var (near, far) = offset < 0 ? (left, right) : (right, left);
        best = SearchSubtree(near, query, best);
        // Żaden punkt za prostą podziału nie leży bliżej niż ona sama.
        if (offset * offset < GetSquaredDistance(best, query))
        {
            best = SearchSubtree(far, query, best);
        }
        return best;
    }

    static long GetSquaredDistance(Point a, Point b)
    {
        long dx = a.X - b.X;
        long dy = a.Y - b.Y;
        return dx * dx + dy * dy;
    }
}

static class Program
{
    static void Main()
    {
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int ReadInt() => int.Parse(tokens.Dequeue());

        var points = new Point[ReadInt()];
        int q = ReadInt();
        for (int i = 0; i < points.Length; i++)
        {
            points[i] = new Point(ReadInt(), ReadInt());
        }
        var tree = new KdTree(points);
        for (int i = 0; i < q; i++)
        {
            var query = new Point(ReadInt(), ReadInt());
            if (tree.FindNearest(query) is Point nearest)
            {
                Console.WriteLine($"{nearest.X} {nearest.Y}");
            }
            else
            {
                Console.WriteLine("BRAK");
            }
        }
    }
}

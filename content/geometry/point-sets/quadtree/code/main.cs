// Drzewo czwórkowe: wyszukuje punkty leżące w prostokątnym oknie.
// Wejście: bok (potęga dwójki), pojemność, n, q, n punktów i q okien.
// Wyjście: dla każdego okna liczba punktów i ich numery.
using System;
using System.Collections.Generic;
using System.Linq;

readonly record struct Point(int X, int Y, int Id);

// Brzeg należy do okna.
readonly record struct Window(int X1, int Y1, int X2, int Y2)
{
    public bool ContainsPoint(Point point)
    {
        return X1 <= point.X && point.X <= X2 && Y1 <= point.Y && point.Y <= Y2;
    }
}

// Węzeł obejmuje kwadrat [x, x + size) na [y, y + size).
sealed class Quadtree
{
    readonly int x, y, size, capacity;
    readonly List<Point> points = new();
    readonly List<Quadtree> children = new();

    public Quadtree(int x, int y, int size, int capacity)
    {
        this.x = x;
        this.y = y;
        this.size = size;
        this.capacity = capacity;
    }

    public void InsertPoint(Point point)
    {
        if (children.Count > 0)
        {
            int column = point.X < x + size / 2 ? 0 : 1;
            int row = point.Y < y + size / 2 ? 0 : 1;
            children[2 * row + column].InsertPoint(point);
            return;
        }
        points.Add(point);
        // W kwadracie o boku 1 punkty są równe, więc podział nic nie da.
        if (points.Count > capacity && size > 1)
        {
            SplitLeaf();
        }
    }

    // Dopisuje do ids numery punktów leżących w oknie.
    public void CollectIds(Window window, List<int> ids)
    {
        bool overlapsX = window.X1 < x + size && x <= window.X2;
        bool overlapsY = window.Y1 < y + size && y <= window.Y2;
        if (!overlapsX || !overlapsY)
        {
            return;
        }
        ids.AddRange(points.Where(window.ContainsPoint).Select(p => p.Id));
        foreach (Quadtree child in children)
        {
            child.CollectIds(window, ids);
        }
    }

    void SplitLeaf()
    {
        int half = size / 2;
        children.Add(new Quadtree(x, y, half, capacity));
        children.Add(new Quadtree(x + half, y, half, capacity));
        children.Add(new Quadtree(x, y + half, half, capacity));
        children.Add(new Quadtree(x + half, y + half, half, capacity));
        points.ForEach(InsertPoint);
        points.Clear();
    }
}

static class Program
{
    static void Main()
    {
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int ReadInt() => int.Parse(tokens.Dequeue());

        var tree = new Quadtree(0, 0, size: ReadInt(), capacity: ReadInt());
        int n = ReadInt();
        int q = ReadInt();
        for (int id = 0; id < n; id++)
        {
            tree.InsertPoint(new Point(ReadInt(), ReadInt(), id));
        }
        for (int i = 0; i < q; i++)
        {
            var window = new Window(ReadInt(), ReadInt(), ReadInt(), ReadInt());
            var ids = new List<int>();
            tree.CollectIds(window, ids);
            ids.Sort();
            Console.WriteLine(string.Join(" ", ids.Prepend(ids.Count)));
        }
    }
}

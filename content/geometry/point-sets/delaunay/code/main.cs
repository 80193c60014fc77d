// Triangulacja Delaunaya: algorytm Bowyera-Watsona na liczbach całkowitych.
// Wejście: n, a potem n punktów x y o współrzędnych od -10000 do 10000.
// Wyjście: liczba trójkątów, a potem numery wierzchołków każdego z nich.
using System;
using System.Collections.Generic;
using System.Linq;

readonly record struct Point(long X, long Y);

// Numery punktów, przeciwnie do ruchu wskazówek zegara.
// Wierzchołek w nieskończoności stoi zawsze na końcu.
readonly record struct Triangle(int A, int B, int C);

static class Delaunay
{
    const int InfiniteVertex = -1;

    public static List<Triangle> TriangulateDelaunay(Point[] points)
    {
        var triangles = new List<Triangle>();
        // Na start potrzeba trzech punktów, które nie leżą na jednej prostej.
        int second = Array.FindIndex(points, p => p != points[0]);
        if (second < 0)
        {
            return triangles;
        }
        int third = Array.FindIndex(
            points, p => ComputeCross(points[0], points[second], p) != 0);
        if (third < 0)
        {
            return triangles;
        }

        triangles.Add(new Triangle(0, second, InfiniteVertex));
        triangles.Add(new Triangle(second, 0, InfiniteVertex));
        triangles = InsertPoint(points, triangles, third);
        // Ponowne wstawienie punktu niczego nie zmienia.
        for (int i = 0; i < points.Length; i++)
        {
            triangles = InsertPoint(points, triangles, i);
        }
        return triangles.FindAll(triangle => triangle.C != InfiniteVertex);
    }

    static List<Triangle> InsertPoint(Point[] points, List<Triangle> triangles,
                                      int index)
    {
        var result = new List<Triangle>();
        var edges = new HashSet<(int, int)>();
        foreach (Triangle triangle in triangles)
        {
            if (HasConflict(points, triangle, points[index]))
            {
                edges.Add((triangle.A, triangle.B));
                edges.Add((triangle.B, triangle.C));
                edges.Add((triangle.C, triangle.A));
            }
            else
            {
                result.Add(triangle);
            }
        }
        foreach (var (u, v) in edges)
        {
            // Krawędź brzegu wnęki występuje tylko w jednym kierunku.
            if (!edges.Contains((v, u)))
            {
                result.Add(u == InfiniteVertex ? new Triangle(v, index, u)
                                               : new Triangle(index, u, v));
            }
        }
        return result;
    }

    static bool HasConflict(Point[] points, Triangle triangle, Point p)
    {
        Point a = points[triangle.A];
        Point b = points[triangle.B];
        long pa = GetSquaredDistance(p, a);
        long pb = GetSquaredDistance(p, b);
        long side = ComputeCross(p, a, b);
        if (triangle.C == InfiniteVertex)
        {
            // Punkt leży za krawędzią otoczki albo na niej, między końcami.
            return side == 0 ? pa + pb < GetSquaredDistance(a, b) : side > 0;
        }
        Point c = points[triangle.C];
        long determinant = pa * ComputeCross(p, b, c) +
                           pb * ComputeCross(p, c, a) +
                           GetSquaredDistance(p, c) * side;
        return determinant > 0;
    }

    static long ComputeCross(Point a, Point b, Point c)
    {
        return (b.X - a.X) * (c.Y - a.Y) - (b.Y - a.Y) * (c.X - a.X);
    }

    static long GetSquaredDistance(Point a, Point b)
    {
        return (a.X - b.X) * (a.X - b.X) + (a.Y - b.Y) * (a.Y - b.Y);
    }
}

static class Program
{
    static (int, int, int) SortVertices(Triangle triangle)
    {
        int[] vertices = { triangle.A, triangle.B, triangle.C };
        Array.Sort(vertices);
        return (vertices[0], vertices[1], vertices[2]);
    }

    static void Main()
    {
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int ReadInt() => int.Parse(tokens.Dequeue());

        var points = new Point[ReadInt()];
        for (int i = 0; i < points.Length; i++)
        {
            points[i] = new Point(ReadInt(), ReadInt());
        }
        List<Triangle> triangles = Delaunay.TriangulateDelaunay(points);
        Console.WriteLine(triangles.Count);
        foreach (var (a, b, c) in triangles.Select(SortVertices).Order())
        {
            Console.WriteLine($"{a} {b} {c}");
        }
    }
}

// Przekształcenia afiniczne: składa je w jedną macierz i przelicza punkty.
// Wejście: k i n, k przekształceń (T e f, S a d, H b, R stopnie), n par x y.
// Wyjście: dwa górne wiersze macierzy, a potem przekształcone punkty.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

readonly record struct Point(double X, double Y);

static class Program
{
    static double[][] CreateTranslation(double dx, double dy)
    {
        return [[1, 0, dx], [0, 1, dy], [0, 0, 1]];
    }

    static double[][] CreateScaling(double scaleX, double scaleY)
    {
        return [[scaleX, 0, 0], [0, scaleY, 0], [0, 0, 1]];
    }

    static double[][] CreateShear(double factor)
    {
        return [[1, factor, 0], [0, 1, 0], [0, 0, 1]];
    }

    static double[][] CreateRotation(double degrees)
    {
        var (sine, cosine) = Math.SinCos(degrees * Math.PI / 180);
        return [[cosine, -sine, 0], [sine, cosine, 0], [0, 0, 1]];
    }

    // Punkt jest kolumną, więc późniejszy ruch stoi w iloczynie po lewej.
    static double[][] ComposeTransforms(double[][] first, double[][] second)
    {
        double[][] product = [[0, 0, 0], [0, 0, 0], [0, 0, 0]];
        for (int i = 0; i < 3; i++)
        {
            for (int j = 0; j < 3; j++)
            {
                for (int k = 0; k < 3; k++)
                {
                    product[i][j] += second[i][k] * first[k][j];
                }
            }
        }
        return product;
    }

    static Point TransformPoint(double[][] matrix, Point p)
    {
        double x = matrix[0][0] * p.X + matrix[0][1] * p.Y + matrix[0][2];
        double y = matrix[1][0] * p.X + matrix[1][1] * p.Y + matrix[1][2];
        return new Point(x, y);
    }

    static double[][] ReadTransform(Queue<string> tokens)
    {
        double ReadNumber() => double.Parse(tokens.Dequeue());

        string symbol = tokens.Dequeue();
        switch (symbol)
        {
            case "T":
                return CreateTranslation(ReadNumber(), ReadNumber());
            case "S":
                return CreateScaling(ReadNumber(), ReadNumber());
            case "H":
                return CreateShear(ReadNumber());
            case "R":
                return CreateRotation(ReadNumber());
            default:
                throw new FormatException($"Unknown symbol: {symbol}");
        }
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string[] parts = Console.In.ReadToEnd().Split();
        var tokens = new Queue<string>(parts.Where(part => part != ""));
        int transformCount = int.Parse(tokens.Dequeue());
        int pointCount = int.Parse(tokens.Dequeue());
        double[][] matrix = [[1, 0, 0], [0, 1, 0], [0, 0, 1]];
        for (int i = 0; i < transformCount; i++)
        {
            matrix = ComposeTransforms(matrix, ReadTransform(tokens));
        }
        foreach (double[] row in matrix.Take(2))
        {
            Console.WriteLine($"{row[0]:F4} {row[1]:F4} {row[2]:F4}");
        }
        for (int i = 0; i < pointCount; i++)
        {
            double x = double.Parse(tokens.Dequeue());
            double y = double.Parse(tokens.Dequeue());
            Point result = TransformPoint(matrix, new Point(x, y));
            Console.WriteLine($"{result.X:F4} {result.Y:F4}");
        }
    }
}

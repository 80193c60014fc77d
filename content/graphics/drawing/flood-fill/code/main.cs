// Wypełnianie obszaru: przemalowuje jednobarwny obszar wskazanego piksela.
// Wejście: szerokość i wysokość, wiersze obrazu, piksel x y, nowy kolor (znak).
// Wyjście: liczba zmienionych pikseli i obraz po wypełnieniu.
using System;
using System.Collections.Generic;
using System.Linq;

readonly record struct Point(int X, int Y);

static class Program
{
    static IEnumerable<Point> GetNeighbors(Point pixel)
    {
        yield return new Point(pixel.X, pixel.Y - 1);
        yield return new Point(pixel.X + 1, pixel.Y);
        yield return new Point(pixel.X, pixel.Y + 1);
        yield return new Point(pixel.X - 1, pixel.Y);
    }

    static bool HasColor(char[][] image, Point pixel, char color)
    {
        var (x, y) = pixel;
        bool hasRow = y >= 0 && y < image.Length;
        return hasRow && x >= 0 && x < image[y].Length && image[y][x] == color;
    }

    static int FloodFill(char[][] image, Point start, char newColor)
    {
        char oldColor = image[start.Y][start.X];
        // Bez zmiany koloru nie dałoby się rozpoznać odwiedzonych pikseli.
        if (oldColor == newColor)
        {
            return 0;
        }
        var queue = new Queue<Point>();
        image[start.Y][start.X] = newColor;
        queue.Enqueue(start);
        int filledCount = 0;
        while (queue.TryDequeue(out Point pixel))
        {
            filledCount++;
            foreach (Point neighbor in GetNeighbors(pixel))
            {
                if (HasColor(image, neighbor, oldColor))
                {
                    // Malujemy od razu, aby piksel trafił do kolejki tylko raz.
                    image[neighbor.Y][neighbor.X] = newColor;
                    queue.Enqueue(neighbor);
                }
            }
        }
        return filledCount;
    }

    static void Main()
    {
        string[] parts = Console.In.ReadToEnd().Split();
        var tokens = new Queue<string>(parts.Where(part => part != ""));
        tokens.Dequeue(); // Szerokość wynika z długości wierszy.
        int height = int.Parse(tokens.Dequeue());
        var rows = new string[height];
        for (int y = 0; y < height; y++)
        {
            rows[y] = tokens.Dequeue();
        }
        char[][] image = Array.ConvertAll(rows, row => row.ToCharArray());
        int startX = int.Parse(tokens.Dequeue());
        int startY = int.Parse(tokens.Dequeue());
        char newColor = char.Parse(tokens.Dequeue());
        int filledCount = FloodFill(image, new Point(startX, startY), newColor);
        Console.WriteLine(filledCount);
        foreach (char[] row in image)
        {
            Console.WriteLine(row);
        }
    }
}

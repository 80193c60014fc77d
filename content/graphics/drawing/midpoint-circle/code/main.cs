// Rysowanie okręgu: algorytm punktu środkowego na obrazie ze znaków.
// Wejście: szerokość, wysokość i q, a potem q okręgów (środek x y, promień).
// Wyjście: obraz, w którym # oznacza piksel okręgu, a kropka tło.
using System;
using System.Collections.Generic;
using System.Linq;

readonly record struct Point(int X, int Y);

static class Program
{
    static void SetPixel(char[][] image, int x, int y)
    {
        if (y >= 0 && y < image.Length && x >= 0 && x < image[y].Length)
        {
            image[y][x] = '#';
        }
    }

    static void SetMirroredPixels(char[][] image, Point center, int dx, int dy)
    {
        SetPixel(image, center.X + dx, center.Y + dy);
        SetPixel(image, center.X - dx, center.Y + dy);
        SetPixel(image, center.X + dx, center.Y - dy);
        SetPixel(image, center.X - dx, center.Y - dy);
    }

    static void DrawMidpointCircle(char[][] image, Point center, int radius)
    {
        int y = radius;
        // Ujemna wartość oznacza, że punkt (x + 1, y - 1/2) leży w kole.
        int decision = 1 - radius;
        for (int x = 0; x <= y; x++)
        {
            SetMirroredPixels(image, center, x, y);
            SetMirroredPixels(image, center, y, x);
            // Przyrosty liczymy ze współrzędnych sprzed kroku.
            if (decision < 0)
            {
                decision += 2 * x + 3;
            }
            else
            {
                decision += 2 * (x - y) + 5;
                y--;
            }
        }
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int width = numbers.Dequeue();
        int height = numbers.Dequeue();
        int circleCount = numbers.Dequeue();
        var rows = Enumerable.Repeat(new string('.', width), height);
        char[][] image = rows.Select(row => row.ToCharArray()).ToArray();
        for (int i = 0; i < circleCount; i++)
        {
            var center = new Point(numbers.Dequeue(), numbers.Dequeue());
            int radius = numbers.Dequeue();
            DrawMidpointCircle(image, center, radius);
        }
        foreach (char[] row in image)
        {
            Console.WriteLine(row);
        }
    }
}

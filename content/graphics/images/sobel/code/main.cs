// Operator Sobela: wyznacza siłę krawędzi w każdym pikselu obrazu.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: obraz PGM z długościami gradientu podzielonymi przez 4.
using System;
using System.Linq;
using System.Text.RegularExpressions;

static class Program
{
    // Powielamy skrajne piksele, żeby brzeg obrazu nie udawał krawędzi.
    static int GetPixel(int[][] image, int y, int x)
    {
        int[] row = image[Math.Clamp(y, 0, image.Length - 1)];
        return row[Math.Clamp(x, 0, row.Length - 1)];
    }

    static double ComputeMagnitude(int[][] image, int y, int x)
    {
        int gx = 0;
        int gy = 0;
        for (int i = -1; i <= 1; i++)
        {
            int weight = i == 0 ? 2 : 1;
            gx += weight * GetPixel(image, y + i, x + 1);
            gx -= weight * GetPixel(image, y + i, x - 1);
            gy += weight * GetPixel(image, y + 1, x + i);
            gy -= weight * GetPixel(image, y - 1, x + i);
        }
        return Math.Sqrt(gx * gx + gy * gy);
    }

    static int[][] ApplySobel(int[][] image, int maxValue)
    {
        int[][] edges = Array.ConvertAll(image, row => new int[row.Length]);
        for (int y = 0; y < image.Length; y++)
        {
            for (int x = 0; x < image[y].Length; x++)
            {
                // Dzielenie przez sumę wag 1 + 2 + 1 przywraca skalę jasności.
                double strength = ComputeMagnitude(image, y, x) / 4;
                edges[y][x] = Math.Min((int)(strength + 0.5), maxValue);
            }
        }
        return edges;
    }

    static void Main()
    {
        // Komentarz w pliku PGM trwa od znaku # do końca wiersza.
        string input = Regex.Replace(Console.In.ReadToEnd(), "#.*", "");
        var tokens = input.Split().Where(token => token != "");
        int[] numbers = tokens.Skip(1).Select(int.Parse).ToArray();
        var (width, height, maxValue) = (numbers[0], numbers[1], numbers[2]);
        int[][] image = numbers.Skip(3).Chunk(width).ToArray();
        Console.WriteLine($"P2\n{width} {height}\n{maxValue}");
        foreach (int[] row in ApplySobel(image, maxValue))
        {
            Console.WriteLine(string.Join(" ", row));
        }
    }
}

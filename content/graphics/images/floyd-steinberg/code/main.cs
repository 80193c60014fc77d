// Algorytm Floyda-Steinberga: oddaje szarości czarnymi i białymi pikselami.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: czarno-biały obraz PGM po rozproszeniu błędu.
using System;
using System.Linq;
using System.Text.RegularExpressions;

static class Program
{
    // Zmienia obraz w miejscu.
    static void ApplyFloydSteinberg(int[][] image, int maxValue)
    {
        int width = image[0].Length;
        // Kolumna x ma indeks x + 1, a skrajne pola leżą poza obrazem.
        var errors = new double[width + 2];
        foreach (int[] row in image)
        {
            var nextErrors = new double[width + 2];
            for (int x = 0; x < width; x++)
            {
                double value = row[x] + errors[x + 1];
                row[x] = value < maxValue / 2.0 ? 0 : maxValue;
                // Błąd dostaje prawy sąsiad i trzej dolni, licząc od lewej.
                double error = value - row[x];
                errors[x + 2] += error * 7 / 16;
                nextErrors[x] += error * 3 / 16;
                nextErrors[x + 1] += error * 5 / 16;
                nextErrors[x + 2] += error / 16;
            }
            errors = nextErrors;
        }
    }

    static void Main()
    {
        // Komentarz w pliku PGM trwa od znaku # do końca wiersza.
        string input = Regex.Replace(Console.In.ReadToEnd(), "#.*", "");
        var tokens = input.Split().Where(token => token != "");
        int[] numbers = tokens.Skip(1).Select(int.Parse).ToArray();
        var (width, height, maxValue) = (numbers[0], numbers[1], numbers[2]);
        int[][] image = numbers.Skip(3).Chunk(width).ToArray();
        ApplyFloydSteinberg(image, maxValue);
        Console.WriteLine($"P2\n{width} {height}\n{maxValue}");
        foreach (int[] row in image)
        {
            Console.WriteLine(string.Join(" ", row));
        }
    }
}

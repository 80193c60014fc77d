// Filtr splotowy: zastępuje każdy piksel ważoną sumą jego otoczenia.
// Wejście: obraz PGM (P2), nieparzyste k i maska k na k.
// Wyjście: przefiltrowany obraz PGM.
using System;
using System.Linq;
using System.Text.RegularExpressions;

static class Program
{
    // Poza obrazem powielamy najbliższy piksel z brzegu.
    static int GetPixel(int[][] image, int y, int x)
    {
        int[] row = image[Math.Clamp(y, 0, image.Length - 1)];
        return row[Math.Clamp(x, 0, row.Length - 1)];
    }

    static int ComputeWeightedSum(int[][] image, int[][] kernel, int y, int x)
    {
        int radius = kernel.Length / 2;
        int sum = 0;
        for (int i = 0; i < kernel.Length; i++)
        {
            for (int j = 0; j < kernel.Length; j++)
            {
                // Odejmowanie indeksów obraca maskę o 180 stopni.
                int pixel = GetPixel(image, y + radius - i, x + radius - j);
                sum += kernel[i][j] * pixel;
            }
        }
        return sum;
    }

    static int[][] ConvolveImage(int[][] image, int[][] kernel, int maxValue)
    {
        int divisor = Math.Max(kernel.Sum(weights => weights.Sum()), 1);
        int[][] result = Array.ConvertAll(image, row => new int[row.Length]);
        for (int y = 0; y < image.Length; y++)
        {
            for (int x = 0; x < image[y].Length; x++)
            {
                int sum = ComputeWeightedSum(image, kernel, y, x);
                int rounded = (sum + divisor / 2) / divisor;
                result[y][x] = Math.Clamp(rounded, 0, maxValue);
            }
        }
        return result;
    }

    static void Main()
    {
        // Komentarz w pliku PGM trwa od znaku # do końca wiersza.
        string input = Regex.Replace(Console.In.ReadToEnd(), "#.*", "");
        var tokens = input.Split().Where(token => token != "");
        int[] numbers = tokens.Skip(1).Select(int.Parse).ToArray();
        var (width, height, maxValue) = (numbers[0], numbers[1], numbers[2]);
        int imageEnd = 3 + width * height;
        int[][] image = numbers[3..imageEnd].Chunk(width).ToArray();
        int k = numbers[imageEnd];
        int[][] kernel = numbers.Skip(imageEnd + 1).Chunk(k).ToArray();
        Console.WriteLine($"P2\n{width} {height}\n{maxValue}");
        foreach (int[] row in ConvolveImage(image, kernel, maxValue))
        {
            Console.WriteLine(string.Join(" ", row));
        }
    }
}

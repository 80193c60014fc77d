// Metoda Otsu: dobiera próg i zamienia obraz na czarno-biały.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: czarno-biały obraz PGM z progiem t w komentarzu.
using System;
using System.Linq;
using System.Text.RegularExpressions;

static class Program
{
    const double TieTolerance = 1e-14;

    static int FindOtsuThreshold(int[] pixels, int maxValue)
    {
        var histogram = new long[maxValue + 1];
        long totalSum = 0;
        foreach (int value in pixels)
        {
            histogram[value]++;
            totalSum += value;
        }
        long darkCount = 0;
        long darkSum = 0;
        int threshold = 0;
        double bestScore = 0;
        for (int t = 0; t < maxValue; t++)
        {
            // Klasa ciemna obejmuje jasności od 0 do t włącznie.
            darkCount += histogram[t];
            darkSum += t * histogram[t];
            long lightCount = pixels.Length - darkCount;
            long lightSum = totalSum - darkSum;
            if (darkCount == 0 || lightCount == 0)
            {
                continue;
            }
            // Kwadrat tej różnicy może nie zmieścić się w 64 bitach.
            double difference = darkCount * lightSum - lightCount * darkSum;
            double score = difference * difference / (darkCount * lightCount);
            // Margines sprawia, że o remisie nie rozstrzyga zaokrąglenie.
            if (score > bestScore * (1 + TieTolerance))
            {
                bestScore = score;
                threshold = t;
            }
        }
        return threshold;
    }

    static void Main()
    {
        // Komentarz w pliku PGM trwa od znaku # do końca wiersza.
        string input = Regex.Replace(Console.In.ReadToEnd(), "#.*", "");
        var tokens = input.Split().Where(token => token != "");
        int[] numbers = tokens.Skip(1).Select(int.Parse).ToArray();
        var (width, height, maxValue) = (numbers[0], numbers[1], numbers[2]);
        int[] pixels = numbers[3..];
        int threshold = FindOtsuThreshold(pixels, maxValue);
        Console.WriteLine($"P2\n# t = {threshold}");
        Console.WriteLine($"{width} {height}\n{maxValue}");
        foreach (int[] row in pixels.Chunk(width))
        {
            var binary = row.Select(value => value <= threshold ? 0 : maxValue);
            Console.WriteLine(string.Join(" ", binary));
        }
    }
}

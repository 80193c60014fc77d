// Wyrównywanie histogramu: rozkłada jasności pikseli na całą skalę.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: obraz PGM o wyrównanym histogramie.
using System;
using System.Linq;
using System.Text.RegularExpressions;

static class Program
{
    static int[] EqualizeHistogram(int[] pixels, int maxValue)
    {
        var histogram = new int[maxValue + 1];
        foreach (int value in pixels)
        {
            histogram[value]++;
        }
        int darkest = pixels.Min();
        int brighterCount = pixels.Length - histogram[darkest];
        // W jednolitym obrazie nie ma czego rozsuwać.
        if (brighterCount == 0)
        {
            return pixels.ToArray();
        }
        var table = new int[maxValue + 1];
        long rank = 0;
        for (int v = darkest + 1; v <= maxValue; v++)
        {
            rank += histogram[v];
            // Dodanie połowy dzielnika zaokrągla iloraz do najbliższej liczby.
            long level = (maxValue * rank + brighterCount / 2) / brighterCount;
            table[v] = (int)level;
        }
        return Array.ConvertAll(pixels, value => table[value]);
    }

    static void Main()
    {
        // Komentarz w pliku PGM trwa od znaku # do końca wiersza.
        string input = Regex.Replace(Console.In.ReadToEnd(), "#.*", "");
        var tokens = input.Split().Where(token => token != "");
        int[] numbers = tokens.Skip(1).Select(int.Parse).ToArray();
        var (width, height, maxValue) = (numbers[0], numbers[1], numbers[2]);
        int[] equalized = EqualizeHistogram(numbers[3..], maxValue);
        Console.WriteLine($"P2\n{width} {height}\n{maxValue}");
        foreach (int[] row in equalized.Chunk(width))
        {
            Console.WriteLine(string.Join(" ", row));
        }
    }
}

// Entropia informacji: średnia liczba bitów, jaką niesie jeden znak tekstu.
// Wejście: wiersz znaków ASCII.
// Wyjście: entropia w bitach na znak, a pod nią liczba bitów całego tekstu.
using System;
using System.Collections.Generic;
using System.Globalization;

static class Program
{
    static double ComputeEntropy(string text)
    {
        var counts = new Dictionary<char, int>();
        foreach (char symbol in text)
        {
            counts[symbol] = counts.GetValueOrDefault(symbol) + 1;
        }
        double entropy = 0;
        // W słowniku są tylko znaki obecne w tekście, więc p jest dodatnie.
        foreach (int count in counts.Values)
        {
            double p = (double)count / text.Length;
            entropy += p * Math.Log2(1 / p);
        }
        return entropy;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string text = Console.ReadLine() ?? "";
        double entropy = ComputeEntropy(text);
        Console.WriteLine($"{entropy:F4}");
        Console.WriteLine($"{entropy * text.Length:F4}");
    }
}

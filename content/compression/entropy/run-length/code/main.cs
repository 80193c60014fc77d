// Kodowanie długości serii (RLE): koduje napis i odtwarza go z kodu.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: pary (długość,znak), a pod nimi zdekodowany napis.
using System;
using System.Collections.Generic;
using System.Linq;
using System.Text;

readonly record struct Run(int Count, char Symbol);

static class Program
{
    // Długość serii ma się zmieścić w jednym bajcie.
    const int MaxRunLength = byte.MaxValue;

    static List<Run> EncodeRunLength(string text)
    {
        var runs = new List<Run>();
        int start = 0;
        while (start < text.Length)
        {
            int limit = Math.Min(text.Length, start + MaxRunLength);
            int end = start + 1;
            while (end < limit && text[end] == text[start])
            {
                end++;
            }
            runs.Add(new Run(end - start, text[start]));
            // Znak, który nie wszedł do serii, rozpoczyna następną.
            start = end;
        }
        return runs;
    }

    static string DecodeRunLength(IEnumerable<Run> runs)
    {
        var text = new StringBuilder();
        foreach (Run run in runs)
        {
            text.Append(run.Symbol, run.Count);
        }
        return text.ToString();
    }

    static void Main()
    {
        List<Run> runs = EncodeRunLength(Console.ReadLine() ?? "");

        var labels = runs.Select(run => $"({run.Count},{run.Symbol})");
        Console.WriteLine(string.Join(" ", labels));
        Console.WriteLine(DecodeRunLength(runs));
    }
}

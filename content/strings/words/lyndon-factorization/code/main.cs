// Algorytm Duvala: rozkład Lyndona i minimalna rotacja napisu.
// Wejście: jeden wiersz małych liter od a do z.
// Wyjście: czynniki rozkładu, a pod nimi minimalna rotacja.
using System;
using System.Collections.Generic;

static class Program
{
    static List<string> FindLyndonFactors(string text)
    {
        var factors = new List<string>();
        int i = 0;
        while (i < text.Length)
        {
            int k = i;
            int j = i + 1;
            // Znaki od i do j - 1 powtarzają słowo Lyndona o długości j - k.
            while (j < text.Length && text[j] >= text[k])
            {
                // Większy znak skleja cały fragment w jedno słowo Lyndona.
                k = text[j] == text[k] ? k + 1 : i;
                j++;
            }
            // Odcinamy pełne kopie, a niedokończoną przeczytamy od nowa.
            int period = j - k;
            while (i <= k)
            {
                factors.Add(text.Substring(i, period));
                i += period;
            }
        }
        return factors;
    }

    static string FindMinimalRotation(string text)
    {
        string doubled = text + text;
        int start = 0;
        // Szukamy ostatniego czynnika, który zaczyna się w pierwszej połowie.
        foreach (string factor in FindLyndonFactors(doubled))
        {
            if (start + factor.Length >= text.Length)
            {
                break;
            }
            start += factor.Length;
        }
        return doubled.Substring(start, text.Length);
    }

    static void Main()
    {
        string text = Console.ReadLine() ?? "";
        Console.WriteLine(string.Join(' ', FindLyndonFactors(text)));
        Console.WriteLine(FindMinimalRotation(text));
    }
}

// Algorytm Karpa-Rabina: wyszukiwanie wzorca za pomocą hasza kroczącego.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
using System;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    const long Base = 257;
    const long Modulus = 1_000_000_007;

    static long AppendSymbol(long hash, char symbol)
    {
        return (hash * Base + symbol) % Modulus;
    }

    static long RemoveSymbol(long hash, char symbol, long weight)
    {
        // Dodany moduł nie pozwala różnicy spaść poniżej zera.
        return (hash + Modulus - symbol * weight % Modulus) % Modulus;
    }

    static List<int> SearchRabinKarp(string text, string pattern)
    {
        int m = pattern.Length;
        // Waga pierwszego znaku okna.
        long weight = 1;
        for (int j = 1; j < m; j++)
        {
            weight = weight * Base % Modulus;
        }
        long patternHash = pattern.Aggregate(0L, AppendSymbol);
        long windowHash = text.Take(m).Aggregate(0L, AppendSymbol);
        var positions = new List<int>();
        for (int start = 0; start + m <= text.Length; start++)
        {
            // Równe hasze mogą być kolizją, więc sprawdzamy też znaki.
            if (windowHash == patternHash &&
                string.CompareOrdinal(text, start, pattern, 0, m) == 0)
            {
                positions.Add(start);
            }
            if (start + m < text.Length)
            {
                windowHash = RemoveSymbol(windowHash, text[start], weight);
                windowHash = AppendSymbol(windowHash, text[start + m]);
            }
        }
        return positions;
    }

    static void Main()
    {
        string text = Console.ReadLine() ?? "";
        string pattern = Console.ReadLine() ?? "";

        List<int> positions = SearchRabinKarp(text, pattern);

        Console.WriteLine(positions.Count);
        Console.WriteLine(string.Join(" ", positions));
    }
}

// Algorytm LZ77: kompresja z oknem przesuwnym i dekompresja.
// Wejście: rozmiar okna i limit długości dopasowania, niżej tekst (ASCII).
// Wyjście: trójki (odległość,długość,znak), a pod nimi zdekodowany tekst.
using System;
using System.Collections.Generic;

readonly record struct Token(int Distance, int Length, char Symbol)
{
    public override string ToString() => $"({Distance},{Length},{Symbol})";
}

static class Program
{
    // Źródło może zachodzić na kodowany fragment.
    static int MeasureMatch(string text, int source, int target, int limit)
    {
        int length = 0;
        while (length < limit && text[source + length] == text[target + length])
        {
            length++;
        }
        return length;
    }

    static List<Token> EncodeLz77(string text, int windowSize, int maxLength)
    {
        var tokens = new List<Token>();
        int i = 0;
        while (i < text.Length)
        {
            // Ostatni znak tekstu zostawiamy na zamknięcie trójki.
            int limit = Math.Min(maxLength, text.Length - 1 - i);
            int maxDistance = Math.Min(windowSize, i);
            var best = new Token(0, 0, text[i]);
            for (int distance = 1; distance <= maxDistance; distance++)
            {
                int length = MeasureMatch(text, i - distance, i, limit);
                if (length > best.Length)
                {
                    best = new Token(distance, length, text[i + length]);
                }
            }
            tokens.Add(best);
            i += best.Length + 1;
        }
        return tokens;
    }

    static string DecodeLz77(IEnumerable<Token> tokens)
    {
        var symbols = new List<char>();
        foreach (Token token in tokens)
        {
            // Po jednym znaku, bo kopia może czytać to, co sama dopisała.
            for (int j = 0; j < token.Length; j++)
            {
                symbols.Add(symbols[symbols.Count - token.Distance]);
            }
            symbols.Add(token.Symbol);
        }
        return string.Concat(symbols);
    }

    static void Main()
    {
        string header = Console.ReadLine() ?? "";
        var fields = header.Split(' ', StringSplitOptions.RemoveEmptyEntries);
        int windowSize = int.Parse(fields[0]);
        int maxLength = int.Parse(fields[1]);
        string text = Console.ReadLine() ?? "";

        List<Token> tokens = EncodeLz77(text, windowSize, maxLength);

        Console.WriteLine(string.Join(" ", tokens));
        Console.WriteLine(DecodeLz77(tokens));
    }
}

// Algorytm LZ78: dzieli tekst na frazy i odtwarza go z ich opisów.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: pary (numer frazy,znak), a pod nimi zdekodowany tekst.
using System;
using System.Collections.Generic;

// Numer wcześniejszej frazy (0 to fraza pusta) i dopisany do niej znak.
readonly record struct Token(int Prefix, char Symbol)
{
    public override string ToString() => $"({Prefix},{Symbol})";
}

// Dekoder pamięta frazę jako fragment już odtworzonego tekstu.
readonly record struct Phrase(int Start, int Length);

static class Program
{
    static List<Token> EncodeLz78(string text)
    {
        var dictionary = new Dictionary<Token, int>();
        var tokens = new List<Token>();
        int prefix = 0;
        for (int i = 0; i < text.Length; i++)
        {
            var token = new Token(prefix, text[i]);
            // Ostatni znak zamyka parę nawet wtedy, gdy fraza jest znana.
            bool isLast = i == text.Length - 1;
            if (!isLast && dictionary.TryGetValue(token, out int extended))
            {
                prefix = extended;
            }
            else
            {
                tokens.Add(token);
                dictionary[token] = tokens.Count;
                prefix = 0;
            }
        }
        return tokens;
    }

    static string DecodeLz78(IEnumerable<Token> tokens)
    {
        var symbols = new List<char>();
        var phrases = new List<Phrase> { new Phrase(0, 0) };
        foreach (Token token in tokens)
        {
            Phrase source = phrases[token.Prefix];
            phrases.Add(new Phrase(symbols.Count, source.Length + 1));
            symbols.AddRange(symbols.GetRange(source.Start, source.Length));
            symbols.Add(token.Symbol);
        }
        return string.Concat(symbols);
    }

    static void Main()
    {
        List<Token> tokens = EncodeLz78(Console.ReadLine() ?? "");
        Console.WriteLine(string.Join(" ", tokens));
        Console.WriteLine(DecodeLz78(tokens));
    }
}

// Algorytm Knutha-Morrisa-Pratta: wszystkie wystąpienia wzorca w tekście.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
using System;
using System.Collections.Generic;

static class Program
{
    // Zwraca długość dopasowania po przeczytaniu kolejnego znaku.
    static int AdvanceMatch(string pattern, int[] prefix, int matched,
                            char symbol)
    {
        // Próbujemy przedłużyć coraz krótsze prefikso-sufiksy.
        while (matched > 0 && pattern[matched] != symbol)
        {
            matched = prefix[matched - 1];
        }
        return pattern[matched] == symbol ? matched + 1 : 0;
    }

    static int[] ComputePrefixFunction(string pattern)
    {
        var prefix = new int[pattern.Length];
        for (int i = 1; i < pattern.Length; i++)
        {
            prefix[i] =
                AdvanceMatch(pattern, prefix, prefix[i - 1], pattern[i]);
        }
        return prefix;
    }

    static List<int> SearchKmp(string text, string pattern)
    {
        int[] prefix = ComputePrefixFunction(pattern);
        var positions = new List<int>();
        int matched = 0;
        for (int i = 0; i < text.Length; i++)
        {
            matched = AdvanceMatch(pattern, prefix, matched, text[i]);
            if (matched == pattern.Length)
            {
                positions.Add(i - matched + 1);
                // Koniec tego wystąpienia może być początkiem następnego.
                matched = prefix[matched - 1];
            }
        }
        return positions;
    }

    static void Main()
    {
        string text = Console.ReadLine() ?? "";
        string pattern = Console.ReadLine() ?? "";

        List<int> positions = SearchKmp(text, pattern);

        Console.WriteLine(positions.Count);
        Console.WriteLine(string.Join(" ", positions));
    }
}

// Naiwne wyszukiwanie wzorca: sprawdza każde jego położenie w tekście.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem.
// Wyjście: liczba wystąpień, a pod nią ich indeksy.
using System;
using System.Collections.Generic;

static class Program
{
    static List<int> FindNaiveMatches(string text, string pattern)
    {
        var positions = new List<int>();
        for (int i = 0; i <= text.Length - pattern.Length; i++)
        {
            // Pierwsze j znaków wzorca pasuje do tekstu od indeksu i.
            int j = 0;
            while (j < pattern.Length && text[i + j] == pattern[j])
            {
                j++;
            }
            if (j == pattern.Length)
            {
                positions.Add(i);
            }
        }
        return positions;
    }

    static void Main()
    {
        string text = Console.ReadLine() ?? "";
        string pattern = Console.ReadLine() ?? "";
        List<int> positions = FindNaiveMatches(text, pattern);
        Console.WriteLine(positions.Count);
        Console.WriteLine(string.Join(' ', positions));
    }
}

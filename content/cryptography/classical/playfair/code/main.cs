// Szyfr Playfaira: zamienia pary liter według kwadratu. Kod służy do nauki.
// Wejście: hasło, q, a potem q poleceń `E tekst` lub `D szyfrogram`.
// Wyjście: dla każdego polecenia pary liter rozdzielone spacjami.
using System;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    const string Alphabet = "ABCDEFGHIKLMNOPQRSTUVWXYZ";
    const int Side = 5;
    const int EncryptStep = 1;
    const int DecryptStep = Side - 1;

    static string NormalizeText(string text)
    {
        string letters = string.Concat(text.Where(char.IsAsciiLetter));
        return letters.ToUpperInvariant().Replace('J', 'I');
    }

    // Zwraca 25 liter kwadratu, wiersz po wierszu.
    static string BuildSquare(string key)
    {
        string square = "";
        foreach (char letter in NormalizeText(key) + Alphabet)
        {
            if (!square.Contains(letter))
            {
                square += letter;
            }
        }
        return square;
    }

    static IEnumerable<string> SplitPairs(string letters)
    {
        int i = 0;
        while (i < letters.Length)
        {
            char first = letters[i++];
            // Wypełniacz zostaje, gdy tekst nie ma drugiej litery do pary.
            char second = first == 'X' ? 'Q' : 'X';
            if (i < letters.Length && letters[i] != first)
            {
                second = letters[i++];
            }
            yield return $"{first}{second}";
        }
    }

    static string SubstitutePair(string square, string pair, int step)
    {
        var (row1, column1) = Math.DivRem(square.IndexOf(pair[0]), Side);
        var (row2, column2) = Math.DivRem(square.IndexOf(pair[1]), Side);
        if (row1 == row2)
        {
            column1 = (column1 + step) % Side;
            column2 = (column2 + step) % Side;
        }
        else if (column1 == column2)
        {
            row1 = (row1 + step) % Side;
            row2 = (row2 + step) % Side;
        }
        else
        {
            (column1, column2) = (column2, column1);
        }
        char first = square[row1 * Side + column1];
        char second = square[row2 * Side + column2];
        return $"{first}{second}";
    }

    static string[] ApplyPlayfair(string text, string square, int step)
    {
        return SplitPairs(NormalizeText(text))
            .Select(pair => SubstitutePair(square, pair, step))
            .ToArray();
    }

    static void Main()
    {
        string square = BuildSquare(Console.ReadLine() ?? "");
        int queryCount = int.Parse(Console.ReadLine() ?? "0");
        for (int i = 0; i < queryCount; i++)
        {
            string line = Console.ReadLine() ?? "";
            int step = line.StartsWith('E') ? EncryptStep : DecryptStep;
            string[] pairs = ApplyPlayfair(line.Substring(1), square, step);
            Console.WriteLine(string.Join(' ', pairs));
        }
    }
}

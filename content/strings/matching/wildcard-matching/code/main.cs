// Dopasowanie wzorca, w którym ? zastępuje jeden znak, a * dowolny napis.
// Wejście: q, a potem q par wierszy: tekst i wzorzec.
// Wyjście: dla każdej pary TAK, jeśli pasuje cały tekst, albo NIE.
using System;
using System.Linq;

static class Program
{
    static bool MatchWildcard(string text, string pattern)
    {
        int i = 0;
        int j = 0;
        int? starIndex = null;
        // Od tej pozycji tekstu przykładamy blok stojący za ostatnią gwiazdką.
        int blockStart = 0;
        while (i < text.Length)
        {
            bool hasSymbol = j < pattern.Length;
            if (hasSymbol && pattern[j] == '*')
            {
                starIndex = j;
                blockStart = i;
                j++;
            }
            else if (hasSymbol && (pattern[j] == '?' || pattern[j] == text[i]))
            {
                i++;
                j++;
            }
            else if (starIndex.HasValue)
            {
                // Nawrót: ostatnia gwiazdka pochłania o jeden znak więcej.
                blockStart++;
                i = blockStart;
                j = starIndex.Value + 1;
            }
            else
            {
                return false;
            }
        }
        // Do pustej reszty tekstu pasują już tylko gwiazdki.
        return pattern.Skip(j).All(symbol => symbol == '*');
    }

    static void Main()
    {
        int queryCount = int.Parse(Console.ReadLine() ?? "0");
        for (int query = 0; query < queryCount; query++)
        {
            string text = Console.ReadLine() ?? "";
            string pattern = Console.ReadLine() ?? "";
            Console.WriteLine(MatchWildcard(text, pattern) ? "TAK" : "NIE");
        }
    }
}

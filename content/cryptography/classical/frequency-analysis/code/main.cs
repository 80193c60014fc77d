// Analiza częstości: odgaduje klucz szyfru Cezara dla polskiego tekstu.
// Wejście: q, a potem q wierszy z szyfrogramami w ASCII.
// Wyjście: dla każdego szyfrogramu klucz, a pod nim odszyfrowany tekst.
using System;
using System.Linq;

static class Program
{
    const int LetterCount = 26;

    // Częstości liter od A do Z w promilach; Ą liczy się jako A, Ć jako C itd.
    static readonly int[] PolishFrequencies = {
        104, 18, 44, 33, 92, 2,  15, 10, 88, 22, 35, 49, 32,
        53,  78, 31, 0,  39, 51, 35, 24, 0,  40, 0,  38, 69,
    };

    static long[] CountLetters(string text)
    {
        var counts = new long[LetterCount];
        foreach (char letter in text.Where(char.IsAsciiLetterUpper))
        {
            counts[letter - 'A']++;
        }
        return counts;
    }

    static long ScoreKey(long[] counts, int key)
    {
        long score = 0;
        // Litera x tekstu jawnego występuje w szyfrogramie jako x + key.
        for (int x = 0; x < LetterCount; x++)
        {
            score += PolishFrequencies[x] * counts[(x + key) % LetterCount];
        }
        return score;
    }

    static int FindKeyByFrequency(string ciphertext)
    {
        long[] counts = CountLetters(ciphertext);
        var keys = Enumerable.Range(0, LetterCount);
        var scores = keys.Select(key => ScoreKey(counts, key)).ToList();
        // Przy remisie IndexOf zwraca pierwszy, czyli najmniejszy klucz.
        return scores.IndexOf(scores.Max());
    }

    static string DecryptCaesar(string ciphertext, int key)
    {
        char[] characters = ciphertext.ToCharArray();
        for (int i = 0; i < characters.Length; i++)
        {
            if (char.IsAsciiLetterUpper(characters[i]))
            {
                int index = characters[i] - 'A' - key + LetterCount;
                characters[i] = (char)('A' + index % LetterCount);
            }
        }
        return new string(characters);
    }

    static void Main()
    {
        int queryCount = int.Parse(Console.ReadLine() ?? "0");
        for (int i = 0; i < queryCount; i++)
        {
            string ciphertext = (Console.ReadLine() ?? "").ToUpperInvariant();
            int key = FindKeyByFrequency(ciphertext);
            Console.WriteLine(key);
            Console.WriteLine(DecryptCaesar(ciphertext, key));
        }
    }
}

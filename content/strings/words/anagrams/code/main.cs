// Anagramy: sprawdza przez zliczanie, czy dwa słowa mają te same litery.
// Wejście: q, a potem q par słów z małych liter od a do z.
// Wyjście: TAK albo NIE dla każdej pary.
using System;
using System.Linq;

static class Program
{
    const int AlphabetSize = 26;

    static bool AreAnagrams(string first, string second)
    {
        if (first.Length != second.Length)
        {
            return false;
        }
        var counts = new int[AlphabetSize];
        foreach (char letter in first)
        {
            counts[letter - 'a']++;
        }
        foreach (char letter in second)
        {
            if (counts[letter - 'a'] == 0)
            {
                return false;
            }
            counts[letter - 'a']--;
        }
        // Długości są równe, więc skoro liter nie zabrakło, żadna nie została.
        return true;
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int pairCount = int.Parse(tokens[0]);
        foreach (string[] pair in tokens.Skip(1).Chunk(2).Take(pairCount))
        {
            Console.WriteLine(AreAnagrams(pair[0], pair[1]) ? "TAK" : "NIE");
        }
    }
}

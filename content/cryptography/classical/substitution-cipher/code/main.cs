// Szyfr podstawieniowy: zamienia litery według tablicy. Kod służy do nauki.
// Wejście: klucz (pary albo 26 liter), q i q poleceń `E tekst` lub `D tekst`.
// Wyjście: tekst zaszyfrowany (E) lub odszyfrowany (D) dla każdego polecenia.
using System;

static class Program
{
    const string Letters = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

    static string SubstituteLetters(string text, string alphabet)
    {
        char[] result = text.ToCharArray();
        for (int i = 0; i < text.Length; i++)
        {
            if (char.IsAsciiLetterUpper(text[i]))
            {
                result[i] = alphabet[text[i] - 'A'];
            }
            else if (char.IsAsciiLetterLower(text[i]))
            {
                result[i] = char.ToLowerInvariant(alphabet[text[i] - 'a']);
            }
        }
        return new string(result);
    }

    // Zwraca alfabet, który cofa podstawienie.
    static string InvertAlphabet(string alphabet)
    {
        var inverse = new char[Letters.Length];
        for (int x = 0; x < Letters.Length; x++)
        {
            inverse[alphabet[x] - 'A'] = Letters[x];
        }
        return new string(inverse);
    }

    // Buduje alfabet szyfrowy z klucza takiego jak GA-DE-RY-PO-LU-KI.
    static string ExpandPairs(string key)
    {
        char[] alphabet = Letters.ToCharArray();
        foreach (string pair in key.Split('-'))
        {
            alphabet[pair[0] - 'A'] = pair[1];
            alphabet[pair[1] - 'A'] = pair[0];
        }
        return new string(alphabet);
    }

    static void Main()
    {
        string key = (Console.ReadLine() ?? "").Trim();
        string alphabet = key.Contains('-') ? ExpandPairs(key) : key;
        string inverse = InvertAlphabet(alphabet);
        int queryCount = int.Parse(Console.ReadLine() ?? "0");
        for (int i = 0; i < queryCount; i++)
        {
            string line = Console.ReadLine() ?? "";
            string text = line.Length > 2 ? line.Substring(2) : "";
            string table = line.StartsWith('E') ? alphabet : inverse;
            Console.WriteLine(SubstituteLetters(text, table));
        }
    }
}

// Szyfr Vigenère'a: przesuwa litery według klucza. Kod służy do nauki.
// Wejście: klucz z liter, q, a potem q poleceń `E tekst` lub `D tekst`.
// Wyjście: szyfrogram (E) albo tekst jawny (D) dla każdego polecenia.
using System;

static class Program
{
    const int AlphabetSize = 26;
    const int Encrypt = 1;
    const int Decrypt = -1;

    static char ShiftLetter(char letter, int shift)
    {
        char first = char.IsUpper(letter) ? 'A' : 'a';
        // Dodanie 26 chroni przed ujemną resztą przy odszyfrowaniu.
        int y = (letter - first + shift + AlphabetSize) % AlphabetSize;
        return (char)(first + y);
    }

    // Dodaje klucz do tekstu (Encrypt) albo go odejmuje (Decrypt).
    static string ApplyVigenere(string text, string key, int direction)
    {
        char[] result = text.ToCharArray();
        // Tylko litery zużywają klucz, więc liczymy je osobno.
        int letterCount = 0;
        for (int i = 0; i < text.Length; i++)
        {
            if (char.IsAsciiLetter(text[i]))
            {
                char keyLetter = key[letterCount % key.Length];
                int shift = char.ToUpperInvariant(keyLetter) - 'A';
                result[i] = ShiftLetter(text[i], direction * shift);
                letterCount++;
            }
        }
        return new string(result);
    }

    static void Main()
    {
        string key = (Console.ReadLine() ?? "").Trim();
        int queryCount = int.Parse(Console.ReadLine() ?? "0");
        for (int i = 0; i < queryCount; i++)
        {
            string line = Console.ReadLine() ?? "";
            string text = line.Length > 2 ? line.Substring(2) : "";
            int direction = line.StartsWith('E') ? Encrypt : Decrypt;
            Console.WriteLine(ApplyVigenere(text, key, direction));
        }
    }
}

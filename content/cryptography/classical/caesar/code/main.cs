// Szyfr Cezara: przesuwa litery łacińskie o k miejsc. Kod służy do nauki.
// Wejście: klucz k, a w drugim wierszu tekst.
// Wyjście: szyfrogram, a pod nim wynik jego odszyfrowania.
using System;

static class Program
{
    const int AlphabetSize = 26;

    static char ShiftLetter(char letter, char first, int shift)
    {
        return (char)(first + (letter - first + shift) % AlphabetSize);
    }

    static string EncryptCaesar(string text, int key)
    {
        // Dla ujemnego klucza sam operator % może dać ujemną resztę.
        int shift = (key % AlphabetSize + AlphabetSize) % AlphabetSize;
        char[] result = text.ToCharArray();
        for (int i = 0; i < text.Length; i++)
        {
            if (char.IsAsciiLetterUpper(text[i]))
            {
                result[i] = ShiftLetter(text[i], 'A', shift);
            }
            else if (char.IsAsciiLetterLower(text[i]))
            {
                result[i] = ShiftLetter(text[i], 'a', shift);
            }
        }
        return new string(result);
    }

    static string DecryptCaesar(string text, int key)
    {
        return EncryptCaesar(text, -key);
    }

    static void Main()
    {
        int key = int.Parse(Console.ReadLine() ?? "0");
        string ciphertext = EncryptCaesar(Console.ReadLine() ?? "", key);
        Console.WriteLine(ciphertext);
        Console.WriteLine(DecryptCaesar(ciphertext, key));
    }
}

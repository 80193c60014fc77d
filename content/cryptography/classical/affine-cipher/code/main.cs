// Szyfr afiniczny: zamienia literę x na (ax + b) mod 26. Kod służy do nauki.
// Wejście: a i b, potem q oraz q poleceń `E tekst` lub `D tekst`.
// Wyjście: wynik każdego polecenia albo BRAK, gdy klucza nie da się odwrócić.
using System;
using System.Linq;

readonly record struct Key(int A, int B);

static class Program
{
    const int AlphabetSize = 26;

    static char MapCharacter(char character, Key key)
    {
        if (!char.IsAsciiLetter(character))
        {
            return character;
        }
        char first = char.IsUpper(character) ? 'A' : 'a';
        int x = character - first;
        return (char)(first + (key.A * x + key.B) % AlphabetSize);
    }

    static string ApplyAffine(string text, Key key)
    {
        var result = text.Select(character => MapCharacter(character, key));
        return string.Concat(result);
    }

    // Zwraca klucz odszyfrowujący albo null, gdy A nie ma odwrotności.
    static Key? InvertKey(Key key)
    {
        for (int c = 1; c < AlphabetSize; c++)
        {
            if (key.A * c % AlphabetSize == 1)
            {
                // 26 - B zastępuje -B, żeby reszta nie wyszła ujemna.
                return new Key(c, c * (AlphabetSize - key.B) % AlphabetSize);
            }
        }
        return null;
    }

    static void Main()
    {
        string header = Console.ReadLine() ?? "";
        var tokens = header.Split(' ', StringSplitOptions.RemoveEmptyEntries);
        var key = new Key(int.Parse(tokens[0]), int.Parse(tokens[1]));
        Key? inverse = InvertKey(key);
        if (inverse == null)
        {
            Console.WriteLine("BRAK");
            return;
        }
        int queryCount = int.Parse(Console.ReadLine() ?? "0");
        for (int i = 0; i < queryCount; i++)
        {
            string line = Console.ReadLine() ?? "";
            string text = line.Length > 2 ? line.Substring(2) : "";
            Key queryKey = line.StartsWith('E') ? key : inverse.Value;
            Console.WriteLine(ApplyAffine(text, queryKey));
        }
    }
}

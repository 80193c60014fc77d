// Soundex: zamienia nazwisko na kod fonetyczny z litery i trzech cyfr.
// Wejście: q, a potem q wierszy z nazwiskami; liczą się tylko A–Z i a–z.
// Wyjście: kod każdego nazwiska w osobnym wierszu.
using System;

static class Soundex
{
    const int CodeLength = 4;
    // Cyfry liter od A do Z. Zero oznacza literę spoza sześciu grup.
    const string Digits = "01230120022455012623010202";

    public static string Encode(string name)
    {
        string code = "";
        char previous = '0';
        for (int i = 0; i < name.Length && code.Length < CodeLength; i++)
        {
            if (!char.IsAsciiLetter(name[i]))
            {
                continue;
            }
            char letter = char.ToUpperInvariant(name[i]);
            char digit = Digits[letter - 'A'];
            if (code == "")
            {
                code += letter;
            }
            else if (digit != '0' && digit != previous)
            {
                code += digit;
            }
            // H i W, inaczej niż samogłoski, nie przerywają serii.
            if (letter != 'H' && letter != 'W')
            {
                previous = digit;
            }
        }
        return code.PadRight(CodeLength, '0');
    }
}

static class Program
{
    static void Main()
    {
        int q = int.Parse(Console.ReadLine() ?? "");
        for (int i = 0; i < q; i++)
        {
            string name = Console.ReadLine() ?? "";
            Console.WriteLine(Soundex.Encode(name));
        }
    }
}

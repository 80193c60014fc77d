// Soundex: zamienia nazwisko na kod fonetyczny z litery i trzech cyfr.
// Wejście: q, a potem q niepustych nazwisk z liter A–Z dowolnej wielkości.
// Wyjście: kod każdego nazwiska w osobnym wierszu.
using System;

static class Soundex
{
    const int CodeLength = 4;
    // Cyfry liter od A do Z. Zero oznacza literę spoza sześciu grup.
    const string Digits = "01230120022455012623010202";

    public static string Encode(string name)
    {
        char first = char.ToUpperInvariant(name[0]);
        string code = first.ToString();
        char previous = Digits[first - 'A'];
        for (int i = 1; i < name.Length && code.Length < CodeLength; i++)
        {
            char letter = char.ToUpperInvariant(name[i]);
            // H i W, inaczej niż samogłoski, nie przerywają serii.
            if (letter == 'H' || letter == 'W')
            {
                continue;
            }
            char digit = Digits[letter - 'A'];
            if (digit != '0' && digit != previous)
            {
                code += digit;
            }
            previous = digit;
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
            string name = (Console.ReadLine() ?? "").Trim();
            Console.WriteLine(Soundex.Encode(name));
        }
    }
}

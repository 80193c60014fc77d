// Zamiana systemów liczbowych: przelicza zapis między podstawami 2–36.
// Wejście: q, a potem q razy: zapis, jego podstawa i nowa podstawa.
// Wyjście: w każdym wierszu wynik wersji iteracyjnej i rekurencyjnej.
using System;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    const string Digits = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ";

    static long ConvertFromBase(string numeral, int radix)
    {
        long value = 0;
        foreach (char symbol in numeral.TrimStart('-').ToUpperInvariant())
        {
            // Nowa cyfra przesuwa poprzednie o jedną pozycję w lewo.
            value = value * radix + Digits.IndexOf(symbol);
        }
        return numeral.StartsWith('-') ? -value : value;
    }

    static string ConvertToBase(long value, int radix)
    {
        // Reszty to cyfry od ostatniej, a stos odwraca ich kolejność.
        var symbols = new Stack<char>();
        long magnitude = Math.Abs(value);
        do
        {
            symbols.Push(Digits[(int)(magnitude % radix)]);
            magnitude /= radix;
        } while (magnitude > 0);
        if (value < 0)
        {
            symbols.Push('-');
        }
        return string.Concat(symbols);
    }

    static string ConvertToBaseRecursive(long value, int radix)
    {
        if (value < 0)
        {
            return "-" + ConvertToBaseRecursive(-value, radix);
        }
        char lastDigit = Digits[(int)(value % radix)];
        if (value < radix)
        {
            return lastDigit.ToString();
        }
        return ConvertToBaseRecursive(value / radix, radix) + lastDigit;
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        var tokens = input.Split().Where(token => token != "");
        foreach (string[] query in tokens.Skip(1).Chunk(3))
        {
            int sourceBase = int.Parse(query[1]);
            int targetBase = int.Parse(query[2]);
            long value = ConvertFromBase(query[0], sourceBase);
            string iterative = ConvertToBase(value, targetBase);
            string recursive = ConvertToBaseRecursive(value, targetBase);
            Console.WriteLine($"{iterative} {recursive}");
        }
    }
}

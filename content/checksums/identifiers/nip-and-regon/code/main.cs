// Numery NIP i REGON: sprawdza cyfry kontrolne liczone modulo 11.
// Wejście: q, a potem q wierszy z numerami (spacje i kreski są pomijane).
// Wyjście: NIP, REGON albo NIE dla każdego wiersza.
using System;
using System.Linq;

static class Program
{
    static readonly int[] NipWeights = { 6, 5, 7, 2, 3, 4, 5, 6, 7 };
    static readonly int[] RegonWeights = { 8, 9, 2, 3, 4, 5, 6, 7 };
    static readonly int[] LocalWeights = {
        2, 4, 8, 5, 0, 9, 7, 3, 6, 1, 2, 4, 8,
    };

    static int ComputeRemainder(string digits, int[] weights)
    {
        return weights.Select((w, i) => w * (digits[i] - '0')).Sum() % 11;
    }

    static bool IsValidNip(string nip)
    {
        // Reszta 10 nie jest równa żadnej cyfrze, więc taki numer odpada.
        return nip.Length == 10 && nip.All(char.IsAsciiDigit) &&
               ComputeRemainder(nip, NipWeights) == nip[9] - '0';
    }

    static bool HasRegonCheckDigit(string regon, int[] weights)
    {
        // REGON zapisuje resztę 10 jako 0.
        int expected = ComputeRemainder(regon, weights) % 10;
        return regon[weights.Length] - '0' == expected;
    }

    static bool IsValidRegon(string regon)
    {
        bool hasValidLength = regon.Length == 9 || regon.Length == 14;
        if (!hasValidLength || !regon.All(char.IsAsciiDigit))
        {
            return false;
        }
        // Numer jednostki lokalnej zaczyna się od pełnego numeru podmiotu.
        return HasRegonCheckDigit(regon, RegonWeights) &&
               (regon.Length == 9 || HasRegonCheckDigit(regon, LocalWeights));
    }

    static void Main()
    {
        int queryCount = int.Parse(Console.ReadLine() ?? "0");
        for (int i = 0; i < queryCount; i++)
        {
            string line = Console.ReadLine() ?? "";
            string number = line.Replace(" ", "").Replace("-", "");
            if (IsValidNip(number))
            {
                Console.WriteLine("NIP");
            }
            else
            {
                Console.WriteLine(IsValidRegon(number) ? "REGON" : "NIE");
            }
        }
    }
}

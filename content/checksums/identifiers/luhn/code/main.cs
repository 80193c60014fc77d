// Algorytm Luhna: sprawdza cyfrę kontrolną, na przykład w numerze karty.
// Wejście: wiersz z numerem (spacje są pomijane).
// Wyjście: TAK, jeśli numer jest poprawny, w przeciwnym razie NIE.
using System;
using System.Linq;

static class Program
{
    // Zwraca sumę cyfr podwojonej cyfry: dla 7 jest to 1 + 4, czyli 14 - 9.
    static int DoubleDigit(int digit) => digit < 5 ? 2 * digit : 2 * digit - 9;

    static bool IsLuhnValid(string number)
    {
        string digits = number.Replace(" ", "");
        if (digits.Length < 2 || !digits.All(char.IsAsciiDigit))
        {
            return false;
        }
        int sum = 0;
        // Podwajamy co drugą cyfrę od końca, zaczynając od przedostatniej.
        for (int k = 1; k <= digits.Length; k++)
        {
            int digit = digits[digits.Length - k] - '0';
            sum += k % 2 == 0 ? DoubleDigit(digit) : digit;
        }
        return sum % 10 == 0;
    }

    static void Main()
    {
        string line = Console.ReadLine() ?? "";
        Console.WriteLine(IsLuhnValid(line) ? "TAK" : "NIE");
    }
}

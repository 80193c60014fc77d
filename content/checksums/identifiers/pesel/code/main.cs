// Numer PESEL: sprawdza poprawność, odczytuje datę urodzenia i płeć.
// Wejście: q, a potem q numerów w osobnych wierszach.
// Wyjście: dla każdego numeru data RRRR-MM-DD i płeć (K, M) albo NIE.
#nullable enable
using System;
using System.Linq;

record Person(DateOnly BirthDate, char Sex);

static class Program
{
    static readonly int[] Weights = { 1, 3, 7, 9, 1, 3, 7, 9, 1, 3, 1 };
    static readonly int[] Centuries = { 1900, 2000, 2100, 2200, 1800 };

    static bool HasValidChecksum(string pesel)
    {
        int sum = pesel.Select((digit, i) => Weights[i] * (digit - '0')).Sum();
        return sum % 10 == 0;
    }

    static Person? ParsePesel(string pesel)
    {
        if (pesel.Length != Weights.Length || !pesel.All(char.IsAsciiDigit) ||
            !HasValidChecksum(pesel))
        {
            return null;
        }
        // Iloraz z dzielenia kodu przez 20 wskazuje stulecie, a reszta miesiąc.
        int monthCode = int.Parse(pesel.Substring(2, 2));
        int year = Centuries[monthCode / 20] + int.Parse(pesel.Substring(0, 2));
        int month = monthCode % 20;
        int day = int.Parse(pesel.Substring(4, 2));
        if (month < 1 || month > 12 || day < 1 ||
            day > DateTime.DaysInMonth(year, month))
        {
            return null;
        }
        char sex = (pesel[9] - '0') % 2 == 0 ? 'K' : 'M';
        return new Person(new DateOnly(year, month, day), sex);
    }

    static void Main()
    {
        int queryCount = int.Parse(Console.ReadLine() ?? "0");
        for (int i = 0; i < queryCount; i++)
        {
            Person? person = ParsePesel(Console.ReadLine() ?? "");
            if (person is null)
            {
                Console.WriteLine("NIE");
            }
            else
            {
                Console.WriteLine($"{person.BirthDate:O} {person.Sex}");
            }
        }
    }
}

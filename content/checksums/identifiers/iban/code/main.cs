// Numer IBAN: sprawdza format i cyfry kontrolne liczone modulo 97.
// Wejście: q, a potem q wierszy z numerami (spacje są pomijane).
// Wyjście: TAK albo NIE dla każdego numeru.
using System;
using System.Text.RegularExpressions;

static class Program
{
    const string PolishFormat = @"\APL[0-9]{26}\z";
    const string GeneralFormat = @"\A[A-Z]{2}[0-9]{2}[A-Z0-9]{11,30}\z";

    static int ComputeIbanRemainder(string iban)
    {
        int remainder = 0;
        foreach (char symbol in iban.Substring(4) + iban.Substring(0, 4))
        {
            int value = char.IsDigit(symbol) ? symbol - '0' : symbol - 'A' + 10;
            // Litera ma wartość od 10 do 35, więc dopisuje dwie cyfry.
            int multiplier = value < 10 ? 10 : 100;
            remainder = (remainder * multiplier + value) % 97;
        }
        return remainder;
    }

    static bool IsValidIban(string iban)
    {
        bool isPolish = iban.StartsWith("PL", StringComparison.Ordinal);
        if (!Regex.IsMatch(iban, isPolish ? PolishFormat : GeneralFormat))
        {
            return false;
        }
        // Cyfry 00, 01 i 99 mogą dać resztę 1, ale nie są nadawane.
        int check = int.Parse(iban.Substring(2, 2));
        return check >= 2 && check <= 98 && ComputeIbanRemainder(iban) == 1;
    }

    static void Main()
    {
        int queryCount = int.Parse(Console.ReadLine() ?? "0");
        for (int i = 0; i < queryCount; i++)
        {
            string line = Console.ReadLine() ?? "";
            string iban = line.Replace(" ", "").ToUpperInvariant();
            Console.WriteLine(IsValidIban(iban) ? "TAK" : "NIE");
        }
    }
}

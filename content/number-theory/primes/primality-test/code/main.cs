// Test pierwszości: szuka dzielnika nie większego od pierwiastka z liczby.
// Wejście: q, a potem q liczb całkowitych.
// Wyjście: dla każdej liczby wiersz TAK (pierwsza) albo NIE.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    static bool IsPrime(long n)
    {
        if (n < 2)
        {
            return false;
        }
        if (n % 2 == 0)
        {
            return n == 2;
        }
        // Liczba nieparzysta ma tylko nieparzyste dzielniki.
        // Iloraz w warunku zastępuje kwadrat, który grozi przepełnieniem.
        for (long divisor = 3; divisor <= n / divisor; divisor += 2)
        {
            if (n % divisor == 0)
            {
                return false;
            }
        }
        return true;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int queryCount = int.Parse(tokens[0]);
        foreach (long n in tokens.Skip(1).Take(queryCount).Select(long.Parse))
        {
            Console.WriteLine(IsPrime(n) ? "TAK" : "NIE");
        }
    }
}

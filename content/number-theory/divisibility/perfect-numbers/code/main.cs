// Liczby doskonałe i zaprzyjaźnione: bada sumę dzielników właściwych.
// Wejście: liczba zapytań, a potem dodatnie liczby całkowite.
// Wyjście: dla każdej suma oraz TAK/NIE: czy doskonała, czy zaprzyjaźniona.
using System;
using System.Linq;

static class Program
{
    static long SumProperDivisors(long n)
    {
        if (n < 2)
        {
            return 0;
        }
        // Z pary (1, n) dzielnikiem właściwym jest tylko jedynka.
        long total = 1;
        for (long d = 2; d * d <= n; d++)
        {
            if (n % d == 0)
            {
                total += d;
                // Pierwiastek z n dodajemy tylko raz.
                if (d * d != n)
                {
                    total += n / d;
                }
            }
        }
        return total;
    }

    static bool IsPerfect(long n) => SumProperDivisors(n) == n;

    static bool IsAmicable(long n)
    {
        // Tylko m może być drugą liczbą w parze.
        long m = SumProperDivisors(n);
        return m != n && SumProperDivisors(m) == n;
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int queryCount = int.Parse(tokens[0]);
        for (int i = 1; i <= queryCount; i++)
        {
            long n = long.Parse(tokens[i]);
            string perfect = IsPerfect(n) ? "TAK" : "NIE";
            string amicable = IsAmicable(n) ? "TAK" : "NIE";
            Console.WriteLine($"{SumProperDivisors(n)} {perfect} {amicable}");
        }
    }
}

// Rozkład na czynniki pierwsze metodą dzielenia próbnego.
// Wejście: liczba całkowita n, co najmniej 2.
// Wyjście: czynniki pierwsze n, niemalejąco, w jednym wierszu.
using System;
using System.Collections.Generic;

static class Program
{
    static List<long> FindPrimeFactors(long n)
    {
        var factors = new List<long>();
        long divisor = 2;
        // Liczba n nie ma dzielników od 2 do divisor - 1, więc znaleziony
        // dzielnik jest zawsze pierwszy.
        while (divisor * divisor <= n)
        {
            if (n % divisor == 0)
            {
                factors.Add(divisor);
                n /= divisor;
            }
            else
            {
                divisor++;
            }
        }
        // Została liczba pierwsza, chyba że funkcję wywołano dla n = 1.
        if (n > 1)
        {
            factors.Add(n);
        }
        return factors;
    }

    static void Main()
    {
        long n = long.Parse(Console.In.ReadToEnd());
        Console.WriteLine(string.Join(" ", FindPrimeFactors(n)));
    }
}

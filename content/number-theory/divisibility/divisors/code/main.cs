// Dzielniki liczby: znajduje je parami, próbując tylko do pierwiastka.
// Wejście: liczba całkowita n od 1 do 10^12.
// Wyjście: dzielniki rosnąco, a pod nimi ich liczba i suma.
using System;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    static List<long> FindDivisors(long n)
    {
        var divisors = new List<long>();
        var cofactors = new List<long>();
        for (long d = 1; d * d <= n; d++)
        {
            if (n % d == 0)
            {
                divisors.Add(d);
                // Pierwiastek tworzy parę sam ze sobą, więc bierzemy go raz.
                if (d * d != n)
                {
                    cofactors.Add(n / d);
                }
            }
        }
        // Duże dzielniki pojawiały się malejąco.
        cofactors.Reverse();
        divisors.AddRange(cofactors);
        return divisors;
    }

    static void Main()
    {
        long n = long.Parse(Console.In.ReadToEnd());
        List<long> divisors = FindDivisors(n);
        Console.WriteLine(string.Join(" ", divisors));
        Console.WriteLine($"{divisors.Count} {divisors.Sum()}");
    }
}

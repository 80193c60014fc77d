// Pierwiastek pierwotny: znajduje najmniejszy generator modulo p.
// Wejście: liczba zapytań, a potem liczby pierwsze p.
// Wyjście: dla każdego p najmniejszy pierwiastek pierwotny.
using System;
using System.Collections.Generic;
using System.Linq;
using System.Numerics;

static class Program
{
    static long PrimitiveRoot(long p)
    {
        List<long> factors = FindPrimeFactors(p - 1);
        // Jedynka przechodzi test tylko dla p = 2.
        long g = 1;
        while (!IsPrimitiveRoot(g, p, factors))
        {
            g++;
        }
        return g;
    }

    static bool IsPrimitiveRoot(long g, long p, List<long> factors)
    {
        // Każdy rząd mniejszy od p - 1 dzieli któryś z badanych wykładników.
        return factors.All(q => !BigInteger.ModPow(g, (p - 1) / q, p).IsOne);
    }

    // Zwraca dzielniki pierwsze bez powtórzeń.
    static List<long> FindPrimeFactors(long value)
    {
        var factors = new List<long>();
        for (long divisor = 2; divisor * divisor <= value; divisor++)
        {
            if (value % divisor == 0)
            {
                factors.Add(divisor);
                while (value % divisor == 0)
                {
                    value /= divisor;
                }
            }
        }
        if (value > 1)
        {
            factors.Add(value);
        }
        return factors;
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        foreach (long p in tokens.Skip(1).Select(long.Parse))
        {
            Console.WriteLine(PrimitiveRoot(p));
        }
    }
}

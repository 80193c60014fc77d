// Algorytm rho Pollarda: rozkłada duże liczby na czynniki pierwsze.
// Wejście: q, a potem q liczb od 2 do 10^18.
// Wyjście: dla każdej liczby wiersz z jej czynnikami, niemalejąco.
using System;
using System.Collections.Generic;
using System.Linq;
using System.Numerics;

static class Program
{
    // Z tymi podstawami test Millera-Rabina nie myli się do 10^18.
    static readonly int[] Bases = { 2, 3, 5, 7, 11, 13, 17, 19, 23 };

    // Kwadrat może nie zmieścić się w typie long, stąd BigInteger.
    static long GetNextTerm(long x, long c, long n)
    {
        return (long)((BigInteger.Multiply(x, x) + c) % n);
    }

    // Zwraca dzielnik liczby złożonej n różny od 1 i od n.
    static long PollardRho(long n)
    {
        if (n % 2 == 0)
        {
            return 2;
        }
        for (long c = 1;; c++)
        {
            long x = 2;
            long y = 2;
            long divisor = 1;
            while (divisor == 1)
            {
                x = GetNextTerm(x, c, n);
                y = GetNextTerm(GetNextTerm(y, c, n), c, n);
                divisor = (long)BigInteger.GreatestCommonDivisor(x - y, n);
            }
            // Wynik n oznacza, że x = y. Próbujemy wtedy z następnym c.
            if (divisor < n)
            {
                return divisor;
            }
        }
    }

    // Próba Millera-Rabina: czy podstawa a dowodzi złożoności n?
    static bool IsWitness(long a, long n)
    {
        int squaringCount = BitOperations.TrailingZeroCount(n - 1);
        BigInteger power = BigInteger.ModPow(a, (n - 1) >> squaringCount, n);
        if (power.IsOne)
        {
            return false;
        }
        for (int i = 0; i < squaringCount; i++)
        {
            if (power == n - 1)
            {
                return false;
            }
            power = power * power % n;
        }
        return true;
    }

    static bool IsPrime(long n)
    {
        foreach (int a in Bases)
        {
            if (n % a == 0)
            {
                return n == a;
            }
        }
        return n > 1 && !Bases.Any(a => IsWitness(a, n));
    }

    // Zwraca czynniki w dowolnej kolejności.
    static List<long> FindPrimeFactors(long n)
    {
        var factors = new List<long>();
        if (IsPrime(n))
        {
            factors.Add(n);
        }
        else if (n > 1)
        {
            long divisor = PollardRho(n);
            factors.AddRange(FindPrimeFactors(divisor));
            factors.AddRange(FindPrimeFactors(n / divisor));
        }
        return factors;
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        var tokens = input.Split().Where(token => token != "");
        foreach (long n in tokens.Skip(1).Select(long.Parse))
        {
            List<long> factors = FindPrimeFactors(n);
            factors.Sort();
            Console.WriteLine(string.Join(" ", factors));
        }
    }
}

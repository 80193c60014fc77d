// Test Millera-Rabina: rozstrzyga, czy liczba jest pierwsza.
// Wejście: q, a potem q liczb od 1 do 10^18.
// Wyjście: dla każdej liczby TAK (pierwsza) albo NIE.
using System;
using System.Linq;
using System.Numerics;

static class Program
{
    // Te podstawy wykrywają każdą liczbę złożoną do 10^18.
    static readonly long[] Bases = { 2, 3, 5, 7, 11, 13, 17, 19, 23 };

    static bool IsWitness(long a, long n)
    {
        // Zapisujemy n - 1 jako 2^s * d, gdzie d jest nieparzyste.
        int s = BitOperations.TrailingZeroCount(n - 1);
        long d = (n - 1) >> s;
        // Kwadrat reszty może mieć 120 bitów, stąd typ BigInteger.
        BigInteger x = BigInteger.ModPow(a, d, n);
        if (x.IsOne)
        {
            return false;
        }
        // Dla liczby pierwszej kolejne kwadraty dochodzą do 1 przez n - 1.
        for (int i = 0; i < s; i++)
        {
            if (x == n - 1)
            {
                return false;
            }
            x = x * x % n;
        }
        return true;
    }

    static bool MillerRabin(long n)
    {
        if (n < 2)
        {
            return false;
        }
        if (Bases.Any(a => n % a == 0))
        {
            return Bases.Contains(n);
        }
        return !Bases.Any(a => IsWitness(a, n));
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        var tokens = input.Split().Where(token => token != "");
        foreach (long n in tokens.Skip(1).Select(long.Parse))
        {
            Console.WriteLine(MillerRabin(n) ? "TAK" : "NIE");
        }
    }
}

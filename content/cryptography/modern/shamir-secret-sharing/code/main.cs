// Dzielenie sekretu Shamira: podział i odtwarzanie, tylko do nauki.
// Wejście: p, n, k, współczynniki, liczba zebranych udziałów i pary x, y.
// Wyjście: wartości n udziałów, a w drugim wierszu odtworzony sekret.
using System;
using System.Linq;
using System.Numerics;

readonly record struct Share(long X, long Y);

static class Program
{
    // Pierwszy współczynnik to sekret, a pozostałe muszą być losowe.
    static Share[] SplitSecret(long[] coefficients, int n, long p)
    {
        var shares = new Share[n];
        // Numery zaczynają się od 1, bo wartość w zerze jest sekretem.
        for (int x = 1; x <= n; x++)
        {
            long y = 0;
            for (int i = coefficients.Length - 1; i >= 0; i--)
            {
                y = (y * x + coefficients[i]) % p;
            }
            shares[x - 1] = new Share(x, y);
        }
        return shares;
    }

    // Interpolacja Lagrange'a w zerze. Numery udziałów muszą być różne.
    static long RecoverSecret(Share[] shares, long p)
    {
        long secret = 0;
        foreach (var (x, y) in shares)
        {
            long numerator = 1;
            long denominator = 1;
            foreach (Share other in shares.Where(share => share.X != x))
            {
                // Dodanie p chroni przed ujemną resztą.
                long difference = (other.X - x + p) % p;
                numerator = numerator * other.X % p;
                denominator = denominator * difference % p;
            }
            long weight = numerator * ComputeInverse(denominator, p) % p;
            secret = (secret + weight * y) % p;
        }
        return secret;
    }

    // Z małego twierdzenia Fermata odwrotność to potęga o wykładniku p - 2.
    static long ComputeInverse(long value, long p)
    {
        return (long)BigInteger.ModPow(value, p - 2, p);
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        long[] numbers = tokens.Select(long.Parse).ToArray();
        var (p, n, k) = (numbers[0], (int)numbers[1], (int)numbers[2]);
        long[] coefficients = numbers.Skip(3).Take(k).ToArray();
        int count = (int)numbers[3 + k];
        var pairs = numbers.Skip(4 + k).Chunk(2).Take(count);
        Share[] collected =
            pairs.Select(pair => new Share(pair[0], pair[1])).ToArray();

        Share[] shares = SplitSecret(coefficients, n, p);
        Console.WriteLine(string.Join(" ", shares.Select(share => share.Y)));
        Console.WriteLine(RecoverSecret(collected, p));
    }
}

// Zasada włączeń i wyłączeń: zlicza wielokrotności podanych dzielników.
// Wejście: n i k, a potem k dodatnich dzielników.
// Wyjście: ile liczb od 1 do n dzieli się przez co najmniej jeden z nich.
using System;
using System.Linq;

static class Program
{
    static long CountByInclusionExclusion(long n, long[] divisors)
    {
        // Zlicza wielokrotności lcm podzielne przez któryś z dzielników
        // o indeksach od start wzwyż.
        long CountMultiples(int start, long lcm)
        {
            long total = 0;
            for (int i = start; i < divisors.Length; i++)
            {
                long factor = divisors[i] / FindGcd(lcm, divisors[i]);
                // Porównanie przed mnożeniem chroni NWW przed przepełnieniem.
                if (factor <= n / lcm)
                {
                    long nextLcm = lcm * factor;
                    total += n / nextLcm - CountMultiples(i + 1, nextLcm);
                }
            }
            return total;
        }

        return CountMultiples(0, 1);
    }

    static long FindGcd(long a, long b) => b == 0 ? a : FindGcd(b, a % b);

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        long n = long.Parse(tokens[0]);
        int k = int.Parse(tokens[1]);
        long[] divisors = tokens.Skip(2).Take(k).Select(long.Parse).ToArray();
        Console.WriteLine(CountByInclusionExclusion(n, divisors));
    }
}

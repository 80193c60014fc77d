// Funkcja Möbiusa: pojedyncze wartości, sito i pary względnie pierwsze.
// Wejście: q i m, a potem q liczb.
// Wyjście: wartości dla tych liczb, wartości dla 1, ..., m i liczba par.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    static int ComputeMobius(long n)
    {
        int sign = 1;
        for (long p = 2; p * p <= n; p++)
        {
            if (n % p == 0)
            {
                n /= p;
                if (n % p == 0)
                {
                    return 0;
                }
                sign = -sign;
            }
        }
        // Czynnik pierwszy, który został w n, też zmienia znak.
        return n > 1 ? -sign : sign;
    }

    static int[] SieveMobius(int limit)
    {
        var mobius = new int[limit + 1];
        mobius[1] = 1;
        // Wartości dla dzielników liczby większej od 1 sumują się do zera.
        for (int d = 1; d <= limit / 2; d++)
        {
            for (int multiple = 2 * d; multiple <= limit; multiple += d)
            {
                mobius[multiple] -= mobius[d];
            }
        }
        return mobius;
    }

    static long CountCoprimePairs(int[] mobius, int limit)
    {
        long pairCount = 0;
        for (int d = 1; d <= limit; d++)
        {
            // Każda para wielokrotności d wnosi do sumy mobius[d].
            long multipleCount = limit / d;
            pairCount += mobius[d] * multipleCount * multipleCount;
        }
        return pairCount;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int limit = int.Parse(tokens[1]);
        var numbers = tokens.Skip(2).Select(long.Parse);
        int[] mobius = SieveMobius(limit);
        Console.WriteLine(string.Join(" ", numbers.Select(ComputeMobius)));
        Console.WriteLine(string.Join(" ", mobius.Skip(1)));
        Console.WriteLine(CountCoprimePairs(mobius, limit));
    }
}

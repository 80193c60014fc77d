// Test Fermata: szuka losowej podstawy, która dowodzi złożoności liczby.
// Wejście: q, a potem q liczb od 1 do 10^18.
// Wyjście: dla każdej liczby TAK (prawdopodobnie pierwsza) albo NIE.
using System;
using System.Linq;
using System.Numerics;

static class Program
{
    const int TrialCount = 20;
    const int Seed = 12345;

    // Liczba Carmichaela może przejść wszystkie próby, choć jest złożona.
    static bool FermatTest(long n, int trialCount, int seed)
    {
        if (n < 4)
        {
            return n > 1;
        }
        long state = seed;
        for (int trial = 0; trial < trialCount; trial++)
        {
            // Generator MINSTD wybiera podstawę od 2 do n - 2.
            state = state * 48271 % 2147483647;
            long a = 2 + state % (n - 3);
            if (!BigInteger.ModPow(a, n - 1, n).IsOne)
            {
                return false;
            }
        }
        return true;
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        var tokens = input.Split().Where(token => token != "");
        foreach (long n in tokens.Skip(1).Select(long.Parse))
        {
            Console.WriteLine(FermatTest(n, TrialCount, Seed) ? "TAK" : "NIE");
        }
    }
}

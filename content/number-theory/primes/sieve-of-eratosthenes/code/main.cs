// Sito Eratostenesa: wyznacza wszystkie liczby pierwsze od 2 do n.
// Wejście: nieujemna liczba całkowita n.
// Wyjście: ile jest liczb pierwszych, a w drugim wierszu ich lista.
using System;
using System.Linq;

static class Program
{
    static int[] SieveOfEratosthenes(int n)
    {
        var isPrime = new bool[n + 1];
        for (int i = 2; i <= n; i++)
        {
            isPrime[i] = true;
        }
        for (int p = 2; p * p <= n; p++)
        {
            if (isPrime[p])
            {
                // Wielokrotności poniżej p * p są już wykreślone.
                for (int multiple = p * p; multiple <= n; multiple += p)
                {
                    isPrime[multiple] = false;
                }
            }
        }
        return Enumerable.Range(0, n + 1).Where(i => isPrime[i]).ToArray();
    }

    static void Main()
    {
        int[] primes = SieveOfEratosthenes(int.Parse(Console.In.ReadToEnd()));
        Console.WriteLine(primes.Length);
        Console.WriteLine(string.Join(" ", primes));
    }
}

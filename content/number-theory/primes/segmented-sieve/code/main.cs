// Sito segmentowe: wyznacza liczby pierwsze z przedziału od a do b.
// Wejście: liczby całkowite a i b, gdzie 0 <= a <= b.
// Wyjście: ile jest liczb pierwszych, a w drugim wierszu ich lista.
using System;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    const int MinSegmentSize = 32768;

    static List<long> FindBasePrimes(int limit)
    {
        var primes = new List<long>();
        var isPrime = new bool[limit + 1];
        Array.Fill(isPrime, true);
        for (long p = 2; p <= limit; p++)
        {
            if (isPrime[p])
            {
                primes.Add(p);
                for (long multiple = p * p; multiple <= limit; multiple += p)
                {
                    isPrime[multiple] = false;
                }
            }
        }
        return primes;
    }

    static List<long> SieveSegment(long left, long right, List<long> basePrimes)
    {
        var isPrime = new bool[right - left + 1];
        Array.Fill(isPrime, true);
        foreach (long p in basePrimes)
        {
            // Pierwsza wielokrotność p od left wzwyż,
            // ale nie mniejsza od p * p.
            long start = Math.Max(p * p, (left + p - 1) / p * p);
            for (long multiple = start; multiple <= right; multiple += p)
            {
                isPrime[multiple - left] = false;
            }
        }
        var primes = new List<long>();
        for (long x = left; x <= right; x++)
        {
            if (isPrime[x - left])
            {
                primes.Add(x);
            }
        }
        return primes;
    }

    static List<long> SegmentedSieve(long a, long b)
    {
        int limit = (int)Math.Sqrt(b);
        List<long> basePrimes = FindBasePrimes(limit);
        int segmentSize = Math.Max(limit, MinSegmentSize);
        var primes = new List<long>();
        // Zera i jedynki nic by nie wykreśliło, więc je pomijamy.
        for (long left = Math.Max(a, 2); left <= b; left += segmentSize)
        {
            long right = Math.Min(left + segmentSize - 1, b);
            primes.AddRange(SieveSegment(left, right, basePrimes));
        }
        return primes;
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        long a = long.Parse(tokens[0]);
        long b = long.Parse(tokens[1]);
        List<long> primes = SegmentedSieve(a, b);
        Console.WriteLine(primes.Count);
        Console.WriteLine(string.Join(" ", primes));
    }
}

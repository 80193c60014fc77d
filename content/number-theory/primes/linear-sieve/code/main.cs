// Sito liniowe: wyznacza liczby pierwsze i najmniejsze dzielniki pierwsze.
// Wejście: n i q, a potem q liczb od 2 do n.
// Wyjście: wiersz liczb pierwszych do n i po wierszu czynników każdej liczby.
using System;
using System.Collections.Generic;
using System.Linq;

sealed class LinearSieve
{
    private readonly List<int> primes = new List<int>();
    private readonly int[] smallestFactors;

    public LinearSieve(int n)
    {
        smallestFactors = new int[n + 1];
        for (int i = 2; i <= n; i++)
        {
            if (smallestFactors[i] == 0)
            {
                smallestFactors[i] = i;
                primes.Add(i);
            }
            // Tworzymy tylko iloczyny, których najmniejszym czynnikiem jest p.
            foreach (int p in primes)
            {
                if (p > smallestFactors[i] || p * i > n)
                {
                    break;
                }
                smallestFactors[p * i] = p;
            }
        }
    }

    public IReadOnlyList<int> Primes => primes;

    public IEnumerable<int> FindFactors(int value)
    {
        while (value > 1)
        {
            yield return smallestFactors[value];
            value /= smallestFactors[value];
        }
    }
}

static class Program
{
    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int[] numbers = tokens.Select(int.Parse).ToArray();
        var sieve = new LinearSieve(numbers[0]);
        int queryCount = numbers[1];
        Console.WriteLine(string.Join(" ", sieve.Primes));
        foreach (int value in numbers.Skip(2).Take(queryCount))
        {
            Console.WriteLine(string.Join(" ", sieve.FindFactors(value)));
        }
    }
}

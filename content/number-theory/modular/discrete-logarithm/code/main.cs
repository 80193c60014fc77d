// Logarytm dyskretny: szuka najmniejszego x, dla którego a^x mod m = b.
// Wejście: liczba zapytań, a potem trójki a, b, m, gdzie 0 <= a, b < m.
// Wyjście: dla każdej trójki wykładnik x albo BRAK.
using System;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    // Rozwiązuje start * a^x = b (mod m) dla względnie pierwszych a i m.
    static long? BabyStepGiantStep(long start, long a, long b, long m)
    {
        if (start % m == b % m)
        {
            return 0;
        }
        long n = (long)Math.Sqrt(m) + 1;
        var babySteps = new Dictionary<long, int>();
        long multiplier = 1;
        for (int j = 0; j < n; j++)
        {
            // Większe j nadpisuje mniejsze, bo daje mniejszy wykładnik.
            babySteps[b * multiplier % m] = j;
            multiplier = multiplier * a % m;
        }
        long value = start;
        for (int i = 1; i <= n; i++)
        {
            value = value * multiplier % m;
            if (babySteps.TryGetValue(value, out int j))
            {
                return i * n - j;
            }
        }
        return null;
    }

    static long? DiscreteLogarithm(long a, long b, long m)
    {
        long power = 1 % m;
        long offset = 0;
        long coprimePart = m;
        // Usuwamy z modułu czynniki wspólne z a i sprawdzamy początkowe potęgi.
        while (ComputeGcd(a, coprimePart) > 1)
        {
            if (power == b)
            {
                return offset;
            }
            coprimePart /= ComputeGcd(a, coprimePart);
            power = power * a % m;
            offset++;
        }
        // Usunięta część modułu dzieli dalsze potęgi, więc musi dzielić b.
        if (b % (m / coprimePart) != 0)
        {
            return null;
        }
        // Suma liczby i wartości null także wynosi null.
        return offset + BabyStepGiantStep(power, a, b, coprimePart);
    }

    static long ComputeGcd(long a, long b)
    {
        return b == 0 ? a : ComputeGcd(b, a % b);
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        long[] numbers = tokens.Select(long.Parse).ToArray();
        foreach (long[] query in numbers.Skip(1).Chunk(3))
        {
            long? exponent = DiscreteLogarithm(query[0], query[1], query[2]);
            Console.WriteLine(exponent?.ToString() ?? "BRAK");
        }
    }
}

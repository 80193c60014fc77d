// Metoda Monte Carlo: przybliża liczbę pi, losując punkty w kwadracie.
// Wejście: liczba punktów n >= 1 i ziarno (od 1 do 2^31 - 2).
// Wyjście: przybliżenie z sześcioma cyframi po kropce.
using System;
using System.Globalization;
using System.Linq;

sealed class LehmerGenerator
{
    const int Multiplier = 48271;
    const int Modulus = 2147483647;

    long state;

    public LehmerGenerator(int seed)
    {
        state = seed;
    }

    // Zwraca liczbę z przedziału (0, 1).
    public double GenerateReal()
    {
        state = state * Multiplier % Modulus;
        return (double)state / Modulus;
    }
}

static class Program
{
    static double EstimatePiMonteCarlo(int pointCount, int seed)
    {
        var generator = new LehmerGenerator(seed);
        int hitCount = 0;
        for (int i = 0; i < pointCount; i++)
        {
            double x = generator.GenerateReal();
            double y = generator.GenerateReal();
            if (x * x + y * y <= 1.0)
            {
                hitCount++;
            }
        }
        // Ćwiartka koła zajmuje pi / 4 pola kwadratu.
        return 4.0 * hitCount / pointCount;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int pointCount = int.Parse(tokens[0]);
        int seed = int.Parse(tokens[1]);
        Console.WriteLine($"{EstimatePiMonteCarlo(pointCount, seed):F6}");
    }
}

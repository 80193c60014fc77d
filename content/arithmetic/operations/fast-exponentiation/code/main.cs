// Szybkie potęgowanie: oblicza a^n przez podnoszenie do kwadratu.
// Wejście: q, a potem q par: podstawa a i nieujemny wykładnik n.
// Wyjście: dla każdej pary a^n z wersji iteracyjnej i z rekurencyjnej.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    static long FastPower(long factor, long exponent)
    {
        long result = 1;
        // Iloczyn result * factor^exponent jest stale równy szukanej potędze.
        while (exponent > 0)
        {
            if (exponent % 2 == 1)
            {
                result *= factor;
            }
            exponent /= 2;
            // Zbędny ostatni kwadrat mógłby wywołać przepełnienie.
            if (exponent > 0)
            {
                factor *= factor;
            }
        }
        return result;
    }

    static long FastPowerRecursive(long factor, long exponent)
    {
        if (exponent == 0)
        {
            return 1;
        }
        long half = FastPowerRecursive(factor, exponent / 2);
        return exponent % 2 == 0 ? half * half : half * half * factor;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int queryCount = int.Parse(tokens[0]);
        for (int i = 0; i < queryCount; i++)
        {
            long a = long.Parse(tokens[2 * i + 1]);
            long n = long.Parse(tokens[2 * i + 2]);
            Console.WriteLine($"{FastPower(a, n)} {FastPowerRecursive(a, n)}");
        }
    }
}

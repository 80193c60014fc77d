// Chińskie twierdzenie o resztach: rozwiązuje układ kongruencji.
// Wejście: n, a potem n par: reszta i moduł.
// Wyjście: najmniejsze nieujemne rozwiązanie i okres albo BRAK.
using System;
using System.Globalization;
using System.Linq;

readonly record struct Congruence(long Remainder, long Modulus);

static class Program
{
    static Congruence? ChineseRemainder(Congruence[] congruences)
    {
        long x = 0;
        long period = 1;
        // Rozwiązania dotychczasowych kongruencji to liczby x + k * period.
        foreach (var (remainder, modulus) in congruences)
        {
            var (gcd, u) = ComputeExtendedGcd(period, modulus);
            long difference = ReduceModulo(remainder - x, modulus);
            if (difference % gcd != 0)
            {
                return null;
            }
            long factor = modulus / gcd;
            // Reszta przed mnożeniem przez okres zapobiega przepełnieniu.
            long k = ReduceModulo(difference / gcd * u, factor);
            x += k * period;
            period *= factor;
        }
        return new Congruence(x, period);
    }

    // Zwraca NWD(a, b) i takie u, że u * a przystaje do NWD modulo b.
    static (long Gcd, long U) ComputeExtendedGcd(long a, long b)
    {
        long u = 1;
        long nextU = 0;
        while (b != 0)
        {
            (u, nextU) = (nextU, u - a / b * nextU);
            (a, b) = (b, a % b);
        }
        return (a, u);
    }

    static long ReduceModulo(long value, long modulus)
    {
        return (value % modulus + modulus) % modulus;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        long[] numbers = tokens.Select(long.Parse).ToArray();
        var congruences = new Congruence[numbers[0]];
        for (int i = 0; i < congruences.Length; i++)
        {
            congruences[i] = new(numbers[1 + 2 * i], numbers[2 + 2 * i]);
        }

        if (ChineseRemainder(congruences) is Congruence solution)
        {
            Console.WriteLine($"{solution.Remainder} {solution.Modulus}");
        }
        else
        {
            Console.WriteLine("BRAK");
        }
    }
}

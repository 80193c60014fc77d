// Potęgowanie modularne: oblicza resztę z dzielenia potęgi.
// Wejście: podstawa a, wykładnik b >= 0 i moduł m >= 1.
// Wyjście: a^b mod m.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    // Kwadrat modułu musi mieścić się w typie long.
    static long ModularPower(long baseValue, long exponent, long modulus)
    {
        // Modulo 1 nawet zerowa potęga daje resztę 0.
        long result = 1 % modulus;
        // Dla ujemnej podstawy operator % może dać ujemną resztę.
        baseValue = (baseValue % modulus + modulus) % modulus;
        // Obrót nie zmienia reszty iloczynu result * baseValue^exponent.
        while (exponent > 0)
        {
            if (exponent % 2 == 1)
            {
                result = result * baseValue % modulus;
            }
            baseValue = baseValue * baseValue % modulus;
            exponent /= 2;
        }
        return result;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        long[] numbers = tokens.Select(long.Parse).ToArray();
        Console.WriteLine(ModularPower(numbers[0], numbers[1], numbers[2]));
    }
}

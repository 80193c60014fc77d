// Schemat Hornera: oblicza W(c) i dzieli wielomian W przez x - c.
// Wejście: stopień n, n + 1 współczynników od najwyższej potęgi, punkt c.
// Wyjście: W(c) iteracyjnie, W(c) rekurencyjnie, współczynniki ilorazu.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    static long Horner(long[] coefficients, long x)
    {
        long value = coefficients[0];
        foreach (long coefficient in coefficients.Skip(1))
        {
            // Mnożenie podnosi o jeden wykładniki wcześniejszych wyrazów.
            value = value * x + coefficient;
        }
        return value;
    }

    static long HornerRecursive(long[] coefficients, int degree, long x)
    {
        if (degree == 0)
        {
            return coefficients[0];
        }
        long value = HornerRecursive(coefficients, degree - 1, x);
        return value * x + coefficients[degree];
    }

    // Wyniki pośrednie schematu, bez ostatniego, tworzą iloraz.
    static long[] DivideByBinomial(long[] coefficients, long c)
    {
        long[] quotient = coefficients.SkipLast(1).ToArray();
        for (int i = 1; i < quotient.Length; i++)
        {
            quotient[i] += quotient[i - 1] * c;
        }
        return quotient;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        long[] numbers = tokens.Select(long.Parse).ToArray();
        int degree = (int)numbers[0];
        long[] coefficients = numbers.Skip(1).Take(degree + 1).ToArray();
        long c = numbers[degree + 2];

        Console.WriteLine(Horner(coefficients, c));
        Console.WriteLine(HornerRecursive(coefficients, degree, c));
        Console.WriteLine(string.Join(" ", DivideByBinomial(coefficients, c)));
    }
}

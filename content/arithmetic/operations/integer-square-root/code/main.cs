// Całkowity pierwiastek kwadratowy: największe k, dla którego k * k <= n.
// Wejście: q, a potem q nieujemnych liczb całkowitych.
// Wyjście: dla każdej liczby wynik połowienia i wynik metody Herona.
using System;
using System.Linq;

static class Program
{
    static long IntegerSqrt(long n)
    {
        if (n < 2)
        {
            return n;
        }
        // Niezmiennik: left * left <= n < right * right.
        long left = 1;
        long right = n;
        while (right - left > 1)
        {
            long middle = left + (right - left) / 2;
            // Dzielimy, bo kwadrat środka mógłby przepełnić typ.
            if (middle <= n / middle)
            {
                left = middle;
            }
            else
            {
                right = middle;
            }
        }
        return left;
    }

    static long IntegerSqrtHeron(long n)
    {
        if (n < 2)
        {
            return n;
        }
        long x = n / 2;
        long y = (x + n / x) / 2;
        // Przybliżenia maleją, dopóki x jest większe od wyniku.
        while (y < x)
        {
            x = y;
            y = (x + n / x) / 2;
        }
        return x;
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        foreach (long n in tokens.Skip(1).Select(long.Parse))
        {
            Console.WriteLine($"{IntegerSqrt(n)} {IntegerSqrtHeron(n)}");
        }
    }
}

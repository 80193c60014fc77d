// Odwrotność modulo: znajduje takie x, że a * x przystaje do 1 modulo m.
// Wejście: liczba zapytań, a potem pary liczb a i m.
// Wyjście: dla każdej pary odwrotność od 0 do m - 1 albo BRAK.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    static long? ModularInverse(long a, long m)
    {
        long r = m;
        long s = (a % m + m) % m;
        long x = 0;
        long y = 1;
        // Modulo m iloczyn a * x przystaje do r, natomiast a * y do s.
        while (s != 0)
        {
            long quotient = r / s;
            (r, s) = (s, r - quotient * s);
            (x, y) = (y, x - quotient * y);
        }
        // W r został NWD liczb a i m.
        if (r != 1)
        {
            return null;
        }
        return x < 0 ? x + m : x;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        long[] numbers = tokens.Select(long.Parse).ToArray();
        long queryCount = numbers[0];
        for (int i = 0; i < queryCount; i++)
        {
            long a = numbers[1 + 2 * i];
            long m = numbers[2 + 2 * i];
            Console.WriteLine(ModularInverse(a, m)?.ToString() ?? "BRAK");
        }
    }
}

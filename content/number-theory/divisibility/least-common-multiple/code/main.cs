// Najmniejsza wspólna wielokrotność: oblicza NWW za pomocą NWD.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: NWW wszystkich liczb.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

static class Program
{
    static long ComputeGcd(long a, long b)
    {
        while (b != 0)
        {
            (a, b) = (b, a % b);
        }
        return Math.Abs(a);
    }

    static long ComputeLcm(long a, long b)
    {
        if (a == 0 || b == 0)
        {
            return 0;
        }
        // Najpierw dzielimy, bo iloczyn a * b mógłby przepełnić typ.
        return Math.Abs(a / ComputeGcd(a, b) * b);
    }

    static long ComputeLcmOfAll(IEnumerable<long> values)
    {
        return values.Aggregate(1L, ComputeLcm);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        var values = tokens.Skip(1).Take(count).Select(long.Parse);
        Console.WriteLine(ComputeLcmOfAll(values));
    }
}

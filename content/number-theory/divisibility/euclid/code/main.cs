// Algorytm Euklidesa: oblicza największy wspólny dzielnik.
// Wejście: dwie liczby całkowite a i b.
// Wyjście: NWD(a, b) z wersji iteracyjnej, a pod nim z rekurencyjnej.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    static long EuclidGcd(long a, long b)
    {
        // Przejście od pary (a, b) do (b, a mod b) nie zmienia NWD.
        while (b != 0)
        {
            (a, b) = (b, a % b);
        }
        // Dla ujemnych danych w a może zostać NWD ze znakiem minus.
        return Math.Abs(a);
    }

    static long EuclidGcdRecursive(long a, long b)
    {
        return b == 0 ? Math.Abs(a) : EuclidGcdRecursive(b, a % b);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        long a = long.Parse(tokens[0]);
        long b = long.Parse(tokens[1]);
        Console.WriteLine(EuclidGcd(a, b));
        Console.WriteLine(EuclidGcdRecursive(a, b));
    }
}

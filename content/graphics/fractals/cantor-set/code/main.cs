// Zbiór Cantora: wyznacza odcinki stopnia n i bada przynależność ułamków.
// Wejście: stopień n i liczba k, a potem k ułamków p q z przedziału [0, 1].
// Wyjście: końce kawałków odcinka [0, 3^n], a potem k słów TAK lub NIE.
using System;
using System.Linq;

static class Program
{
    // Długość musi być podzielna przez 3^n.
    static void GenerateCantor(int start, int length, int n,
                               Action<int, int> onSegment)
    {
        if (n == 0)
        {
            onSegment(start, start + length);
            return;
        }
        int third = length / 3;
        GenerateCantor(start, third, n - 1, onSegment);
        GenerateCantor(start + 2 * third, third, n - 1, onSegment);
    }

    static bool IsInCantorSet(int p, int q)
    {
        // Licznik ma q + 1 możliwych wartości, więc później tylko się powtarza.
        for (int i = 0; i <= q; i++)
        {
            p *= 3;
            if (q < p && p < 2 * q)
            {
                return false;
            }
            if (p >= 2 * q)
            {
                p -= 2 * q;
            }
        }
        return true;
    }

    static void PrintSegment(int start, int end)
    {
        Console.WriteLine($"{start} {end}");
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        int[] numbers = tokens.Select(int.Parse).ToArray();
        var (n, fractionCount) = (numbers[0], numbers[1]);
        GenerateCantor(0, (int)Math.Round(Math.Pow(3, n)), n, PrintSegment);
        for (int i = 1; i <= fractionCount; i++)
        {
            var (p, q) = (numbers[2 * i], numbers[2 * i + 1]);
            Console.WriteLine(IsInCantorSet(p, q) ? "TAK" : "NIE");
        }
    }
}

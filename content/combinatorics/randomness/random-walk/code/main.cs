// Błądzenie losowe: symuluje ruchy Browna krokami długości 1.
// Wejście: liczba kroków n i ziarno (od 1 do 2^31 - 2).
// Wyjście: x i y po każdym kroku, a na końcu odległość od startu.
using System;
using System.Globalization;
using System.Linq;

readonly record struct Point(double X, double Y);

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
    static Point AdvanceRandomWalk(Point position, LehmerGenerator generator)
    {
        // Kąt jest w radianach i obejmuje pełny obrót.
        double angle = 2 * Math.PI * generator.GenerateReal();
        double x = position.X + Math.Cos(angle);
        double y = position.Y + Math.Sin(angle);
        return new Point(x, y);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int stepCount = int.Parse(tokens[0]);
        var generator = new LehmerGenerator(int.Parse(tokens[1]));

        var position = new Point(0, 0);
        for (int i = 0; i < stepCount; i++)
        {
            position = AdvanceRandomWalk(position, generator);
            Console.WriteLine($"{position.X:F4} {position.Y:F4}");
        }
        Console.WriteLine($"{double.Hypot(position.X, position.Y):F4}");
    }
}

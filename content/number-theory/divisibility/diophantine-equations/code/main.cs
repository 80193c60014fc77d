// Równanie diofantyczne: rozwiązuje a * x + b * y = c w liczbach całkowitych.
// Wejście: liczba równań, a potem trójki a, b, c, gdzie a > 0 i b > 0.
// Wyjście: x, y, ich kroki i liczba rozwiązań nieujemnych albo BRAK.
using System;
using System.Globalization;
using System.Linq;

// Opisuje pary (X + XStep * t, Y - YStep * t), gdzie 0 <= X < XStep.
readonly record struct Solution(long X, long Y, long XStep, long YStep);

static class Program
{
    // Wynik spełnia równość D = NWD(a, b) = a * U + b * V.
    static (long D, long U, long V) ExtendedEuclid(long a, long b)
    {
        if (b == 0)
        {
            return (a, 1, 0);
        }
        var (d, u, v) = ExtendedEuclid(b, a % b);
        return (d, v, u - a / b * v);
    }

    static Solution? SolveDiophantine(long a, long b, long c)
    {
        var (d, u, _) = ExtendedEuclid(a, b);
        if (c % d != 0)
        {
            return null;
        }
        long xStep = b / d;
        // Resztę bierzemy już przed mnożeniem, żeby uniknąć przepełnienia.
        long factor = (c / d) % xStep;
        long x = (u * factor) % xStep;
        if (x < 0)
        {
            x += xStep;
        }
        return new Solution(x, (c - a * x) / b, xStep, a / d);
    }

    static long CountNonnegative(Solution solution)
    {
        return solution.Y < 0 ? 0 : solution.Y / solution.YStep + 1;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int queryCount = int.Parse(tokens[0]);
        for (int i = 0; i < queryCount; i++)
        {
            long a = long.Parse(tokens[3 * i + 1]);
            long b = long.Parse(tokens[3 * i + 2]);
            long c = long.Parse(tokens[3 * i + 3]);
            if (SolveDiophantine(a, b, c) is Solution solution)
            {
                var (x, y, xStep, yStep) = solution;
                long count = CountNonnegative(solution);
                Console.WriteLine($"{x} {y} {xStep} {yStep} {count}");
            }
            else
            {
                Console.WriteLine("BRAK");
            }
        }
    }
}

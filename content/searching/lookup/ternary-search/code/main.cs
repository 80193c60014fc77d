// Wyszukiwanie ternarne: minimum funkcji na przykładzie trasy ratownika.
// Wejście: odległości na lądzie, w wodzie i wzdłuż brzegu, dwie prędkości.
// Wyjście: najlepsze miejsce wejścia do wody i czas dotarcia do celu.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    // Stała liczba iteracji kończy pętlę niezależnie od zaokrągleń.
    const int IterationCount = 100;

    static double TernarySearch(Func<double, double> objective, double left,
                                double right)
    {
        for (int i = 0; i < IterationCount; i++)
        {
            double p = left + (right - left) / 3;
            double q = right - (right - left) / 3;
            // Minimum nie leży za punktem o większej wartości.
            if (objective(p) < objective(q))
            {
                right = q;
            }
            else
            {
                left = p;
            }
        }
        return (left + right) / 2;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        double[] numbers = tokens.Select(double.Parse).ToArray();
        double land = numbers[0];
        double water = numbers[1];
        double shore = numbers[2];
        double runSpeed = numbers[3];
        double swimSpeed = numbers[4];

        double ComputeTime(double x)
        {
            double runTime = double.Hypot(land, x) / runSpeed;
            double swimTime = double.Hypot(water, shore - x) / swimSpeed;
            return runTime + swimTime;
        }

        double bestX = TernarySearch(ComputeTime, 0, shore);
        Console.WriteLine($"{bestX:F2} {ComputeTime(bestX):F2}");
    }
}

// Metoda Simpsona: przybliża całkę z funkcji e^(-x^2) od a do b.
// Wejście: granice a i b oraz liczba par pasków m >= 1.
// Wyjście: przybliżenie z dziewięcioma cyframi po kropce.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    static double IntegrateSimpson(Func<double, double> f, double a, double b,
                                   int pairCount)
    {
        int n = 2 * pairCount;
        double h = (b - a) / n;
        double total = f(a) + f(b);
        for (int i = 1; i < n; i++)
        {
            // Środek pary ma wagę 4, a punkt wspólny dwóch par 1 + 1.
            int weight = i % 2 == 1 ? 4 : 2;
            total += weight * f(a + i * h);
        }
        return total * h / 3;
    }

    static double EvaluateGaussian(double x) => Math.Exp(-x * x);

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        double a = double.Parse(tokens[0]);
        double b = double.Parse(tokens[1]);
        int pairCount = int.Parse(tokens[2]);
        double integral = IntegrateSimpson(EvaluateGaussian, a, b, pairCount);
        Console.WriteLine($"{integral:F9}");
    }
}

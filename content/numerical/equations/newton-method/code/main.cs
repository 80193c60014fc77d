// Metoda Newtona: przybliża miejsce zerowe wielomianu kolejnymi stycznymi.
// Wejście: stopień, współczynniki od najwyższej potęgi, start, dokładność.
// Wyjście: miejsce zerowe albo BRAK, gdy metoda zawiedzie.
using System;
using System.Globalization;
using System.Linq;
using RealFunction = System.Func<double, double>;

static class Program
{
    const int MaxIterations = 100;

    static double? FindRootNewton(RealFunction f, RealFunction derivative,
                                  double x, double epsilon)
    {
        for (int i = 0; i < MaxIterations; i++)
        {
            double value = f(x);
            if (value == 0)
            {
                return x;
            }
            double slope = derivative(x);
            // Pozioma styczna nie przecina osi, a pionowa dałaby zerowy krok.
            if (slope == 0 || !double.IsFinite(slope))
            {
                return null;
            }
            double step = value / slope;
            x -= step;
            if (Math.Abs(step) <= epsilon)
            {
                return x;
            }
        }
        return null;
    }

    static RealFunction CreatePolynomial(double[] coefficients)
    {
        return x => coefficients.Aggregate(0.0, (sum, next) => sum * x + next);
    }

    static double[] DifferentiatePolynomial(double[] coefficients)
    {
        int degree = coefficients.Length - 1;
        var result = new double[degree];
        for (int i = 0; i < degree; i++)
        {
            result[i] = (degree - i) * coefficients[i];
        }
        return result;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        double[] numbers = tokens.Select(double.Parse).ToArray();
        double[] coefficients = numbers.Skip(1).SkipLast(2).ToArray();
        double start = numbers[numbers.Length - 2];
        double epsilon = numbers[numbers.Length - 1];
        double[] derivativeCoefficients = DifferentiatePolynomial(coefficients);
        var f = CreatePolynomial(coefficients);
        var derivative = CreatePolynomial(derivativeCoefficients);
        double? root = FindRootNewton(f, derivative, start, epsilon);
        Console.WriteLine(root?.ToString("F10") ?? "BRAK");
    }
}

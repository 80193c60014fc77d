// Metody prostokątów i trapezów: przybliżają całkę z wielomianu od a do b.
// Wejście: stopień, współczynniki od najwyższej potęgi, potem a, b i n >= 1.
// Wyjście: wynik dla n prostokątów środkowych, a niżej dla n trapezów.
using System;
using System.Globalization;
using System.Linq;

delegate double Integrand(double x);

static class Program
{
    static double IntegrateMidpoint(Integrand f, double a, double b, int n)
    {
        double h = (b - a) / n;
        double total = 0.0;
        for (int i = 0; i < n; i++)
        {
            total += f(a + (i + 0.5) * h);
        }
        return total * h;
    }

    static double IntegrateTrapezoid(Integrand f, double a, double b, int n)
    {
        double h = (b - a) / n;
        // Koniec przedziału należy do jednego trapezu, a inne punkty do dwóch.
        double total = (f(a) + f(b)) / 2;
        for (int i = 1; i < n; i++)
        {
            total += f(a + i * h);
        }
        return total * h;
    }

    static double EvaluatePolynomial(double[] coefficients, double x)
    {
        return coefficients.Aggregate((value, next) => value * x + next);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        var tokens = input.Split().Where(token => token != "");
        double[] numbers = tokens.Select(double.Parse).ToArray();
        int degree = (int)numbers[0];
        double[] coefficients = numbers.Skip(1).Take(degree + 1).ToArray();
        double a = numbers[degree + 2];
        double b = numbers[degree + 3];
        int n = (int)numbers[degree + 4];
        Integrand f = x => EvaluatePolynomial(coefficients, x);
        Console.WriteLine($"{IntegrateMidpoint(f, a, b, n):F6}");
        Console.WriteLine($"{IntegrateTrapezoid(f, a, b, n):F6}");
    }
}

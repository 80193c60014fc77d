// Metoda siecznych: szuka miejsca zerowego wielomianu bez pochodnej.
// Wejście: stopień, współczynniki od najwyższej potęgi, x0, x1, epsilon, delta.
// Wyjście: miejsce zerowe albo BRAK, gdy metoda zawiedzie.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    const int MaxIterations = 100;

    static double? FindRootSecant(Func<double, double> f, double x0, double x1,
                                  double epsilon, double delta)
    {
        double y0 = f(x0);
        double y1 = f(x1);
        for (int i = 0; i < MaxIterations; i++)
        {
            if (y1 == 0)
            {
                return x1;
            }
            // Sieczna jest pozioma albo nastąpiło przepełnienie.
            if (y1 == y0 || !double.IsFinite(y1))
            {
                return null;
            }
            double step = y1 * (x1 - x0) / (y1 - y0);
            (x0, y0) = (x1, y1);
            x1 -= step;
            y1 = f(x1);
            // Stroma sieczna daje mały krok także daleko od miejsca zerowego.
            if (Math.Abs(step) <= epsilon && Math.Abs(y1) <= delta)
            {
                return x1;
            }
        }
        return null;
    }

    static double EvaluatePolynomial(double[] coefficients, double x)
    {
        return coefficients.Aggregate((value, next) => value * x + next);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        double[] numbers = tokens.Select(double.Parse).ToArray();
        double[] coefficients = numbers.Skip(1).SkipLast(4).ToArray();
        double x0 = numbers[numbers.Length - 4];
        double x1 = numbers[numbers.Length - 3];
        double epsilon = numbers[numbers.Length - 2];
        double delta = numbers[numbers.Length - 1];
        Func<double, double> f = x => EvaluatePolynomial(coefficients, x);
        double? root = FindRootSecant(f, x0, x1, epsilon, delta);
        Console.WriteLine(root?.ToString("F10") ?? "BRAK");
    }
}

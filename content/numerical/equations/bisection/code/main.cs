// Metoda bisekcji: szuka miejsca zerowego wielomianu w przedziale [a, b].
// Wejście: stopień, współczynniki od najwyższej potęgi, a, b, dokładność.
// Wyjście: miejsce zerowe albo BRAK, gdy na końcach nie ma zmiany znaku.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    static double? FindRootBisection(Func<double, double> f, double a, double b,
                                     double epsilon)
    {
        int leftSign = Math.Sign(f(a));
        int rightSign = Math.Sign(f(b));
        if (leftSign == 0 || rightSign == 0)
        {
            return leftSign == 0 ? a : b;
        }
        if (leftSign == rightSign)
        {
            return null;
        }
        // Niezmiennik: f(a) i f(b) mają różne znaki.
        while (b - a > 2 * epsilon)
        {
            double midpoint = (a + b) / 2;
            int sign = Math.Sign(f(midpoint));
            // Środek równy końcowi oznacza, że przedziału nie da się skrócić.
            if (sign == 0 || midpoint == a || midpoint == b)
            {
                return midpoint;
            }
            if (sign == leftSign)
            {
                a = midpoint;
            }
            else
            {
                b = midpoint;
            }
        }
        return (a + b) / 2;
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
        double[] coefficients = numbers.Skip(1).SkipLast(3).ToArray();
        double a = numbers[numbers.Length - 3];
        double b = numbers[numbers.Length - 2];
        double epsilon = numbers[numbers.Length - 1];
        Func<double, double> f = x => EvaluatePolynomial(coefficients, x);
        double? root = FindRootBisection(f, a, b, epsilon);
        Console.WriteLine(root?.ToString("F10") ?? "BRAK");
    }
}

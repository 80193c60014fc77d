// Metody Eulera i Rungego-Kutty: rozwiązują równanie y' = t - y.
// Wejście: chwile a i b, wartość y(a) oraz liczba kroków n >= 1.
// Wyjście: y(b) według metody Eulera, a niżej według RK4.
using System;
using System.Globalization;
using System.Linq;

delegate double Derivative(double t, double y);

static class Program
{
    static double SolveEuler(Derivative f, double a, double b, double y0, int n)
    {
        double h = (b - a) / n;
        double y = y0;
        for (int i = 0; i < n; i++)
        {
            y += h * f(a + i * h, y);
        }
        return y;
    }

    static double SolveRungeKutta(Derivative f, double a, double b, double y0,
                                  int n)
    {
        double h = (b - a) / n;
        double y = y0;
        for (int i = 0; i < n; i++)
        {
            double t = a + i * h;
            // Każda próba wychodzi z (t, y), z nachyleniem z poprzedniej próby.
            double k1 = f(t, y);
            double k2 = f(t + h / 2, y + k1 * h / 2);
            double k3 = f(t + h / 2, y + k2 * h / 2);
            double k4 = f(t + h, y + k3 * h);
            y += h * (k1 + 2 * k2 + 2 * k3 + k4) / 6;
        }
        return y;
    }

    static double EvaluateSlope(double t, double y) => t - y;

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        double a = double.Parse(tokens[0]);
        double b = double.Parse(tokens[1]);
        double y0 = double.Parse(tokens[2]);
        int n = int.Parse(tokens[3]);
        Console.WriteLine($"{SolveEuler(EvaluateSlope, a, b, y0, n):F6}");
        Console.WriteLine($"{SolveRungeKutta(EvaluateSlope, a, b, y0, n):F6}");
    }
}

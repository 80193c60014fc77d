// Metoda Herona: przybliża pierwiastek kwadratowy, uśredniając boki.
// Wejście: n, dokładność względna (co najmniej 1e-15), a potem n liczb.
// Wyjście: pierwiastki w osobnych wierszach, BRAK dla liczby ujemnej.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    // Wymaga a >= 0.
    static double ComputeSqrtHeron(double a, double epsilon)
    {
        if (a == 0)
        {
            return 0.0;
        }
        double x = Math.Max(a, 1.0);
        double y = a / x;
        // Prostokąt x na y ma pole a, więc pierwiastek leży między y i x.
        while (x - y > epsilon * x)
        {
            x = (x + y) / 2;
            y = a / x;
        }
        return x;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        double epsilon = double.Parse(tokens[1]);
        foreach (double a in tokens.Skip(2).Select(double.Parse))
        {
            if (a < 0)
            {
                Console.WriteLine("BRAK");
            }
            else
            {
                Console.WriteLine($"{ComputeSqrtHeron(a, epsilon):F10}");
            }
        }
    }
}

// Równanie kwadratowe: wyznacza pierwiastki stabilnym wzorem.
// Wejście: n, a potem n trójek współczynników a, b, c (a różne od 0).
// Wyjście: dla każdego równania pierwiastki rosnąco albo BRAK.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    static double[] SolveQuadratic(double a, double b, double c)
    {
        double discriminant = b * b - 4 * a * c;
        if (discriminant < 0)
        {
            return Array.Empty<double>();
        }
        if (discriminant == 0)
        {
            return new[] { -b / (2 * a) };
        }
        // Oba składniki mają ten sam znak, więc ich cyfry się nie znoszą.
        double q = -(b + Math.CopySign(Math.Sqrt(discriminant), b)) / 2;
        double x1 = q / a;
        // Iloczyn pierwiastków wynosi c / a.
        double x2 = c / q;
        return new[] { Math.Min(x1, x2), Math.Max(x1, x2) };
    }

    static string FormatRoot(double root)
    {
        // Ujemne zero wypisujemy bez minusa.
        return (root == 0 ? 0.0 : root).ToString("F10");
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        var tokens = input.Split().Where(token => token != "");
        var equations = tokens.Skip(1).Select(double.Parse).Chunk(3);
        foreach (double[] equation in equations)
        {
            var roots = SolveQuadratic(equation[0], equation[1], equation[2]);
            string line = string.Join(" ", roots.Select(FormatRoot));
            Console.WriteLine(roots.Length == 0 ? "BRAK" : line);
        }
    }
}

// Naturalna funkcja sklejana trzeciego stopnia: gładko łączy dane punkty.
// Wejście: n >= 2 i q, potem n par x y (x rosnąco) oraz q argumentów.
// Wyjście: q wartości funkcji sklejanej, po jednej w wierszu.
using System;
using System.Globalization;
using System.Linq;

sealed class CubicSpline
{
    readonly double[] x;
    readonly double[] y;
    readonly double[] moments;

    public CubicSpline(double[] x, double[] y)
    {
        this.x = x;
        this.y = y;
        moments = ComputeMoments(x, y);
    }

    public double Evaluate(double t)
    {
        int i = FindInterval(t);
        double h = x[i + 1] - x[i];
        double v = (t - x[i]) / h;
        double u = 1 - v;
        double correction =
            (u * u * u - u) * moments[i] + (v * v * v - v) * moments[i + 1];
        return u * y[i] + v * y[i + 1] + correction * h * h / 6;
    }

    int FindInterval(double t)
    {
        // Szukamy wśród węzłów wewnętrznych, więc zwrócimy od 0 do n - 2.
        // Wynik ujemny to negacja bitowa indeksu następnego węzła.
        int index = Array.BinarySearch(x, 1, x.Length - 2, t);
        return index >= 0 ? index : ~index - 1;
    }

    // Wyznacza drugie pochodne w węzłach algorytmem Thomasa.
    static double[] ComputeMoments(double[] x, double[] y)
    {
        int n = x.Length;
        var h = new double[n - 1];
        var slopes = new double[n - 1];
        for (int i = 0; i < n - 1; i++)
        {
            h[i] = x[i + 1] - x[i];
            slopes[i] = (y[i + 1] - y[i]) / h[i];
        }
        var diagonal = new double[n];
        var rightSide = new double[n];
        for (int i = 1; i < n - 1; i++)
        {
            diagonal[i] = 2 * (h[i - 1] + h[i]);
            rightSide[i] = 6 * (slopes[i] - slopes[i - 1]);
            if (i > 1)
            {
                double factor = h[i - 1] / diagonal[i - 1];
                diagonal[i] -= factor * h[i - 1];
                rightSide[i] -= factor * rightSide[i - 1];
            }
        }
        // Na obu końcach zostają zera: to warunek naturalny.
        var moments = new double[n];
        for (int i = n - 2; i > 0; i--)
        {
            moments[i] = (rightSide[i] - h[i] * moments[i + 1]) / diagonal[i];
        }
        return moments;
    }
}

static class Program
{
    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int n = int.Parse(tokens[0]);
        int queryCount = int.Parse(tokens[1]);
        var x = new double[n];
        var y = new double[n];
        for (int i = 0; i < n; i++)
        {
            x[i] = double.Parse(tokens[2 + 2 * i]);
            y[i] = double.Parse(tokens[3 + 2 * i]);
        }
        var spline = new CubicSpline(x, y);
        foreach (string token in tokens.Skip(2 + 2 * n).Take(queryCount))
        {
            Console.WriteLine($"{spline.Evaluate(double.Parse(token)):F6}");
        }
    }
}

// Metoda gradientu prostego: szuka minimum wielomianu dwóch zmiennych.
// Wejście: m, m wyrazów c i j, start x y, współczynnik, dokładność, limit.
// Wyjście: liczba kroków i znaleziony punkt albo BRAK.
#nullable enable
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

sealed record Result(int StepCount, double[] Point);

// Wyraz C * x^I * y^J.
sealed record Term(double C, int I, int J);

static class Program
{
    // Dłuższy gradient uznajemy za rozbieżność, zanim dojdzie do przepełnienia.
    const double DivergenceLimit = 1e9;

    static Result? GradientDescent(Func<double[], double[]> gradient,
                                   double[] start, double learningRate,
                                   double tolerance, int maxSteps)
    {
        double[] point = start.ToArray();
        for (int stepCount = 0; stepCount <= maxSteps; stepCount++)
        {
            double[] g = gradient(point);
            double length = Math.Sqrt(g.Sum(slope => slope * slope));
            if (length < tolerance)
            {
                return new Result(stepCount, point);
            }
            if (length > DivergenceLimit)
            {
                break;
            }
            for (int i = 0; i < point.Length; i++)
            {
                point[i] -= learningRate * g[i];
            }
        }
        return null;
    }

    static double[] ComputeGradient(Term[] terms, double[] point)
    {
        var (x, y) = (point[0], point[1]);
        var g = new double[2];
        foreach (var (c, i, j) in terms)
        {
            // Wyraz z zerowym wykładnikiem nie zależy od danej zmiennej.
            if (i > 0)
            {
                g[0] += c * i * Math.Pow(x, i - 1) * Math.Pow(y, j);
            }
            if (j > 0)
            {
                g[1] += c * j * Math.Pow(x, i) * Math.Pow(y, j - 1);
            }
        }
        return g;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string[] parts = Console.In.ReadToEnd().Split();
        var tokens = new Queue<string>(parts.Where(part => part != ""));
        int ReadInteger() => int.Parse(tokens.Dequeue());
        double ReadReal() => double.Parse(tokens.Dequeue());

        var terms = new Term[ReadInteger()];
        for (int k = 0; k < terms.Length; k++)
        {
            terms[k] = new Term(ReadReal(), ReadInteger(), ReadInteger());
        }
        double[] start = { ReadReal(), ReadReal() };
        double learningRate = ReadReal();
        double tolerance = ReadReal();
        int maxSteps = ReadInteger();

        var result = GradientDescent(point => ComputeGradient(terms, point),
                                     start, learningRate, tolerance, maxSteps);

        if (result == null)
        {
            Console.WriteLine("BRAK");
            return;
        }
        Console.WriteLine(result.StepCount);
        Console.WriteLine($"{result.Point[0]:F6} {result.Point[1]:F6}");
    }
}

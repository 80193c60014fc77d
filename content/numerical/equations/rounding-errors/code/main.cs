// Sumowanie Kahana: dodaje liczby, odzyskując błędy zaokrągleń.
// Wejście: n, a potem n liczb rzeczywistych.
// Wyjście: zwykła suma, a pod nią suma Kahana.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

static class Program
{
    static double ComputeKahanSum(IEnumerable<double> values)
    {
        double sum = 0.0;
        double compensation = 0.0;
        foreach (double value in values)
        {
            double term = value + compensation;
            double nextSum = sum + term;
            // W nawiasie jest to, o ile suma naprawdę urosła.
            compensation = term - (nextSum - sum);
            sum = nextSum;
        }
        return sum;
    }

    static double ComputeNaiveSum(IEnumerable<double> values)
    {
        return values.Aggregate(0.0, (sum, value) => sum + value);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        var tokens = input.Split().Where(token => token != "");
        double[] values = tokens.Skip(1).Select(double.Parse).ToArray();
        Console.WriteLine($"{ComputeNaiveSum(values):F6}");
        Console.WriteLine($"{ComputeKahanSum(values):F6}");
    }
}

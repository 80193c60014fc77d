// Algorytm Kadane'a: niepusty spójny podciąg o największej sumie.
// Wejście: n (co najmniej 1), a potem n liczb.
// Wyjście: największa suma, a pod nią indeksy końców fragmentu.
using System;
using System.Globalization;
using System.Linq;

readonly record struct Subarray(long Sum, int Left, int Right);

static class Program
{
    // Tablica values nie może być pusta.
    static Subarray FindMaximumSubarray(int[] values)
    {
        var best = new Subarray(values[0], 0, 0);
        // Suma i początek najlepszego fragmentu o końcu w bieżącym elemencie.
        long currentSum = values[0];
        int start = 0;
        for (int i = 1; i < values.Length; i++)
        {
            // Przedłużać opłaca się tylko fragment o dodatniej sumie.
            if (currentSum > 0)
            {
                currentSum += values[i];
            }
            else
            {
                currentSum = values[i];
                start = i;
            }
            if (currentSum > best.Sum)
            {
                best = new Subarray(currentSum, start, i);
            }
        }
        return best;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int[] values = tokens.Skip(1).Take(count).Select(int.Parse).ToArray();

        var (sum, left, right) = FindMaximumSubarray(values);

        Console.WriteLine(sum);
        Console.WriteLine($"{left} {right}");
    }
}

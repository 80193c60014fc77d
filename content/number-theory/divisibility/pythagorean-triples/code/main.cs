// Trójki pitagorejskie: generuje je ze wzorów Euklidesa.
// Wejście: n, największa dozwolona przeciwprostokątna.
// Wyjście: liczba trójek, a pod nią trójki a < b < c, po jednej w wierszu.
using System;
using System.Collections.Generic;

static class Program
{
    static List<(int A, int B, int C)> PythagoreanTriples(int n)
    {
        var triples = new List<(int A, int B, int C)>();
        for (int u = 2; u * u < n; u++)
        {
            for (int v = 1; v < u; v++)
            {
                // Taka para dałaby wielokrotność innej trójki.
                if ((u + v) % 2 == 0 || ComputeGcd(u, v) != 1)
                {
                    continue;
                }
                int oddLeg = u * u - v * v;
                int evenLeg = 2 * u * v;
                int a = Math.Min(oddLeg, evenLeg);
                int b = Math.Max(oddLeg, evenLeg);
                int c = u * u + v * v;
                // Dla c > n ta pętla nie wykona się ani razu.
                for (int k = 1; k <= n / c; k++)
                {
                    triples.Add((k * a, k * b, k * c));
                }
            }
        }
        return triples;
    }

    static int ComputeGcd(int a, int b)
    {
        return b == 0 ? a : ComputeGcd(b, a % b);
    }

    static void Main()
    {
        var triples = PythagoreanTriples(int.Parse(Console.In.ReadToEnd()));
        Console.WriteLine(triples.Count);
        foreach (var (a, b, c) in triples)
        {
            Console.WriteLine($"{a} {b} {c}");
        }
    }
}

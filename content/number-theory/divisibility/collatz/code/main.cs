// Problem Collatza: wyznacza ciąg liczby n i najdłuższy z ciągów liczb 1..n.
// Wejście: dodatnia liczba całkowita n.
// Wyjście: ciąg; liczba jego kroków; początek i liczba kroków najdłuższego.
using System;
using System.Collections.Generic;

static class Program
{
    // Wyrazy przekraczają 2^31 już w ciągu liczby 113383.
    static long ComputeNextTerm(long term)
    {
        return term % 2 == 0 ? term / 2 : 3 * term + 1;
    }

    static List<long> CollatzSequence(long start)
    {
        var terms = new List<long> { start };
        long term = start;
        while (term != 1)
        {
            term = ComputeNextTerm(term);
            terms.Add(term);
        }
        return terms;
    }

    static (int Start, int StepCount) FindLongestSequence(int n)
    {
        var stepCounts = new int[n + 1];
        int bestStart = 1;
        for (int start = 2; start <= n; start++)
        {
            long term = start;
            int stepCount = 0;
            while (term >= start)
            {
                term = ComputeNextTerm(term);
                stepCount++;
            }
            // Wyniki liczb mniejszych od start są już w tablicy.
            stepCounts[start] = stepCount + stepCounts[term];
            if (stepCounts[start] > stepCounts[bestStart])
            {
                bestStart = start;
            }
        }
        return (bestStart, stepCounts[bestStart]);
    }

    static void Main()
    {
        int n = int.Parse(Console.In.ReadToEnd());
        List<long> terms = CollatzSequence(n);
        Console.WriteLine(string.Join(" ", terms));
        Console.WriteLine(terms.Count - 1);
        var longest = FindLongestSequence(n);
        Console.WriteLine($"{longest.Start} {longest.StepCount}");
    }
}

// Najdłuższy wspólny podciąg dwóch napisów (przerwy są dozwolone).
// Wejście: dwa wiersze, a i b.
// Wyjście: długość podciągu, a pod nią sam podciąg.
using System;

static class Program
{
    static string FindLcs(string a, string b)
    {
        var lengths = ComputeLengths(a, b);
        int i = a.Length;
        int j = b.Length;
        var characters = new char[lengths[i, j]];
        while (i > 0 && j > 0)
        {
            if (a[i - 1] == b[j - 1])
            {
                // Wartość pola mówi, który z kolei jest to znak podciągu.
                characters[lengths[i, j] - 1] = a[i - 1];
                i--;
                j--;
            }
            else if (lengths[i - 1, j] >= lengths[i, j - 1])
            {
                i--;
            }
            else
            {
                j--;
            }
        }
        return new string(characters);
    }

    // Pole [i, j] to wynik dla prefiksów o długościach i oraz j.
    static int[,] ComputeLengths(string a, string b)
    {
        var lengths = new int[a.Length + 1, b.Length + 1];
        for (int i = 1; i <= a.Length; i++)
        {
            for (int j = 1; j <= b.Length; j++)
            {
                if (a[i - 1] == b[j - 1])
                {
                    lengths[i, j] = lengths[i - 1, j - 1] + 1;
                }
                else
                {
                    lengths[i, j] =
                        Math.Max(lengths[i - 1, j], lengths[i, j - 1]);
                }
            }
        }
        return lengths;
    }

    static void Main()
    {
        string a = Console.ReadLine() ?? "";
        string b = Console.ReadLine() ?? "";
        string subsequence = FindLcs(a, b);
        Console.WriteLine(subsequence.Length);
        Console.WriteLine(subsequence);
    }
}

// Algorytm Needlemana-Wunscha: najlepsze globalne dopasowanie sekwencji.
// Wejście: punkty za zgodność, niezgodność i przerwę, potem wiersze a i b.
// Wyjście: ocena, a pod nią dwa wiersze dopasowania.
using System;
using System.Collections.Generic;
using System.Linq;

readonly record struct Scoring(int Match, int Mismatch, int Gap);

readonly record struct Alignment(int Score, string Top, string Bottom);

static class Program
{
    static int ScorePair(Scoring scoring, char x, char y)
    {
        return x == y ? scoring.Match : scoring.Mismatch;
    }

    // Pole [i, j] to najwyższa ocena dla prefiksów o długościach i oraz j.
    static int[,] ComputeScores(string a, string b, Scoring scoring)
    {
        var scores = new int[a.Length + 1, b.Length + 1];
        for (int j = 0; j <= b.Length; j++)
        {
            scores[0, j] = j * scoring.Gap;
        }
        for (int i = 1; i <= a.Length; i++)
        {
            scores[i, 0] = i * scoring.Gap;
            for (int j = 1; j <= b.Length; j++)
            {
                int pairScore = ScorePair(scoring, a[i - 1], b[j - 1]);
                int diagonal = scores[i - 1, j - 1] + pairScore;
                int up = scores[i - 1, j] + scoring.Gap;
                int left = scores[i, j - 1] + scoring.Gap;
                scores[i, j] = Math.Max(diagonal, Math.Max(up, left));
            }
        }
        return scores;
    }

    static Alignment AlignNeedlemanWunsch(string a, string b, Scoring scoring)
    {
        var scores = ComputeScores(a, b, scoring);
        int i = a.Length;
        int j = b.Length;

        bool IsDiagonal()
        {
            int pairScore = ScorePair(scoring, a[i - 1], b[j - 1]);
            return scores[i, j] == scores[i - 1, j - 1] + pairScore;
        }

        // Kolumny powstają od końca, więc odkładamy je na stosy.
        var top = new Stack<char>();
        var bottom = new Stack<char>();
        while (i > 0 || j > 0)
        {
            if (i > 0 && j > 0 && IsDiagonal())
            {
                top.Push(a[--i]);
                bottom.Push(b[--j]);
            }
            else if (i > 0 && scores[i, j] == scores[i - 1, j] + scoring.Gap)
            {
                top.Push(a[--i]);
                bottom.Push('-');
            }
            else
            {
                top.Push('-');
                bottom.Push(b[--j]);
            }
        }
        int score = scores[a.Length, b.Length];
        return new Alignment(score, string.Concat(top), string.Concat(bottom));
    }

    static void Main()
    {
        string[] parts = (Console.ReadLine() ?? "").Split();
        var tokens = parts.Where(part => part != "");
        int[] points = tokens.Select(int.Parse).ToArray();
        var scoring = new Scoring(points[0], points[1], points[2]);
        string a = Console.ReadLine() ?? "";
        string b = Console.ReadLine() ?? "";

        Alignment alignment = AlignNeedlemanWunsch(a, b, scoring);

        Console.WriteLine(alignment.Score);
        Console.WriteLine(alignment.Top);
        Console.WriteLine(alignment.Bottom);
    }
}

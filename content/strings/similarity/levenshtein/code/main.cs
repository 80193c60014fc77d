// Odległość Levenshteina: najmniej operacji zmieniających napis a w napis b.
// Wejście: dwa wiersze, a i b.
// Wyjście: odległość, a pod nią decyzje: = zostaw, Z zamień, U usuń, W wstaw.
using System;
using System.Collections.Generic;

readonly record struct Solution(int Distance, string Script);

static class Program
{
    const char Keep = '=';
    const char Replace = 'Z';
    const char Delete = 'U';
    const char Insert = 'W';

    static Solution ComputeLevenshtein(string a, string b)
    {
        var previous = new int[b.Length + 1];
        var current = new int[b.Length + 1];
        // moves[i, j] to ostatnia decyzja dla prefiksów o długościach i oraz j.
        var moves = new char[a.Length + 1, b.Length + 1];
        for (int j = 0; j <= b.Length; j++)
        {
            previous[j] = j;
            moves[0, j] = Insert;
        }
        for (int i = 1; i <= a.Length; i++)
        {
            current[0] = i;
            moves[i, 0] = Delete;
            for (int j = 1; j <= b.Length; j++)
            {
                bool isEqual = a[i - 1] == b[j - 1];
                int cost = previous[j - 1] + (isEqual ? 0 : 1);
                char move = isEqual ? Keep : Replace;
                if (previous[j] + 1 < cost)
                {
                    (cost, move) = (previous[j] + 1, Delete);
                }
                if (current[j - 1] + 1 < cost)
                {
                    (cost, move) = (current[j - 1] + 1, Insert);
                }
                current[j] = cost;
                moves[i, j] = move;
            }
            (previous, current) = (current, previous);
        }
        string script = TraceScript(moves, a.Length, b.Length);
        return new Solution(previous[b.Length], script);
    }

    static string TraceScript(char[,] moves, int i, int j)
    {
        // Stos odwraca kolejność decyzji odczytywanych od końca.
        var script = new Stack<char>();
        while (i > 0 || j > 0)
        {
            char move = moves[i, j];
            script.Push(move);
            if (move != Insert)
            {
                i--;
            }
            if (move != Delete)
            {
                j--;
            }
        }
        return string.Concat(script);
    }

    static void Main()
    {
        string a = Console.ReadLine() ?? "";
        string b = Console.ReadLine() ?? "";
        var (distance, script) = ComputeLevenshtein(a, b);
        Console.WriteLine(distance);
        Console.WriteLine(script);
    }
}

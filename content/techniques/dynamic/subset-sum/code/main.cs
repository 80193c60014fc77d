// Suma podzbioru: wybiera elementy, które dają dokładnie sumę S.
// Wejście: n i S, a potem n nieujemnych liczb całkowitych.
// Wyjście: TAK, a pod nim indeksy wybranych elementów, albo NIE.
#nullable enable
using System;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    // Zwraca rosnące indeksy elementów albo null, gdy podzbioru nie ma.
    static List<int>? SolveSubsetSum(int[] values, int target)
    {
        var reachable = new bool[target + 1];
        // Indeks elementu, który jako pierwszy pozwolił osiągnąć daną sumę.
        var reachedBy = new int[target + 1];
        reachable[0] = true;
        for (int i = 0; i < values.Length; i++)
        {
            // Od największej sumy, żeby nie dodać tego elementu dwa razy.
            for (int s = target; s >= values[i]; s--)
            {
                if (reachable[s - values[i]] && !reachable[s])
                {
                    reachable[s] = true;
                    reachedBy[s] = i;
                }
            }
        }
        if (!reachable[target])
        {
            return null;
        }

        var indexes = new List<int>();
        for (int s = target; s > 0; s -= values[reachedBy[s]])
        {
            indexes.Add(reachedBy[s]);
        }
        indexes.Reverse();
        return indexes;
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int target = int.Parse(tokens[1]);
        int[] values = tokens.Skip(2).Take(count).Select(int.Parse).ToArray();

        var indexes = SolveSubsetSum(values, target);

        if (indexes is null)
        {
            Console.WriteLine("NIE");
            return;
        }
        Console.WriteLine("TAK");
        Console.WriteLine(string.Join(" ", indexes));
    }
}

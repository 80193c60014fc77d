// Generowanie podzbiorów: za pomocą masek bitowych i rekurencyjnie.
// Wejście: n, a potem n liczb.
// Wyjście: podzbiory z pierwszej metody, pusty wiersz i podzbiory z drugiej.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

static class Program
{
    // Maska typu int wystarcza dla najwyżej 30 elementów.
    static void GenerateSubsets(int[] values, Action<int[]> visit)
    {
        for (int mask = 0; mask < (1 << values.Length); mask++)
        {
            // Bit o wadze 2^i mówi, czy bierzemy element o indeksie i.
            visit(values.Where((_, i) => (mask & (1 << i)) != 0).ToArray());
        }
    }

    static void GenerateSubsetsRecursive(int[] values, Action<int[]> visit)
    {
        var subset = new List<int>();

        void ExtendSubset(int index)
        {
            if (index == values.Length)
            {
                // Przekazujemy kopię, bo dalsze wywołania zmienią listę.
                visit(subset.ToArray());
                return;
            }
            ExtendSubset(index + 1);
            subset.Add(values[index]);
            ExtendSubset(index + 1);
            subset.RemoveAt(subset.Count - 1);
        }

        ExtendSubset(0);
    }

    static void PrintSubset(int[] subset)
    {
        Console.WriteLine("{" + string.Join(", ", subset) + "}");
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int n = int.Parse(tokens[0]);
        int[] values = tokens.Skip(1).Take(n).Select(int.Parse).ToArray();
        GenerateSubsets(values, PrintSubset);
        Console.WriteLine();
        GenerateSubsetsRecursive(values, PrintSubset);
    }
}

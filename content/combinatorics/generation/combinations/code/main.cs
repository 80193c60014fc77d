// Generowanie kombinacji: wybiera k liczb spośród 1, ..., n na każdy sposób.
// Wejście: nieujemne liczby n i k.
// Wyjście: kombinacje w porządku leksykograficznym, a na końcu ich liczba.
using System;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    // Zamienia kombinację na następną. Dla ostatniej zwraca fałsz.
    static bool AdvanceCombination(int[] combination, int n)
    {
        int k = combination.Length;
        // Element musi zostawić miejsce dla k - 1 - i większych od siebie.
        int i = k - 1;
        while (i >= 0 && combination[i] == n - k + 1 + i)
        {
            i--;
        }
        if (i < 0)
        {
            return false;
        }
        combination[i]++;
        for (int j = i + 1; j < k; j++)
        {
            combination[j] = combination[j - 1] + 1;
        }
        return true;
    }

    static IEnumerable<int[]> GenerateCombinations(int n, int k)
    {
        if (k > n)
        {
            yield break;
        }
        int[] combination = Enumerable.Range(1, k).ToArray();
        do
        {
            // Zwracamy kopię, bo następny krok zmieni tablicę.
            yield return combination.ToArray();
        } while (AdvanceCombination(combination, n));
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int n = int.Parse(tokens[0]);
        int k = int.Parse(tokens[1]);
        long combinationCount = 0;
        foreach (int[] combination in GenerateCombinations(n, k))
        {
            Console.WriteLine(string.Join(" ", combination));
            combinationCount++;
        }
        Console.WriteLine(combinationCount);
    }
}

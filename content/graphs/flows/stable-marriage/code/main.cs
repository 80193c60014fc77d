// Algorytm Gale'a-Shapleya: stabilne skojarzenie najlepsze dla studentów.
// Wejście: n, potem n rankingów studentów i n rankingów firm.
// Wyjście: firmy przydzielone kolejnym studentom.
using System;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    const int None = -1;

    static int[] GaleShapley(int[][] studentPreferences,
                             int[][] companyPreferences)
    {
        int n = studentPreferences.Length;
        // Pozycje w rankingach pozwalają porównać kandydatów w stałym czasie.
        int[][] ranks = Array.ConvertAll(companyPreferences, InvertPermutation);
        var nextChoices = new int[n];
        int[] studentOfCompany = Enumerable.Repeat(None, n).ToArray();
        for (int student = 0; student < n; student++)
        {
            int proposer = student;
            while (proposer != None)
            {
                int choice = nextChoices[proposer]++;
                int company = studentPreferences[proposer][choice];
                int current = studentOfCompany[company];
                int[] rank = ranks[company];
                if (current == None || rank[proposer] < rank[current])
                {
                    studentOfCompany[company] = proposer;
                    // Dalej szuka wyparty kandydat, jeśli taki był.
                    proposer = current;
                }
            }
        }
        return InvertPermutation(studentOfCompany);
    }

    static int[] InvertPermutation(int[] permutation)
    {
        var inverse = new int[permutation.Length];
        for (int i = 0; i < permutation.Length; i++)
        {
            inverse[permutation[i]] = i;
        }
        return inverse;
    }

    static int[][] ReadPreferences(Queue<string> tokens, int n)
    {
        var preferences = new List<int[]>();
        for (int i = 0; i < n; i++)
        {
            var ranking = new int[n];
            for (int j = 0; j < n; j++)
            {
                ranking[j] = int.Parse(tokens.Dequeue());
            }
            preferences.Add(ranking);
        }
        return preferences.ToArray();
    }

    static void Main()
    {
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int n = int.Parse(tokens.Dequeue());
        int[][] studentPreferences = ReadPreferences(tokens, n);
        int[][] companyPreferences = ReadPreferences(tokens, n);

        int[] companies = GaleShapley(studentPreferences, companyPreferences);

        Console.WriteLine(string.Join(" ", companies));
    }
}

// Problem Józefa Flawiusza: rozstrzyga wyliczankę do k w kręgu n osób.
// Wejście: dodatnie liczby n i k.
// Wyjście: numer zwycięzcy, a pod nim kolejność opuszczania kręgu.
using System;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    static int FindJosephusSurvivor(int n, int k)
    {
        int index = 0;
        // Mniejszy krąg zaczyna się k miejsc za początkiem większego.
        for (int size = 2; size <= n; size++)
        {
            index = (index + k) % size;
        }
        return index + 1;
    }

    static IEnumerable<int> FindJosephusOrder(int n, int k)
    {
        List<int> circle = Enumerable.Range(1, n).ToList();
        int index = 0;
        while (circle.Count > 0)
        {
            // Osoba zaczynająca też się liczy, stąd przesunięcie o k - 1.
            index = (index + k - 1) % circle.Count;
            yield return circle[index];
            circle.RemoveAt(index);
        }
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int n = int.Parse(tokens[0]);
        int k = int.Parse(tokens[1]);
        Console.WriteLine(FindJosephusSurvivor(n, k));
        Console.WriteLine(string.Join(" ", FindJosephusOrder(n, k)));
    }
}

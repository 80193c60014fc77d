// Problem komiwojażera: dokładny algorytm Helda-Karpa.
// Wejście: n, a potem macierz odległości n na n.
// Wyjście: długość najkrótszej trasy, a pod nią kolejne miasta od 0 do 0.
using System;
using System.Collections.Generic;
using System.Linq;

record Tour(long Cost, int[] Cities);

static class Program
{
    static Tour HeldKarp(int[,] weights)
    {
        int n = weights.GetLength(0);
        int maskCount = 1 << (n - 1);
        // costs[u, mask]: najkrótszy przejazd z u przez miasta z maski do 0.
        var costs = new long[n, maskCount];
        var successors = new int[n, maskCount];

        void ChooseSuccessor(int u, int mask)
        {
            costs[u, mask] = long.MaxValue;
            for (int v = 1; v < n; v++)
            {
                int bit = GetCityBit(v);
                if ((mask & bit) == 0)
                {
                    continue;
                }
                long cost = weights[u, v] + costs[v, mask ^ bit];
                if (cost < costs[u, mask])
                {
                    costs[u, mask] = cost;
                    successors[u, mask] = v;
                }
            }
        }

        for (int u = 0; u < n; u++)
        {
            costs[u, 0] = weights[u, 0];
        }
        // Maska bez jednego miasta jest mniejsza, a więc już policzona.
        for (int mask = 1; mask < maskCount; mask++)
        {
            for (int u = 0; u < n; u++)
            {
                if ((mask & GetCityBit(u)) == 0)
                {
                    ChooseSuccessor(u, mask);
                }
            }
        }

        // Pierwszy i ostatni element trasy pozostają zerami.
        var cities = new int[n + 1];
        int remaining = maskCount - 1;
        for (int i = 1; i < n; i++)
        {
            cities[i] = successors[cities[i - 1], remaining];
            remaining ^= GetCityBit(cities[i]);
        }
        return new Tour(costs[0, maskCount - 1], cities);
    }

    // Miasto 0 nie należy do żadnego zbioru, więc nie potrzebuje bitu.
    static int GetCityBit(int city) => city == 0 ? 0 : 1 << (city - 1);

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int n = numbers.Dequeue();
        var weights = new int[n, n];
        for (int u = 0; u < n; u++)
        {
            for (int v = 0; v < n; v++)
            {
                weights[u, v] = numbers.Dequeue();
            }
        }

        Tour tour = HeldKarp(weights);

        Console.WriteLine(tour.Cost);
        Console.WriteLine(string.Join(" ", tour.Cities));
    }
}

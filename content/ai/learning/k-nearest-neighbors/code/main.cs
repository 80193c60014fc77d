// Metoda k najbliższych sąsiadów: klasyfikacja przez głosowanie.
// Wejście: n, d, k, q, potem n przykładów (d cech, etykieta) i q zapytań.
// Wyjście: etykieta dla każdego zapytania.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

record Sample(int[] Features, int Label);

static class Program
{
    static long ComputeSquaredDistance(int[] a, int[] b)
    {
        long sum = 0;
        for (int j = 0; j < a.Length; j++)
        {
            long difference = (long)a[j] - b[j];
            sum += difference * difference;
        }
        return sum;
    }

    static int ClassifyByNeighbors(Sample[] samples, int k, int[] query)
    {
        // OrderBy jest stabilne: równe odległości zachowują kolejność z danych.
        var ranking = samples.OrderBy(
            sample => ComputeSquaredDistance(sample.Features, query));
        // Take tuż po OrderBy sortuje częściowo, co bywa kwadratowe.
        var neighbors = ranking.ToArray().Take(k);
        var votes = neighbors.GroupBy(sample => sample.Label).ToList();
        int mostVotes = votes.Max(voters => voters.Count());
        // Grupy stoją w kolejności swoich najbliższych przedstawicieli.
        return votes.First(voters => voters.Count() == mostVotes).Key;
    }

    static int[] ReadFeatures(Queue<int> numbers, int dimension)
    {
        var features = new int[dimension];
        for (int j = 0; j < dimension; j++)
        {
            features[j] = numbers.Dequeue();
        }
        return features;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        var samples = new Sample[numbers.Dequeue()];
        int dimension = numbers.Dequeue();
        int k = numbers.Dequeue();
        int queryCount = numbers.Dequeue();
        for (int i = 0; i < samples.Length; i++)
        {
            int[] features = ReadFeatures(numbers, dimension);
            samples[i] = new Sample(features, numbers.Dequeue());
        }

        for (int i = 0; i < queryCount; i++)
        {
            int[] query = ReadFeatures(numbers, dimension);
            Console.WriteLine(ClassifyByNeighbors(samples, k, query));
        }
    }
}

// Perceptron: uczy się wag rozdzielających przykłady dwóch klas.
// Wejście: n, d, limit epok, potem n przykładów (d cech, etykieta 1 lub -1).
// Wyjście: TAK lub NIE (czy była epoka bez błędu), a pod spodem d + 1 wag.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

record Sample(int[] Features, int Label);

class Perceptron
{
    public long Bias { get; private set; }
    public long[] Weights { get; }

    public Perceptron(int dimension)
    {
        Weights = new long[dimension];
    }

    // Wynik dodatni oznacza klasę 1.
    public long ComputeScore(int[] features)
    {
        return Bias + Weights.Zip(features, (w, x) => w * x).Sum();
    }

    // Zwraca prawdę, jeśli któraś epoka minęła bez błędu.
    public bool Train(List<Sample> samples, int epochLimit)
    {
        for (int epoch = 0; epoch < epochLimit; epoch++)
        {
            bool hasMistake = false;
            foreach (Sample sample in samples)
            {
                // Zero też jest błędem, inaczej zerowe wagi by się nie ruszyły.
                if (sample.Label * ComputeScore(sample.Features) <= 0)
                {
                    UpdateWeights(sample);
                    hasMistake = true;
                }
            }
            if (!hasMistake)
            {
                return true;
            }
        }
        return false;
    }

    void UpdateWeights(Sample sample)
    {
        // Wyraz wolny to waga cechy stale równej 1.
        Bias += sample.Label;
        for (int j = 0; j < Weights.Length; j++)
        {
            Weights[j] += sample.Label * sample.Features[j];
        }
    }
}

static class Program
{
    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        int[] numbers = tokens.Select(int.Parse).ToArray();
        int dimension = numbers[1];
        int epochLimit = numbers[2];
        var samples = new List<Sample>(numbers[0]);
        foreach (int[] row in numbers.Skip(3).Chunk(dimension + 1))
        {
            samples.Add(new Sample(row.Take(dimension).ToArray(), row.Last()));
        }

        var perceptron = new Perceptron(dimension);
        bool hasConverged = perceptron.Train(samples, epochLimit);

        Console.WriteLine(hasConverged ? "TAK" : "NIE");
        var weights = perceptron.Weights.Prepend(perceptron.Bias);
        Console.WriteLine(string.Join(" ", weights));
    }
}

// Naiwny klasyfikator Bayesa: rozpoznaje klasę tekstu po częstości słów.
// Wejście: n, c, q, n par (klasa, tekst) i q tekstów (liczba słów, słowa).
// Wyjście: dla każdego z q tekstów klasa i prawdopodobieństwa wszystkich klas.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

class NaiveBayes
{
    readonly int[] textCounts;
    readonly int[] wordTotals;
    // Dla każdego słowa liczby jego wystąpień w kolejnych klasach.
    readonly Dictionary<string, int[]> wordCounts = new();

    public NaiveBayes(int classCount)
    {
        textCounts = new int[classCount];
        wordTotals = new int[classCount];
    }

    public void AddText(string[] words, int label)
    {
        textCounts[label]++;
        wordTotals[label] += words.Length;
        foreach (string word in words)
        {
            if (!wordCounts.ContainsKey(word))
            {
                wordCounts[word] = new int[textCounts.Length];
            }
            wordCounts[word][label]++;
        }
    }

    public double[] ComputeProbabilities(string[] words)
    {
        var labels = Enumerable.Range(0, textCounts.Length);
        var scores = labels.Select(k => ComputeLogScore(words, k)).ToList();
        // Po odjęciu maksimum największa potęga to 1, więc suma nie jest zerem.
        double bestScore = scores.Max();
        var weights = scores.ConvertAll(score => Math.Exp(score - bestScore));
        double total = weights.Sum();
        return weights.Select(weight => weight / total).ToArray();
    }

    double ComputeLogScore(string[] words, int label)
    {
        double denominator = wordTotals[label] + wordCounts.Count;
        // Dzielenie przez n pomijamy, bo jest wspólne dla wszystkich klas.
        double score = Math.Log(textCounts[label]);
        foreach (string word in words)
        {
            if (wordCounts.TryGetValue(word, out var counts))
            {
                score += Math.Log((counts[label] + 1) / denominator);
            }
        }
        return score;
    }
}

static class Program
{
    static string[] ReadText(Queue<string> tokens)
    {
        var words = new string[int.Parse(tokens.Dequeue())];
        for (int i = 0; i < words.Length; i++)
        {
            words[i] = tokens.Dequeue();
        }
        return words;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string[] parts = Console.In.ReadToEnd().Split();
        var tokens = new Queue<string>(parts.Where(part => part != ""));
        int count = int.Parse(tokens.Dequeue());
        int classCount = int.Parse(tokens.Dequeue());
        int queryCount = int.Parse(tokens.Dequeue());
        var model = new NaiveBayes(classCount);
        for (int i = 0; i < count; i++)
        {
            int label = int.Parse(tokens.Dequeue());
            model.AddText(ReadText(tokens), label);
        }

        for (int i = 0; i < queryCount; i++)
        {
            var probabilities = model.ComputeProbabilities(ReadText(tokens));
            int bestLabel = Array.IndexOf(probabilities, probabilities.Max());
            var texts = probabilities.Select(value => value.ToString("F4"));
            Console.WriteLine(bestLabel + " " + string.Join(" ", texts));
        }
    }
}

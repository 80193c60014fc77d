// Drzewo decyzyjne ID3: dzieli przykłady według przyrostu informacji.
// Wejście: n, d, q, liczby wartości cech, n przykładów z etykietą i q zapytań.
// Wyjście: drzewo w zapisie nawiasowym, a pod nim etykiety dla zapytań.
using System;
using System.Collections.Generic;
using System.Linq;

record Sample(int[] Features, int Label);

// Liść nie ma dzieci ani cechy.
record Node(int Label, int Feature, Node[] Children);

static class Program
{
    const double Epsilon = 1e-9;

    static double ComputeEntropy(List<Sample> samples)
    {
        double entropy = 0;
        foreach (var members in samples.GroupBy(sample => sample.Label))
        {
            double share = (double)members.Count() / samples.Count;
            entropy -= share * Math.Log2(share);
        }
        return entropy;
    }

    // Największy przyrost daje cecha o najmniejszej entropii warunkowej.
    static int ChooseFeature(List<Sample> samples, List<int> unused)
    {
        int bestFeature = -1;
        double bestEntropy = double.PositiveInfinity;
        foreach (int feature in unused)
        {
            double entropy = 0;
            foreach (var part in samples.GroupBy(s => s.Features[feature]))
            {
                double weight = (double)part.Count() / samples.Count;
                entropy += weight * ComputeEntropy(part.ToList());
            }
            // Dzięki tolerancji o remisie nie rozstrzygają błędy zaokrągleń.
            if (entropy < bestEntropy - Epsilon)
            {
                bestFeature = feature;
                bestEntropy = entropy;
            }
        }
        return bestFeature;
    }

    static Node BuildDecisionTree(List<Sample> samples, int[] valueCounts,
                                  List<int> unused)
    {
        var classes = samples.ToLookup(sample => sample.Label);
        int largestSize = classes.Max(members => members.Count());
        var largest = classes.Where(members => members.Count() == largestSize);
        int majority = largest.Min(members => members.Key);
        var leaf = new Node(majority, -1, []);
        if (classes.Count == 1 || unused.Count == 0)
        {
            return leaf;
        }

        int feature = ChooseFeature(samples, unused);
        List<int> remaining = unused.FindAll(other => other != feature);
        var children = Enumerable.Repeat(leaf, valueCounts[feature]).ToArray();
        foreach (var part in samples.GroupBy(s => s.Features[feature]))
        {
            children[part.Key] =
                BuildDecisionTree(part.ToList(), valueCounts, remaining);
        }
        return new Node(majority, feature, children);
    }

    static int PredictLabel(Node node, int[] features)
    {
        while (node.Children.Length > 0)
        {
            node = node.Children[features[node.Feature]];
        }
        return node.Label;
    }

    static string FormatTree(Node node)
    {
        if (node.Children.Length == 0)
        {
            return node.Label.ToString();
        }
        string subtrees = string.Join(" ", node.Children.Select(FormatTree));
        return $"x{node.Feature}({subtrees})";
    }

    static int[] ReadIntegers(Queue<int> numbers, int length)
    {
        var values = new int[length];
        for (int i = 0; i < length; i++)
        {
            values[i] = numbers.Dequeue();
        }
        return values;
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int count = numbers.Dequeue();
        int dimension = numbers.Dequeue();
        int queryCount = numbers.Dequeue();
        int[] valueCounts = ReadIntegers(numbers, dimension);
        var samples = new List<Sample>(count);
        for (int i = 0; i < count; i++)
        {
            int[] features = ReadIntegers(numbers, dimension);
            samples.Add(new Sample(features, numbers.Dequeue()));
        }

        List<int> unused = Enumerable.Range(0, dimension).ToList();
        Node root = BuildDecisionTree(samples, valueCounts, unused);

        Console.WriteLine(FormatTree(root));
        for (int i = 0; i < queryCount; i++)
        {
            int[] query = ReadIntegers(numbers, dimension);
            Console.WriteLine(PredictLabel(root, query));
        }
    }
}

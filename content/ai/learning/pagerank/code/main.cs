// PageRank: wyznacza rangi stron metodą potęgową.
// Wejście: n, m, współczynnik tłumienia d < 1, a potem m linków u v.
// Wyjście: rangi kolejnych stron w jednym wierszu.
using System;
using System.Globalization;
using System.Linq;

readonly record struct Link(int Source, int Target);

static class Program
{
    const double Tolerance = 1e-10;

    static double[] PageRank(int n, Link[] links, double damping)
    {
        var outDegrees = new int[n];
        foreach (Link link in links)
        {
            outDegrees[link.Source]++;
        }
        double[] ranks = Enumerable.Repeat(1.0 / n, n).ToArray();
        // Zmiana maleje geometrycznie, więc dla d < 1 pętla się skończy.
        double change;
        do
        {
            // Strony bez linków dzielą swoją rangę między wszystkie strony.
            var danglingRank = ranks.Where((_, u) => outDegrees[u] == 0).Sum();
            var nextRanks = new double[n];
            Array.Fill(nextRanks, (1 - damping + damping * danglingRank) / n);
            foreach (var (u, v) in links)
            {
                nextRanks[v] += damping * ranks[u] / outDegrees[u];
            }
            change = nextRanks.Zip(ranks, (s, r) => Math.Abs(s - r)).Sum();
            ranks = nextRanks;
        } while (change >= Tolerance);
        return ranks;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int n = int.Parse(tokens[0]);
        double damping = double.Parse(tokens[2]);
        var pairs = tokens.Skip(3).Select(int.Parse).Chunk(2);
        var links = pairs.Select(pair => new Link(pair[0], pair[1])).ToArray();

        double[] ranks = PageRank(n, links, damping);

        Console.WriteLine(string.Join(" ", ranks.Select(rank => $"{rank:F6}")));
    }
}

// Algorytm k-średnich: dzieli punkty na k skupień wokół ich średnich.
// Wejście: n, d, k, potem n punktów i k środków początkowych, po d liczb.
// Wyjście: koszt, numery skupień kolejnych punktów i końcowe środki.
using System;
using System.Globalization;
using System.Linq;

record Clustering(double Cost, int[] Assignment, double[][] Centers);

static class Program
{
    static double ComputeSquaredDistance(double[] a, double[] b)
    {
        return a.Zip(b, (x, y) => (x - y) * (x - y)).Sum();
    }

    // Przy remisie wybiera środek o mniejszym numerze.
    static int FindNearestCenter(double[] point, double[][] centers)
    {
        double[] distances = Array.ConvertAll(
            centers, center => ComputeSquaredDistance(point, center));
        return Array.IndexOf(distances, distances.Min());
    }

    static double[] ComputeMean(double[][] members)
    {
        var mean = new double[members[0].Length];
        for (int axis = 0; axis < mean.Length; axis++)
        {
            mean[axis] = members.Average(point => point[axis]);
        }
        return mean;
    }

    static void MoveCenters(double[][] points, int[] assignment,
                            double[][] centers)
    {
        for (int j = 0; j < centers.Length; j++)
        {
            var members = points.Where((_, i) => assignment[i] == j).ToArray();
            // Puste skupienie nie ma średniej, więc jego środek zostaje.
            if (members.Length > 0)
            {
                centers[j] = ComputeMean(members);
            }
        }
    }

    static Clustering RunKMeans(double[][] points, double[][] initialCenters)
    {
        double[][] centers = initialCenters.ToArray();
        int[] assignment = [];
        while (true)
        {
            int[] nearest = Array.ConvertAll(
                points, point => FindNearestCenter(point, centers));
            if (nearest.SequenceEqual(assignment))
            {
                break;
            }
            assignment = nearest;
            MoveCenters(points, assignment, centers);
        }
        double cost = 0;
        for (int i = 0; i < points.Length; i++)
        {
            cost += ComputeSquaredDistance(points[i], centers[assignment[i]]);
        }
        return new Clustering(cost, assignment, centers);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int dimension = int.Parse(tokens[1]);
        var numbers = tokens.Skip(3).Select(double.Parse);
        double[][] rows = numbers.Chunk(dimension).ToArray();
        double[][] points = rows.Take(count).ToArray();
        double[][] centers = rows.Skip(count).ToArray();

        Clustering clustering = RunKMeans(points, centers);

        Console.WriteLine($"{clustering.Cost:F4}");
        Console.WriteLine(string.Join(" ", clustering.Assignment));
        foreach (double[] center in clustering.Centers)
        {
            var coordinates = center.Select(value => value.ToString("F4"));
            Console.WriteLine(string.Join(" ", coordinates));
        }
    }
}

// Wyszukiwanie binarne po wyniku: dobiera ładowność promu.
// Wejście: n i limit kursów k, a potem masy n kolejnych pojazdów.
// Wyjście: najmniejsza ładowność, przy której wystarcza k kursów.
using System;
using System.Linq;

static class Program
{
    // Zwraca najmniejszą liczbę z [left, right], która spełnia warunek.
    // Warunek musi być monotoniczny i prawdziwy dla right.
    static long BinarySearchOnAnswer(long left, long right,
                                     Predicate<long> isFeasible)
    {
        while (left < right)
        {
            long middle = left + (right - left) / 2;
            if (isFeasible(middle))
            {
                right = middle;
            }
            else
            {
                left = middle + 1;
            }
        }
        return left;
    }

    // Zakłada, że żadna masa nie przekracza capacity.
    static int CountTrips(long[] weights, long capacity)
    {
        int tripCount = 1;
        long load = 0;
        foreach (long weight in weights)
        {
            if (load + weight > capacity)
            {
                tripCount++;
                load = 0;
            }
            load += weight;
        }
        return tripCount;
    }

    static long FindMinCapacity(long[] weights, int tripLimit)
    {
        bool FitsTripLimit(long capacity)
        {
            return CountTrips(weights, capacity) <= tripLimit;
        }

        long maxWeight = weights.DefaultIfEmpty(0).Max();
        return BinarySearchOnAnswer(maxWeight, weights.Sum(), FitsTripLimit);
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int tripLimit = int.Parse(tokens[1]);
        var weights = tokens.Skip(2).Take(count).Select(long.Parse).ToArray();

        Console.WriteLine(FindMinCapacity(weights, tripLimit));
    }
}

// Algorytm Mo: liczba różnych wartości w każdym z podanych przedziałów.
// Wejście: n i q, potem n liczb oraz q par l r.
// Wyjście: dla każdej pary liczba różnych wartości w przedziale [l, r).
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

readonly record struct Query(int Start, int Stop);

// Zawartość okna: numery wartości od 0 do size - 1.
sealed class DistinctCounter
{
    readonly int[] counts;

    public DistinctCounter(int size)
    {
        counts = new int[size];
    }

    public int DistinctCount { get; private set; }

    public void AddValue(int value)
    {
        if (++counts[value] == 1)
        {
            DistinctCount++;
        }
    }

    public void RemoveValue(int value)
    {
        if (--counts[value] == 0)
        {
            DistinctCount--;
        }
    }
}

static class Program
{
    static int[] RunMoAlgorithm(int[] values, Query[] queries)
    {
        int[] ids = CompressValues(values);
        var counter = new DistinctCounter(ids.Length);
        var answers = new int[queries.Length];
        int left = 0;
        int right = 0;
        foreach (int index in OrderQueries(queries, ids.Length))
        {
            var (start, stop) = queries[index];
            // Najpierw poszerzamy okno, żeby liczniki nie spadły poniżej zera.
            while (left > start)
            {
                counter.AddValue(ids[--left]);
            }
            while (right < stop)
            {
                counter.AddValue(ids[right++]);
            }
            while (left < start)
            {
                counter.RemoveValue(ids[left++]);
            }
            while (right > stop)
            {
                counter.RemoveValue(ids[--right]);
            }
            answers[index] = counter.DistinctCount;
        }
        return answers;
    }

    // Zwraca numery zapytań w kolejności ich obsługi.
    static IEnumerable<int> OrderQueries(Query[] queries, int n)
    {
        int q = queries.Length;
        int blockSize = Math.Max(1, (int)(n / Math.Sqrt(Math.Max(1, q))));
        return Enumerable.Range(0, q)
            .OrderBy(i => queries[i].Start / blockSize)
            .ThenBy(i => queries[i].Stop);
    }

    // Zastępuje wartości numerami, które mogą być indeksami liczników.
    static int[] CompressValues(int[] values)
    {
        var idByValue = new Dictionary<int, int>();
        foreach (int value in values)
        {
            idByValue.TryAdd(value, idByValue.Count);
        }
        return Array.ConvertAll(values, value => idByValue[value]);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int n = numbers.Dequeue();
        int q = numbers.Dequeue();
        var values = new int[n];
        for (int i = 0; i < n; i++)
        {
            values[i] = numbers.Dequeue();
        }
        var queries = new Query[q];
        for (int i = 0; i < q; i++)
        {
            queries[i] = new Query(numbers.Dequeue(), numbers.Dequeue());
        }

        Console.WriteLine(string.Join("\n", RunMoAlgorithm(values, queries)));
    }
}

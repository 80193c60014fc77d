// Kolejka monotoniczna: maksimum każdego okna złożonego z k kolejnych liczb.
// Wejście: n i k, a potem n liczb całkowitych.
// Wyjście: maksima kolejnych okien w jednym wierszu.
using System;
using System.Collections.Generic;
using System.Linq;

class MonotonicQueue
{
    // Wartości kandydatów maleją, a okno to numery od left do right - 1.
    readonly LinkedList<(long Position, long Value)> candidates = new();
    long left;
    long right;

    public void AddValue(long value)
    {
        // Starszy element, który nie jest większy, nie będzie już potrzebny.
        while (candidates.Last != null && candidates.Last.Value.Value <= value)
        {
            candidates.RemoveLast();
        }
        candidates.AddLast((right, value));
        right++;
    }

    public void RemoveOldest()
    {
        // Najstarszy element okna mógł zostać wyparty już wcześniej.
        if (GetFront().Position == left)
        {
            candidates.RemoveFirst();
        }
        left++;
    }

    public long GetMaximum() => GetFront().Value;

    (long Position, long Value) GetFront()
    {
        if (candidates.First == null)
        {
            throw new InvalidOperationException("queue is empty");
        }
        return candidates.First.Value;
    }
}

static class Program
{
    static List<long> FindWindowMaxima(long[] values, int k)
    {
        var queue = new MonotonicQueue();
        var maxima = new List<long>();
        for (int i = 0; i < values.Length; i++)
        {
            if (i >= k)
            {
                queue.RemoveOldest();
            }
            queue.AddValue(values[i]);
            if (i >= k - 1)
            {
                maxima.Add(queue.GetMaximum());
            }
        }
        return maxima;
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        int k = int.Parse(tokens.ElementAt(1));
        long[] values = tokens.Skip(2).Select(long.Parse).ToArray();
        Console.WriteLine(string.Join(" ", FindWindowMaxima(values, k)));
    }
}

// Scalanie k ciągów niemalejących za pomocą kopca.
// Wejście: k, a potem dla każdego ciągu jego długość i elementy.
// Wyjście: scalony ciąg w jednym wierszu.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

static class Program
{
    static List<int> KWayMerge(int[][] sequences)
    {
        // Elementem jest indeks czoła, a priorytetem para (wartość, numer
        // ciągu), więc remis wygrywa wcześniejszy ciąg.
        var heap = new PriorityQueue<int, (int Value, int Source)>();

        void EnqueueHead(int source, int index)
        {
            if (index < sequences[source].Length)
            {
                heap.Enqueue(index, (sequences[source][index], source));
            }
        }

        for (int source = 0; source < sequences.Length; source++)
        {
            EnqueueHead(source, 0);
        }
        var merged = new List<int>();
        while (heap.TryDequeue(out int index, out var head))
        {
            merged.Add(head.Value);
            // Następca pochodzi z tego samego ciągu co usunięte minimum.
            EnqueueHead(head.Source, index + 1);
        }
        return merged;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int sequenceCount = numbers.Dequeue();
        var sequences = new List<int[]>();
        for (int source = 0; source < sequenceCount; source++)
        {
            var sequence = new int[numbers.Dequeue()];
            for (int i = 0; i < sequence.Length; i++)
            {
                sequence[i] = numbers.Dequeue();
            }
            sequences.Add(sequence);
        }
        Console.WriteLine(string.Join(" ", KWayMerge(sequences.ToArray())));
    }
}

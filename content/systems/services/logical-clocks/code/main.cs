// Zegary Lamporta i wektorowe: nadają znaczniki zdarzeniom n procesów.
// Wejście: n, m, q, potem m zdarzeń (proces, numer wysłania lub -1) i q par.
// Wyjście: znaczniki zdarzeń, a dla pary x y: TAK, gdy x poprzedza y, lub NIE.
using System;
using System.Collections.Generic;
using System.Linq;

class LamportClock
{
    int time;

    // Zwraca znacznik, który przy wysyłaniu dołączamy do wiadomości.
    public int RecordEvent() => ++time;

    public int ReceiveMessage(int timestamp)
    {
        time = Math.Max(time, timestamp);
        return RecordEvent();
    }
}

class VectorClock
{
    readonly int process;
    // Licznik i mówi, ile zdarzeń procesu i należy do naszej przeszłości.
    readonly int[] counters;

    public VectorClock(int process, int processCount)
    {
        this.process = process;
        counters = new int[processCount];
    }

    public int[] RecordEvent()
    {
        counters[process]++;
        // Kopia chroni znacznik przed dalszymi zmianami zegara.
        return counters.ToArray();
    }

    public int[] ReceiveMessage(int[] timestamp)
    {
        for (int i = 0; i < counters.Length; i++)
        {
            counters[i] = Math.Max(counters[i], timestamp[i]);
        }
        return RecordEvent();
    }

    public static bool HappenedBefore(int[] first, int[] second)
    {
        if (first.SequenceEqual(second))
        {
            return false;
        }
        return first.Zip(second).All(pair => pair.First <= pair.Second);
    }
}

static class Program
{
    const int NoSource = -1;

    static int[] ReadNumbers()
    {
        string[] tokens = (Console.ReadLine() ?? "").Trim().Split();
        return Array.ConvertAll(tokens, int.Parse);
    }

    static (int, int) ReadPair()
    {
        int[] numbers = ReadNumbers();
        return (numbers[0], numbers[1]);
    }

    // Wczytuje zdarzenia, wypisuje ich znaczniki i zwraca same wektory.
    static int[][] ReplayEvents(int processCount, int eventCount)
    {
        var lamportClocks = new LamportClock[processCount];
        var vectorClocks = new VectorClock[processCount];
        for (int p = 0; p < processCount; p++)
        {
            lamportClocks[p] = new LamportClock();
            vectorClocks[p] = new VectorClock(p, processCount);
        }
        var times = new List<int>();
        var vectors = new List<int[]>();
        for (int i = 0; i < eventCount; i++)
        {
            (int p, int source) = ReadPair();
            if (source == NoSource)
            {
                times.Add(lamportClocks[p].RecordEvent());
                vectors.Add(vectorClocks[p].RecordEvent());
            }
            else
            {
                times.Add(lamportClocks[p].ReceiveMessage(times[source]));
                vectors.Add(vectorClocks[p].ReceiveMessage(vectors[source]));
            }
            Console.WriteLine(string.Join(" ", vectors[i].Prepend(times[i])));
        }
        return vectors.ToArray();
    }

    static void Main()
    {
        int[] header = ReadNumbers();
        int[][] vectors = ReplayEvents(header[0], header[1]);
        int queryCount = header[2];
        for (int i = 0; i < queryCount; i++)
        {
            (int x, int y) = ReadPair();
            bool isBefore = VectorClock.HappenedBefore(vectors[x], vectors[y]);
            Console.WriteLine(isBefore ? "TAK" : "NIE");
        }
    }
}

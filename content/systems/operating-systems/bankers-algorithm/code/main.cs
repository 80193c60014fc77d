// Algorytm bankiera: spełnia żądanie, jeśli stan pozostanie bezpieczny.
// Wejście: n, m, q, wolne zasoby, n wierszy (przydział, maksimum), q żądań.
// Wyjście: ciąg bezpieczny lub BRAK, potem decyzje TAK, NIE, BRAK lub LIMIT.
#nullable enable
using System;
using System.Collections.Generic;
using System.Linq;

enum Decision
{
    Granted,
    Unsafe,
    Unavailable,
    OverLimit
}

record Process(int[] Allocation, int[] Need);

class Banker
{
    readonly int[] available;
    readonly Process[] processes;

    public Banker(int[] available, Process[] processes)
    {
        this.available = available;
        this.processes = processes;
    }

    // Zwraca null w stanie niebezpiecznym.
    public List<int>? FindSafeSequence()
    {
        int[] work = available.ToArray();
        List<int> pending = Enumerable.Range(0, processes.Length).ToList();
        var sequence = new List<int>();
        bool IsRunnable(int id) => IsWithin(processes[id].Need, work);

        while (pending.Count > 0)
        {
            int id = pending.FirstOrDefault(IsRunnable, -1);
            if (id == -1)
            {
                return null;
            }
            // Zasobów w work nie ubywa, więc wyboru nie trzeba cofać.
            for (int j = 0; j < work.Length; j++)
            {
                work[j] += processes[id].Allocation[j];
            }
            pending.Remove(id);
            sequence.Add(id);
        }
        return sequence;
    }

    public Decision RequestResources(int id, int[] amounts)
    {
        Process process = processes[id];
        if (!IsWithin(amounts, process.Need))
        {
            return Decision.OverLimit;
        }
        if (!IsWithin(amounts, available))
        {
            return Decision.Unavailable;
        }
        MoveResources(process, amounts, 1);
        if (FindSafeSequence() == null)
        {
            MoveResources(process, amounts, -1);
            return Decision.Unsafe;
        }
        return Decision.Granted;
    }

    // Znak 1 przydziela zasoby, a -1 cofa przydział.
    void MoveResources(Process process, int[] amounts, int sign)
    {
        for (int j = 0; j < amounts.Length; j++)
        {
            available[j] -= sign * amounts[j];
            process.Need[j] -= sign * amounts[j];
            process.Allocation[j] += sign * amounts[j];
        }
    }

    static bool IsWithin(int[] amounts, int[] limits)
    {
        return amounts.Zip(limits).All(pair => pair.First <= pair.Second);
    }
}

static class Program
{
    static int[] ReadNumbers()
    {
        string line = Console.ReadLine() ?? "";
        var tokens = line.Split(' ', StringSplitOptions.RemoveEmptyEntries);
        return Array.ConvertAll(tokens, int.Parse);
    }

    static Process ReadProcess(int m)
    {
        int[] row = ReadNumbers();
        int[] allocation = row.Take(m).ToArray();
        var need = allocation.Select((amount, j) => row[m + j] - amount);
        return new Process(allocation, need.ToArray());
    }

    static void Main()
    {
        string[] labels = { "TAK", "NIE", "BRAK", "LIMIT" };
        int[] header = ReadNumbers();
        var (n, m, requestCount) = (header[0], header[1], header[2]);
        int[] available = ReadNumbers();
        var processes = new Process[n];
        for (int i = 0; i < n; i++)
        {
            processes[i] = ReadProcess(m);
        }
        var banker = new Banker(available, processes);
        var sequence = banker.FindSafeSequence();
        string line = sequence == null ? "BRAK" : string.Join(" ", sequence);
        Console.WriteLine(line);
        for (int i = 0; i < requestCount; i++)
        {
            int[] row = ReadNumbers();
            int[] amounts = row.Skip(1).ToArray();
            Decision decision = banker.RequestResources(row[0], amounts);
            Console.WriteLine(labels[(int)decision]);
        }
    }
}

// Przydział procesora: symulacja FCFS, SJF, SRTF i Round Robin.
// Wejście: n i kwant, potem n par (zgłoszenie, praca) w kolejności zgłoszeń.
// Wyjście: dla każdej strategii wiersz z czasami oczekiwania procesów.
using System;
using System.Collections.Generic;
using System.Linq;

enum Policy
{
    Fcfs,
    Sjf,
    Srtf,
    RoundRobin
}

record Process(long Arrival, long Burst);

static class Program
{
    // Zwraca czasy oczekiwania procesów podanych w kolejności zgłoszeń.
    static long[] ScheduleProcesses(Process[] processes, Policy policy,
                                    long quantum)
    {
        int n = processes.Length;
        long[] remaining = processes.Select(process => process.Burst).ToArray();
        var waitingTimes = new long[n];
        var ready = new List<int>();
        int next = 0;
        long time = 0;

        void AdmitArrivals()
        {
            while (next < n && processes[next].Arrival <= time)
            {
                ready.Add(next++);
            }
        }

        while (ready.Count > 0 || next < n)
        {
            if (ready.Count == 0)
            {
                time = processes[next].Arrival;
                AdmitArrivals();
            }
            int current = ready[0];
            if (policy == Policy.Sjf || policy == Policy.Srtf)
            {
                // Remis wygrywa mniejszy numer, czyli wcześniejsze zgłoszenie.
                current = ready.MinBy(id => (remaining[id], id));
            }
            ready.Remove(current);

            long duration = remaining[current];
            if (policy == Policy.RoundRobin)
            {
                duration = Math.Min(duration, quantum);
            }
            else if (policy == Policy.Srtf && next < n)
            {
                duration = Math.Min(duration, processes[next].Arrival - time);
            }
            time += duration;
            remaining[current] -= duration;

            // Nowe procesy stają w kolejce przed wywłaszczonym.
            AdmitArrivals();
            if (remaining[current] > 0)
            {
                ready.Add(current);
            }
            else
            {
                var (arrival, burst) = processes[current];
                waitingTimes[current] = time - arrival - burst;
            }
        }
        return waitingTimes;
    }

    static void Main()
    {
        char[] separators = { ' ', '\t', '\r', '\n' };
        string[] tokens = Console.In.ReadToEnd().Split(
            separators, StringSplitOptions.RemoveEmptyEntries);
        var numbers = new Queue<long>(tokens.Select(long.Parse));
        var processes = new Process[numbers.Dequeue()];
        long quantum = numbers.Dequeue();
        for (int i = 0; i < processes.Length; i++)
        {
            processes[i] = new Process(numbers.Dequeue(), numbers.Dequeue());
        }
        foreach (Policy policy in Enum.GetValues<Policy>())
        {
            long[] waitingTimes = ScheduleProcesses(processes, policy, quantum);
            Console.WriteLine(string.Join(" ", waitingTimes));
        }
    }
}

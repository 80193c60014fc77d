// Szeregowanie jednodniowych zadań z terminami: plan o największym zysku.
// Wejście: n, a potem n par „termin zysk” (liczby dodatnie).
// Wyjście: łączny zysk, a pod nim numery zadań w kolejności wykonywania.
using System;
using System.Linq;

readonly record struct Job(int Id, int Deadline, long Profit);

static class Program
{
    // Zwraca ostatni wolny dzień nie późniejszy niż day albo wartownika 0.
    static int FindFreeDay(int[] parents, int day)
    {
        while (parents[day] != day)
        {
            // Skracamy ścieżkę, żeby następne szukanie trwało krócej.
            parents[day] = parents[parents[day]];
            day = parents[day];
        }
        return day;
    }

    // Zwraca wybrane zadania w kolejności wykonywania.
    static Job[] ScheduleJobs(Job[] jobs)
    {
        int n = jobs.Length;
        var slots = new Job[n + 1];
        int[] parents = Enumerable.Range(0, n + 1).ToArray();
        foreach (Job job in jobs.OrderByDescending(job => job.Profit))
        {
            // Na n zadań wystarczy n dni, więc dalsze terminy obcinamy.
            int day = FindFreeDay(parents, Math.Min(job.Deadline, n));
            if (day > 0)
            {
                slots[day] = job;
                parents[day] = day - 1;
            }
        }
        return slots.Where((_, day) => parents[day] != day).ToArray();
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int[] numbers = Array.ConvertAll(tokens, int.Parse);
        var jobs = new Job[numbers[0]];
        for (int i = 0; i < jobs.Length; i++)
        {
            jobs[i] = new Job(i, numbers[2 * i + 1], numbers[2 * i + 2]);
        }

        Job[] schedule = ScheduleJobs(jobs);

        Console.WriteLine(schedule.Sum(job => job.Profit));
        Console.WriteLine(string.Join(" ", schedule.Select(job => job.Id)));
    }
}

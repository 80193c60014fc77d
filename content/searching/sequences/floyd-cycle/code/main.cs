// Algorytm żółwia i zająca: cykl w ciągu x, f(x), f(f(x)), ...
// Wejście: pierwszy wyraz oraz c i m ze wzoru f(x) = (x * x + c) mod m.
// Wyjście: długość ogona i długość cyklu.
using System;
using System.Linq;

readonly record struct Cycle(long TailLength, long CycleLength);

static class Program
{
    static Cycle FindCycle(Func<long, long> f, long start)
    {
        long tortoise = f(start);
        long hare = f(f(start));
        while (tortoise != hare)
        {
            tortoise = f(tortoise);
            hare = f(f(hare));
        }

        // Zając wyprzedza start o pełne okrążenia, więc w równym tempie
        // obaj dotrą do początku cyklu jednocześnie.
        tortoise = start;
        long tailLength = 0;
        while (tortoise != hare)
        {
            tortoise = f(tortoise);
            hare = f(hare);
            tailLength++;
        }

        // Żółw stoi, a zając mierzy jedno okrążenie.
        hare = f(tortoise);
        long cycleLength = 1;
        while (tortoise != hare)
        {
            hare = f(hare);
            cycleLength++;
        }
        return new Cycle(tailLength, cycleLength);
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        long start = long.Parse(tokens[0]);
        long increment = long.Parse(tokens[1]);
        long modulus = long.Parse(tokens[2]);

        Cycle cycle = FindCycle(x => (x * x + increment) % modulus, start);

        Console.WriteLine($"{cycle.TailLength} {cycle.CycleLength}");
    }
}

// Programowanie dynamiczne na maskach bitowych: najtańszy przydział zadań.
// Wejście: n (najwyżej 20), a potem koszty n zadań dla każdej z n osób.
// Wyjście: najmniejszy łączny koszt, a pod nim zadania kolejnych osób.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;
using System.Numerics;

record Assignment(long Cost, int[] Tasks);

static class Program
{
    static Assignment AssignTasks(int[,] costs)
    {
        int n = costs.GetLength(0);
        int fullMask = (1 << n) - 1;
        var bestCosts = new long[fullMask + 1];
        var lastTasks = new int[fullMask + 1];
        for (int mask = 1; mask <= fullMask; mask++)
        {
            // Zadania z maski dostało tyle pierwszych osób, ile ma ona jedynek.
            int person = BitOperations.PopCount((uint)mask) - 1;
            bestCosts[mask] = long.MaxValue;
            for (int task = 0; task < n; task++)
            {
                int bit = 1 << task;
                if ((mask & bit) == 0)
                {
                    continue;
                }
                long cost = bestCosts[mask ^ bit] + costs[person, task];
                if (cost < bestCosts[mask])
                {
                    bestCosts[mask] = cost;
                    lastTasks[mask] = task;
                }
            }
        }

        // Cofamy zapamiętane wybory, od ostatniej osoby do pierwszej.
        var tasks = new int[n];
        int remaining = fullMask;
        for (int person = n - 1; person >= 0; person--)
        {
            tasks[person] = lastTasks[remaining];
            remaining ^= 1 << tasks[person];
        }
        return new Assignment(bestCosts[fullMask], tasks);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int n = int.Parse(tokens.Dequeue());
        var costs = new int[n, n];
        for (int person = 0; person < n; person++)
        {
            for (int task = 0; task < n; task++)
            {
                costs[person, task] = int.Parse(tokens.Dequeue());
            }
        }

        var (cost, tasks) = AssignTasks(costs);

        Console.WriteLine(cost);
        Console.WriteLine(string.Join(" ", tasks));
    }
}

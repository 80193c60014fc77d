// Algorytm Myersa: najkrótsza lista różnic między dwiema wersjami pliku.
// Wejście: n i m, a potem n wierszy starej wersji i m wierszy nowej.
// Wyjście: liczba zmian i wiersze: - usunięty, + wstawiony, = wspólny.
using System;
using System.Collections.Generic;
using System.Linq;

readonly record struct DiffLine(char Sign, string Text);

static class Program
{
    // Czy najdalsza ścieżka z r usunięciami opuszcza ten front w dół?
    static bool IsInsertion(int[] previous, int r)
    {
        return r == 0 || (r < previous.Length && previous[r - 1] < previous[r]);
    }

    // Zwraca x tuż po ostatniej zmianie, przed zjazdem po skosach.
    static int GetEntryX(int[] previous, int r)
    {
        return IsInsertion(previous, r) ? previous[r] : previous[r - 1] + 1;
    }

    // Zwraca fronty wszystkich rund poza ostatnią, która sięga celu.
    static List<int[]> FindFronts(string[] a, string[] b)
    {
        var fronts = new List<int[]>();
        while (true)
        {
            int d = fronts.Count;
            // front[r] to największe x po d zmianach, w tym r usunięciach.
            var front = new int[d + 1];
            for (int r = 0; r <= d; r++)
            {
                int x = d == 0 ? 0 : GetEntryX(fronts[d - 1], r);
                int y = x - (2 * r - d);
                while (x < a.Length && y < b.Length && a[x] == b[y])
                {
                    x++;
                    y++;
                }
                if (x >= a.Length && y >= b.Length)
                {
                    return fronts;
                }
                front[r] = x;
            }
            fronts.Add(front);
        }
    }

    static List<DiffLine> ComputeMyersDiff(string[] a, string[] b)
    {
        var fronts = FindFronts(a, b);
        var diff = new List<DiffLine>();
        int x = a.Length;
        int y = b.Length;
        for (int d = fronts.Count; d > 0; d--)
        {
            int r = (x - y + d) / 2;
            int entryX = GetEntryX(fronts[d - 1], r);
            while (x > entryX)
            {
                diff.Add(new DiffLine('=', a[--x]));
                y--;
            }
            if (IsInsertion(fronts[d - 1], r))
            {
                diff.Add(new DiffLine('+', b[--y]));
            }
            else
            {
                diff.Add(new DiffLine('-', a[--x]));
            }
        }
        // Został wspólny początek plików, pokonany w rundzie zerowej.
        while (x > 0)
        {
            diff.Add(new DiffLine('=', a[--x]));
        }
        diff.Reverse();
        return diff;
    }

    static string[] ReadLines(int count)
    {
        var lines = new string[count];
        for (int i = 0; i < count; i++)
        {
            lines[i] = Console.ReadLine() ?? "";
        }
        return lines;
    }

    static void Main()
    {
        string[] parts = (Console.ReadLine() ?? "").Split();
        string[] sizes = parts.Where(part => part != "").ToArray();
        string[] a = ReadLines(int.Parse(sizes[0]));
        string[] b = ReadLines(int.Parse(sizes[1]));

        var diff = ComputeMyersDiff(a, b);

        Console.WriteLine(diff.Count(line => line.Sign != '='));
        foreach (DiffLine line in diff)
        {
            Console.WriteLine($"{line.Sign} {line.Text}");
        }
    }
}

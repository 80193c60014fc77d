// Timsort: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

record Run(int Start, int Length);

static class Program
{
    const int MinMerge = 64;
    const int MinGallop = 7;

    public static void Timsort(int[] values)
    {
        int minRun = values.Length;
        while (minRun >= MinMerge)
        {
            minRun = (minRun + 1) / 2;
        }
        var runs = new List<Run>();
        int start = 0;
        while (start < values.Length)
        {
            Run run = BuildRun(values, start, minRun);
            runs.Add(run);
            start += run.Length;
            BalanceStack(values, runs);
        }
        while (runs.Count > 1)
        {
            MergeRuns(values, runs, runs.Count - 2);
        }
    }

    static Run BuildRun(int[] values, int start, int minRun)
    {
        int end = start + 1;
        if (end < values.Length && values[end] < values[start])
        {
            // Tylko serię ściśle malejącą da się odwrócić stabilnie.
            while (end < values.Length && values[end] < values[end - 1])
            {
                end++;
            }
            Array.Reverse(values, start, end - start);
        }
        else
        {
            while (end < values.Length && values[end] >= values[end - 1])
            {
                end++;
            }
        }
        // Zbyt krótką serię wydłużamy przez wstawianie binarne.
        for (; end < values.Length && end - start < minRun; end++)
        {
            int key = values[end];
            int index = FindBoundary(values, start, end, value => value <= key);
            Array.Copy(values, index, values, index + 1, end - index);
            values[index] = key;
        }
        return new Run(start, end - start);
    }

    static void BalanceStack(int[] values, List<Run> runs)
    {
        while (runs.Count > 1)
        {
            int top = runs.Count - 1;
            if (IsTooShort(runs, top - 2) || IsTooShort(runs, top - 3))
            {
                // Środkową serię scalamy z krótszą sąsiadką.
                bool isLeftShorter = runs[top - 2].Length < runs[top].Length;
                MergeRuns(values, runs, isLeftShorter ? top - 2 : top - 1);
            }
            else if (runs[top - 1].Length <= runs[top].Length)
            {
                MergeRuns(values, runs, top - 1);
            }
            else
            {
                break;
            }
        }
    }

    // Seria ma być dłuższa niż dwie następne razem.
    static bool IsTooShort(List<Run> runs, int i)
    {
        return i >= 0 &&
               runs[i].Length <= runs[i + 1].Length + runs[i + 2].Length;
    }

    static void MergeRuns(int[] values, List<Run> runs, int index)
    {
        Run left = runs[index];
        Run right = runs[index + 1];
        int end = right.Start + right.Length;
        MergeRanges(values, left.Start, right.Start, end);
        runs[index] = new Run(left.Start, left.Length + right.Length);
        runs.RemoveAt(index + 1);
    }

    static void MergeRanges(int[] values, int start, int middle, int end)
    {
        int[] buffer = values.AsSpan(start, middle - start).ToArray();
        int i = 0;
        int j = middle;
        int k = start;
        int leftWins = 0;
        int rightWins = 0;
        while (i < buffer.Length && j < end)
        {
            if (buffer[i] <= values[j])
            {
                leftWins++;
                rightWins = 0;
                int stop = i + 1;
                if (leftWins >= MinGallop)
                {
                    stop = FindBlockEnd(buffer, stop, buffer.Length,
                                        value => value <= values[j]);
                }
                while (i < stop)
                {
                    values[k++] = buffer[i++];
                }
            }
            else
            {
                rightWins++;
                leftWins = 0;
                int stop = j + 1;
                if (rightWins >= MinGallop)
                {
                    stop = FindBlockEnd(values, stop, end,
                                        value => value < buffer[i]);
                }
                while (j < stop)
                {
                    values[k++] = values[j++];
                }
            }
        }
        Array.Copy(buffer, i, values, k, buffer.Length - i);
    }

    // Galop: coraz dłuższe skoki zawężają zakres wyszukiwania binarnego.
    static int FindBlockEnd(int[] values, int low, int high,
                            Predicate<int> precedesKey)
    {
        for (int step = 1; step <= high - low; step *= 2)
        {
            int probe = low + step - 1;
            if (!precedesKey(values[probe]))
            {
                high = probe;
                break;
            }
            low = probe + 1;
        }
        return FindBoundary(values, low, high, precedesKey);
    }

    // Zwraca indeks za ostatnim elementem spełniającym precedesKey.
    static int FindBoundary(int[] values, int low, int high,
                            Predicate<int> precedesKey)
    {
        while (low < high)
        {
            int middle = low + (high - low) / 2;
            if (precedesKey(values[middle]))
            {
                low = middle + 1;
            }
            else
            {
                high = middle;
            }
        }
        return low;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int[] values = tokens.Skip(1).Take(count).Select(int.Parse).ToArray();

        Timsort(values);

        Console.WriteLine(string.Join(" ", values));
    }
}

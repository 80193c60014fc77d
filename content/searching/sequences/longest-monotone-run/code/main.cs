// Najdłuższy spójny podciąg niemalejący (przy remisie pierwszy).
// Wejście: n, a potem n liczb.
// Wyjście: długość podciągu, a pod nią jego elementy.
using System;
using System.Globalization;
using System.Linq;

readonly record struct Run(int Start, int Length);

static class Program
{
    static Run FindLongestRun(int[] values)
    {
        var best = new Run(0, 0);
        int start = 0;
        for (int i = 0; i < values.Length; i++)
        {
            // Element mniejszy od poprzednika otwiera nową serię.
            if (i > 0 && values[i] < values[i - 1])
            {
                start = i;
            }
            // Mierzymy w każdym kroku, bo ostatniej serii nie kończy spadek.
            int length = i - start + 1;
            if (length > best.Length)
            {
                best = new Run(start, length);
            }
        }
        return best;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int[] values = tokens.Skip(1).Take(count).Select(int.Parse).ToArray();

        var (start, length) = FindLongestRun(values);

        Console.WriteLine(length);
        Console.WriteLine(string.Join(" ", values.Skip(start).Take(length)));
    }
}

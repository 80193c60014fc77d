// Najdłuższy podciąg ściśle rosnący w czasie O(n log n).
// Wejście: n, a potem n liczb.
// Wyjście: długość podciągu, a pod nią jego elementy.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    const int None = -1;

    static int[] FindLongestIncreasing(int[] values)
    {
        // tails[k] to najmniejsza końcówka podciągu rosnącego długości k + 1.
        var tails = new int[values.Length];
        var tailIndexes = new int[values.Length];
        var previous = new int[values.Length];
        int length = 0;
        for (int i = 0; i < values.Length; i++)
        {
            int position = Array.BinarySearch(tails, 0, length, values[i]);
            // Wynik ujemny to negacja bitowa indeksu pierwszej większej liczby.
            int k = position >= 0 ? position : ~position;
            previous[i] = k > 0 ? tailIndexes[k - 1] : None;
            tails[k] = values[i];
            tailIndexes[k] = i;
            length = Math.Max(length, k + 1);
        }

        // Końcówki nie muszą tworzyć podciągu, więc idziemy po poprzednikach.
        var subsequence = new int[length];
        int index = length > 0 ? tailIndexes[length - 1] : None;
        for (int k = length - 1; k >= 0; k--)
        {
            subsequence[k] = values[index];
            index = previous[index];
        }
        return subsequence;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int[] values = tokens.Skip(1).Take(count).Select(int.Parse).ToArray();

        int[] subsequence = FindLongestIncreasing(values);

        Console.WriteLine(subsequence.Length);
        Console.WriteLine(string.Join(" ", subsequence));
    }
}

// Metoda gąsienicy: najdłuższy fragment o sumie nie większej niż limit.
// Wejście: n i limit, a potem n liczb nieujemnych.
// Wyjście: długość tego fragmentu.
using System;
using System.Linq;

static class Program
{
    // Elementy i limit muszą być nieujemne.
    static int FindLongestWindow(int[] values, long limit)
    {
        int bestLength = 0;
        long windowSum = 0;
        int left = 0;
        for (int right = 0; right < values.Length; right++)
        {
            windowSum += values[right];
            // Pusty fragment ma sumę 0, więc left nie przekroczy right + 1.
            while (windowSum > limit)
            {
                windowSum -= values[left];
                left++;
            }
            bestLength = Math.Max(bestLength, right - left + 1);
        }
        return bestLength;
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        long limit = long.Parse(tokens[1]);
        int[] values = tokens.Skip(2).Take(count).Select(int.Parse).ToArray();

        Console.WriteLine(FindLongestWindow(values, limit));
    }
}

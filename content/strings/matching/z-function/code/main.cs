// Funkcja Z: długość wspólnego prefiksu napisu i każdego jego sufiksu.
// Wejście: wiersz małych liter, być może pusty.
// Wyjście: tablica Z w jednym wierszu; Z[0] to długość napisu.
using System;

static class Program
{
    static int[] ComputeZFunction(string text)
    {
        int n = text.Length;
        if (n == 0)
        {
            return Array.Empty<int>();
        }
        var z = new int[n];
        z[0] = n;
        // Okno [left, right) to kopia prefiksu, która sięga najdalej w prawo.
        int left = 0;
        int right = 0;
        for (int i = 1; i < n; i++)
        {
            // Wcześniejszemu wynikowi wolno ufać tylko do brzegu okna.
            int length = i < right ? Math.Min(z[i - left], right - i) : 0;
            while (i + length < n && text[length] == text[i + length])
            {
                length++;
            }
            z[i] = length;
            if (i + length > right)
            {
                (left, right) = (i, i + length);
            }
        }
        return z;
    }

    static void Main()
    {
        string text = Console.ReadLine() ?? "";
        Console.WriteLine(string.Join(" ", ComputeZFunction(text)));
    }
}

// Algorytm Manachera: wszystkie palindromy w tekście w czasie liniowym.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: najdłuższy palindrom, a pod nim liczba wystąpień palindromów.
using System;
using System.Linq;

static class Program
{
    // Zwraca długości najdłuższych palindromów dla 2n + 1 środków.
    static int[] ComputeManacherRadii(string text)
    {
        string t = "#" + string.Concat(text.Select(symbol => symbol + "#"));
        var radii = new int[t.Length];
        // Środek i ostatni indeks palindromu, który sięga najdalej w prawo.
        int center = 0;
        int boundary = 0;
        for (int i = 0; i < t.Length; i++)
        {
            int k = 0;
            if (i < boundary)
            {
                // Odbiciu można ufać tylko do granicy.
                k = Math.Min(radii[2 * center - i], boundary - i);
            }
            int maxRadius = Math.Min(i, t.Length - 1 - i);
            while (k < maxRadius && t[i - k - 1] == t[i + k + 1])
            {
                k++;
            }
            radii[i] = k;
            if (i + k > boundary)
            {
                center = i;
                boundary = i + k;
            }
        }
        return radii;
    }

    static string FindLongestPalindrome(string text, int[] radii)
    {
        int length = radii.Max();
        int center = Array.IndexOf(radii, length);
        return text.Substring((center - length) / 2, length);
    }

    static long CountPalindromes(int[] radii)
    {
        return radii.Sum(radius => (radius + 1L) / 2);
    }

    static void Main()
    {
        string text = Console.ReadLine() ?? "";
        int[] radii = ComputeManacherRadii(text);
        Console.WriteLine(FindLongestPalindrome(text, radii));
        Console.WriteLine(CountPalindromes(radii));
    }
}

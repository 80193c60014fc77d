// Najdłuższe wspólne podsłowo, czyli spójny fragment obu napisów.
// Wejście: dwa wiersze, a i b.
// Wyjście: długość podsłowa, a pod nią samo podsłowo.
using System;

static class Program
{
    static string FindLongestCommonSubstring(string a, string b)
    {
        // Pole j: długość wspólnego sufiksu prefiksów o długościach i oraz j.
        var suffixLengths = new int[b.Length + 1];
        int bestLength = 0;
        int bestEnd = 0;
        for (int i = 1; i <= a.Length; i++)
        {
            // Malejąco, bo pole j - 1 musi pochodzić z poprzedniego wiersza.
            for (int j = b.Length; j > 0; j--)
            {
                bool isEqual = a[i - 1] == b[j - 1];
                suffixLengths[j] = isEqual ? suffixLengths[j - 1] + 1 : 0;
                if (suffixLengths[j] > bestLength)
                {
                    (bestLength, bestEnd) = (suffixLengths[j], i);
                }
            }
        }
        return a.Substring(bestEnd - bestLength, bestLength);
    }

    static void Main()
    {
        string a = Console.ReadLine() ?? "";
        string b = Console.ReadLine() ?? "";
        string substring = FindLongestCommonSubstring(a, b);
        Console.WriteLine(substring.Length);
        Console.WriteLine(substring);
    }
}

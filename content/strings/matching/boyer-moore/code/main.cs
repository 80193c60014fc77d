// Algorytm Boyera-Moore'a z regułami złego znaku, dobrego sufiksu i Galila.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
using System;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    static int[] ComputeZFunction(char[] text)
    {
        var z = new int[text.Length];
        z[0] = text.Length;
        int left = 0;
        int right = 0;
        for (int i = 1; i < text.Length; i++)
        {
            z[i] = i < right ? Math.Min(z[i - left], right - i) : 0;
            while (i + z[i] < text.Length && text[z[i]] == text[i + z[i]])
            {
                z[i]++;
            }
            if (i + z[i] > right)
            {
                (left, right) = (i, i + z[i]);
            }
        }
        return z;
    }

    // Element k to skok po dopasowaniu k ostatnich znaków wzorca.
    static int[] ComputeSuffixShifts(string pattern)
    {
        int m = pattern.Length;
        int[] z = ComputeZFunction(pattern.Reverse().ToArray());
        var shifts = new int[m + 1];
        shifts[0] = m;
        // Skoki, po których pod dobrym sufiksem zostaje początek wzorca.
        for (int k = 1; k <= m; k++)
        {
            bool isBorder = k < m && z[m - k] == k;
            shifts[k] = isBorder ? m - k : shifts[k - 1];
        }
        // Skoki do pełnej kopii sufiksu; krótsze nadpisują dłuższe.
        for (int shift = m - 1; shift > 0; shift--)
        {
            shifts[z[shift]] = shift;
        }
        return shifts;
    }

    static List<int> SearchBoyerMoore(string text, string pattern)
    {
        int m = pattern.Length;
        var lastIndex = new Dictionary<char, int>();
        for (int j = 0; j < m; j++)
        {
            lastIndex[pattern[j]] = j;
        }
        int[] suffixShifts = ComputeSuffixShifts(pattern);
        int period = suffixShifts[m];

        var positions = new List<int>();
        int start = 0;
        int knownLength = 0;
        while (start + m <= text.Length)
        {
            int j = m - 1;
            while (j >= knownLength && pattern[j] == text[start + j])
            {
                j--;
            }
            if (j < knownLength)
            {
                positions.Add(start);
                start += period;
                // Po skoku o okres początek wzorca pasuje bez sprawdzania.
                knownLength = m - period;
            }
            else
            {
                char symbol = text[start + j];
                int symbolShift = j - lastIndex.GetValueOrDefault(symbol, -1);
                start += Math.Max(symbolShift, suffixShifts[m - 1 - j]);
                knownLength = 0;
            }
        }
        return positions;
    }

    static void Main()
    {
        string text = Console.ReadLine() ?? "";
        string pattern = Console.ReadLine() ?? "";

        List<int> positions = SearchBoyerMoore(text, pattern);

        Console.WriteLine(positions.Count);
        Console.WriteLine(string.Join(" ", positions));
    }
}

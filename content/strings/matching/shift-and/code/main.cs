// Algorytm Shift-And: wystąpienia wzorca, w którym ? to dowolny znak.
// Wejście: wiersz z tekstem i wiersz z wzorcem (od 1 do 64 znaków ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
using System;
using System.Collections.Generic;

static class Program
{
    const char Wildcard = '?';

    // Bit j maski mówi, czy dany znak może stać na pozycji j wzorca.
    static ulong[] BuildMasks(string pattern)
    {
        ulong wildcardMask = 0;
        for (int j = 0; j < pattern.Length; j++)
        {
            if (pattern[j] == Wildcard)
            {
                wildcardMask |= 1UL << j;
            }
        }
        var masks = new ulong[char.MaxValue + 1];
        Array.Fill(masks, wildcardMask);
        for (int j = 0; j < pattern.Length; j++)
        {
            masks[pattern[j]] |= 1UL << j;
        }
        return masks;
    }

    static List<int> SearchShiftAnd(string text, string pattern)
    {
        ulong[] masks = BuildMasks(pattern);
        ulong matchBit = 1UL << (pattern.Length - 1);
        var positions = new List<int>();
        // Bit j stanu: prefiks długości j + 1 pasuje do ostatnich znaków.
        ulong state = 0;
        for (int i = 0; i < text.Length; i++)
        {
            state = ((state << 1) | 1) & masks[text[i]];
            if ((state & matchBit) != 0)
            {
                positions.Add(i - pattern.Length + 1);
            }
        }
        return positions;
    }

    static void Main()
    {
        string text = Console.ReadLine() ?? "";
        string pattern = Console.ReadLine() ?? "";

        List<int> positions = SearchShiftAnd(text, pattern);

        Console.WriteLine(positions.Count);
        Console.WriteLine(string.Join(" ", positions));
    }
}

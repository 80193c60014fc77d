// Stos monotoniczny: najbliższy wyższy słupek i największy prostokąt.
// Wejście: n, a potem n nieujemnych wysokości słupków.
// Wyjście: indeksy najbliższych wyższych po prawej (lub -1), potem pole.
using System;
using System.Collections.Generic;
using System.Linq;

static class MonotonicStack
{
    public static int[] FindNextGreater(long[] values)
    {
        var nextGreater = new int[values.Length];
        Array.Fill(nextGreater, -1);
        // Indeksy bez odpowiedzi; ich wartości nie rosną w stronę szczytu.
        var stack = new Stack<int>();
        for (int i = 0; i < values.Length; i++)
        {
            while (stack.Count > 0 && values[stack.Peek()] < values[i])
            {
                nextGreater[stack.Pop()] = i;
            }
            stack.Push(i);
        }
        return nextGreater;
    }

    public static long FindLargestArea(long[] heights)
    {
        long largestArea = 0;
        var stack = new Stack<int>();
        for (int right = 0; right <= heights.Length; right++)
        {
            // Wartownik o wysokości 0 rozlicza słupki pozostałe na stosie.
            long height = right < heights.Length ? heights[right] : 0;
            while (stack.Count > 0 && heights[stack.Peek()] > height)
            {
                int top = stack.Pop();
                // Prostokąt sięga w lewo do słupka odsłoniętego na szczycie.
                int left = stack.Count > 0 ? stack.Peek() : -1;
                long area = heights[top] * (right - left - 1);
                largestArea = Math.Max(largestArea, area);
            }
            stack.Push(right);
        }
        return largestArea;
    }
}

static class Program
{
    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        long[] heights = tokens.Skip(1).Select(long.Parse).ToArray();
        int[] nextGreater = MonotonicStack.FindNextGreater(heights);
        Console.WriteLine(string.Join(" ", nextGreater));
        Console.WriteLine(MonotonicStack.FindLargestArea(heights));
    }
}

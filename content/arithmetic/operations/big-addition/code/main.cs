// Dodawanie i odejmowanie dużych liczb, zapisanych od cyfry jedności.
// Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
// Wyjście: suma a + b, a pod nią różnica a - b.
using System;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    static List<int> AddBig(List<int> a, List<int> b)
    {
        var sum = new List<int>();
        int carry = 0;
        for (int i = 0; i < Math.Max(a.Count, b.Count); i++)
        {
            // Za końcem krótszej liczby odczytujemy zera.
            int column =
                a.ElementAtOrDefault(i) + b.ElementAtOrDefault(i) + carry;
            sum.Add(column % 10);
            carry = column / 10;
        }
        if (carry > 0)
        {
            sum.Add(carry);
        }
        return sum;
    }

    // Wymaga, aby a >= b.
    static List<int> SubtractBig(List<int> a, List<int> b)
    {
        var difference = new List<int>();
        int borrow = 0;
        for (int i = 0; i < a.Count; i++)
        {
            int column = a[i] - b.ElementAtOrDefault(i) - borrow;
            borrow = column < 0 ? 1 : 0;
            difference.Add(column + 10 * borrow);
        }
        TrimZeros(difference);
        return difference;
    }

    static bool IsLess(List<int> a, List<int> b)
    {
        // Bez zer wiodących krótsza liczba jest zawsze mniejsza.
        if (a.Count != b.Count)
        {
            return a.Count < b.Count;
        }
        for (int i = a.Count - 1; i >= 0; i--)
        {
            if (a[i] != b[i])
            {
                return a[i] < b[i];
            }
        }
        return false;
    }

    static void TrimZeros(List<int> digits)
    {
        while (digits.Count > 1 && digits.Last() == 0)
        {
            digits.RemoveAt(digits.Count - 1);
        }
    }

    static List<int> ParseNumber(string text)
    {
        var digits = text.Trim().Select(symbol => symbol - '0').ToList();
        digits.Reverse();
        TrimZeros(digits);
        return digits;
    }

    static string FormatNumber(List<int> digits)
    {
        return string.Concat(Enumerable.Reverse(digits));
    }

    static void Main()
    {
        List<int> a = ParseNumber(Console.ReadLine() ?? "");
        List<int> b = ParseNumber(Console.ReadLine() ?? "");
        Console.WriteLine(FormatNumber(AddBig(a, b)));
        if (IsLess(a, b))
        {
            Console.WriteLine("-" + FormatNumber(SubtractBig(b, a)));
        }
        else
        {
            Console.WriteLine(FormatNumber(SubtractBig(a, b)));
        }
    }
}

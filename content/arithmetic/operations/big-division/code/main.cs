// Dzielenie pisemne dużych liczb, zapisanych od cyfry jedności.
// Wejście: nieujemna dzielna i nieujemny dzielnik w osobnych wierszach.
// Wyjście: iloraz, a pod nim reszta, albo BRAK dla dzielnika 0.
using System;
using System.Collections.Generic;
using System.Linq;

record Division(List<int> Quotient, List<int> Remainder);

static class Program
{
    // Dzielnik b musi być dodatni i nie może mieć zer wiodących.
    static Division DivideBig(List<int> a, List<int> b)
    {
        var quotient = Enumerable.Repeat(0, a.Count).ToList();
        var remainder = new List<int> { 0 };
        for (int i = a.Count - 1; i >= 0; i--)
        {
            // Nowa cyfra jedności przesuwa pozostałe, czyli mnoży je przez 10.
            remainder.Insert(0, a[i]);
            TrimZeros(remainder);
            // Reszta jest mniejsza od 10 * b, więc odejmiemy najwyżej 9 razy.
            while (!IsLess(remainder, b))
            {
                SubtractInPlace(remainder, b);
                quotient[i]++;
            }
        }
        TrimZeros(quotient);
        return new Division(quotient, remainder);
    }

    static bool IsLess(List<int> a, List<int> b)
    {
        if (a.Count != b.Count)
        {
            return a.Count < b.Count;
        }
        int i = a.Count - 1;
        while (i > 0 && a[i] == b[i])
        {
            i--;
        }
        return a[i] < b[i];
    }

    static void SubtractInPlace(List<int> a, List<int> b)
    {
        int borrow = 0;
        for (int i = 0; i < a.Count; i++)
        {
            int column = a[i] - b.ElementAtOrDefault(i) - borrow;
            borrow = column < 0 ? 1 : 0;
            a[i] = column + 10 * borrow;
        }
        TrimZeros(a);
    }

    static void TrimZeros(List<int> digits)
    {
        while (digits.Count > 1 && digits.Last() == 0)
        {
            digits.RemoveAt(digits.Count - 1);
        }
    }

    static List<int> ReadNumber()
    {
        string text = (Console.ReadLine() ?? "").Trim();
        var digits = text.Reverse().Select(symbol => symbol - '0').ToList();
        TrimZeros(digits);
        return digits;
    }

    static void PrintNumber(List<int> digits)
    {
        Console.WriteLine(string.Concat(Enumerable.Reverse(digits)));
    }

    static void Main()
    {
        List<int> a = ReadNumber();
        List<int> b = ReadNumber();
        if (b.All(digit => digit == 0))
        {
            Console.WriteLine("BRAK");
            return;
        }
        Division division = DivideBig(a, b);
        PrintNumber(division.Quotient);
        PrintNumber(division.Remainder);
    }
}

// Poprawność nawiasowania: sprawdza stosem pary (), [] i {}.
// Wejście: jeden wiersz; znaki inne niż nawiasy są pomijane.
// Wyjście: TAK albo NIE i w drugim wierszu pozycja błędu, liczona od zera.
using System;
using System.Collections.Generic;

static class Program
{
    const string Opening = "([{";
    const string Closing = ")]}";

    // Zwraca pozycję błędnego nawiasu albo null dla poprawnego nawiasowania.
    static int? FindBracketError(string text)
    {
        // Pozycje nawiasów, które czekają na zamknięcie.
        var stack = new Stack<int>();
        for (int i = 0; i < text.Length; i++)
        {
            if (Opening.Contains(text[i]))
            {
                stack.Push(i);
            }
            else if (Closing.Contains(text[i]))
            {
                char expected = Opening[Closing.IndexOf(text[i])];
                if (!stack.TryPop(out int top) || text[top] != expected)
                {
                    return i;
                }
            }
        }
        return stack.Count == 0 ? null : stack.Peek();
    }

    static void Main()
    {
        if (FindBracketError(Console.ReadLine() ?? "") is int errorIndex)
        {
            Console.WriteLine("NIE");
            Console.WriteLine(errorIndex);
        }
        else
        {
            Console.WriteLine("TAK");
        }
    }
}

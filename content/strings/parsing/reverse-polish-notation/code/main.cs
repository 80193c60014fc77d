// Oblicza wartość wyrażenia w odwrotnej notacji polskiej.
// Wejście: q, a potem q wierszy z tokenami oddzielonymi spacjami.
// Wyjście: wartości wyrażeń; BRAK przy złym zapisie lub dzieleniu przez 0.
using System;
using System.Collections.Generic;
using System.Globalization;

static class Program
{
    public static double? EvaluateRpn(IEnumerable<string> tokens)
    {
        var stack = new Stack<double>();
        foreach (string token in tokens)
        {
            if (!IsOperator(token))
            {
                stack.Push(double.Parse(token, CultureInfo.InvariantCulture));
                continue;
            }
            if (stack.Count < 2)
            {
                return null;
            }
            // Prawy argument trafił na stos później, więc schodzi pierwszy.
            double right = stack.Pop();
            double left = stack.Pop();
            if (token == "/" && right == 0)
            {
                return null;
            }
            stack.Push(ApplyOperator(token, left, right));
        }
        return stack.Count == 1 ? stack.Peek() : null;
    }

    static bool IsOperator(string token)
    {
        return token is "+" or "-" or "*" or "/";
    }

    static double ApplyOperator(string symbol, double left, double right)
    {
        switch (symbol)
        {
            case "+":
                return left + right;
            case "-":
                return left - right;
            case "*":
                return left * right;
            default:
                return left / right;
        }
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        int queryCount = int.Parse(Console.ReadLine() ?? "");
        for (int i = 0; i < queryCount; i++)
        {
            string line = Console.ReadLine() ?? "";
            var tokens = line.Split(' ', StringSplitOptions.RemoveEmptyEntries);
            Console.WriteLine(EvaluateRpn(tokens)?.ToString("F4") ?? "BRAK");
        }
    }
}

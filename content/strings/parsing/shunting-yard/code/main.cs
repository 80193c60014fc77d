// Algorytm stacji rozrządowej: zamienia wyrażenie infiksowe na ONP.
// Wejście: q, a potem q wyrażeń z nawiasami i operatorami + - * / ^.
// Wyjście: tokeny każdego wyrażenia w kolejności ONP; BRAK przy złej składni.
#nullable enable
using System;
using System.Collections.Generic;
using System.Linq;
using System.Text.RegularExpressions;

static class ShuntingYard
{
    public static List<string>? ConvertToRpn(string[] tokens)
    {
        if (!IsWellFormed(tokens))
        {
            return null;
        }
        var output = new List<string>();
        var stack = new Stack<string>();
        foreach (string token in tokens)
        {
            if (IsOperand(token))
            {
                output.Add(token);
            }
            else if (token == "(")
            {
                stack.Push(token);
            }
            else if (token == ")")
            {
                while (stack.Peek() != "(")
                {
                    output.Add(stack.Pop());
                }
                stack.Pop();
            }
            else
            {
                // Nawias otwierający ma priorytet 0, więc zatrzymuje tę pętlę.
                while (stack.Count > 0 && HasPrecedence(stack.Peek(), token))
                {
                    output.Add(stack.Pop());
                }
                stack.Push(token);
            }
        }
        // Stack wylicza elementy od szczytu do dna.
        output.AddRange(stack);
        return output;
    }

    public static string[] SplitTokens(string expression)
    {
        var matches = Regex.Matches(expression, @"[A-Za-z0-9]+|\S");
        return matches.Select(match => match.Value).ToArray();
    }

    static bool IsOperand(string token) => char.IsLetterOrDigit(token[0]);

    static int GetPrecedence(string token)
    {
        switch (token)
        {
            case "+":
            case "-":
                return 1;
            case "*":
            case "/":
                return 2;
            case "^":
                return 3;
            default:
                return 0;
        }
    }

    // Potęgowanie jest prawostronnie łączne, więc remis nie zdejmuje szczytu.
    static bool HasPrecedence(string top, string incoming)
    {
        if (incoming == "^")
        {
            return GetPrecedence(top) > GetPrecedence(incoming);
        }
        return GetPrecedence(top) >= GetPrecedence(incoming);
    }

    static bool IsWellFormed(string[] tokens)
    {
        bool expectsOperand = true;
        int depth = 0;
        foreach (string token in tokens)
        {
            if (expectsOperand && token == "(")
            {
                depth++;
            }
            else if (expectsOperand && IsOperand(token))
            {
                expectsOperand = false;
            }
            else if (!expectsOperand && token == ")" && depth > 0)
            {
                depth--;
            }
            else if (!expectsOperand && GetPrecedence(token) > 0)
            {
                expectsOperand = true;
            }
            else
            {
                return false;
            }
        }
        return !expectsOperand && depth == 0;
    }
}

static class Program
{
    static void Main()
    {
        int queryCount = int.Parse(Console.ReadLine() ?? "");
        for (int i = 0; i < queryCount; i++)
        {
            var tokens = ShuntingYard.SplitTokens(Console.ReadLine() ?? "");
            var output = ShuntingYard.ConvertToRpn(tokens);
            string answer = output == null ? "BRAK" : string.Join(' ', output);
            Console.WriteLine(answer);
        }
    }
}

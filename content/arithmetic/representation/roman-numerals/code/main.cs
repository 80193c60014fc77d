// Liczby rzymskie: zamienia liczby na zapis rzymski i z powrotem.
// Wejście: q, a potem q wierszy z liczbą albo zapisem rzymskim.
// Wyjście: wynik każdej zamiany albo BRAK dla błędnych danych.
#nullable enable
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;
using System.Text;

static class Program
{
    static readonly List<(string Text, int Value)> Symbols = new() {
        ("M", 1000), ("CM", 900), ("D", 500), ("CD", 400), ("C", 100),
        ("XC", 90),  ("L", 50),   ("XL", 40), ("X", 10),   ("IX", 9),
        ("V", 5),    ("IV", 4),   ("I", 1),
    };

    static string? ToRoman(int n)
    {
        if (n < 1 || n > 3999)
        {
            return null;
        }
        var numeral = new StringBuilder();
        foreach (var (text, value) in Symbols)
        {
            while (n >= value)
            {
                numeral.Append(text);
                n -= value;
            }
        }
        return numeral.ToString();
    }

    // Dla obcej litery Find zwraca domyślną parę o wartości 0.
    static int GetLetterValue(char letter)
    {
        string text = letter.ToString();
        return Symbols.Find(symbol => symbol.Text == text).Value;
    }

    static int? FromRoman(string numeral)
    {
        int[] values = numeral.Select(GetLetterValue).ToArray();
        int total = 0;
        for (int i = 0; i < values.Length; i++)
        {
            int next = i + 1 < values.Length ? values[i + 1] : 0;
            total += values[i] < next ? -values[i] : values[i];
        }
        // Zamiana powrotna odrzuca obce litery i zapisy takie jak IC.
        return ToRoman(total) == numeral ? total : null;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        var queries = input.Split().Where(token => token != "").Skip(1);
        foreach (string query in queries)
        {
            if (char.IsLetter(query[0]))
            {
                Console.WriteLine(FromRoman(query)?.ToString() ?? "BRAK");
            }
            else
            {
                Console.WriteLine(ToRoman(int.Parse(query)) ?? "BRAK");
            }
        }
    }
}

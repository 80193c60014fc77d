// Algorytm CYK dla gramatyki w postaci Chomsky'ego z symbolem startowym S.
// Wejście: g, g reguł typu `S AB` lub `A a`, a potem q i q słów.
// Wyjście: dla każdego słowa drzewo wyprowadzenia albo BRAK.
#nullable enable
using System;
using Cell = System.Collections.Generic.Dictionary<char, Derivation>;

record Rule(char Head, string Body);

// Split to długość lewej części; 0 dla reguły z terminalem.
record Derivation(string Body, int Split);

static class Program
{
    const char StartSymbol = 'S';

    public static string? ParseCyk(Rule[] rules, string word)
    {
        int n = word.Length;
        // Indeksy to długość podsłowa i jego początek.
        var table = new Cell[n + 1, n];
        for (int start = 0; start < n; start++)
        {
            table[1, start] = new Cell();
            foreach (var (head, body) in rules)
            {
                if (body == word.Substring(start, 1))
                {
                    table[1, start][head] = new Derivation(body, 0);
                }
            }
        }
        for (int length = 2; length <= n; length++)
        {
            for (int start = 0; start + length <= n; start++)
            {
                FillCell(table, rules, length, start);
            }
        }
        if (n == 0 || !table[n, 0].ContainsKey(StartSymbol))
        {
            return null;
        }
        return FormatTree(table, StartSymbol, n, 0);
    }

    static void FillCell(Cell[,] table, Rule[] rules, int length, int start)
    {
        var cell = new Cell();
        for (int split = 1; split < length; split++)
        {
            Cell left = table[split, start];
            Cell right = table[length - split, start + split];
            foreach (var (head, body) in rules)
            {
                if (body.Length == 2 && left.ContainsKey(body[0]) &&
                    right.ContainsKey(body[1]))
                {
                    // Zachowujemy pierwsze znalezione wyprowadzenie.
                    cell.TryAdd(head, new Derivation(body, split));
                }
            }
        }
        table[length, start] = cell;
    }

    static string FormatTree(Cell[,] table, char symbol, int length, int start)
    {
        var (body, split) = table[length, start][symbol];
        if (length == 1)
        {
            return $"{symbol}({body})";
        }
        var left = FormatTree(table, body[0], split, start);
        var right = FormatTree(table, body[1], length - split, start + split);
        return $"{symbol}({left}{right})";
    }

    static string ReadLine() => (Console.ReadLine() ?? "").Trim();

    static void Main()
    {
        var rules = new Rule[int.Parse(ReadLine())];
        for (int i = 0; i < rules.Length; i++)
        {
            string line = ReadLine();
            rules[i] = new Rule(line[0], line.Substring(1).Trim());
        }
        int wordCount = int.Parse(ReadLine());
        for (int i = 0; i < wordCount; i++)
        {
            Console.WriteLine(ParseCyk(rules, ReadLine()) ?? "BRAK");
        }
    }
}

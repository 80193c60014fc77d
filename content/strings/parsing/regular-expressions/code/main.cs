// Konstrukcja Thompsona: wyrażenia regularne z . | * + ? i nawiasami.
// Wejście: q, a potem q par wierszy: wzorzec i tekst.
// Wyjście: TAK, gdy pasuje cały tekst, albo NIE; BRAK dla złego wzorca.
using System;
using System.Collections.Generic;

// Przejście po znaku zawsze prowadzi do stanu o następnym numerze.
record State(char? Symbol, List<int> EpsilonTargets);

record Fragment(int Start, int End);

class ThompsonNfa
{
    readonly List<State> states = new();
    readonly Fragment root;
    readonly string pattern;
    int index;

    public ThompsonNfa(string pattern)
    {
        this.pattern = pattern;
        root = ParseAlternation();
        if (index < pattern.Length)
        {
            throw new FormatException("unmatched ')' in pattern");
        }
    }

    public bool MatchesText(string text)
    {
        var active = new HashSet<int>();
        AddClosure(active, root.Start);
        foreach (char symbol in text)
        {
            var nextActive = new HashSet<int>();
            foreach (int state in active)
            {
                char? expected = states[state].Symbol;
                if (expected == symbol || expected == '.')
                {
                    AddClosure(nextActive, state + 1);
                }
            }
            active = nextActive;
        }
        return active.Contains(root.End);
    }

    void AddClosure(HashSet<int> active, int state)
    {
        // Ten test przerywa cykle pustych przejść, jak we wzorcu `(a*)*`.
        if (active.Add(state))
        {
            foreach (int target in states[state].EpsilonTargets)
            {
                AddClosure(active, target);
            }
        }
    }

    Fragment ParseAlternation()
    {
        Fragment result = ParseConcatenation();
        while (PeekSymbol() == '|')
        {
            index++;
            Fragment branch = ParseConcatenation();
            Fragment outer = AddFragment();
            EmbedFragment(outer, result);
            EmbedFragment(outer, branch);
            result = outer;
        }
        return result;
    }

    Fragment ParseConcatenation()
    {
        if (IsBranchEnd(PeekSymbol()))
        {
            Fragment empty = AddFragment();
            AddEpsilon(empty.Start, empty.End);
            return empty;
        }
        Fragment result = ParseRepetition();
        while (!IsBranchEnd(PeekSymbol()))
        {
            Fragment part = ParseRepetition();
            AddEpsilon(result.End, part.Start);
            result = new Fragment(result.Start, part.End);
        }
        return result;
    }

    Fragment ParseRepetition()
    {
        Fragment inner = ParseAtom();
        if (!IsQuantifier(PeekSymbol()))
        {
            return inner;
        }
        char quantifier = pattern[index++];
        Fragment outer = AddFragment();
        EmbedFragment(outer, inner);
        if (quantifier != '?')
        {
            AddEpsilon(inner.End, inner.Start); // Powrót.
        }
        if (quantifier != '+')
        {
            AddEpsilon(outer.Start, outer.End); // Pominięcie.
        }
        return outer;
    }

    Fragment ParseAtom()
    {
        char symbol = pattern[index++];
        if (IsQuantifier(symbol))
        {
            throw new FormatException("quantifier without an operand");
        }
        if (symbol != '(')
        {
            return AddFragment(symbol);
        }
        Fragment inner = ParseAlternation();
        if (PeekSymbol() != ')')
        {
            throw new FormatException("unmatched '(' in pattern");
        }
        index++;
        return inner;
    }

    Fragment AddFragment(char? symbol = null)
    {
        int start = states.Count;
        states.Add(new State(symbol, new List<int>()));
        states.Add(new State(null, new List<int>()));
        return new Fragment(start, start + 1);
    }

    void EmbedFragment(Fragment outer, Fragment inner)
    {
        AddEpsilon(outer.Start, inner.Start);
        AddEpsilon(inner.End, outer.End);
    }

    void AddEpsilon(int source, int target)
    {
        states[source].EpsilonTargets.Add(target);
    }

    char PeekSymbol() => index < pattern.Length ? pattern[index] : '\0';

    static bool IsQuantifier(char symbol) => symbol is '*' or '+' or '?';

    static bool IsBranchEnd(char symbol) => symbol is '\0' or '|' or ')';
}

static class Program
{
    static void Main()
    {
        int queryCount = int.Parse(Console.ReadLine() ?? "");
        for (int i = 0; i < queryCount; i++)
        {
            string pattern = Console.ReadLine() ?? "";
            string text = Console.ReadLine() ?? "";
            try
            {
                var nfa = new ThompsonNfa(pattern);
                Console.WriteLine(nfa.MatchesText(text) ? "TAK" : "NIE");
            }
            catch (FormatException)
            {
                Console.WriteLine("BRAK");
            }
        }
    }
}

// Automat sufiksowy: zlicza różne podsłowa i wystąpienia wzorców.
// Wejście: wiersz z tekstem, q i q niepustych wzorców; litery od a do z.
// Wyjście: liczba różnych podsłów, a potem liczba wystąpień każdego wzorca.
#nullable enable
using System;
using System.Collections.Generic;
using System.Linq;

sealed class SuffixAutomaton
{
    sealed class State
    {
        public Dictionary<char, State> Next = new();
        public State? Link;
        // Długość najdłuższego podsłowa w tym stanie.
        public int Length;
        public int OccurrenceCount;
    }

    readonly State root = new();
    // Stany inne niż początkowy; każdy z nich ma łącze.
    readonly List<State> states = new();

    public SuffixAutomaton(string text)
    {
        State last = root;
        foreach (char letter in text)
        {
            last = AppendLetter(last, letter);
        }
        // Łącze prowadzi do krótszego stanu, więc sumujemy od najdłuższych.
        states.Sort((a, b) => b.Length.CompareTo(a.Length));
        foreach (State state in states)
        {
            state.Link!.OccurrenceCount += state.OccurrenceCount;
        }
    }

    public long CountSubstrings()
    {
        return states.Sum(state => (long)state.Length - state.Link!.Length);
    }

    public int CountOccurrences(string pattern)
    {
        State? state = root;
        foreach (char letter in pattern)
        {
            if (!state.Next.TryGetValue(letter, out state))
            {
                return 0;
            }
        }
        return state.OccurrenceCount;
    }

    State AddState(int length)
    {
        var state = new State { Length = length };
        states.Add(state);
        return state;
    }

    State AppendLetter(State last, char letter)
    {
        State current = AddState(last.Length + 1);
        current.OccurrenceCount = 1;
        State? p = last;
        while (p != null && p.Next.TryAdd(letter, current))
        {
            p = p.Link;
        }
        current.Link = p == null ? root : SplitState(p, letter);
        return current;
    }

    // Zwraca cel przejścia lub jego klon, gdy cel ma za długie podsłowa.
    State SplitState(State source, char letter)
    {
        State q = source.Next[letter];
        if (q.Length == source.Length + 1)
        {
            return q;
        }
        State clone = AddState(source.Length + 1);
        clone.Next = new Dictionary<char, State>(q.Next);
        clone.Link = q.Link;
        q.Link = clone;
        State? p = source;
        while (p != null && p.Next[letter] == q)
        {
            p.Next[letter] = clone;
            p = p.Link;
        }
        return clone;
    }
}

static class Program
{
    static void Main()
    {
        var automaton = new SuffixAutomaton(Console.ReadLine() ?? "");
        Console.WriteLine(automaton.CountSubstrings());
        int q = int.Parse(Console.ReadLine() ?? "");
        for (int i = 0; i < q; i++)
        {
            string pattern = Console.ReadLine() ?? "";
            Console.WriteLine(automaton.CountOccurrences(pattern));
        }
    }
}

// Deterministyczny automat skończony ze stanem początkowym 0.
// Wejście: k i alfabet, k wierszy (przejścia, akceptacja 0/1), m, m słów.
// Wyjście: dla każdego słowa TAK, gdy automat je akceptuje, albo NIE.
using System;
using System.Collections.Generic;

class FiniteAutomaton
{
    readonly List<Dictionary<char, int>> transitions = new();
    readonly List<bool> accepting = new();

    // Stany dostają kolejne numery, począwszy od 0.
    public void AddState(Dictionary<char, int> targets, bool isAccepting)
    {
        transitions.Add(targets);
        accepting.Add(isAccepting);
    }

    public bool AcceptsWord(string word)
    {
        int state = 0;
        foreach (char symbol in word)
        {
            // Brak przejścia działa jak wejście do stanu martwego.
            if (!transitions[state].TryGetValue(symbol, out int target))
            {
                return false;
            }
            state = target;
        }
        return accepting[state];
    }
}

static class Program
{
    static string[] ReadTokens()
    {
        string line = Console.ReadLine() ?? "";
        return line.Split(' ', StringSplitOptions.RemoveEmptyEntries);
    }

    static FiniteAutomaton ReadAutomaton()
    {
        string[] header = ReadTokens();
        int stateCount = int.Parse(header[0]);
        string alphabet = header[1];
        var automaton = new FiniteAutomaton();
        for (int state = 0; state < stateCount; state++)
        {
            int[] row = Array.ConvertAll(ReadTokens(), int.Parse);
            var targets = new Dictionary<char, int>();
            for (int i = 0; i < alphabet.Length; i++)
            {
                targets[alphabet[i]] = row[i];
            }
            automaton.AddState(targets, row[alphabet.Length] == 1);
        }
        return automaton;
    }

    static void Main()
    {
        FiniteAutomaton automaton = ReadAutomaton();
        int wordCount = int.Parse(Console.ReadLine() ?? "");
        for (int i = 0; i < wordCount; i++)
        {
            string word = Console.ReadLine() ?? "";
            Console.WriteLine(automaton.AcceptsWord(word) ? "TAK" : "NIE");
        }
    }
}

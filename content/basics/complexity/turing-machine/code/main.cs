// Maszyna Turinga: wykonuje podane reguły, najwyżej t kroków.
// Wejście: m i t, m reguł (stan, symbol, nowy stan, zapis, L lub P) i słowo.
// Wyjście: czy stanęła (TAK lub NIE), stan i liczba kroków, zawartość taśmy.
using System;
using System.Collections.Generic;
using System.Linq;

record Rule(int NextState, char WrittenSymbol, int Shift);

record Outcome(bool Halted, int State, int StepCount, string Tape);

static class Program
{
    const char Blank = '_';

    static Outcome RunTuringMachine(Dictionary<(int, char), Rule> rules,
                                    string word, int stepLimit)
    {
        // W t krokach głowica nie odejdzie dalej niż o t komórek.
        var padding = new string(Blank, stepLimit);
        char[] tape = (padding + word + padding).ToCharArray();
        int head = stepLimit;
        int state = 0;
        int stepCount = 0;
        while (stepCount < stepLimit &&
               rules.TryGetValue((state, tape[head]), out var rule))
        {
            tape[head] = rule.WrittenSymbol;
            head += rule.Shift;
            state = rule.NextState;
            stepCount++;
        }
        bool halted = !rules.ContainsKey((state, tape[head]));
        string content = new string(tape).Trim(Blank);
        return new Outcome(halted, state, stepCount, content);
    }

    static void Main()
    {
        string[] parts = Console.In.ReadToEnd().Split();
        var tokens = new Queue<string>(parts.Where(part => part != ""));
        int ruleCount = int.Parse(tokens.Dequeue());
        int stepLimit = int.Parse(tokens.Dequeue());
        var rules = new Dictionary<(int, char), Rule>();
        for (int i = 0; i < ruleCount; i++)
        {
            int state = int.Parse(tokens.Dequeue());
            char symbol = char.Parse(tokens.Dequeue());
            int nextState = int.Parse(tokens.Dequeue());
            char writtenSymbol = char.Parse(tokens.Dequeue());
            int shift = tokens.Dequeue() == "P" ? 1 : -1;
            rules[(state, symbol)] = new Rule(nextState, writtenSymbol, shift);
        }

        Outcome outcome = RunTuringMachine(rules, tokens.Dequeue(), stepLimit);
        Console.WriteLine(outcome.Halted ? "TAK" : "NIE");
        Console.WriteLine($"{outcome.State} {outcome.StepCount}");
        Console.WriteLine(outcome.Tape == "" ? "_" : outcome.Tape);
    }
}

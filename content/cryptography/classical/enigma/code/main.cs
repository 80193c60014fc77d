// Enigma I z reflektorem B: to samo ustawienie szyfruje i odszyfrowuje.
// Wejście: w pięciu wierszach wirniki, pierścienie, pozycje, łącznica, tekst.
// Wyjście: litery kolejno zapalonych lampek.
using System;
using System.Linq;

sealed class Rotor
{
    public const int LetterCount = 26;
    private const string Notches = "QEVJZ";
    private static readonly string[] Wirings = {
        "EKMFLGDQVZNTOWYHXUSPAIBRCJ", // I
        "AJDKSIRUXBLHWTMCQGZNPYFVOE", // II
        "BDFHJLCPRTXVZNYEIWGAKMUSQO", // III
        "ESOVPZJAYQUIRHXLNFTGKDCMWB", // IV
        "VZBRGITYUPSDNHLXAWMJQOFECK", // V
    };

    private readonly int[] forward = new int[LetterCount];
    private readonly int[] backward = new int[LetterCount];
    private readonly int notch;
    private readonly int ring;
    private int position;

    public Rotor(int number, char ring, char position)
    {
        for (int i = 0; i < LetterCount; i++)
        {
            forward[i] = Wirings[number - 1][i] - 'A';
            backward[forward[i]] = i;
        }
        notch = Notches[number - 1] - 'A';
        this.ring = ring - 'A';
        this.position = position - 'A';
    }

    public bool IsAtNotch => position == notch;

    public void AdvancePosition() => position = (position + 1) % LetterCount;

    public int MapForward(int signal) => MapSignal(forward, signal);

    public int MapBackward(int signal) => MapSignal(backward, signal);

    private int MapSignal(int[] wiring, int signal)
    {
        // O tyle przewody są obrócone względem nieruchomych styków.
        int offset = position - ring;
        int contact = wiring[(signal + offset + LetterCount) % LetterCount];
        return (contact - offset + LetterCount) % LetterCount;
    }
}

sealed class Enigma
{
    private const string Reflector = "YRUHQSLDPXNGOKMIEBFZCWVJAT";

    private readonly Rotor[] rotors;
    private readonly int[] plugboard;

    public Enigma(Rotor[] rotors, string[] plugPairs)
    {
        this.rotors = rotors;
        plugboard = Enumerable.Range(0, Rotor.LetterCount).ToArray();
        foreach (string pair in plugPairs)
        {
            plugboard[pair[0] - 'A'] = pair[1] - 'A';
            plugboard[pair[1] - 'A'] = pair[0] - 'A';
        }
    }

    public char PressKey(char letter)
    {
        StepRotors(rotors[0], rotors[1], rotors[2]);
        int signal = plugboard[letter - 'A'];
        for (int i = rotors.Length - 1; i >= 0; i--)
        {
            signal = rotors[i].MapForward(signal);
        }
        signal = Reflector[signal] - 'A';
        foreach (Rotor rotor in rotors)
        {
            signal = rotor.MapBackward(signal);
        }
        return (char)('A' + plugboard[signal]);
    }

    private static void StepRotors(Rotor left, Rotor middle, Rotor right)
    {
        if (middle.IsAtNotch)
        {
            // Podwójny krok: środkowy wirnik rusza razem z lewym.
            left.AdvancePosition();
            middle.AdvancePosition();
        }
        else if (right.IsAtNotch)
        {
            middle.AdvancePosition();
        }
        right.AdvancePosition();
    }
}

static class Program
{
    static string ReadLine() => (Console.ReadLine() ?? "").Trim();

    static string[] ReadTokens()
    {
        return ReadLine().Split(' ', StringSplitOptions.RemoveEmptyEntries);
    }

    static void Main()
    {
        int[] numbers = ReadTokens().Select(int.Parse).ToArray();
        string rings = ReadLine();
        string positions = ReadLine();
        var rotors = new Rotor[numbers.Length];
        for (int i = 0; i < rotors.Length; i++)
        {
            rotors[i] = new Rotor(numbers[i], rings[i], positions[i]);
        }
        var enigma = new Enigma(rotors, ReadTokens());
        Console.WriteLine(string.Concat(ReadLine().Select(enigma.PressKey)));
    }
}

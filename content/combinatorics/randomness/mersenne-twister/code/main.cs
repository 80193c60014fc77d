// Mersenne Twister (MT19937): wytwarza 32-bitowe liczby pseudolosowe.
// Wejście: n, liczba wyników do pominięcia i ziarno.
// Wyjście: n następnych wyników w jednym wierszu.
using System;
using System.Linq;

sealed class MersenneTwister
{
    const int StateSize = 624;
    const int MiddleOffset = 397;

    readonly uint[] state = new uint[StateSize];
    // Pierwsze losowanie zacznie od odświeżenia stanu.
    int index = StateSize;

    public MersenneTwister(uint seed)
    {
        state[0] = seed;
        for (uint i = 1; i < StateSize; i++)
        {
            uint mixed = state[i - 1] ^ (state[i - 1] >> 30);
            // Przepełnienie jest zamierzone: zostają 32 najmłodsze bity.
            state[i] = unchecked(1812433253u * mixed + i);
        }
    }

    public uint GenerateValue()
    {
        if (index == StateSize)
        {
            TwistState();
            index = 0;
        }
        uint value = state[index++];
        value ^= value >> 11;
        value ^= (value << 7) & 0x9D2C5680u;
        value ^= (value << 15) & 0xEFC60000u;
        return value ^ (value >> 18);
    }

    // Działa w miejscu: dalsze słowa korzystają z już odświeżonych.
    void TwistState()
    {
        for (int i = 0; i < StateSize; i++)
        {
            uint upper = state[i] & 0x80000000u;
            uint lower = state[(i + 1) % StateSize] & 0x7FFFFFFFu;
            uint combined = upper | lower;
            state[i] = state[(i + MiddleOffset) % StateSize] ^ (combined >> 1);
            if ((combined & 1) != 0)
            {
                state[i] ^= 0x9908B0DFu;
            }
        }
    }
}

static class Program
{
    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int skipCount = int.Parse(tokens[1]);
        var generator = new MersenneTwister(uint.Parse(tokens[2]));

        for (int i = 0; i < skipCount; i++)
        {
            generator.GenerateValue();
        }
        var values = new uint[count];
        for (int i = 0; i < count; i++)
        {
            values[i] = generator.GenerateValue();
        }
        Console.WriteLine(string.Join(" ", values));
    }
}

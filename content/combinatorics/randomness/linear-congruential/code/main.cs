// Liniowy generator kongruencyjny: wytwarza liczby pseudolosowe.
// Wejście: n, a potem mnożnik, przyrost, moduł (do 2^32) i ziarno.
// Wyjście: n kolejnych wyrazów ciągu w jednym wierszu.
using System;
using System.Linq;

sealed class LinearCongruential
{
    readonly ulong multiplier;
    readonly ulong increment;
    readonly ulong modulus;
    ulong state;

    public LinearCongruential(ulong multiplier, ulong increment, ulong modulus,
                              ulong seed)
    {
        this.multiplier = multiplier;
        this.increment = increment;
        this.modulus = modulus;
        state = seed;
    }

    public ulong GenerateValue()
    {
        // Iloczyn może przekroczyć 2^63, dlatego typ jest bez znaku.
        state = (multiplier * state + increment) % modulus;
        return state;
    }
}

static class Program
{
    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        ulong a = ulong.Parse(tokens[1]);
        ulong c = ulong.Parse(tokens[2]);
        ulong m = ulong.Parse(tokens[3]);
        ulong seed = ulong.Parse(tokens[4]);

        var generator = new LinearCongruential(a, c, m, seed);
        var values = new ulong[count];
        for (int i = 0; i < count; i++)
        {
            values[i] = generator.GenerateValue();
        }
        Console.WriteLine(string.Join(" ", values));
    }
}

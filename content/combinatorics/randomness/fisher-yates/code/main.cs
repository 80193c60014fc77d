// Tasowanie Fishera-Yatesa: ustawia liczby w losowej kolejności.
// Wejście: n i ziarno (od 1 do 2^31 - 2), a potem n liczb.
// Wyjście: potasowane liczby w jednym wierszu.
using System;
using System.Globalization;
using System.Linq;

sealed class LehmerGenerator
{
    const int Multiplier = 48271;
    const int Modulus = 2147483647;

    long state;

    public LehmerGenerator(int seed)
    {
        state = seed;
    }

    // Zwraca liczbę od 0 do bound - 1.
    public int GenerateIndex(int bound)
    {
        // Stany od 1 do limit dają każdą resztę tyle samo razy.
        int limit = Modulus - 1 - (Modulus - 1) % bound;
        do
        {
            state = state * Multiplier % Modulus;
        } while (state > limit);
        return (int)((state - 1) % bound);
    }
}

static class Program
{
    static void FisherYatesShuffle<T>(T[] values, LehmerGenerator generator)
    {
        for (int i = values.Length - 1; i > 0; i--)
        {
            // Pula obejmuje też indeks i: element może zostać na miejscu.
            int j = generator.GenerateIndex(i + 1);
            (values[i], values[j]) = (values[j], values[i]);
        }
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int seed = int.Parse(tokens[1]);
        int[] values = tokens.Skip(2).Take(count).Select(int.Parse).ToArray();

        FisherYatesShuffle(values, new LehmerGenerator(seed));
        Console.WriteLine(string.Join(" ", values));
    }
}

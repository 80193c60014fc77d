// Próbkowanie rezerwuarowe: losuje k liczb ze strumienia.
// Wejście: wiersz z k i ziarnem (od 1 do 2^31 - 2), a potem strumień liczb.
// Wyjście: wylosowana próbka w jednym wierszu.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

sealed class Reservoir<T>
{
    const int Multiplier = 48271;
    const int Modulus = 2147483647;

    readonly List<T> sample = new List<T>();
    readonly int capacity;
    int seenCount;
    long randomState;

    public Reservoir(int capacity, int seed)
    {
        this.capacity = capacity;
        randomState = seed;
    }

    public IReadOnlyList<T> Sample => sample;

    public void AddItem(T item)
    {
        seenCount++;
        if (seenCount <= capacity)
        {
            sample.Add(item);
            return;
        }
        // Element wchodzi z prawdopodobieństwem capacity / seenCount.
        int index = GenerateIndex(seenCount);
        if (index < capacity)
        {
            sample[index] = item;
        }
    }

    // Generator Lehmera: zwraca liczbę od 0 do bound - 1.
    int GenerateIndex(int bound)
    {
        // Stany powyżej limit odrzucamy, bo faworyzowałyby małe indeksy.
        int limit = Modulus - 1 - (Modulus - 1) % bound;
        do
        {
            randomState = randomState * Multiplier % Modulus;
        } while (randomState > limit);
        return (int)((randomState - 1) % bound);
    }
}

static class Program
{
    static int[] ParseNumbers(string line)
    {
        var tokens = line.Split().Where(token => token != "");
        return tokens.Select(int.Parse).ToArray();
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        int[] header = ParseNumbers(Console.ReadLine() ?? "");
        int capacity = header[0];
        int seed = header[1];

        var reservoir = new Reservoir<int>(capacity, seed);
        while (Console.ReadLine() is string line)
        {
            foreach (int item in ParseNumbers(line))
            {
                reservoir.AddItem(item);
            }
        }
        Console.WriteLine(string.Join(" ", reservoir.Sample));
    }
}

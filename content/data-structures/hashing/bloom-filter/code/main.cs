// Filtr Blooma: przybliżony zbiór słów zapisany w m bitach.
// Wejście: m, k i q, a potem q poleceń: + słowo (dodaj), ? słowo (sprawdź).
// Wyjście: dla każdego pytania TAK (być może jest) lub NIE (na pewno nie ma).
using System;
using System.Collections;
using System.Collections.Generic;
using System.Linq;
using System.Text;

class BloomFilter
{
    const uint FnvOffset = 2166136261;
    const uint FnvPrime = 16777619;
    const uint MixMultiplier = 0x45D9F3B;

    readonly BitArray bits;
    readonly int hashCount;

    public BloomFilter(int bitCount, int hashCount)
    {
        bits = new BitArray(bitCount);
        this.hashCount = hashCount;
    }

    public void Add(string word)
    {
        foreach (int index in GenerateIndexes(word))
        {
            bits[index] = true;
        }
    }

    public bool MightContain(string word)
    {
        return GenerateIndexes(word).All(index => bits[index]);
    }

    IEnumerable<int> GenerateIndexes(string word)
    {
        for (uint seed = 0; seed < hashCount; seed++)
        {
            long index = HashWord(word, seed) % bits.Length;
            yield return (int)index;
        }
    }

    static uint HashWord(string word, uint seed)
    {
        // Ziarno poprzedza bajty słowa, więc każde daje inną funkcję.
        uint hash = unchecked((FnvOffset ^ seed) * FnvPrime);
        foreach (byte value in Encoding.UTF8.GetBytes(word))
        {
            hash = unchecked((hash ^ value) * FnvPrime);
        }
        // Mieszanie uzależnia młodsze bity wyniku od starszych.
        hash = unchecked((hash ^ (hash >> 16)) * MixMultiplier);
        hash = unchecked((hash ^ (hash >> 16)) * MixMultiplier);
        return hash ^ (hash >> 16);
    }
}

static class Program
{
    static string[] ReadTokens() => (Console.ReadLine() ?? "").Split();

    static void Main()
    {
        string[] header = ReadTokens();
        int bitCount = int.Parse(header[0]);
        int hashCount = int.Parse(header[1]);
        int commandCount = int.Parse(header[2]);
        var filter = new BloomFilter(bitCount, hashCount);
        for (int i = 0; i < commandCount; i++)
        {
            string[] tokens = ReadTokens();
            string word = tokens[1];
            if (tokens[0] == "+")
            {
                filter.Add(word);
            }
            else
            {
                Console.WriteLine(filter.MightContain(word) ? "TAK" : "NIE");
            }
        }
    }
}

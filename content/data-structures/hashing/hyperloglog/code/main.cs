// HyperLogLog: szacuje liczbę różnych słów za pomocą 2^p rejestrów.
// Wejście: p, długości dwóch strumieni, a potem ich słowa, po jednym w wierszu.
// Wyjście: oszacowania dla pierwszego strumienia, drugiego i obu razem.
using System;
using System.Linq;
using System.Numerics;
using System.Text;

class HyperLogLog
{
    const int HashBits = 32;
    const uint FnvOffset = 2166136261;
    const uint FnvPrime = 16777619;
    const uint MixMultiplier = 0x45D9F3B;

    readonly int precision;
    readonly byte[] registers;

    public HyperLogLog(int precision)
    {
        this.precision = precision;
        registers = new byte[1 << precision];
    }

    public void Add(string word)
    {
        uint hash = HashWord(word);
        int suffixBits = HashBits - precision;
        uint index = hash >> suffixBits;
        // Ranga to liczba zer tuż za numerem rejestru powiększona o 1.
        int zeroCount = BitOperations.LeadingZeroCount(hash << precision);
        int rank = Math.Min(zeroCount, suffixBits) + 1;
        registers[index] = Math.Max(registers[index], (byte)rank);
    }

    public void Merge(HyperLogLog other)
    {
        if (other.precision != precision)
        {
            throw new ArgumentException("other has a different precision");
        }
        for (int i = 0; i < registers.Length; i++)
        {
            registers[i] = Math.Max(registers[i], other.registers[i]);
        }
    }

    public double EstimateCount()
    {
        double m = registers.Length;
        double alpha = 0.7213 / (1 + 1.079 / m);
        double inverseSum = registers.Sum(rank => Math.Pow(2, -rank));
        double estimate = alpha * m * m / inverseSum;
        int emptyCount = registers.Count(rank => rank == 0);
        // Mały zbiór dokładniej opisuje liczba pustych rejestrów.
        if (estimate <= 2.5 * m && emptyCount > 0)
        {
            return m * Math.Log(m / emptyCount);
        }
        return estimate;
    }

    static uint HashWord(string word)
    {
        uint hash = FnvOffset;
        foreach (byte value in Encoding.UTF8.GetBytes(word))
        {
            hash = unchecked((hash ^ value) * FnvPrime);
        }
        // Bez mieszania podobne słowa miałyby podobne początki haszy.
        hash = unchecked((hash ^ (hash >> 16)) * MixMultiplier);
        hash = unchecked((hash ^ (hash >> 16)) * MixMultiplier);
        return hash ^ (hash >> 16);
    }
}

static class Program
{
    static HyperLogLog ReadSketch(int precision, int wordCount)
    {
        var sketch = new HyperLogLog(precision);
        for (int i = 0; i < wordCount; i++)
        {
            sketch.Add((Console.ReadLine() ?? "").Trim());
        }
        return sketch;
    }

    static void Main()
    {
        string[] header = (Console.ReadLine() ?? "").Split();
        int precision = int.Parse(header[0]);
        HyperLogLog first = ReadSketch(precision, int.Parse(header[1]));
        HyperLogLog second = ReadSketch(precision, int.Parse(header[2]));
        Console.WriteLine(Math.Round(first.EstimateCount()));
        Console.WriteLine(Math.Round(second.EstimateCount()));
        first.Merge(second);
        Console.WriteLine(Math.Round(first.EstimateCount()));
    }
}

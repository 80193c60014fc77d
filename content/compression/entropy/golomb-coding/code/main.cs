// Kod Golomba: iloraz z dzielenia przez m unarnie, a reszta dwójkowo.
// Wejście: n i m, a potem n nieujemnych liczb całkowitych.
// Wyjście: bity, a pod nimi odczytane z nich liczby.
using System;
using System.Collections.Generic;
using System.IO;
using System.Linq;
using System.Text;

// Gdy m jest potęgą dwójki, jest to kod Rice'a.
class GolombCode
{
    readonly int m;
    readonly int k;
    readonly int threshold;

    public GolombCode(int m)
    {
        this.m = m;
        k = int.Log2(m);
        // Reszty poniżej progu zajmują k bitów, a pozostałe k + 1.
        threshold = (1 << (k + 1)) - m;
    }

    public string EncodeValues(IEnumerable<int> values)
    {
        var bits = new StringBuilder();
        foreach (int value in values)
        {
            var (quotient, remainder) = Math.DivRem(value, m);
            bits.Append('1', quotient).Append('0');
            if (remainder < threshold)
            {
                WriteBits(bits, remainder, k);
            }
            else
            {
                WriteBits(bits, remainder + threshold, k + 1);
            }
        }
        return bits.ToString();
    }

    public IEnumerable<int> DecodeBits(string bits)
    {
        using var reader = new StringReader(bits);
        while (reader.Peek() != -1)
        {
            int quotient = 0;
            while (reader.Read() == '1')
            {
                quotient++;
            }
            int remainder = ReadBits(reader, k);
            if (remainder >= threshold)
            {
                remainder = 2 * remainder + ReadBits(reader, 1) - threshold;
            }
            yield return quotient * m + remainder;
        }
    }

    static void WriteBits(StringBuilder bits, int value, int width)
    {
        for (int i = width - 1; i >= 0; i--)
        {
            bits.Append((value >> i) & 1);
        }
    }

    static int ReadBits(TextReader reader, int width)
    {
        int value = 0;
        for (int i = 0; i < width; i++)
        {
            value = 2 * value + (reader.Read() - '0');
        }
        return value;
    }
}

static class Program
{
    static void Main()
    {
        string input = Console.In.ReadToEnd();
        var tokens = input.Split().Where(token => token != "");
        int[] numbers = tokens.Select(int.Parse).ToArray();
        var code = new GolombCode(m: numbers[1]);
        string bits = code.EncodeValues(numbers.Skip(2));
        Console.WriteLine(bits);
        Console.WriteLine(string.Join(' ', code.DecodeBits(bits)));
    }
}

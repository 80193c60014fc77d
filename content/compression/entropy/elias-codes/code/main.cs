// Kody Eliasa: gamma, delta i omega zapisują liczby bez separatorów.
// Wejście: n, a potem n dodatnich liczb całkowitych.
// Wyjście: dla każdego kodu wiersz bitów i wiersz odczytanych z nich liczb.
using System;
using System.Collections.Generic;
using System.IO;
using System.Linq;

static class Program
{
    static string EncodeGamma(long x)
    {
        string binary = Convert.ToString(x, 2);
        return new string('0', binary.Length - 1) + binary;
    }

    static string EncodeDelta(long x)
    {
        string binary = Convert.ToString(x, 2);
        return EncodeGamma(binary.Length) + binary.Substring(1);
    }

    static string EncodeOmega(long x)
    {
        // Słowo rośnie od końca: każda grupa zapowiada długość następnej.
        string codeword = "0";
        while (x > 1)
        {
            string binary = Convert.ToString(x, 2);
            codeword = binary + codeword;
            x = binary.Length - 1;
        }
        return codeword;
    }

    // Dokleja bitCount kolejnych bitów do wiodącej jedynki.
    static long ReadNumber(TextReader reader, long bitCount)
    {
        long x = 1;
        for (long i = 0; i < bitCount; i++)
        {
            x = 2 * x + (reader.Read() - '0');
        }
        return x;
    }

    static long DecodeGamma(TextReader reader)
    {
        int zeroCount = 0;
        while (reader.Read() == '0')
        {
            zeroCount++;
        }
        return ReadNumber(reader, zeroCount);
    }

    static long DecodeDelta(TextReader reader)
    {
        return ReadNumber(reader, DecodeGamma(reader) - 1);
    }

    static long DecodeOmega(TextReader reader)
    {
        long x = 1;
        // Jedynka otwiera następną grupę, a zero kończy słowo.
        while (reader.Read() == '1')
        {
            x = ReadNumber(reader, x);
        }
        return x;
    }

    static void PrintRoundTrip(long[] values, Func<long, string> encode,
                               Func<TextReader, long> decode)
    {
        string bits = string.Concat(values.Select(encode));
        using var reader = new StringReader(bits);
        var decoded = new List<long>();
        while (reader.Peek() != -1)
        {
            decoded.Add(decode(reader));
        }
        Console.WriteLine(bits);
        Console.WriteLine(string.Join(' ', decoded));
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        var tokens = input.Split().Where(token => token != "");
        long[] values = tokens.Skip(1).Select(long.Parse).ToArray();
        PrintRoundTrip(values, EncodeGamma, DecodeGamma);
        PrintRoundTrip(values, EncodeDelta, DecodeDelta);
        PrintRoundTrip(values, EncodeOmega, DecodeOmega);
    }
}

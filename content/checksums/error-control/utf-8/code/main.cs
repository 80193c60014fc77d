// UTF-8: koduje punkty kodowe i dekoduje bajty, sprawdzając ich poprawność.
// Wejście: q, a potem q poleceń, np. „K U+0142” (koduj), „D C582” (dekoduj).
// Wyjście: dla K bajty, dla D punkty kodowe; BRAK dla niepoprawnych danych.
#nullable enable
using System;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    // Prefiksy bajtu początkowego dla zapisów o długości 1, 2, 3 i 4.
    static readonly int[] Prefixes = { 0x00, 0xC0, 0xE0, 0xF0 };

    // Zwraca 0 dla surogatów i numerów spoza zakresu.
    static int GetEncodedLength(int codePoint)
    {
        bool isSurrogate = codePoint >= 0xD800 && codePoint <= 0xDFFF;
        if (isSurrogate || codePoint < 0 || codePoint > 0x10FFFF)
        {
            return 0;
        }
        if (codePoint < 0x80)
        {
            return 1;
        }
        if (codePoint < 0x800)
        {
            return 2;
        }
        return codePoint < 0x10000 ? 3 : 4;
    }

    // Zwraca 0, gdy bajt nie ma żadnego z prefiksów początkowych.
    static int GetDeclaredLength(byte lead)
    {
        if (lead < 0x80)
        {
            return 1;
        }
        if (lead < 0xC0 || lead >= 0xF8)
        {
            return 0;
        }
        if (lead < 0xE0)
        {
            return 2;
        }
        return lead < 0xF0 ? 3 : 4;
    }

    // Dla niedozwolonego numeru zwraca null.
    static byte[]? EncodeUtf8(int codePoint)
    {
        int length = GetEncodedLength(codePoint);
        if (length == 0)
        {
            return null;
        }
        var bytes = new byte[length];
        for (int i = length - 1; i > 0; i--)
        {
            bytes[i] = (byte)(0x80 | (codePoint & 0x3F));
            codePoint >>= 6;
        }
        bytes[0] = (byte)(Prefixes[length - 1] | codePoint);
        return bytes;
    }

    // Dla niepoprawnego ciągu zwraca null.
    static int[]? DecodeUtf8(ReadOnlySpan<byte> bytes)
    {
        var codePoints = new List<int>();
        while (!bytes.IsEmpty)
        {
            int length = GetDeclaredLength(bytes[0]);
            if (length == 0 || length > bytes.Length)
            {
                return null;
            }
            int codePoint = bytes[0] - Prefixes[length - 1];
            foreach (byte continuation in bytes.Slice(1, length - 1))
            {
                if ((continuation & 0xC0) != 0x80)
                {
                    return null;
                }
                codePoint = (codePoint << 6) | (continuation & 0x3F);
            }
            // Jeden warunek odrzuca zbyt długi zapis i niedozwolony numer.
            if (GetEncodedLength(codePoint) != length)
            {
                return null;
            }
            codePoints.Add(codePoint);
            bytes = bytes.Slice(length);
        }
        return codePoints.ToArray();
    }

    static string AnswerQuery(string command, string argument)
    {
        if (command == "K")
        {
            var bytes = EncodeUtf8(Convert.ToInt32(argument.Substring(2), 16));
            return bytes == null ? "BRAK" : Convert.ToHexString(bytes);
        }
        var codePoints = DecodeUtf8(Convert.FromHexString(argument));
        if (codePoints == null)
        {
            return "BRAK";
        }
        return string.Join(" ", codePoints.Select(c => $"U+{c:X4}"));
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        foreach (string[] query in tokens.Skip(1).Chunk(2))
        {
            Console.WriteLine(AnswerQuery(query[0], query[1]));
        }
    }
}

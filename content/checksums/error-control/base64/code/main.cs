// Base64: zamienia dowolne bajty na drukowalny tekst i z powrotem.
// Wejście: wiersz do zakodowania, potem ewentualne wiersze do zdekodowania.
// Wyjście: zapis Base64, potem odzyskane bajty (szesnastkowo) albo BRAK.
#nullable enable
using System;
using System.Collections.Generic;
using System.Linq;
using System.Text;

static class Program
{
    const string Alphabet =
        "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/";

    static string EncodeBase64(byte[] data)
    {
        var text = new StringBuilder();
        foreach (byte[] chunk in data.Chunk(3))
        {
            int k = chunk.Length;
            int x = 0;
            for (int j = 0; j < k; j++)
            {
                x |= chunk[j] << (16 - 8 * j);
            }
            // Grupa k bajtów daje k + 1 znaków alfabetu; reszta to dopełnienie.
            for (int j = 0; j <= k; j++)
            {
                text.Append(Alphabet[(x >> (18 - 6 * j)) & 63]);
            }
            text.Append('=', 3 - k);
        }
        return text.ToString();
    }

    // Dla niepoprawnego napisu zwraca null.
    static byte[]? DecodeBase64(string text)
    {
        string digits = text.TrimEnd('=');
        if (text.Length % 4 != 0 || text.Length - digits.Length > 2)
        {
            return null;
        }
        var data = new List<byte>();
        int buffer = 0;
        int bitCount = 0;
        foreach (char digit in digits)
        {
            int value = Alphabet.IndexOf(digit);
            if (value < 0)
            {
                return null;
            }
            // Na odczyt czeka najwyżej 12 bitów, więc starsze odrzucamy.
            buffer = ((buffer << 6) | value) & 0xFFF;
            bitCount += 6;
            if (bitCount >= 8)
            {
                bitCount -= 8;
                data.Add((byte)((buffer >> bitCount) & 0xFF));
            }
        }
        return data.ToArray();
    }

    static void Main()
    {
        Console.InputEncoding = Encoding.UTF8;
        string line = Console.ReadLine() ?? "";
        Console.WriteLine(EncodeBase64(Encoding.UTF8.GetBytes(line)));

        string[] encodedLines = Console.In.ReadToEnd().Split('\r', '\n');
        foreach (string text in encodedLines.Where(encoded => encoded != ""))
        {
            var data = DecodeBase64(text);
            string hex = data == null ? "BRAK" : Convert.ToHexStringLower(data);
            Console.WriteLine(hex);
        }
    }
}

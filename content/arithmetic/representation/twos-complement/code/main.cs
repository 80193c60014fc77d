// Kod U2: zapisuje liczbę całkowitą na n bitach i odczytuje ją z powrotem.
// Wejście: q, a potem q par: liczba bitów n (1–64) i liczba x.
// Wyjście: dla każdej pary kod i jego wartość albo BRAK (x poza zakresem).
#nullable enable
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    // Bit o indeksie 0 jest najmłodszy, a ostatni to bit znaku.
    static void NegateCode(int[] bits)
    {
        // Jedynka dodawana po negacji to początkowe przeniesienie.
        int carry = 1;
        for (int i = 0; i < bits.Length; i++)
        {
            int sum = (1 - bits[i]) + carry;
            bits[i] = sum % 2;
            carry = sum / 2;
        }
    }

    static int[]? EncodeTwosComplement(long value, int width)
    {
        var bits = new int[width];
        // Dzielimy liczbę ze znakiem, bo moduł -2^63 nie mieści się w typie.
        long quotient = value;
        for (int i = 0; i < width; i++)
        {
            bits[i] = quotient % 2 == 0 ? 0 : 1;
            quotient /= 2;
        }
        if (value < 0)
        {
            NegateCode(bits);
        }
        // Liczba spoza zakresu gubi cyfry albo dostaje zły bit znaku.
        int signBit = value < 0 ? 1 : 0;
        return quotient == 0 && bits[width - 1] == signBit ? bits : null;
    }

    static long DecodeTwosComplement(int[] bits)
    {
        long value = -bits.Last();
        for (int i = bits.Length - 2; i >= 0; i--)
        {
            value = 2 * value + bits[i];
        }
        return value;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        var tokens = input.Split().Where(token => token != "");
        foreach (string[] query in tokens.Skip(1).Chunk(2))
        {
            int width = int.Parse(query[0]);
            var bits = EncodeTwosComplement(long.Parse(query[1]), width);
            if (bits is null)
            {
                Console.WriteLine("BRAK");
                continue;
            }
            string code = string.Concat(Enumerable.Reverse(bits));
            Console.WriteLine($"{code} {DecodeTwosComplement(bits)}");
        }
    }
}

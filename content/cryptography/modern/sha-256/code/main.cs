// SHA-256: oblicza 256-bitowy skrót wiadomości. Kod służy do nauki.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: skrót zapisany 64 cyframi szesnastkowymi.
using System;
using System.Collections.Generic;
using System.Linq;
using System.Text;
using static System.Buffers.Binary.BinaryPrimitives;
using static System.Numerics.BitOperations;

static class Program
{
    const int BlockSize = 64;
    const int RoundCount = 64;

    static readonly List<int> Primes = FindPrimes(RoundCount);
    static readonly uint[] InitialState =
        Primes.Take(8).Select(p => ExtractFraction(Math.Sqrt(p))).ToArray();
    static readonly uint[] Constants =
        Primes.Select(p => ExtractFraction(Math.Cbrt(p))).ToArray();

    static List<int> FindPrimes(int count)
    {
        var primes = new List<int>();
        for (int candidate = 2; primes.Count < count; candidate++)
        {
            if (primes.All(prime => candidate % prime != 0))
            {
                primes.Add(candidate);
            }
        }
        return primes;
    }

    // Zwraca pierwsze 32 bity po przecinku.
    static uint ExtractFraction(double root)
    {
        return (uint)Math.ScaleB(root % 1, 32);
    }

    static byte[] PadMessage(byte[] message)
    {
        // Oprócz zer dochodzi 9 bajtów: znacznik końca i długość w bitach.
        int blockCount = (message.Length + 9 + BlockSize - 1) / BlockSize;
        var padded = new byte[blockCount * BlockSize];
        message.CopyTo(padded, 0);
        padded[message.Length] = 0x80;
        long bitCount = 8L * message.Length;
        WriteInt64BigEndian(padded.AsSpan(padded.Length - 8), bitCount);
        return padded;
    }

    static uint[] ExpandBlock(ReadOnlySpan<byte> block)
    {
        var w = new uint[RoundCount];
        for (int i = 0; i < 16; i++)
        {
            w[i] = ReadUInt32BigEndian(block.Slice(4 * i));
        }
        for (int i = 16; i < RoundCount; i++)
        {
            uint x = w[i - 15];
            uint y = w[i - 2];
            uint s0 = RotateRight(x, 7) ^ RotateRight(x, 18) ^ (x >> 3);
            uint s1 = RotateRight(y, 17) ^ RotateRight(y, 19) ^ (y >> 10);
            w[i] = unchecked(w[i - 16] + w[i - 7] + s0 + s1);
        }
        return w;
    }

    static void CompressBlock(uint[] state, ReadOnlySpan<byte> block)
    {
        uint[] w = ExpandBlock(block);
        var (a, b, c, d) = (state[0], state[1], state[2], state[3]);
        var (e, f, g, h) = (state[4], state[5], state[6], state[7]);
        for (int i = 0; i < RoundCount; i++)
        {
            uint s0 =
                RotateRight(a, 2) ^ RotateRight(a, 13) ^ RotateRight(a, 22);
            uint s1 =
                RotateRight(e, 6) ^ RotateRight(e, 11) ^ RotateRight(e, 25);
            uint choice = (e & f) ^ (~e & g);
            uint majority = (a & b) ^ (a & c) ^ (b & c);
            uint t1 = unchecked(h + s1 + choice + Constants[i] + w[i]);
            uint t2 = unchecked(s0 + majority);
            (e, f, g, h) = (unchecked(d + t1), e, f, g);
            (a, b, c, d) = (unchecked(t1 + t2), a, b, c);
        }
        // Bez dodania starego stanu kompresję znanego bloku dałoby się cofnąć.
        uint[] variables = { a, b, c, d, e, f, g, h };
        for (int i = 0; i < state.Length; i++)
        {
            state[i] = unchecked(state[i] + variables[i]);
        }
    }

    static byte[] ComputeSha256(byte[] message)
    {
        uint[] state = InitialState.ToArray();
        byte[] padded = PadMessage(message);
        for (int offset = 0; offset < padded.Length; offset += BlockSize)
        {
            CompressBlock(state, padded.AsSpan(offset, BlockSize));
        }
        var digest = new byte[4 * state.Length];
        for (int i = 0; i < state.Length; i++)
        {
            WriteUInt32BigEndian(digest.AsSpan(4 * i), state[i]);
        }
        return digest;
    }

    static void Main()
    {
        Console.InputEncoding = Encoding.UTF8;
        byte[] message = Encoding.UTF8.GetBytes(Console.ReadLine() ?? "");
        byte[] digest = ComputeSha256(message);
        Console.WriteLine(Convert.ToHexString(digest).ToLowerInvariant());
    }
}

// MD5: oblicza 128-bitowy skrót wiadomości. Kod służy do nauki.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: skrót zapisany 32 cyframi szesnastkowymi.
using System;
using System.Linq;
using System.Numerics;
using System.Text;
using static System.Buffers.Binary.BinaryPrimitives;

static class Program
{
    const int BlockSize = 64;
    const int StepCount = 64;

    static readonly int[,] Shifts = {
        { 7, 12, 17, 22 },
        { 5, 9, 14, 20 },
        { 4, 11, 16, 23 },
        { 6, 10, 15, 21 },
    };
    static readonly uint[] Constants =
        Enumerable.Range(0, StepCount).Select(ComputeConstant).ToArray();

    static uint ComputeConstant(int step)
    {
        return (uint)Math.ScaleB(Math.Abs(Math.Sin(step + 1)), 32);
    }

    static byte[] PadMessage(byte[] message)
    {
        // Oprócz zer dochodzi 9 bajtów: znacznik końca i długość w bitach.
        int blockCount = (message.Length + 9 + BlockSize - 1) / BlockSize;
        var padded = new byte[blockCount * BlockSize];
        message.CopyTo(padded, 0);
        padded[message.Length] = 0x80;
        long bitCount = 8L * message.Length;
        WriteInt64LittleEndian(padded.AsSpan(padded.Length - 8), bitCount);
        return padded;
    }

    static void CompressBlock(uint[] state, ReadOnlySpan<byte> block)
    {
        var (a, b, c, d) = (state[0], state[1], state[2], state[3]);
        for (int i = 0; i < StepCount; i++)
        {
            var (f, g) = (i / 16) switch {
                0 => ((b & c) | (~b & d), i),
                1 => ((d & b) | (~d & c), 5 * i + 1),
                2 => (b ^ c ^ d, 3 * i + 5),
                _ => (c ^ (b | ~d), 7 * i),
            };
            uint word = ReadUInt32LittleEndian(block.Slice(4 * (g % 16)));
            // Przepełnienie jest zamierzone: dodajemy modulo 2^32.
            uint total = unchecked(a + f + Constants[i] + word);
            int shift = Shifts[i / 16, i % 4];
            uint rotated = BitOperations.RotateLeft(total, shift);
            (a, b, c, d) = (d, unchecked(b + rotated), b, c);
        }
        uint[] variables = { a, b, c, d };
        for (int i = 0; i < state.Length; i++)
        {
            state[i] = unchecked(state[i] + variables[i]);
        }
    }

    static byte[] ComputeMd5(byte[] message)
    {
        uint[] state = { 0x67452301, 0xEFCDAB89, 0x98BADCFE, 0x10325476 };
        byte[] padded = PadMessage(message);
        for (int offset = 0; offset < padded.Length; offset += BlockSize)
        {
            CompressBlock(state, padded.AsSpan(offset, BlockSize));
        }
        var digest = new byte[4 * state.Length];
        for (int i = 0; i < state.Length; i++)
        {
            WriteUInt32LittleEndian(digest.AsSpan(4 * i), state[i]);
        }
        return digest;
    }

    static void Main()
    {
        Console.InputEncoding = Encoding.UTF8;
        byte[] message = Encoding.UTF8.GetBytes(Console.ReadLine() ?? "");
        byte[] digest = ComputeMd5(message);
        Console.WriteLine(Convert.ToHexString(digest).ToLowerInvariant());
    }
}

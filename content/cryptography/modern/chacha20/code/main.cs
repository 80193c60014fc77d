// ChaCha20: szyfruje albo odszyfrowuje wiadomość. Kod służy do nauki.
// Wejście: wiersze z kluczem, liczbą jednorazową, licznikiem i wiadomością.
// Wyjście: szyfrogram. Wszystko poza licznikiem jest szesnastkowe.
using System;
using System.Buffers.Binary;
using System.Numerics;
using System.Text;

static class Program
{
    const int BlockSize = 64;
    const int WordCount = 16;
    const int DoubleRoundCount = 10;

    static void ApplyQuarterRound(uint[] x, int a, int b, int c, int d)
    {
        x[a] = unchecked(x[a] + x[b]);
        x[d] = BitOperations.RotateLeft(x[d] ^ x[a], 16);
        x[c] = unchecked(x[c] + x[d]);
        x[b] = BitOperations.RotateLeft(x[b] ^ x[c], 12);
        x[a] = unchecked(x[a] + x[b]);
        x[d] = BitOperations.RotateLeft(x[d] ^ x[a], 8);
        x[c] = unchecked(x[c] + x[d]);
        x[b] = BitOperations.RotateLeft(x[b] ^ x[c], 7);
    }

    static void DecodeWords(ReadOnlySpan<byte> bytes, Span<uint> words)
    {
        for (int i = 0; i < bytes.Length / 4; i++)
        {
            var source = bytes.Slice(4 * i);
            words[i] = BinaryPrimitives.ReadUInt32LittleEndian(source);
        }
    }

    static byte[] GenerateBlock(byte[] key, byte[] nonce, uint counter)
    {
        var state = new uint[WordCount];
        DecodeWords(Encoding.ASCII.GetBytes("expand 32-byte k"), state);
        DecodeWords(key, state.AsSpan(4));
        state[12] = counter;
        DecodeWords(nonce, state.AsSpan(13));

        var x = (uint[])state.Clone();
        for (int i = 0; i < DoubleRoundCount; i++)
        {
            // Najpierw cztery kolumny, potem cztery przekątne.
            ApplyQuarterRound(x, 0, 4, 8, 12);
            ApplyQuarterRound(x, 1, 5, 9, 13);
            ApplyQuarterRound(x, 2, 6, 10, 14);
            ApplyQuarterRound(x, 3, 7, 11, 15);
            ApplyQuarterRound(x, 0, 5, 10, 15);
            ApplyQuarterRound(x, 1, 6, 11, 12);
            ApplyQuarterRound(x, 2, 7, 8, 13);
            ApplyQuarterRound(x, 3, 4, 9, 14);
        }
        var block = new byte[BlockSize];
        for (int i = 0; i < WordCount; i++)
        {
            // Bez dodania stanu dałoby się cofnąć rundy i odczytać klucz.
            uint word = unchecked(x[i] + state[i]);
            BinaryPrimitives.WriteUInt32LittleEndian(block.AsSpan(4 * i), word);
        }
        return block;
    }

    // Para (key, nonce) może posłużyć tylko do jednej wiadomości.
    static byte[] ApplyChaCha20(byte[] key, byte[] nonce, uint counter,
                                byte[] message)
    {
        var result = new byte[message.Length];
        byte[] keystream = Array.Empty<byte>();
        for (int i = 0; i < message.Length; i++)
        {
            if (i % BlockSize == 0)
            {
                uint blockIndex = (uint)(i / BlockSize);
                keystream = GenerateBlock(key, nonce, counter + blockIndex);
            }
            result[i] = (byte)(message[i] ^ keystream[i % BlockSize]);
        }
        return result;
    }

    static byte[] ReadHex()
    {
        return Convert.FromHexString((Console.ReadLine() ?? "").Trim());
    }

    static void Main()
    {
        byte[] key = ReadHex();
        byte[] nonce = ReadHex();
        uint counter = uint.Parse(Console.ReadLine() ?? "");
        byte[] message = ReadHex();
        byte[] result = ApplyChaCha20(key, nonce, counter, message);
        Console.WriteLine(Convert.ToHexString(result).ToLowerInvariant());
    }
}

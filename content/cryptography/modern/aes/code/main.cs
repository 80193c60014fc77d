// AES: szyfruje i odszyfrowuje pojedyncze bloki. Kod służy do nauki.
// Wejście: klucz, q, a potem q poleceń `E blok` lub `D blok`.
// Wyjście: wynik każdego polecenia. Klucz i bloki są szesnastkowe.
using System;
using System.Linq;

sealed class Aes
{
    const int BlockSize = 16;

    static readonly int[] Mix = { 2, 3, 1, 1 };
    static readonly int[] InverseMix = { 14, 11, 13, 9 };
    static readonly byte[] Sbox = new byte[256];
    static readonly byte[] InverseSbox = new byte[256];

    readonly int roundCount;
    readonly byte[] schedule;

    static Aes()
    {
        for (int value = 0; value < 256; value++)
        {
            Sbox[value] = ComputeSubstitute(value);
            InverseSbox[Sbox[value]] = (byte)value;
        }
    }

    public Aes(byte[] key)
    {
        roundCount = key.Length / 4 + 6;
        schedule = new byte[BlockSize * (roundCount + 1)];
        ExpandKey(key);
    }

    public byte[] EncryptBlock(byte[] block)
    {
        byte[] state = AddRoundKey(block, 0);
        for (int round = 1; round <= roundCount; round++)
        {
            state = ShiftRows(SubstituteBytes(state, Sbox), 1);
            if (round < roundCount)
            {
                state = MixColumns(state, Mix);
            }
            state = AddRoundKey(state, round);
        }
        return state;
    }

    public byte[] DecryptBlock(byte[] block)
    {
        byte[] state = block;
        for (int round = roundCount; round >= 1; round--)
        {
            state = AddRoundKey(state, round);
            if (round < roundCount)
            {
                state = MixColumns(state, InverseMix);
            }
            // Trzy przesunięcia w lewo to jedno w prawo.
            state = SubstituteBytes(ShiftRows(state, 3), InverseSbox);
        }
        return AddRoundKey(state, 0);
    }

    void ExpandKey(byte[] key)
    {
        key.CopyTo(schedule, 0);
        byte roundConstant = 1;
        for (int i = key.Length; i < schedule.Length; i += 4)
        {
            byte[] word = schedule.AsSpan(i - 4, 4).ToArray();
            if (i % key.Length == 0)
            {
                byte[] rotated = { word[1], word[2], word[3], word[0] };
                word = SubstituteBytes(rotated, Sbox);
                word[0] ^= roundConstant;
                roundConstant = MultiplyBytes(roundConstant, 2);
            }
            else if (key.Length == 32 && i % 32 == 16)
            {
                // Tylko AES-256 podstawia także w połowie długości klucza.
                word = SubstituteBytes(word, Sbox);
            }
            for (int k = 0; k < 4; k++)
            {
                word[k] ^= schedule[i + k - key.Length];
            }
            word.CopyTo(schedule, i);
        }
    }

    byte[] AddRoundKey(byte[] state, int round)
    {
        var result = new byte[BlockSize];
        for (int i = 0; i < BlockSize; i++)
        {
            result[i] = (byte)(state[i] ^ schedule[BlockSize * round + i]);
        }
        return result;
    }

    static byte[] SubstituteBytes(byte[] bytes, byte[] table)
    {
        return Array.ConvertAll(bytes, value => table[value]);
    }

    // Stan leży kolumnami, więc bajt i należy do wiersza i % 4.
    static byte[] ShiftRows(byte[] state, int shift)
    {
        var shifted = new byte[BlockSize];
        for (int i = 0; i < BlockSize; i++)
        {
            shifted[i] = state[(i + 4 * shift * (i % 4)) % BlockSize];
        }
        return shifted;
    }

    static byte[] MixColumns(byte[] state, int[] coefficients)
    {
        var mixed = new byte[BlockSize];
        for (int i = 0; i < BlockSize; i++)
        {
            int columnStart = i - i % 4;
            for (int k = 0; k < 4; k++)
            {
                byte value = state[columnStart + (i + k) % 4];
                mixed[i] ^= MultiplyBytes(value, coefficients[k]);
            }
        }
        return mixed;
    }

    // Mnoży w ciele GF(2^8): sumuje podwojenia a wskazane bitami b.
    static byte MultiplyBytes(int a, int b)
    {
        int product = 0;
        for (; b > 0; b >>= 1)
        {
            if ((b & 1) != 0)
            {
                product ^= a;
            }
            a <<= 1;
            if (a > 0xFF)
            {
                a ^= 0x11B;
            }
        }
        return (byte)product;
    }

    static byte ComputeSubstitute(int value)
    {
        // Zero nie ma odwrotności, więc w jej miejsce bierzemy zero.
        int inverse = 0;
        while (value != 0 && MultiplyBytes(value, inverse) != 1)
        {
            inverse++;
        }
        int result = 0x63;
        for (int shift = 0; shift <= 4; shift++)
        {
            result ^= (inverse << shift) | (inverse >> (8 - shift));
        }
        return (byte)(result & 0xFF);
    }
}

static class Program
{
    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        var aes = new Aes(Convert.FromHexString(tokens[0]));
        int commandCount = int.Parse(tokens[1]);
        for (int i = 1; i <= commandCount; i++)
        {
            bool isEncryption = tokens[2 * i] == "E";
            byte[] block = Convert.FromHexString(tokens[2 * i + 1]);
            byte[] result = isEncryption ? aes.EncryptBlock(block)
                                         : aes.DecryptBlock(block);
            Console.WriteLine(Convert.ToHexString(result).ToLowerInvariant());
        }
    }
}

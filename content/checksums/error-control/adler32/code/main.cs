// Adler-32: oblicza sumę kontrolną złożoną z dwóch 16-bitowych liczników.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: suma zapisana ośmioma cyframi szesnastkowymi.
using System;
using System.Text;

static class Program
{
    // Największa liczba pierwsza mniejsza od 2^16.
    const uint Modulus = 65521;

    static uint ComputeAdler32(ReadOnlySpan<byte> data)
    {
        uint a = 1;
        uint b = 0;
        foreach (byte value in data)
        {
            a = (a + value) % Modulus;
            // Im wcześniejszy bajt, tym więcej razy trafia do b.
            b = (b + a) % Modulus;
        }
        return (b << 16) | a;
    }

    static void Main()
    {
        Console.InputEncoding = Encoding.UTF8;
        byte[] data = Encoding.UTF8.GetBytes(Console.ReadLine() ?? "");
        Console.WriteLine(ComputeAdler32(data).ToString("x8"));
    }
}

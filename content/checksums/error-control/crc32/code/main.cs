// CRC-32: oblicza sumę kontrolną stosowaną w formatach ZIP i PNG.
// Wejście: jeden wiersz, traktowany jako bajty UTF-8.
// Wyjście: suma zapisana ośmioma cyframi szesnastkowymi.
using System;
using System.Linq;
using System.Text;

static class Program
{
    const uint ReversedPolynomial = 0xEDB88320;

    static readonly uint[] Table =
        Enumerable.Range(0, 256).Select(ComputeTableEntry).ToArray();

    // Wykonuje osiem kroków dzielenia dla rejestru równego `index`.
    static uint ComputeTableEntry(int index)
    {
        uint entry = (uint)index;
        for (int step = 0; step < 8; step++)
        {
            bool isOdd = (entry & 1) == 1;
            entry = isOdd ? (entry >> 1) ^ ReversedPolynomial : entry >> 1;
        }
        return entry;
    }

    static uint ComputeCrc32(ReadOnlySpan<byte> data)
    {
        // Dzięki jedynkom na starcie liczą się też początkowe bajty zerowe.
        uint crc = uint.MaxValue;
        foreach (byte value in data)
        {
            crc = (crc >> 8) ^ Table[(crc ^ value) & 0xFF];
        }
        return ~crc;
    }

    static void Main()
    {
        Console.InputEncoding = Encoding.UTF8;
        byte[] data = Encoding.UTF8.GetBytes(Console.ReadLine() ?? "");
        Console.WriteLine(ComputeCrc32(data).ToString("x8"));
    }
}

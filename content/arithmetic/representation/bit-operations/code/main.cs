// Operacje bitowe: odczyt i zmiana bitu oraz zliczanie jedynek.
// Wejście: q, a potem q par: 32-bitowa liczba x i numer bitu k (0–30).
// Wyjście: bit; x po jego ustawieniu, wyzerowaniu, odwróceniu; liczba jedynek.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    static int GetBit(int x, int k) => (x >> k) & 1;

    static int SetBit(int x, int k) => x | (1 << k);

    static int ClearBit(int x, int k) => x & ~(1 << k);

    static int ToggleBit(int x, int k) => x ^ (1 << k);

    static int CountOnes(int x)
    {
        // W typie bez znaku bit 31 nie różni się od pozostałych.
        uint bits = unchecked((uint)x);
        int count = 0;
        while (bits != 0)
        {
            // Usuwamy najmłodszą jedynkę.
            bits &= bits - 1;
            count++;
        }
        return count;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int queryCount = int.Parse(tokens[0]);
        for (int i = 0; i < queryCount; i++)
        {
            int x = int.Parse(tokens[2 * i + 1]);
            int k = int.Parse(tokens[2 * i + 2]);
            Console.Write($"{GetBit(x, k)} {SetBit(x, k)} {ClearBit(x, k)} ");
            Console.WriteLine($"{ToggleBit(x, k)} {CountOnes(x)}");
        }
    }
}

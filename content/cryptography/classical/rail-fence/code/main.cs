// Szyfr płotkowy: zapisuje tekst zygzakiem w k wierszach i czyta wierszami.
// Wejście: q, a potem q wierszy: E (szyfruj) albo D (odszyfruj), k, tekst.
// Wyjście: wynik każdego polecenia w osobnym wierszu.
using System;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    // Zwraca indeksy tekstu jawnego w kolejności czytania wierszami.
    static List<int> BuildReadingOrder(int length, int rowCount)
    {
        int period = Math.Max(1, 2 * (rowCount - 1));
        var order = new List<int>(length);
        for (int row = 0; row < Math.Min(rowCount, length); row++)
        {
            int index = row;
            int step = period - 2 * row;
            while (index < length)
            {
                // W skrajnych wierszach co drugi skok ma długość zero.
                if (step > 0)
                {
                    order.Add(index);
                }
                index += step;
                step = period - step;
            }
        }
        return order;
    }

    static string EncryptRailFence(string plaintext, int rowCount)
    {
        List<int> order = BuildReadingOrder(plaintext.Length, rowCount);
        return string.Concat(order.Select(index => plaintext[index]));
    }

    static string DecryptRailFence(string ciphertext, int rowCount)
    {
        List<int> order = BuildReadingOrder(ciphertext.Length, rowCount);
        var plaintext = new char[ciphertext.Length];
        for (int j = 0; j < order.Count; j++)
        {
            plaintext[order[j]] = ciphertext[j];
        }
        return new string(plaintext);
    }

    static void Main()
    {
        int queryCount = int.Parse(Console.ReadLine() ?? "0");
        for (int i = 0; i < queryCount; i++)
        {
            string line = Console.ReadLine() ?? "";
            var tokens = line.Split(' ', StringSplitOptions.RemoveEmptyEntries);
            int rowCount = int.Parse(tokens[1]);
            if (tokens[0] == "E")
            {
                Console.WriteLine(EncryptRailFence(tokens[2], rowCount));
            }
            else
            {
                Console.WriteLine(DecryptRailFence(tokens[2], rowCount));
            }
        }
    }
}

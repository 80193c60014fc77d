// Bit parzystości: zabezpiecza i sprawdza wiersze oraz kolumny bloku bitów.
// Wejście: r, potem r słów danych i r + 1 wierszy odebranego bloku.
// Wyjście: blok do wysłania, potem nieparzyste wiersze i kolumny odebranego.
using System;
using System.Linq;

static class Program
{
    static int ComputeParity(string bits)
    {
        // Każda jedynka odwraca wynik, a zero go nie zmienia.
        return bits.Aggregate(0, (parity, bit) => parity ^ (bit - '0'));
    }

    static string[] GetColumns(string[] rows)
    {
        var columns = new string[rows[0].Length];
        for (int j = 0; j < columns.Length; j++)
        {
            columns[j] = string.Concat(rows.Select(row => row[j]));
        }
        return columns;
    }

    static string[] EncodeBlock(string[] words)
    {
        var rows = words.Select(word => word + ComputeParity(word)).ToArray();
        // Ostatni wiersz obejmuje też kolumnę dopisanych bitów.
        var parityRow = string.Concat(GetColumns(rows).Select(ComputeParity));
        return rows.Append(parityRow).ToArray();
    }

    static int[] FindOddIndexes(string[] words)
    {
        var indexes = Enumerable.Range(0, words.Length);
        return indexes.Where(i => ComputeParity(words[i]) == 1).ToArray();
    }

    static string[] ReadBlock(int rowCount)
    {
        var rows = new string[rowCount];
        for (int i = 0; i < rowCount; i++)
        {
            rows[i] = (Console.ReadLine() ?? "").Trim();
        }
        return rows;
    }

    static string FormatIndexes(int[] indexes)
    {
        return indexes.Length == 0 ? "BRAK" : string.Join(" ", indexes);
    }

    static void Main()
    {
        int wordCount = int.Parse(Console.ReadLine() ?? "0");
        foreach (string row in EncodeBlock(ReadBlock(wordCount)))
        {
            Console.WriteLine(row);
        }
        string[] received = ReadBlock(wordCount + 1);
        Console.WriteLine(FormatIndexes(FindOddIndexes(received)));
        Console.WriteLine(FormatIndexes(FindOddIndexes(GetColumns(received))));
    }
}

// Macierz rzadka w formacie CSR: budowa, odczyt i mnożenie przez wektor.
// Wejście: n, m, t, potem t trójek i j v, wektor x, q oraz q par i j.
// Wyjście: trzy tablice CSR, iloczyn Ax i odczytane elementy.
using System;
using System.Collections.Generic;
using System.Linq;

record Entry(int Row, int Column, long Value);

class SparseMatrix
{
    // Wiersz i zajmuje indeksy [rowStarts[i], rowStarts[i + 1]).
    readonly int[] rowStarts;
    readonly List<int> columns = new();
    readonly List<long> values = new();

    public SparseMatrix(int rowCount, IEnumerable<Entry> entries)
    {
        rowStarts = new int[rowCount + 1];
        // Wpisy dotyczące tej samej komórki tworzą jedną grupę.
        var cells = entries.GroupBy(entry => (entry.Row, entry.Column));
        foreach (var cell in cells.OrderBy(cell => cell.Key))
        {
            long value = cell.Sum(entry => entry.Value);
            if (value != 0)
            {
                columns.Add(cell.Key.Column);
                values.Add(value);
                rowStarts[cell.Key.Row + 1]++;
            }
        }
        // Sumy prefiksowe zamieniają długości wierszy na ich początki.
        for (int row = 0; row < rowCount; row++)
        {
            rowStarts[row + 1] += rowStarts[row];
        }
    }

    public IReadOnlyList<int> RowStarts => rowStarts;
    public IReadOnlyList<int> Columns => columns;
    public IReadOnlyList<long> Values => values;

    public long GetValue(int row, int column)
    {
        int start = rowStarts[row];
        int length = rowStarts[row + 1] - start;
        int k = columns.BinarySearch(start, length, column, comparer: null);
        return k >= 0 ? values[k] : 0;
    }

    public long[] MultiplyVector(long[] x)
    {
        var product = new long[rowStarts.Length - 1];
        for (int row = 0; row < product.Length; row++)
        {
            for (int k = rowStarts[row]; k < rowStarts[row + 1]; k++)
            {
                product[row] += values[k] * x[columns[k]];
            }
        }
        return product;
    }
}

static class Program
{
    static void Main()
    {
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int ReadInt() => int.Parse(tokens.Dequeue());
        long ReadLong() => long.Parse(tokens.Dequeue());

        int rowCount = ReadInt();
        int columnCount = ReadInt();
        var entries = new Entry[ReadInt()];
        for (int k = 0; k < entries.Length; k++)
        {
            entries[k] = new Entry(ReadInt(), ReadInt(), ReadLong());
        }
        var x = new long[columnCount];
        for (int column = 0; column < columnCount; column++)
        {
            x[column] = ReadLong();
        }
        var matrix = new SparseMatrix(rowCount, entries);
        Console.WriteLine(string.Join(" ", matrix.RowStarts));
        Console.WriteLine(string.Join(" ", matrix.Columns));
        Console.WriteLine(string.Join(" ", matrix.Values));
        Console.WriteLine(string.Join(" ", matrix.MultiplyVector(x)));
        int queryCount = ReadInt();
        for (int i = 0; i < queryCount; i++)
        {
            Console.WriteLine(matrix.GetValue(ReadInt(), ReadInt()));
        }
    }
}

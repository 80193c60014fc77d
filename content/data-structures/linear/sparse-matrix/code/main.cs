// Macierz rzadka w formacie CSR: budowa, odczyt, zapis i mnożenie przez wektor.
// Wejście: n, m, t, t trójek i j v, u, u przypisań, wektor x, q oraz q par i j.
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
        int k = FindIndex(row, column);
        return k >= 0 ? values[k] : 0;
    }

    // Wpisanie zera usuwa element z tablic.
    public void SetValue(int row, int column, long value)
    {
        int k = FindIndex(row, column);
        bool isStored = k >= 0;
        if (isStored && value != 0)
        {
            values[k] = value;
        }
        else if (isStored)
        {
            columns.RemoveAt(k);
            values.RemoveAt(k);
            ShiftRowsAfter(row, -1);
        }
        else if (value != 0)
        {
            columns.Insert(~k, column);
            values.Insert(~k, value);
            ShiftRowsAfter(row, 1);
        }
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

    // Ujemny wynik k oznacza brak elementu; jego miejsce to indeks ~k.
    int FindIndex(int row, int column)
    {
        int start = rowStarts[row];
        int length = rowStarts[row + 1] - start;
        return columns.BinarySearch(start, length, column, comparer: null);
    }

    void ShiftRowsAfter(int row, int offset)
    {
        for (int i = row + 1; i < rowStarts.Length; i++)
        {
            rowStarts[i] += offset;
        }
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
        var matrix = new SparseMatrix(rowCount, entries);
        int updateCount = ReadInt();
        for (int i = 0; i < updateCount; i++)
        {
            matrix.SetValue(ReadInt(), ReadInt(), ReadLong());
        }
        var x = new long[columnCount];
        for (int column = 0; column < columnCount; column++)
        {
            x[column] = ReadLong();
        }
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

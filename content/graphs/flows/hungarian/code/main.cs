// Metoda węgierska: najtańszy przydział różnych kolumn do wierszy tabeli.
// Wejście: n i m (n <= m), a potem n wierszy po m kosztów.
// Wyjście: najmniejszy koszt, a pod nim kolumny kolejnych wierszy.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

static class Program
{
    const int None = -1;

    // Zwraca kolumnę przydzieloną każdemu wierszowi.
    static int[] Hungarian(long[,] costs)
    {
        int n = costs.GetLength(0);
        int m = costs.GetLength(1);
        var u = new long[n];
        var v = new long[m];
        int[] columnOfRow = Enumerable.Repeat(None, n).ToArray();
        int[] rowOfColumn = Enumerable.Repeat(None, m).ToArray();
        var previousRows = new int[m];
        for (int row = 0; row < n; row++)
        {
            AugmentMatching(FindFreeColumn(row));
        }
        return columnOfRow;

        int FindFreeColumn(int startRow)
        {
            // Zapas: najmniejszy koszt zredukowany w odwiedzonych wierszach.
            long[] slack = Enumerable.Repeat(long.MaxValue, m).ToArray();
            var unvisitedColumns = Enumerable.Range(0, m).ToList();
            var visitedColumns = new List<int>();
            int row = startRow;
            while (row != None)
            {
                foreach (int j in unvisitedColumns)
                {
                    long reducedCost = costs[row, j] - u[row] - v[j];
                    if (reducedCost < slack[j])
                    {
                        slack[j] = reducedCost;
                        previousRows[j] = row;
                    }
                }
                int column = unvisitedColumns.MinBy(j => slack[j]);
                // Zmiana potencjałów daje nowe zero i zachowuje zera w parach.
                long delta = slack[column];
                u[startRow] += delta;
                foreach (int j in visitedColumns)
                {
                    u[rowOfColumn[j]] += delta;
                    v[j] -= delta;
                }
                foreach (int j in unvisitedColumns)
                {
                    slack[j] -= delta;
                }
                unvisitedColumns.Remove(column);
                visitedColumns.Add(column);
                row = rowOfColumn[column];
            }
            return visitedColumns.Last();
        }

        // Wiersze ze ścieżki biorą nowe kolumny i zwalniają dotychczasowe.
        void AugmentMatching(int column)
        {
            while (column != None)
            {
                int row = previousRows[column];
                int releasedColumn = columnOfRow[row];
                columnOfRow[row] = column;
                rowOfColumn[column] = row;
                column = releasedColumn;
            }
        }
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int n = int.Parse(tokens.Dequeue());
        int m = int.Parse(tokens.Dequeue());
        var costs = new long[n, m];
        for (int i = 0; i < n; i++)
        {
            for (int j = 0; j < m; j++)
            {
                costs[i, j] = long.Parse(tokens.Dequeue());
            }
        }

        int[] columns = Hungarian(costs);

        long totalCost = Enumerable.Range(0, n).Sum(i => costs[i, columns[i]]);
        Console.WriteLine(totalCost);
        Console.WriteLine(string.Join(" ", columns));
    }
}

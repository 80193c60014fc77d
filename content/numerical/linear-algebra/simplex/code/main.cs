// Algorytm sympleks: maksymalizuje cx przy warunkach Ax <= b oraz x >= 0.
// Wejście: n i m, potem n współczynników c oraz m wierszy macierzy [A | b].
// Wyjście: maksimum i wartości zmiennych albo BRAK, albo INF.
using System;
using System.Globalization;
using System.Linq;

enum Status
{
    Optimal,
    Infeasible,
    Unbounded,
}

sealed record Solution(Status Status, double Value, double[] X);

// Wiersz m opisuje cel, a kolumna p prawe strony.
sealed class Tableau
{
    const double Epsilon = 1e-9;
    const int None = -1;

    readonly int n;
    readonly int m;
    readonly int p;
    readonly double[][] rows;
    readonly int[] basis;

    public Tableau(double[][] a, double[] b, double[] c)
    {
        n = c.Length;
        m = b.Length;
        p = n + m;
        basis = Enumerable.Range(n, m).ToArray();
        double[] objective = Array.ConvertAll(c, value => -value);
        var padding = new double[m + 1];
        rows = a.Append(objective)
                   .Select(row => row.Concat(padding).ToArray())
                   .ToArray();
        for (int i = 0; i < m; i++)
        {
            rows[i][n + i] = 1;
            rows[i][p] = b[i];
        }
    }

    // Usuwa ujemne prawe strony, o ile warunki nie są sprzeczne.
    public bool MakeFeasible()
    {
        int row;
        while ((row = FindInfeasibleRow()) != None)
        {
            int column = FindNegativeColumn(row);
            if (column == None)
            {
                return false;
            }
            ApplyPivot(row, column);
        }
        return true;
    }

    // Dochodzi do optimum, o ile funkcja celu jest ograniczona.
    public bool MaximizeObjective()
    {
        int column;
        while ((column = FindNegativeColumn(m)) != None)
        {
            int row = FindLeavingRow(column);
            if (row == None)
            {
                return false;
            }
            ApplyPivot(row, column);
        }
        return true;
    }

    public Solution GetSolution()
    {
        var values = new double[p];
        for (int i = 0; i < m; i++)
        {
            values[basis[i]] = rows[i][p];
        }
        double[] x = values.Take(n).ToArray();
        return new Solution(Status.Optimal, rows[m][p], x);
    }

    // Reguła Blanda: najmniejszy numer zmiennej chroni przed zapętleniem.
    int ChooseByBland(int best, int row)
    {
        return best == None || basis[row] < basis[best] ? row : best;
    }

    int FindNegativeColumn(int row)
    {
        return Array.FindIndex(rows[row], 0, p, value => value < -Epsilon);
    }

    int FindInfeasibleRow()
    {
        var candidates =
            Enumerable.Range(0, m).Where(i => rows[i][p] < -Epsilon);
        return candidates.Aggregate(None, ChooseByBland);
    }

    int FindLeavingRow(int column)
    {
        int best = None;
        double minRatio = double.PositiveInfinity;
        for (int i = 0; i < m; i++)
        {
            if (rows[i][column] <= Epsilon)
            {
                continue;
            }
            double ratio = rows[i][p] / rows[i][column];
            if (ratio < minRatio - Epsilon)
            {
                minRatio = ratio;
                best = i;
            }
            else if (ratio <= minRatio + Epsilon)
            {
                best = ChooseByBland(best, i);
            }
        }
        return best;
    }

    void ApplyPivot(int row, int column)
    {
        double pivot = rows[row][column];
        double[] pivotRow = rows[row].Select(value => value / pivot).ToArray();
        foreach (double[] values in rows)
        {
            double factor = values[column];
            for (int j = 0; j <= p; j++)
            {
                values[j] -= factor * pivotRow[j];
            }
        }
        rows[row] = pivotRow;
        basis[row] = column;
    }
}

static class Program
{
    static Solution Simplex(double[][] a, double[] b, double[] c)
    {
        var tableau = new Tableau(a, b, c);
        if (!tableau.MakeFeasible())
        {
            return new Solution(Status.Infeasible, 0, Array.Empty<double>());
        }
        if (!tableau.MaximizeObjective())
        {
            return new Solution(Status.Unbounded, 0, Array.Empty<double>());
        }
        return tableau.GetSolution();
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int n = int.Parse(tokens[0]);
        int m = int.Parse(tokens[1]);
        double[] numbers = tokens.Skip(2).Select(double.Parse).ToArray();
        double[] c = numbers.Take(n).ToArray();
        double[][] rows = numbers.Skip(n).Chunk(n + 1).Take(m).ToArray();
        double[][] a = rows.Select(row => row.Take(n).ToArray()).ToArray();
        double[] b = rows.Select(row => row[n]).ToArray();
        var (status, maximum, x) = Simplex(a, b, c);
        if (status == Status.Optimal)
        {
            var values = x.Select(value => value.ToString("F6"));
            Console.WriteLine(maximum.ToString("F6"));
            Console.WriteLine(string.Join(" ", values));
        }
        else
        {
            Console.WriteLine(status == Status.Infeasible ? "BRAK" : "INF");
        }
    }
}

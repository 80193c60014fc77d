// Rozszerzony algorytm Euklidesa: znajduje d = NWD(a, b) = a * x + b * y.
// Wejście: liczba par, a potem pary liczb całkowitych a i b.
// Wyjście: d, x, y z wersji iteracyjnej, a pod nimi z rekurencyjnej.
using System;
using System.Globalization;
using System.Linq;

// Każdy wiersz spełnia równość R = a * X + b * Y.
readonly record struct Row(long R, long X, long Y);

static class Program
{
    // Dla ujemnych danych R może wyjść ujemne; znak zmieniamy w całym wierszu.
    static Row NormalizeSign(Row row)
    {
        return row.R < 0 ? new Row(-row.R, -row.X, -row.Y) : row;
    }

    static Row ExtendedEuclid(long a, long b)
    {
        var u = new Row(a, 1, 0);
        var v = new Row(b, 0, 1);
        while (v.R != 0)
        {
            long q = u.R / v.R;
            var w = new Row(u.R - q * v.R, u.X - q * v.X, u.Y - q * v.Y);
            (u, v) = (v, w);
        }
        return NormalizeSign(u);
    }

    static Row ExtendedEuclidRecursive(long a, long b)
    {
        if (b == 0)
        {
            return NormalizeSign(new Row(a, 1, 0));
        }
        var (d, x, y) = ExtendedEuclidRecursive(b, a % b);
        // Do równości dla mniejszej pary wstawiamy a mod b = a - q * b.
        long q = a / b;
        return new Row(d, y, x - q * y);
    }

    static void PrintRow(Row row)
    {
        Console.WriteLine($"{row.R} {row.X} {row.Y}");
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int queryCount = int.Parse(tokens[0]);
        for (int i = 0; i < queryCount; i++)
        {
            long a = long.Parse(tokens[2 * i + 1]);
            long b = long.Parse(tokens[2 * i + 2]);
            PrintRow(ExtendedEuclid(a, b));
            PrintRow(ExtendedEuclidRecursive(a, b));
        }
    }
}

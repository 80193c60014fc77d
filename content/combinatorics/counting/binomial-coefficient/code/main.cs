// Symbol Newtona: liczy sposoby wybrania k elementów spośród n.
// Wejście: liczba n od 0 do 66 i liczba k.
// Wyjście: symbol „n po k”, a pod nim wiersz n trójkąta Pascala.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    static long BinomialCoefficient(int n, int k)
    {
        if (k < 0 || k > n)
        {
            return 0;
        }
        k = Math.Min(k, n - k);
        long value = 1;
        for (int i = 1; i <= k; i++)
        {
            long factor = n - i + 1;
            // To value * factor / i, ale bez iloczynu większego od wyniku.
            value = (value / i) * factor + (value % i) * factor / i;
        }
        return value;
    }

    static long[] BuildPascalRow(int n)
    {
        var row = new long[n + 1];
        for (int i = 0; i <= n; i++)
        {
            row[i] = 1;
            // Od prawej, żeby lewy sąsiad pochodził z poprzedniego wiersza.
            for (int j = i - 1; j > 0; j--)
            {
                row[j] += row[j - 1];
            }
        }
        return row;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int n = int.Parse(tokens[0]);
        int k = int.Parse(tokens[1]);
        Console.WriteLine(BinomialCoefficient(n, k));
        Console.WriteLine(string.Join(" ", BuildPascalRow(n)));
    }
}

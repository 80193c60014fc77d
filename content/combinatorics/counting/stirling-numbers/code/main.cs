// Liczby Stirlinga i Bella: zliczają podziały zbioru na bloki i na cykle.
// Wejście: liczba n od 0 do 20.
// Wyjście: wiersz liczb S(n, k), liczba B(n) i wiersz liczb c(n, k).
using System;
using System.Linq;

static class Program
{
    static long[] StirlingSecondKind(int n)
    {
        var row = new long[n + 1];
        row[0] = 1;
        for (int i = 1; i <= n; i++)
        {
            // Element i tworzy nowy blok albo dołącza do jednego z k bloków.
            for (int k = i; k > 0; k--)
            {
                row[k] = row[k - 1] + k * row[k];
            }
            row[0] = 0;
        }
        return row;
    }

    static long[] StirlingFirstKind(int n)
    {
        var row = new long[n + 1];
        row[0] = 1;
        for (int i = 1; i <= n; i++)
        {
            // Element i tworzy nowy cykl albo staje za jednym z i - 1 innych.
            for (int k = i; k > 0; k--)
            {
                row[k] = row[k - 1] + (i - 1) * row[k];
            }
            row[0] = 0;
        }
        return row;
    }

    static long BellNumber(int n) => StirlingSecondKind(n).Sum();

    static void Main()
    {
        int n = int.Parse(Console.In.ReadToEnd());
        Console.WriteLine(string.Join(" ", StirlingSecondKind(n)));
        Console.WriteLine(BellNumber(n));
        Console.WriteLine(string.Join(" ", StirlingFirstKind(n)));
    }
}

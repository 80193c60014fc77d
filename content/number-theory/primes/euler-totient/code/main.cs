// Funkcja Eulera: zlicza liczby od 1 do n względnie pierwsze z n.
// Wejście: q i m, a potem q liczb.
// Wyjście: wartości dla tych liczb, a pod nimi wartości dla 1, ..., m.
using System;
using System.Linq;

static class Program
{
    static long ComputeTotient(long n)
    {
        long totient = n;
        for (long p = 2; p * p <= n; p++)
        {
            if (n % p == 0)
            {
                // Czynnik p zmniejsza wynik raz, niezależnie od wykładnika.
                totient -= totient / p;
                while (n % p == 0)
                {
                    n /= p;
                }
            }
        }
        // W n mógł zostać jeszcze jeden czynnik pierwszy.
        if (n > 1)
        {
            totient -= totient / n;
        }
        return totient;
    }

    static int[] SieveTotients(int limit)
    {
        int[] totients = Enumerable.Range(0, limit + 1).ToArray();
        for (int p = 2; p <= limit; p++)
        {
            // Nietknięta komórka oznacza, że p jest liczbą pierwszą.
            if (totients[p] == p)
            {
                for (int multiple = p; multiple <= limit; multiple += p)
                {
                    totients[multiple] -= totients[multiple] / p;
                }
            }
        }
        return totients;
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int limit = int.Parse(tokens[1]);
        var numbers = tokens.Skip(2).Select(long.Parse);
        Console.WriteLine(string.Join(" ", numbers.Select(ComputeTotient)));
        Console.WriteLine(string.Join(" ", SieveTotients(limit).Skip(1)));
    }
}

// Działania na cyfrach: rozkłada liczbę na cyfry dzieleniem przez 10.
// Wejście: q, a potem q liczb całkowitych.
// Wyjście: liczba cyfr, ich suma, pierwiastek cyfrowy i odwrócona liczba.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    static int CountDigits(long n)
    {
        // Zaczynamy od 1, bo zero też ma jedną cyfrę.
        int count = 1;
        for (long rest = Math.Abs(n); rest >= 10; rest /= 10)
        {
            count++;
        }
        return count;
    }

    static int SumDigits(long n)
    {
        int total = 0;
        for (long rest = Math.Abs(n); rest > 0; rest /= 10)
        {
            total += (int)(rest % 10);
        }
        return total;
    }

    static int FindDigitalRoot(long n)
    {
        int root = SumDigits(n);
        while (root >= 10)
        {
            root = SumDigits(root);
        }
        return root;
    }

    static long ReverseDigits(long n)
    {
        long result = 0;
        for (long rest = Math.Abs(n); rest > 0; rest /= 10)
        {
            // Mnożenie przez 10 robi na końcu miejsce na odciętą cyfrę.
            result = 10 * result + rest % 10;
        }
        return Math.Sign(n) * result;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        var tokens = input.Split().Where(token => token != "");
        foreach (long n in tokens.Skip(1).Select(long.Parse))
        {
            Console.Write($"{CountDigits(n)} {SumDigits(n)} ");
            Console.WriteLine($"{FindDigitalRoot(n)} {ReverseDigits(n)}");
        }
    }
}

// Kod Graya: koduje i dekoduje liczby nieujemne.
// Wejście: długość słowa n, liczba q, a potem q liczb.
// Wyjście: słowa n-bitowe, potem każda liczba zakodowana i zdekodowana.
using System;
using System.Linq;

static class Program
{
    static long ToGray(long number)
    {
        // Jedynka powstaje tam, gdzie bit różni się od lewego sąsiada.
        return number ^ (number >> 1);
    }

    static long FromGray(long code)
    {
        // Bit liczby to XOR bitów kodu od tej samej pozycji wzwyż.
        long number = 0;
        while (code > 0)
        {
            number ^= code;
            code >>= 1;
        }
        return number;
    }

    static string FormatWord(long code, int n)
    {
        return Convert.ToString(code, 2).PadLeft(n, '0');
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int n = int.Parse(tokens[0]);
        var numbers = Enumerable.Range(0, 1 << n);
        var words = numbers.Select(number => FormatWord(ToGray(number), n));
        Console.WriteLine(string.Join(" ", words));
        foreach (long value in tokens.Skip(2).Select(long.Parse))
        {
            Console.WriteLine($"{ToGray(value)} {FromGray(value)}");
        }
    }
}

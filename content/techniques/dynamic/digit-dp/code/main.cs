// Programowanie dynamiczne po cyfrach: liczby od a do b o sumie cyfr s.
// Wejście: q, a potem q zapytań a b s k, w których 0 <= a <= b < 10^18.
// Wyjście: ile jest takich liczb i która stoi na miejscu k (lub BRAK).
using System;
using System.Collections.Generic;
using System.Linq;

sealed class DigitSumTable
{
    const int MaxDigits = 18;
    const int MaxSum = 9 * MaxDigits;

    readonly long[,] counts = new long[MaxDigits + 1, MaxSum + 1];

    public DigitSumTable()
    {
        counts[0, 0] = 1;
        for (int length = 1; length <= MaxDigits; length++)
        {
            for (int sum = 0; sum <= MaxSum; sum++)
            {
                for (int digit = 0; digit <= 9; digit++)
                {
                    counts[length, sum] += GetCount(length - 1, sum - digit);
                }
            }
        }
    }

    public long CountBelow(long limit, int sum)
    {
        string digits = limit.ToString();
        int length = digits.Length;
        long count = 0;
        foreach (char character in digits)
        {
            int limitDigit = character - '0';
            length--;
            // Po cyfrze mniejszej niż w granicy dalsze mogą być dowolne.
            for (int digit = 0; digit < limitDigit; digit++)
            {
                count += GetCount(length, sum - digit);
            }
            sum -= limitDigit;
        }
        return count;
    }

    // Liczba o numerze rank, liczonym od zera, musi istnieć.
    public long FindByRank(long rank, int sum)
    {
        long number = 0;
        for (int length = MaxDigits - 1; length >= 0; length--)
        {
            // Pomijamy całe bloki liczb mniejszych od szukanej.
            int digit = 0;
            while (rank >= GetCount(length, sum - digit))
            {
                rank -= GetCount(length, sum - digit);
                digit++;
            }
            number = 10 * number + digit;
            sum -= digit;
        }
        return number;
    }

    // Zwraca liczbę ciągów cyfr o danej długości i sumie.
    long GetCount(int length, int sum)
    {
        return 0 <= sum && sum <= MaxSum ? counts[length, sum] : 0;
    }
}

static class Program
{
    static void Main()
    {
        var table = new DigitSumTable();
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int queryCount = int.Parse(tokens.Dequeue());
        for (int i = 0; i < queryCount; i++)
        {
            long a = long.Parse(tokens.Dequeue());
            long b = long.Parse(tokens.Dequeue());
            int s = int.Parse(tokens.Dequeue());
            long k = long.Parse(tokens.Dequeue());
            long skipped = table.CountBelow(a, s);
            long count = table.CountBelow(b + 1, s) - skipped;
            if (k <= count)
            {
                long number = table.FindByRank(skipped + k - 1, s);
                Console.WriteLine($"{count} {number}");
            }
            else
            {
                Console.WriteLine($"{count} BRAK");
            }
        }
    }
}

// Ciąg Fibonacciego: oblicza wyraz F(n), gdzie F(0) = 0 i F(1) = 1.
// Wejście: liczba n od 0 do 92.
// Wyjście: F(n) z pętli, a niżej z rekurencji ze spamiętywaniem.
using System;

static class Program
{
    static long Fibonacci(int n)
    {
        if (n == 0)
        {
            return 0;
        }
        long previous = 0;
        long current = 1;
        // Po każdym obrocie zmienne przechowują F(i - 1) oraz F(i).
        for (int i = 2; i <= n; i++)
        {
            (previous, current) = (current, previous + current);
        }
        return current;
    }

    // Tablica memo ma co najmniej n + 1 pól, początkowo pustych.
    static long FibonacciMemoized(int n, long?[] memo)
    {
        if (n < 2)
        {
            return n;
        }
        return memo[n] ??= FibonacciMemoized(n - 1, memo) +
                           FibonacciMemoized(n - 2, memo);
    }

    static void Main()
    {
        int n = int.Parse(Console.In.ReadToEnd());
        Console.WriteLine(Fibonacci(n));
        Console.WriteLine(FibonacciMemoized(n, new long?[n + 1]));
    }
}

// Silnia: oblicza iloczyn liczb od 1 do n.
// Wejście: liczba n od 0 do 20.
// Wyjście: n! z wersji iteracyjnej, a niżej z rekurencyjnej.
using System;

static class Program
{
    // Dzięki `checked` dla n > 20 dostajemy wyjątek, a nie błędny wynik.
    static long Factorial(int n)
    {
        long product = 1;
        // Po każdym obrocie iloczyn jest równy i!.
        for (int i = 2; i <= n; i++)
        {
            product = checked(product * i);
        }
        return product;
    }

    static long FactorialRecursive(int n)
    {
        return n == 0 ? 1 : checked(n * FactorialRecursive(n - 1));
    }

    static void Main()
    {
        int n = int.Parse(Console.In.ReadToEnd());
        Console.WriteLine(Factorial(n));
        Console.WriteLine(FactorialRecursive(n));
    }
}

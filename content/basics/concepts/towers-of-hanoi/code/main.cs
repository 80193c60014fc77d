// Wieże Hanoi: przenosi wieżę ze słupka A na C w najmniejszej liczbie ruchów.
// Wejście: liczba krążków n.
// Wyjście: ruchy (krążek, skąd, dokąd), a na końcu ich liczba.
using System;

static class Program
{
    delegate void MoveHandler(int disk, char source, char target);

    // Przekazuje kolejne ruchy do onMove i zwraca ich liczbę.
    static long SolveHanoi(int n, char source, char target, char auxiliary,
                           MoveHandler onMove)
    {
        if (n == 0)
        {
            return 0;
        }
        long before = SolveHanoi(n - 1, source, auxiliary, target, onMove);
        // Mniejsze krążki leżą na słupku pomocniczym, więc ruch jest dozwolony.
        onMove(n, source, target);
        long after = SolveHanoi(n - 1, auxiliary, target, source, onMove);
        return before + 1 + after;
    }

    static void PrintMove(int disk, char source, char target)
    {
        Console.WriteLine($"{disk} {source} {target}");
    }

    static void Main()
    {
        int n = int.Parse(Console.In.ReadToEnd());
        long moveCount = SolveHanoi(n, 'A', 'C', 'B', PrintMove);
        Console.WriteLine(moveCount);
    }
}

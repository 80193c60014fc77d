// Rekurencja: sumuje tablicę, skracając ją o element lub dzieląc na połowy.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: suma z pierwszej metody, a pod nią suma z drugiej.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    // Sumuje count pierwszych elementów. Zajmuje count + 1 ramek stosu.
    static long SumPrefix(int[] values, int count)
    {
        if (count == 0)
        {
            return 0;
        }
        return SumPrefix(values, count - 1) + values[count - 1];
    }

    // Sumuje fragment [left, right). Głębokość rekurencji jest logarytmiczna.
    static long SumRange(int[] values, int left, int right)
    {
        if (left == right)
        {
            return 0;
        }
        // Jednego elementu nie da się podzielić na dwa krótsze fragmenty.
        if (right - left == 1)
        {
            return values[left];
        }
        int middle = left + (right - left) / 2;
        return SumRange(values, left, middle) + SumRange(values, middle, right);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int[] values = tokens.Skip(1).Take(count).Select(int.Parse).ToArray();
        Console.WriteLine(SumPrefix(values, count));
        Console.WriteLine(SumRange(values, 0, count));
    }
}

// Flaga holenderska: dzieli liczby na mniejsze od x, równe x i większe.
// Wejście: n i x, a potem n liczb.
// Wyjście: granice [l, r) liczb równych x, a pod nimi tablica po podziale.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    static (int Left, int Right) PartitionDutchFlag(int[] values, int pivot)
    {
        // Mniejsze są przed left, równe w [left, i), a większe od right.
        int left = 0;
        int i = 0;
        int right = values.Length;
        while (i < right)
        {
            if (values[i] < pivot)
            {
                (values[i], values[left]) = (values[left], values[i]);
                left++;
                i++;
            }
            else if (values[i] > pivot)
            {
                // Z prawej przychodzi element niezbadany, więc i nie rośnie.
                right--;
                (values[i], values[right]) = (values[right], values[i]);
            }
            else
            {
                i++;
            }
        }
        return (left, right);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int pivot = int.Parse(tokens[1]);
        int[] values = tokens.Skip(2).Take(count).Select(int.Parse).ToArray();

        var (left, right) = PartitionDutchFlag(values, pivot);

        Console.WriteLine($"{left} {right}");
        Console.WriteLine(string.Join(" ", values));
    }
}

// Minimum i maksimum: znajduje oba naraz, porównując liczby parami.
// Wejście: n >= 1, a potem n liczb.
// Wyjście: minimum i maksimum z pętli, a pod nimi z rekurencji.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    static (int Min, int Max) FindMinMax(int[] values)
    {
        // Zaczynamy tak, żeby reszta tablicy dzieliła się na pełne pary.
        var (min, max) = (values[0], values[0]);
        int start = 1;
        if (values.Length % 2 == 0)
        {
            (min, max) = OrderPair(values[0], values[1]);
            start = 2;
        }
        for (int i = start; i < values.Length; i += 2)
        {
            var (smaller, larger) = OrderPair(values[i], values[i + 1]);
            // Jedna para może poprawić obie wartości naraz.
            if (smaller < min)
            {
                min = smaller;
            }
            if (larger > max)
            {
                max = larger;
            }
        }
        return (min, max);
    }

    // Przeszukuje fragment od left do right włącznie.
    static (int Min, int Max)
        FindMinMaxRecursive(int[] values, int left, int right)
    {
        if (left == right)
        {
            return (values[left], values[left]);
        }
        // Tu powstaje oszczędność: para kosztuje jedno porównanie, nie dwa.
        if (left + 1 == right)
        {
            return OrderPair(values[left], values[right]);
        }
        int middle = left + (right - left) / 2;
        var leftHalf = FindMinMaxRecursive(values, left, middle);
        var rightHalf = FindMinMaxRecursive(values, middle + 1, right);
        int min = Math.Min(leftHalf.Min, rightHalf.Min);
        int max = Math.Max(leftHalf.Max, rightHalf.Max);
        return (min, max);
    }

    static (int Min, int Max) OrderPair(int first, int second)
    {
        return first < second ? (first, second) : (second, first);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int[] values = tokens.Skip(1).Take(count).Select(int.Parse).ToArray();

        var iterative = FindMinMax(values);
        var recursive = FindMinMaxRecursive(values, 0, count - 1);
        Console.WriteLine($"{iterative.Min} {iterative.Max}");
        Console.WriteLine($"{recursive.Min} {recursive.Max}");
    }
}

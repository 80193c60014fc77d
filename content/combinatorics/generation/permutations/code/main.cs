// Generowanie permutacji: wypisuje je w porządku leksykograficznym.
// Wejście: n, a potem n liczb, które mogą się powtarzać.
// Wyjście: różne permutacje, po jednej w wierszu, a na końcu ich liczba.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    // Zamienia permutację na następną. Dla ostatniej zwraca fałsz.
    static bool AdvancePermutation(int[] values)
    {
        // Nierosnącej końcówki nie da się już zwiększyć.
        int i = values.Length - 2;
        while (i >= 0 && values[i] >= values[i + 1])
        {
            i--;
        }
        if (i < 0)
        {
            return false;
        }
        int j = values.Length - 1;
        while (values[j] <= values[i])
        {
            j--;
        }
        (values[i], values[j]) = (values[j], values[i]);
        // Końcówka nadal jest nierosnąca, więc odwrócenie ją sortuje.
        Array.Reverse(values, i + 1, values.Length - i - 1);
        return true;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int n = int.Parse(tokens[0]);
        int[] values = tokens.Skip(1).Take(n).Select(int.Parse).ToArray();

        Array.Sort(values);
        long permutationCount = 0;
        do
        {
            Console.WriteLine(string.Join(" ", values));
            permutationCount++;
        } while (AdvancePermutation(values));
        Console.WriteLine(permutationCount);
    }
}

// Sortowanie bitoniczne: porządkuje liczby całkowite niemalejąco.
// Wejście: n (niekoniecznie potęga dwójki), a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    public static void BitonicSort(int[] values)
    {
        // Na początku fazy obie połowy każdego bloku są posortowane.
        for (int blockSize = 2; blockSize / 2 < values.Length; blockSize *= 2)
        {
            // Maska z samych jedynek łączy elementy bloku lustrzanie.
            ApplyLayer(values, blockSize - 1);
            for (int distance = blockSize / 4; distance > 0; distance /= 2)
            {
                ApplyLayer(values, distance);
            }
        }
    }

    // Pary są rozłączne, więc można by je porównywać równolegle.
    static void ApplyLayer(int[] values, int mask)
    {
        for (int i = 0; i < values.Length; i++)
        {
            int j = i ^ mask;
            // Za końcem tablicy stoją umowne nieskończoności: pomijamy je.
            if (i < j && j < values.Length && values[i] > values[j])
            {
                (values[i], values[j]) = (values[j], values[i]);
            }
        }
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int[] values = tokens.Skip(1).Take(count).Select(int.Parse).ToArray();

        BitonicSort(values);

        Console.WriteLine(string.Join(" ", values));
    }
}

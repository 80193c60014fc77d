// Sortowanie przez kopcowanie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    public static void HeapSort(int[] values)
    {
        // Idziemy od dołu, więc poddrzewa dzieci są już kopcami.
        for (int parent = values.Length / 2 - 1; parent >= 0; parent--)
        {
            SiftDown(values, parent, values.Length);
        }
        // Maksimum trafia tuż za kopiec, na swoje ostateczne miejsce.
        for (int size = values.Length - 1; size > 0; size--)
        {
            (values[0], values[size]) = (values[size], values[0]);
            SiftDown(values, 0, size);
        }
    }

    // Przesiewa w dół w kopcu złożonym z pierwszych size elementów.
    static void SiftDown(int[] values, int parent, int size)
    {
        while (2 * parent + 1 < size)
        {
            int child = 2 * parent + 1;
            // Tylko większe dziecko może zostać rodzicem drugiego.
            if (child + 1 < size && values[child + 1] > values[child])
            {
                child++;
            }
            if (values[parent] >= values[child])
            {
                break;
            }
            (values[parent], values[child]) = (values[child], values[parent]);
            parent = child;
        }
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int[] values = tokens.Skip(1).Take(count).Select(int.Parse).ToArray();

        HeapSort(values);

        Console.WriteLine(string.Join(" ", values));
    }
}

// Sortowanie introspektywne: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
using System;
using System.Globalization;
using System.Linq;
using System.Numerics;

static class Program
{
    const int InsertionThreshold = 16;

    public static void Introsort(int[] values)
    {
        if (values.Length > 1)
        {
            SortRange(values, 2 * BitOperations.Log2((uint)values.Length));
        }
    }

    // Span to widok na fragment tablicy, z indeksami liczonymi od zera.
    static void SortRange(Span<int> values, int depthLimit)
    {
        if (values.Length <= InsertionThreshold)
        {
            InsertionSort(values);
        }
        else if (depthLimit == 0)
        {
            // Dalsze podziały groziłyby czasem kwadratowym.
            HeapSort(values);
        }
        else
        {
            int split = PartitionRange(values);
            SortRange(values.Slice(0, split + 1), depthLimit - 1);
            SortRange(values.Slice(split + 1), depthLimit - 1);
        }
    }

    // Podział Hoare'a. Zwraca ostatni indeks lewej części.
    static int PartitionRange(Span<int> values)
    {
        int right = values.Length - 1;
        int middle = right / 2;
        // Po tych trzech krokach mediana z trzech leży pośrodku.
        OrderPair(values, 0, middle);
        OrderPair(values, middle, right);
        OrderPair(values, 0, middle);
        int pivot = values[middle];
        int i = 0;
        int j = right;
        while (true)
        {
            while (values[i] < pivot)
            {
                i++;
            }
            while (values[j] > pivot)
            {
                j--;
            }
            if (i >= j)
            {
                return j;
            }
            (values[i], values[j]) = (values[j], values[i]);
            i++;
            j--;
        }
    }

    static void OrderPair(Span<int> values, int i, int j)
    {
        if (values[i] > values[j])
        {
            (values[i], values[j]) = (values[j], values[i]);
        }
    }

    static void HeapSort(Span<int> values)
    {
        for (int parent = values.Length / 2 - 1; parent >= 0; parent--)
        {
            SiftDown(values, parent);
        }
        for (int last = values.Length - 1; last > 0; last--)
        {
            (values[0], values[last]) = (values[last], values[0]);
            SiftDown(values.Slice(0, last), 0);
        }
    }

    static void SiftDown(Span<int> heap, int parent)
    {
        while (2 * parent + 1 < heap.Length)
        {
            int child = 2 * parent + 1;
            if (child + 1 < heap.Length && heap[child + 1] > heap[child])
            {
                child++;
            }
            if (heap[parent] >= heap[child])
            {
                return;
            }
            (heap[parent], heap[child]) = (heap[child], heap[parent]);
            parent = child;
        }
    }

    static void InsertionSort(Span<int> values)
    {
        for (int i = 1; i < values.Length; i++)
        {
            int key = values[i];
            int j = i;
            while (j > 0 && values[j - 1] > key)
            {
                values[j] = values[j - 1];
                j--;
            }
            values[j] = key;
        }
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int[] values = tokens.Skip(1).Take(count).Select(int.Parse).ToArray();

        Introsort(values);

        Console.WriteLine(string.Join(" ", values));
    }
}

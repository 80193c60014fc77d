// Kopiec binarny: kolejka priorytetowa wydająca najmniejszy klucz.
// Wejście: n, n kluczy, q, a potem q poleceń: push, pop, top, remove, change.
// Wyjście: minima dla pop i top, BRAK przy braku klucza, na końcu tablica.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

sealed class BinaryHeap<T>
    where T : IComparable<T>
{
    readonly List<T> keys;

    // Buduje kopiec od dołu, w czasie O(n).
    public BinaryHeap(IEnumerable<T> initialKeys)
    {
        keys = initialKeys.ToList();
        for (int i = keys.Count / 2 - 1; i >= 0; i--)
        {
            SiftDown(i);
        }
    }

    public int Count => keys.Count;

    public IReadOnlyList<T> Keys => keys;

    public T Top()
    {
        if (Count == 0)
        {
            throw new InvalidOperationException("heap is empty");
        }
        return keys[0];
    }

    public void Push(T key)
    {
        keys.Add(key);
        SiftUp(Count - 1);
    }

    public T Pop()
    {
        T minimum = Top();
        keys[0] = keys[Count - 1];
        keys.RemoveAt(Count - 1);
        SiftDown(0);
        return minimum;
    }

    // Szuka klucza w czasie O(n); gdy go nie ma, zwraca -1.
    public int FindIndex(T key) => keys.IndexOf(key);

    // Zmiana i usunięcie wymagają indeksu istniejącego elementu.
    public void ChangeKey(int i, T key)
    {
        keys[i] = key;
        // Najwyżej jedno z dwóch przesiewań coś przestawi.
        SiftUp(i);
        SiftDown(i);
    }

    public void RemoveAt(int i)
    {
        T lastKey = keys[Count - 1];
        keys.RemoveAt(Count - 1);
        if (i < Count)
        {
            ChangeKey(i, lastKey);
        }
    }

    bool IsLess(int i, int j) => keys[i].CompareTo(keys[j]) < 0;

    void SiftUp(int i)
    {
        while (i > 0)
        {
            int parent = (i - 1) / 2;
            if (!IsLess(i, parent))
            {
                break;
            }
            (keys[i], keys[parent]) = (keys[parent], keys[i]);
            i = parent;
        }
    }

    void SiftDown(int i)
    {
        while (2 * i + 1 < Count)
        {
            // Tylko mniejsze dziecko może stanąć nad swoim rodzeństwem.
            int child = 2 * i + 1;
            if (child + 1 < Count && IsLess(child + 1, child))
            {
                child++;
            }
            if (!IsLess(child, i))
            {
                break;
            }
            (keys[i], keys[child]) = (keys[child], keys[i]);
            i = child;
        }
    }
}

static class Program
{
    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        var keys = new long[int.Parse(tokens.Dequeue())];
        for (int i = 0; i < keys.Length; i++)
        {
            keys[i] = long.Parse(tokens.Dequeue());
        }
        var heap = new BinaryHeap<long>(keys);

        int q = int.Parse(tokens.Dequeue());
        for (int i = 0; i < q; i++)
        {
            string command = tokens.Dequeue();
            if (command == "push")
            {
                heap.Push(long.Parse(tokens.Dequeue()));
            }
            else if (command == "remove")
            {
                int index = heap.FindIndex(long.Parse(tokens.Dequeue()));
                if (index < 0)
                {
                    Console.WriteLine("BRAK");
                }
                else
                {
                    heap.RemoveAt(index);
                }
            }
            else if (command == "change")
            {
                int index = heap.FindIndex(long.Parse(tokens.Dequeue()));
                long newKey = long.Parse(tokens.Dequeue());
                if (index < 0)
                {
                    Console.WriteLine("BRAK");
                }
                else
                {
                    heap.ChangeKey(index, newKey);
                }
            }
            else if (heap.Count == 0)
            {
                Console.WriteLine("BRAK");
            }
            else
            {
                Console.WriteLine(command == "pop" ? heap.Pop() : heap.Top());
            }
        }
        Console.WriteLine(string.Join(" ", heap.Keys));
    }
}

// Kolejka w buforze cyklicznym o stałej pojemności c.
// Wejście: c i q, a potem q poleceń: enqueue x, dequeue, front lub size.
// Wyjście: odpowiedzi; NIE przy pełnej kolejce, BRAK przy pustej.
using System;

class CircularQueue<T>
{
    // Kolejka zaczyna się w head, a za ostatnią komórką wraca do pierwszej.
    readonly T[] items;
    int head;

    public CircularQueue(int capacity)
    {
        items = new T[capacity];
    }

    public int Size { get; private set; }

    // Zwraca false, gdy kolejka jest pełna.
    public bool Enqueue(T value)
    {
        if (Size == items.Length)
        {
            return false;
        }
        items[(head + Size) % items.Length] = value;
        Size++;
        return true;
    }

    public T Front()
    {
        if (Size == 0)
        {
            throw new InvalidOperationException("queue is empty");
        }
        return items[head];
    }

    public T Dequeue()
    {
        T value = Front();
        // Bufor nie powinien trzymać w pamięci wydanego obiektu.
        Array.Clear(items, head, 1);
        head = (head + 1) % items.Length;
        Size--;
        return value;
    }
}

static class Program
{
    static string[] ReadTokens() => (Console.ReadLine() ?? "").Split();

    static void RunCommand(CircularQueue<long> queue, string[] tokens)
    {
        switch (tokens[0])
        {
            case "enqueue":
                if (!queue.Enqueue(long.Parse(tokens[1])))
                {
                    Console.WriteLine("NIE");
                }
                break;
            case "dequeue":
                Console.WriteLine(queue.Size > 0 ? queue.Dequeue() : "BRAK");
                break;
            case "front":
                Console.WriteLine(queue.Size > 0 ? queue.Front() : "BRAK");
                break;
            case "size":
                Console.WriteLine(queue.Size);
                break;
        }
    }

    static void Main()
    {
        string[] header = ReadTokens();
        var queue = new CircularQueue<long>(int.Parse(header[0]));
        int commandCount = int.Parse(header[1]);
        for (int i = 0; i < commandCount; i++)
        {
            RunCommand(queue, ReadTokens());
        }
    }
}

// Kolejka dwustronna w buforze cyklicznym, który podwaja pojemność.
// Wejście: q, a potem q poleceń dodania, pobrania lub odczytu elementu.
// Wyjście: pobrane i odczytane wartości (lub BRAK), na końcu cała kolejka.
using System;
using System.Linq;

class Deque<T>
{
    const int InitialCapacity = 4;

    T[] items = new T[InitialCapacity];
    int head;

    public int Size { get; private set; }

    public T Get(int index)
    {
        if (index < 0 || index >= Size)
        {
            throw new ArgumentOutOfRangeException(nameof(index));
        }
        return items[GetCellIndex(index)];
    }

    public T GetFront() => Get(0);

    public T GetBack() => Get(Size - 1);

    public void PushBack(T value)
    {
        GrowIfFull();
        items[GetCellIndex(Size)] = value;
        Size++;
    }

    public void PushFront(T value)
    {
        GrowIfFull();
        // Krok w lewo zapisany tak, żeby reszta nie wyszła ujemna.
        head = GetCellIndex(items.Length - 1);
        items[head] = value;
        Size++;
    }

    public T PopBack()
    {
        T value = GetBack();
        Size--;
        Array.Clear(items, GetCellIndex(Size), 1);
        return value;
    }

    public T PopFront()
    {
        T value = GetFront();
        Array.Clear(items, head, 1);
        head = GetCellIndex(1);
        Size--;
        return value;
    }

    int GetCellIndex(int index) => (head + index) % items.Length;

    void GrowIfFull()
    {
        if (Size < items.Length)
        {
            return;
        }
        // Kopiujemy według numerów, bo kolejka może być zawinięta.
        var block = new T[2 * Size];
        for (int i = 0; i < Size; i++)
        {
            block[i] = Get(i);
        }
        items = block;
        head = 0;
    }
}

static class Program
{
    static void RunCommand(Deque<long> deque, string[] tokens)
    {
        switch (tokens[0])
        {
            case "push_front":
                deque.PushFront(long.Parse(tokens[1]));
                break;
            case "push_back":
                deque.PushBack(long.Parse(tokens[1]));
                break;
            case "pop_front":
                Console.WriteLine(deque.PopFront());
                break;
            case "pop_back":
                Console.WriteLine(deque.PopBack());
                break;
            case "front":
                Console.WriteLine(deque.GetFront());
                break;
            case "back":
                Console.WriteLine(deque.GetBack());
                break;
            case "get":
                Console.WriteLine(deque.Get(int.Parse(tokens[1])));
                break;
        }
    }

    static void Main()
    {
        var deque = new Deque<long>();
        int commandCount = int.Parse(Console.ReadLine() ?? "");
        for (int i = 0; i < commandCount; i++)
        {
            try
            {
                RunCommand(deque, (Console.ReadLine() ?? "").Split());
            }
            catch (ArgumentOutOfRangeException)
            {
                Console.WriteLine("BRAK");
            }
        }
        var values = Enumerable.Range(0, deque.Size).Select(deque.Get);
        Console.WriteLine(string.Join(" ", values));
    }
}

// Tablica dynamiczna: podwaja pełny blok, a zajęty w ćwierci zmniejsza.
// Wejście: q, a potem q poleceń wstawienia, usunięcia, odczytu lub zmiany.
// Wyjście: wyniki poleceń (lub BRAK), rozmiar i pojemność, elementy.
using System;

class DynamicArray<T>
{
    T[] items = new T[1];

    public int Size { get; private set; }

    public int Capacity => items.Length;

    public T this[int index]
    {
        get
        {
            CheckIndex(index, Size - 1);
            return items[index];
        }
        set
        {
            CheckIndex(index, Size - 1);
            items[index] = value;
        }
    }

    public void Append(T value) => Insert(Size, value);

    public void Insert(int index, T value)
    {
        CheckIndex(index, Size);
        if (Size == Capacity)
        {
            ResizeBlock(2 * Capacity);
        }
        // Idziemy od końca, żeby nie nadpisać elementu przed przesunięciem.
        for (int j = Size; j > index; j--)
        {
            items[j] = items[j - 1];
        }
        items[index] = value;
        Size++;
    }

    public T Remove(int index)
    {
        T value = this[index];
        for (int j = index; j < Size - 1; j++)
        {
            items[j] = items[j + 1];
        }
        Size--;
        // Referencja w wolnej komórce blokowałaby odśmiecanie.
        Array.Clear(items, Size, 1);
        if (Capacity > 1 && Size <= Capacity / 4)
        {
            ResizeBlock(Capacity / 2);
        }
        return value;
    }

    public T[] ToArray() => items[..Size];

    static void CheckIndex(int index, int maxIndex)
    {
        if (index < 0 || index > maxIndex)
        {
            throw new ArgumentOutOfRangeException(nameof(index));
        }
    }

    void ResizeBlock(int capacity)
    {
        var block = new T[capacity];
        Array.Copy(items, block, Size);
        items = block;
    }
}

static class Program
{
    static void RunCommand(DynamicArray<long> array, string[] tokens)
    {
        switch (tokens[0])
        {
            case "append":
                array.Append(long.Parse(tokens[1]));
                break;
            case "insert":
                array.Insert(int.Parse(tokens[1]), long.Parse(tokens[2]));
                break;
            case "set":
                array[int.Parse(tokens[1])] = long.Parse(tokens[2]);
                break;
            case "remove":
                Console.WriteLine(array.Remove(int.Parse(tokens[1])));
                break;
            case "get":
                Console.WriteLine(array[int.Parse(tokens[1])]);
                break;
        }
    }

    static void Main()
    {
        var array = new DynamicArray<long>();
        int commandCount = int.Parse(Console.ReadLine() ?? "");
        for (int i = 0; i < commandCount; i++)
        {
            try
            {
                RunCommand(array, (Console.ReadLine() ?? "").Split());
            }
            catch (ArgumentOutOfRangeException)
            {
                Console.WriteLine("BRAK");
            }
        }
        Console.WriteLine($"{array.Size} {array.Capacity}");
        Console.WriteLine(string.Join(" ", array.ToArray()));
    }
}

// Stos w tablicy, która po zapełnieniu podwaja długość.
// Wejście: q, a potem q poleceń: push x, pop, top lub size.
// Wyjście: odpowiedzi na pop, top i size; BRAK, gdy nie ma szczytu.
using System;

class Stack<T>
{
    const int InitialCapacity = 4;

    T[] items = new T[InitialCapacity];

    // Zarazem indeks pierwszej wolnej komórki.
    public int Size { get; private set; }

    public void Push(T value)
    {
        if (Size == items.Length)
        {
            Array.Resize(ref items, 2 * Size);
        }
        items[Size] = value;
        Size++;
    }

    public T Top()
    {
        if (Size == 0)
        {
            throw new InvalidOperationException("stack is empty");
        }
        return items[Size - 1];
    }

    public T Pop()
    {
        T value = Top();
        Size--;
        // Pozostawiona referencja nie pozwoliłaby zwolnić obiektu.
        Array.Clear(items, Size, 1);
        return value;
    }
}

static class Program
{
    static void Main()
    {
        var stack = new Stack<long>();
        int commandCount = int.Parse(Console.ReadLine() ?? "");
        for (int i = 0; i < commandCount; i++)
        {
            string[] tokens = (Console.ReadLine() ?? "").Split();
            string command = tokens[0];
            if (command == "push")
            {
                stack.Push(long.Parse(tokens[1]));
            }
            else if (command == "size")
            {
                Console.WriteLine(stack.Size);
            }
            else if (stack.Size == 0)
            {
                Console.WriteLine("BRAK");
            }
            else
            {
                Console.WriteLine(command == "pop" ? stack.Pop() : stack.Top());
            }
        }
    }
}

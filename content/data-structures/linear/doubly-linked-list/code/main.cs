// Lista dwukierunkowa, cykliczna, z wartownikiem.
// Wejście: n i q, a potem q poleceń wstawiania i usuwania numerów od 1 do n.
// Wyjście: usunięte numery (lub BRAK), potem lista od przodu i od tyłu.
#nullable enable
using System;
using System.Collections.Generic;
using System.Linq;

class Node<T>
{
    public readonly T Value;
    public Node<T> Previous;
    public Node<T> Next;

    // Samotny węzeł, taki jak wartownik pustej listy, wskazuje na siebie.
    public Node(T value)
    {
        Value = value;
        Previous = this;
        Next = this;
    }
}

class DoublyLinkedList<T>
{
    readonly Node<T> sentinel = new Node<T>(default!);

    public bool IsEmpty => sentinel.Next == sentinel;

    public Node<T>? First => IsEmpty ? null : sentinel.Next;

    public Node<T>? Last => IsEmpty ? null : sentinel.Previous;

    public Node<T> InsertAfter(Node<T> previous, T value)
    {
        var node = new Node<T>(value);
        node.Previous = previous;
        node.Next = previous.Next;
        node.Previous.Next = node;
        node.Next.Previous = node;
        return node;
    }

    public Node<T> InsertBefore(Node<T> next, T value)
    {
        return InsertAfter(next.Previous, value);
    }

    public Node<T> PushFront(T value) => InsertAfter(sentinel, value);

    public Node<T> PushBack(T value) => InsertBefore(sentinel, value);

    // Węzeł musi należeć do listy.
    public T Remove(Node<T> node)
    {
        node.Previous.Next = node.Next;
        node.Next.Previous = node.Previous;
        return node.Value;
    }

    // Zwraca pierwszy węzeł o podanej wartości albo null.
    public Node<T>? Find(T value)
    {
        for (var v = sentinel.Next; v != sentinel; v = v.Next)
        {
            if (Equals(v.Value, value))
            {
                return v;
            }
        }
        return null;
    }

    public IEnumerable<T> GetValues()
    {
        for (var v = sentinel.Next; v != sentinel; v = v.Next)
        {
            yield return v.Value;
        }
    }

    public IEnumerable<T> GetReversedValues()
    {
        for (var v = sentinel.Previous; v != sentinel; v = v.Previous)
        {
            yield return v.Value;
        }
    }
}

static class Program
{
    static string[] ReadTokens() => (Console.ReadLine() ?? "").Trim().Split();

    static void Main()
    {
        int[] header = ReadTokens().Select(int.Parse).ToArray();
        var (n, commandCount) = (header[0], header[1]);
        var list = new DoublyLinkedList<int>();
        // nodes[x] to węzeł z numerem x, więc nie trzeba go szukać.
        var nodes = new Dictionary<int, Node<int>>(n);

        void RegisterNode(Node<int> node) => nodes.Add(node.Value, node);

        void RunRemoval(Node<int>? node)
        {
            if (node == null)
            {
                Console.WriteLine("BRAK");
                return;
            }
            nodes.Remove(node.Value);
            Console.WriteLine(list.Remove(node));
        }

        for (int i = 0; i < commandCount; i++)
        {
            string[] tokens = ReadTokens();
            int[] args = tokens.Skip(1).Select(int.Parse).ToArray();
            switch (tokens[0])
            {
                case "push_front":
                    RegisterNode(list.PushFront(args[0]));
                    break;
                case "push_back":
                    RegisterNode(list.PushBack(args[0]));
                    break;
                case "insert_after":
                    RegisterNode(list.InsertAfter(nodes[args[0]], args[1]));
                    break;
                case "insert_before":
                    RegisterNode(list.InsertBefore(nodes[args[0]], args[1]));
                    break;
                case "find":
                    bool isFound = list.Find(args[0]) != null;
                    Console.WriteLine(isFound ? "TAK" : "NIE");
                    break;
                case "remove":
                    RunRemoval(nodes.GetValueOrDefault(args[0]));
                    break;
                case "pop_front":
                    RunRemoval(list.First);
                    break;
                case "pop_back":
                    RunRemoval(list.Last);
                    break;
            }
        }
        Console.WriteLine(string.Join(" ", list.GetValues()));
        Console.WriteLine(string.Join(" ", list.GetReversedValues()));
    }
}

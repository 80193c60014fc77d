// Lista jednokierunkowa ze wskaźnikami na głowę i ogon.
// Wejście: q, a potem q poleceń, każde w osobnym wierszu.
// Wyjście: odpowiedzi na polecenia, a na końcu lista od głowy do ogona.
#nullable enable
using System;
using System.Collections.Generic;

class SinglyLinkedList<T>
{
    public class Node
    {
        public readonly T Value;
        public Node? Next;

        public Node(T value, Node? next)
        {
            Value = value;
            Next = next;
        }
    }

    Node? head;
    Node? tail;

    public bool IsEmpty => head == null;

    public void PushFront(T value)
    {
        head = new Node(value, head);
        tail ??= head;
    }

    public void PushBack(T value)
    {
        if (tail == null)
        {
            PushFront(value);
        }
        else
        {
            InsertAfter(tail, value);
        }
    }

    public void InsertAfter(Node previous, T value)
    {
        previous.Next = new Node(value, previous.Next);
        if (tail == previous)
        {
            tail = previous.Next;
        }
    }

    // Zwraca pierwszy węzeł o podanej wartości albo null.
    public Node? Find(T value)
    {
        var node = head;
        while (node != null && !Equals(node.Value, value))
        {
            node = node.Next;
        }
        return node;
    }

    public T PopFront()
    {
        var node = head ?? throw new InvalidOperationException("list is empty");
        UnlinkNode(null, node);
        return node.Value;
    }

    public bool Remove(T value)
    {
        Node? previous = null;
        for (var node = head; node != null; node = node.Next)
        {
            if (Equals(node.Value, value))
            {
                UnlinkNode(previous, node);
                return true;
            }
            previous = node;
        }
        return false;
    }

    public void Reverse()
    {
        // Od previous zaczyna się część odwrócona, a od node nietknięta.
        Node? previous = null;
        var node = head;
        while (node != null)
        {
            var next = node.Next;
            node.Next = previous;
            previous = node;
            node = next;
        }
        (head, tail) = (tail, head);
    }

    public IEnumerable<T> GetValues()
    {
        for (var node = head; node != null; node = node.Next)
        {
            yield return node.Value;
        }
    }

    // Głowa nie ma poprzednika, więc dla niej previous to null.
    void UnlinkNode(Node? previous, Node node)
    {
        if (previous == null)
        {
            head = node.Next;
        }
        else
        {
            previous.Next = node.Next;
        }
        if (tail == node)
        {
            tail = previous;
        }
    }
}

static class Program
{
    // Zwraca false, gdy polecenia nie da się wykonać.
    static bool RunCommand(SinglyLinkedList<long> list, string[] tokens)
    {
        long value = tokens.Length > 1 ? long.Parse(tokens[1]) : 0;
        switch (tokens[0])
        {
            case "push_front":
                list.PushFront(value);
                break;
            case "push_back":
                list.PushBack(value);
                break;
            case "insert_after":
                var previous = list.Find(value);
                if (previous == null)
                {
                    return false;
                }
                list.InsertAfter(previous, long.Parse(tokens[2]));
                break;
            case "pop_front":
                if (list.IsEmpty)
                {
                    return false;
                }
                Console.WriteLine(list.PopFront());
                break;
            case "remove":
                return list.Remove(value);
            case "find":
                Console.WriteLine(list.Find(value) != null ? "TAK" : "NIE");
                break;
            case "reverse":
                list.Reverse();
                break;
        }
        return true;
    }

    static void Main()
    {
        var list = new SinglyLinkedList<long>();
        int commandCount = int.Parse(Console.ReadLine() ?? "");
        for (int i = 0; i < commandCount; i++)
        {
            if (!RunCommand(list, (Console.ReadLine() ?? "").Trim().Split()))
            {
                Console.WriteLine("BRAK");
            }
        }
        Console.WriteLine(string.Join(" ", list.GetValues()));
    }
}

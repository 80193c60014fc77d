// Pamięć podręczna LRU: przechowuje c ostatnio używanych kluczy.
// Wejście: c i q, a potem q poleceń: put k x (zapisz) lub get k (odczytaj).
// Wyjście: dla każdego odczytu wartość albo BRAK.
using System;
using System.Collections.Generic;

class LruCache
{
    readonly record struct Entry(int Key, int Value);

    readonly int capacity;
    // Wpisy stoją w kolejności od najnowszego do najstarszego.
    readonly LinkedList<Entry> entries = new();
    readonly Dictionary<int, LinkedListNode<Entry>> nodes = new();

    public LruCache(int capacity)
    {
        this.capacity = capacity;
    }

    public int? Get(int key)
    {
        if (!nodes.TryGetValue(key, out var node))
        {
            return null;
        }
        MoveToFront(node);
        Entry entry = node.Value;
        return entry.Value;
    }

    public void Put(int key, int value)
    {
        var entry = new Entry(key, value);
        if (nodes.TryGetValue(key, out var node))
        {
            node.Value = entry;
            MoveToFront(node);
            return;
        }
        if (nodes.Count == capacity)
        {
            EvictOldest();
        }
        nodes[key] = entries.AddFirst(entry);
    }

    void MoveToFront(LinkedListNode<Entry> node)
    {
        // Podajemy węzeł, bo usuwanie według wartości przeszukuje listę.
        entries.Remove(node);
        entries.AddFirst(node);
    }

    void EvictOldest()
    {
        Entry oldest = entries.Last!.Value;
        nodes.Remove(oldest.Key);
        entries.RemoveLast();
    }
}

static class Program
{
    static string[] ReadTokens() => (Console.ReadLine() ?? "").Split();

    static void Main()
    {
        string[] header = ReadTokens();
        var cache = new LruCache(int.Parse(header[0]));
        int commandCount = int.Parse(header[1]);
        for (int i = 0; i < commandCount; i++)
        {
            string[] tokens = ReadTokens();
            int key = int.Parse(tokens[1]);
            if (tokens[0] == "put")
            {
                cache.Put(key, int.Parse(tokens[2]));
            }
            else
            {
                Console.WriteLine(cache.Get(key)?.ToString() ?? "BRAK");
            }
        }
    }
}

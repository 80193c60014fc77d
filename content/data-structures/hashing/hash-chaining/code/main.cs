// Tablica haszująca z łańcuchami: zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
// Wyjście: TAK lub NIE dla każdego wyszukiwania.
#nullable enable
using System;

class ChainedHashSet
{
    class Node
    {
        public long Key;
        public Node? Next;
    }

    const int InitialBucketCount = 5;

    Node?[] buckets = new Node[InitialBucketCount];
    int size;

    public bool Contains(long key)
    {
        var node = buckets[HashKey(key)];
        while (node != null && node.Key != key)
        {
            node = node.Next;
        }
        return node != null;
    }

    public void Insert(long key)
    {
        if (Contains(key))
        {
            return;
        }
        LinkNode(new Node { Key = key });
        size++;
        if (size > buckets.Length)
        {
            GrowTable();
        }
    }

    public void Remove(long key)
    {
        // link to komórka tablicy albo pole Next poprzedniego węzła.
        ref var link = ref buckets[HashKey(key)];
        while (link != null && link.Key != key)
        {
            link = ref link.Next;
        }
        if (link != null)
        {
            link = link.Next;
            size--;
        }
    }

    int HashKey(long key)
    {
        // Reszta z dzielenia ujemnego klucza bywa ujemna.
        int index = (int)(key % buckets.Length);
        return index < 0 ? index + buckets.Length : index;
    }

    void LinkNode(Node node)
    {
        int index = HashKey(node.Key);
        node.Next = buckets[index];
        buckets[index] = node;
    }

    void GrowTable()
    {
        var oldBuckets = buckets;
        int bucketCount = 2 * oldBuckets.Length + 1;
        while (!IsPrime(bucketCount))
        {
            bucketCount++;
        }
        buckets = new Node[bucketCount];
        foreach (var head in oldBuckets)
        {
            var node = head;
            while (node != null)
            {
                // Dołączenie do nowego łańcucha nadpisze pole Next.
                var nextNode = node.Next;
                LinkNode(node);
                node = nextNode;
            }
        }
    }

    static bool IsPrime(int number)
    {
        for (int divisor = 2; divisor <= number / divisor; divisor++)
        {
            if (number % divisor == 0)
            {
                return false;
            }
        }
        return number >= 2;
    }
}

static class Program
{
    static void Main()
    {
        string[] tokens = Console.In.ReadToEnd().Split(
            Array.Empty<char>(), StringSplitOptions.RemoveEmptyEntries);
        int q = int.Parse(tokens[0]);
        var keys = new ChainedHashSet();
        for (int i = 0; i < q; i++)
        {
            string command = tokens[2 * i + 1];
            long key = long.Parse(tokens[2 * i + 2]);
            switch (command)
            {
                case "+":
                    keys.Insert(key);
                    break;
                case "-":
                    keys.Remove(key);
                    break;
                case "?":
                    Console.WriteLine(keys.Contains(key) ? "TAK" : "NIE");
                    break;
            }
        }
    }
}

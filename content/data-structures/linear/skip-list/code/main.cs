// Lista z przeskokami: uporządkowany zbiór liczb z losowymi skrótami.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, potem poziomy od najwyższego.
#nullable enable
using System;
using System.Collections.Generic;
using System.Linq;

class SkipList
{
    const int MaxHeight = 32;
    const long Multiplier = 48271;
    const long Modulus = int.MaxValue;

    sealed class Node
    {
        public readonly long Key;
        public readonly Node?[] Next;

        public Node(long key, int height)
        {
            Key = key;
            Next = new Node[height];
        }
    }

    // Klucza głowy nigdy nie odczytujemy.
    readonly Node head = new(0, MaxHeight);
    long randomState;

    // Ziarno musi być liczbą od 1 do Modulus - 1.
    public SkipList(long seed)
    {
        randomState = seed;
    }

    public int LevelCount { get; private set; }

    public bool Contains(long key)
    {
        return FindPredecessors(key)[0].Next[0]?.Key == key;
    }

    public void Insert(long key)
    {
        Node[] predecessors = FindPredecessors(key);
        if (predecessors[0].Next[0]?.Key == key)
        {
            return;
        }
        int height = GenerateHeight();
        var node = new Node(key, height);
        for (int level = 0; level < height; level++)
        {
            node.Next[level] = predecessors[level].Next[level];
            predecessors[level].Next[level] = node;
        }
        LevelCount = Math.Max(LevelCount, height);
    }

    public void Remove(long key)
    {
        Node[] predecessors = FindPredecessors(key);
        Node? node = predecessors[0].Next[0];
        if (node == null || node.Key != key)
        {
            return;
        }
        for (int level = 0; level < node.Next.Length; level++)
        {
            predecessors[level].Next[level] = node.Next[level];
            if (head.Next[level] == null)
            {
                LevelCount--;
            }
        }
    }

    public IEnumerable<long> TraverseLevel(int level)
    {
        for (var node = head.Next[level]; node != null; node = node.Next[level])
        {
            yield return node.Key;
        }
    }

    Node[] FindPredecessors(long key)
    {
        // Na pustych poziomach poprzednikiem pozostaje głowa.
        var predecessors = new Node[MaxHeight];
        Array.Fill(predecessors, head);
        Node node = head;
        for (int level = LevelCount - 1; level >= 0; level--)
        {
            while (node.Next[level] is Node successor && successor.Key < key)
            {
                node = successor;
            }
            predecessors[level] = node;
        }
        return predecessors;
    }

    // Każdy następny poziom węzeł osiąga z prawdopodobieństwem 1/2.
    int GenerateHeight()
    {
        int height = 1;
        while (height < MaxHeight && GenerateBit() == 1)
        {
            height++;
        }
        return height;
    }

    long GenerateBit()
    {
        randomState = randomState * Multiplier % Modulus;
        return randomState % 2;
    }
}

static class Program
{
    static void Main()
    {
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int q = int.Parse(tokens.Dequeue());
        var list = new SkipList(seed: 324);
        for (int i = 0; i < q; i++)
        {
            string command = tokens.Dequeue();
            long key = long.Parse(tokens.Dequeue());
            switch (command)
            {
                case "+":
                    list.Insert(key);
                    break;
                case "-":
                    list.Remove(key);
                    break;
                case "?":
                    Console.WriteLine(list.Contains(key) ? "TAK" : "NIE");
                    break;
            }
        }
        for (int level = list.LevelCount - 1; level >= 0; level--)
        {
            Console.WriteLine(string.Join(" ", list.TraverseLevel(level)));
        }
    }
}

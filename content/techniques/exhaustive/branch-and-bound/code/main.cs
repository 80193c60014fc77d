// Metoda podziału i ograniczeń: dyskretny problem plecakowy.
// Wejście: n i udźwig, a potem n par: waga i wartość.
// Wyjście: największa wartość, a pod nią numery wziętych przedmiotów.
using System;
using System.Collections.Generic;
using System.Linq;

record Item(int Id, long Weight, long Value);

static class Program
{
    static Item[] BranchAndBound(IEnumerable<Item> items, long maxWeight)
    {
        Item[] sorted = items.ToArray();
        // Ograniczenie jest poprawne tylko dla tej kolejności.
        Array.Sort(sorted, CompareByDensity);
        var taken = new Stack<Item>();
        Item[] bestItems = Array.Empty<Item>();
        long bestValue = 0;

        void VisitNode(int i, long capacity, long value)
        {
            if (value > bestValue)
            {
                bestValue = value;
                bestItems = taken.ToArray();
            }
            // Ten warunek kończy też rekurencję po ostatnim przedmiocie.
            if (ComputeBound(sorted.AsSpan(i), capacity, value) <= bestValue)
            {
                return;
            }
            Item item = sorted[i];
            if (item.Weight <= capacity)
            {
                taken.Push(item);
                VisitNode(i + 1, capacity - item.Weight, value + item.Value);
                taken.Pop();
            }
            VisitNode(i + 1, capacity, value);
        }

        VisitNode(0, maxWeight, 0);
        return bestItems;
    }

    // Dopełnia plecak zachłannie, pozwalając przeciąć ostatni przedmiot.
    static long ComputeBound(Span<Item> items, long capacity, long value)
    {
        foreach (Item item in items)
        {
            if (item.Weight > capacity)
            {
                return value + capacity * item.Value / item.Weight;
            }
            capacity -= item.Weight;
            value += item.Value;
        }
        return value;
    }

    static int CompareByDensity(Item a, Item b)
    {
        return (b.Value * a.Weight).CompareTo(a.Value * b.Weight);
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int n = numbers.Dequeue();
        int maxWeight = numbers.Dequeue();
        var items = new Item[n];
        for (int id = 0; id < n; id++)
        {
            items[id] = new Item(id, numbers.Dequeue(), numbers.Dequeue());
        }

        Item[] bestItems = BranchAndBound(items, maxWeight);

        var ids = bestItems.Select(item => item.Id).Order();
        Console.WriteLine(bestItems.Sum(item => item.Value));
        Console.WriteLine(string.Join(" ", ids));
    }
}

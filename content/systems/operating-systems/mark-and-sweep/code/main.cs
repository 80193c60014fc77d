// Sterta z odśmiecaniem metodą „oznacz i zamieć”.
// Wejście: c, r, q, a potem q poleceń: new, root i b, field a i b lub gc.
// Wyjście: dla new adres obiektu albo -1, dla gc liczba zwolnionych obiektów.
using System;
using System.Collections.Generic;
using System.Linq;

class MarkSweepHeap
{
    public const int NullAddress = -1;

    class Cell
    {
        public readonly int[] Fields = { NullAddress, NullAddress };
        public bool Marked;
    }

    readonly Cell[] cells;
    readonly int[] roots;
    readonly Stack<int> freeList = new Stack<int>();

    public MarkSweepHeap(int capacity, int rootCount)
    {
        cells = new Cell[capacity];
        for (int address = 0; address < capacity; address++)
        {
            cells[address] = new Cell();
        }
        roots = Enumerable.Repeat(NullAddress, rootCount).ToArray();
        SweepCells();
    }

    public void SetRoot(int index, int target)
    {
        roots[index] = target;
    }

    public void SetField(int address, int index, int target)
    {
        cells[address].Fields[index] = target;
    }

    // Zwraca NullAddress, gdy całą stertę zajmują żywe obiekty.
    public int AllocateObject()
    {
        if (freeList.Count == 0 && CollectGarbage() == 0)
        {
            return NullAddress;
        }
        int address = freeList.Pop();
        cells[address] = new Cell();
        return address;
    }

    // Zwraca liczbę zwolnionych obiektów.
    public int CollectGarbage()
    {
        int freeBefore = freeList.Count;
        MarkReachable();
        SweepCells();
        return freeList.Count - freeBefore;
    }

    void MarkReachable()
    {
        var stack = new Stack<Cell>();
        MarkTargets(roots, stack);
        while (stack.Count > 0)
        {
            MarkTargets(stack.Pop().Fields, stack);
        }
    }

    void MarkTargets(int[] targets, Stack<Cell> stack)
    {
        foreach (int address in targets)
        {
            // Bit sprawia, że nawet obiekt z cyklu trafia na stos tylko raz.
            if (address != NullAddress && !cells[address].Marked)
            {
                cells[address].Marked = true;
                stack.Push(cells[address]);
            }
        }
    }

    void SweepCells()
    {
        // Najmniejszy adres wkładamy ostatni, żeby przydzielić go najpierw.
        freeList.Clear();
        for (int address = cells.Length - 1; address >= 0; address--)
        {
            if (!cells[address].Marked)
            {
                freeList.Push(address);
            }
            cells[address].Marked = false;
        }
    }
}

static class Program
{
    static string[] ReadTokens()
    {
        string line = Console.ReadLine() ?? "";
        return line.Split(' ', StringSplitOptions.RemoveEmptyEntries);
    }

    static void RunCommand(MarkSweepHeap heap, string[] tokens)
    {
        int[] operands = tokens.Skip(1).Select(int.Parse).ToArray();
        switch (tokens[0])
        {
            case "new":
                Console.WriteLine(heap.AllocateObject());
                break;
            case "root":
                heap.SetRoot(operands[0], operands[1]);
                break;
            case "field":
                heap.SetField(operands[0], operands[1], operands[2]);
                break;
            case "gc":
                Console.WriteLine(heap.CollectGarbage());
                break;
        }
    }

    static void Main()
    {
        int[] header = Array.ConvertAll(ReadTokens(), int.Parse);
        var heap = new MarkSweepHeap(header[0], header[1]);
        int commandCount = header[2];
        for (int i = 0; i < commandCount; i++)
        {
            RunCommand(heap, ReadTokens());
        }
    }
}

// Adresowanie otwarte z haszowaniem podwójnym: zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
// Wyjście: TAK lub NIE dla każdego wyszukiwania.
using System;

class OpenAddressingSet
{
    // Nowe komórki dostają pierwszy z tych stanów.
    enum CellState
    {
        Empty,
        Occupied,
        Tombstone
    }

    struct Cell
    {
        public CellState State;
        public long Key;
    }

    const int MinCapacity = 11;

    Cell[] cells = new Cell[MinCapacity];
    int size;
    int usedCount; // klucze razem z nagrobkami

    public bool Contains(long key) => FindIndex(key) != -1;

    public void Insert(long key)
    {
        if (Contains(key))
        {
            return;
        }
        PlaceKey(key);
        size++;
        if (2 * usedCount > cells.Length)
        {
            RebuildTable();
        }
    }

    public void Remove(long key)
    {
        int index = FindIndex(key);
        if (index != -1)
        {
            cells[index].State = CellState.Tombstone;
            size--;
        }
    }

    // Rozmiar jest liczbą pierwszą, więc każdy krok obchodzi całą tablicę.
    int GetNextIndex(int index, long key)
    {
        int step = 1 + GetRemainder(key, cells.Length - 1);
        return (index + step) % cells.Length;
    }

    int FindIndex(long key)
    {
        // Pętla się skończy, bo ponad połowa komórek jest pusta.
        int index = GetRemainder(key, cells.Length);
        while (cells[index].State != CellState.Empty)
        {
            Cell cell = cells[index];
            if (cell.State == CellState.Occupied && cell.Key == key)
            {
                return index;
            }
            index = GetNextIndex(index, key);
        }
        return -1;
    }

    void PlaceKey(long key)
    {
        int index = GetRemainder(key, cells.Length);
        while (cells[index].State == CellState.Occupied)
        {
            index = GetNextIndex(index, key);
        }
        if (cells[index].State == CellState.Empty)
        {
            usedCount++;
        }
        cells[index] = new Cell { State = CellState.Occupied, Key = key };
    }

    void RebuildTable()
    {
        int capacity = Math.Max(MinCapacity, 4 * size);
        while (!IsPrime(capacity))
        {
            capacity++;
        }
        Cell[] oldCells = cells;
        cells = new Cell[capacity];
        usedCount = 0;
        foreach (Cell cell in oldCells)
        {
            if (cell.State == CellState.Occupied)
            {
                PlaceKey(cell.Key);
            }
        }
    }

    // Wynik jest nieujemny także dla ujemnego klucza.
    static int GetRemainder(long key, int modulus)
    {
        return (int)((key % modulus + modulus) % modulus);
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
        var keys = new OpenAddressingSet();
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

// Haszowanie kukułcze: każdy klucz leży w jednej z dwóch komórek.
// Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
// Wyjście: TAK lub NIE dla każdego wyszukiwania.
using System;
using System.Linq;

class CuckooHashSet
{
    const int InitialTableLength = 8;
    const double MaxLoadFactor = 0.4;
    const int MaxEvictions = 100;
    const int KeyBytes = sizeof(long);

    // Każda z dwóch funkcji ma osobną tabelę dla każdego bajtu klucza.
    readonly int[,] byteHashes = new int[2 * KeyBytes, 256];
    // Pierwsze m komórek to tablica 0, następne m to tablica 1.
    long?[] cells = Array.Empty<long?>();
    int m;
    int size;
    long randomState;

    // Ziarno jest liczbą od 1 do 2^31 - 2.
    public CuckooHashSet(int seed)
    {
        randomState = seed;
        ResetTables(InitialTableLength);
    }

    public bool Contains(long key) => FindIndex(key) != -1;

    public void Insert(long key)
    {
        if (Contains(key))
        {
            return;
        }
        size++;
        if (size > MaxLoadFactor * cells.Length)
        {
            RehashKeys(2 * m, key);
        }
        else if (PlaceKey(key) is long evicted)
        {
            RehashKeys(m, evicted);
        }
    }

    public void Remove(long key)
    {
        int index = FindIndex(key);
        if (index != -1)
        {
            cells[index] = null;
            size--;
        }
    }

    void ResetTables(int tableLength)
    {
        m = tableLength;
        cells = new long?[2 * m];
        for (int row = 0; row < 2 * KeyBytes; row++)
        {
            for (int column = 0; column < 256; column++)
            {
                randomState = randomState * 48271 % int.MaxValue;
                byteHashes[row, column] = (int)randomState;
            }
        }
    }

    int GetIndex(int side, long key)
    {
        int hash = 0;
        for (int i = 0; i < KeyBytes; i++)
        {
            hash ^= byteHashes[side * KeyBytes + i, key & 0xFF];
            key >>= 8;
        }
        return side * m + hash % m;
    }

    int FindIndex(long key)
    {
        for (int side = 0; side < 2; side++)
        {
            int index = GetIndex(side, key);
            if (cells[index] == key)
            {
                return index;
            }
        }
        return -1;
    }

    // Zwraca klucz, który został bez miejsca, albo null.
    long? PlaceKey(long key)
    {
        long? pending = key;
        for (int turn = 0; pending.HasValue && turn < MaxEvictions; turn++)
        {
            int index = GetIndex(turn % 2, pending.Value);
            (pending, cells[index]) = (cells[index], pending);
        }
        return pending;
    }

    void RehashKeys(int tableLength, long extraKey)
    {
        long[] keys = cells.OfType<long>().Append(extraKey).ToArray();
        do
        {
            ResetTables(tableLength);
        } while (keys.Any(key => PlaceKey(key).HasValue));
    }
}

static class Program
{
    static void Main()
    {
        string[] tokens = Console.In.ReadToEnd().Split(
            Array.Empty<char>(), StringSplitOptions.RemoveEmptyEntries);
        int q = int.Parse(tokens[0]);
        var keys = new CuckooHashSet(seed: 123456789);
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

// Szkic Count-Min: szacuje z góry liczbę wystąpień klucza.
// Wejście: d, w i q, a potem q poleceń: + x c (dolicz), ? x (oszacuj).
// Wyjście: oszacowanie dla każdego pytania.
using System;
using System.Linq;

class CountMinSketch
{
    const long Prime = 2147483647;
    const long RandomMultiplier = 48271;

    record Row(long A, long B, long[] Counters);

    readonly Row[] rows;

    // Klucze to liczby od 0 do Prime - 1, a ziarno od 1 do Prime - 1.
    public CountMinSketch(int depth, int width, long seed)
    {
        rows = new Row[depth];
        for (int i = 0; i < depth; i++)
        {
            // Współczynniki to kolejne stany generatora liniowego.
            long a = seed * RandomMultiplier % Prime;
            long b = a * RandomMultiplier % Prime;
            seed = b;
            rows[i] = new Row(a, b, new long[width]);
        }
    }

    public void Add(int key, long count)
    {
        foreach (Row row in rows)
        {
            row.Counters[GetColumn(row, key)] += count;
        }
    }

    public long EstimateCount(int key)
    {
        // Kolizje tylko zawyżają liczniki, więc najmniejszy jest najlepszy.
        return rows.Min(row => row.Counters[GetColumn(row, key)]);
    }

    static long GetColumn(Row row, int key)
    {
        return (row.A * key + row.B) % Prime % row.Counters.Length;
    }
}

static class Program
{
    static string[] ReadTokens() => (Console.ReadLine() ?? "").Split();

    static void Main()
    {
        string[] header = ReadTokens();
        int depth = int.Parse(header[0]);
        int width = int.Parse(header[1]);
        int commandCount = int.Parse(header[2]);
        var sketch = new CountMinSketch(depth, width, seed: 123456789);
        for (int i = 0; i < commandCount; i++)
        {
            string[] tokens = ReadTokens();
            int key = int.Parse(tokens[1]);
            if (tokens[0] == "+")
            {
                sketch.Add(key, long.Parse(tokens[2]));
            }
            else
            {
                Console.WriteLine(sketch.EstimateCount(key));
            }
        }
    }
}

// Kod Prüfera: zamienia drzewo na ciąg i ciąg na drzewo w czasie liniowym.
// Wejście: n, n - 1 krawędzi do zakodowania i n - 2 liczby do zdekodowania.
// Wyjście: kod drzewa, a pod nim krawędzie odczytane z podanego kodu.
using System;
using System.Collections.Generic;
using System.Linq;

readonly record struct Edge(int U, int V);

static class TreeCodec
{
    public static int[] EncodePrufer(Edge[] edges)
    {
        int n = edges.Length + 1;
        var degrees = new int[n];
        // XOR numerów sąsiadów: w liściu jest to numer jedynego sąsiada.
        var neighborXor = new int[n];
        foreach (var (u, v) in edges)
        {
            degrees[u]++;
            degrees[v]++;
            neighborXor[u] ^= v;
            neighborXor[v] ^= u;
        }
        var leaves = new LeafQueue(degrees);
        var code = new int[n - 2];
        for (int i = 0; i < code.Length; i++)
        {
            int neighbor = neighborXor[leaves.Smallest];
            code[i] = neighbor;
            neighborXor[neighbor] ^= leaves.Smallest;
            leaves.RemoveSmallest(neighbor);
        }
        return code;
    }

    public static Edge[] DecodePrufer(int[] code)
    {
        int n = code.Length + 2;
        int[] degrees = Enumerable.Repeat(1, n).ToArray();
        foreach (int v in code)
        {
            degrees[v]++;
        }
        var leaves = new LeafQueue(degrees);
        var edges = new Edge[n - 1];
        for (int i = 0; i < code.Length; i++)
        {
            edges[i] = new Edge(leaves.Smallest, code[i]);
            leaves.RemoveSmallest(code[i]);
        }
        edges[n - 2] = new Edge(leaves.Smallest, n - 1);
        return edges;
    }
}

// Wskazuje najmniejszy liść drzewa, z którego odrywamy liście.
sealed class LeafQueue
{
    readonly int[] degrees;
    int scanIndex = -1;

    public LeafQueue(int[] degrees)
    {
        this.degrees = degrees;
        ScanToNextLeaf();
    }

    public int Smallest { get; private set; }

    public void RemoveSmallest(int neighbor)
    {
        degrees[neighbor]--;
        // Nowy liść na lewo od indeksu jest mniejszy od wszystkich innych.
        if (degrees[neighbor] == 1 && neighbor < scanIndex)
        {
            Smallest = neighbor;
        }
        else
        {
            ScanToNextLeaf();
        }
    }

    void ScanToNextLeaf()
    {
        scanIndex = Array.IndexOf(degrees, 1, scanIndex + 1);
        Smallest = scanIndex;
    }
}

static class Program
{
    static void Main()
    {
        var tokens = new Queue<string>(
            Console.In.ReadToEnd().Split().Where(token => token != ""));
        int n = int.Parse(tokens.Dequeue());
        var edges = new Edge[n - 1];
        for (int i = 0; i < edges.Length; i++)
        {
            int u = int.Parse(tokens.Dequeue());
            int v = int.Parse(tokens.Dequeue());
            edges[i] = new Edge(u, v);
        }
        int[] code = tokens.Select(int.Parse).ToArray();

        Console.WriteLine(string.Join(" ", TreeCodec.EncodePrufer(edges)));
        foreach (var (leaf, neighbor) in TreeCodec.DecodePrufer(code))
        {
            Console.WriteLine($"{leaf} {neighbor}");
        }
    }
}

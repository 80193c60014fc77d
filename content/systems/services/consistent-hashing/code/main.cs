// Haszowanie spójne: pierścień, na którym każdy serwer ma v punktów.
// Wejście: v i q, a potem q poleceń: + serwer, - serwer lub ? klucz.
// Wyjście: dla każdego klucza jego serwer albo BRAK.
#nullable enable
using System;
using System.Collections.Generic;
using System.Text;

class HashRing
{
    readonly record struct Point(uint Position, string Server);

    const uint FnvOffset = 2166136261;
    const uint FnvPrime = 16777619;
    const uint MixMultiplier = 0x45D9F3B;

    readonly int pointsPerServer;
    readonly List<Point> points = new();
    readonly Comparer<Point> comparer = Comparer<Point>.Create(ComparePoints);

    public HashRing(int pointsPerServer)
    {
        this.pointsPerServer = pointsPerServer;
    }

    public void AddServer(string server)
    {
        // Ponowne dodanie serwera nie powinno powielić jego punktów.
        RemoveServer(server);
        for (int i = 0; i < pointsPerServer; i++)
        {
            points.Add(new Point(HashText($"{server}:{i}"), server));
        }
        points.Sort(comparer);
    }

    public void RemoveServer(string server)
    {
        points.RemoveAll(point => point.Server == server);
    }

    public string? FindServer(string key)
    {
        if (points.Count == 0)
        {
            return null;
        }
        // Punktu z pustą nazwą nie ma, więc wynikiem wyszukiwania jest
        // zanegowany bitowo indeks pierwszego większego punktu.
        var target = new Point(HashText(key), "");
        int index = ~points.BinarySearch(target, comparer);
        return points[index % points.Count].Server;
    }

    static int ComparePoints(Point a, Point b)
    {
        int order = a.Position.CompareTo(b.Position);
        return order != 0 ? order : string.CompareOrdinal(a.Server, b.Server);
    }

    static uint HashText(string text)
    {
        uint hash = FnvOffset;
        foreach (byte value in Encoding.UTF8.GetBytes(text))
        {
            hash = unchecked((hash ^ value) * FnvPrime);
        }
        // Bez mieszania punkty jednego serwera leżałyby blisko siebie.
        hash = unchecked((hash ^ (hash >> 16)) * MixMultiplier);
        hash = unchecked((hash ^ (hash >> 16)) * MixMultiplier);
        return hash ^ (hash >> 16);
    }
}

static class Program
{
    static string[] ReadTokens() => (Console.ReadLine() ?? "").Split();

    static void Main()
    {
        string[] header = ReadTokens();
        var ring = new HashRing(int.Parse(header[0]));
        int commandCount = int.Parse(header[1]);
        for (int i = 0; i < commandCount; i++)
        {
            string[] tokens = ReadTokens();
            switch (tokens[0])
            {
                case "+":
                    ring.AddServer(tokens[1]);
                    break;
                case "-":
                    ring.RemoveServer(tokens[1]);
                    break;
                case "?":
                    Console.WriteLine(ring.FindServer(tokens[1]) ?? "BRAK");
                    break;
            }
        }
    }
}

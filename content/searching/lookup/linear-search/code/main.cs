// Wyszukiwanie liniowe: zwykłe i z wartownikiem.
// Wejście: n, potem n liczb i klucz.
// Wyjście: dla każdej wersji pierwszy indeks klucza albo -1.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

static class Program
{
    static int LinearSearch(List<int> values, int key)
    {
        for (int i = 0; i < values.Count; i++)
        {
            if (values[i] == key)
            {
                return i;
            }
        }
        return -1;
    }

    // Na czas szukania wydłuża tablicę o wartownika.
    static int SentinelSearch(List<int> values, int key)
    {
        values.Add(key);
        int i = 0;
        // Pętla zatrzyma się najpóźniej na wartowniku.
        while (values[i] != key)
        {
            i++;
        }
        values.RemoveAt(values.Count - 1);
        return i < values.Count ? i : -1;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        var values = tokens.Skip(1).Take(count).Select(int.Parse).ToList();
        int key = int.Parse(tokens[count + 1]);

        Console.WriteLine(LinearSearch(values, key));
        Console.WriteLine(SentinelSearch(values, key));
    }
}

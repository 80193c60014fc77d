// Wyszukiwanie lidera: znajduje wartość zajmującą ponad połowę ciągu.
// Wejście: n, a potem n liczb.
// Wyjście: lider albo BRAK.
using System;
using System.Globalization;
using System.Linq;

static class Program
{
    static int? FindMajority(int[] values)
    {
        int candidate = 0;
        // Przeczytane liczby to pary różnych wartości
        // i surplus kopii kandydata.
        int surplus = 0;
        foreach (int value in values)
        {
            if (surplus == 0)
            {
                candidate = value;
            }
            surplus += value == candidate ? 1 : -1;
        }

        // Jakiś kandydat zostaje także wtedy, gdy lidera nie ma.
        int occurrenceCount = values.Count(value => value == candidate);
        return occurrenceCount > values.Length / 2 ? candidate : null;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int[] values = tokens.Skip(1).Take(count).Select(int.Parse).ToArray();

        int? majority = FindMajority(values);
        Console.WriteLine(majority?.ToString() ?? "BRAK");
    }
}

// Wyszukiwanie idola: osoby znanej wszystkim, która sama nie zna nikogo.
// Wejście: n, a potem macierz n na n; 1 w wierszu i, kolumnie j: i zna j.
// Wyjście: numer idola (od zera) albo BRAK.
using System;
using System.Linq;

static class Program
{
    static int? FindCelebrity(bool[,] knows)
    {
        int candidate = 0;
        for (int person = 1; person < knows.GetLength(0); person++)
        {
            // Kandydat odpada, jeśli zna tę osobę; inaczej odpada ona.
            if (knows[candidate, person])
            {
                candidate = person;
            }
        }
        // Eliminacja wykluczyła pozostałych, ale nie potwierdziła kandydata.
        return IsCelebrity(knows, candidate) ? candidate : null;
    }

    static bool IsCelebrity(bool[,] knows, int candidate)
    {
        for (int person = 0; person < knows.GetLength(0); person++)
        {
            if (person == candidate)
            {
                continue;
            }
            if (knows[candidate, person] || !knows[person, candidate])
            {
                return false;
            }
        }
        return true;
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        var knows = new bool[count, count];
        for (int i = 0; i < count; i++)
        {
            for (int j = 0; j < count; j++)
            {
                knows[i, j] = tokens[1 + i * count + j] == "1";
            }
        }

        int? celebrity = FindCelebrity(knows);
        Console.WriteLine(celebrity?.ToString() ?? "BRAK");
    }
}

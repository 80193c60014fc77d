// Porządek leksykograficzny: porównuje napisy według kodów znaków.
// Wejście: q, a potem q par napisów, każdy napis w osobnym wierszu.
// Wyjście: znak <, = albo > dla każdej pary.
using System;
using System.Text;

static class Program
{
    const string RelationSymbols = "<=>";

    // Zwraca -1, gdy first < second, 1, gdy first > second, a inaczej 0.
    static int CompareTexts(string first, string second)
    {
        int shorterLength = Math.Min(first.Length, second.Length);
        for (int i = 0; i < shorterLength; i++)
        {
            if (first[i] != second[i])
            {
                return Math.Sign(first[i] - second[i]);
            }
        }
        // Jeden napis jest prefiksem drugiego, więc rozstrzyga długość.
        return Math.Sign(first.Length - second.Length);
    }

    static void Main()
    {
        Console.InputEncoding = Encoding.UTF8;
        int pairCount = int.Parse(Console.ReadLine() ?? "0");
        for (int i = 0; i < pairCount; i++)
        {
            string first = Console.ReadLine() ?? "";
            string second = Console.ReadLine() ?? "";
            Console.WriteLine(RelationSymbols[CompareTexts(first, second) + 1]);
        }
    }
}

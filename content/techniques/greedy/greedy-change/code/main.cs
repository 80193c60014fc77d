// Zachłanne wydawanie reszty: zawsze największy nominał, który się mieści.
// Wejście: n (co najmniej 1) i kwota, a potem n różnych dodatnich nominałów.
// Wyjście: liczba monet i wiersze „nominał sztuki” albo BRAK.
#nullable enable
using System;
using System.Collections.Generic;
using System.Linq;

readonly record struct CoinGroup(int Denomination, int Count);

static class Program
{
    // Zwraca null, gdy metoda utknie, choć inny zestaw monet może istnieć.
    static List<CoinGroup>? MakeGreedyChange(int[] denominations, int amount)
    {
        var change = new List<CoinGroup>();
        int remaining = amount;
        foreach (int denomination in denominations.OrderDescending())
        {
            // Jedno dzielenie zastępuje wielokrotne odejmowanie monety.
            int count = remaining / denomination;
            remaining %= denomination;
            if (count > 0)
            {
                change.Add(new CoinGroup(denomination, count));
            }
        }
        return remaining == 0 ? change : null;
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int[] numbers = Array.ConvertAll(tokens, int.Parse);
        int amount = numbers[1];
        int[] denominations = numbers.Skip(2).Take(numbers[0]).ToArray();

        var change = MakeGreedyChange(denominations, amount);

        if (change is null)
        {
            Console.WriteLine("BRAK");
            return;
        }
        Console.WriteLine(change.Sum(coins => coins.Count));
        foreach (var (denomination, count) in change)
        {
            Console.WriteLine($"{denomination} {count}");
        }
    }
}

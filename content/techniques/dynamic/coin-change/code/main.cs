// Wydawanie reszty metodą dynamiczną: najmniej monet o danej sumie.
// Wejście: n i kwota, a potem n dodatnich nominałów.
// Wyjście: liczba monet, a pod nią ich nominały, albo samo -1.
#nullable enable
using System;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    // Zwraca wydane monety albo null, gdy kwoty nie da się wydać.
    static List<int>? MakeChange(int[] coins, int amount)
    {
        // Zastępuje nieskończoność: tylu monet nie ma żaden zestaw.
        int unreachable = amount + 1;
        var fewest = new int[amount + 1];
        var lastCoin = new int[amount + 1];
        for (int x = 1; x <= amount; x++)
        {
            fewest[x] = unreachable;
            foreach (int coin in coins)
            {
                if (coin <= x && fewest[x - coin] + 1 < fewest[x])
                {
                    fewest[x] = fewest[x - coin] + 1;
                    lastCoin[x] = coin;
                }
            }
        }
        if (fewest[amount] == unreachable)
        {
            return null;
        }

        var change = new List<int>();
        // Zapisany nominał prowadzi do kwoty, która wymaga o monetę mniej.
        for (int x = amount; x > 0; x -= lastCoin[x])
        {
            change.Add(lastCoin[x]);
        }
        return change;
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int count = int.Parse(tokens[0]);
        int amount = int.Parse(tokens[1]);
        int[] coins = tokens.Skip(2).Take(count).Select(int.Parse).ToArray();

        var change = MakeChange(coins, amount);

        if (change is null)
        {
            Console.WriteLine("-1");
            return;
        }
        Console.WriteLine(change.Count);
        Console.WriteLine(string.Join(" ", change));
    }
}

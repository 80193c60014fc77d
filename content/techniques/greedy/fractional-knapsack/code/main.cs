// Ciągły problem plecakowy: najcenniejszy ładunek z podzielnych towarów.
// Wejście: n i udźwig, a potem n par „waga wartość” (wagi dodatnie).
// Wyjście: wartość ładunku, a pod nią zabrane ilości kolejnych towarów.
using System;
using System.Globalization;
using System.Linq;

readonly record struct Item(long Weight, long Value);

readonly record struct Knapsack(double TotalValue, long[] Amounts);

static class Program
{
    // Wyższa cena jednostkowa idzie pierwsza. Mnożenie na krzyż jest dokładne.
    static int CompareUnitPrices(Item a, Item b)
    {
        return (b.Value * a.Weight).CompareTo(a.Value * b.Weight);
    }

    static Knapsack FillFractionalKnapsack(Item[] items, long capacity)
    {
        int[] order = Enumerable.Range(0, items.Length).ToArray();
        Array.Sort(order, (i, j) => CompareUnitPrices(items[i], items[j]));

        var amounts = new long[items.Length];
        double totalValue = 0;
        long remaining = capacity;
        foreach (int i in order)
        {
            var (weight, value) = items[i];
            // Pierwszy za ciężki towar dopełnia plecak, a dalsze dostają zero.
            amounts[i] = Math.Min(weight, remaining);
            totalValue += (double)value * amounts[i] / weight;
            remaining -= amounts[i];
        }
        return new Knapsack(totalValue, amounts);
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int[] numbers = Array.ConvertAll(tokens, int.Parse);
        var items = new Item[numbers[0]];
        int capacity = numbers[1];
        for (int i = 0; i < items.Length; i++)
        {
            items[i] = new Item(numbers[2 * i + 2], numbers[2 * i + 3]);
        }

        var (totalValue, amounts) = FillFractionalKnapsack(items, capacity);

        Console.WriteLine(totalValue.ToString("F4"));
        Console.WriteLine(string.Join(" ", amounts));
    }
}

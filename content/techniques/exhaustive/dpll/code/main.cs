// Algorytm DPLL: rozstrzyga spełnialność formuły w postaci CNF.
// Wejście: n i m, a potem m klauzul zakończonych zerem; minus to negacja.
// Wyjście: TAK i wartości zmiennych od 1 do n albo NIE.
#nullable enable
using System;
using System.Collections.Generic;
using System.Linq;

static class Program
{
    // Zwraca literały, które wystarczą do spełnienia formuły.
    static HashSet<int>? Dpll(int[][] formula)
    {
        if (formula.Length == 0)
        {
            return new HashSet<int>();
        }
        foreach (int literal in ChooseCandidates(formula))
        {
            var model = Dpll(SimplifyFormula(formula, literal));
            if (model is not null)
            {
                model.Add(literal);
                return model;
            }
        }
        return null;
    }

    static int[] ChooseCandidates(int[][] formula)
    {
        int minSize = formula.Min(clause => clause.Length);
        int[] shortest = formula.First(clause => clause.Length == minSize);
        // Klauzula pusta nie daje żadnej możliwości, a jednostkowa tylko jedną.
        if (minSize <= 1)
        {
            return shortest;
        }
        var literals = formula.SelectMany(clause => clause).ToHashSet();
        foreach (int literal in literals)
        {
            // Negacji czystego literału nie trzeba próbować.
            if (!literals.Contains(-literal))
            {
                return new[] { literal };
            }
        }
        return new[] { shortest[0], -shortest[0] };
    }

    static int[][] SimplifyFormula(int[][] formula, int literal)
    {
        return formula.Where(clause => !clause.Contains(literal))
            .Select(clause => Array.FindAll(clause, other => other != -literal))
            .ToArray();
    }

    static IEnumerable<int> ReadClause(Queue<int> numbers)
    {
        while (numbers.TryDequeue(out int literal) && literal != 0)
        {
            yield return literal;
        }
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int n = numbers.Dequeue();
        int m = numbers.Dequeue();
        var clauses = new List<int[]>();
        for (int i = 0; i < m; i++)
        {
            clauses.Add(ReadClause(numbers).ToArray());
        }

        var model = Dpll(clauses.ToArray());

        if (model is null)
        {
            Console.WriteLine("NIE");
            return;
        }
        var variables = Enumerable.Range(1, n);
        var values = variables.Select(x => model.Contains(x) ? 1 : 0);
        Console.WriteLine("TAK");
        Console.WriteLine(string.Join(" ", values));
    }
}

// Algorytm A*: najtańsza trasa z S do M na planszy (# to ściana, ~ to bagno).
// Wejście: wysokość i szerokość planszy, a potem jej wiersze.
// Wyjście: koszt i kolejne pola trasy (wiersz, kolumna) albo BRAK.
#nullable enable
using System;
using System.Collections.Generic;
using System.Linq;

readonly record struct Cell(int Y, int X);

record Route(int Cost, List<Cell> Path);

static class Program
{
    const int SwampCost = 3;

    // Zwraca null, gdy cel jest nieosiągalny.
    static Route? AStar(string[] board, Cell source, Cell target)
    {
        var costs = new Dictionary<Cell, int>();
        var previous = new Dictionary<Cell, Cell>();
        // Przy równych F wygrywa pole bliższe celu.
        var queue = new PriorityQueue<Cell, (int F, int H, int Y, int X)>();

        void OpenCell(Cell cell, int cost)
        {
            costs[cell] = cost;
            int estimate = EstimateCost(cell, target);
            queue.Enqueue(cell, (cost + estimate, estimate, cell.Y, cell.X));
        }

        OpenCell(source, 0);
        while (queue.TryDequeue(out Cell u, out var priority))
        {
            if (u == target)
            {
                return new Route(costs[u], RestorePath(previous, target));
            }
            // Nieaktualny wpis: znamy już tańsze dojście do tego pola.
            if (priority.F > costs[u] + priority.H)
            {
                continue;
            }
            foreach (Cell v in ListNeighbors(u).Where(v => CanEnter(board, v)))
            {
                int weight = board[v.Y][v.X] == '~' ? SwampCost : 1;
                int candidate = costs[u] + weight;
                if (candidate < costs.GetValueOrDefault(v, int.MaxValue))
                {
                    previous[v] = u;
                    OpenCell(v, candidate);
                }
            }
        }
        return null;
    }

    // Odległość Manhattan nie zawyża, bo krok kosztuje co najmniej 1.
    static int EstimateCost(Cell cell, Cell target)
    {
        return Math.Abs(cell.Y - target.Y) + Math.Abs(cell.X - target.X);
    }

    static IEnumerable<Cell> ListNeighbors(Cell cell)
    {
        yield return new Cell(cell.Y - 1, cell.X);
        yield return new Cell(cell.Y, cell.X - 1);
        yield return new Cell(cell.Y, cell.X + 1);
        yield return new Cell(cell.Y + 1, cell.X);
    }

    static bool CanEnter(string[] board, Cell cell)
    {
        var (y, x) = cell;
        return y >= 0 && y < board.Length && x >= 0 && x < board[y].Length &&
               board[y][x] != '#';
    }

    static List<Cell> RestorePath(Dictionary<Cell, Cell> previous, Cell target)
    {
        var path = new List<Cell> { target };
        while (previous.TryGetValue(path.Last(), out Cell cell))
        {
            path.Add(cell);
        }
        path.Reverse();
        return path;
    }

    static Cell FindCell(string[] board, char symbol)
    {
        int y = Array.FindIndex(board, row => row.Contains(symbol));
        return new Cell(y, board[y].IndexOf(symbol));
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        string[] board = tokens.Skip(2).ToArray();

        var route = AStar(board, FindCell(board, 'S'), FindCell(board, 'M'));

        if (route is null)
        {
            Console.WriteLine("BRAK");
            return;
        }
        Console.WriteLine(route.Cost);
        foreach (var (y, x) in route.Path)
        {
            Console.WriteLine($"{y} {x}");
        }
    }
}

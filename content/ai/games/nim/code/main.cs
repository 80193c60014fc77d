// Nim i liczby Grundy'ego: znajduje wygrywający ruch w grze w zapałki.
// Wejście: k i k dozwolonych ruchów (k = 0 to Nim), q, q razy n i n stosów.
// Wyjście: dla każdej pozycji numer stosu i liczba zapałek albo BRAK.
#nullable enable
using System;
using System.Collections.Generic;
using System.Linq;

sealed record Move(int PileIndex, int Count);

static class Program
{
    static Move? FindNimMove(int[] piles)
    {
        int nimSum = piles.Aggregate(0, (sum, size) => sum ^ size);
        for (int i = 0; i < piles.Length; i++)
        {
            int target = piles[i] ^ nimSum;
            if (target < piles[i])
            {
                return new Move(i, piles[i] - target);
            }
        }
        return null;
    }

    static int[] ComputeGrundyNumbers(int[] allowedCounts, int maxSize)
    {
        var grundy = new int[maxSize + 1];
        // Przy k ruchach mex nie przekracza k.
        var reachable = new bool[allowedCounts.Length + 1];
        for (int size = 0; size <= maxSize; size++)
        {
            Array.Fill(reachable, false);
            foreach (int count in allowedCounts)
            {
                if (count <= size)
                {
                    reachable[grundy[size - count]] = true;
                }
            }
            grundy[size] = Array.IndexOf(reachable, false);
        }
        return grundy;
    }

    static Move? FindGrundyMove(int[] piles, int[] allowedCounts, int[] grundy)
    {
        // Gramy w Nim na liczbach Grundy'ego, potem szukamy prawdziwego ruchu.
        var nimMove = FindNimMove(piles.Select(pile => grundy[pile]).ToArray());
        if (nimMove == null)
        {
            return null;
        }
        int size = piles[nimMove.PileIndex];
        int target = grundy[size] - nimMove.Count;
        // Z definicji mex każda mniejsza wartość jest osiągalna.
        int winningCount = allowedCounts.First(
            count => count <= size && grundy[size - count] == target);
        return new Move(nimMove.PileIndex, winningCount);
    }

    static int[] ReadList(Queue<int> numbers)
    {
        var list = new int[numbers.Dequeue()];
        for (int i = 0; i < list.Length; i++)
        {
            list[i] = numbers.Dequeue();
        }
        return list;
    }

    static void Main()
    {
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int[] allowedCounts = ReadList(numbers);
        bool isNim = allowedCounts.Length == 0;
        int q = numbers.Dequeue();
        var positions = new List<int[]>();
        for (int i = 0; i < q; i++)
        {
            positions.Add(ReadList(numbers));
        }
        var sizes = positions.SelectMany(piles => piles);
        // Jedna tablica służy wszystkim pozycjom. Nim jej nie potrzebuje.
        int maxSize = isNim ? 0 : sizes.DefaultIfEmpty(0).Max();
        int[] grundy = ComputeGrundyNumbers(allowedCounts, maxSize);
        foreach (int[] piles in positions)
        {
            var move = isNim ? FindNimMove(piles)
                             : FindGrundyMove(piles, allowedCounts, grundy);
            Console.WriteLine(move == null ? "BRAK"
                                           : $"{move.PileIndex} {move.Count}");
        }
    }
}

// Zastępowanie stron: liczy braki stron dla czterech reguł wyboru ofiary.
// Wejście: n i liczba ramek k, a potem n numerów stron.
// Wyjście: liczby braków dla FIFO, LRU, OPT i algorytmu zegarowego.
using System;
using System.Linq;

enum Policy
{
    Fifo,
    Lru,
    Opt
}

static class Program
{
    const int NoPage = -1;

    static int FindNextUse(int[] pages, int time)
    {
        int nextUse = Array.IndexOf(pages, pages[time], time + 1);
        return nextUse == -1 ? pages.Length : nextUse;
    }

    static int CountPageFaults(int[] pages, int frameCount, Policy policy)
    {
        int[] frames = Enumerable.Repeat(NoPage, frameCount).ToArray();
        // Ofiarę wskazuje najmniejszy klucz, więc puste ramki idą pierwsze.
        int[] keys = Enumerable.Repeat(-1, frameCount).ToArray();
        int faultCount = 0;
        for (int time = 0; time < pages.Length; time++)
        {
            int frame = Array.IndexOf(frames, pages[time]);
            if (frame == -1)
            {
                faultCount++;
                frame = Array.IndexOf(keys, keys.Min());
                frames[frame] = pages[time];
                keys[frame] = time;
            }
            if (policy == Policy.Lru)
            {
                keys[frame] = time;
            }
            else if (policy == Policy.Opt)
            {
                keys[frame] = pages.Length - FindNextUse(pages, time);
            }
        }
        return faultCount;
    }

    static int CountClockFaults(int[] pages, int frameCount)
    {
        int[] frames = Enumerable.Repeat(NoPage, frameCount).ToArray();
        var referenced = new bool[frameCount];
        int hand = 0;
        int faultCount = 0;
        foreach (int page in pages)
        {
            int frame = Array.IndexOf(frames, page);
            if (frame == -1)
            {
                faultCount++;
                // Najpóźniej po pełnym obiegu wskazówka trafi na zero.
                while (referenced[hand])
                {
                    referenced[hand] = false;
                    hand = (hand + 1) % frameCount;
                }
                frame = hand;
                frames[frame] = page;
                hand = (hand + 1) % frameCount;
            }
            referenced[frame] = true;
        }
        return faultCount;
    }

    static void Main()
    {
        char[] separators = { ' ', '\t', '\r', '\n' };
        string[] tokens = Console.In.ReadToEnd().Split(
            separators, StringSplitOptions.RemoveEmptyEntries);
        int frameCount = int.Parse(tokens[1]);
        int[] pages = tokens.Skip(2).Select(int.Parse).ToArray();
        foreach (Policy policy in Enum.GetValues<Policy>())
        {
            Console.Write($"{CountPageFaults(pages, frameCount, policy)} ");
        }
        Console.WriteLine(CountClockFaults(pages, frameCount));
    }
}

// Wybór zajęć: najliczniejszy zbiór rozłącznych przedziałów [początek, koniec).
// Wejście: n, a potem n par „początek koniec”.
// Wyjście: liczba wybranych zajęć, a pod nią ich przedziały.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

readonly record struct Activity(int Start, int End);

static class Program
{
    static List<Activity> SelectActivities(IEnumerable<Activity> activities)
    {
        var selected = new List<Activity>();
        int lastEnd = int.MinValue;
        // Najwcześniejszy koniec zostawia najwięcej czasu następnym zajęciom.
        foreach (var activity in activities.OrderBy(activity => activity.End))
        {
            // Równość jest dozwolona: koniec nie należy do przedziału.
            if (activity.Start >= lastEnd)
            {
                selected.Add(activity);
                lastEnd = activity.End;
            }
        }
        return selected;
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        string input = Console.In.ReadToEnd();
        string[] tokens = input.Split().Where(token => token != "").ToArray();
        int[] numbers = Array.ConvertAll(tokens, int.Parse);
        var activities = new Activity[numbers[0]];
        for (int i = 0; i < activities.Length; i++)
        {
            int start = numbers[2 * i + 1];
            int end = numbers[2 * i + 2];
            activities[i] = new Activity(start, end);
        }

        List<Activity> selected = SelectActivities(activities);

        Console.WriteLine(selected.Count);
        foreach (var (start, end) in selected)
        {
            Console.WriteLine($"{start} {end}");
        }
    }
}

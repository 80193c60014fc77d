// Wzór Zellera: wyznacza dzień tygodnia w kalendarzu gregoriańskim.
// Wejście: q, a potem q dat w postaci: dzień, miesiąc, rok.
// Wyjście: dla każdej daty numer od 1 (poniedziałek) do 7 (niedziela).
using System;
using System.Linq;

static class Program
{
    static int GetDayOfWeek(int day, int month, int year)
    {
        // Styczeń i luty to miesiące 13 i 14 poprzedniego roku.
        if (month <= 2)
        {
            month += 12;
            year--;
        }
        int monthShift = 13 * (month + 1) / 5;
        int yearShift = year + year / 4 - year / 100 + year / 400;
        int daysSinceSaturday = (day + monthShift + yearShift) % 7;
        // Sobota wypada pięć dni po poniedziałku, od którego numerujemy.
        return (daysSinceSaturday + 5) % 7 + 1;
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        var tokens = input.Split().Where(token => token != "");
        foreach (int[] date in tokens.Skip(1).Select(int.Parse).Chunk(3))
        {
            Console.WriteLine(GetDayOfWeek(date[0], date[1], date[2]));
        }
    }
}

// Metoda Gaussa: wyznacza datę Wielkanocy w kalendarzu gregoriańskim.
// Wejście: q, a potem q lat, od roku 1583 wzwyż.
// Wyjście: dla każdego roku dzień i miesiąc Wielkanocy.
using System;
using System.Linq;

static class Program
{
    static (int Day, int Month) GetEasterDate(int year)
    {
        // Przesunięcia pełni i dni tygodnia (M i N) zależą tylko od stulecia.
        int century = year / 100;
        int solarCorrection = century - century / 4;
        int lunarCorrection = (8 * century + 13) / 25;
        int moonShift = (15 + solarCorrection - lunarCorrection) % 30;
        int weekShift = (4 + solarCorrection) % 7;

        // Pełnia paschalna wypada d dni po 21 marca.
        int a = year % 19;
        int d = (19 * a + moonShift) % 30;
        // Nie może wypaść po 18 kwietnia ani powtórzyć daty w cyklu 19 lat.
        if (d == 29 || (d == 28 && a > 10))
        {
            d--;
        }

        // Od dnia po pełni do niedzieli brakuje e dni.
        int e = (2 * (year % 4) + 4 * (year % 7) + 6 * d + weekShift) % 7;
        int marchDay = 22 + d + e;
        return marchDay <= 31 ? (marchDay, 3) : (marchDay - 31, 4);
    }

    static void Main()
    {
        string input = Console.In.ReadToEnd();
        var tokens = input.Split().Where(token => token != "");
        foreach (int year in tokens.Skip(1).Select(int.Parse))
        {
            var (day, month) = GetEasterDate(year);
            Console.WriteLine($"{day} {month}");
        }
    }
}

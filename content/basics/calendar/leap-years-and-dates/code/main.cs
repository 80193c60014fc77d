// Różnica dat: liczy dni między datami kalendarza gregoriańskiego.
// Wejście: q, a potem q par dat, każda data jako dzień, miesiąc i rok.
// Wyjście: dla każdej pary liczba dni albo BRAK, gdy data jest błędna.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

record CalendarDate(int Day, int Month, int Year);

static class Program
{
    static readonly int[] MonthLengths = { 31, 28, 31, 30, 31, 30,
                                           31, 31, 30, 31, 30, 31 };

    static bool IsLeapYear(int year)
    {
        return (year % 4 == 0 && year % 100 != 0) || year % 400 == 0;
    }

    static int GetMonthLength(int month, int year)
    {
        return month == 2 && IsLeapYear(year) ? 29 : MonthLengths[month - 1];
    }

    static bool IsValidDate(CalendarDate date)
    {
        var (day, month, year) = date;
        if (year < 1 || month < 1 || month > 12)
        {
            return false;
        }
        return day >= 1 && day <= GetMonthLength(month, year);
    }

    // Dzień 1 stycznia roku 1 ma numer 1.
    static int GetDayNumber(CalendarDate date)
    {
        int years = date.Year - 1;
        int days = 365 * years + years / 4 - years / 100 + years / 400;
        // Dzień przestępny bieżącego roku wchodzi do sumy razem z lutym.
        for (int month = 1; month < date.Month; month++)
        {
            days += GetMonthLength(month, date.Year);
        }
        return days + date.Day;
    }

    static int CountDaysBetween(CalendarDate first, CalendarDate second)
    {
        return GetDayNumber(second) - GetDayNumber(first);
    }

    static CalendarDate ReadDate(Queue<int> numbers)
    {
        return new(numbers.Dequeue(), numbers.Dequeue(), numbers.Dequeue());
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<int>(tokens.Select(int.Parse));
        int queryCount = numbers.Dequeue();
        for (int i = 0; i < queryCount; i++)
        {
            CalendarDate first = ReadDate(numbers);
            CalendarDate second = ReadDate(numbers);
            if (IsValidDate(first) && IsValidDate(second))
            {
                Console.WriteLine(CountDaysBetween(first, second));
            }
            else
            {
                Console.WriteLine("BRAK");
            }
        }
    }
}

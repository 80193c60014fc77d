// Różnica dat: liczy dni między datami kalendarza gregoriańskiego.
// Wejście: q, a potem q par dat, każda data jako dzień, miesiąc i rok.
// Wyjście: dla każdej pary liczba dni albo BRAK, gdy data jest błędna.
import java.util.Scanner;

public class Main {
    static final int[] MONTH_LENGTHS = {31, 28, 31, 30, 31, 30,
                                        31, 31, 30, 31, 30, 31};

    record CalendarDate(int day, int month, int year) {}

    static boolean isLeapYear(int year) {
        return (year % 4 == 0 && year % 100 != 0) || year % 400 == 0;
    }

    static int getMonthLength(int month, int year) {
        return month == 2 && isLeapYear(year) ? 29 : MONTH_LENGTHS[month - 1];
    }

    static boolean isValidDate(CalendarDate date) {
        if (date.year() < 1 || date.month() < 1 || date.month() > 12) {
            return false;
        }
        int monthLength = getMonthLength(date.month(), date.year());
        return date.day() >= 1 && date.day() <= monthLength;
    }

    // Dzień 1 stycznia roku 1 ma numer 1.
    static int getDayNumber(CalendarDate date) {
        int years = date.year() - 1;
        int days = 365 * years + years / 4 - years / 100 + years / 400;
        // Dzień przestępny bieżącego roku wchodzi do sumy razem z lutym.
        for (int month = 1; month < date.month(); month++) {
            days += getMonthLength(month, date.year());
        }
        return days + date.day();
    }

    static int countDaysBetween(CalendarDate first, CalendarDate second) {
        return getDayNumber(second) - getDayNumber(first);
    }

    static CalendarDate readDate(Scanner scanner) {
        int day = scanner.nextInt();
        int month = scanner.nextInt();
        int year = scanner.nextInt();
        return new CalendarDate(day, month, year);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int queryCount = scanner.nextInt();
        for (int i = 0; i < queryCount; i++) {
            CalendarDate first = readDate(scanner);
            CalendarDate second = readDate(scanner);
            if (isValidDate(first) && isValidDate(second)) {
                System.out.println(countDaysBetween(first, second));
            } else {
                System.out.println("BRAK");
            }
        }
    }
}

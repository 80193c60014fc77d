// Wzór Zellera: wyznacza dzień tygodnia w kalendarzu gregoriańskim.
// Wejście: q, a potem q dat w postaci: dzień, miesiąc, rok.
// Wyjście: dla każdej daty numer od 1 (poniedziałek) do 7 (niedziela).
import java.util.Scanner;

public class Main {
    static int getDayOfWeek(int day, int month, int year) {
        // Styczeń i luty to miesiące 13 i 14 poprzedniego roku.
        if (month <= 2) {
            month += 12;
            year--;
        }
        int monthShift = 13 * (month + 1) / 5;
        int yearShift = year + year / 4 - year / 100 + year / 400;
        int daysSinceSaturday = (day + monthShift + yearShift) % 7;
        // Sobota wypada pięć dni po poniedziałku, od którego numerujemy.
        return (daysSinceSaturday + 5) % 7 + 1;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int dateCount = scanner.nextInt();
        for (int i = 0; i < dateCount; i++) {
            int day = scanner.nextInt();
            int month = scanner.nextInt();
            int year = scanner.nextInt();
            System.out.println(getDayOfWeek(day, month, year));
        }
    }
}

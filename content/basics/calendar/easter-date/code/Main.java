// Metoda Gaussa: wyznacza datę Wielkanocy w kalendarzu gregoriańskim.
// Wejście: q, a potem q lat, od roku 1583 wzwyż.
// Wyjście: dla każdego roku dzień i miesiąc Wielkanocy.
import java.util.Scanner;

public class Main {
    record EasterDate(int day, int month) {}

    static EasterDate getEasterDate(int year) {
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
        if (d == 29 || (d == 28 && a > 10)) {
            d--;
        }

        // Od dnia po pełni do niedzieli brakuje e dni.
        int e = (2 * (year % 4) + 4 * (year % 7) + 6 * d + weekShift) % 7;
        int marchDay = 22 + d + e;
        if (marchDay <= 31) {
            return new EasterDate(marchDay, 3);
        }
        return new EasterDate(marchDay - 31, 4);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int yearCount = scanner.nextInt();
        for (int i = 0; i < yearCount; i++) {
            EasterDate easter = getEasterDate(scanner.nextInt());
            System.out.println(easter.day() + " " + easter.month());
        }
    }
}

// Numer PESEL: sprawdza poprawność, odczytuje datę urodzenia i płeć.
// Wejście: q, a potem q numerów w osobnych wierszach.
// Wyjście: dla każdego numeru data RRRR-MM-DD i płeć (K, M) albo NIE.
import java.time.DateTimeException;
import java.time.LocalDate;
import java.util.Optional;
import java.util.Scanner;

public class Main {
    static final int[] WEIGHTS = {1, 3, 7, 9, 1, 3, 7, 9, 1, 3, 1};
    static final int[] CENTURIES = {1900, 2000, 2100, 2200, 1800};

    record Person(LocalDate birthDate, char sex) {}

    static boolean hasValidChecksum(String pesel) {
        int sum = 0;
        for (int i = 0; i < WEIGHTS.length; i++) {
            sum += WEIGHTS[i] * (pesel.charAt(i) - '0');
        }
        return sum % 10 == 0;
    }

    static Optional<Person> parsePesel(String pesel) {
        if (!pesel.matches("[0-9]{11}") || !hasValidChecksum(pesel)) {
            return Optional.empty();
        }
        // Iloraz z dzielenia kodu przez 20 wskazuje stulecie, a reszta miesiąc.
        int monthCode = Integer.parseInt(pesel.substring(2, 4));
        int century = CENTURIES[monthCode / 20];
        int year = century + Integer.parseInt(pesel.substring(0, 2));
        int month = monthCode % 20;
        int day = Integer.parseInt(pesel.substring(4, 6));
        char sex = (pesel.charAt(9) - '0') % 2 == 0 ? 'K' : 'M';
        try {
            return Optional.of(new Person(LocalDate.of(year, month, day), sex));
        } catch (DateTimeException invalidDate) {
            return Optional.empty();
        }
    }

    static String formatPerson(Person person) {
        return person.birthDate() + " " + person.sex();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int queryCount = Integer.parseInt(scanner.next());
        for (int i = 0; i < queryCount; i++) {
            Optional<Person> person = parsePesel(scanner.next());
            System.out.println(person.map(Main::formatPerson).orElse("NIE"));
        }
    }
}

// Wyszukiwanie lidera: znajduje wartość zajmującą ponad połowę ciągu.
// Wejście: n, a potem n liczb.
// Wyjście: lider albo BRAK.
import java.util.Locale;
import java.util.OptionalInt;
import java.util.Scanner;

public class Main {
    static OptionalInt findMajority(int[] values) {
        int candidate = 0;
        // Przeczytane liczby to pary różnych wartości
        // i surplus kopii kandydata.
        int surplus = 0;
        for (int value : values) {
            if (surplus == 0) {
                candidate = value;
            }
            surplus += value == candidate ? 1 : -1;
        }

        // Jakiś kandydat zostaje także wtedy, gdy lidera nie ma.
        int occurrenceCount = 0;
        for (int value : values) {
            if (value == candidate) {
                occurrenceCount++;
            }
        }
        if (occurrenceCount > values.length / 2) {
            return OptionalInt.of(candidate);
        }
        return OptionalInt.empty();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] values = new int[scanner.nextInt()];
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }

        OptionalInt majority = findMajority(values);
        if (majority.isPresent()) {
            System.out.println(majority.getAsInt());
        } else {
            System.out.println("BRAK");
        }
    }
}

// Funkcja Z: długość wspólnego prefiksu napisu i każdego jego sufiksu.
// Wejście: wiersz małych liter, być może pusty.
// Wyjście: tablica Z w jednym wierszu; Z[0] to długość napisu.
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static int[] computeZFunction(String text) {
        int n = text.length();
        if (n == 0) {
            return new int[0];
        }
        int[] z = new int[n];
        z[0] = n;
        // Okno [left, right) to kopia prefiksu, która sięga najdalej w prawo.
        int left = 0;
        int right = 0;
        for (int i = 1; i < n; i++) {
            // Wcześniejszemu wynikowi wolno ufać tylko do brzegu okna.
            int length = i < right ? Math.min(z[i - left], right - i) : 0;
            while (i + length < n
                   && text.charAt(length) == text.charAt(i + length)) {
                length++;
            }
            z[i] = length;
            if (i + length > right) {
                left = i;
                right = i + length;
            }
        }
        return z;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String text = scanner.hasNextLine() ? scanner.nextLine() : "";

        StringJoiner output = new StringJoiner(" ");
        for (int length : computeZFunction(text)) {
            output.add(Integer.toString(length));
        }
        System.out.println(output);
    }
}

// Liczby Catalana: zliczają poprawne nawiasowania z n par nawiasów.
// Wejście: liczba n od 0 do 35.
// Wyjście: liczby od C(0) do C(n) w jednym wierszu.
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    // C(36) nie mieści się już w typie `long`.
    static long[] catalanNumbers(int n) {
        long[] catalan = new long[n + 1];
        catalan[0] = 1;
        for (int pairs = 1; pairs <= n; pairs++) {
            // W napisie (A)B część A ma inner par, a część B pozostałe.
            for (int inner = 0; inner < pairs; inner++) {
                catalan[pairs] += catalan[inner] * catalan[pairs - 1 - inner];
            }
        }
        return catalan;
    }

    public static void main(String[] args) {
        int n = new Scanner(System.in).nextInt();
        StringJoiner line = new StringJoiner(" ");
        for (long value : catalanNumbers(n)) {
            line.add(Long.toString(value));
        }
        System.out.println(line);
    }
}

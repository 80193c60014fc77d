// Najdłuższy spójny podciąg niemalejący (przy remisie pierwszy).
// Wejście: n, a potem n liczb.
// Wyjście: długość podciągu, a pod nią jego elementy.
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    record Run(int start, int length) {}

    static Run findLongestRun(int[] values) {
        Run best = new Run(0, 0);
        int start = 0;
        for (int i = 0; i < values.length; i++) {
            // Element mniejszy od poprzednika otwiera nową serię.
            if (i > 0 && values[i] < values[i - 1]) {
                start = i;
            }
            // Mierzymy w każdym kroku, bo ostatniej serii nie kończy spadek.
            int length = i - start + 1;
            if (length > best.length()) {
                best = new Run(start, length);
            }
        }
        return best;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] values = new int[scanner.nextInt()];
        for (int i = 0; i < values.length; i++) {
            values[i] = scanner.nextInt();
        }

        Run run = findLongestRun(values);

        StringJoiner line = new StringJoiner(" ");
        for (int i = 0; i < run.length(); i++) {
            line.add(Integer.toString(values[run.start() + i]));
        }
        System.out.println(run.length());
        System.out.println(line);
    }
}

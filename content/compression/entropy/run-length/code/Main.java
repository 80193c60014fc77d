// Kodowanie długości serii (RLE): koduje napis i odtwarza go z kodu.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: pary (długość,znak), a pod nimi zdekodowany napis.
import java.util.ArrayList;
import java.util.List;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    // Długość serii ma się zmieścić w jednym bajcie.
    static final int MAX_RUN_LENGTH = 255;

    record Run(int count, char symbol) {}

    static List<Run> encodeRunLength(String text) {
        List<Run> runs = new ArrayList<>();
        int start = 0;
        while (start < text.length()) {
            char symbol = text.charAt(start);
            int limit = Math.min(text.length(), start + MAX_RUN_LENGTH);
            int end = start + 1;
            while (end < limit && text.charAt(end) == symbol) {
                end++;
            }
            runs.add(new Run(end - start, symbol));
            // Znak, który nie wszedł do serii, rozpoczyna następną.
            start = end;
        }
        return runs;
    }

    static String decodeRunLength(List<Run> runs) {
        StringBuilder text = new StringBuilder();
        for (Run run : runs) {
            text.append(String.valueOf(run.symbol()).repeat(run.count()));
        }
        return text.toString();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String text = scanner.hasNextLine() ? scanner.nextLine() : "";

        List<Run> runs = encodeRunLength(text);

        StringJoiner line = new StringJoiner(" ");
        for (Run run : runs) {
            line.add("(" + run.count() + "," + run.symbol() + ")");
        }
        System.out.println(line);
        System.out.println(decodeRunLength(runs));
    }
}

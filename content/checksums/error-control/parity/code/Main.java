// Bit parzystości: zabezpiecza i sprawdza wiersze oraz kolumny bloku bitów.
// Wejście: r, potem r słów danych i r + 1 wierszy odebranego bloku.
// Wyjście: blok do wysłania, potem nieparzyste wiersze i kolumny odebranego.
import java.util.ArrayList;
import java.util.List;
import java.util.Scanner;
import java.util.StringJoiner;
import java.util.stream.IntStream;

public class Main {
    static int computeParity(String bits) {
        int parity = 0;
        // Każda jedynka odwraca wynik, a zero go nie zmienia.
        for (int i = 0; i < bits.length(); i++) {
            parity ^= bits.charAt(i) - '0';
        }
        return parity;
    }

    static List<String> getColumns(List<String> rows) {
        List<String> columns = new ArrayList<>();
        for (int j = 0; j < rows.get(0).length(); j++) {
            StringBuilder column = new StringBuilder();
            for (String row : rows) {
                column.append(row.charAt(j));
            }
            columns.add(column.toString());
        }
        return columns;
    }

    static List<String> encodeBlock(List<String> words) {
        List<String> rows = new ArrayList<>(words);
        rows.replaceAll(word -> word + computeParity(word));
        // Ostatni wiersz obejmuje też kolumnę dopisanych bitów.
        StringBuilder parityRow = new StringBuilder();
        for (String column : getColumns(rows)) {
            parityRow.append(computeParity(column));
        }
        rows.add(parityRow.toString());
        return rows;
    }

    static int[] findOddIndexes(List<String> words) {
        return IntStream.range(0, words.size())
            .filter(i -> computeParity(words.get(i)) == 1)
            .toArray();
    }

    static void printIndexes(int[] indexes) {
        StringJoiner line = new StringJoiner(" ").setEmptyValue("BRAK");
        for (int index : indexes) {
            line.add(Integer.toString(index));
        }
        System.out.println(line);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int wordCount = Integer.parseInt(scanner.next());
        List<String> tokens = scanner.tokens().toList();
        List<String> received = tokens.subList(wordCount, tokens.size());
        encodeBlock(tokens.subList(0, wordCount)).forEach(System.out::println);
        printIndexes(findOddIndexes(received));
        printIndexes(findOddIndexes(getColumns(received)));
    }
}

// Transformata Burrowsa-Wheelera i transformata odwrotna.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: ostatnia kolumna, numer wiersza z oryginałem, odtworzony tekst.
import java.util.ArrayList;
import java.util.Comparator;
import java.util.List;
import java.util.Scanner;

public class Main {
    static final int ALPHABET_SIZE = 256;

    record Transform(String lastColumn, int primaryIndex) {}

    // Zwraca początki posortowanych przesunięć; przy remisie rosnąco.
    static List<Integer> sortRotations(String text) {
        int n = text.length();
        List<Integer> order = new ArrayList<>();
        for (int i = 0; i < n; i++) {
            order.add(i);
        }
        int[] rank = text.chars().toArray();
        long[] keys = new long[n];
        for (int h = 1; h < n; h *= 2) {
            // Klucz fragmentu długości 2h to rangi obu połówek, po 32 bity.
            for (int i = 0; i < n; i++) {
                keys[i] = ((long) rank[i] << 32) + rank[(i + h) % n];
            }
            order.sort(Comparator.comparingLong(start -> keys[start]));
            int newRank = 0;
            for (int j = 0; j < n; j++) {
                if (j > 0 && keys[order.get(j)] != keys[order.get(j - 1)]) {
                    newRank++;
                }
                rank[order.get(j)] = newRank;
            }
        }
        return order;
    }

    static Transform encodeBwt(String text) {
        if (text.isEmpty()) {
            return new Transform("", 0);
        }
        List<Integer> order = sortRotations(text);
        StringBuilder lastColumn = new StringBuilder();
        for (int start : order) {
            int previous = Math.floorMod(start - 1, text.length());
            lastColumn.append(text.charAt(previous));
        }
        return new Transform(lastColumn.toString(), order.indexOf(0));
    }

    static String decodeBwt(Transform transform) {
        char[] lastColumn = transform.lastColumn().toCharArray();
        int[] ends = new int[ALPHABET_SIZE];
        for (char symbol : lastColumn) {
            ends[symbol]++;
        }
        for (int c = 1; c < ALPHABET_SIZE; c++) {
            ends[c] += ends[c - 1];
        }
        // Idziemy od końca, żeby równe znaki zachowały kolejność wierszy.
        int[] nextRows = new int[lastColumn.length];
        for (int j = lastColumn.length - 1; j >= 0; j--) {
            nextRows[--ends[lastColumn[j]]] = j;
        }

        StringBuilder text = new StringBuilder();
        int row = transform.primaryIndex();
        while (text.length() < lastColumn.length) {
            row = nextRows[row];
            text.append(lastColumn[row]);
        }
        return text.toString();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String text = scanner.hasNextLine() ? scanner.nextLine() : "";

        Transform transform = encodeBwt(text);

        System.out.println(transform.lastColumn());
        System.out.println(transform.primaryIndex());
        System.out.println(decodeBwt(transform));
    }
}

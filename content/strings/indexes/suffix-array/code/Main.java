// Tablica sufiksowa (podwajanie) i tablica LCP (algorytm Kasaiego).
// Wejście: jeden wiersz małych liter od a do z.
// Wyjście: tablica sufiksowa, a w drugim wierszu tablica LCP.
import java.util.Scanner;
import java.util.StringJoiner;
import java.util.stream.IntStream;

public class Main {
    private static final int ALPHABET_SIZE = 26;

    static int[] buildSuffixArray(String text) {
        int n = text.length();
        int[] rank = text.chars().map(letter -> letter - 'a' + 1).toArray();
        int[] order = IntStream.range(0, n).toArray();
        int[] sa = sortByRank(order, rank);
        for (int k = 1; k < n; k *= 2) {
            // Kolejność według drugich połówek; puste połówki idą pierwsze.
            int size = 0;
            for (int i = n - k; i < n; i++) {
                order[size++] = i;
            }
            for (int i : sa) {
                if (i >= k) {
                    order[size++] = i - k;
                }
            }
            sa = sortByRank(order, rank);
            rank = combineRanks(sa, rank, k);
            if (rank[sa[n - 1]] == n) {
                break;
            }
        }
        return sa;
    }

    // Stabilne sortowanie przez zliczanie.
    private static int[] sortByRank(int[] order, int[] rank) {
        int[] counts = new int[Math.max(order.length, ALPHABET_SIZE) + 1];
        for (int r : rank) {
            counts[r]++;
        }
        for (int r = 1; r < counts.length; r++) {
            counts[r] += counts[r - 1];
        }
        int[] sorted = new int[order.length];
        for (int j = order.length - 1; j >= 0; j--) {
            sorted[--counts[rank[order[j]]]] = order[j];
        }
        return sorted;
    }

    // Z rang fragmentów długości k tworzy rangi fragmentów długości 2k.
    private static int[] combineRanks(int[] sa, int[] rank, int k) {
        int[] combined = new int[sa.length];
        int previousFirst = 0;
        int previousSecond = 0;
        int keyCount = 0;
        for (int i : sa) {
            int second = i + k < sa.length ? rank[i + k] : 0;
            if (rank[i] != previousFirst || second != previousSecond) {
                keyCount++;
            }
            combined[i] = keyCount;
            previousFirst = rank[i];
            previousSecond = second;
        }
        return combined;
    }

    static int[] buildLcpArray(String text, int[] sa) {
        char[] letters = text.toCharArray();
        int n = letters.length;
        int[] row = new int[n];
        for (int j = 0; j < n; j++) {
            row[sa[j]] = j;
        }
        int[] lcp = new int[n];
        int h = 0;
        for (int i = 0; i < n; i++) {
            if (row[i] == 0) {
                continue;
            }
            int p = sa[row[i] - 1];
            while (Math.max(i, p) + h < n && letters[i + h] == letters[p + h]) {
                h++;
            }
            lcp[row[i]] = h;
            // Następny sufiks traci najwyżej jedną wspólną literę.
            h = Math.max(h - 1, 0);
        }
        return lcp;
    }

    private static void printArray(int[] values) {
        StringJoiner line = new StringJoiner(" ");
        for (int value : values) {
            line.add(Integer.toString(value));
        }
        System.out.println(line);
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in);
        String text = input.hasNext() ? input.next() : "";
        int[] sa = buildSuffixArray(text);
        printArray(sa);
        printArray(buildLcpArray(text, sa));
    }
}

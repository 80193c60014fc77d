// Odległość Levenshteina: najmniej operacji zmieniających napis a w napis b.
// Wejście: dwa wiersze, a i b.
// Wyjście: odległość, a pod nią decyzje: = zostaw, Z zamień, U usuń, W wstaw.
import java.util.Arrays;
import java.util.Scanner;
import java.util.stream.IntStream;

public class Main {
    static final char KEEP = '=';
    static final char REPLACE = 'Z';
    static final char DELETE = 'U';
    static final char INSERT = 'W';

    record Solution(int distance, String script) {}

    static Solution computeLevenshtein(String a, String b) {
        int n = a.length();
        int m = b.length();
        int[] previous = IntStream.rangeClosed(0, m).toArray();
        // moves[i][j] to ostatnia decyzja dla prefiksów o długościach i oraz j.
        char[][] moves = new char[n + 1][m + 1];
        Arrays.fill(moves[0], INSERT);
        for (int i = 1; i <= n; i++) {
            int[] current = new int[m + 1];
            current[0] = i;
            moves[i][0] = DELETE;
            for (int j = 1; j <= m; j++) {
                boolean isEqual = a.charAt(i - 1) == b.charAt(j - 1);
                int cost = previous[j - 1] + (isEqual ? 0 : 1);
                char move = isEqual ? KEEP : REPLACE;
                if (previous[j] + 1 < cost) {
                    cost = previous[j] + 1;
                    move = DELETE;
                }
                if (current[j - 1] + 1 < cost) {
                    cost = current[j - 1] + 1;
                    move = INSERT;
                }
                current[j] = cost;
                moves[i][j] = move;
            }
            previous = current;
        }
        return new Solution(previous[m], traceScript(moves, n, m));
    }

    static String traceScript(char[][] moves, int i, int j) {
        StringBuilder script = new StringBuilder();
        while (i > 0 || j > 0) {
            char move = moves[i][j];
            script.append(move);
            // Wstawienie nie zużywa znaku z a, usunięcie nie zużywa znaku z b.
            if (move != INSERT) {
                i--;
            }
            if (move != DELETE) {
                j--;
            }
        }
        return script.reverse().toString();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String a = scanner.hasNextLine() ? scanner.nextLine() : "";
        String b = scanner.hasNextLine() ? scanner.nextLine() : "";
        Solution solution = computeLevenshtein(a, b);
        System.out.println(solution.distance());
        System.out.println(solution.script());
    }
}

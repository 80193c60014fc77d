// Najdłuższy wspólny podciąg dwóch napisów (przerwy są dozwolone).
// Wejście: dwa wiersze, a i b.
// Wyjście: długość podciągu, a pod nią sam podciąg.
import java.util.Scanner;

public class Main {
    static String findLcs(String a, String b) {
        // lengths[i][j] to wynik dla prefiksów o długościach i oraz j.
        int[][] lengths = new int[a.length() + 1][b.length() + 1];
        for (int i = 1; i <= a.length(); i++) {
            for (int j = 1; j <= b.length(); j++) {
                if (a.charAt(i - 1) == b.charAt(j - 1)) {
                    lengths[i][j] = lengths[i - 1][j - 1] + 1;
                } else {
                    lengths[i][j] =
                        Math.max(lengths[i - 1][j], lengths[i][j - 1]);
                }
            }
        }

        // Wracając od ostatniego pola, poznajemy znaki podciągu od końca.
        StringBuilder characters = new StringBuilder();
        int i = a.length();
        int j = b.length();
        while (i > 0 && j > 0) {
            if (a.charAt(i - 1) == b.charAt(j - 1)) {
                characters.append(a.charAt(i - 1));
                i--;
                j--;
            } else if (lengths[i - 1][j] >= lengths[i][j - 1]) {
                i--;
            } else {
                j--;
            }
        }
        return characters.reverse().toString();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        String a = scanner.hasNextLine() ? scanner.nextLine() : "";
        String b = scanner.hasNextLine() ? scanner.nextLine() : "";
        String subsequence = findLcs(a, b);
        System.out.println(subsequence.length());
        System.out.println(subsequence);
    }
}

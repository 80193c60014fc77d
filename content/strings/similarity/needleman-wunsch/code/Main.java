// Algorytm Needlemana-Wunscha: najlepsze globalne dopasowanie sekwencji.
// Wejście: punkty za zgodność, niezgodność i przerwę, potem wiersze a i b.
// Wyjście: ocena, a pod nią dwa wiersze dopasowania.
import java.util.Scanner;

public class Main {
    record Scoring(int match, int mismatch, int gap) {
        int scorePair(char x, char y) {
            return x == y ? match : mismatch;
        }
    }

    record Alignment(int score, String top, String bottom) {}

    // Pole [i][j] to najwyższa ocena dla prefiksów o długościach i oraz j.
    static int[][] computeScores(char[] a, char[] b, Scoring scoring) {
        int[][] scores = new int[a.length + 1][b.length + 1];
        for (int j = 0; j <= b.length; j++) {
            scores[0][j] = j * scoring.gap();
        }
        for (int i = 1; i <= a.length; i++) {
            scores[i][0] = i * scoring.gap();
            for (int j = 1; j <= b.length; j++) {
                int pairScore = scoring.scorePair(a[i - 1], b[j - 1]);
                int diagonal = scores[i - 1][j - 1] + pairScore;
                int up = scores[i - 1][j] + scoring.gap();
                int left = scores[i][j - 1] + scoring.gap();
                scores[i][j] = Math.max(diagonal, Math.max(up, left));
            }
        }
        return scores;
    }

    static Alignment alignNeedlemanWunsch(char[] a, char[] b, Scoring scoring) {
        int[][] scores = computeScores(a, b, scoring);
        StringBuilder top = new StringBuilder();
        StringBuilder bottom = new StringBuilder();
        int i = a.length;
        int j = b.length;
        // Kolumny powstają od końca. Na brzegu tabeli zostają tylko przerwy.
        while (i > 0 || j > 0) {
            int score = scores[i][j];
            boolean isDiagonal = false;
            if (i > 0 && j > 0) {
                int pairScore = scoring.scorePair(a[i - 1], b[j - 1]);
                isDiagonal = score == scores[i - 1][j - 1] + pairScore;
            }
            if (isDiagonal) {
                top.append(a[--i]);
                bottom.append(b[--j]);
            } else if (i > 0 && score == scores[i - 1][j] + scoring.gap()) {
                top.append(a[--i]);
                bottom.append('-');
            } else {
                top.append('-');
                bottom.append(b[--j]);
            }
        }
        top.reverse();
        bottom.reverse();
        int bestScore = scores[a.length][b.length];
        return new Alignment(bestScore, top.toString(), bottom.toString());
    }

    static char[] readSequence(Scanner scanner) {
        String line = scanner.hasNextLine() ? scanner.nextLine() : "";
        return line.toCharArray();
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        Scanner header = new Scanner(scanner.nextLine());
        Scoring scoring =
            new Scoring(header.nextInt(), header.nextInt(), header.nextInt());
        char[] a = readSequence(scanner);
        char[] b = readSequence(scanner);

        Alignment alignment = alignNeedlemanWunsch(a, b, scoring);

        System.out.println(alignment.score());
        System.out.println(alignment.top());
        System.out.println(alignment.bottom());
    }
}

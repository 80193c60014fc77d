// Algorytm Gale'a-Shapleya: stabilne skojarzenie najlepsze dla studentów.
// Wejście: n, potem n rankingów studentów i n rankingów firm.
// Wyjście: firmy przydzielone kolejnym studentom.
import java.util.Arrays;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    static final int NONE = -1;

    static int[] galeShapley(int[][] studentPreferences,
                             int[][] companyPreferences) {
        int n = studentPreferences.length;
        // Pozycje w rankingach pozwalają porównać kandydatów w stałym czasie.
        int[][] ranks = new int[n][];
        Arrays.setAll(ranks, i -> invertPermutation(companyPreferences[i]));
        int[] nextChoices = new int[n];
        int[] studentOfCompany = new int[n];
        Arrays.fill(studentOfCompany, NONE);
        for (int student = 0; student < n; student++) {
            int proposer = student;
            while (proposer != NONE) {
                int choice = nextChoices[proposer]++;
                int company = studentPreferences[proposer][choice];
                int current = studentOfCompany[company];
                int[] rank = ranks[company];
                if (current == NONE || rank[proposer] < rank[current]) {
                    studentOfCompany[company] = proposer;
                    // Dalej szuka wyparty kandydat, jeśli taki był.
                    proposer = current;
                }
            }
        }
        return invertPermutation(studentOfCompany);
    }

    static int[] invertPermutation(int[] permutation) {
        int[] inverse = new int[permutation.length];
        for (int i = 0; i < permutation.length; i++) {
            inverse[permutation[i]] = i;
        }
        return inverse;
    }

    static int[][] readPreferences(Scanner scanner, int n) {
        int[][] preferences = new int[n][n];
        for (int[] ranking : preferences) {
            for (int i = 0; i < n; i++) {
                ranking[i] = scanner.nextInt();
            }
        }
        return preferences;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int n = scanner.nextInt();
        int[][] studentPreferences = readPreferences(scanner, n);
        int[][] companyPreferences = readPreferences(scanner, n);

        int[] companies = galeShapley(studentPreferences, companyPreferences);

        StringJoiner line = new StringJoiner(" ");
        for (int company : companies) {
            line.add(Integer.toString(company));
        }
        System.out.println(line);
    }
}

// Problem Collatza: wyznacza ciąg liczby n i najdłuższy z ciągów liczb 1..n.
// Wejście: dodatnia liczba całkowita n.
// Wyjście: ciąg; liczba jego kroków; początek i liczba kroków najdłuższego.
import java.util.ArrayList;
import java.util.List;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    record LongestSequence(int start, int stepCount) {}

    // Wyrazy przekraczają 2^31 już w ciągu liczby 113383.
    static long computeNextTerm(long term) {
        return term % 2 == 0 ? term / 2 : 3 * term + 1;
    }

    static List<Long> collatzSequence(long start) {
        List<Long> terms = new ArrayList<>();
        long term = start;
        terms.add(term);
        while (term != 1) {
            term = computeNextTerm(term);
            terms.add(term);
        }
        return terms;
    }

    static LongestSequence findLongestSequence(int n) {
        int[] stepCounts = new int[n + 1];
        int bestStart = 1;
        for (int start = 2; start <= n; start++) {
            long term = start;
            int stepCount = 0;
            while (term >= start) {
                term = computeNextTerm(term);
                stepCount++;
            }
            // Wyniki liczb mniejszych od start są już w tablicy.
            stepCounts[start] = stepCount + stepCounts[(int) term];
            if (stepCounts[start] > stepCounts[bestStart]) {
                bestStart = start;
            }
        }
        return new LongestSequence(bestStart, stepCounts[bestStart]);
    }

    public static void main(String[] args) {
        int n = new Scanner(System.in).nextInt();
        List<Long> terms = collatzSequence(n);
        StringJoiner line = new StringJoiner(" ");
        for (long term : terms) {
            line.add(Long.toString(term));
        }
        System.out.println(line);
        System.out.println(terms.size() - 1);
        LongestSequence longest = findLongestSequence(n);
        System.out.println(longest.start() + " " + longest.stepCount());
    }
}

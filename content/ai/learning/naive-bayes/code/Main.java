// Naiwny klasyfikator Bayesa: rozpoznaje klasę tekstu po częstości słów.
// Wejście: n, c, q, n par (klasa, tekst) i q tekstów (liczba słów, słowa).
// Wyjście: dla każdego z q tekstów klasa i prawdopodobieństwa wszystkich klas.
import java.util.Arrays;
import java.util.HashMap;
import java.util.Locale;
import java.util.Map;
import java.util.Scanner;

public class Main {
    record Prediction(int label, double[] probabilities) {}

    static class NaiveBayes {
        private final int classCount;
        private final int[] textCounts;
        private final int[] wordTotals;
        // Dla każdego słowa liczby jego wystąpień w kolejnych klasach.
        private final Map<String, int[]> wordCounts = new HashMap<>();

        NaiveBayes(int classCount) {
            this.classCount = classCount;
            textCounts = new int[classCount];
            wordTotals = new int[classCount];
        }

        void addText(String[] words, int label) {
            textCounts[label]++;
            wordTotals[label] += words.length;
            for (String word : words) {
                int[] counts =
                    wordCounts.computeIfAbsent(word, w -> new int[classCount]);
                counts[label]++;
            }
        }

        Prediction classifyText(String[] words) {
            double[] scores = new double[classCount];
            int bestLabel = 0;
            for (int label = 0; label < classCount; label++) {
                scores[label] = computeLogScore(words, label);
                if (scores[label] > scores[bestLabel]) {
                    bestLabel = label;
                }
            }
            // Po odjęciu maksimum jedna z potęg to 1, więc suma nie jest zerem.
            double bestScore = scores[bestLabel];
            double[] weights = new double[classCount];
            Arrays.setAll(weights, k -> Math.exp(scores[k] - bestScore));
            double total = Arrays.stream(weights).sum();
            double[] probabilities =
                Arrays.stream(weights).map(weight -> weight / total).toArray();
            return new Prediction(bestLabel, probabilities);
        }

        private double computeLogScore(String[] words, int label) {
            double denominator = wordTotals[label] + wordCounts.size();
            // Dzielenie przez n pomijamy, bo jest wspólne dla wszystkich klas.
            double score = Math.log(textCounts[label]);
            for (String word : words) {
                int[] counts = wordCounts.get(word);
                if (counts != null) {
                    score += Math.log((counts[label] + 1) / denominator);
                }
            }
            return score;
        }
    }

    static String[] readText(Scanner scanner) {
        String[] words = new String[scanner.nextInt()];
        for (int i = 0; i < words.length; i++) {
            words[i] = scanner.next();
        }
        return words;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int count = scanner.nextInt();
        int classCount = scanner.nextInt();
        int queryCount = scanner.nextInt();
        NaiveBayes model = new NaiveBayes(classCount);
        for (int i = 0; i < count; i++) {
            int label = scanner.nextInt();
            model.addText(readText(scanner), label);
        }

        for (int i = 0; i < queryCount; i++) {
            Prediction prediction = model.classifyText(readText(scanner));
            System.out.print(prediction.label);
            for (double probability : prediction.probabilities) {
                System.out.printf(Locale.ROOT, " %.4f", probability);
            }
            System.out.println();
        }
    }
}

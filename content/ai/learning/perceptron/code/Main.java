// Perceptron: uczy się wag rozdzielających przykłady dwóch klas.
// Wejście: n, d, limit epok, potem n przykładów (d cech, etykieta 1 lub -1).
// Wyjście: TAK lub NIE (czy była epoka bez błędu), a pod spodem d + 1 wag.
import java.util.ArrayList;
import java.util.List;
import java.util.Locale;
import java.util.Scanner;

public class Main {
    record Sample(int[] features, int label) {}

    static class Perceptron {
        long bias;
        final long[] weights;

        Perceptron(int dimension) {
            weights = new long[dimension];
        }

        // Wynik dodatni oznacza klasę 1.
        long computeScore(int[] features) {
            long score = bias;
            for (int j = 0; j < weights.length; j++) {
                score += weights[j] * features[j];
            }
            return score;
        }

        // Zwraca prawdę, jeśli któraś epoka minęła bez błędu.
        boolean train(List<Sample> samples, int epochLimit) {
            for (int epoch = 0; epoch < epochLimit; epoch++) {
                boolean hasMistake = false;
                // Zero też jest błędem, inaczej zerowe wagi by się nie ruszyły.
                for (Sample sample : samples) {
                    if (sample.label * computeScore(sample.features) <= 0) {
                        updateWeights(sample);
                        hasMistake = true;
                    }
                }
                if (!hasMistake) {
                    return true;
                }
            }
            return false;
        }

        private void updateWeights(Sample sample) {
            // Wyraz wolny to waga cechy stale równej 1.
            bias += sample.label;
            for (int j = 0; j < weights.length; j++) {
                weights[j] += sample.label * sample.features[j];
            }
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        int count = scanner.nextInt();
        int dimension = scanner.nextInt();
        int epochLimit = scanner.nextInt();
        List<Sample> samples = new ArrayList<>(count);
        for (int i = 0; i < count; i++) {
            int[] features = new int[dimension];
            for (int j = 0; j < dimension; j++) {
                features[j] = scanner.nextInt();
            }
            samples.add(new Sample(features, scanner.nextInt()));
        }

        Perceptron perceptron = new Perceptron(dimension);
        boolean hasConverged = perceptron.train(samples, epochLimit);

        System.out.println(hasConverged ? "TAK" : "NIE");
        System.out.print(perceptron.bias);
        for (long weight : perceptron.weights) {
            System.out.print(" " + weight);
        }
        System.out.println();
    }
}

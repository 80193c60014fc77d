// Drzewo decyzyjne ID3: dzieli przykłady według przyrostu informacji.
// Wejście: n, d, q, liczby wartości cech, n przykładów z etykietą i q zapytań.
// Wyjście: drzewo w zapisie nawiasowym, a pod nim etykiety dla zapytań.
import java.util.ArrayList;
import java.util.Arrays;
import java.util.List;
import java.util.Map;
import java.util.Scanner;
import java.util.StringJoiner;
import java.util.stream.Collectors;
import java.util.stream.IntStream;

public class Main {
    static final int LABEL_COUNT = 10;
    static final double EPSILON = 1e-9;

    record Sample(int[] features, int label) {}

    interface Node {
        int predictLabel(int[] features);
    }

    record Leaf(int label) implements Node {
        @Override
        public int predictLabel(int[] features) {
            return label;
        }

        @Override
        public String toString() {
            return Integer.toString(label);
        }
    }

    record Split(int feature, Node[] children) implements Node {
        @Override
        public int predictLabel(int[] features) {
            return children[features[feature]].predictLabel(features);
        }

        @Override
        public String toString() {
            StringJoiner subtrees = new StringJoiner(" ", "(", ")");
            for (Node child : children) {
                subtrees.add(child.toString());
            }
            return "x" + feature + subtrees;
        }
    }

    static int[] countLabels(List<Sample> samples) {
        int[] counts = new int[LABEL_COUNT];
        for (Sample sample : samples) {
            counts[sample.label]++;
        }
        return counts;
    }

    static double computeEntropy(List<Sample> samples) {
        double entropy = 0;
        for (int count : countLabels(samples)) {
            if (count > 0) {
                double share = (double) count / samples.size();
                entropy -= share * Math.log(share) / Math.log(2);
            }
        }
        return entropy;
    }

    static Map<Integer, List<Sample>> splitSamples(List<Sample> samples,
                                                   int feature) {
        return samples.stream().collect(
            Collectors.groupingBy(sample -> sample.features[feature]));
    }

    // Największy przyrost daje cecha o najmniejszej entropii warunkowej.
    static int chooseFeature(List<Sample> samples, int[] unused) {
        int bestFeature = -1;
        double bestEntropy = Double.POSITIVE_INFINITY;
        for (int feature : unused) {
            double entropy = 0;
            for (List<Sample> part : splitSamples(samples, feature).values()) {
                entropy += computeEntropy(part) * part.size() / samples.size();
            }
            // Dzięki tolerancji o remisie nie rozstrzygają błędy zaokrągleń.
            if (entropy < bestEntropy - EPSILON) {
                bestFeature = feature;
                bestEntropy = entropy;
            }
        }
        return bestFeature;
    }

    static Node buildDecisionTree(List<Sample> samples, int[] valueCounts,
                                  int[] unused) {
        int[] counts = countLabels(samples);
        int majority = 0;
        for (int label = 1; label < LABEL_COUNT; label++) {
            if (counts[label] > counts[majority]) {
                majority = label;
            }
        }
        if (counts[majority] == samples.size() || unused.length == 0) {
            return new Leaf(majority);
        }

        int feature = chooseFeature(samples, unused);
        int[] remaining =
            Arrays.stream(unused).filter(other -> other != feature).toArray();
        Node[] children = new Node[valueCounts[feature]];
        Arrays.fill(children, new Leaf(majority));
        for (var part : splitSamples(samples, feature).entrySet()) {
            children[part.getKey()] =
                buildDecisionTree(part.getValue(), valueCounts, remaining);
        }
        return new Split(feature, children);
    }

    static int[] readIntegers(Scanner scanner, int length) {
        int[] values = new int[length];
        for (int i = 0; i < length; i++) {
            values[i] = scanner.nextInt();
        }
        return values;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        int count = scanner.nextInt();
        int dimension = scanner.nextInt();
        int queryCount = scanner.nextInt();
        int[] valueCounts = readIntegers(scanner, dimension);
        List<Sample> samples = new ArrayList<>(count);
        for (int i = 0; i < count; i++) {
            int[] features = readIntegers(scanner, dimension);
            samples.add(new Sample(features, scanner.nextInt()));
        }

        int[] unused = IntStream.range(0, dimension).toArray();
        Node root = buildDecisionTree(samples, valueCounts, unused);

        System.out.println(root);
        for (int i = 0; i < queryCount; i++) {
            int[] query = readIntegers(scanner, dimension);
            System.out.println(root.predictLabel(query));
        }
    }
}

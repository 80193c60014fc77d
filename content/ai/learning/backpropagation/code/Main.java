// Propagacja wsteczna: uczy sieć neuronową z jedną warstwą ukrytą.
// Wejście: n, d, m, liczba epok, współczynnik uczenia, wagi i n przykładów.
// Wyjście: wagi po nauce, a pod nimi odpowiedzi sieci dla przykładów.
import java.util.Arrays;
import java.util.Locale;
import java.util.Scanner;
import java.util.StringJoiner;

public class Main {
    record Sample(double[] features, double target) {}

    static double computeSigmoid(double z) {
        return 1 / (1 + Math.exp(-z));
    }

    // Waga o indeksie 0 jest wyrazem wolnym.
    record Neuron(double[] weights) {
        double computeActivation(double[] inputs) {
            double sum = weights[0];
            for (int i = 0; i < inputs.length; i++) {
                sum += weights[i + 1] * inputs[i];
            }
            return computeSigmoid(sum);
        }

        void updateWeights(double[] inputs, double step) {
            weights[0] -= step;
            for (int i = 0; i < inputs.length; i++) {
                weights[i + 1] -= step * inputs[i];
            }
        }
    }

    record Network(Neuron[] hidden, Neuron output) {
        double[] computeHidden(double[] features) {
            double[] h = new double[hidden.length];
            Arrays.setAll(h, j -> hidden[j].computeActivation(features));
            return h;
        }

        double predictOutput(double[] features) {
            return output.computeActivation(computeHidden(features));
        }

        void backpropagate(Sample sample, double learningRate) {
            double[] x = sample.features;
            double[] h = computeHidden(x);
            double[] v = output.weights;
            double y = output.computeActivation(h);
            double delta = (y - sample.target) * y * (1 - y);
            for (int j = 0; j < hidden.length; j++) {
                double hiddenDelta = delta * v[j + 1] * h[j] * (1 - h[j]);
                hidden[j].updateWeights(x, learningRate * hiddenDelta);
            }
            // Wyjście poprawiamy na końcu, bo błąd wraca przez jego stare wagi.
            output.updateWeights(h, learningRate * delta);
        }
    }

    static double[] readReals(Scanner scanner, int length) {
        double[] values = new double[length];
        for (int i = 0; i < length; i++) {
            values[i] = Double.parseDouble(scanner.next());
        }
        return values;
    }

    static void printReals(double[] values) {
        StringJoiner line = new StringJoiner(" ");
        for (double value : values) {
            line.add(String.format(Locale.ROOT, "%.4f", value));
        }
        System.out.println(line);
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in).useLocale(Locale.ROOT);
        Sample[] samples = new Sample[scanner.nextInt()];
        int dimension = scanner.nextInt();
        Neuron[] hidden = new Neuron[scanner.nextInt()];
        int epochCount = scanner.nextInt();
        double learningRate = Double.parseDouble(scanner.next());
        for (int j = 0; j < hidden.length; j++) {
            hidden[j] = new Neuron(readReals(scanner, dimension + 1));
        }
        Neuron output = new Neuron(readReals(scanner, hidden.length + 1));
        for (int i = 0; i < samples.length; i++) {
            double[] features = readReals(scanner, dimension);
            double target = Double.parseDouble(scanner.next());
            samples[i] = new Sample(features, target);
        }

        Network network = new Network(hidden, output);
        for (int epoch = 0; epoch < epochCount; epoch++) {
            for (Sample sample : samples) {
                network.backpropagate(sample, learningRate);
            }
        }

        for (Neuron neuron : hidden) {
            printReals(neuron.weights);
        }
        printReals(output.weights);
        double[] outputs = new double[samples.length];
        Arrays.setAll(outputs, i -> network.predictOutput(samples[i].features));
        printReals(outputs);
    }
}

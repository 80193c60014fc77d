// Propagacja wsteczna: uczy sieć neuronową z jedną warstwą ukrytą.
// Wejście: n, d, m, liczba epok, współczynnik uczenia, wagi i n przykładów.
// Wyjście: wagi po nauce, a pod nimi odpowiedzi sieci dla przykładów.
using System;
using System.Collections.Generic;
using System.Globalization;
using System.Linq;

record Sample(double[] Features, double Target);

class Neuron
{
    public double Bias { get; private set; }
    public double[] Weights { get; }

    public Neuron(double bias, double[] weights)
    {
        Bias = bias;
        Weights = weights;
    }

    static double ComputeSigmoid(double z) => 1 / (1 + Math.Exp(-z));

    public double ComputeActivation(double[] inputs)
    {
        double sum = Weights.Zip(inputs, (w, x) => w * x).Sum();
        return ComputeSigmoid(Bias + sum);
    }

    public void UpdateWeights(double[] inputs, double step)
    {
        Bias -= step;
        for (int i = 0; i < inputs.Length; i++)
        {
            Weights[i] -= step * inputs[i];
        }
    }
}

record Network(Neuron[] Hidden, Neuron Output)
{
    double[] ComputeHidden(double[] features)
    {
        return Array.ConvertAll(Hidden,
                                neuron => neuron.ComputeActivation(features));
    }

    public double PredictOutput(double[] features)
    {
        return Output.ComputeActivation(ComputeHidden(features));
    }

    public void Backpropagate(Sample sample, double learningRate)
    {
        double[] h = ComputeHidden(sample.Features);
        double y = Output.ComputeActivation(h);
        double delta = (y - sample.Target) * y * (1 - y);
        for (int j = 0; j < Hidden.Length; j++)
        {
            double hiddenDelta = delta * Output.Weights[j] * h[j] * (1 - h[j]);
            Hidden[j].UpdateWeights(sample.Features,
                                    learningRate * hiddenDelta);
        }
        // Wyjście poprawiamy na końcu, bo błąd wraca przez jego stare wagi.
        Output.UpdateWeights(h, learningRate * delta);
    }
}

static class Program
{
    static double[] ReadReals(Queue<double> numbers, int length)
    {
        var values = new double[length];
        for (int i = 0; i < length; i++)
        {
            values[i] = numbers.Dequeue();
        }
        return values;
    }

    static Neuron ReadNeuron(Queue<double> numbers, int inputCount)
    {
        return new Neuron(numbers.Dequeue(), ReadReals(numbers, inputCount));
    }

    static void PrintReals(IEnumerable<double> values)
    {
        var texts = values.Select(value => value.ToString("F4"));
        Console.WriteLine(string.Join(" ", texts));
    }

    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        var tokens = Console.In.ReadToEnd().Split().Where(token => token != "");
        var numbers = new Queue<double>(tokens.Select(double.Parse));
        var samples = new Sample[(int)numbers.Dequeue()];
        int dimension = (int)numbers.Dequeue();
        var hidden = new Neuron[(int)numbers.Dequeue()];
        int epochCount = (int)numbers.Dequeue();
        double learningRate = numbers.Dequeue();
        for (int j = 0; j < hidden.Length; j++)
        {
            hidden[j] = ReadNeuron(numbers, dimension);
        }
        var network = new Network(hidden, ReadNeuron(numbers, hidden.Length));
        for (int i = 0; i < samples.Length; i++)
        {
            double[] features = ReadReals(numbers, dimension);
            samples[i] = new Sample(features, numbers.Dequeue());
        }

        for (int epoch = 0; epoch < epochCount; epoch++)
        {
            foreach (Sample sample in samples)
            {
                network.Backpropagate(sample, learningRate);
            }
        }

        foreach (Neuron neuron in network.Hidden.Append(network.Output))
        {
            PrintReals(neuron.Weights.Prepend(neuron.Bias));
        }
        PrintReals(
            samples.Select(sample => network.PredictOutput(sample.Features)));
    }
}

<?php
// Propagacja wsteczna: uczy sieć neuronową z jedną warstwą ukrytą.
// Wejście: n, d, m, liczba epok, współczynnik uczenia, wagi i n przykładów.
// Wyjście: wagi po nauce, a pod nimi odpowiedzi sieci dla przykładów.
declare(strict_types=1);

function computeSigmoid(float $z): float
{
    return 1 / (1 + exp(-$z));
}

final class Neuron
{
    /** @param list<float> $weights */
    public function __construct(public float $bias, public array $weights) {}

    /** @param list<float> $inputs */
    public function computeActivation(array $inputs): float
    {
        $sum = $this->bias;
        foreach ($inputs as $i => $x) {
            $sum += $this->weights[$i] * $x;
        }
        return computeSigmoid($sum);
    }

    /** @param list<float> $inputs */
    public function updateWeights(array $inputs, float $step): void
    {
        $this->bias -= $step;
        foreach ($inputs as $i => $x) {
            $this->weights[$i] -= $step * $x;
        }
    }
}

final class Network
{
    /** @param list<Neuron> $hidden */
    public function __construct(public array $hidden, public Neuron $output) {}

    /** @param list<float> $features */
    public function predictOutput(array $features): float
    {
        $h = $this->computeHidden($features);
        return $this->output->computeActivation($h);
    }

    /** @param list<float> $features */
    public function backpropagate(
        array $features,
        float $target,
        float $learningRate,
    ): void {
        $h = $this->computeHidden($features);
        $v = $this->output->weights;
        $y = $this->output->computeActivation($h);
        $delta = ($y - $target) * $y * (1 - $y);
        foreach ($this->hidden as $j => $neuron) {
            $hiddenDelta = $delta * $v[$j] * $h[$j] * (1 - $h[$j]);
            $neuron->updateWeights($features, $learningRate * $hiddenDelta);
        }
        // Wyjście poprawiamy na końcu, bo błąd wraca przez jego stare wagi.
        $this->output->updateWeights($h, $learningRate * $delta);
    }

    /**
     * @param list<float> $features
     * @return list<float>
     */
    private function computeHidden(array $features): array
    {
        return array_map(
            fn(Neuron $neuron): float => $neuron->computeActivation($features),
            $this->hidden,
        );
    }
}

function readReal(): float
{
    return (float) strtok(" \t\r\n");
}

/** @return list<float> */
function readReals(int $length): array
{
    $values = [];
    for ($i = 0; $i < $length; $i++) {
        $values[] = readReal();
    }
    return $values;
}

/** @param list<float> $values */
function printReals(array $values): void
{
    $texts = array_map(fn(float $x): string => sprintf('%.4F', $x), $values);
    echo implode(' ', $texts), PHP_EOL;
}

function main(): void
{
    $count = (int) strtok(stream_get_contents(STDIN), " \t\r\n");
    $dimension = (int) readReal();
    $hiddenCount = (int) readReal();
    $epochCount = (int) readReal();
    $learningRate = readReal();
    $hidden = [];
    for ($j = 0; $j < $hiddenCount; $j++) {
        $hidden[] = new Neuron(readReal(), readReals($dimension));
    }
    $output = new Neuron(readReal(), readReals($hiddenCount));
    $inputs = [];
    $targets = [];
    for ($i = 0; $i < $count; $i++) {
        $inputs[] = readReals($dimension);
        $targets[] = readReal();
    }

    $network = new Network($hidden, $output);
    for ($epoch = 0; $epoch < $epochCount; $epoch++) {
        foreach ($inputs as $i => $features) {
            $network->backpropagate($features, $targets[$i], $learningRate);
        }
    }

    foreach ([...$hidden, $output] as $neuron) {
        printReals([$neuron->bias, ...$neuron->weights]);
    }
    printReals(array_map($network->predictOutput(...), $inputs));
}

main();

<?php
// Perceptron: uczy się wag rozdzielających przykłady dwóch klas.
// Wejście: n, d, limit epok, potem n przykładów (d cech, etykieta 1 lub -1).
// Wyjście: TAK lub NIE (czy była epoka bez błędu), a pod spodem d + 1 wag.
declare(strict_types=1);

final readonly class Sample
{
    /** @param list<int> $features */
    public function __construct(public array $features, public int $label) {}
}

final class Perceptron
{
    public int $bias = 0;
    /** @var list<int> */
    public array $weights;

    public function __construct(int $dimension)
    {
        $this->weights = array_fill(0, $dimension, 0);
    }

    /**
     * Wynik dodatni oznacza klasę 1.
     *
     * @param list<int> $features
     */
    public function computeScore(array $features): int
    {
        $score = $this->bias;
        foreach ($features as $j => $value) {
            $score += $this->weights[$j] * $value;
        }
        return $score;
    }

    /**
     * Zwraca prawdę, jeśli któraś epoka minęła bez błędu.
     *
     * @param list<Sample> $samples
     */
    public function train(array $samples, int $epochLimit): bool
    {
        for ($epoch = 0; $epoch < $epochLimit; $epoch++) {
            $hasMistake = false;
            foreach ($samples as $sample) {
                $score = $this->computeScore($sample->features);
                // Zero też jest błędem, inaczej zerowe wagi by się nie ruszyły.
                if ($sample->label * $score <= 0) {
                    $this->updateWeights($sample);
                    $hasMistake = true;
                }
            }
            if (!$hasMistake) {
                return true;
            }
        }
        return false;
    }

    private function updateWeights(Sample $sample): void
    {
        // Wyraz wolny to waga cechy stale równej 1.
        $this->bias += $sample->label;
        foreach ($sample->features as $j => $value) {
            $this->weights[$j] += $sample->label * $value;
        }
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map(intval(...), $tokens);
    [, $dimension, $epochLimit] = array_splice($numbers, 0, 3);
    $samples = [];
    foreach (array_chunk($numbers, $dimension + 1) as $row) {
        $label = array_pop($row);
        $samples[] = new Sample($row, $label);
    }

    $perceptron = new Perceptron($dimension);
    echo $perceptron->train($samples, $epochLimit) ? 'TAK' : 'NIE', PHP_EOL;
    echo implode(' ', [$perceptron->bias, ...$perceptron->weights]), PHP_EOL;
}

main();

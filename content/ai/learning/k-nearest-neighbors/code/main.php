<?php
// Metoda k najbliższych sąsiadów: klasyfikacja przez głosowanie.
// Wejście: n, d, k, q, potem n przykładów (d cech, etykieta) i q zapytań.
// Wyjście: etykieta dla każdego zapytania.
declare(strict_types=1);

final readonly class Sample
{
    /** @param list<int> $features */
    public function __construct(public array $features, public int $label) {}
}

/**
 * @param list<int> $a
 * @param list<int> $b
 */
function computeSquaredDistance(array $a, array $b): int
{
    $sum = 0;
    foreach ($a as $j => $value) {
        $sum += ($value - $b[$j]) ** 2;
    }
    return $sum;
}

/**
 * @param list<Sample> $samples
 * @param list<int> $query
 */
function classifyByNeighbors(array $samples, int $k, array $query): int
{
    $distances = [];
    foreach ($samples as $sample) {
        $distances[] = computeSquaredDistance($sample->features, $query);
    }
    // Sortowanie jest stabilne i zachowuje klucze, czyli indeksy przykładów.
    asort($distances);
    $labels = [];
    foreach (array_slice(array_keys($distances), 0, $k) as $index) {
        $labels[] = $samples[$index]->label;
    }

    $votes = array_count_values($labels);
    // Z etykiet o równej liczbie głosów wygrywa pierwsza, czyli bliższa.
    return array_search(max($votes), $votes, true);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map(intval(...), $tokens);
    [$count, $dimension, $k] = array_splice($numbers, 0, 4);
    $sampleNumbers = array_splice($numbers, 0, $count * ($dimension + 1));
    $samples = [];
    foreach (array_chunk($sampleNumbers, $dimension + 1) as $row) {
        $label = array_pop($row);
        $samples[] = new Sample($row, $label);
    }
    foreach (array_chunk($numbers, $dimension) as $query) {
        echo classifyByNeighbors($samples, $k, $query), PHP_EOL;
    }
}

main();

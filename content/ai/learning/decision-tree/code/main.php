<?php
// Drzewo decyzyjne ID3: dzieli przykłady według przyrostu informacji.
// Wejście: n, d, q, liczby wartości cech, n przykładów z etykietą i q zapytań.
// Wyjście: drzewo w zapisie nawiasowym, a pod nim etykiety dla zapytań.
declare(strict_types=1);

const EPSILON = 1e-9;

final readonly class Sample
{
    /** @param list<int> $features */
    public function __construct(public array $features, public int $label) {}
}

/** Liść nie ma dzieci ani cechy. */
final readonly class Node
{
    /** @param list<Node> $children */
    public function __construct(
        public int $label,
        public ?int $feature = null,
        public array $children = [],
    ) {}
}

/** @param list<Sample> $samples */
function computeEntropy(array $samples): float
{
    $entropy = 0.0;
    foreach (array_count_values(array_column($samples, 'label')) as $count) {
        $share = $count / count($samples);
        $entropy -= $share * log($share, 2);
    }
    return $entropy;
}

/**
 * @param list<Sample> $samples
 * @return array<int, list<Sample>>
 */
function splitSamples(array $samples, int $feature): array
{
    $parts = [];
    foreach ($samples as $sample) {
        $parts[$sample->features[$feature]][] = $sample;
    }
    return $parts;
}

/**
 * Największy przyrost daje cecha o najmniejszej entropii warunkowej.
 *
 * @param list<Sample> $samples
 * @param array<int> $unused
 */
function chooseFeature(array $samples, array $unused): int
{
    $bestFeature = -1;
    $bestEntropy = INF;
    foreach ($unused as $feature) {
        $entropy = 0.0;
        foreach (splitSamples($samples, $feature) as $part) {
            $weight = count($part) / count($samples);
            $entropy += $weight * computeEntropy($part);
        }
        // Dzięki tolerancji o remisie nie rozstrzygają błędy zaokrągleń.
        if ($entropy < $bestEntropy - EPSILON) {
            $bestFeature = $feature;
            $bestEntropy = $entropy;
        }
    }
    return $bestFeature;
}

/**
 * @param list<Sample> $samples
 * @param list<int> $valueCounts
 * @param array<int> $unused
 */
function buildDecisionTree(
    array $samples,
    array $valueCounts,
    array $unused,
): Node {
    $counts = array_count_values(array_column($samples, 'label'));
    $majority = min(array_keys($counts, max($counts), true));
    if (count($counts) === 1 || $unused === []) {
        return new Node($majority);
    }

    $feature = chooseFeature($samples, $unused);
    $remaining = array_diff($unused, [$feature]);
    $children = array_fill(0, $valueCounts[$feature], new Node($majority));
    foreach (splitSamples($samples, $feature) as $value => $part) {
        $children[$value] = buildDecisionTree($part, $valueCounts, $remaining);
    }
    return new Node($majority, $feature, $children);
}

/** @param list<int> $features */
function predictLabel(Node $node, array $features): int
{
    while ($node->feature !== null) {
        $node = $node->children[$features[$node->feature]];
    }
    return $node->label;
}

function formatTree(Node $node): string
{
    if ($node->feature === null) {
        return (string) $node->label;
    }
    $subtrees = implode(' ', array_map(formatTree(...), $node->children));
    return "x{$node->feature}($subtrees)";
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map(intval(...), $tokens);
    [$count, $dimension] = array_splice($numbers, 0, 3);
    $valueCounts = array_splice($numbers, 0, $dimension);
    $sampleNumbers = array_splice($numbers, 0, $count * ($dimension + 1));
    $samples = [];
    foreach (array_chunk($sampleNumbers, $dimension + 1) as $row) {
        $label = array_pop($row);
        $samples[] = new Sample($row, $label);
    }

    $root = buildDecisionTree($samples, $valueCounts, array_keys($valueCounts));

    echo formatTree($root), PHP_EOL;
    foreach (array_chunk($numbers, $dimension) as $query) {
        echo predictLabel($root, $query), PHP_EOL;
    }
}

main();

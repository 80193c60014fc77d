<?php
// Algorytm Bellmana-Forda: najkrótsze ścieżki z s przy dowolnych wagach.
// Wejście: n, m i s, a potem m krawędzi skierowanych u v w.
// Wyjście: UJEMNY CYKL albo odległości (lub INF) i ścieżka do n - 1 (lub BRAK).
declare(strict_types=1);

const INFINITY = PHP_INT_MAX;

final class Edge
{
    public function __construct(
        public readonly int $from,
        public readonly int $to,
        public readonly int $weight,
    ) {}
}

/**
 * Zwraca null, gdy ze źródła da się dojść do ujemnego cyklu.
 *
 * @param list<Edge> $edges
 * @return ?array{list<int>, list<?int>} odległości i poprzedniki
 */
function bellmanFord(int $n, array $edges, int $source): ?array
{
    $distances = array_fill(0, $n, INFINITY);
    $previous = array_fill(0, $n, null);
    $distances[$source] = 0;
    for ($pass = 1; $pass <= $n; $pass++) {
        $hasChanged = false;
        foreach ($edges as $edge) {
            // INFINITY to zwykła liczba, więc nie wolno dodać do niej wagi.
            if ($distances[$edge->from] === INFINITY) {
                continue;
            }
            $candidate = $distances[$edge->from] + $edge->weight;
            if ($candidate < $distances[$edge->to]) {
                $distances[$edge->to] = $candidate;
                $previous[$edge->to] = $edge->from;
                $hasChanged = true;
            }
        }
        if (!$hasChanged) {
            return [$distances, $previous];
        }
    }
    // Bez ujemnego cyklu przebieg numer $n niczego by nie poprawił.
    return null;
}

/**
 * Cel musi być osiągalny ze źródła.
 *
 * @param list<?int> $previous
 * @return list<int>
 */
function restorePath(array $previous, int $target): array
{
    $path = [];
    for ($v = $target; $v !== null; $v = $previous[$v]) {
        $path[] = $v;
    }
    return array_reverse($path);
}

/** @return list<int> */
function readNumbers(): array
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    return array_map('intval', $tokens);
}

function main(): void
{
    $numbers = readNumbers();
    [$n, $m, $source] = $numbers;
    $edges = [];
    for ($i = 1; $i <= $m; $i++) {
        $edges[] = new Edge(...array_slice($numbers, 3 * $i, 3));
    }

    $paths = bellmanFord($n, $edges, $source);

    if ($paths === null) {
        echo 'UJEMNY CYKL', PHP_EOL;
        return;
    }
    [$distances, $previous] = $paths;
    $labels = array_map(fn(int $d) => $d < INFINITY ? $d : 'INF', $distances);
    echo implode(' ', $labels), PHP_EOL;
    if ($distances[$n - 1] === INFINITY) {
        echo 'BRAK', PHP_EOL;
    } else {
        echo implode(' ', restorePath($previous, $n - 1)), PHP_EOL;
    }
}

main();

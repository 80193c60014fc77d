<?php
// Średnica i centrum drzewa: dwa przeszukiwania wszerz.
// Wejście: n, a potem n - 1 krawędzi u v.
// Wyjście: w trzech wierszach średnica, najdłuższa ścieżka i centrum.
declare(strict_types=1);

/**
 * @param list<list<int>> $tree listy sąsiedztwa
 * @return list<int>
 */
function findDiameterPath(array $tree): array
{
    // Wierzchołek najdalszy od dowolnego startu kończy najdłuższą ścieżkę.
    $endpoint = findPathFromFarthest($tree, 0)[0];
    return findPathFromFarthest($tree, $endpoint);
}

/**
 * @param list<list<int>> $tree
 * @return list<int> ścieżka do $source z najdalszego od niego wierzchołka
 */
function findPathFromFarthest(array $tree, int $source): array
{
    $previous = array_fill(0, count($tree), null);
    $queue = new SplQueue();
    $queue->enqueue($source);
    $last = $source;
    while (!$queue->isEmpty()) {
        $last = $queue->dequeue();
        foreach ($tree[$last] as $v) {
            // W drzewie jedynym odwiedzonym już sąsiadem jest poprzednik.
            if ($v !== $previous[$last]) {
                $previous[$v] = $last;
                $queue->enqueue($v);
            }
        }
    }
    // Kolejka wydaje wierzchołki według odległości: ostatni jest najdalszy.
    $path = [];
    for ($v = $last; $v !== null; $v = $previous[$v]) {
        $path[] = $v;
    }
    return $path;
}

/**
 * @param list<int> $diameterPath
 * @return list<int>
 */
function findCenter(array $diameterPath): array
{
    $diameter = count($diameterPath) - 1;
    $centerSize = $diameter % 2 === 0 ? 1 : 2;
    return array_slice($diameterPath, intdiv($diameter, 2), $centerSize);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $n = (int) $tokens[0];
    $tree = array_fill(0, $n, []);
    for ($i = 1; $i < $n; $i++) {
        $u = (int) $tokens[2 * $i - 1];
        $v = (int) $tokens[2 * $i];
        $tree[$u][] = $v;
        $tree[$v][] = $u;
    }

    $path = findDiameterPath($tree);

    echo count($path) - 1, PHP_EOL;
    echo implode(' ', $path), PHP_EOL;
    echo implode(' ', findCenter($path)), PHP_EOL;
}

main();

<?php
// Drzewo k-d: znajduje najbliższy punkt zbioru na płaszczyźnie.
// Wejście: n i q, potem n punktów zbioru i q zapytań, każde jako x y.
// Wyjście: dla każdego zapytania najbliższy punkt albo BRAK.
declare(strict_types=1);

// Punkt to tablica [x, y], więc oś jest po prostu indeksem.
final readonly class Node
{
    public function __construct(
        public array $point,
        public int $axis,
        public ?Node $left,
        public ?Node $right,
    ) {}
}

/** @param list<array{int, int}> $points */
function buildKdTree(array $points, int $axis = 0): ?Node
{
    if ($points === []) {
        return null;
    }
    // Podział według indeksu daje równe połowy także przy powtórzeniach.
    usort($points, fn(array $a, array $b): int => $a[$axis] <=> $b[$axis]);
    $middle = intdiv(count($points), 2);
    $left = buildKdTree(array_slice($points, 0, $middle), 1 - $axis);
    $right = buildKdTree(array_slice($points, $middle + 1), 1 - $axis);
    return new Node($points[$middle], $axis, $left, $right);
}

function getSquaredDistance(array $a, array $b): int
{
    return ($a[0] - $b[0]) ** 2 + ($a[1] - $b[1]) ** 2;
}

function searchSubtree(?Node $node, array $query, array $best): array
{
    if ($node === null) {
        return $best;
    }
    $squaredDistance = getSquaredDistance($node->point, $query);
    if ($squaredDistance < getSquaredDistance($best, $query)) {
        $best = $node->point;
    }
    $offset = $query[$node->axis] - $node->point[$node->axis];
    $near = $offset < 0 ? $node->left : $node->right;
    $far = $offset < 0 ? $node->right : $node->left;
    $best = searchSubtree($near, $query, $best);
    // Żaden punkt za prostą podziału nie leży bliżej niż ona sama.
    if ($offset ** 2 < getSquaredDistance($best, $query)) {
        $best = searchSubtree($far, $query, $best);
    }
    return $best;
}

function findNearest(Node $root, array $query): array
{
    return searchSubtree($root, $query, $root->point);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $pairs = array_chunk(array_map(intval(...), $tokens), 2);
    [$n, $q] = array_shift($pairs);
    $root = buildKdTree(array_slice($pairs, 0, $n));
    foreach (array_slice($pairs, $n, $q) as $query) {
        echo $root ? implode(' ', findNearest($root, $query)) : 'BRAK', PHP_EOL;
    }
}

main();

<?php
// Izomorfizm drzew: sprawdza, czy dwa drzewa bez korzeni mają ten sam kształt.
// Wejście: q, a potem q par drzew; każde drzewo to n oraz n - 1 krawędzi.
// Wyjście: TAK albo NIE dla każdej pary.
declare(strict_types=1);

/**
 * @param list<list<int>> $first listy sąsiedztwa
 * @param list<list<int>> $second listy sąsiedztwa
 */
function areIsomorphic(array $first, array $second): bool
{
    // Etykiety wolno porównywać tylko wtedy, gdy pochodzą z jednego słownika.
    $labeler = new TreeLabeler();
    return $labeler->labelTree($first) === $labeler->labelTree($second);
}

final class TreeLabeler
{
    /** @var array<string, int> posortowane etykiety dzieci => etykieta */
    private array $shapes = [];

    /** @param list<list<int>> $tree */
    public function labelTree(array $tree): int
    {
        $degrees = array_map('count', $tree);
        $labels = [];
        $leaves = count($tree) === 1 ? [0] : array_keys($degrees, 1, true);
        while (count($tree) - count($labels) > 2) {
            $nextLeaves = [];
            foreach ($leaves as $leaf) {
                $labels[$leaf] = $this->labelSubtree($tree[$leaf], $labels);
                foreach ($tree[$leaf] as $v) {
                    $degrees[$v]--;
                    if ($degrees[$v] === 1) {
                        $nextLeaves[] = $v;
                    }
                }
            }
            $leaves = $nextLeaves;
        }
        // Zostało centrum. Jego wierzchołki są dziećmi sztucznego korzenia.
        $centerLabels = [];
        foreach ($leaves as $v) {
            $centerLabels[] = $this->labelSubtree($tree[$v], $labels);
        }
        return $this->labelShape($centerLabels);
    }

    /**
     * @param list<int> $neighbors
     * @param array<int, int> $labels
     */
    private function labelSubtree(array $neighbors, array $labels): int
    {
        $childLabels = [];
        foreach ($neighbors as $v) {
            // Dzieci to sąsiedzi usunięci wcześniej: tylko oni mają etykiety.
            if (isset($labels[$v])) {
                $childLabels[] = $labels[$v];
            }
        }
        return $this->labelShape($childLabels);
    }

    /** @param list<int> $childLabels */
    private function labelShape(array $childLabels): int
    {
        sort($childLabels);
        $key = '(' . implode(',', $childLabels) . ')';
        $this->shapes[$key] ??= count($this->shapes);
        return $this->shapes[$key];
    }
}

/**
 * @param SplQueue<int> $numbers
 * @return list<list<int>>
 */
function readTree(SplQueue $numbers): array
{
    $n = $numbers->dequeue();
    $tree = array_fill(0, $n, []);
    for ($i = 1; $i < $n; $i++) {
        $u = $numbers->dequeue();
        $v = $numbers->dequeue();
        $tree[$u][] = $v;
        $tree[$v][] = $u;
    }
    return $tree;
}

function main(): void
{
    $numbers = new SplQueue();
    foreach (preg_split('/\s+/', trim(stream_get_contents(STDIN))) as $token) {
        $numbers->enqueue((int) $token);
    }
    $q = $numbers->dequeue();
    for ($i = 0; $i < $q; $i++) {
        $first = readTree($numbers);
        $second = readTree($numbers);
        echo areIsomorphic($first, $second) ? 'TAK' : 'NIE', PHP_EOL;
    }
}

main();

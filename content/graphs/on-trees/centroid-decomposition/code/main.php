<?php
// Dekompozycja centroidowa: odległość do najbliższego zaznaczonego wierzchołka.
// Wejście: n i q, n - 1 krawędzi, potem operacje 0 v (zaznacz), 1 v (zapytaj).
// Wyjście: rodzice w drzewie centroidów, a pod nimi odległości (lub INF).
declare(strict_types=1);

const INFINITY = PHP_INT_MAX;
const NONE = -1;
const MARK = 0;

final class CentroidDecomposition
{
    /** @var list<int> */
    private array $parents;
    /** @var array<int, int> poziomy usuniętych już centroidów */
    private array $levels = [];
    /** @var list<list<int>> na każdym poziomie odległości od centroidów */
    private array $distances = [];
    /** @var array<int, int> odległości od najbliższych zaznaczeń w obszarach */
    private array $nearest = [];

    /** @param list<list<int>> $tree listy sąsiedztwa */
    public function __construct(private readonly array $tree)
    {
        $this->parents = array_fill(0, count($tree), NONE);
        $this->decomposeComponent(0, NONE, 0);
    }

    /** @return list<int> */
    public function getParents(): array
    {
        return $this->parents;
    }

    public function markVertex(int $v): void
    {
        for ($c = $v; $c !== NONE; $c = $this->parents[$c]) {
            $distance = $this->distances[$this->levels[$c]][$v];
            $this->nearest[$c] = min($distance, $this->nearest[$c] ?? INFINITY);
        }
    }

    public function findNearestDistance(int $v): int
    {
        $best = INFINITY;
        for ($c = $v; $c !== NONE; $c = $this->parents[$c]) {
            if (isset($this->nearest[$c])) {
                $distance = $this->distances[$this->levels[$c]][$v];
                $best = min($best, $distance + $this->nearest[$c]);
            }
        }
        return $best;
    }

    private function decomposeComponent(
        int $start,
        int $parent,
        int $level,
    ): void {
        $centroid = $this->findCentroid($start);
        $this->storeDistances($centroid, $level);
        $this->parents[$centroid] = $parent;
        $this->levels[$centroid] = $level;
        foreach ($this->tree[$centroid] as $v) {
            if (!isset($this->levels[$v])) {
                $this->decomposeComponent($v, $centroid, $level + 1);
            }
        }
    }

    // Idąc od liści, szukamy pierwszego poddrzewa większego niż pół obszaru.
    private function findCentroid(int $start): int
    {
        $previous = $this->traverseComponent($start);
        $order = array_keys($previous);
        $sizes = array_fill_keys($order, 1);
        $v = array_pop($order);
        while (2 * $sizes[$v] <= count($sizes)) {
            $sizes[$previous[$v]] += $sizes[$v];
            $v = array_pop($order);
        }
        return $v;
    }

    // Obszary jednego poziomu są rozłączne, więc wystarcza im jedna tablica.
    private function storeDistances(int $centroid, int $level): void
    {
        $this->distances[$level] ??= array_fill(0, count($this->tree), 0);
        foreach ($this->traverseComponent($centroid) as $v => $previous) {
            if ($v !== $centroid) {
                $distance = $this->distances[$level][$previous] + 1;
                $this->distances[$level][$v] = $distance;
            }
        }
    }

    /**
     * Przeszukuje obszar wszerz.
     *
     * @return array<int, int> wierzchołek => poprzednik, w kolejności odwiedzin
     */
    private function traverseComponent(int $start): array
    {
        $previous = [$start => NONE];
        $queue = [$start];
        for ($i = 0; $i < count($queue); $i++) {
            $u = $queue[$i];
            foreach ($this->tree[$u] as $v) {
                if ($v !== $previous[$u] && !isset($this->levels[$v])) {
                    $previous[$v] = $u;
                    $queue[] = $v;
                }
            }
        }
        return $previous;
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $position = 0;
    $n = (int) $tokens[$position++];
    $q = (int) $tokens[$position++];
    $tree = array_fill(0, $n, []);
    for ($i = 1; $i < $n; $i++) {
        $u = (int) $tokens[$position++];
        $v = (int) $tokens[$position++];
        $tree[$u][] = $v;
        $tree[$v][] = $u;
    }

    $decomposition = new CentroidDecomposition($tree);

    echo implode(' ', $decomposition->getParents()), PHP_EOL;
    for ($i = 0; $i < $q; $i++) {
        $operation = (int) $tokens[$position++];
        $v = (int) $tokens[$position++];
        if ($operation === MARK) {
            $decomposition->markVertex($v);
        } else {
            $distance = $decomposition->findNearestDistance($v);
            echo $distance === INFINITY ? 'INF' : $distance, PHP_EOL;
        }
    }
}

main();

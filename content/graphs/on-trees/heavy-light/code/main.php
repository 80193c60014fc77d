<?php
// Dekompozycja heavy-light: maksimum na ścieżce w drzewie ze zmianami wartości.
// Wejście: n, q, n wartości, n - 1 krawędzi i q operacji: 0 v x lub 1 u v.
// Wyjście: dla każdego zapytania największa wartość na ścieżce z u do v.
declare(strict_types=1);

final class HeavyLightDecomposition
{
    /** @var list<?int> */
    private array $parents;
    /** @var list<int> */
    private array $depths;
    /** @var list<?int> */
    private array $heads;
    /** @var list<int> */
    private array $positions;
    private SegmentTree $segmentTree;

    /**
     * @param list<list<int>> $graph listy sąsiedztwa; korzeniem zostaje 0
     * @param list<int> $values
     */
    public function __construct(array $graph, array $values)
    {
        $n = count($graph);
        $this->parents = array_fill(0, $n, null);
        $this->depths = array_fill(0, $n, 0);
        $this->heads = array_fill(0, $n, null);
        $this->positions = array_fill(0, $n, 0);
        $order = $this->traverseTree($graph);
        $heavyChildren = $this->findHeavyChildren($order);
        $leaves = [];
        foreach ($order as $head) {
            // Wierzchołek spoza dotychczasowych łańcuchów zaczyna nowy.
            if ($this->heads[$head] === null) {
                for ($v = $head; $v !== null; $v = $heavyChildren[$v]) {
                    $this->heads[$v] = $head;
                    $this->positions[$v] = count($leaves);
                    $leaves[] = $values[$v];
                }
            }
        }
        $this->segmentTree = new SegmentTree($leaves);
    }

    public function setValue(int $v, int $value): void
    {
        $this->segmentTree->setLeaf($this->positions[$v], $value);
    }

    public function getPathMaximum(int $u, int $v): int
    {
        $heads = $this->heads;
        $maximum = PHP_INT_MIN;
        while ($heads[$u] !== $heads[$v]) {
            // Głębsza z dwóch głów na pewno leży na ścieżce.
            if ($this->depths[$heads[$u]] < $this->depths[$heads[$v]]) {
                [$u, $v] = [$v, $u];
            }
            $maximum = max($maximum, $this->getChainMaximum($heads[$u], $u));
            $u = $this->parents[$heads[$u]];
        }
        return max($maximum, $this->getChainMaximum($u, $v));
    }

    /** Wierzchołki $u i $v muszą należeć do jednego łańcucha. */
    private function getChainMaximum(int $u, int $v): int
    {
        $first = min($this->positions[$u], $this->positions[$v]);
        $last = max($this->positions[$u], $this->positions[$v]);
        return $this->segmentTree->getMaximum($first, $last);
    }

    /**
     * Wyznacza rodziców i głębokości.
     *
     * @param list<list<int>> $graph
     * @return list<int> kolejność odwiedzin wszerz
     */
    private function traverseTree(array $graph): array
    {
        $order = [0];
        for ($i = 0; $i < count($order); $i++) {
            $u = $order[$i];
            foreach ($graph[$u] as $v) {
                if ($v !== $this->parents[$u]) {
                    $this->parents[$v] = $u;
                    $this->depths[$v] = $this->depths[$u] + 1;
                    $order[] = $v;
                }
            }
        }
        return $order;
    }

    /**
     * @param list<int> $order
     * @return list<?int>
     */
    private function findHeavyChildren(array $order): array
    {
        $sizes = array_fill(0, count($order), 1);
        $heavyChildren = array_fill(0, count($order), null);
        // Idziemy od końca, więc rozmiar poddrzewa $v jest już ostateczny.
        for ($i = count($order) - 1; $i > 0; $i--) {
            $v = $order[$i];
            $parent = $this->parents[$v];
            $sizes[$parent] += $sizes[$v];
            $heavyChild = $heavyChildren[$parent];
            if ($heavyChild === null || $sizes[$v] > $sizes[$heavyChild]) {
                $heavyChildren[$parent] = $v;
            }
        }
        return $heavyChildren;
    }
}

/** Liście zajmują drugą połowę tablicy. Dzieci węzła i to 2i oraz 2i + 1. */
final class SegmentTree
{
    private int $size;
    /** @var list<int> */
    private array $nodes;

    /** @param list<int> $leaves */
    public function __construct(array $leaves)
    {
        $this->size = count($leaves);
        $this->nodes = array_merge(array_fill(0, $this->size, 0), $leaves);
        for ($i = $this->size - 1; $i > 0; $i--) {
            $this->updateNode($i);
        }
    }

    public function setLeaf(int $position, int $value): void
    {
        $i = $this->size + $position;
        $this->nodes[$i] = $value;
        while ($i > 1) {
            $i = intdiv($i, 2);
            $this->updateNode($i);
        }
    }

    /** Oba końce należą do przedziału. */
    public function getMaximum(int $first, int $last): int
    {
        $maximum = PHP_INT_MIN;
        $left = $this->size + $first;
        $right = $this->size + $last;
        while ($left <= $right) {
            $maximum = max($maximum, $this->nodes[$left], $this->nodes[$right]);
            // Skrajne węzły są policzone, pozostałe zastępujemy rodzicami.
            $left = intdiv($left + 1, 2);
            $right = intdiv($right - 1, 2);
        }
        return $maximum;
    }

    private function updateNode(int $i): void
    {
        $this->nodes[$i] = max($this->nodes[2 * $i], $this->nodes[2 * $i + 1]);
    }
}

function main(): void
{
    // Funkcja strtok wydaje liczby po jednej, bez tablicy wszystkich napisów.
    $separators = " \t\r\n";
    $n = (int) strtok(stream_get_contents(STDIN), $separators);
    $readNumber = fn(): int => (int) strtok($separators);
    $q = $readNumber();
    $values = [];
    for ($v = 0; $v < $n; $v++) {
        $values[] = $readNumber();
    }
    $graph = array_fill(0, $n, []);
    for ($i = 1; $i < $n; $i++) {
        $u = $readNumber();
        $v = $readNumber();
        $graph[$u][] = $v;
        $graph[$v][] = $u;
    }

    $tree = new HeavyLightDecomposition($graph, $values);
    for ($i = 0; $i < $q; $i++) {
        $operation = $readNumber();
        $vertex = $readNumber();
        if ($operation === 0) {
            $tree->setValue($vertex, $readNumber());
        } else {
            echo $tree->getPathMaximum($vertex, $readNumber()), PHP_EOL;
        }
    }
}

main();

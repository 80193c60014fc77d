<?php
// Algorytm Borůvki: minimalne drzewo rozpinające budowane fazami.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
// Wyjście: waga drzewa i jego krawędzie albo BRAK dla grafu niespójnego.
declare(strict_types=1);

// Krawędź i łączy $from[i] z $to[i]. Płaskie tablice oszczędzają pamięć.
final class EdgeList
{
    /** @var list<int> */
    public array $from = [];
    /** @var list<int> */
    public array $to = [];
    /** @var list<int> */
    public array $weights = [];
}

/** @return list<int> numery krawędzi; mniej niż n - 1 dla grafu niespójnego */
function boruvka(int $n, EdgeList $edges): array
{
    $sets = new UnionFind($n);
    $roots = [];
    $tree = [];
    do {
        $previousSize = count($tree);
        for ($v = 0; $v < $n; $v++) {
            $roots[$v] = $sets->findRoot($v);
        }
        foreach (selectLightestEdges($roots, $edges) as $i) {
            if ($i === null) {
                continue;
            }
            // Krawędź wybraną przez obie składowe dodajemy tylko raz.
            if ($sets->uniteSets($edges->from[$i], $edges->to[$i])) {
                $tree[] = $i;
            }
        }
    } while (count($tree) > $previousSize);
    return $tree;
}

/**
 * Podaje dla reprezentanta najlżejszą krawędź wychodzącą z jego składowej.
 *
 * @param list<int> $roots
 * @return list<?int>
 */
function selectLightestEdges(array $roots, EdgeList $edges): array
{
    $lightest = array_fill(0, count($roots), null);
    foreach ($edges->weights as $i => $weight) {
        $a = $roots[$edges->from[$i]];
        $b = $roots[$edges->to[$i]];
        if ($a === $b) {
            continue;
        }
        foreach ([$a, $b] as $root) {
            $best = $lightest[$root];
            // Przy remisie zostaje krawędź wcześniejsza na liście.
            if ($best === null || $weight < $edges->weights[$best]) {
                $lightest[$root] = $i;
            }
        }
    }
    return $lightest;
}

// Zbiory rozłączne z kompresją ścieżki i łączeniem według rozmiaru.
final class UnionFind
{
    /** @var list<int> */
    private array $parents;
    /** @var list<int> */
    private array $sizes;

    public function __construct(int $n)
    {
        $this->parents = range(0, $n - 1);
        $this->sizes = array_fill(0, $n, 1);
    }

    public function findRoot(int $v): int
    {
        if ($this->parents[$v] !== $v) {
            $this->parents[$v] = $this->findRoot($this->parents[$v]);
        }
        return $this->parents[$v];
    }

    /** Zwraca false, gdy $u i $v już były w jednym zbiorze. */
    public function uniteSets(int $u, int $v): bool
    {
        $a = $this->findRoot($u);
        $b = $this->findRoot($v);
        if ($a === $b) {
            return false;
        }
        if ($this->sizes[$a] < $this->sizes[$b]) {
            [$a, $b] = [$b, $a];
        }
        $this->parents[$b] = $a;
        $this->sizes[$a] += $this->sizes[$b];
        return true;
    }
}

const WHITESPACE = " \t\r\n";

function main(): void
{
    $n = (int) strtok(stream_get_contents(STDIN), WHITESPACE);
    $m = (int) strtok(WHITESPACE);
    $edges = new EdgeList();
    for ($i = 0; $i < $m; $i++) {
        $edges->from[] = (int) strtok(WHITESPACE);
        $edges->to[] = (int) strtok(WHITESPACE);
        $edges->weights[] = (int) strtok(WHITESPACE);
    }

    $tree = boruvka($n, $edges);

    if (count($tree) < $n - 1) {
        echo "BRAK\n";
        return;
    }
    echo array_sum(array_map(fn(int $i) => $edges->weights[$i], $tree)), "\n";
    foreach ($tree as $i) {
        echo "{$edges->from[$i]} {$edges->to[$i]} {$edges->weights[$i]}\n";
    }
}

main();

<?php
// Algorytm Kruskala: minimalne drzewo rozpinające z posortowanych krawędzi.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
// Wyjście: waga drzewa i jego krawędzie albo BRAK dla grafu niespójnego.
declare(strict_types=1);

/**
 * Krawędź i łączy $from[i] z $to[i] i waży $weights[i]. Trzy płaskie tablice
 * zajmują kilka razy mniej pamięci niż osobna tablica dla każdej krawędzi.
 *
 * @param list<int> $from
 * @param list<int> $to
 * @param list<int> $weights
 * @return list<int> numery krawędzi; mniej niż n - 1 dla grafu niespójnego
 */
function kruskal(int $n, array $from, array $to, array $weights): array
{
    // Sortowanie zachowuje klucze, czyli numery krawędzi.
    asort($weights);
    $sets = new UnionFind($n);
    $tree = [];
    foreach (array_keys($weights) as $i) {
        // Krawędź wewnątrz jednego zbioru zamknęłaby cykl.
        if ($sets->uniteSets($from[$i], $to[$i])) {
            $tree[] = $i;
            if (count($tree) === $n - 1) {
                break;
            }
        }
    }
    return $tree;
}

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

    // Łączenie według rozmiaru ogranicza głębokość rekurencji do log n.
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
    $from = $to = $weights = [];
    for ($i = 0; $i < $m; $i++) {
        $from[] = (int) strtok(WHITESPACE);
        $to[] = (int) strtok(WHITESPACE);
        $weights[] = (int) strtok(WHITESPACE);
    }

    $tree = kruskal($n, $from, $to, $weights);

    if (count($tree) < $n - 1) {
        echo 'BRAK', PHP_EOL;
        return;
    }
    echo array_sum(array_map(fn(int $i) => $weights[$i], $tree)), PHP_EOL;
    foreach ($tree as $i) {
        echo "{$from[$i]} {$to[$i]} {$weights[$i]}" . PHP_EOL;
    }
}

main();

<?php
// Zbiory rozłączne z łączeniem według rozmiaru i kompresją ścieżki.
// Wejście: n i q, a potem q operacji: 0 u v (połącz) lub 1 u v (sprawdź).
// Wyjście: dla każdego sprawdzenia 1 (ten sam zbiór) albo 0.
declare(strict_types=1);

final class UnionFind
{
    // Korzeń jest własnym rodzicem i tylko on ma aktualny rozmiar.
    /** @var list<int> */
    private array $parents;
    /** @var list<int> */
    private array $sizes;

    public function __construct(int $n)
    {
        $this->sizes = array_fill(0, $n, 1);
        $this->parents = array_keys($this->sizes);
    }

    public function findRoot(int $v): int
    {
        $root = $v;
        while ($this->parents[$root] !== $root) {
            $root = $this->parents[$root];
        }
        // Drugie przejście przepina całą ścieżkę wprost do korzenia.
        while ($this->parents[$v] !== $root) {
            $parent = $this->parents[$v];
            $this->parents[$v] = $root;
            $v = $parent;
        }
        return $root;
    }

    /** Zwraca false, gdy $u i $v już były w jednym zbiorze. */
    public function uniteSets(int $u, int $v): bool
    {
        $a = $this->findRoot($u);
        $b = $this->findRoot($v);
        if ($a === $b) {
            return false;
        }
        // Mniejsze drzewo trafia pod korzeń większego.
        if ($this->sizes[$a] < $this->sizes[$b]) {
            [$a, $b] = [$b, $a];
        }
        $this->parents[$b] = $a;
        $this->sizes[$a] += $this->sizes[$b];
        return true;
    }

    public function areConnected(int $u, int $v): bool
    {
        return $this->findRoot($u) === $this->findRoot($v);
    }
}

const WHITESPACE = " \t\r\n";

function main(): void
{
    $n = (int) strtok(stream_get_contents(STDIN), WHITESPACE);
    $q = (int) strtok(WHITESPACE);
    $sets = new UnionFind($n);
    for ($i = 0; $i < $q; $i++) {
        $command = (int) strtok(WHITESPACE);
        $u = (int) strtok(WHITESPACE);
        $v = (int) strtok(WHITESPACE);
        if ($command === 0) {
            $sets->uniteSets($u, $v);
        } else {
            echo $sets->areConnected($u, $v) ? "1\n" : "0\n";
        }
    }
}

main();

<?php
// Algorytm Hopcrofta-Karpa: najliczniejsze skojarzenie w grafie dwudzielnym.
// Wejście: rozmiary stron a i b oraz m, potem m krawędzi u v (lewy, prawy).
// Wyjście: liczba par, a potem pary u v, każda w osobnym wierszu.
declare(strict_types=1);

final class HopcroftKarp
{
    /** @var array<int, int> pary zajętych prawych wierzchołków */
    private array $partners = [];
    /** @var array<int, int> lewe wierzchołki, które są jeszcze wolne */
    private array $roots;
    /** @var array<int, int> */
    private array $levels = [];
    /** Pierwsza warstwa, która ma wolnego sąsiada. */
    private int $lastLevel = 0;

    /** @param list<list<int>> $graph prawi sąsiedzi lewych wierzchołków */
    public function __construct(private readonly array $graph)
    {
        $this->roots = array_keys($graph);
    }

    /** @return array<int, int> prawy wierzchołek => jego para */
    public function findMatching(): array
    {
        while ($this->assignLevels()) {
            foreach ($this->roots as $index => $u) {
                if ($this->tryAugment($u)) {
                    unset($this->roots[$index]);
                }
            }
        }
        return $this->partners;
    }

    private function assignLevels(): bool
    {
        $this->levels = array_fill_keys($this->roots, 0);
        $queue = array_values($this->roots);
        for ($head = 0; $head < count($queue); $head++) {
            $u = $queue[$head];
            foreach ($this->graph[$u] as $v) {
                $partner = $this->partners[$v] ?? null;
                if ($partner === null) {
                    $this->lastLevel = $this->levels[$u];
                    return true;
                }
                if (!isset($this->levels[$partner])) {
                    $this->levels[$partner] = $this->levels[$u] + 1;
                    $queue[] = $partner;
                }
            }
        }
        return false;
    }

    private function tryAugment(int $u): bool
    {
        $level = $this->levels[$u];
        // Do każdego wierzchołka wchodzimy najwyżej raz na fazę.
        unset($this->levels[$u]);
        foreach ($this->graph[$u] as $v) {
            $partner = $this->partners[$v] ?? null;
            if (
                $partner === null ||
                ($level < $this->lastLevel &&
                    ($this->levels[$partner] ?? null) === $level + 1 &&
                    $this->tryAugment($partner))
            ) {
                $this->partners[$v] = $u;
                return true;
            }
        }
        return false;
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$leftCount, , $m] = $numbers;
    $graph = array_fill(0, $leftCount, []);
    for ($i = 0; $i < $m; $i++) {
        [$u, $v] = array_slice($numbers, 3 + 2 * $i, 2);
        $graph[$u][] = $v;
    }

    $matcher = new HopcroftKarp($graph);
    $partners = $matcher->findMatching();

    ksort($partners);
    echo count($partners), PHP_EOL;
    foreach ($partners as $v => $u) {
        echo "$u $v", PHP_EOL;
    }
}

main();

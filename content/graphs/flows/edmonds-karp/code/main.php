<?php
// Algorytm Edmondsa-Karpa: maksymalny przepływ i minimalny przekrój sieci.
// Wejście: n, m, źródło s i ujście t, a potem m krawędzi skierowanych u v c.
// Wyjście: wartość przepływu, a pod nią strona przekroju zawierająca źródło.
declare(strict_types=1);

final class EdmondsKarp
{
    /** @var list<list<int>> */
    private array $adjacency;
    // Krawędzie leżą parami: przeciwna do $e ma numer $e ^ 1.
    /** @var list<int> */
    private array $targets = [];
    /** @var list<int> */
    private array $residuals = [];

    public function __construct(int $vertexCount)
    {
        $this->adjacency = array_fill(0, $vertexCount, []);
    }

    public function addEdge(int $u, int $v, int $capacity): void
    {
        $this->adjacency[$u][] = count($this->targets);
        $this->adjacency[$v][] = count($this->targets) + 1;
        array_push($this->targets, $v, $u);
        array_push($this->residuals, $capacity, 0);
    }

    public function findMaxFlow(int $source, int $sink): int
    {
        $value = 0;
        while ($path = $this->findPath($source, $sink)) {
            $amount = min(array_map(fn(int $e) => $this->residuals[$e], $path));
            foreach ($path as $e) {
                $this->residuals[$e] -= $amount;
                $this->residuals[$e ^ 1] += $amount;
            }
            $value += $amount;
        }
        return $value;
    }

    /**
     * Wywołana po findMaxFlow wyznacza minimalny przekrój.
     *
     * @return list<int>
     */
    public function findSourceSide(int $source): array
    {
        $side = [$source, ...array_keys($this->findParentEdges($source))];
        sort($side);
        return $side;
    }

    /**
     * BFS: którą krawędzią dotarliśmy do każdego wierzchołka.
     *
     * @return array<int, int>
     */
    private function findParentEdges(int $source): array
    {
        $parentEdges = [];
        $queue = new SplQueue();
        $queue->enqueue($source);
        while (!$queue->isEmpty()) {
            foreach ($this->adjacency[$queue->dequeue()] as $e) {
                $v = $this->targets[$e];
                $isVisited = $v === $source || isset($parentEdges[$v]);
                if (!$isVisited && $this->residuals[$e] > 0) {
                    $parentEdges[$v] = $e;
                    $queue->enqueue($v);
                }
            }
        }
        return $parentEdges;
    }

    /**
     * Krawędzie ścieżki, od końca. Pusta tablica oznacza brak ścieżki.
     *
     * @return list<int>
     */
    private function findPath(int $source, int $sink): array
    {
        $parentEdges = $this->findParentEdges($source);
        $path = [];
        $v = $sink;
        while (isset($parentEdges[$v])) {
            $path[] = $parentEdges[$v];
            $v = $this->targets[$parentEdges[$v] ^ 1];
        }
        return $path;
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, $m, $source, $sink] = $numbers;
    $network = new EdmondsKarp($n);
    for ($i = 0; $i < $m; $i++) {
        $network->addEdge(...array_slice($numbers, 4 + 3 * $i, 3));
    }

    echo $network->findMaxFlow($source, $sink), PHP_EOL;
    echo implode(' ', $network->findSourceSide($source)), PHP_EOL;
}

main();

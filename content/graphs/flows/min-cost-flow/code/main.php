<?php
// Przepływ o minimalnym koszcie: najtaniej przesyła do k jednostek z s do t.
// Wejście: n, m, s, t i k, a potem m krawędzi u v c w (bez ujemnych cykli).
// Wyjście: wartość i koszt przepływu, a pod nimi przepływy na krawędziach.
declare(strict_types=1);

final class MinCostFlow
{
    /** @var list<list<int>> */
    private array $adjacency;
    /** @var list<int> */
    private array $targets = [];
    /** @var list<int> */
    private array $residuals = [];
    /** @var list<int> */
    private array $costs = [];

    public function __construct(int $vertexCount)
    {
        $this->adjacency = array_fill(0, $vertexCount, []);
    }

    public function addEdge(int $u, int $v, int $capacity, int $cost): void
    {
        // Krawędź wsteczna do $e ma numer $e ^ 1 i zwraca poniesiony koszt.
        $this->adjacency[$u][] = count($this->targets);
        $this->adjacency[$v][] = count($this->targets) + 1;
        array_push($this->targets, $v, $u);
        array_push($this->residuals, $capacity, 0);
        array_push($this->costs, $cost, -$cost);
    }

    /** @return array{int, int} liczba przesłanych jednostek i ich koszt */
    public function sendFlow(int $source, int $sink, int $limit): array
    {
        $value = 0;
        $totalCost = 0;
        while ($value < $limit && ($path = $this->findPath($source, $sink))) {
            $amount = $limit - $value;
            foreach ($path as $e) {
                $amount = min($amount, $this->residuals[$e]);
            }
            foreach ($path as $e) {
                $this->residuals[$e] -= $amount;
                $this->residuals[$e ^ 1] += $amount;
                $totalCost += $amount * $this->costs[$e];
            }
            $value += $amount;
        }
        return [$value, $totalCost];
    }

    /** @return list<int> */
    public function getFlows(): array
    {
        $flows = [];
        for ($e = 1; $e < count($this->residuals); $e += 2) {
            $flows[] = $this->residuals[$e];
        }
        return $flows;
    }

    /**
     * Najtańsza ścieżka, od końca: algorytm Bellmana-Forda z kolejką.
     *
     * @return list<int>
     */
    private function findPath(int $source, int $sink): array
    {
        $distances = array_fill(0, count($this->adjacency), PHP_INT_MAX);
        $isQueued = array_fill(0, count($this->adjacency), false);
        $parentEdges = [];
        $queue = new SplQueue();
        $distances[$source] = 0;
        $queue->enqueue($source);
        while (!$queue->isEmpty()) {
            $u = $queue->dequeue();
            $isQueued[$u] = false;
            foreach ($this->adjacency[$u] as $e) {
                $v = $this->targets[$e];
                $candidate = $distances[$u] + $this->costs[$e];
                if ($this->residuals[$e] > 0 && $candidate < $distances[$v]) {
                    $distances[$v] = $candidate;
                    $parentEdges[$v] = $e;
                    if (!$isQueued[$v]) {
                        $isQueued[$v] = true;
                        $queue->enqueue($v);
                    }
                }
            }
        }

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
    [$n, $m, $source, $sink, $limit] = $numbers;
    $network = new MinCostFlow($n);
    for ($i = 0; $i < $m; $i++) {
        $network->addEdge(...array_slice($numbers, 5 + 4 * $i, 4));
    }

    echo implode(' ', $network->sendFlow($source, $sink, $limit)), PHP_EOL;
    echo implode(' ', $network->getFlows()), PHP_EOL;
}

main();

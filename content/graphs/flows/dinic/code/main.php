<?php
// Algorytm Dinica: maksymalny przepływ ze źródła s do ujścia t.
// Wejście: n, m, s i t, a potem m krawędzi skierowanych u v c.
// Wyjście: wartość przepływu, a pod nią przepływy na kolejnych krawędziach.
declare(strict_types=1);

final class Dinic
{
    private const UNREACHED = -1;

    /** @var list<list<int>> */
    private array $adjacency;
    // Krawędź $e i przeciwna do niej $e ^ 1 zajmują sąsiednie pozycje.
    /** @var list<int> */
    private array $targets = [];
    /** @var list<int> */
    private array $residuals = [];
    /** @var list<int> */
    private array $levels = [];
    /** @var list<int> */
    private array $current = [];

    public function __construct(private readonly int $vertexCount)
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
        while ($this->assignLevels($source, $sink)) {
            $this->current = array_fill(0, $this->vertexCount, 0);
            while ($amount = $this->pushFlow($source, $sink, PHP_INT_MAX)) {
                $value += $amount;
            }
        }
        return $value;
    }

    /**
     * Przepływ na krawędzi to zapas jej krawędzi wstecznej.
     *
     * @return list<int>
     */
    public function getFlows(): array
    {
        $flows = [];
        for ($e = 1; $e < count($this->residuals); $e += 2) {
            $flows[] = $this->residuals[$e];
        }
        return $flows;
    }

    private function assignLevels(int $source, int $sink): bool
    {
        $this->levels = array_fill(0, $this->vertexCount, self::UNREACHED);
        $this->levels[$source] = 0;
        $queue = new SplQueue();
        $queue->enqueue($source);
        while (!$queue->isEmpty()) {
            $u = $queue->dequeue();
            foreach ($this->adjacency[$u] as $e) {
                $v = $this->targets[$e];
                $isReached = $this->levels[$v] !== self::UNREACHED;
                if (!$isReached && $this->residuals[$e] > 0) {
                    $this->levels[$v] = $this->levels[$u] + 1;
                    $queue->enqueue($v);
                }
            }
        }
        return $this->levels[$sink] > 0;
    }

    /** Zapełnia jedną ścieżkę sieci warstwowej. Zwraca 0, gdy jej nie ma. */
    private function pushFlow(int $u, int $sink, int $limit): int
    {
        if ($u === $sink) {
            return $limit;
        }
        while ($this->current[$u] < count($this->adjacency[$u])) {
            $e = $this->adjacency[$u][$this->current[$u]];
            $v = $this->targets[$e];
            $residual = $this->residuals[$e];
            if ($residual > 0 && $this->levels[$v] === $this->levels[$u] + 1) {
                $amount = $this->pushFlow($v, $sink, min($limit, $residual));
                if ($amount > 0) {
                    $this->residuals[$e] -= $amount;
                    $this->residuals[$e ^ 1] += $amount;
                    return $amount;
                }
            }
            // Ta krawędź nie przyda się już do końca fazy.
            $this->current[$u]++;
        }
        return 0;
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, $m, $source, $sink] = $numbers;
    $network = new Dinic($n);
    for ($i = 0; $i < $m; $i++) {
        $network->addEdge(...array_slice($numbers, 4 + 3 * $i, 3));
    }

    echo $network->findMaxFlow($source, $sink), PHP_EOL;
    echo implode(' ', $network->getFlows()), PHP_EOL;
}

main();

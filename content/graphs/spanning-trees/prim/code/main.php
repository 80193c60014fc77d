<?php
// Algorytm Prima: minimalne drzewo rozpinające rosnące od wierzchołka 0.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v w.
// Wyjście: waga drzewa i wiersze „rodzic v waga” albo BRAK (graf niespójny).
declare(strict_types=1);

const INFINITY = PHP_INT_MAX;

/**
 * Wierzchołki, których nie udało się dołączyć, mają koszt INFINITY.
 *
 * @return array{list<?int>, list<int>} rodzice i koszty dołączenia
 */
function prim(Graph $graph, int $root): array
{
    $parents = array_fill(0, $graph->vertexCount, null);
    $costs = array_fill(0, $graph->vertexCount, INFINITY);
    $inTree = array_fill(0, $graph->vertexCount, false);
    // Kolejka wydaje największy priorytet, więc kosztom zmieniamy znak.
    $queue = new SplPriorityQueue();
    $costs[$root] = 0;
    $queue->insert($root, 0);
    while (!$queue->isEmpty()) {
        $u = $queue->extract();
        // Ten wierzchołek dołączyła już lżejsza krawędź.
        if ($inTree[$u]) {
            continue;
        }
        $inTree[$u] = true;
        foreach ($graph->getNeighbors($u) as $v => $weight) {
            // Liczy się sama waga krawędzi, a nie odległość od korzenia.
            if (!$inTree[$v] && $weight < $costs[$v]) {
                $costs[$v] = $weight;
                $parents[$v] = $u;
                $queue->insert($v, -$weight);
            }
        }
    }
    return [$parents, $costs];
}

// Listy sąsiedztwa w płaskich tablicach: osobna tablica dla każdego
// wierzchołka szybko wyczerpałaby limit pamięci.
final class Graph
{
    /** @var list<?int> pierwsza krawędź każdego wierzchołka */
    private array $first;
    /** @var list<?int> następna krawędź z tego samego wierzchołka */
    private array $next = [];
    /** @var list<int> */
    private array $targets = [];
    /** @var list<int> jedna waga dla obu kierunków krawędzi */
    private array $weights = [];

    public function __construct(public readonly int $vertexCount)
    {
        $this->first = array_fill(0, $vertexCount, null);
    }

    public function addEdge(int $u, int $v, int $weight): void
    {
        $this->addNeighbor($u, $v);
        $this->addNeighbor($v, $u);
        $this->weights[] = $weight;
    }

    /** @return Generator<int, int> pary sąsiad => waga */
    public function getNeighbors(int $u): Generator
    {
        for ($i = $this->first[$u]; $i !== null; $i = $this->next[$i]) {
            yield $this->targets[$i] => $this->weights[intdiv($i, 2)];
        }
    }

    private function addNeighbor(int $u, int $v): void
    {
        $this->next[] = $this->first[$u];
        $this->first[$u] = count($this->targets);
        $this->targets[] = $v;
    }
}

const WHITESPACE = " \t\r\n";

function main(): void
{
    $n = (int) strtok(stream_get_contents(STDIN), WHITESPACE);
    $m = (int) strtok(WHITESPACE);
    $graph = new Graph($n);
    for ($i = 0; $i < $m; $i++) {
        $u = (int) strtok(WHITESPACE);
        $v = (int) strtok(WHITESPACE);
        $graph->addEdge($u, $v, (int) strtok(WHITESPACE));
    }

    [$parents, $costs] = prim($graph, 0);

    if (in_array(INFINITY, $costs, true)) {
        echo 'BRAK', PHP_EOL;
        return;
    }
    echo array_sum($costs), PHP_EOL;
    for ($v = 1; $v < $n; $v++) {
        echo "{$parents[$v]} {$v} {$costs[$v]}" . PHP_EOL;
    }
}

main();

<?php
// Algorytm Kosaraju: wyznacza silnie spójne składowe dwoma przeszukiwaniami.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: liczba składowych, a pod nią numer składowej każdego wierzchołka.
declare(strict_types=1);

// Konstruktor znajduje składowe i numeruje je w porządku topologicznym.
final class KosarajuScc
{
    private const UNASSIGNED = -1;

    public int $count = 0;
    /** @var list<int> */
    public array $components;
    /** @var list<bool> */
    private array $visited;
    /** @var list<int> kolejność wyjść z pierwszego przeszukiwania */
    private array $order = [];
    /** @var list<list<int>> */
    private array $transposed;

    /** @param list<list<int>> $graph */
    public function __construct(private readonly array $graph)
    {
        $this->visited = array_fill(0, count($graph), false);
        foreach (array_keys($graph) as $u) {
            if (!$this->visited[$u]) {
                $this->visitVertex($u);
            }
        }

        $this->transposed = $this->transposeGraph();
        $this->components = array_fill(0, count($graph), self::UNASSIGNED);
        // Przy tej kolejności startów odwrócona krawędź może wyprowadzić
        // ze składowej tylko do takiej, która ma już numer.
        foreach (array_reverse($this->order) as $u) {
            if ($this->components[$u] === self::UNASSIGNED) {
                $this->assignComponent($u, $this->count);
                $this->count++;
            }
        }
    }

    private function visitVertex(int $u): void
    {
        $this->visited[$u] = true;
        foreach ($this->graph[$u] as $v) {
            if (!$this->visited[$v]) {
                $this->visitVertex($v);
            }
        }
        $this->order[] = $u;
    }

    /** @return list<list<int>> */
    private function transposeGraph(): array
    {
        $transposed = array_fill(0, count($this->graph), []);
        foreach ($this->graph as $u => $neighbors) {
            foreach ($neighbors as $v) {
                $transposed[$v][] = $u;
            }
        }
        return $transposed;
    }

    private function assignComponent(int $u, int $label): void
    {
        $this->components[$u] = $label;
        foreach ($this->transposed[$u] as $v) {
            if ($this->components[$v] === self::UNASSIGNED) {
                $this->assignComponent($v, $label);
            }
        }
    }
}

function main(): void
{
    $separators = " \t\r\n";
    $n = (int) strtok(stream_get_contents(STDIN), $separators);
    $m = (int) strtok($separators);
    $graph = array_fill(0, $n, []);
    for ($i = 0; $i < $m; $i++) {
        $u = (int) strtok($separators);
        $graph[$u][] = (int) strtok($separators);
    }

    $partition = new KosarajuScc($graph);

    echo $partition->count, PHP_EOL;
    echo implode(' ', $partition->components), PHP_EOL;
}

main();

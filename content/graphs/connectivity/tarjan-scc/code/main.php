<?php
// Algorytm Tarjana: wyznacza silnie spójne składowe jednym przeszukiwaniem.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: liczba składowych, a pod nią numer składowej każdego wierzchołka.
declare(strict_types=1);

// Konstruktor znajduje składowe i numeruje je w kolejności zamykania.
final class TarjanScc
{
    private const UNASSIGNED = -1;

    public int $count = 0;
    /** @var list<int> */
    public array $components;
    /** @var list<int> zero oznacza wierzchołek nieodwiedzony */
    private array $entryTimes;
    /** @var list<int> */
    private array $low;
    /** @var list<int> */
    private array $stack = [];
    private int $time = 0;

    /** @param list<list<int>> $graph */
    public function __construct(private readonly array $graph)
    {
        $n = count($graph);
        $this->components = array_fill(0, $n, self::UNASSIGNED);
        $this->entryTimes = array_fill(0, $n, 0);
        $this->low = array_fill(0, $n, 0);
        for ($u = 0; $u < $n; $u++) {
            if ($this->entryTimes[$u] === 0) {
                $this->visitVertex($u);
            }
        }
    }

    private function visitVertex(int $u): void
    {
        $this->entryTimes[$u] = ++$this->time;
        $this->low[$u] = $this->time;
        $this->stack[] = $u;
        foreach ($this->graph[$u] as $v) {
            if ($this->entryTimes[$v] === 0) {
                $this->visitVertex($v);
                $this->low[$u] = min($this->low[$u], $this->low[$v]);
            } elseif ($this->components[$v] === self::UNASSIGNED) {
                // Odwiedzony wierzchołek bez składowej leży na stosie.
                $this->low[$u] = min($this->low[$u], $this->entryTimes[$v]);
            }
        }
        if ($this->low[$u] === $this->entryTimes[$u]) {
            $this->closeComponent($u);
        }
    }

    // Składową tworzy korzeń i wszystko, co leży na stosie nad nim.
    private function closeComponent(int $root): void
    {
        do {
            $vertex = array_pop($this->stack);
            $this->components[$vertex] = $this->count;
        } while ($vertex !== $root);
        $this->count++;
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

    $partition = new TarjanScc($graph);

    echo $partition->count, PHP_EOL;
    echo implode(' ', $partition->components), PHP_EOL;
}

main();

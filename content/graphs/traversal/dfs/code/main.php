<?php
// Przeszukiwanie w głąb: obchodzi cały graf, notując czasy wejścia i wyjścia.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: kolejność wejść, czasy wejścia i czasy wyjścia w trzech wierszach.
declare(strict_types=1);

// Konstruktor przeszukuje graf i zostawia wynik w trzech tablicach.
final class Dfs
{
    /** @var list<int> */
    public array $order = [];
    /** @var list<int> zero oznacza wierzchołek nieodwiedzony */
    public array $entryTimes;
    /** @var list<int> */
    public array $exitTimes;
    private int $time = 0;

    /** @param list<list<int>> $graph */
    public function __construct(private readonly array $graph)
    {
        $this->entryTimes = array_fill(0, count($graph), 0);
        $this->exitTimes = array_fill(0, count($graph), 0);
        foreach (array_keys($graph) as $u) {
            if ($this->entryTimes[$u] === 0) {
                $this->visitVertex($u);
            }
        }
    }

    private function visitVertex(int $u): void
    {
        // Oznaczamy $u przed pętlą, żeby nie wrócić do niego po cyklu.
        $this->entryTimes[$u] = ++$this->time;
        $this->order[] = $u;
        foreach ($this->graph[$u] as $v) {
            if ($this->entryTimes[$v] === 0) {
                $this->visitVertex($v);
            }
        }
        $this->exitTimes[$u] = ++$this->time;
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, $m] = $numbers;
    $graph = array_fill(0, $n, []);
    for ($i = 1; $i <= $m; $i++) {
        $u = $numbers[2 * $i];
        $graph[$u][] = $numbers[2 * $i + 1];
    }

    $search = new Dfs($graph);

    echo implode(' ', $search->order), PHP_EOL;
    echo implode(' ', $search->entryTimes), PHP_EOL;
    echo implode(' ', $search->exitTimes), PHP_EOL;
}

main();

<?php
// Punkty artykulacji: znajduje wierzchołki, których usunięcie dzieli składową.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba punktów artykulacji, a pod nią ich numery, rosnąco.
declare(strict_types=1);

// Konstruktor przeszukuje graf i zostawia wynik w tablicy $points.
final class ArticulationPointFinder
{
    /** @var list<int> */
    public readonly array $points;
    /** @var list<int> zero oznacza wierzchołek nieodwiedzony */
    private array $entryTimes;
    /** @var list<int> */
    private array $low;
    /** @var list<bool> */
    private array $isArticulation;
    private int $time = 0;

    /** @param list<list<int>> $graph */
    public function __construct(private readonly array $graph)
    {
        $n = count($graph);
        $this->entryTimes = array_fill(0, $n, 0);
        $this->low = array_fill(0, $n, 0);
        $this->isArticulation = array_fill(0, $n, false);
        for ($u = 0; $u < $n; $u++) {
            if ($this->entryTimes[$u] === 0) {
                $this->visitVertex($u, null);
            }
        }
        $this->points = array_keys(array_filter($this->isArticulation));
    }

    private function visitVertex(int $u, ?int $parent): void
    {
        $this->entryTimes[$u] = ++$this->time;
        $this->low[$u] = $this->time;
        $childCount = 0;
        foreach ($this->graph[$u] as $v) {
            if ($this->entryTimes[$v] === 0) {
                $childCount++;
                $this->visitVertex($v, $u);
                $this->low[$u] = min($this->low[$u], $this->low[$v]);
                if ($this->low[$v] >= $this->entryTimes[$u]) {
                    // Żadna krawędź z poddrzewa $v nie sięga ponad $u.
                    $this->isArticulation[$u] = true;
                }
            } elseif ($v !== $parent) {
                $this->low[$u] = min($this->low[$u], $this->entryTimes[$v]);
            }
        }
        if ($parent === null) {
            // Ponad korzeń nie sięga nic, więc decyduje liczba dzieci.
            $this->isArticulation[$u] = $childCount >= 2;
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
        $v = (int) strtok($separators);
        $graph[$u][] = $v;
        $graph[$v][] = $u;
    }

    $finder = new ArticulationPointFinder($graph);

    echo count($finder->points), PHP_EOL;
    echo implode(' ', $finder->points), PHP_EOL;
}

main();

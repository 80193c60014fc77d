<?php
// Mosty: znajduje krawędzie, których usunięcie rozdziela ich końce.
// Wejście: n i m, a potem m krawędzi nieskierowanych u v.
// Wyjście: liczba mostów i mosty w kolejności wczytania, po jednym w wierszu.
declare(strict_types=1);

// Konstruktor przeszukuje graf i zostawia wynik w polu $bridges.
final class BridgeFinder
{
    /** @var list<int> numery mostów, rosnąco */
    public readonly array $bridges;
    /** @var list<array<int, int>> sąsiedzi, z numerami krawędzi w kluczach */
    private array $graph;
    /** @var list<int> zero oznacza wierzchołek nieodwiedzony */
    private array $entryTimes;
    /** @var list<int> */
    private array $low;
    /** @var list<bool> */
    private array $isBridge;
    private int $time = 0;

    /**
     * Dwie tablice końców zajmują dużo mniej pamięci niż tablica par.
     *
     * @param list<int> $from
     * @param list<int> $to
     */
    public function __construct(int $n, array $from, array $to)
    {
        $this->graph = array_fill(0, $n, []);
        foreach ($from as $index => $u) {
            $v = $to[$index];
            $this->graph[$u][$index] = $v;
            $this->graph[$v][$index] = $u;
        }
        $this->entryTimes = array_fill(0, $n, 0);
        $this->low = array_fill(0, $n, 0);
        $this->isBridge = array_fill(0, count($from), false);
        for ($u = 0; $u < $n; $u++) {
            if ($this->entryTimes[$u] === 0) {
                $this->visitVertex($u, null);
            }
        }
        $this->bridges = array_keys(array_filter($this->isBridge));
    }

    private function visitVertex(int $u, ?int $parentEdge): void
    {
        $this->entryTimes[$u] = ++$this->time;
        $this->low[$u] = $this->time;
        foreach ($this->graph[$u] as $index => $v) {
            if ($this->entryTimes[$v] === 0) {
                $this->visitVertex($v, $index);
                $this->low[$u] = min($this->low[$u], $this->low[$v]);
                // Most: z poddrzewa $v nie ma objazdu do $u ani wyżej.
                if ($this->low[$v] > $this->entryTimes[$u]) {
                    $this->isBridge[$index] = true;
                }
            } elseif ($index !== $parentEdge) {
                // Druga krawędź do rodzica też jest objazdem.
                $this->low[$u] = min($this->low[$u], $this->entryTimes[$v]);
            }
        }
    }
}

function main(): void
{
    $separators = " \t\r\n";
    $n = (int) strtok(stream_get_contents(STDIN), $separators);
    $m = (int) strtok($separators);
    $from = [];
    $to = [];
    for ($i = 0; $i < $m; $i++) {
        $from[] = (int) strtok($separators);
        $to[] = (int) strtok($separators);
    }

    $finder = new BridgeFinder($n, $from, $to);

    echo count($finder->bridges), PHP_EOL;
    foreach ($finder->bridges as $index) {
        echo "{$from[$index]} {$to[$index]}\n";
    }
}

main();

<?php
// Kopiec binarny: kolejka priorytetowa wydająca najmniejszy klucz.
// Wejście: n, n kluczy, q, a potem q poleceń: push x, pop lub top.
// Wyjście: minimum albo BRAK dla pop i top, na końcu tablica kopca.
declare(strict_types=1);

final class BinaryHeap
{
    /**
     * Buduje kopiec od dołu, w czasie O(n).
     *
     * @param list<int> $keys
     */
    public function __construct(private array $keys = [])
    {
        for ($i = intdiv(count($keys), 2) - 1; $i >= 0; $i--) {
            $this->siftDown($i);
        }
    }

    public function isEmpty(): bool
    {
        return $this->keys === [];
    }

    /** @return list<int> */
    public function getKeys(): array
    {
        return $this->keys;
    }

    public function top(): int
    {
        return $this->keys[0] ?? throw new UnderflowException('heap is empty');
    }

    public function push(int $key): void
    {
        $this->keys[] = $key;
        $this->siftUp(count($this->keys) - 1);
    }

    public function pop(): int
    {
        $minimum = $this->top();
        $this->swapKeys(0, count($this->keys) - 1);
        array_pop($this->keys);
        $this->siftDown(0);
        return $minimum;
    }

    private function isLess(int $i, int $j): bool
    {
        return $this->keys[$i] < $this->keys[$j];
    }

    private function swapKeys(int $i, int $j): void
    {
        [$this->keys[$i], $this->keys[$j]] = [$this->keys[$j], $this->keys[$i]];
    }

    private function siftUp(int $i): void
    {
        while ($i > 0) {
            $parent = intdiv($i - 1, 2);
            if (!$this->isLess($i, $parent)) {
                break;
            }
            $this->swapKeys($i, $parent);
            $i = $parent;
        }
    }

    private function siftDown(int $i): void
    {
        $n = count($this->keys);
        while (2 * $i + 1 < $n) {
            // Tylko mniejsze dziecko może stanąć nad swoim rodzeństwem.
            $child = 2 * $i + 1;
            if ($child + 1 < $n && $this->isLess($child + 1, $child)) {
                $child++;
            }
            if (!$this->isLess($child, $i)) {
                break;
            }
            $this->swapKeys($i, $child);
            $i = $child;
        }
    }
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $n = (int) current($tokens);
    $keys = [];
    for ($i = 0; $i < $n; $i++) {
        $keys[] = (int) next($tokens);
    }
    $heap = new BinaryHeap($keys);

    $q = (int) next($tokens);
    for ($i = 0; $i < $q; $i++) {
        $command = next($tokens);
        if ($command === 'push') {
            $heap->push((int) next($tokens));
        } elseif ($heap->isEmpty()) {
            echo 'BRAK', PHP_EOL;
        } else {
            echo $command === 'pop' ? $heap->pop() : $heap->top(), PHP_EOL;
        }
    }
    echo implode(' ', $heap->getKeys()), PHP_EOL;
}

main();

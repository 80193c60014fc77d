<?php
// Kopiec binarny: kolejka priorytetowa wydająca najmniejszy klucz.
// Wejście: n, n kluczy, q, a potem q poleceń: push, pop, top, remove, change.
// Wyjście: minima dla pop i top, BRAK przy braku klucza, na końcu tablica.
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

    /** Szuka klucza w czasie O(n); gdy go nie ma, zwraca false. */
    public function findIndex(int $key): int|false
    {
        return array_search($key, $this->keys, strict: true);
    }

    // Zmiana i usunięcie wymagają indeksu istniejącego elementu.
    public function changeKey(int $i, int $key): void
    {
        $this->keys[$i] = $key;
        // Najwyżej jedno z dwóch przesiewań coś przestawi.
        $this->siftUp($i);
        $this->siftDown($i);
    }

    public function removeAt(int $i): void
    {
        $lastKey = array_pop($this->keys);
        if ($i < count($this->keys)) {
            $this->changeKey($i, $lastKey);
        }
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
        } elseif ($command === 'remove') {
            $index = $heap->findIndex((int) next($tokens));
            if ($index === false) {
                echo 'BRAK', PHP_EOL;
            } else {
                $heap->removeAt($index);
            }
        } elseif ($command === 'change') {
            $index = $heap->findIndex((int) next($tokens));
            $newKey = (int) next($tokens);
            if ($index === false) {
                echo 'BRAK', PHP_EOL;
            } else {
                $heap->changeKey($index, $newKey);
            }
        } elseif ($heap->isEmpty()) {
            echo 'BRAK', PHP_EOL;
        } else {
            echo $command === 'pop' ? $heap->pop() : $heap->top(), PHP_EOL;
        }
    }
    echo implode(' ', $heap->getKeys()), PHP_EOL;
}

main();

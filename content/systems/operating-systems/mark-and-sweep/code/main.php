<?php
// Sterta z odśmiecaniem metodą „oznacz i zamieć”.
// Wejście: c, r, q, a potem q poleceń: new, root i b, field a i b lub gc.
// Wyjście: dla new adres obiektu albo -1, dla gc liczba zwolnionych obiektów.
declare(strict_types=1);

const NULL_ADDRESS = -1;

final class Cell
{
    public array $fields = [NULL_ADDRESS, NULL_ADDRESS];
    public bool $marked = false;
}

final class MarkSweepHeap
{
    private array $cells = [];
    private array $roots;
    private array $freeList;

    public function __construct(int $capacity, int $rootCount)
    {
        for ($address = 0; $address < $capacity; $address++) {
            $this->cells[] = new Cell();
        }
        $this->roots = array_fill(0, $rootCount, NULL_ADDRESS);
        $this->sweepCells();
    }

    public function setRoot(int $index, int $target): void
    {
        $this->roots[$index] = $target;
    }

    public function setField(int $address, int $index, int $target): void
    {
        $this->cells[$address]->fields[$index] = $target;
    }

    /** Zwraca NULL_ADDRESS, gdy całą stertę zajmują żywe obiekty. */
    public function allocateObject(): int
    {
        if ($this->freeList === [] && $this->collectGarbage() === 0) {
            return NULL_ADDRESS;
        }
        $address = array_pop($this->freeList);
        $this->cells[$address] = new Cell();
        return $address;
    }

    /** Zwraca liczbę zwolnionych obiektów. */
    public function collectGarbage(): int
    {
        $freeBefore = count($this->freeList);
        $this->markReachable();
        $this->sweepCells();
        return count($this->freeList) - $freeBefore;
    }

    private function markReachable(): void
    {
        $stack = new SplStack();
        $this->markTargets($this->roots, $stack);
        while (!$stack->isEmpty()) {
            $this->markTargets($stack->pop()->fields, $stack);
        }
    }

    private function markTargets(array $targets, SplStack $stack): void
    {
        foreach ($targets as $address) {
            // Bit sprawia, że nawet obiekt z cyklu trafia na stos tylko raz.
            if ($address !== NULL_ADDRESS && !$this->cells[$address]->marked) {
                $this->cells[$address]->marked = true;
                $stack->push($this->cells[$address]);
            }
        }
    }

    private function sweepCells(): void
    {
        // Przydzielamy z końca listy, więc tam ma leżeć najmniejszy adres.
        $this->freeList = [];
        for ($address = count($this->cells) - 1; $address >= 0; $address--) {
            if (!$this->cells[$address]->marked) {
                $this->freeList[] = $address;
            }
            $this->cells[$address]->marked = false;
        }
    }
}

function main(): void
{
    [$capacity, $rootCount, $commandCount] = fscanf(STDIN, '%d %d %d');
    $heap = new MarkSweepHeap($capacity, $rootCount);
    for ($i = 0; $i < $commandCount; $i++) {
        [$command, $first, $second, $third] = fscanf(STDIN, '%s %d %d %d');
        if ($command === 'new') {
            echo $heap->allocateObject(), PHP_EOL;
        } elseif ($command === 'root') {
            $heap->setRoot($first, $second);
        } elseif ($command === 'field') {
            $heap->setField($first, $second, $third);
        } else {
            echo $heap->collectGarbage(), PHP_EOL;
        }
    }
}

main();

<?php
// Lista dwukierunkowa, cykliczna, z wartownikiem.
// Wejście: n i q, a potem q poleceń wstawiania i usuwania numerów od 1 do n.
// Wyjście: usunięte numery (lub BRAK), potem lista od przodu i od tyłu.
declare(strict_types=1);

final class Node
{
    public Node $previous;
    public Node $next;

    public function __construct(public readonly mixed $value)
    {
        // Samotny węzeł, taki jak wartownik pustej listy, wskazuje na siebie.
        $this->previous = $this;
        $this->next = $this;
    }
}

final class DoublyLinkedList
{
    private Node $sentinel;

    public function __construct()
    {
        $this->sentinel = new Node(null);
    }

    public function isEmpty(): bool
    {
        return $this->sentinel->next === $this->sentinel;
    }

    public function getFirst(): ?Node
    {
        return $this->isEmpty() ? null : $this->sentinel->next;
    }

    public function getLast(): ?Node
    {
        return $this->isEmpty() ? null : $this->sentinel->previous;
    }

    public function insertAfter(Node $previous, mixed $value): Node
    {
        $node = new Node($value);
        $node->previous = $previous;
        $node->next = $previous->next;
        $node->previous->next = $node;
        $node->next->previous = $node;
        return $node;
    }

    public function insertBefore(Node $next, mixed $value): Node
    {
        return $this->insertAfter($next->previous, $value);
    }

    public function pushFront(mixed $value): Node
    {
        return $this->insertAfter($this->sentinel, $value);
    }

    public function pushBack(mixed $value): Node
    {
        return $this->insertBefore($this->sentinel, $value);
    }

    /** Węzeł musi należeć do listy. */
    public function remove(Node $node): mixed
    {
        $node->previous->next = $node->next;
        $node->next->previous = $node->previous;
        return $node->value;
    }

    /** Zwraca pierwszy węzeł o podanej wartości. */
    public function find(mixed $value): ?Node
    {
        $end = $this->sentinel;
        for ($node = $end->next; $node !== $end; $node = $node->next) {
            if ($node->value === $value) {
                return $node;
            }
        }
        return null;
    }

    public function getValues(): Generator
    {
        $end = $this->sentinel;
        for ($node = $end->next; $node !== $end; $node = $node->next) {
            yield $node->value;
        }
    }

    public function getReversedValues(): Generator
    {
        $end = $this->sentinel;
        for ($node = $end->previous; $node !== $end; $node = $node->previous) {
            yield $node->value;
        }
    }
}

/** @param list<?Node> $nodes */
function runRemoval(DoublyLinkedList $list, array &$nodes, ?Node $node): void
{
    if ($node === null) {
        echo 'BRAK', PHP_EOL;
        return;
    }
    $nodes[$node->value] = null;
    echo $list->remove($node), PHP_EOL;
}

function main(): void
{
    [$n, $commandCount] = fscanf(STDIN, '%d %d');
    $list = new DoublyLinkedList();
    // $nodes[$x] to węzeł z numerem $x, więc nie trzeba go szukać.
    $nodes = array_fill(0, $n + 1, null);
    for ($i = 0; $i < $commandCount; $i++) {
        $tokens = explode(' ', trim(fgets(STDIN)));
        $x = (int) end($tokens);
        switch ($tokens[0]) {
            case 'push_front':
                $nodes[$x] = $list->pushFront($x);
                break;
            case 'push_back':
                $nodes[$x] = $list->pushBack($x);
                break;
            case 'insert_after':
                $nodes[$x] = $list->insertAfter($nodes[(int) $tokens[1]], $x);
                break;
            case 'insert_before':
                $nodes[$x] = $list->insertBefore($nodes[(int) $tokens[1]], $x);
                break;
            case 'find':
                echo $list->find($x) ? 'TAK' : 'NIE', PHP_EOL;
                break;
            case 'remove':
                runRemoval($list, $nodes, $nodes[$x]);
                break;
            case 'pop_front':
                runRemoval($list, $nodes, $list->getFirst());
                break;
            case 'pop_back':
                runRemoval($list, $nodes, $list->getLast());
                break;
        }
    }
    echo implode(' ', [...$list->getValues()]), PHP_EOL;
    echo implode(' ', [...$list->getReversedValues()]), PHP_EOL;
}

main();

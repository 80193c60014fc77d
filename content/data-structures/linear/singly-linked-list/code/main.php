<?php
// Lista jednokierunkowa ze wskaźnikami na głowę i ogon.
// Wejście: q, a potem q poleceń, każde w osobnym wierszu.
// Wyjście: odpowiedzi na polecenia, a na końcu lista od głowy do ogona.
declare(strict_types=1);

final class Node
{
    public function __construct(public mixed $value, public ?Node $next) {}
}

final class SinglyLinkedList implements IteratorAggregate
{
    private ?Node $head = null;
    private ?Node $tail = null;

    // PHP zwalniałby węzły rekurencyjnie, co grozi przepełnieniem stosu.
    public function __destruct()
    {
        while (!$this->isEmpty()) {
            $this->popFront();
        }
    }

    public function isEmpty(): bool
    {
        return $this->head === null;
    }

    public function pushFront(mixed $value): void
    {
        $this->head = new Node($value, $this->head);
        $this->tail ??= $this->head;
    }

    public function pushBack(mixed $value): void
    {
        if ($this->tail === null) {
            $this->pushFront($value);
        } else {
            $this->insertAfter($this->tail, $value);
        }
    }

    public function insertAfter(Node $previous, mixed $value): void
    {
        $previous->next = new Node($value, $previous->next);
        if ($this->tail === $previous) {
            $this->tail = $previous->next;
        }
    }

    /** Zwraca pierwszy węzeł o podanej wartości. */
    public function find(mixed $value): ?Node
    {
        $node = $this->head;
        while ($node !== null && $node->value !== $value) {
            $node = $node->next;
        }
        return $node;
    }

    public function popFront(): mixed
    {
        $node = $this->head ?? throw new UnderflowException('list is empty');
        $this->unlinkNode(null, $node);
        return $node->value;
    }

    public function remove(mixed $value): bool
    {
        $previous = null;
        for ($node = $this->head; $node !== null; $node = $node->next) {
            if ($node->value === $value) {
                $this->unlinkNode($previous, $node);
                return true;
            }
            $previous = $node;
        }
        return false;
    }

    public function reverse(): void
    {
        // Od $previous zaczyna się część odwrócona, a od $node nietknięta.
        $previous = null;
        $node = $this->head;
        while ($node !== null) {
            $next = $node->next;
            $node->next = $previous;
            $previous = $node;
            $node = $next;
        }
        [$this->head, $this->tail] = [$this->tail, $this->head];
    }

    public function getIterator(): Generator
    {
        for ($node = $this->head; $node !== null; $node = $node->next) {
            yield $node->value;
        }
    }

    private function unlinkNode(?Node $previous, Node $node): void
    {
        // Tylko głowa nie ma poprzednika.
        if ($previous === null) {
            $this->head = $node->next;
        } else {
            $previous->next = $node->next;
        }
        if ($this->tail === $node) {
            $this->tail = $previous;
        }
    }
}

function runCommand(SinglyLinkedList $list, string $line): void
{
    [$command, $value, $insertedValue] = sscanf($line, '%s %d %d');
    switch ($command) {
        case 'push_front':
            $list->pushFront($value);
            break;
        case 'push_back':
            $list->pushBack($value);
            break;
        case 'insert_after':
            $previous = $list->find($value);
            if ($previous === null) {
                echo 'BRAK', PHP_EOL;
            } else {
                $list->insertAfter($previous, $insertedValue);
            }
            break;
        case 'pop_front':
            echo $list->isEmpty() ? 'BRAK' : $list->popFront(), PHP_EOL;
            break;
        case 'remove':
            if (!$list->remove($value)) {
                echo 'BRAK', PHP_EOL;
            }
            break;
        case 'find':
            echo $list->find($value) ? 'TAK' : 'NIE', PHP_EOL;
            break;
        case 'reverse':
            $list->reverse();
            break;
    }
}

function main(): void
{
    $list = new SinglyLinkedList();
    $commandCount = (int) fgets(STDIN);
    for ($i = 0; $i < $commandCount; $i++) {
        runCommand($list, fgets(STDIN));
    }
    echo implode(' ', [...$list]), PHP_EOL;
}

main();

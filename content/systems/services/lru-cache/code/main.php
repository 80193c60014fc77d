<?php
// Pamięć podręczna LRU: przechowuje c ostatnio używanych kluczy.
// Wejście: c i q, a potem q poleceń: put k x (zapisz) lub get k (odczytaj).
// Wyjście: dla każdego odczytu wartość albo BRAK.
declare(strict_types=1);

final class Node
{
    public Node $previous;
    public Node $next;

    public function __construct(public readonly int $key, public mixed $value)
    {
        $this->previous = $this;
        $this->next = $this;
    }
}

final class LruCache
{
    /** @var array<int, Node> */
    private array $nodes = [];
    // Za wartownikiem stoi najnowszy wpis, a przed nim najstarszy.
    private Node $sentinel;

    public function __construct(private readonly int $capacity)
    {
        $this->sentinel = new Node(0, null);
    }

    public function get(int $key): mixed
    {
        if (!isset($this->nodes[$key])) {
            return null;
        }
        $node = $this->nodes[$key];
        self::unlinkNode($node);
        $this->pushFront($node);
        return $node->value;
    }

    public function put(int $key, mixed $value): void
    {
        if (isset($this->nodes[$key])) {
            $this->nodes[$key]->value = $value;
            self::unlinkNode($this->nodes[$key]);
        } else {
            if (count($this->nodes) === $this->capacity) {
                $this->evictOldest();
            }
            $this->nodes[$key] = new Node($key, $value);
        }
        $this->pushFront($this->nodes[$key]);
    }

    private function evictOldest(): void
    {
        $oldest = $this->sentinel->previous;
        self::unlinkNode($oldest);
        // Tylko do tego węzeł potrzebuje własnego klucza.
        unset($this->nodes[$oldest->key]);
    }

    private function pushFront(Node $node): void
    {
        $node->previous = $this->sentinel;
        $node->next = $this->sentinel->next;
        $node->next->previous = $node;
        $this->sentinel->next = $node;
    }

    private static function unlinkNode(Node $node): void
    {
        $node->previous->next = $node->next;
        $node->next->previous = $node->previous;
    }
}

function main(): void
{
    [$capacity, $commandCount] = fscanf(STDIN, '%d %d');
    $cache = new LruCache($capacity);
    for ($i = 0; $i < $commandCount; $i++) {
        [$command, $key, $value] = fscanf(STDIN, '%s %d %d');
        if ($command === 'put') {
            $cache->put($key, $value);
        } else {
            echo $cache->get($key) ?? 'BRAK', PHP_EOL;
        }
    }
}

main();

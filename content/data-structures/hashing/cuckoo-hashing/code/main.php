<?php
// Haszowanie kukułcze: każdy klucz leży w jednej z dwóch komórek.
// Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
// Wyjście: TAK lub NIE dla każdego wyszukiwania.
declare(strict_types=1);

final class CuckooHashSet
{
    private const INITIAL_TABLE_LENGTH = 8;
    private const MAX_LOAD_FACTOR = 0.4;
    private const MAX_EVICTIONS = 100;
    private const KEY_BYTES = 8;

    // Pierwsze m komórek to tablica 0, następne m to tablica 1.
    private array $cells;
    private int $m;
    private int $size = 0;
    // Każda z dwóch funkcji ma osobną tabelę dla każdego bajtu klucza.
    private array $byteHashes = [];
    private int $randomState;

    /** Ziarno jest liczbą od 1 do 2^31 - 2. */
    public function __construct(int $seed)
    {
        $this->randomState = $seed;
        $this->resetTables(self::INITIAL_TABLE_LENGTH);
    }

    public function contains(int $key): bool
    {
        return $this->findIndex($key) !== null;
    }

    public function insert(int $key): void
    {
        if ($this->contains($key)) {
            return;
        }
        $this->size++;
        if ($this->size > self::MAX_LOAD_FACTOR * count($this->cells)) {
            $this->rehashKeys(2 * $this->m, $key);
            return;
        }
        $evicted = $this->placeKey($key);
        if ($evicted !== null) {
            $this->rehashKeys($this->m, $evicted);
        }
    }

    public function remove(int $key): void
    {
        $index = $this->findIndex($key);
        if ($index !== null) {
            $this->cells[$index] = null;
            $this->size--;
        }
    }

    private function generateRandom(): int
    {
        $this->randomState = ($this->randomState * 48271) % (2 ** 31 - 1);
        return $this->randomState;
    }

    private function resetTables(int $m): void
    {
        $this->m = $m;
        $this->cells = array_fill(0, 2 * $m, null);
        for ($row = 0; $row < 2 * self::KEY_BYTES; $row++) {
            for ($byte = 0; $byte < 256; $byte++) {
                $this->byteHashes[$row][$byte] = $this->generateRandom();
            }
        }
    }

    private function getIndex(int $side, int $key): int
    {
        $hash = 0;
        $firstRow = $side * self::KEY_BYTES;
        for ($i = 0; $i < self::KEY_BYTES; $i++) {
            $hash ^= $this->byteHashes[$firstRow + $i][$key & 0xff];
            $key >>= 8;
        }
        return $side * $this->m + ($hash % $this->m);
    }

    private function findIndex(int $key): ?int
    {
        foreach ([0, 1] as $side) {
            $index = $this->getIndex($side, $key);
            if ($this->cells[$index] === $key) {
                return $index;
            }
        }
        return null;
    }

    /** Zwraca klucz, który został bez miejsca, albo null. */
    private function placeKey(int $key): ?int
    {
        for ($turn = 0; $key !== null && $turn < self::MAX_EVICTIONS; $turn++) {
            $index = $this->getIndex($turn % 2, $key);
            [$key, $this->cells[$index]] = [$this->cells[$index], $key];
        }
        return $key;
    }

    private function placeKeys(array $keys): bool
    {
        foreach ($keys as $key) {
            if ($this->placeKey($key) !== null) {
                return false;
            }
        }
        return true;
    }

    private function rehashKeys(int $m, int $extraKey): void
    {
        $keys = [...array_filter($this->cells, is_int(...)), $extraKey];
        do {
            $this->resetTables($m);
        } while (!$this->placeKeys($keys));
    }
}

function main(): void
{
    $separators = " \t\r\n";
    $q = (int) strtok(stream_get_contents(STDIN), $separators);
    $keys = new CuckooHashSet(seed: 123456789);
    for ($i = 0; $i < $q; $i++) {
        $command = strtok($separators);
        $key = (int) strtok($separators);
        if ($command === '+') {
            $keys->insert($key);
        } elseif ($command === '-') {
            $keys->remove($key);
        } else {
            echo $keys->contains($key) ? 'TAK' : 'NIE', PHP_EOL;
        }
    }
}

main();

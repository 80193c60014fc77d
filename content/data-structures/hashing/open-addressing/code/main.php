<?php
// Adresowanie otwarte z haszowaniem podwójnym: zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
// Wyjście: TAK lub NIE dla każdego wyszukiwania.
declare(strict_types=1);

// Komórka zawiera klucz albo jeden z tych znaczników.
enum Marker
{
    case Empty;
    case Tombstone;
}

final class OpenAddressingSet
{
    private const MIN_CAPACITY = 11;

    private array $cells;
    private int $usedCount = 0; // klucze razem z nagrobkami

    public function __construct()
    {
        $this->cells = array_fill(0, self::MIN_CAPACITY, Marker::Empty);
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
        $this->placeKey($key);
        if (2 * $this->usedCount > count($this->cells)) {
            $this->rebuildTable();
        }
    }

    public function remove(int $key): void
    {
        $index = $this->findIndex($key);
        if ($index !== null) {
            $this->cells[$index] = Marker::Tombstone;
        }
    }

    private function getNextIndex(int $index, int $key): int
    {
        // Rozmiar jest liczbą pierwszą, więc każdy krok obchodzi całą tablicę.
        $step = 1 + getRemainder($key, count($this->cells) - 1);
        return ($index + $step) % count($this->cells);
    }

    private function findIndex(int $key): ?int
    {
        // Pętla się skończy, bo ponad połowa komórek jest pusta.
        $index = getRemainder($key, count($this->cells));
        while ($this->cells[$index] !== Marker::Empty) {
            if ($this->cells[$index] === $key) {
                return $index;
            }
            $index = $this->getNextIndex($index, $key);
        }
        return null;
    }

    private function placeKey(int $key): void
    {
        $index = getRemainder($key, count($this->cells));
        while (is_int($this->cells[$index])) {
            $index = $this->getNextIndex($index, $key);
        }
        if ($this->cells[$index] === Marker::Empty) {
            $this->usedCount++;
        }
        $this->cells[$index] = $key;
    }

    private function rebuildTable(): void
    {
        $keys = array_filter($this->cells, is_int(...));
        $capacity = max(self::MIN_CAPACITY, 4 * count($keys));
        while (!isPrime($capacity)) {
            $capacity++;
        }
        $this->cells = array_fill(0, $capacity, Marker::Empty);
        $this->usedCount = 0;
        foreach ($keys as $key) {
            $this->placeKey($key);
        }
    }
}

/** Wynik jest nieujemny także dla ujemnego klucza. */
function getRemainder(int $key, int $modulus): int
{
    return (($key % $modulus) + $modulus) % $modulus;
}

function isPrime(int $number): bool
{
    for ($divisor = 2; $divisor * $divisor <= $number; $divisor++) {
        if ($number % $divisor === 0) {
            return false;
        }
    }
    return $number >= 2;
}

function main(): void
{
    $separators = " \t\r\n";
    $q = (int) strtok(stream_get_contents(STDIN), $separators);
    $keys = new OpenAddressingSet();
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

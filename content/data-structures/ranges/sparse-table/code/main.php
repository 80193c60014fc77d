<?php
// Tablica rzadka: minimum przedziału niezmiennej tablicy w czasie stałym.
// Wejście: n i q, potem n liczb oraz q par l r, w których l < r.
// Wyjście: dla każdej pary minimum przedziału [l, r).
declare(strict_types=1);

final class SparseTable
{
    /**
     * Poziom k zawiera minima odcinków długości 2^k, spakowane w napis po
     * 4 bajty. W tablicy liczba zajmuje 16 bajtów, więc dla 500 000 elementów
     * poziomy nie zmieściłyby się w domyślnym limicie 128 MB.
     *
     * @var list<string>
     */
    private array $levels;
    /** @var list<int> logarytmy dwójkowe długości, zaokrąglone w dół */
    private array $logarithms = [0, 0];

    /** @param list<int> $values liczby 32-bitowe ze znakiem */
    public function __construct(array $values)
    {
        $n = count($values);
        for ($length = 2; $length <= $n; $length++) {
            $this->logarithms[] = $this->logarithms[intdiv($length, 2)] + 1;
        }
        $level = $values;
        $this->levels = [pack('l*', ...$level)];
        for ($half = 1; 2 * $half <= $n; $half *= 2) {
            $previous = $level;
            $level = [];
            for ($i = 0; $i + 2 * $half <= $n; $i++) {
                $level[] = min($previous[$i], $previous[$i + $half]);
            }
            $this->levels[] = pack('l*', ...$level);
        }
    }

    /** Przedział [$start, $stop) nie może być pusty. */
    public function getMinimum(int $start, int $stop): int
    {
        $k = $this->logarithms[$stop - $start];
        // Odcinki mogą na siebie zachodzić: to nie zmienia minimum.
        return min(
            $this->getCell($k, $start),
            $this->getCell($k, $stop - (1 << $k)),
        );
    }

    private function getCell(int $k, int $index): int
    {
        return unpack('l', $this->levels[$k], 4 * $index)[1];
    }
}

function main(): void
{
    // Funkcja strtok wydaje liczby po jednej, bez tablicy wszystkich napisów.
    $separators = " \t\r\n";
    $n = (int) strtok(stream_get_contents(STDIN), $separators);
    $q = (int) strtok($separators);
    $values = [];
    for ($i = 0; $i < $n; $i++) {
        $values[] = (int) strtok($separators);
    }

    $table = new SparseTable($values);
    for ($i = 0; $i < $q; $i++) {
        $start = (int) strtok($separators);
        $stop = (int) strtok($separators);
        echo $table->getMinimum($start, $stop) . PHP_EOL;
    }
}

main();

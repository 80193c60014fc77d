<?php
// Kodowanie arytmetyczne: zapisuje tekst jako jeden ułamek dwójkowy.
// Wejście: wiersz znaków ASCII.
// Wyjście: bity ułamka, a pod nimi odczytany z nich tekst.
declare(strict_types=1);

const ALPHABET_SIZE = 256;
const PRECISION = 32;
const FULL = 1 << PRECISION;
const HALF = FULL >> 1;
const QUARTER = FULL >> 2;

/** Przedział [low, high), w którym FULL oznacza jedynkę. */
final class Interval
{
    public int $low = 0;
    public int $high = FULL;

    /** @param list<int> $starts */
    public function narrowToSymbol(int $symbol, array $starts): void
    {
        $n = $starts[ALPHABET_SIZE];
        $width = $this->high - $this->low;
        $this->high = $this->low + intdiv($width * $starts[$symbol + 1], $n);
        $this->low += intdiv($width * $starts[$symbol], $n);
    }

    /** Skaluje przedział, jeśli można, i zwraca użyte przesunięcie. */
    public function doubleWidth(): ?int
    {
        foreach ([0, HALF, QUARTER] as $offset) {
            if ($offset <= $this->low && $this->high <= $offset + HALF) {
                $this->low = 2 * ($this->low - $offset);
                $this->high = 2 * ($this->high - $offset);
                return $offset;
            }
        }
        return null;
    }
}

/** @return list<int> pole x podaje, ile znaków tekstu ma kod mniejszy niż x */
function buildModel(string $text): array
{
    $starts = [0];
    foreach (count_chars($text) as $symbol => $count) {
        $starts[] = $starts[$symbol] + $count;
    }
    return $starts;
}

/** @param list<int> $starts */
function encodeArithmetic(string $text, array $starts): string
{
    $interval = new Interval();
    $bits = '';
    $pendingCount = 0;
    for ($i = 0; $i < strlen($text); $i++) {
        $interval->narrowToSymbol(ord($text[$i]), $starts);
        while (($offset = $interval->doubleWidth()) !== null) {
            if ($offset === QUARTER) {
                $pendingCount++;
            } else {
                $bits .= $offset === 0 ? '0' : '1';
                $bits .= str_repeat($offset === 0 ? '1' : '0', $pendingCount);
                $pendingCount = 0;
            }
        }
    }
    // Przedział zawiera teraz HALF, czyli jedynkę i same zera.
    return $bits . '1';
}

/** @param list<int> $starts */
function decodeArithmetic(string $bits, array $starts): string
{
    $n = $starts[ALPHABET_SIZE];
    $interval = new Interval();
    // Za ostatnim bitem ułamka czytamy zera.
    $value = bindec(str_pad(substr($bits, 0, PRECISION), PRECISION, '0'));
    $position = PRECISION;
    $text = '';
    for ($i = 0; $i < $n; $i++) {
        $width = $interval->high - $interval->low;
        // Największa suma liczników, której granica nie przekracza $value.
        $rank = intdiv(($value - $interval->low + 1) * $n - 1, $width);
        $symbol = 0;
        while ($starts[$symbol + 1] <= $rank) {
            $symbol++;
        }
        $text .= chr($symbol);
        $interval->narrowToSymbol($symbol, $starts);
        while (($offset = $interval->doubleWidth()) !== null) {
            $value = 2 * ($value - $offset) + (int) ($bits[$position++] ?? 0);
        }
    }
    return $text;
}

function main(): void
{
    $text = rtrim((string) fgets(STDIN), "\r\n");
    $starts = buildModel($text);
    $bits = encodeArithmetic($text, $starts);
    echo $bits, PHP_EOL, decodeArithmetic($bits, $starts), PHP_EOL;
}

main();

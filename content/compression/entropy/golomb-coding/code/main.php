<?php
// Kod Golomba: iloraz z dzielenia przez m unarnie, a reszta dwójkowo.
// Wejście: n i m, a potem n nieujemnych liczb całkowitych.
// Wyjście: bity, a pod nimi odczytane z nich liczby.
declare(strict_types=1);

/** Gdy m jest potęgą dwójki, jest to kod Rice'a. */
final class GolombCode
{
    private readonly int $k;
    private readonly int $threshold;

    public function __construct(private readonly int $m)
    {
        $this->k = strlen(decbin($m)) - 1;
        // Reszty poniżej progu zajmują k bitów, a pozostałe k + 1.
        $this->threshold = 2 ** ($this->k + 1) - $m;
    }

    /** @param list<int> $values */
    public function encodeValues(array $values): string
    {
        $bits = '';
        foreach ($values as $value) {
            $bits .= str_repeat('1', intdiv($value, $this->m)) . '0';
            $remainder = $value % $this->m;
            $width = $this->k;
            if ($remainder >= $this->threshold) {
                $remainder += $this->threshold;
                $width++;
            }
            $bits .= formatBits($remainder, $width);
        }
        return $bits;
    }

    /** @return list<int> */
    public function decodeBits(string $bits): array
    {
        $values = [];
        $position = 0;
        while ($position < strlen($bits)) {
            $quotient = strspn($bits, '1', $position);
            $position += $quotient + 1;
            $remainder = bindec(substr($bits, $position, $this->k));
            $position += $this->k;
            if ($remainder >= $this->threshold) {
                $lastBit = (int) $bits[$position++];
                $remainder = 2 * $remainder + $lastBit - $this->threshold;
            }
            $values[] = $quotient * $this->m + $remainder;
        }
        return $values;
    }
}

function formatBits(int $value, int $width): string
{
    return $width > 0 ? sprintf('%0*b', $width, $value) : '';
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map(intval(...), $tokens);
    $code = new GolombCode(m: $numbers[1]);
    $bits = $code->encodeValues(array_slice($numbers, 2));
    echo $bits, PHP_EOL, implode(' ', $code->decodeBits($bits)), PHP_EOL;
}

main();

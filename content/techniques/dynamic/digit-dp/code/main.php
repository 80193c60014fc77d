<?php
// Programowanie dynamiczne po cyfrach: liczby od a do b o sumie cyfr s.
// Wejście: q, a potem q zapytań a b s k, w których 0 <= a <= b < 10^18.
// Wyjście: ile jest takich liczb i która stoi na miejscu k (lub BRAK).
declare(strict_types=1);

final class DigitSumTable
{
    private const MAX_DIGITS = 18;
    private const MAX_SUM = 9 * self::MAX_DIGITS;

    /** @var list<list<int>> */
    private array $counts = [[1]];

    public function __construct()
    {
        for ($length = 1; $length <= self::MAX_DIGITS; $length++) {
            $row = array_fill(0, self::MAX_SUM + 1, 0);
            for ($sum = 0; $sum <= self::MAX_SUM; $sum++) {
                for ($digit = 0; $digit <= 9; $digit++) {
                    $row[$sum] += $this->getCount($length - 1, $sum - $digit);
                }
            }
            $this->counts[] = $row;
        }
    }

    public function countBelow(int $limit, int $sum): int
    {
        $digits = array_map('intval', str_split((string) $limit));
        $count = 0;
        foreach ($digits as $i => $limitDigit) {
            $length = count($digits) - 1 - $i;
            // Po cyfrze mniejszej niż w granicy dalsze mogą być dowolne.
            for ($digit = 0; $digit < $limitDigit; $digit++) {
                $count += $this->getCount($length, $sum - $digit);
            }
            $sum -= $limitDigit;
        }
        return $count;
    }

    /** Liczba o numerze $rank, liczonym od zera, musi istnieć. */
    public function findByRank(int $rank, int $sum): int
    {
        $number = 0;
        for ($length = self::MAX_DIGITS - 1; $length >= 0; $length--) {
            // Pomijamy całe bloki liczb mniejszych od szukanej.
            $digit = 0;
            while ($rank >= $this->getCount($length, $sum - $digit)) {
                $rank -= $this->getCount($length, $sum - $digit);
                $digit++;
            }
            $number = 10 * $number + $digit;
            $sum -= $digit;
        }
        return $number;
    }

    /** Zwraca liczbę ciągów cyfr o danej długości i sumie. */
    private function getCount(int $length, int $sum): int
    {
        return $this->counts[$length][$sum] ?? 0;
    }
}

function main(): void
{
    $table = new DigitSumTable();
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $queryCount = (int) $tokens[0];
    $numbers = array_map('intval', array_slice($tokens, 1, 4 * $queryCount));
    foreach (array_chunk($numbers, 4) as [$a, $b, $s, $k]) {
        $skipped = $table->countBelow($a, $s);
        $count = $table->countBelow($b + 1, $s) - $skipped;
        $rank = $skipped + $k - 1;
        $answer = $k <= $count ? $table->findByRank($rank, $s) : 'BRAK';
        echo "$count $answer", PHP_EOL;
    }
}

main();

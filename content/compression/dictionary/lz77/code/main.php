<?php
// Algorytm LZ77: kompresja z oknem przesuwnym i dekompresja.
// Wejście: rozmiar okna i limit długości dopasowania, niżej tekst (ASCII).
// Wyjście: trójki (odległość,długość,znak), a pod nimi zdekodowany tekst.
declare(strict_types=1);

final class Token
{
    public function __construct(
        public readonly int $distance,
        public readonly int $length,
        public readonly string $symbol,
    ) {}

    public function __toString(): string
    {
        return "({$this->distance},{$this->length},{$this->symbol})";
    }
}

/** Źródło może zachodzić na kodowany fragment. */
function measureMatch(string $text, int $source, int $target, int $limit): int
{
    for ($length = 0; $length < $limit; $length++) {
        if ($text[$source + $length] !== $text[$target + $length]) {
            return $length;
        }
    }
    return $limit;
}

/** @return list<Token> */
function encodeLz77(string $text, int $windowSize, int $maxLength): array
{
    $tokens = [];
    $i = 0;
    while ($i < strlen($text)) {
        // Ostatni znak tekstu zostawiamy na zamknięcie trójki.
        $limit = min($maxLength, strlen($text) - 1 - $i);
        $best = new Token(0, 0, $text[$i]);
        for ($distance = 1; $distance <= min($windowSize, $i); $distance++) {
            $length = measureMatch($text, $i - $distance, $i, $limit);
            if ($length > $best->length) {
                $best = new Token($distance, $length, $text[$i + $length]);
            }
        }
        $tokens[] = $best;
        $i += $best->length + 1;
    }
    return $tokens;
}

/** @param list<Token> $tokens */
function decodeLz77(array $tokens): string
{
    $text = '';
    foreach ($tokens as $token) {
        // Po jednym znaku, bo kopia może czytać to, co sama dopisała.
        for ($j = 0; $j < $token->length; $j++) {
            $text .= $text[-$token->distance];
        }
        $text .= $token->symbol;
    }
    return $text;
}

function main(): void
{
    [$windowSize, $maxLength] = fscanf(STDIN, '%d %d');
    $text = rtrim((string) fgets(STDIN), "\r\n");
    $tokens = encodeLz77($text, $windowSize, $maxLength);
    echo implode(' ', $tokens), PHP_EOL;
    echo decodeLz77($tokens), PHP_EOL;
}

main();

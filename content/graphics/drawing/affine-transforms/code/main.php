<?php
// Przekształcenia afiniczne: składa je w jedną macierz i przelicza punkty.
// Wejście: k i n, k przekształceń (T e f, S a d, H b, R stopnie), n par x y.
// Wyjście: dwa górne wiersze macierzy, a potem przekształcone punkty.
declare(strict_types=1);

const IDENTITY = [[1, 0, 0], [0, 1, 0], [0, 0, 1]];

function createTranslation(float $dx, float $dy): array
{
    return [[1, 0, $dx], [0, 1, $dy], [0, 0, 1]];
}

function createScaling(float $scaleX, float $scaleY): array
{
    return [[$scaleX, 0, 0], [0, $scaleY, 0], [0, 0, 1]];
}

function createShear(float $factor): array
{
    return [[1, $factor, 0], [0, 1, 0], [0, 0, 1]];
}

function createRotation(float $degrees): array
{
    $radians = deg2rad($degrees);
    $sine = sin($radians);
    $cosine = cos($radians);
    return [[$cosine, -$sine, 0], [$sine, $cosine, 0], [0, 0, 1]];
}

// Punkt jest kolumną, więc późniejszy ruch stoi w iloczynie po lewej stronie.
function composeTransforms(array $first, array $second): array
{
    $product = array_fill(0, 3, [0.0, 0.0, 0.0]);
    for ($i = 0; $i < 3; $i++) {
        for ($j = 0; $j < 3; $j++) {
            for ($k = 0; $k < 3; $k++) {
                $product[$i][$j] += $second[$i][$k] * $first[$k][$j];
            }
        }
    }
    return $product;
}

/** @return array{float, float} */
function transformPoint(array $matrix, float $x, float $y): array
{
    [[$a, $b, $e], [$c, $d, $f]] = $matrix;
    return [$a * $x + $b * $y + $e, $c * $x + $d * $y + $f];
}

function readNumber(SplQueue $tokens): float
{
    return (float) $tokens->dequeue();
}

function readTransform(SplQueue $tokens): array
{
    return match ($tokens->dequeue()) {
        'T' => createTranslation(readNumber($tokens), readNumber($tokens)),
        'S' => createScaling(readNumber($tokens), readNumber($tokens)),
        'H' => createShear(readNumber($tokens)),
        'R' => createRotation(readNumber($tokens)),
    };
}

function main(): void
{
    $tokens = new SplQueue();
    foreach (preg_split('/\s+/', trim(stream_get_contents(STDIN))) as $token) {
        $tokens->enqueue($token);
    }
    $transformCount = (int) $tokens->dequeue();
    $pointCount = (int) $tokens->dequeue();
    $matrix = IDENTITY;
    for ($i = 0; $i < $transformCount; $i++) {
        $matrix = composeTransforms($matrix, readTransform($tokens));
    }
    vprintf("%.4F %.4F %.4F\n", $matrix[0]);
    vprintf("%.4F %.4F %.4F\n", $matrix[1]);
    for ($i = 0; $i < $pointCount; $i++) {
        $x = readNumber($tokens);
        $y = readNumber($tokens);
        vprintf("%.4F %.4F\n", transformPoint($matrix, $x, $y));
    }
}

main();

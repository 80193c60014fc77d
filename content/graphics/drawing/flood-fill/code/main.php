<?php
// Wypełnianie obszaru: przemalowuje jednobarwny obszar wskazanego piksela.
// Wejście: szerokość i wysokość, wiersze obrazu, piksel x y, nowy kolor (znak).
// Wyjście: liczba zmienionych pikseli i obraz po wypełnieniu.
declare(strict_types=1);

const OFFSETS = [[0, -1], [1, 0], [0, 1], [-1, 0]];

/** @param list<string> $image */
function floodFill(
    array &$image,
    int $startX,
    int $startY,
    string $newColor,
): int {
    $oldColor = $image[$startY][$startX];
    // Bez zmiany koloru nie dałoby się rozpoznać odwiedzonych pikseli.
    if ($oldColor === $newColor) {
        return 0;
    }
    $width = strlen($image[0]);
    $height = count($image);
    $queue = new SplQueue();
    $image[$startY][$startX] = $newColor;
    $queue->enqueue([$startX, $startY]);
    $filledCount = 0;
    while (!$queue->isEmpty()) {
        [$pixelX, $pixelY] = $queue->dequeue();
        $filledCount++;
        foreach (OFFSETS as [$dx, $dy]) {
            $x = $pixelX + $dx;
            $y = $pixelY + $dy;
            $isInside = $x >= 0 && $x < $width && $y >= 0 && $y < $height;
            if ($isInside && $image[$y][$x] === $oldColor) {
                // Malujemy od razu, aby piksel trafił do kolejki tylko raz.
                $image[$y][$x] = $newColor;
                $queue->enqueue([$x, $y]);
            }
        }
    }
    return $filledCount;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $height = (int) $tokens[1];
    $image = array_slice($tokens, 2, $height);
    [$x, $y, $newColor] = array_slice($tokens, 2 + $height);
    echo floodFill($image, (int) $x, (int) $y, $newColor), "\n";
    echo implode("\n", $image), "\n";
}

main();

// Wypełnianie obszaru: przemalowuje jednobarwny obszar wskazanego piksela.
// Wejście: szerokość i wysokość, wiersze obrazu, piksel x y, nowy kolor (znak).
// Wyjście: liczba zmienionych pikseli i obraz po wypełnieniu.
import java.util.ArrayDeque;
import java.util.Queue;
import java.util.Scanner;

public class Main {
    record Point(int x, int y) {}

    static final int[][] OFFSETS = {{0, -1}, {1, 0}, {0, 1}, {-1, 0}};

    static boolean isInside(char[][] image, int x, int y) {
        return y >= 0 && y < image.length && x >= 0 && x < image[y].length;
    }

    static int floodFill(char[][] image, Point start, char newColor) {
        char oldColor = image[start.y()][start.x()];
        // Bez zmiany koloru nie dałoby się rozpoznać odwiedzonych pikseli.
        if (oldColor == newColor) {
            return 0;
        }
        Queue<Point> queue = new ArrayDeque<>();
        image[start.y()][start.x()] = newColor;
        queue.add(start);
        int filledCount = 0;
        while (!queue.isEmpty()) {
            Point pixel = queue.remove();
            filledCount++;
            for (int[] offset : OFFSETS) {
                int x = pixel.x() + offset[0];
                int y = pixel.y() + offset[1];
                if (isInside(image, x, y) && image[y][x] == oldColor) {
                    // Malujemy od razu, aby piksel trafił do kolejki tylko raz.
                    image[y][x] = newColor;
                    queue.add(new Point(x, y));
                }
            }
        }
        return filledCount;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        scanner.nextInt(); // Szerokość wynika z długości wierszy.
        int height = scanner.nextInt();
        char[][] image = new char[height][];
        for (int y = 0; y < height; y++) {
            image[y] = scanner.next().toCharArray();
        }
        Point start = new Point(scanner.nextInt(), scanner.nextInt());
        char newColor = scanner.next().charAt(0);
        System.out.println(floodFill(image, start, newColor));
        for (char[] row : image) {
            System.out.println(row);
        }
    }
}

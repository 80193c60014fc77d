// Trójkąt i dywan Sierpińskiego: maluje fraktal na kwadratowej planszy.
// Wejście: litera T (trójkąt) albo D (dywan) i stopień n.
// Wyjście: plansza, na której # to kratka zamalowana, a kropka to pusta.
import java.util.Arrays;
import java.util.Scanner;

public class Main {
    // Bok musi być potęgą dwójki. Prawa górna ćwiartka zostaje pusta.
    static void fillTriangle(char[][] board, int row, int column, int size) {
        if (size == 1) {
            board[row][column] = '#';
            return;
        }
        int half = size / 2;
        fillTriangle(board, row, column, half);
        fillTriangle(board, row + half, column, half);
        fillTriangle(board, row + half, column + half, half);
    }

    // Bok musi być potęgą trójki. Środkowy kwadrat zostaje pusty.
    static void fillCarpet(char[][] board, int row, int column, int size) {
        if (size == 1) {
            board[row][column] = '#';
            return;
        }
        int third = size / 3;
        for (int i = 0; i < 3; i++) {
            int topRow = row + i * third;
            for (int j = 0; j < 3; j++) {
                if (i != 1 || j != 1) {
                    fillCarpet(board, topRow, column + j * third, third);
                }
            }
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        boolean isTriangle = scanner.next().equals("T");
        int n = scanner.nextInt();
        int size = (int) Math.pow(isTriangle ? 2 : 3, n);
        char[][] board = new char[size][size];
        for (char[] line : board) {
            Arrays.fill(line, '.');
        }
        if (isTriangle) {
            fillTriangle(board, 0, 0, size);
        } else {
            fillCarpet(board, 0, 0, size);
        }
        for (char[] line : board) {
            System.out.println(line);
        }
    }
}

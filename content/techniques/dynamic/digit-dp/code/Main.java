// Programowanie dynamiczne po cyfrach: liczby od a do b o sumie cyfr s.
// Wejście: q, a potem q zapytań a b s k, w których 0 <= a <= b < 10^18.
// Wyjście: ile jest takich liczb i która stoi na miejscu k (lub BRAK).
import java.util.Scanner;

public class Main {
    static final class DigitSumTable {
        private static final int MAX_DIGITS = 18;
        private static final int MAX_SUM = 9 * MAX_DIGITS;

        private final long[][] counts = new long[MAX_DIGITS + 1][MAX_SUM + 1];

        DigitSumTable() {
            counts[0][0] = 1;
            for (int length = 1; length <= MAX_DIGITS; length++) {
                long[] row = counts[length];
                for (int sum = 0; sum <= MAX_SUM; sum++) {
                    for (int digit = 0; digit <= 9; digit++) {
                        row[sum] += getCount(length - 1, sum - digit);
                    }
                }
            }
        }

        long countBelow(long limit, int sum) {
            String digits = Long.toString(limit);
            long count = 0;
            for (int i = 0; i < digits.length(); i++) {
                int limitDigit = digits.charAt(i) - '0';
                int length = digits.length() - 1 - i;
                // Po cyfrze mniejszej niż w granicy dalsze mogą być dowolne.
                for (int digit = 0; digit < limitDigit; digit++) {
                    count += getCount(length, sum - digit);
                }
                sum -= limitDigit;
            }
            return count;
        }

        // Liczba o numerze rank, liczonym od zera, musi istnieć.
        long findByRank(long rank, int sum) {
            long number = 0;
            for (int length = MAX_DIGITS - 1; length >= 0; length--) {
                // Pomijamy całe bloki liczb mniejszych od szukanej.
                int digit = 0;
                while (rank >= getCount(length, sum - digit)) {
                    rank -= getCount(length, sum - digit);
                    digit++;
                }
                number = 10 * number + digit;
                sum -= digit;
            }
            return number;
        }

        // Zwraca liczbę ciągów cyfr o danej długości i sumie.
        private long getCount(int length, int sum) {
            return 0 <= sum && sum <= MAX_SUM ? counts[length][sum] : 0;
        }
    }

    public static void main(String[] args) {
        DigitSumTable table = new DigitSumTable();
        Scanner scanner = new Scanner(System.in);
        int queryCount = scanner.nextInt();
        for (int i = 0; i < queryCount; i++) {
            long a = scanner.nextLong();
            long b = scanner.nextLong();
            int s = scanner.nextInt();
            long k = scanner.nextLong();
            long skipped = table.countBelow(a, s);
            long count = table.countBelow(b + 1, s) - skipped;
            if (k <= count) {
                long number = table.findByRank(skipped + k - 1, s);
                System.out.println(count + " " + number);
            } else {
                System.out.println(count + " BRAK");
            }
        }
    }
}

// Programowanie dynamiczne po cyfrach: liczby od a do b o sumie cyfr s.
// Wejście: q, a potem q zapytań a b s k, w których 0 <= a <= b < 10^18.
// Wyjście: ile jest takich liczb i która stoi na miejscu k (lub BRAK).
#include <array>
#include <iostream>
#include <string>

class DigitSumTable {
public:
    DigitSumTable() {
        counts_[0][0] = 1;
        for (int length = 1; length <= max_digits; ++length) {
            for (int sum = 0; sum <= max_sum; ++sum) {
                for (int digit = 0; digit <= 9; ++digit) {
                    counts_[length][sum] += get_count(length - 1, sum - digit);
                }
            }
        }
    }

    long long count_below(long long limit, int sum) const {
        const std::string digits = std::to_string(limit);
        int length = static_cast<int>(digits.size());
        long long count = 0;
        for (const char character : digits) {
            const int limit_digit = character - '0';
            --length;
            // Po cyfrze mniejszej niż w granicy dalsze mogą być dowolne.
            for (int digit = 0; digit < limit_digit; ++digit) {
                count += get_count(length, sum - digit);
            }
            sum -= limit_digit;
        }
        return count;
    }

    // Liczba o numerze rank, liczonym od zera, musi istnieć.
    long long find_by_rank(long long rank, int sum) const {
        long long number = 0;
        for (int length = max_digits - 1; length >= 0; --length) {
            // Pomijamy całe bloki liczb mniejszych od szukanej.
            int digit = 0;
            while (rank >= get_count(length, sum - digit)) {
                rank -= get_count(length, sum - digit);
                ++digit;
            }
            number = 10 * number + digit;
            sum -= digit;
        }
        return number;
    }

private:
    static constexpr int max_digits = 18;
    static constexpr int max_sum = 9 * max_digits;

    // Zwraca liczbę ciągów cyfr o danej długości i sumie.
    long long get_count(int length, int sum) const {
        return 0 <= sum && sum <= max_sum ? counts_[length][sum] : 0;
    }

    std::array<std::array<long long, max_sum + 1>, max_digits + 1> counts_{};
};

int main() {
    const DigitSumTable table;
    int query_count = 0;
    std::cin >> query_count;
    for (int i = 0; i < query_count; ++i) {
        long long a = 0;
        long long b = 0;
        int s = 0;
        long long k = 0;
        std::cin >> a >> b >> s >> k;
        const long long skipped = table.count_below(a, s);
        const long long count = table.count_below(b + 1, s) - skipped;
        std::cout << count << ' ';
        if (k <= count) {
            std::cout << table.find_by_rank(skipped + k - 1, s) << '\n';
        } else {
            std::cout << "BRAK\n";
        }
    }
}

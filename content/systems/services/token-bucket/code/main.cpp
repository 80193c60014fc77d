// Wiadro z żetonami: mieści b żetonów i dostaje r nowych na sekundę.
// Wejście: b, r i q, a potem q żądań: czas w milisekundach oraz koszt.
// Wyjście: dla każdego żądania TAK albo NIE z czasem oczekiwania.
#include <algorithm>
#include <iostream>

class TokenBucket {
public:
    TokenBucket(int capacity, int rate)
        : max_units_(capacity * units_per_token), rate_(rate) {}

    // Czasy żądań nie mogą maleć, a koszt przekraczać pojemności.
    bool try_acquire(long long now_ms, int cost) {
        refill_tokens(now_ms);
        const long long cost_units = cost * units_per_token;
        if (units_ < cost_units) {
            return false;
        }
        units_ -= cost_units;
        return true;
    }

    // Liczy czas od ostatniego żądania i zaokrągla go w górę.
    long long get_wait_ms(int cost) const {
        const long long missing_units = cost * units_per_token - units_;
        return std::max(0LL, (missing_units + rate_ - 1) / rate_);
    }

private:
    // Przez milisekundę przybywa dokładnie r tysięcznych części żetonu.
    static constexpr long long units_per_token = 1000;

    void refill_tokens(long long now_ms) {
        const long long elapsed_ms = now_ms - last_refill_ms_;
        // Dzielimy, bo po długiej przerwie iloczyn przekroczyłby zakres.
        if (elapsed_ms > (max_units_ - units_) / rate_) {
            units_ = max_units_;
        } else {
            units_ += elapsed_ms * rate_;
        }
        last_refill_ms_ = now_ms;
    }

    long long max_units_;
    int rate_;
    long long units_ = max_units_;
    long long last_refill_ms_ = 0;
};

int main() {
    int capacity, rate, request_count;
    std::cin >> capacity >> rate >> request_count;
    TokenBucket bucket(capacity, rate);
    for (int i = 0; i < request_count; ++i) {
        long long now_ms;
        int cost;
        std::cin >> now_ms >> cost;
        if (bucket.try_acquire(now_ms, cost)) {
            std::cout << "TAK\n";
        } else {
            std::cout << "NIE " << bucket.get_wait_ms(cost) << '\n';
        }
    }
}

// Haszowanie spójne: pierścień, na którym każdy serwer ma v punktów.
// Wejście: v i q, a potem q poleceń: + serwer, - serwer lub ? klucz.
// Wyjście: dla każdego klucza jego serwer albo BRAK.
#include <algorithm>
#include <cstdint>
#include <iostream>
#include <optional>
#include <string>
#include <tuple>
#include <vector>

class HashRing {
public:
    explicit HashRing(int points_per_server)
        : points_per_server_(points_per_server) {}

    void add_server(const std::string& server) {
        // Ponowne dodanie serwera nie powinno powielić jego punktów.
        remove_server(server);
        for (int i = 0; i < points_per_server_; ++i) {
            const std::string label = server + ':' + std::to_string(i);
            points_.push_back({hash_text(label), server});
        }
        std::sort(points_.begin(), points_.end());
    }

    void remove_server(const std::string& server) {
        auto is_owned = [&](const Point& point) {
            return point.server == server;
        };
        auto end = std::remove_if(points_.begin(), points_.end(), is_owned);
        points_.erase(end, points_.end());
    }

    std::optional<std::string> find_server(const std::string& key) const {
        if (points_.empty()) {
            return std::nullopt;
        }
        // Pusta nazwa poprzedza każdy serwer stojący na tej samej pozycji.
        const Point target{hash_text(key), ""};
        auto next = std::lower_bound(points_.begin(), points_.end(), target);
        return next != points_.end() ? next->server : points_.front().server;
    }

private:
    struct Point {
        std::uint32_t position;
        std::string server;

        friend bool operator<(const Point& a, const Point& b) {
            return std::tie(a.position, a.server) <
                   std::tie(b.position, b.server);
        }
    };

    static std::uint32_t hash_text(const std::string& text) {
        constexpr std::uint32_t fnv_offset = 2166136261;
        constexpr std::uint32_t fnv_prime = 16777619;
        constexpr std::uint32_t mix_multiplier = 0x45D9F3B;
        std::uint32_t hash = fnv_offset;
        for (unsigned char byte : text) {
            hash = (hash ^ byte) * fnv_prime;
        }
        // Bez mieszania punkty jednego serwera leżałyby blisko siebie.
        hash = (hash ^ (hash >> 16)) * mix_multiplier;
        hash = (hash ^ (hash >> 16)) * mix_multiplier;
        return hash ^ (hash >> 16);
    }

    int points_per_server_;
    std::vector<Point> points_;
};

int main() {
    int points_per_server, command_count;
    std::cin >> points_per_server >> command_count;
    HashRing ring(points_per_server);
    for (int i = 0; i < command_count; ++i) {
        char command;
        std::string name;
        std::cin >> command >> name;
        if (command == '+') {
            ring.add_server(name);
        } else if (command == '-') {
            ring.remove_server(name);
        } else {
            std::cout << ring.find_server(name).value_or("BRAK") << '\n';
        }
    }
}

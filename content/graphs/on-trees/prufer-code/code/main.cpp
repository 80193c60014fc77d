// Kod Prüfera: zamienia drzewo na ciąg i ciąg na drzewo w czasie liniowym.
// Wejście: n, n - 1 krawędzi do zakodowania i n - 2 liczby do zdekodowania.
// Wyjście: kod drzewa, a pod nim krawędzie odczytane z podanego kodu.
#include <iostream>
#include <utility>
#include <vector>

using Edge = std::pair<int, int>;

// Wskazuje najmniejszy liść drzewa, z którego odrywamy liście.
class LeafQueue {
public:
    explicit LeafQueue(std::vector<int> degrees)
        : degrees_(std::move(degrees)) {
        scan_to_next_leaf();
    }

    int get_smallest() const { return smallest_; }

    void remove_smallest(int neighbor) {
        --degrees_[neighbor];
        // Nowy liść na lewo od indeksu jest mniejszy od wszystkich innych.
        if (degrees_[neighbor] == 1 && neighbor < scan_index_) {
            smallest_ = neighbor;
        } else {
            scan_to_next_leaf();
        }
    }

private:
    std::vector<int> degrees_;
    int scan_index_ = -1;
    int smallest_ = -1;

    void scan_to_next_leaf() {
        do {
            ++scan_index_;
        } while (degrees_[scan_index_] != 1);
        smallest_ = scan_index_;
    }
};

std::vector<int> encode_prufer(const std::vector<Edge>& edges) {
    const int n = static_cast<int>(edges.size()) + 1;
    std::vector<int> degrees(n);
    // XOR numerów sąsiadów: w liściu jest to numer jedynego sąsiada.
    std::vector<int> neighbor_xor(n);
    for (const auto& [u, v] : edges) {
        ++degrees[u];
        ++degrees[v];
        neighbor_xor[u] ^= v;
        neighbor_xor[v] ^= u;
    }
    LeafQueue leaves(std::move(degrees));
    std::vector<int> code;
    for (int i = 0; i < n - 2; ++i) {
        const int leaf = leaves.get_smallest();
        const int neighbor = neighbor_xor[leaf];
        code.push_back(neighbor);
        neighbor_xor[neighbor] ^= leaf;
        leaves.remove_smallest(neighbor);
    }
    return code;
}

std::vector<Edge> decode_prufer(const std::vector<int>& code) {
    const int n = static_cast<int>(code.size()) + 2;
    std::vector<int> degrees(n, 1);
    for (const int v : code) {
        ++degrees[v];
    }
    LeafQueue leaves(std::move(degrees));
    std::vector<Edge> edges;
    for (const int neighbor : code) {
        edges.emplace_back(leaves.get_smallest(), neighbor);
        leaves.remove_smallest(neighbor);
    }
    edges.emplace_back(leaves.get_smallest(), n - 1);
    return edges;
}

int main() {
    std::ios::sync_with_stdio(false);
    int n;
    std::cin >> n;
    std::vector<Edge> edges(n - 1);
    for (auto& [u, v] : edges) {
        std::cin >> u >> v;
    }
    std::vector<int> code(n - 2);
    for (int& v : code) {
        std::cin >> v;
    }

    const char* separator = "";
    for (const int v : encode_prufer(edges)) {
        std::cout << separator << v;
        separator = " ";
    }
    std::cout << '\n';
    for (const auto& [leaf, neighbor] : decode_prufer(code)) {
        std::cout << leaf << ' ' << neighbor << '\n';
    }
}

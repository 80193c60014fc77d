// Indeks odwrócony: znajduje dokumenty ze wszystkimi słowami zapytania.
// Wejście: n i n dokumentów, q i q niepustych zapytań, po jednym w wierszu.
// Wyjście: dla każdego zapytania liczba dokumentów i ich numery od zera.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <sstream>
#include <string>
#include <unordered_map>
#include <vector>

// Rosnące numery dokumentów.
using Postings = std::vector<int>;

class InvertedIndex {
public:
    void add_document(const std::string& document) {
        const int id = document_count_++;
        std::istringstream words(document);
        for (std::string word; words >> word;) {
            Postings& ids = postings_[word];
            // Bieżący numer może stać tylko na końcu listy.
            if (ids.empty() || ids.back() != id) {
                ids.push_back(id);
            }
        }
    }

    Postings find_documents(const std::string& query) const {
        std::vector<const Postings*> lists;
        std::istringstream words(query);
        for (std::string word; words >> word;) {
            const auto entry = postings_.find(word);
            if (entry == postings_.end()) {
                return {};
            }
            lists.push_back(&entry->second);
        }
        // Najkrótsza lista ogranicza długość każdego wyniku pośredniego.
        std::sort(lists.begin(), lists.end(),
                  [](auto* a, auto* b) { return a->size() < b->size(); });
        Postings result = *lists.at(0);
        for (std::size_t i = 1; i < lists.size(); ++i) {
            result = intersect_lists(result, *lists[i]);
        }
        return result;
    }

private:
    std::unordered_map<std::string, Postings> postings_;
    int document_count_ = 0;

    static Postings intersect_lists(const Postings& a, const Postings& b) {
        Postings common;
        auto i = a.begin();
        auto j = b.begin();
        while (i != a.end() && j != b.end()) {
            if (*i == *j) {
                common.push_back(*i);
                ++i;
                ++j;
            } else if (*i < *j) {
                ++i;
            } else {
                ++j;
            }
        }
        return common;
    }
};

std::string read_line() {
    std::string line;
    std::getline(std::cin, line);
    return line;
}

int main() {
    InvertedIndex index;
    const int n = std::stoi(read_line());
    for (int i = 0; i < n; ++i) {
        index.add_document(read_line());
    }
    const int q = std::stoi(read_line());
    for (int i = 0; i < q; ++i) {
        const Postings ids = index.find_documents(read_line());
        std::cout << ids.size();
        for (const int id : ids) {
            std::cout << ' ' << id;
        }
        std::cout << '\n';
    }
}

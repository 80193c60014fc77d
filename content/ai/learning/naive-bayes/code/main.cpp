// Naiwny klasyfikator Bayesa: rozpoznaje klasę tekstu po częstości słów.
// Wejście: n, c, q, n par (klasa, tekst) i q tekstów (liczba słów, słowa).
// Wyjście: dla każdego z q tekstów klasa i prawdopodobieństwa wszystkich klas.
#include <algorithm>
#include <cmath>
#include <cstddef>
#include <iomanip>
#include <iostream>
#include <string>
#include <unordered_map>
#include <valarray>
#include <vector>

using Text = std::vector<std::string>;

class NaiveBayes {
public:
    explicit NaiveBayes(std::size_t class_count)
        : text_counts_(class_count), word_totals_(class_count) {}

    void add_text(const Text& words, std::size_t label) {
        ++text_counts_[label];
        word_totals_[label] += words.size();
        for (const std::string& word : words) {
            Counts& counts = word_counts_[word];
            counts.resize(text_counts_.size());
            ++counts[label];
        }
    }

    std::valarray<double> compute_probabilities(const Text& words) const {
        std::valarray<double> scores(text_counts_.size());
        for (std::size_t label = 0; label < scores.size(); ++label) {
            scores[label] = compute_log_score(words, label);
        }
        // Po odjęciu maksimum największa potęga to 1, więc suma nie jest zerem.
        const std::valarray<double> weights = std::exp(scores - scores.max());
        return weights / weights.sum();
    }

private:
    // Po jednym liczniku dla każdej klasy.
    using Counts = std::vector<std::size_t>;

    double compute_log_score(const Text& words, std::size_t label) const {
        const double denominator = word_totals_[label] + word_counts_.size();
        // Dzielenie przez n pomijamy, bo jest wspólne dla wszystkich klas.
        double score = std::log(text_counts_[label]);
        for (const std::string& word : words) {
            const auto entry = word_counts_.find(word);
            if (entry != word_counts_.end()) {
                score += std::log((entry->second[label] + 1) / denominator);
            }
        }
        return score;
    }

    Counts text_counts_;
    Counts word_totals_;
    std::unordered_map<std::string, Counts> word_counts_;
};

Text read_text() {
    std::size_t length = 0;
    std::cin >> length;
    Text words(length);
    for (std::string& word : words) {
        std::cin >> word;
    }
    return words;
}

int main() {
    std::size_t count = 0;
    std::size_t class_count = 0;
    std::size_t query_count = 0;
    std::cin >> count >> class_count >> query_count;
    NaiveBayes model(class_count);
    for (std::size_t i = 0; i < count; ++i) {
        std::size_t label = 0;
        std::cin >> label;
        model.add_text(read_text(), label);
    }

    std::cout << std::fixed << std::setprecision(4);
    for (std::size_t i = 0; i < query_count; ++i) {
        const auto probabilities = model.compute_probabilities(read_text());
        const auto first = std::begin(probabilities);
        std::cout << std::max_element(first, std::end(probabilities)) - first;
        for (double probability : probabilities) {
            std::cout << ' ' << probability;
        }
        std::cout << '\n';
    }
}

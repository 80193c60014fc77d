// Metoda Otsu: dobiera próg i zamienia obraz na czarno-biały.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: czarno-biały obraz PGM z progiem t w komentarzu.
#include <iostream>
#include <numeric>
#include <string>
#include <vector>

constexpr double TIE_TOLERANCE = 1e-14;

int find_otsu_threshold(const std::vector<int>& pixels, int max_value) {
    std::vector<long long> histogram(max_value + 1);
    for (const int value : pixels) {
        histogram[value]++;
    }
    const auto total_sum = std::accumulate(pixels.begin(), pixels.end(), 0LL);
    long long dark_count = 0;
    long long dark_sum = 0;
    int threshold = 0;
    double best_score = 0;
    for (int t = 0; t < max_value; t++) {
        // Klasa ciemna obejmuje jasności od 0 do t włącznie.
        dark_count += histogram[t];
        dark_sum += t * histogram[t];
        const long long light_count = pixels.size() - dark_count;
        const long long light_sum = total_sum - dark_sum;
        if (dark_count == 0 || light_count == 0) {
            continue;
        }
        // Kwadrat tej różnicy może nie zmieścić się w 64 bitach.
        double difference = dark_count * light_sum - light_count * dark_sum;
        double score = difference * difference / (dark_count * light_count);
        // Margines sprawia, że o remisie nie rozstrzyga zaokrąglenie.
        if (score > best_score * (1 + TIE_TOLERANCE)) {
            best_score = score;
            threshold = t;
        }
    }
    return threshold;
}

// Komentarz w pliku PGM trwa od znaku # do końca wiersza.
int read_number() {
    while (std::cin >> std::ws && std::cin.peek() == '#') {
        std::string comment;
        std::getline(std::cin, comment);
    }
    int number = 0;
    std::cin >> number;
    return number;
}

int main() {
    std::cin.ignore(2); // Pomijamy napis P2.
    const int width = read_number();
    const int height = read_number();
    const int max_value = read_number();
    std::vector<int> pixels(width * height);
    for (int& value : pixels) {
        value = read_number();
    }
    const int threshold = find_otsu_threshold(pixels, max_value);
    std::cout << "P2\n# t = " << threshold << '\n';
    std::cout << width << ' ' << height << '\n' << max_value << '\n';
    for (int i = 0; i < width * height; i++) {
        std::cout << (pixels[i] <= threshold ? 0 : max_value);
        std::cout << ((i + 1) % width == 0 ? '\n' : ' ');
    }
}

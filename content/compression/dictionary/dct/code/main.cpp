// Transformata kosinusowa: koduje i dekoduje bloki obrazu tak jak JPEG.
// Wejście: jakość od 1 do 100, a potem obraz PGM (P2) o jasnościach do 255.
// Wyjście: wiersz współczynników na każdy blok i odtworzony obraz PGM.
#include <algorithm>
#include <array>
#include <cmath>
#include <cstddef>
#include <iostream>
#include <string>
#include <utility>
#include <vector>

constexpr int SIZE = 8;
constexpr int LEVEL_SHIFT = 128;
constexpr double PI = 3.14159265358979323846;
// clang-format off
constexpr int BASE_STEPS[SIZE][SIZE] = {
    {16, 11, 10, 16, 24, 40, 51, 61},
    {12, 12, 14, 19, 26, 58, 60, 55},
    {14, 13, 16, 24, 40, 57, 69, 56},
    {14, 17, 22, 29, 51, 87, 80, 62},
    {18, 22, 37, 56, 68, 109, 103, 77},
    {24, 35, 55, 64, 81, 104, 113, 92},
    {49, 64, 78, 87, 103, 121, 120, 101},
    {72, 92, 95, 98, 112, 100, 103, 99},
};
// clang-format on

using Block = std::array<std::array<double, SIZE>, SIZE>;
using Code = std::vector<int>;
using Image = std::vector<std::vector<int>>;

Block create_basis() {
    Block basis{};
    for (int k = 0; k < SIZE; k++) {
        const double scale = std::sqrt((k == 0 ? 1.0 : 2.0) / SIZE);
        for (int j = 0; j < SIZE; j++) {
            basis[k][j] = scale * std::cos((2 * j + 1) * k * PI / (2 * SIZE));
        }
    }
    return basis;
}

// Nieparzyste przekątne biegną w dół, a parzyste w górę.
std::vector<std::pair<int, int>> create_zigzag() {
    std::vector<std::pair<int, int>> cells;
    for (int diagonal = 0; diagonal < 2 * SIZE - 1; diagonal++) {
        for (int i = 0; i <= diagonal; i++) {
            const int u = diagonal % 2 == 1 ? i : diagonal - i;
            const int v = diagonal - u;
            if (u < SIZE && v < SIZE) {
                cells.emplace_back(u, v);
            }
        }
    }
    return cells;
}

const Block BASIS = create_basis();
const auto ZIGZAG = create_zigzag();

// Wynik jest transponowany, więc drugie wywołanie przekształci kolumny.
Block transform_rows(const Block& block, bool inverse) {
    Block result{};
    for (int row = 0; row < SIZE; row++) {
        for (int k = 0; k < SIZE; k++) {
            for (int j = 0; j < SIZE; j++) {
                const double weight = inverse ? BASIS[j][k] : BASIS[k][j];
                result[k][row] += weight * block[row][j];
            }
        }
    }
    return result;
}

Block dct(const Block& block, bool inverse = false) {
    return transform_rows(transform_rows(block, inverse), inverse);
}

// Margines 1e-9 zaokrągla w górę także połówki obliczone z niedomiarem.
int round_half_up(double value) {
    return static_cast<int>(std::floor(value + 0.5 + 1e-9));
}

int compute_step(int u, int v, int quality) {
    const int percent = quality < 50 ? 5000 / quality : 200 - 2 * quality;
    return std::clamp((BASE_STEPS[u][v] * percent + 50) / 100, 1, 255);
}

Code encode_block(const Image& image, int top, int left, int quality) {
    // Poza obrazem powtarzamy skrajne piksele.
    Block block{};
    for (std::size_t y = 0; y < SIZE; y++) {
        const auto& row = image[std::min(top + y, image.size() - 1)];
        for (std::size_t x = 0; x < SIZE; x++) {
            block[y][x] = row[std::min(left + x, row.size() - 1)] - LEVEL_SHIFT;
        }
    }
    const Block f = dct(block);
    Code code;
    for (const auto& [u, v] : ZIGZAG) {
        code.push_back(round_half_up(f[u][v] / compute_step(u, v, quality)));
    }
    while (code.size() > 1 && code.back() == 0) {
        code.pop_back();
    }
    return code;
}

void decode_block(const Code& code, Image& image, int top, int left,
                  int quality) {
    Block f{};
    for (std::size_t i = 0; i < code.size(); i++) {
        const auto [u, v] = ZIGZAG[i];
        f[u][v] = code[i] * compute_step(u, v, quality);
    }
    const Block block = dct(f, true);
    for (std::size_t y = 0; y < SIZE && top + y < image.size(); y++) {
        auto& row = image[top + y];
        for (std::size_t x = 0; x < SIZE && left + x < row.size(); x++) {
            const int pixel = round_half_up(block[y][x] + LEVEL_SHIFT);
            row[left + x] = std::clamp(pixel, 0, 255);
        }
    }
}

void print_values(const std::vector<int>& values) {
    for (std::size_t i = 0; i < values.size(); i++) {
        std::cout << values[i] << (i + 1 < values.size() ? ' ' : '\n');
    }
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
    const int quality = read_number();
    std::cin >> std::ws;
    std::cin.ignore(2); // Pomijamy napis P2.
    const int width = read_number();
    const int height = read_number();
    read_number(); // Największa jasność to zawsze 255.
    Image image(height, std::vector<int>(width));
    for (auto& row : image) {
        for (int& pixel : row) {
            pixel = read_number();
        }
    }
    Image decoded(height, std::vector<int>(width));
    for (int top = 0; top < height; top += SIZE) {
        for (int left = 0; left < width; left += SIZE) {
            const Code code = encode_block(image, top, left, quality);
            print_values(code);
            decode_block(code, decoded, top, left, quality);
        }
    }
    std::cout << "P2\n" << width << ' ' << height << "\n255\n";
    for (const auto& row : decoded) {
        print_values(row);
    }
}
